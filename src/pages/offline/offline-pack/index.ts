export { OfflinePackPage } from './ui/OfflinePackPage';
