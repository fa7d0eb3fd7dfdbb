export { SyncBanner, type SyncBannerProps } from './ui/SyncBanner';
