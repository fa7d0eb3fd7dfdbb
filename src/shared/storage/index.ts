export { ExclusiveStore } from './exclusiveStore';
export type { FileStore, TokenStore } from './fileStore';
export { RowTable } from './rowTable';
export {
  StorageWriteError,
  eraseUserData,
  getUserPath,
  writeWholeFile,
  type DeviceStorage,
} from './userStorage';
