export { SyncQueuePage } from './ui/SyncQueuePage';
