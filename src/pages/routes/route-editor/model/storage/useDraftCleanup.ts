import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getServices } from '@/shared/platform';
import { useSession } from '@/shared/session';
import { deleteOrphanedDrafts } from './draftDirectories';

/** Deletes the drafts of deleted routes and tracks when a session opens. */
export function useDraftCleanup(): void {
  const { store, userId } = useSession();
  const { mutate: cleanUpDrafts } = useMutation({
    mutationFn() {
      const records = [...store.listSummaries('route'), ...store.listSummaries('track')];
      const recordIds = records.map(({ id }) => id);
      return deleteOrphanedDrafts(getServices().fileStore, userId, recordIds);
    },
  });
  useEffect(() => cleanUpDrafts(), [cleanUpDrafts]);
}
