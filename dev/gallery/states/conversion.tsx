import type { ReactElement } from 'react';
import { ConversionScreen } from '@/pages/routes/conversion/ui/ConversionScreen';
import type { RouteSummary } from '@/shared/api';
import { sampleDraftRoute, sampleRoute } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function Conversion(props: { route: RouteSummary; isSyncInterrupted?: boolean }): ReactElement {
  return (
    <ConversionScreen
      isSyncInterrupted={false}
      onBack={ignoreEvent}
      onRetry={ignoreEvent}
      onOpenRoadbook={ignoreEvent}
      {...props}
    />
  );
}

export default {
  working: () => (
    <Conversion route={{ ...sampleDraftRoute, status: 'converting', conversionStep: 'matching' }} />
  ),
  offline: () => (
    <Conversion route={{ ...sampleDraftRoute, status: 'converting' }} isSyncInterrupted />
  ),
  ready: () => <Conversion route={sampleRoute} />,
  failed: () => <Conversion route={{ ...sampleRoute, hasConversionFailed: true }} />,
} satisfies GalleryStates;
