import type { PathProjection } from '../geometry';
import type { Motion } from './motion';
import { MIN_MOVING_SPEED_MPS } from './odometer';
import {
  getSignificantOffsetM,
  MAX_ON_ROUTE_OFFSET_M,
  MAX_SAME_WAY_OFFSET_M,
  measureHeadingErrorDeg,
} from './progressCandidates';
import { createTracking, type RouteMatch } from './progressTracking';
import type { RouteLine } from './routeLine';

// These costs start the hypotheses of progressTracking.ts, and have the same unit.
const RANK_COST = 15;
const OFFSET_COST_PER_METER = 3;
const OPPOSITE_HEADING_COST = 80;
const UNREACHABLE_COST = 70;
const DEPARTURE_POINT_BONUS = 200;

const DEPARTURE_POINT_RANGE_M = 100;
const REACH_FACTOR = 1.5;
const REACH_MARGIN_M = 100;
/** Over a longer gap the rider may as well have stopped, so the speed before it predicts no more. */
const MAX_PREDICTED_ADVANCE_M = 300;
const BACKWARD_WEIGHT = 2;
const PREDICTION_WEIGHT = 0.1;
const MAX_PARALLEL_ANGLE_DEG = 30;

interface ProgressSearch {
  motion: Motion;
  /** The direction of travel, where it is reliable. */
  headingDeg: number | null;
  /** The last progress. Null before the rider has joined the route. */
  lastDistM: number | null;
  /** The distance travelled since `lastDistM`. */
  travelM: number;
  /** True when the rider is expected back where they left the route. */
  prefersDeparturePoint: boolean;
}

/** Returns the most progress that `travelM` explains without a shortcut. */
export function computeReachM(travelM: number): number {
  return REACH_FACTOR * travelM + REACH_MARGIN_M;
}

/** Finds the rider at the start of a ride, or after an excursion or a gap. Null when not on the route. */
export function searchProgress(
  line: RouteLine,
  candidates: readonly PathProjection[],
  search: ProgressSearch
): RouteMatch | null {
  if (candidates.length === 0) return null;
  const hypotheses = [...candidates]
    .sort((first, second) => measureDeviationM(first, search) - measureDeviationM(second, search))
    .map((candidate, rank) => ({
      ...candidate,
      cost: RANK_COST * rank + computeCandidateCost(line, candidate, search),
    }));
  const tracking = createTracking(search.motion.fix, hypotheses);
  const best = tracking.hypotheses[0];
  return isJoining(line, best, search) ? { distM: best.distM, tracking } : null;
}

/** Measures how badly `distM` continues the ride. Of equal passes, the next one ahead is best. */
function measureDeviationM({ distM }: PathProjection, search: ProgressSearch): number {
  if (search.lastDistM === null) return distM;
  const advanceM = distM - search.lastDistM;
  const predictedAdvanceM = Math.min(search.motion.travelM, MAX_PREDICTED_ADVANCE_M);
  return (
    BACKWARD_WEIGHT * Math.max(0, -advanceM) +
    Math.max(0, advanceM - computeReachM(search.travelM)) +
    PREDICTION_WEIGHT * Math.abs(advanceM - predictedAdvanceM)
  );
}

function computeCandidateCost(
  line: RouteLine,
  candidate: PathProjection,
  search: ProgressSearch
): number {
  const headingErrorDeg = measureHeadingErrorDeg(line, candidate, search.headingDeg) ?? 0;
  const isAtDeparturePoint =
    search.prefersDeparturePoint && isWithinRange(candidate, search, DEPARTURE_POINT_RANGE_M);
  return (
    OFFSET_COST_PER_METER * getSignificantOffsetM(candidate) +
    (OPPOSITE_HEADING_COST * headingErrorDeg) / 180 +
    (isWithinRange(candidate, search, computeReachM(search.travelM)) ? 0 : UNREACHABLE_COST) -
    (isAtDeparturePoint ? DEPARTURE_POINT_BONUS : 0)
  );
}

/** A distant part of the route is joined by riding along it or stopping on it, not by crossing it. */
function isJoining(line: RouteLine, candidate: PathProjection, search: ProgressSearch): boolean {
  if (candidate.offsetM > MAX_ON_ROUTE_OFFSET_M) return false;
  if (isWithinRange(candidate, search, computeReachM(search.travelM))) return true;
  if (candidate.offsetM > MAX_SAME_WAY_OFFSET_M) return false;
  const errorDeg = measureHeadingErrorDeg(line, candidate, search.headingDeg);
  const isParallel =
    errorDeg !== null && Math.min(errorDeg, 180 - errorDeg) <= MAX_PARALLEL_ANGLE_DEG;
  const isAtFinish = line.lengthM - candidate.distM <= MAX_ON_ROUTE_OFFSET_M;
  return isParallel || isAtFinish || search.motion.speedMps < MIN_MOVING_SPEED_MPS;
}

/** Every candidate is in range before the rider has joined the route. */
function isWithinRange(
  { distM }: PathProjection,
  { lastDistM }: ProgressSearch,
  rangeM: number
): boolean {
  return lastDistM === null || Math.abs(distM - lastDistM) <= rangeM;
}
