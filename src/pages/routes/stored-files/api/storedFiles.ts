import { fetchBytes, getDownloadFileUrl, listFiles, type StoredFile } from '@/shared/api';

/** Returns the newest file first. The server orders its pages by id, so all of them are needed. */
export async function listAllFiles(signal: AbortSignal): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  let cursor: string | undefined;
  do {
    const page = await listFiles({ cursor }, { signal });
    files.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return files.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export function fetchFileBytes({ id }: StoredFile): Promise<Uint8Array<ArrayBuffer>> {
  return fetchBytes(getDownloadFileUrl(id));
}
