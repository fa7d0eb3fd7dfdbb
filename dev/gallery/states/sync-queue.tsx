import { randomUUID } from 'expo-crypto';
import type { ComponentProps, ReactElement } from 'react';
import { SyncQueueScreen } from '@/pages/offline/sync-queue/ui/SyncQueueScreen';
import { createPutChange, createUploadChange, type Change, type QueueEntry } from '@/shared/sync';
import {
  LONG_NAME,
  sampleDraftRoute,
  samplePlace,
  sampleRoute,
  sampleTrack,
} from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const NOW_MS = Date.now();
const TWO_DAYS_MS = 2 * 86_400_000;
const routeKey = { recordType: 'route', recordId: sampleRoute.id } as const;

function buildEntry(recordName: string, change: Change, refusalCode?: string): QueueEntry {
  const state = refusalCode ? 'refused' : 'waiting';
  return { editId: randomUUID(), editedAtMs: NOW_MS, change, recordName, state, refusalCode };
}

const waitingEntries = [
  buildEntry(sampleTrack.name, createPutChange('track', sampleTrack)),
  buildEntry(sampleDraftRoute.name, { ...routeKey, kind: 'convert', junctionsOnly: false }),
  buildEntry(LONG_NAME, { kind: 'rename', recordType: 'ride', recordId: 'ride', name: LONG_NAME }),
  buildEntry(samplePlace.name, createPutChange('place', samplePlace)),
  buildEntry(
    'valley.gpx',
    createUploadChange({ name: 'valley.gpx', kind: 'gpx' }, new Uint8Array())
  ),
];

const refusedEntries = [
  buildEntry(
    sampleRoute.name,
    { ...routeKey, kind: 'deleteNote', itemId: 'note', totals: sampleRoute },
    'premium_required'
  ),
  buildEntry(sampleDraftRoute.name, createPutChange('route', sampleDraftRoute), 'not_found'),
];

function SyncQueue(props: Partial<ComponentProps<typeof SyncQueueScreen>>): ReactElement {
  return (
    <SyncQueueScreen
      status="synced"
      lastSyncTimeMs={NOW_MS}
      waitingEntries={waitingEntries}
      refusedEntries={[]}
      uploadError={null}
      isSyncing={false}
      onBack={ignoreEvent}
      onSync={ignoreEvent}
      onSignIn={ignoreEvent}
      onManageMaps={ignoreEvent}
      onRetry={ignoreEvent}
      onDiscard={ignoreEvent}
      {...props}
    />
  );
}

export default {
  empty: () => <SyncQueue waitingEntries={[]} />,
  offline: () => <SyncQueue status="offline" lastSyncTimeMs={NOW_MS - TWO_DAYS_MS} />,
  refused: () => <SyncQueue waitingEntries={[]} refusedEntries={refusedEntries} />,
  slow: () => <SyncQueue status="slow" lastSyncTimeMs={null} isSyncing />,
  'signed-out': () => <SyncQueue status="signedOut" />,
  'storage-full': () => <SyncQueue status="storageFull" />,
  'upload-failed': () => (
    <SyncQueue waitingEntries={waitingEntries.slice(-1)} uploadError={{ code: 'timeout' }} />
  ),
} satisfies GalleryStates;
