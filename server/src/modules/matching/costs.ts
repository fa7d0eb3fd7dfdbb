import type { RoadProjection } from '../road-graph/edgeIndex';
import { isAgainstOneway, type RoadEdge } from '../road-graph/roadGraph';
import { computeMedian } from './median';
import type { Observation } from './trackCleaning';

// Costs are negative log-likelihoods, so they add up along a path.

/** The cost of leaving the ways, and again of joining them. */
export const OFF_PISTE_SWITCH_COST = 16;
export const TURNAROUND_COST = 8;

const MIN_NOISE_M = 4;
const MAX_NOISE_M = 12;
const NOISE_SAMPLE_LAG = 20;
/** The median of ||X| - |Y|| for independent standard normal X and Y is 0.53. */
const MEDIAN_OFFSET_CHANGE_PER_NOISE = 0.42;
/** Beyond this many standard deviations the cost grows linearly: map errors have a heavy tail. */
const GAUSSIAN_LIMIT = 2.5;

const OFF_PISTE_OFFSET_PER_NOISE = 3.5;
const MIN_OFF_PISTE_OFFSET_M = 20;

const DETOUR_SCALE_PER_NOISE = 0.4;
const DETOUR_SCALE_PER_STEP = 0.15;
const MAX_ROUTE_PER_STEP = 1.3;
const DETOUR_ALLOWANCE_PER_SPACING = 3;
const MIN_DETOUR_ALLOWANCE_M = 120;
const MAX_DETOUR_ALLOWANCE_M = 900;

// These two only decide between ways that fit the track about equally well.
const AGAINST_ONEWAY_COST = 0.3;
const TRAIL_COST = 0.5;

/** The properties of one track that scale its costs. */
export interface TrackProfile {
  /** Standard deviation of the distance between the track and the way that it follows. */
  noiseM: number;
  /** Median distance between observations. */
  spacingM: number;
}

/**
 * Noise is estimated from how the offset to the nearest way changes, not from its size, so that a
 * line at a steady distance beside a road does not count as a noisy ride on it.
 */
export function estimateTrackProfile(
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][]
): TrackProfile {
  const offsetChangesM: number[] = [];
  for (let index = NOISE_SAMPLE_LAG; index < candidates.length; index++) {
    const earlier = candidates[index - NOISE_SAMPLE_LAG].at(0);
    const later = candidates[index].at(0);
    if (earlier && later) offsetChangesM.push(Math.abs(later.offsetM - earlier.offsetM));
  }
  const noiseM = computeMedian(offsetChangesM) / MEDIAN_OFFSET_CHANGE_PER_NOISE;
  const matchableSteps = observations.filter(({ isStepMatchable }) => isStepMatchable);
  return {
    noiseM: Math.min(MAX_NOISE_M, Math.max(MIN_NOISE_M, noiseM)),
    spacingM: computeMedian(matchableSteps.map(({ stepM }) => stepM)),
  };
}

/** The emission cost of an observation that is `offsetM` from its candidate. */
export function computeOffsetCost({ noiseM }: TrackProfile, offsetM: number): number {
  const deviation = offsetM / noiseM;
  return deviation <= GAUSSIAN_LIMIT
    ? (deviation * deviation) / 2
    : GAUSSIAN_LIMIT * (deviation - GAUSSIAN_LIMIT / 2);
}

/** The emission cost of an observation that is on no way. */
export function computeOffPisteCost(profile: TrackProfile): number {
  const offsetM = Math.max(MIN_OFF_PISTE_OFFSET_M, OFF_PISTE_OFFSET_PER_NOISE * profile.noiseM);
  return computeOffsetCost(profile, offsetM);
}

/** The prior cost of an observation on `edge`. */
export function computeEdgeCost(edge: RoadEdge): number {
  const directionCost = isAgainstOneway(edge) ? AGAINST_ONEWAY_COST : 0;
  return directionCost + (edge.way.surface === 'trail' ? TRAIL_COST : 0);
}

/** The cost of covering `routeM` on ways between two observations that are `stepM` apart. */
export function computeTransitionCost(
  { noiseM, spacingM }: TrackProfile,
  stepM: number,
  routeM: number
): number {
  const scaleM =
    DETOUR_SCALE_PER_NOISE * noiseM + DETOUR_SCALE_PER_STEP * Math.max(stepM, spacingM);
  return Math.abs(routeM - stepM) / scaleM;
}

/** A longer route between two observations would be an invention, so the step stays off-piste. */
export function computeMaxRouteM({ spacingM }: TrackProfile, stepM: number): number {
  const allowanceM = Math.max(MIN_DETOUR_ALLOWANCE_M, DETOUR_ALLOWANCE_PER_SPACING * spacingM);
  return MAX_ROUTE_PER_STEP * stepM + Math.min(MAX_DETOUR_ALLOWANCE_M, allowanceM);
}
