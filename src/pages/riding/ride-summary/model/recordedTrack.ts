import { measurePathLengthM } from '@dustbook/core/geometry';
import { MAX_ROUTE_LENGTH_M, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import { listAcceptedFixes } from '@dustbook/core/navigation';
import { buildTrack } from '@/entities/track';
import type { Ride, Track, TrackPoint } from '@/shared/api';
import { simplifyLine } from '@/shared/lib/lines';

const INITIAL_TOLERANCE_M = 1;

function simplifyToTrackLimit(allPoints: TrackPoint[]): TrackPoint[] {
  let points = allPoints;
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    points.length > MAX_TRACK_POINT_COUNT;
    toleranceM *= 2
  ) {
    points = simplifyLine(points, toleranceM);
  }
  return points;
}

/** Returns null for a ride along a route, and for a recording that is too short or too long for a track. */
export function buildRecordedTrack(ride: Ride, trackId: string): Track | null {
  if (ride.routeId !== null || ride.distanceM === 0) return null;
  const points = simplifyToTrackLimit(
    listAcceptedFixes(ride.points).map(({ lat, lon, ele, t }) => ({ lat, lon, ele, t }))
  );
  if (measurePathLengthM(points) > MAX_ROUTE_LENGTH_M) return null;
  return buildTrack({
    id: trackId,
    ownerId: ride.userId,
    name: ride.name,
    source: 'recorded',
    points,
  });
}
