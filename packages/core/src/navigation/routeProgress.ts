import type { PathProjection } from '../geometry';
import type { Motion } from './motion';
import { findCandidates, getNearestOffsetM, MAX_SAME_WAY_OFFSET_M } from './progressCandidates';
import { searchProgress } from './progressSearch';
import { trackProgress, type RouteMatch, type Tracking } from './progressTracking';
import type { RouteLine } from './routeLine';

/** Over a longer interval, the straight line between two fixes can hide a hairpin. */
const MAX_TRACKING_INTERVAL_S = 3;
const LOOP_END_ZONE_M = 200;

export interface RouteProgress {
  /** The distance along the route. It keeps its last value while `tracking` is null. */
  distM: number;
  /** The distance to the nearest part of the route, limited to the search radius. */
  offsetM: number;
  hasJoined: boolean;
  /** Null while the rider does not follow the route. */
  tracking: Tracking | null;
  /** The distance travelled since `tracking` became null. */
  untrackedM: number;
}

export const INITIAL_PROGRESS: RouteProgress = {
  distM: 0,
  offsetM: 0,
  hasJoined: false,
  tracking: null,
  untrackedM: 0,
};

export function advanceProgress(
  line: RouteLine,
  progress: RouteProgress,
  motion: Motion
): RouteProgress {
  const candidates = findCandidates(line, motion.fix, progress.distM);
  const offsetM = getNearestOffsetM(candidates);
  const match = matchRoute(line, progress, motion, excludeEarlyFinish(line, progress, candidates));
  if (match === null) {
    const untrackedM = progress.untrackedM + motion.travelM;
    return { ...progress, offsetM, tracking: null, untrackedM };
  }
  return { distM: match.distM, offsetM, hasJoined: true, tracking: match.tracking, untrackedM: 0 };
}

function matchRoute(
  line: RouteLine,
  progress: RouteProgress,
  motion: Motion,
  candidates: readonly PathProjection[]
): RouteMatch | null {
  const isContinuous = motion.previousFix !== null && motion.intervalS <= MAX_TRACKING_INTERVAL_S;
  if (isContinuous && progress.tracking !== null) {
    const match = trackProgress(line, progress.tracking, candidates, motion);
    if (match !== null) return match;
  }
  const mayBeOutlier = progress.tracking !== null;
  const isBesideRoute = getNearestOffsetM(candidates) > MAX_SAME_WAY_OFFSET_M;
  return searchProgress(line, candidates, {
    motion,
    headingDeg: isContinuous || motion.fix.headingDeg !== null ? motion.headingDeg : null,
    lastDistM: progress.hasJoined ? progress.distM : null,
    travelM: progress.untrackedM + motion.travelM,
    prefersDeparturePoint: isContinuous && (mayBeOutlier || isBesideRoute),
  });
}

/** A rider who moves about at the start of a loop is not at its finish. */
function excludeEarlyFinish(
  line: RouteLine,
  progress: RouteProgress,
  candidates: readonly PathProjection[]
): readonly PathProjection[] {
  const zoneM = Math.min(LOOP_END_ZONE_M, line.lengthM / 4);
  if (!line.isLoop || progress.distM > zoneM) return candidates;
  return candidates.filter(({ distM }) => distM <= line.lengthM - zoneM);
}
