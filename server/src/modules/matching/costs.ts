import { measureTurnDeg, type PlanePoint } from '@dustbook/core/geometry';
import type { PathLabel } from '../road-graph/shortestPaths';
import type { TrackProfile } from './trackProfile';

// Costs are negative log-likelihoods, so they add up along a path.

/** The cost of each observation that is on no way. */
export const OFF_PISTE_COST = 4;
/** The cost of leaving the ways, and again of joining them. */
export const OFF_PISTE_SWITCH_COST = 14;
export const TURNAROUND_COST = 10;

/** In standard deviations. Beyond it the cost grows linearly, since map errors have a heavy tail. */
const MAX_GAUSSIAN_DRIFT = 1.5;
/** In standard deviations. A smaller offset costs only its drift. */
const MAX_FREE_OFFSET = 3;
const COST_PER_EXCESS_OFFSET = 2;

const DETOUR_SCALE_PER_NOISE = 0.4;
const DETOUR_SCALE_PER_STEP = 0.12;
/** Above this cost a detour's cost grows logarithmically: a hairpin can hide between two points. */
const MAX_LINEAR_DETOUR_COST = 4;

/** Ordinary turns are free, since a cost would remove real ones from the roadbook. */
const MAX_FREE_TURN_DEG = 90;
const COST_PER_EXCESS_TURN_DEG = 0.05;

const MAX_ROUTE_PER_STEP = 1.1;
const DETOUR_ALLOWANCE_PER_SPACING = 3;
const MIN_DETOUR_ALLOWANCE_M = 100;
const MAX_DETOUR_ALLOWANCE_M = 700;

/** What travel against a one-way tag costs. */
export interface OnewayPenalty {
  costPerObservation: number;
  /** Multiplies the length of the edges between two observations. */
  lengthFactor: number;
}

/** Only decides between ways that fit the track equally well. */
export const LENIENT_ONEWAY_PENALTY: OnewayPenalty = { costPerObservation: 0, lengthFactor: 1.01 };
export const STRICT_ONEWAY_PENALTY: OnewayPenalty = { costPerObservation: 1, lengthFactor: 3 };

/** The emission cost of an observation that is `offsetM` from its candidate. */
export function computeOffsetCost({ noiseM }: TrackProfile, offsetM: number): number {
  return COST_PER_EXCESS_OFFSET * Math.max(0, offsetM / noiseM - MAX_FREE_OFFSET);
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

/** The cost of the sharp turns at the nodes of a path. They often lead into a wrong lane. */
export function computeTurnCost(path: PathLabel | null): number {
  let excessDeg = 0;
  for (let label = path; label?.previous; label = label.previous) {
    const entryDeg = label.previous.edge.to.bearingDeg + 180;
    const turnDeg = Math.abs(measureTurnDeg(entryDeg, label.edge.from.bearingDeg));
    excessDeg += Math.max(0, turnDeg - MAX_FREE_TURN_DEG);
  }
  return COST_PER_EXCESS_TURN_DEG * excessDeg;
}

/**
 * The cost of a change of the offset. GPS error drifts slowly, so the true way is the one whose
 * shape the track follows, which is not always the nearest of two parallel ones.
 */
export function computeDriftCost(
  { correlation, driftM }: StepModel,
  previousOffset: PlanePoint,
  offset: PlanePoint
): number {
  const x = offset.x - correlation * previousOffset.x;
  const y = offset.y - correlation * previousOffset.y;
  const drift = Math.sqrt(x * x + y * y) / driftM;
  return drift <= MAX_GAUSSIAN_DRIFT
    ? (drift * drift) / 2
    : MAX_GAUSSIAN_DRIFT * (drift - MAX_GAUSSIAN_DRIFT / 2);
}

/** The counterpart of the drift cost for the first observation on a way. */
export function computeEntryCost({ noiseM }: TrackProfile, offsetM: number): number {
  return offsetM / noiseM;
}
