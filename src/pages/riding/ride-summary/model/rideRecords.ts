import { MAX_RIDE_POINT_COUNT } from '@dustbook/core/limits';
import {
  listAcceptedFixesInSteps,
  sortByTime,
  summarizeRideInSteps,
  type RideSummary,
} from '@dustbook/core/navigation';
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

type EndedRide = Pick<RideSession, 'userId' | 'header' | 'preparedRoute' | 'getLiveSummary'>;

/** Sorts and deduplicates by time, and thins evenly to the number of points that the server accepts. */
function selectRidePoints(fixes: readonly RidePoint[]): RidePoint[] {
  const sortedFixes = sortByTime(fixes);
  const uniqueFixes = sortedFixes.filter(
    (fix, index) => index === 0 || sortedFixes[index - 1].t < fix.t
  );
  const step = Math.ceil(uniqueFixes.length / MAX_RIDE_POINT_COUNT);
  return uniqueFixes.filter((_fix, index) => index % step === 0);
}

/**
 * Returns the figures that the server computes from `points`. Along a line, the session already has
 * them when it received exactly these points. Without a line, counter corrections also affect it.
 */
function* summarizePoints(
  session: EndedRide,
  fixes: readonly RidePoint[],
  points: RidePoint[]
): Steps<RideSummary> {
  const hasSameFixes = fixes.every((fix, index) => fix === points[index]);
  if (hasSameFixes && session.preparedRoute.kind === 'geometry') return session.getLiveSummary();
  return yield* summarizeRideInSteps(session.preparedRoute, points);
}

/** `fixes` are the logged ones, in the order of arrival. Returns null when none is usable. */
export function* buildRideRecords(
  session: EndedRide,
  fixes: readonly RidePoint[]
): Steps<RideRecords | null> {
  const points = selectRidePoints(fixes);
  const acceptedPoints = yield* listAcceptedFixesInSteps(points);
  const summary = yield* summarizePoints(session, fixes, points);
  yield;
  const ride = buildRide(session, points, acceptedPoints, summary);
  if (ride === null) return null;
  yield;
  const { trackId, route } = session.header;
  return { ride, track: yield* buildRecordedTrack(ride, acceptedPoints, trackId), route };
}

export async function loadRideRecords(userId: string): Promise<RideRecords | null> {
  const session = await loadUnsavedRide(userId);
  return session && runSteps(buildRideRecords(session, await session.log.listFixes()));
}
