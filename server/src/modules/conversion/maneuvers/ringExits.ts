import type { Position } from '@dustbook/core/geometry';
import type { WayAttributes } from '../../matching/matchedPath';
import { isSamePosition } from '../../road-graph/edgeGeometry';
import { isFootway } from '../../road-graph/footways';
import {
  getVertexPosition,
  isAgainstOneway,
  type RoadEdge,
  type RoadGraph,
} from '../../road-graph/roadGraph';

/** Ends the walk on a ring that is not closed in the map data. */
const MAX_RING_EDGE_COUNT = 50;

/** The graph, with one edge of each of its roundabout ways. */
export interface RingIndex {
  graph: RoadGraph;
  edgesByWayId: Map<number, RoadEdge>;
}

export function createRingIndex(graph: RoadGraph): RingIndex {
  const edges = graph.forwardEdges.filter(({ way }) => way.isRoundabout);
  return { graph, edgesByWayId: new Map(edges.map((edge) => [edge.way.wayId, edge])) };
}

function listLapEdges(firstEdge: RoadEdge | undefined): RoadEdge[] {
  const lap: RoadEdge[] = [];
  let edge = firstEdge;
  while (edge && !lap.includes(edge) && lap.length < MAX_RING_EDGE_COUNT) {
    const { to, reverse } = edge;
    lap.push(edge);
    edge = to.node.outgoingEdges.find((next) => next.way.isRoundabout && next !== reverse);
  }
  return lap;
}

/** A path that meets a ring is not one of its roads. */
export function isRingArm({ way }: Pick<RoadEdge, 'way'>): boolean {
  return !way.isRoundabout && way.surface !== 'trail' && !isFootway(way);
}

/** Two neighbouring one-way arms in opposite directions are the lanes of one road. */
function isOtherLane(arm: RoadEdge, neighbor: RoadEdge): boolean {
  if (arm.way.oneway === 0 || neighbor.way.oneway === 0) return false;
  return isAgainstOneway(arm) !== isAgainstOneway(neighbor);
}

/**
 * Returns the number of exits on the part of the ring that the route does not ride.
 * `riddenPositions` runs from the entry to the exit, neither of which has to be a node of the ring.
 */
export function countLaterExits(
  { graph, edgesByWayId }: RingIndex,
  ringWay: WayAttributes,
  riddenPositions: readonly Position[]
): number {
  const arms = listLapEdges(edgesByWayId.get(ringWay.wayId))
    .flatMap((edge) => edge.to.node.outgoingEdges)
    .filter(isRingArm);
  const riddenIndexes = arms.map(({ from }) => {
    const armPosition = getVertexPosition(graph, from.vertex);
    return riddenPositions.findIndex((position) => isSamePosition(armPosition, position));
  });
  const entryIndex = riddenIndexes.indexOf(0);
  const entryNeighbors =
    entryIndex === -1 ? [] : [arms.at(entryIndex - 1), arms[(entryIndex + 1) % arms.length]];
  return arms
    .filter((arm, index) => riddenIndexes[index] === -1 && !isAgainstOneway(arm))
    .filter((arm) => !(entryNeighbors.includes(arm) && isOtherLane(arm, arms[entryIndex]))).length;
}
