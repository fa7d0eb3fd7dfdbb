import { prepareRoute, summarizeRide } from '@dustbook/core/navigation';
import type { RiddenRoute } from '@/entities/ride';
import { createRideHeader } from '@/entities/ride/model/rideLog';
import { RideDetailScreen } from '@/pages/riding/ride-detail/ui/RideDetailScreen';
import { buildRide } from '@/pages/riding/ride-summary/model/buildRide';
import { EmptyRideScreen } from '@/pages/riding/ride-summary/ui/EmptyRideScreen';
import { RideSummaryScreen } from '@/pages/riding/ride-summary/ui/RideSummaryScreen';
import type { Ride } from '@/shared/api';
import { LONG_NAME, sampleRoute } from '../../fixtures/sampleRecords';
import { createSampleFixes, sampleRiddenRoute } from '../../fixtures/sampleRides';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const handlers = { onBack: ignoreEvent, onSave: ignoreEvent, onDiscard: ignoreEvent };

/** The ride passes the second waypoint at a distance of 85 m. */
function createRide(route: RiddenRoute | null, toM: number): Ride {
  const startT = Date.now() - 3_600_000;
  const points = [
    ...createSampleFixes({ toM: 6100, startT }),
    ...createSampleFixes({ fromM: 6110, toM: 6400, offsetM: 85, startT }),
    ...createSampleFixes({ fromM: 6410, toM, startT }),
  ];
  const session = { userId: sampleRoute.ownerId, header: createRideHeader(route) };
  const ride = buildRide(session, points, points, summarizeRide(prepareRoute(route), points));
  if (ride === null) throw new Error('The sample ride has no accepted fix');
  return ride;
}

export default {
  scored: () => (
    <RideSummaryScreen
      {...handlers}
      ride={createRide(sampleRiddenRoute, 19_000)}
      routeGeometry={sampleRoute.geometry}
      hasTrack={false}
      isSaving={false}
    />
  ),
  'ended-early': () => (
    <RideSummaryScreen
      {...handlers}
      ride={createRide(sampleRiddenRoute, 9000)}
      routeGeometry={sampleRoute.geometry}
      hasTrack={false}
      isSaving
    />
  ),
  recording: () => (
    <RideSummaryScreen {...handlers} ride={createRide(null, 19_000)} hasTrack isSaving={false} />
  ),
  empty: () => <EmptyRideScreen {...handlers} />,
  saved: () => (
    <RideDetailScreen
      ride={{ ...createRide(sampleRiddenRoute, 19_000), name: LONG_NAME, tripId: 'trip' }}
      onOpenResults={ignoreEvent}
      onBack={ignoreEvent}
      onRename={ignoreEvent}
      onDelete={ignoreEvent}
    />
  ),
} satisfies GalleryStates;
