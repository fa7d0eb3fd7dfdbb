import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';
import type { User } from '../api';
import type { Change, QueueEntry, Records, RecordType, Summaries, SyncStatus } from '../sync';
import { LOCAL_QUERY_KEY } from './sessionLifecycle';
import { useSession } from './SessionProvider';

interface SyncState {
  status: SyncStatus;
  /** False until the first pull on this phone has succeeded. */
  hasPulled: boolean;
  /** Why the latest file upload failed, or null. */
  uploadError: unknown;
  waitingEntries: QueueEntry[];
  refusedEntries: QueueEntry[];
}

/** Subscribes to a value that the store holds in memory, so it has no loading state. */
function useStoreValue<Value extends object | boolean>(key: string, readValue: () => Value): Value {
  const { userId } = useSession();
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, userId, key],
    queryFn: readValue,
    initialData: readValue,
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? readValue();
}

export function useCurrentUser(): User {
  const { store } = useSession();
  return useStoreValue('user', () => store.getUser());
}

export function useSummaries<Type extends RecordType>(recordType: Type): Summaries[Type][] {
  const { store } = useSession();
  return useStoreValue(recordType, () => store.listSummaries(recordType));
}

export function useSyncState(): SyncState {
  const { store, scheduler } = useSession();
  return useStoreValue('sync', () => {
    const entries = store.tables.listQueueEntries();
    return {
      status: scheduler.getStatus(),
      hasPulled: store.tables.getPullState().pulledAtMs !== null,
      uploadError: scheduler.getUploadError(),
      waitingEntries: entries.filter(({ state }) => state === 'waiting'),
      refusedEntries: entries.filter(({ state }) => state === 'refused'),
    };
  });
}

/** Unlike `useSyncState`, it does not render the page at each change of the queue. */
export function useIsOffline(): boolean {
  const { scheduler } = useSession();
  return useStoreValue('isOffline', () => scheduler.getStatus() === 'offline');
}

/** Returns null before the first sync. It changes at each sync, so it is apart from `useSyncState`. */
export function useLastSyncTimeMs(): number | null {
  const { store } = useSession();
  return useStoreValue('pullState', () => store.tables.getPullState()).pulledAtMs;
}

/** Reads a whole record from its file. The data is null when the record does not exist. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string
): UseQueryResult<Records[Type] | null> {
  const { store, userId } = useSession();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, userId, recordType, id],
    queryFn: () => store.readRecord(recordType, id),
    staleTime: Infinity,
    gcTime: 0,
    // The default, a deep comparison, would stall the screen for two lists of 50,000 points.
    structuralSharing: (previous, next) => (shallow(previous, next) ? previous : next),
  });
}

/** Returns the function through which every edit of the rider's own data goes. It works offline. */
export function useSaveChanges(): (changes: Change[]) => Promise<void> {
  const { store, requestSync } = useSession();
  return useCallback(
    async (changes) => {
      await store.saveChanges(changes);
      void requestSync();
    },
    [store, requestSync]
  );
}
