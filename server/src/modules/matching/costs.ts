import type { RoadOffset } from '../road-graph/edgeIndex';
import type { RoadEdge } from '../road-graph/roadGraph';
import type { TrackProfile } from './trackProfile';
import { isOnewayViolation } from './trafficRules';

// Costs are negative log-likelihoods, so they add up along a path.

/** The cost of each observation that is on no way. */
export const OFF_PISTE_COST = 4;
/** The cost of leaving the ways, and again of joining them. */
export const OFF_PISTE_SWITCH_COST = 15;
export const TURNAROUND_COST = 10;

/** The correlation of the position errors at two points falls to 1/e over this distance. */
const CORRELATION_LENGTH_M = 120;
const MAX_CORRELATION = 0.85;
/** In standard deviations. Beyond it the cost grows linearly, since map errors have a heavy tail. */
const MAX_GAUSSIAN_DRIFT = 1.7;
/** In standard deviations. A smaller offset costs only its drift. */
const MAX_FREE_OFFSET = 3;
const COST_PER_EXCESS_OFFSET = 2;

const DETOUR_SCALE_PER_NOISE = 0.4;
const DETOUR_SCALE_PER_STEP = 0.18;
/** Above this cost a detour's cost grows logarithmically: a hairpin can hide between two points. */
const MAX_LINEAR_DETOUR_COST = 4;

/** Of two paths to one location, the longer is kept only if its cost is lower by this much. */
export const MAX_LENGTH_PREFERENCE = 4.5;
const LENGTH_PREFERENCE_PER_M = 100;

/** A metre on a way that the track probably avoids counts as this many in a comparison of routes. */
const PAVED_FOOTWAY_WEIGHT = 3;
const UNPAVED_FOOTWAY_WEIGHT = 1.5;
const AGAINST_ONEWAY_WEIGHT = 1.5;
const CYCLEWAY_WEIGHT = 1.2;

const MAX_ROUTE_PER_STEP = 1.1;
const DETOUR_ALLOWANCE_PER_SPACING = 3;
const MIN_DETOUR_ALLOWANCE_M = 100;
const MAX_DETOUR_ALLOWANCE_M = 700;

/** The cost of an observation that is `offsetM` from its way. */
export function computeEmissionCost({ noiseM }: TrackProfile, offsetM: number): number {
  return COST_PER_EXCESS_OFFSET * Math.max(0, offsetM / noiseM - MAX_FREE_OFFSET);
}

export function getEdgeWeight(profile: TrackProfile, edge: RoadEdge): number {
  if (edge.isFootway) {
    return edge.way.surface === 'paved' ? PAVED_FOOTWAY_WEIGHT : UNPAVED_FOOTWAY_WEIGHT;
  }
  if (isOnewayViolation(profile.onewayScope, edge)) return AGAINST_ONEWAY_WEIGHT;
  return profile.avoidsCycleways && edge.way.highway === 'cycleway' ? CYCLEWAY_WEIGHT : 1;
}

/**
 * The cost of a step on ways that the track probably avoids. It keeps a ride with a steady position
 * error off a sidewalk and off the opposite carriageway, and is always below `OFF_PISTE_COST`.
 */
export function computeAvoidanceCost(lengthM: number, weightedLengthM: number): number {
  return lengthM === 0 ? 0 : weightedLengthM / lengthM - 1;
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
  noiseM: number;
  /** Correlation of the position errors at the two ends of the step. */
  correlation: number;
}

export function createStepModel(profile: TrackProfile, stepM: number): StepModel {
  const { noiseM, spacingM } = profile;
  const allowanceM = Math.max(MIN_DETOUR_ALLOWANCE_M, DETOUR_ALLOWANCE_PER_SPACING * spacingM);
  const typicalStepM = Math.max(stepM, spacingM);
  return {
    stepM,
    maxRouteM: MAX_ROUTE_PER_STEP * stepM + Math.min(MAX_DETOUR_ALLOWANCE_M, allowanceM),
    detourScaleM: DETOUR_SCALE_PER_NOISE * noiseM + DETOUR_SCALE_PER_STEP * typicalStepM,
    noiseM,
    correlation: Math.min(MAX_CORRELATION, Math.exp(-typicalStepM / CORRELATION_LENGTH_M)),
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

/** Returns the cosine of the angle between the two offsets, or 0 when one has no length. */
function measureOffsetCosine(from: RoadOffset, to: RoadOffset): number {
  const dotProduct = from.offsetEastM * to.offsetEastM + from.offsetNorthM * to.offsetNorthM;
  return dotProduct === 0 ? 0 : dotProduct / (from.offsetM * to.offsetM);
}

/**
 * The cost of a change of the offset. GPS error drifts slowly, so the true way is the one whose
 * shape the track follows, which is not always the nearest of two parallel ones.
 */
export function computeDriftCost(model: StepModel, from: RoadOffset, to: RoadOffset): number {
  // An offset shows only the error across its way, so it predicts nothing after a right angle.
  const correlation = model.correlation * measureOffsetCosine(from, to);
  const deviationM = model.noiseM * Math.sqrt(1 - correlation * correlation);
  const drift = Math.abs(to.offsetM - correlation * from.offsetM) / deviationM;
  return drift <= MAX_GAUSSIAN_DRIFT
    ? (drift * drift) / 2
    : MAX_GAUSSIAN_DRIFT * (drift - MAX_GAUSSIAN_DRIFT / 2);
}

/** The counterpart of the drift cost for the first observation on a way. */
export function computeEntryCost({ noiseM }: TrackProfile, offsetM: number): number {
  return offsetM / noiseM;
}
