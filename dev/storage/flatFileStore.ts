import type { FileStore } from '@/shared/storage';

type FileContent = string | Uint8Array;

/** File contents by path. The methods are those of idb-keyval. */
interface FileTable {
  get: (path: string) => Promise<FileContent | undefined>;
  set: (path: string, content: FileContent) => Promise<void>;
  update: (path: string, updateContent: (content?: FileContent) => FileContent) => Promise<void>;
  del: (path: string) => Promise<void>;
  keys: () => Promise<string[]>;
}

export function createFlatFileStore(table: FileTable): FileStore {
  async function readContent(path: string): Promise<FileContent> {
    const content = await table.get(path);
    if (content === undefined) throw new Error(`File ${path} does not exist`);
    return content;
  }

  async function listDescendants(
    directoryPath: string
  ): Promise<{ path: string; childName: string }[]> {
    const prefix = directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`;
    const paths = (await table.keys()).filter((path) => path.startsWith(prefix));
    return paths.map((path) => ({ path, childName: path.slice(prefix.length).split('/')[0] }));
  }

  return {
    async readText(path) {
      const content = await readContent(path);
      return typeof content === 'string' ? content : new TextDecoder().decode(content);
    },
    async readBytes(path) {
      const content = await readContent(path);
      return new Uint8Array(
        typeof content === 'string' ? new TextEncoder().encode(content) : content
      );
    },
    writeFile: (path, content) => table.set(path, content),
    appendText: (path, text) => table.update(path, (content = '') => `${content}${text}`),
    listNames: async (directoryPath) => [
      ...new Set((await listDescendants(directoryPath)).map(({ childName }) => childName)),
    ],
    deleteFile: (path) => table.del(path),
    async deleteDirectory(directoryPath) {
      for (const { path } of await listDescendants(directoryPath)) await table.del(path);
    },
  };
}

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, FileContent>();
  return createFlatFileStore({
    get: async (path) => files.get(path),
    set: async (path, content) => void files.set(path, content),
    update: async (path, updateContent) => void files.set(path, updateContent(files.get(path))),
    del: async (path) => void files.delete(path),
    keys: async () => [...files.keys()],
  });
}
