import { measureDistanceM, type PathProjection, type Position } from '../geometry';
import type { Motion } from './motion';
import {
  getNearestOffsetM,
  getSignificantOffsetM,
  MAX_ON_ROUTE_OFFSET_M,
  MAX_SAME_WAY_OFFSET_M,
  measureHeadingErrorDeg,
} from './progressCandidates';
import type { RouteLine } from './routeLine';

// The unit of cost is one metre of difference between the distance moved and the progress made.
const JUMP_COST = 220;
const OPPOSITE_HEADING_COST = 40;
const OFFSET_COST_PER_SQUARE_METER = 0.04;
/** Charged to every hypothesis but the best, so that noise never adds up to a change of lap. */
const ALTERNATIVE_COST_PER_METER = 0.3;
/** Beside the route the direction of travel proves little: the rider may be undoing a wrong turn. */
const ALTERNATIVE_COST_PER_METER_BESIDE_ROUTE = 1.5;

const MAX_HYPOTHESIS_COUNT = 6;
/** Over a shorter distance the direction of travel is mostly noise. */
const MIN_UPDATE_DISTANCE_M = 10;
/** How far progress can outrun the rider, as on the inside of a corner. */
const MAX_CONTINUATION_EXCESS_M = 100;

/** A point of the route at which the rider may be. */
interface Hypothesis extends PathProjection {
  cost: number;
}

export interface Tracking {
  /** The rider's position when `hypotheses` were computed. */
  position: Position;
  /** Ascending by cost, and never empty. */
  hypotheses: readonly Hypothesis[];
}

export interface RouteMatch {
  distM: number;
  tracking: Tracking;
}

/** Keeps the best of `hypotheses`, which must not be empty. */
export function createTracking(position: Position, hypotheses: readonly Hypothesis[]): Tracking {
  const sortedHypotheses = [...hypotheses].sort((first, second) => first.cost - second.cost);
  return { position, hypotheses: sortedHypotheses.slice(0, MAX_HYPOTHESIS_COUNT) };
}

/** Runs one step of the Viterbi algorithm. Returns null when the rider has left the tracked pass. */
export function trackProgress(
  line: RouteLine,
  tracking: Tracking,
  candidates: readonly PathProjection[],
  motion: Motion
): RouteMatch | null {
  const movedM = measureDistanceM(tracking.position, motion.fix);
  const best = tracking.hypotheses[0];
  const onRouteCandidates = candidates.filter(({ offsetM }) => offsetM <= MAX_ON_ROUTE_OFFSET_M);
  const hasContinuation = onRouteCandidates.some(
    ({ distM }) => Math.abs(distM - best.distM) <= movedM + MAX_CONTINUATION_EXCESS_M
  );
  if (!hasContinuation) return null;

  const alternativeCostPerMeter =
    getNearestOffsetM(candidates) <= MAX_SAME_WAY_OFFSET_M
      ? ALTERNATIVE_COST_PER_METER
      : ALTERNATIVE_COST_PER_METER_BESIDE_ROUTE;

  const hypotheses = onRouteCandidates.map((candidate): Hypothesis => {
    let leastCost = Infinity;
    for (const previous of tracking.hypotheses) {
      const previousCost =
        previous === best ? 0 : previous.cost - best.cost + alternativeCostPerMeter * movedM;
      const mismatchM = Math.abs(candidate.distM - previous.distM - movedM);
      leastCost = Math.min(leastCost, previousCost + Math.min(JUMP_COST, mismatchM));
    }
    const offsetCost = OFFSET_COST_PER_SQUARE_METER * getSignificantOffsetM(candidate) * movedM;
    return { ...candidate, cost: leastCost + offsetCost };
  });

  return {
    distM: chooseDistM(line, hypotheses, motion),
    tracking: movedM < MIN_UPDATE_DISTANCE_M ? tracking : createTracking(motion.fix, hypotheses),
  };
}

/**
 * A reported heading shows a U-turn sooner than the positions do, so it decides between close
 * hypotheses. Its cost is not carried forward, since the positions then give the same evidence.
 */
function chooseDistM(line: RouteLine, hypotheses: readonly Hypothesis[], motion: Motion): number {
  const headingDeg = motion.fix.headingDeg === null ? null : motion.headingDeg;
  const computeCost = (hypothesis: Hypothesis): number =>
    hypothesis.cost +
    (OPPOSITE_HEADING_COST * (measureHeadingErrorDeg(line, hypothesis, headingDeg) ?? 0)) / 180;
  return hypotheses.reduce((best, next) => (computeCost(next) < computeCost(best) ? next : best))
    .distM;
}
