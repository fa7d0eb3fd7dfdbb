import type { ReactElement } from 'react';
import type { RoutePack } from '@/entities/offline-pack';
import { OfflineStorageScreen } from '@/pages/offline/offline-storage/ui/OfflineStorageScreen';
import type { LoadState } from '@/shared/lib/load-state';
import { buildSampleDownload, samplePack } from '../../fixtures/samplePacks';
import { LONG_NAME, sampleDraftRoute, sampleRoute } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const packs: RoutePack[] = [
  samplePack,
  { ...buildSampleDownload(), route: sampleDraftRoute },
  { ...samplePack, isOutdated: true, route: { ...sampleRoute, id: 'long', name: LONG_NAME } },
];

function OfflineStorage({ state }: { state: LoadState<RoutePack[]> }): ReactElement {
  return (
    <OfflineStorageScreen
      state={state}
      onBack={ignoreEvent}
      onOpenPack={ignoreEvent}
      onChooseRoute={ignoreEvent}
      onDeleteAll={ignoreEvent}
    />
  );
}

export default {
  ready: () => <OfflineStorage state={{ status: 'ready', data: packs }} />,
  empty: () => <OfflineStorage state={{ status: 'ready', data: [] }} />,
  loading: () => <OfflineStorage state={{ status: 'loading' }} />,
  error: () => <OfflineStorage state={{ status: 'error', error: null, onRetry: ignoreEvent }} />,
} satisfies GalleryStates;
