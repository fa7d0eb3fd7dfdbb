import type { ReactElement } from 'react';
import { RideDetailScreen } from '@/pages/riding/ride-detail/ui/RideDetailScreen';
import { EmptyRideScreen } from '@/pages/riding/ride-summary/ui/EmptyRideScreen';
import { RideSummaryScreen } from '@/pages/riding/ride-summary/ui/RideSummaryScreen';
import type { Ride } from '@/shared/api';
import { LONG_NAME, sampleRoute } from '../../fixtures/sampleRecords';
import { createSampleRide, sampleRiddenRoute } from '../../fixtures/sampleRides';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const handlers = { onBack: ignoreEvent, onSave: ignoreEvent, onDiscard: ignoreEvent };

function SavedRide({ ride }: { ride: Ride }): ReactElement {
  return (
    <RideDetailScreen
      ride={ride}
      onOpenResults={ignoreEvent}
      onBack={ignoreEvent}
      onRename={ignoreEvent}
      onDelete={ignoreEvent}
    />
  );
}

export default {
  scored: () => (
    <RideSummaryScreen
      {...handlers}
      ride={createSampleRide(sampleRiddenRoute, 19_000)}
      routeGeometry={sampleRoute.geometry}
      hasTrack={false}
      isSaving={false}
    />
  ),
  'ended-early': () => (
    <RideSummaryScreen
      {...handlers}
      ride={createSampleRide(sampleRiddenRoute, 9000)}
      routeGeometry={sampleRoute.geometry}
      hasTrack={false}
      isSaving
    />
  ),
  recording: () => (
    <RideSummaryScreen
      {...handlers}
      ride={createSampleRide(null, 19_000)}
      hasTrack
      isSaving={false}
    />
  ),
  empty: () => <EmptyRideScreen {...handlers} />,
  saved: () => (
    <SavedRide
      ride={{ ...createSampleRide(sampleRiddenRoute, 19_000), name: LONG_NAME, tripId: 'trip' }}
    />
  ),
  'saved-recording': () => <SavedRide ride={createSampleRide(null, 19_000)} />,
} satisfies GalleryStates;
