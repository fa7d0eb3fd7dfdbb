export { formatByteSize } from './lib/byteSize';
export { sumStoredBytes, type DownloadProgress, type RoutePack } from './model/routePack';
export { usePackMaintenance } from './model/usePackMaintenance';
export { useOfflineStorageBytes, usePackManager, useRoutePacks } from './model/useRoutePacks';
export { useTilePack } from './model/useTilePack';
export { PackStatusPill } from './ui/PackStatusPill';
