export { OfflineStoragePage } from './ui/OfflineStoragePage';
