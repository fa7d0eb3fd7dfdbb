import { buildEdgeIndex, projectOntoRoads, type RoadProjection } from '../road-graph/edgeIndex';
import type { RoadGraph, RoadNode } from '../road-graph/roadGraph';
import type { Observation } from './trackCleaning';

const SEARCH_RADIUS_M = 50;
const MAX_CANDIDATE_COUNT = 12;
/** A candidate at a node is dropped when it is this much farther away than the nearest one. */
const MAX_EXTRA_NODE_OFFSET_M = 18;

function findNodeAt({ edge, distM }: RoadProjection): RoadNode | null {
  if (distM === 0) return edge.from.node;
  return distM === edge.lengthM ? edge.to.node : null;
}

/**
 * Every edge that leads away from a position has a minimum at its node. A path through the node has
 * one there only if both of its edges do, so the first projection onto each junction is redundant.
 */
function isCandidate(
  projection: RoadProjection,
  index: number,
  sortedProjections: readonly RoadProjection[]
): boolean {
  const node = findNodeAt(projection);
  if (!node) return true;
  if (projection.offsetM > sortedProjections[0].offsetM + MAX_EXTRA_NODE_OFFSET_M) return false;
  const isDeadEnd = node.outgoingEdges.length === 1;
  return isDeadEnd || (index > 0 && findNodeAt(sortedProjections[index - 1]) === node);
}

/** Returns, for each observation, the locations where it may have been made, nearest first. */
export function findCandidates(
  graph: RoadGraph,
  observations: readonly Observation[]
): RoadProjection[][] {
  const edgeIndex = buildEdgeIndex(graph, graph.forwardEdges);
  return observations.map(({ point, isStepMatchable }, index) => {
    if (!isStepMatchable && !observations.at(index + 1)?.isStepMatchable) return [];
    return projectOntoRoads(edgeIndex, point, SEARCH_RADIUS_M)
      .filter(isCandidate)
      .slice(0, MAX_CANDIDATE_COUNT);
  });
}
