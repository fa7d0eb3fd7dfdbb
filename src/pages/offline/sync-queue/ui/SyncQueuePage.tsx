import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PageProps } from '@/shared/navigation';
import { useLastSyncTimeMs, useSession, useSessionControl, useSyncState } from '@/shared/session';
import type { QueueEntry } from '@/shared/sync';
import { SyncQueueScreen } from './SyncQueueScreen';

export function SyncQueuePage({ navigation }: PageProps<'SyncQueue'>): ReactElement {
  const { store, requestSync } = useSession();
  const { endSession } = useSessionControl();
  const syncState = useSyncState();
  const lastSyncTimeMs = useLastSyncTimeMs();
  const sync = useMutation({ mutationFn: requestSync });
  const signIn = useMutation({ mutationFn: () => endSession('keep') });
  const discard = useMutation({
    mutationFn: (entry: QueueEntry) => store.discardRefusedEntry(entry),
  });
  const retry = useMutation({
    async mutationFn(entries: QueueEntry[]) {
      for (const entry of entries) await store.retryRefusedEntry(entry);
    },
    onSuccess: () => sync.mutate(),
  });
  return (
    <SyncQueueScreen
      {...syncState}
      lastSyncTimeMs={lastSyncTimeMs}
      isSyncing={sync.isPending}
      onBack={navigation.goBack}
      onSync={sync.mutate}
      onSignIn={signIn.mutate}
      onManageMaps={() => navigation.navigate('OfflineStorage')}
      onRetry={retry.mutate}
      onDiscard={discard.mutate}
    />
  );
}
