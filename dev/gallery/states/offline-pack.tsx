import type { ComponentProps, ReactElement } from 'react';
import type { EstimateState } from '@/pages/offline/offline-pack/model/usePackEstimate';
import { OfflinePackScreen } from '@/pages/offline/offline-pack/ui/OfflinePackScreen';
import type { OfflinePackEstimate } from '@/shared/api';
import { buildSampleDownload, samplePack } from '../../fixtures/samplePacks';
import { LONG_NAME, sampleRoute } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function buildEstimate(
  coverage: OfflinePackEstimate['coverage'],
  tileCount: number
): EstimateState {
  const estimatedSizeBytes = tileCount * 10_000;
  return { status: 'ready', data: { routeVersion: 1, coverage, tileCount, estimatedSizeBytes } };
}

function OfflinePack(props: Partial<ComponentProps<typeof OfflinePackScreen>>): ReactElement {
  return (
    <OfflinePackScreen
      route={sampleRoute}
      pack={null}
      tilePack={null}
      estimate={buildEstimate('full', 860)}
      onBack={ignoreEvent}
      onUnlock={ignoreEvent}
      onDownload={ignoreEvent}
      onCancel={ignoreEvent}
      onDelete={ignoreEvent}
      {...props}
    />
  );
}

export default {
  loading: () => <OfflinePack estimate={{ status: 'loading' }} />,
  estimate: () => <OfflinePack />,
  partial: () => (
    <OfflinePack
      route={{ ...sampleRoute, name: LONG_NAME }}
      estimate={buildEstimate('partial', 12_600)}
    />
  ),
  'no-map-data': () => <OfflinePack estimate={buildEstimate('none', 0)} />,
  offline: () => (
    <OfflinePack estimate={{ status: 'error', error: { code: 'offline' }, onRetry: ignoreEvent }} />
  ),
  queued: () => (
    <OfflinePack pack={buildSampleDownload({ status: 'queued', fraction: 0, totalBytes: null })} />
  ),
  downloading: () => <OfflinePack pack={buildSampleDownload()} />,
  interrupted: () => <OfflinePack pack={buildSampleDownload({ status: 'interrupted' })} />,
  error: () => (
    <OfflinePack
      pack={buildSampleDownload({ status: 'error', error: { code: 'storage_write_failed' } })}
    />
  ),
  ready: () => <OfflinePack pack={samplePack} />,
  outdated: () => <OfflinePack pack={{ ...samplePack, isOutdated: true }} />,
  locked: () => (
    <OfflinePack pack={{ ...samplePack, isOutdated: true }} estimate={{ status: 'locked' }} />
  ),
} satisfies GalleryStates;
