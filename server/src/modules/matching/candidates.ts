import { buildEdgeIndex, projectOntoRoads, type RoadProjection } from '../road-graph/edgeIndex';
import type { RoadGraph } from '../road-graph/roadGraph';
import type { Observation } from './trackCleaning';

const SEARCH_RADIUS_M = 50;
const MAX_CANDIDATE_COUNT = 12;
/** Every edge that leads away from a position has a minimum at its node, and few of them matter. */
const MAX_EXTRA_NODE_OFFSET_M = 18;

function isAtNode({ edge, distM }: RoadProjection): boolean {
  return distM === 0 || distM === edge.lengthM;
}

/** `projections` are ordered by offset. */
function selectCandidates(projections: RoadProjection[]): RoadProjection[] {
  if (projections.length <= 1) return projections;
  const maxNodeOffsetM = projections[0].offsetM + MAX_EXTRA_NODE_OFFSET_M;
  return projections
    .filter((projection) => projection.offsetM <= maxNodeOffsetM || !isAtNode(projection))
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns, for each observation, the locations where it may have been made, nearest first. */
export function findCandidates(
  graph: RoadGraph,
  observations: readonly Observation[]
): RoadProjection[][] {
  const edgeIndex = buildEdgeIndex(graph);
  return observations.map(({ point, isStepMatchable }, index) => {
    if (!isStepMatchable && !observations.at(index + 1)?.isStepMatchable) return [];
    return selectCandidates(projectOntoRoads(edgeIndex, point, SEARCH_RADIUS_M));
  });
}
