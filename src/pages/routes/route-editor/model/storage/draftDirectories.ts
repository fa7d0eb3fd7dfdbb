import { getUserPath, type FileStore } from '@/shared/storage';

const NEW_ROUTE_DIRECTORY_NAME = 'new';

const getRootPath = (userId: string): string => getUserPath(userId, 'route-drafts');

/** `recordId` is the edited route or track. It is undefined for a route that is being drawn. */
export function getDraftDirectoryPath(userId: string, recordId?: string): string {
  return `${getRootPath(userId)}/${recordId ?? NEW_ROUTE_DIRECTORY_NAME}`;
}

/** Deletes the drafts of records that no longer exist. */
export async function deleteOrphanedDrafts(
  fileStore: FileStore,
  userId: string,
  recordIds: string[]
): Promise<void> {
  for (const name of await fileStore.listNames(getRootPath(userId))) {
    if (name !== NEW_ROUTE_DIRECTORY_NAME && !recordIds.includes(name))
      await fileStore.deleteDirectory(getDraftDirectoryPath(userId, name));
  }
}
