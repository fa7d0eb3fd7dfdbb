import type { RoadProjection } from '../road-graph/edgeIndex';
import type { RoadGraph } from '../road-graph/roadGraph';
import { computeMedian } from './median';
import type { Observation } from './trackCleaning';
import { inferTrafficRules, type TrafficRules } from './trafficRules';

/** The error of the map itself. */
const MIN_NOISE_M = 5;
const MAX_NOISE_M = 12;
/** The errors of observations this many steps apart are about independent. */
const INDEPENDENT_LAG = 20;
/** The median of |X - Y| for independent standard normal X and Y. */
const MEDIAN_CHANGE_PER_NOISE = 0.95;
const MAX_NOISE_SAMPLE_COUNT = 1000;

/** The properties of one track that scale its costs. */
export interface TrackProfile extends TrafficRules {
  /** Standard deviation of the offset between the track and the way that it follows. */
  noiseM: number;
  /** Median distance between observations. */
  spacingM: number;
}

/**
 * Noise is estimated from how the offset from the nearest way changes, not from its size, so that
 * a line at a steady distance beside a road does not count as a noisy ride on it.
 */
function estimateNoiseM(candidates: readonly RoadProjection[][]): number {
  const lag = Math.min(INDEPENDENT_LAG, Math.floor(candidates.length / 2));
  const stride = Math.ceil(candidates.length / MAX_NOISE_SAMPLE_COUNT);
  const changesM: number[] = [];
  for (let index = lag; index < candidates.length; index += stride) {
    const earlier = candidates[index - lag].at(0);
    const later = candidates[index].at(0);
    if (!earlier || !later) continue;
    // Signed lengths are compared, because the vectors also turn with the way.
    const isSameSide =
      earlier.offsetEastM * later.offsetEastM + earlier.offsetNorthM * later.offsetNorthM > 0;
    changesM.push(Math.abs(later.offsetM - (isSameSide ? earlier.offsetM : -earlier.offsetM)));
  }
  const measuredNoiseM = computeMedian(changesM) / MEDIAN_CHANGE_PER_NOISE;
  return Math.min(MAX_NOISE_M, Math.max(MIN_NOISE_M, measuredNoiseM));
}

export function estimateTrackProfile(
  graph: RoadGraph,
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][]
): TrackProfile {
  const matchableSteps = observations.filter(({ isStepMatchable }) => isStepMatchable);
  return {
    noiseM: estimateNoiseM(candidates),
    spacingM: computeMedian(matchableSteps.map(({ stepM }) => stepM)),
    ...inferTrafficRules(graph, observations, candidates),
  };
}
