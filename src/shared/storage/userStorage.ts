import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { FileStore } from './fileStore';

export interface DeviceStorage {
  keyValueStore: Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;
  fileStore: FileStore;
}

export class StorageWriteError extends Error {
  readonly code = 'storage_write_failed';

  constructor(target: string, cause: unknown) {
    super(`Writing ${target} failed`, { cause });
  }
}

/** A failed write leaves no partial file, and rejects with `StorageWriteError`. */
export async function writeWholeFile(
  fileStore: FileStore,
  path: string,
  content: string | Uint8Array
): Promise<void> {
  try {
    await fileStore.writeFile(path, content);
  } catch (error) {
    await fileStore.deleteFile(path);
    throw new StorageWriteError(path, error);
  }
}

/** Returns the file path or AsyncStorage key of a user's data. Logging out erases everything below it. */
export function getUserPath(userId: string, relativePath: string): string {
  return `users/${userId}/${relativePath}`;
}

export async function eraseUserData(
  { keyValueStore, fileStore }: DeviceStorage,
  userId: string
): Promise<void> {
  const userPath = getUserPath(userId, '');
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(userPath)));
  await fileStore.deleteDirectory(userPath);
}
