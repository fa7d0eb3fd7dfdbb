import type { ReactElement } from 'react';
import type { RideStartState } from '@/pages/riding/ride/model/useRideStart';
import { RideStartScreen } from '@/pages/riding/ride/ui/RideStartScreen';
import { UnsavedRideScreen } from '@/pages/riding/unsaved-ride/ui/UnsavedRideScreen';
import { LONG_NAME } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const lastFixTimeMs = Date.now();

function renderScreen(state: RideStartState): ReactElement {
  return (
    <RideStartScreen
      title="Navigate"
      state={state}
      onBack={ignoreEvent}
      onRetry={ignoreEvent}
      onOpenSettings={ignoreEvent}
    />
  );
}

export default {
  loading: () => renderScreen({ status: 'loading' }),
  denied: () => renderScreen({ status: 'restricted', restriction: 'denied' }),
  approximate: () => renderScreen({ status: 'restricted', restriction: 'approximate' }),
  'services-off': () => renderScreen({ status: 'restricted', restriction: 'services_off' }),
  'missing-route': () => renderScreen({ status: 'missingRoute' }),
  error: () => renderScreen({ status: 'error', error: { code: 'storage_write_failed' } }),
  'unsaved-ride': () => (
    <UnsavedRideScreen
      routeName={LONG_NAME}
      readings={{ distanceM: 128_400, waypointsHit: 31, waypointsTotal: 58 }}
      durationS={13_500}
      lastFixTimeMs={lastFixTimeMs}
      onBack={ignoreEvent}
      onResume={ignoreEvent}
      onSave={ignoreEvent}
    />
  ),
} satisfies GalleryStates;
