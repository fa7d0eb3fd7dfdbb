import { measureDistanceM } from '@dustbook/core/geometry';
import type { TrackPoint } from '@dustbook/core/track';

const MAX_SPEED_MPS = 70;
const MIN_SPIKE_DISTANCE_M = 150;
const MIN_STALE_FIX_DISTANCE_M = 500;
const MAX_OUTLIER_RUN_LENGTH = 5;
/** A spike is at least this many times as far from its neighbours as they are from each other. */
const MIN_SPIKE_RATIO = 3;
/** Above this share of impossible steps, the times are a planner's placeholders. */
const MAX_IMPOSSIBLE_STEP_SHARE = 0.02;

/** A step without ascending times has no known speed, so it is possible. */
function isImpossibleStep(from: TrackPoint, to: TrackPoint, minDistanceM: number = 0): boolean {
  if (from.t === null || to.t === null || to.t <= from.t) return false;
  const reachableM = (MAX_SPEED_MPS * (to.t - from.t)) / 1000;
  return measureDistanceM(from, to) > Math.max(minDistanceM, reachableM);
}

/** A receiver can repeat its last known position a few times before the first real fix. */
function countStaleFixes(points: readonly TrackPoint[]): number {
  for (let count = 1; count <= MAX_OUTLIER_RUN_LENGTH && 2 * count < points.length; count++) {
    if (isImpossibleStep(points[count - 1], points[count], MIN_STALE_FIX_DISTANCE_M)) {
      return countSpikePoints(points, count) > 0 ? 0 : count;
    }
  }
  return 0;
}

/** Returns the length of the spike that starts at `startIndex`, or 0. */
function countSpikePoints(points: readonly TrackPoint[], startIndex: number): number {
  const before = points[startIndex - 1];
  if (!isImpossibleStep(before, points[startIndex], MIN_SPIKE_DISTANCE_M)) return 0;
  const jumpM = measureDistanceM(before, points[startIndex]);
  const followingPoints = points.slice(startIndex + 1, startIndex + 1 + MAX_OUTLIER_RUN_LENGTH);
  const returnIndex = followingPoints.findIndex(
    (after) =>
      measureDistanceM(before, after) * MIN_SPIKE_RATIO < jumpM && !isImpossibleStep(before, after)
  );
  return returnIndex + 1;
}

function hasPlaceholderTimes(points: readonly TrackPoint[]): boolean {
  const impossibleSteps = points.filter(
    (point, index) => index > 0 && isImpossibleStep(points[index - 1], point)
  );
  return impossibleSteps.length > MAX_IMPOSSIBLE_STEP_SHARE * points.length;
}

/** Drops stale first fixes and short spikes, unless the rest is impossibly fast as well. */
export function dropOutliers(points: TrackPoint[]): TrackPoint[] {
  const keptPoints: TrackPoint[] = [];
  for (let index = countStaleFixes(points); index < points.length; index++) {
    if (keptPoints.length > 0) index += countSpikePoints(points, index);
    keptPoints.push(points[index]);
  }
  const hasOutliers = keptPoints.length < points.length && !hasPlaceholderTimes(keptPoints);
  return hasOutliers ? keptPoints : points;
}
