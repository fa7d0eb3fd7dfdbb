export { useSyncBannerProps } from './model/useSyncBannerProps';
export { SyncBanner, type SyncBannerProps } from './ui/SyncBanner';
