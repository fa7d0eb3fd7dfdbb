import { MAX_RIDE_POINT_COUNT } from '@dustbook/core/limits';
import { summarizeRideInSteps } from '@dustbook/core/navigation';
import { loadUnsavedRide, type RiddenRoute, type RideSession } from '@/entities/ride';
import type { Ride, RidePoint, Track } from '@/shared/api';
import { runSteps, type Steps } from '@/shared/lib/steps';
import { buildRide } from './buildRide';
import { buildRecordedTrack } from './recordedTrack';

export interface RideRecords {
  ride: Ride;
  track: Track | null;
  route: RiddenRoute | null;
}

/** Sorts and deduplicates by time, and thins evenly to the number of points that the server accepts. */
function selectRidePoints(fixes: readonly RidePoint[]): RidePoint[] {
  const uniqueFixes = [...new Map(fixes.map((fix) => [fix.t, fix])).values()];
  const step = Math.ceil(uniqueFixes.length / MAX_RIDE_POINT_COUNT);
  return uniqueFixes
    .sort((first, second) => first.t - second.t)
    .filter((_fix, index) => index % step === 0);
}

/**
 * Computes the figures from all logged fixes, as the server does, so that late ones count too.
 * Returns null when no fix is usable.
 */
export function* buildRideRecords(
  session: Pick<RideSession, 'userId' | 'header' | 'preparedRoute'>,
  fixes: readonly RidePoint[]
): Steps<RideRecords | null> {
  const points = selectRidePoints(fixes);
  const summary = yield* summarizeRideInSteps(session.preparedRoute, points);
  const ride = buildRide(session, points, summary);
  if (ride === null) return null;
  yield;
  const { trackId, route } = session.header;
  return { ride, track: buildRecordedTrack(ride, trackId), route };
}

export async function loadRideRecords(userId: string): Promise<RideRecords | null> {
  const session = await loadUnsavedRide(userId);
  return session && runSteps(buildRideRecords(session, await session.log.listFixes()));
}
