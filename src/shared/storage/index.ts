export type { FileStore, TokenStore } from './fileStore';
export { StorageWriteError, eraseUserData, getUserPath, type DeviceStorage } from './userStorage';
