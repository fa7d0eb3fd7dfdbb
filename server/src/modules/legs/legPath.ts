import { measureDistanceM, type Position } from '@dustbook/core/geometry';
import {
  listTraversalPositions,
  removeRepeatedPositions,
  roundPosition,
  type EdgeTraversal,
} from '../road-graph/edgeGeometry';
import { buildEdgeIndex, projectOntoRoads } from '../road-graph/edgeIndex';
import {
  getVertexPosition,
  isAgainstOneway,
  reverseLocation,
  type RoadEdge,
  type RoadGraph,
  type RoadLocation,
} from '../road-graph/roadGraph';
import { ShortestPathSearch, listPathLabels, type PathLabel } from '../road-graph/shortestPaths';
import type { LegRouteInput } from './schemas';

/** A control point farther than this from every road is not moved onto one. */
const SNAP_RADIUS_M = 500;
/** The nearest road can be an isolated fragment, so roads this much farther are tried too. */
const MAX_EXTRA_SNAP_M = 100;
/** High enough that no shorter path outweighs a nearer road. */
const COST_PER_EXTRA_SNAP_M = 100_000;
const PAVED_COST_PER_M: Record<LegRouteInput['mode'], number> = { shortest: 1, dirt: 3 };

/** A location where the leg may start or finish. */
interface LegEnd extends RoadLocation {
  /** How much farther from the control point it is than the nearest road, in whole metres. */
  extraSnapM: number;
}

interface LegEnds {
  starts: LegEnd[];
  finishes: LegEnd[];
}

interface Connection {
  start: LegEnd;
  finish: LegEnd;
  edges: RoadEdge[];
  cost: number;
}

export interface LegPath {
  points: Position[];
  connectsNearestRoads: boolean;
}

function snapControlPoint(graph: RoadGraph, position: Position): LegEnd[] {
  const nearbyEdges = graph.forwardEdges.filter(
    ({ from, lengthM }) =>
      measureDistanceM(position, getVertexPosition(graph, from.vertex)) <= SNAP_RADIUS_M + lengthM
  );
  const projections = projectOntoRoads(buildEdgeIndex(graph, nearbyEdges), position, SNAP_RADIUS_M);
  return projections
    .flatMap(({ edge, distM, offsetM }) => {
      const extraSnapM = Math.floor(offsetM - projections[0].offsetM);
      const location = { edge, distM };
      return [location, reverseLocation(location)].map((end) => ({ ...end, extraSnapM }));
    })
    .filter(({ edge, extraSnapM }) => extraSnapM <= MAX_EXTRA_SNAP_M && !isAgainstOneway(edge));
}

/** Returns null when a control point has no road near it. */
export function findLegEnds(graph: RoadGraph, { from, to }: LegRouteInput): LegEnds | null {
  const starts = snapControlPoint(graph, from);
  const finishes = snapControlPoint(graph, to);
  return starts.length > 0 && finishes.length > 0 ? { starts, finishes } : null;
}

function listConnections({ starts, finishes }: LegEnds, mode: LegRouteInput['mode']): Connection[] {
  const getCostPerM = (edge: RoadEdge): number =>
    edge.way.surface === 'paved' ? PAVED_COST_PER_M[mode] : 1;
  const getEdgeCost = (edge: RoadEdge): number =>
    isAgainstOneway(edge) ? Infinity : edge.lengthM * getCostPerM(edge);
  // Path costs are measured at the start of an edge, which lies behind the start of the leg.
  const getStartCost = ({ edge, distM, extraSnapM }: LegEnd): number =>
    extraSnapM * COST_PER_EXTRA_SNAP_M - distM * getCostPerM(edge);
  const getFinishCost = ({ edge, distM, extraSnapM }: LegEnd): number =>
    extraSnapM * COST_PER_EXTRA_SNAP_M + distM * getCostPerM(edge);

  const sources: PathLabel[] = starts.map((start) => ({
    edge: start.edge,
    cost: getStartCost(start),
    previous: null,
  }));
  const search = new ShortestPathSearch(sources, getEdgeCost);

  const connections: Connection[] = [];
  for (const finish of finishes) {
    for (const start of starts) {
      if (start.edge !== finish.edge || start.distM > finish.distM) continue;
      const cost = getStartCost(start) + getFinishCost(finish);
      connections.push({ start, finish, edges: [finish.edge], cost });
    }
    const path = search.findPath(finish.edge, Infinity);
    if (!path) continue;
    const labels = listPathLabels(path);
    const start = starts[sources.indexOf(labels[0])];
    const edges = labels.map(({ edge }) => edge);
    connections.push({ start, finish, edges, cost: path.cost + getFinishCost(finish) });
  }
  return connections;
}

function listTraversals({ start, finish, edges }: Connection): EdgeTraversal[] {
  return edges.map((edge, index) => ({
    edge,
    startDistM: index === 0 ? start.distM : 0,
    endDistM: index === edges.length - 1 ? finish.distM : edge.lengthM,
  }));
}

/** Returns the cheapest path that obeys one-way tags, or null when none exists or it has no length. */
export function findLegPath(
  graph: RoadGraph,
  ends: LegEnds,
  mode: LegRouteInput['mode']
): LegPath | null {
  const cheapest = listConnections(ends, mode)
    .sort((first, second) => first.cost - second.cost)
    .at(0);
  if (!cheapest) return null;
  const points = removeRepeatedPositions(
    listTraversals(cheapest)
      .flatMap((traversal) => listTraversalPositions(graph, traversal))
      .map(roundPosition)
  );
  if (points.length < 2) return null;
  const connectsNearestRoads = cheapest.start.extraSnapM + cheapest.finish.extraSnapM === 0;
  return { points, connectsNearestRoads };
}
