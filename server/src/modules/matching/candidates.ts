import { buildEdgeIndex, projectOntoRoads, type RoadProjection } from '../road-graph/edgeIndex';
import type { RoadGraph } from '../road-graph/roadGraph';
import type { Observation } from './trackCleaning';

const SEARCH_RADIUS_M = 50;
const MAX_CANDIDATE_COUNT = 12;

/** Returns, for each observation, the locations where it may have been made, nearest first. */
export function findCandidates(
  graph: RoadGraph,
  observations: readonly Observation[]
): RoadProjection[][] {
  const edgeIndex = buildEdgeIndex(graph);
  return observations.map(({ point, isStepMatchable }, index) => {
    if (!isStepMatchable && !observations.at(index + 1)?.isStepMatchable) return [];
    return projectOntoRoads(edgeIndex, point, SEARCH_RADIUS_M).slice(0, MAX_CANDIDATE_COUNT);
  });
}
