import type { ReactElement } from 'react';
import { ConversionScreen } from '@/pages/routes/conversion/ui/ConversionScreen';
import type { RouteSummary } from '@/shared/api';
import type { SyncStatus } from '@/shared/sync';
import { LONG_NAME, sampleDraftRoute, sampleRoute } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function Conversion({
  route,
  syncStatus = 'synced',
}: {
  route: RouteSummary;
  syncStatus?: SyncStatus;
}): ReactElement {
  return (
    <ConversionScreen
      route={route}
      roadbook={sampleRoute}
      sync={{ status: syncStatus, waitingCount: 1, refusedCount: 0, onPress: ignoreEvent }}
      onBack={ignoreEvent}
      onRetry={ignoreEvent}
      onOpenRoadbook={ignoreEvent}
    />
  );
}

export default {
  working: () => (
    <Conversion route={{ ...sampleDraftRoute, status: 'converting', conversionStep: 'matching' }} />
  ),
  offline: () => (
    <Conversion route={{ ...sampleDraftRoute, status: 'converting' }} syncStatus="offline" />
  ),
  'signed-out': () => (
    <Conversion route={{ ...sampleDraftRoute, status: 'converting' }} syncStatus="signedOut" />
  ),
  ready: () => <Conversion route={sampleRoute} />,
  failed: () => <Conversion route={{ ...sampleRoute, hasConversionFailed: true }} />,
  'first-failure': () => (
    <Conversion
      route={{ ...sampleDraftRoute, name: LONG_NAME, status: 'failed', hasConversionFailed: true }}
    />
  ),
} satisfies GalleryStates;
