import type { RoadProjection } from '../road-graph/edgeIndex';
import type { RoadEdge } from '../road-graph/roadGraph';
import type { TrackProfile } from './trackProfile';
import { isOnewayViolation } from './trafficRules';

// Costs are negative log-likelihoods, so they add up along a path.

/** The cost of each observation that is on no way. */
export const OFF_PISTE_COST = 4;
/** The cost of leaving the ways, and again of joining them. */
export const OFF_PISTE_SWITCH_COST = 14;
export const TURNAROUND_COST = 10;

/** In standard deviations. Beyond it the cost grows linearly, since map errors have a heavy tail. */
const MAX_GAUSSIAN_DRIFT = 2.5;
/** In standard deviations. A smaller offset costs only its drift. */
const MAX_FREE_OFFSET = 3;
const COST_PER_EXCESS_OFFSET = 2;

const DETOUR_SCALE_PER_NOISE = 0.4;
const DETOUR_SCALE_PER_STEP = 0.18;
/** Above this cost a detour's cost grows logarithmically: a hairpin can hide between two points. */
const MAX_LINEAR_DETOUR_COST = 4;

/** Of two paths to one location, the longer is kept only if its cost is lower by this much. */
export const MAX_LENGTH_PREFERENCE = 4.5;
const LENGTH_PREFERENCE_PER_M = 10;

/** For each observation. */
const AGAINST_ONEWAY_COST = 0.3;
const AGAINST_ONEWAY_LENGTH_FACTOR = 2;
/** Makes a road shorter than the cycleway beside it. */
const CYCLEWAY_LENGTH_FACTOR = 1.2;

const MAX_ROUTE_PER_STEP = 1.1;
const DETOUR_ALLOWANCE_PER_SPACING = 3;
const MIN_DETOUR_ALLOWANCE_M = 100;
const MAX_DETOUR_ALLOWANCE_M = 700;

/** The cost of an observation that was made at `location`. */
export function computeEmissionCost(
  { noiseM, onewayScope }: TrackProfile,
  { edge, offsetM }: RoadProjection
): number {
  const onewayCost = isOnewayViolation(onewayScope, edge) ? AGAINST_ONEWAY_COST : 0;
  return COST_PER_EXCESS_OFFSET * Math.max(0, offsetM / noiseM - MAX_FREE_OFFSET) + onewayCost;
}

/** Returns the length with which `lengthM` on `edge` counts in a comparison of routes. */
export function weighLengthM(profile: TrackProfile, edge: RoadEdge, lengthM: number): number {
  if (isOnewayViolation(profile.onewayScope, edge)) return AGAINST_ONEWAY_LENGTH_FACTOR * lengthM;
  const isAvoided = profile.avoidsCycleways && edge.way.highway === 'cycleway';
  return isAvoided ? CYCLEWAY_LENGTH_FACTOR * lengthM : lengthM;
}

/**
 * The penalty of a path that is `extraLengthM` longer than another to the same location. Noise alone
 * would move the path back and forth between parallel ways. The bound keeps every real detour.
 */
export function computeLengthPreference(extraLengthM: number): number {
  const preference = LENGTH_PREFERENCE_PER_M * extraLengthM;
  return Math.max(-MAX_LENGTH_PREFERENCE, Math.min(MAX_LENGTH_PREFERENCE, preference));
}

/** The parameters of the transition costs for one step between two observations. */
export interface StepModel {
  stepM: number;
  /** A longer route would be an invention, so the step then stays off-piste. */
  maxRouteM: number;
  detourScaleM: number;
  correlation: number;
  /** Standard deviation of the part of the offset that the previous offset does not predict. */
  driftM: number;
}

export function createStepModel(profile: TrackProfile, stepM: number): StepModel {
  const { noiseM, spacingM } = profile;
  const allowanceM = Math.max(MIN_DETOUR_ALLOWANCE_M, DETOUR_ALLOWANCE_PER_SPACING * spacingM);
  const correlation = profile.correlation ** (stepM > spacingM ? stepM / spacingM : 1);
  return {
    stepM,
    maxRouteM: MAX_ROUTE_PER_STEP * stepM + Math.min(MAX_DETOUR_ALLOWANCE_M, allowanceM),
    detourScaleM:
      DETOUR_SCALE_PER_NOISE * noiseM + DETOUR_SCALE_PER_STEP * Math.max(stepM, spacingM),
    correlation,
    driftM: noiseM * Math.sqrt(1 - correlation ** 2),
  };
}

/** The cost of covering the step by a route of length `routeM`. */
export function computeDetourCost({ stepM, detourScaleM }: StepModel, routeM: number): number {
  const detour = Math.abs(routeM - stepM) / detourScaleM;
  return detour <= MAX_LINEAR_DETOUR_COST
    ? detour
    : MAX_LINEAR_DETOUR_COST * (1 + Math.log(detour / MAX_LINEAR_DETOUR_COST));
}

/** Returns the length of the longest permitted route whose detour cost is at most `maxCost`. */
export function computeMaxRouteM(model: StepModel, maxCost: number): number {
  const detour =
    maxCost <= MAX_LINEAR_DETOUR_COST
      ? maxCost
      : MAX_LINEAR_DETOUR_COST * Math.exp(maxCost / MAX_LINEAR_DETOUR_COST - 1);
  return Math.min(model.maxRouteM, model.stepM + detour * model.detourScaleM);
}

/**
 * The cost of a change of the offset. GPS error drifts slowly, so the true way is the one whose
 * shape the track follows, which is not always the nearest of two parallel ones.
 */
export function computeDriftCost(
  { correlation, driftM }: StepModel,
  from: RoadProjection,
  to: RoadProjection
): number {
  const x = to.offsetEastM - correlation * from.offsetEastM;
  const y = to.offsetNorthM - correlation * from.offsetNorthM;
  const drift = Math.sqrt(x * x + y * y) / driftM;
  return drift <= MAX_GAUSSIAN_DRIFT
    ? (drift * drift) / 2
    : MAX_GAUSSIAN_DRIFT * (drift - MAX_GAUSSIAN_DRIFT / 2);
}

/** The counterpart of the drift cost for the first observation on a way. */
export function computeEntryCost({ noiseM }: TrackProfile, offsetM: number): number {
  return offsetM / noiseM;
}
