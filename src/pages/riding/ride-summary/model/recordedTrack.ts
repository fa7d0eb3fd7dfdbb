import { measurePathLengthM } from '@dustbook/core/geometry';
import { MAX_ROUTE_LENGTH_M, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import { buildTrack } from '@/entities/track';
import type { Ride, RidePoint, Track, TrackPoint } from '@/shared/api';
import { simplifyLineInSteps } from '@/shared/lib/lines';
import type { Steps } from '@/shared/lib/steps';

const INITIAL_TOLERANCE_M = 1;

function* simplifyToTrackLimit(allPoints: TrackPoint[]): Steps<TrackPoint[]> {
  let points = allPoints;
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    points.length > MAX_TRACK_POINT_COUNT;
    toleranceM *= 2
  ) {
    points = yield* simplifyLineInSteps(points, toleranceM);
  }
  return points;
}

/** Returns null for a ride along a route, and for a recording that is too short or too long for a track. */
export function* buildRecordedTrack(
  ride: Ride,
  acceptedPoints: RidePoint[],
  trackId: string
): Steps<Track | null> {
  if (ride.routeId !== null || ride.distanceM === 0) return null;
  const points = yield* simplifyToTrackLimit(
    acceptedPoints.map(({ lat, lon, ele, t }) => ({ lat, lon, ele, t }))
  );
  if (measurePathLengthM(points) > MAX_ROUTE_LENGTH_M) return null;
  yield;
  return buildTrack({
    id: trackId,
    ownerId: ride.userId,
    name: ride.name,
    source: 'recorded',
    points,
  });
}
