export { formatByteSize, getByteQuantity } from './lib/byteSize';
export { usePackableRoutes, type PackableRoute } from './model/packableRoutes';
export {
  getPackStatus,
  sumStoredBytes,
  type DownloadProgress,
  type PackStatus,
  type RoutePack,
} from './model/routePack';
export { usePackMaintenance } from './model/usePackMaintenance';
export { useOfflineStorageBytes, usePackManager, useRoutePacks } from './model/useRoutePacks';
export { useTilePack } from './model/useTilePack';
