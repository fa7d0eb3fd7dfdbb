import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/shared/storage';

/** Joins without escaping, so that the braces of a tile template stay as they are. */
export function getFileStoreUri(path: string): string {
  return `${Paths.document.uri}${path}`;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createFileIfMissing(path: string): File {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStore: FileStore = {
  readText: (path) => getFile(path).text(),
  readBytes: (path) => getFile(path).bytes(),
  writeFile: async (path, content) => createFileIfMissing(path).write(content),
  appendText: async (path, text) => createFileIfMissing(path).write(text, { append: true }),
  async listNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (directoryPath) =>
    deleteIfPresent(new Directory(Paths.document, directoryPath)),
};
