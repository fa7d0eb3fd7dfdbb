import type { Position } from '@dustbook/core/geometry';
import { isSamePosition } from '../../road-graph/edgeGeometry';
import {
  getEdgeDirection,
  getVertexPosition,
  isAgainstOneway,
  type RoadEdge,
  type RoadGraph,
} from '../../road-graph/roadGraph';

/** Ends the walk on a ring that is not closed in the map data. */
const MAX_RING_EDGE_COUNT = 50;

/** The graph, with both directions of each of its roundabout edges. */
export interface RingIndex {
  graph: RoadGraph;
  edges: RoadEdge[];
}

interface RingRide {
  entry: Position;
  /** The route's next position, which gives the direction of travel. */
  afterEntry: Position;
  exit: Position;
}

export function createRingIndex(graph: RoadGraph): RingIndex {
  const forwardEdges = graph.forwardEdges.filter(({ way }) => way.isRoundabout);
  return { graph, edges: forwardEdges.flatMap((edge) => [edge, edge.reverse]) };
}

/** Returns the edges of one lap from the entry. */
function listLapEdges({ graph, edges }: RingIndex, { entry, afterEntry }: RingRide): RoadEdge[] {
  const lap: RoadEdge[] = [];
  let edge = edges.find(
    (first) =>
      isSamePosition(getVertexPosition(graph, first.from.vertex), entry) &&
      isSamePosition(
        getVertexPosition(graph, first.from.vertex + getEdgeDirection(first)),
        afterEntry
      )
  );
  while (edge && edge !== lap[0] && lap.length < MAX_RING_EDGE_COUNT) {
    const { to, reverse } = edge;
    lap.push(edge);
    edge = to.node.outgoingEdges.find((next) => next.way.isRoundabout && next !== reverse);
  }
  return lap;
}

/** A path that meets a ring is not one of its roads. */
export function isRingArm({ way }: Pick<RoadEdge, 'way'>): boolean {
  return !way.isRoundabout && way.surface !== 'trail';
}

/** Returns the roads that meet the ring at the ends of `edges`. */
function listArms(edges: readonly RoadEdge[]): RoadEdge[] {
  return edges.flatMap((edge) => edge.to.node.outgoingEdges).filter(isRingArm);
}

/** Two neighbouring one-way arms in opposite directions are the lanes of one road. */
function isOtherLane(arm: RoadEdge | undefined, neighbor: RoadEdge | undefined): boolean {
  if (!arm || !neighbor || arm.way.oneway === 0 || neighbor.way.oneway === 0) return false;
  return isAgainstOneway(arm) !== isAgainstOneway(neighbor);
}

/** Returns the number of exits on the part of the ring that the route does not ride. */
export function countLaterExits(ringIndex: RingIndex, ride: RingRide): number {
  const lap = listLapEdges(ringIndex, ride);
  const exitIndex = lap.findIndex(({ to }) =>
    isSamePosition(getVertexPosition(ringIndex.graph, to.vertex), ride.exit)
  );
  if (exitIndex === -1) return 0;

  const arms = listArms(lap.slice(exitIndex + 1, -1));
  if (isOtherLane(arms.at(-1), listArms(lap.slice(-1)).at(0))) arms.pop();
  return arms.filter((arm) => !isAgainstOneway(arm)).length;
}
