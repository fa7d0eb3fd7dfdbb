import { measureDistanceM, type Position } from '@dustbook/core/geometry';
import { isFootway } from './footways';
import type { RoadWays, WayAttributes } from './roadWays';

/** The end of a way, or a vertex that ways share. */
export interface RoadNode {
  outgoingEdges: RoadEdge[];
}

interface EdgeEnd {
  vertex: number;
  node: RoadNode;
}

/** One direction of the part of a way between two nodes. One-way roads have both directions too. */
export class RoadEdge {
  readonly reverse: RoadEdge;
  /** Computed once, because every step of a search reads it. */
  readonly isFootway: boolean;

  constructor(
    readonly way: WayAttributes,
    readonly from: EdgeEnd,
    readonly to: EdgeEnd,
    readonly lengthM: number,
    reverse?: RoadEdge
  ) {
    this.isFootway = isFootway(way);
    this.reverse = reverse ?? new RoadEdge(way, to, from, lengthM, this);
  }
}

/** A position on the graph, with a direction of travel. */
export interface RoadLocation {
  edge: RoadEdge;
  /** Distance from the start of `edge`. */
  distM: number;
}

type VertexCoordinates = Pick<RoadWays, 'lats' | 'lons'>;

export interface RoadGraph extends VertexCoordinates {
  /** The edges that run in the node order of their way. */
  forwardEdges: RoadEdge[];
  /** For each vertex, the distance from the start of its way. */
  wayDistancesM: Float64Array;
}

export function getVertexPosition({ lats, lons }: VertexCoordinates, vertex: number): Position {
  return { lat: lats[vertex], lon: lons[vertex] };
}

export function reverseLocation({ edge, distM }: RoadLocation): RoadLocation {
  return { edge: edge.reverse, distM: edge.lengthM - distM };
}

/** Returns 1 for an edge in the node order of its way, and -1 for one against it. */
export function getEdgeDirection(edge: RoadEdge): number {
  return edge.to.vertex > edge.from.vertex ? 1 : -1;
}

export function isAgainstOneway(edge: RoadEdge): boolean {
  return edge.way.oneway === -getEdgeDirection(edge);
}

function findSharedNodeIds(nodeIds: Float64Array): Set<number> {
  const sortedIds = nodeIds.toSorted();
  const sharedIds = new Set<number>();
  for (let index = 1; index < sortedIds.length; index++) {
    if (sortedIds[index] === sortedIds[index - 1]) sharedIds.add(sortedIds[index]);
  }
  return sharedIds;
}

function measureWayDistancesM(roadWays: RoadWays): Float64Array {
  const distancesM = new Float64Array(roadWays.lats.length);
  for (const { firstVertex, lastVertex } of roadWays.ways) {
    for (let vertex = firstVertex + 1; vertex <= lastVertex; vertex++) {
      const from = getVertexPosition(roadWays, vertex - 1);
      const to = getVertexPosition(roadWays, vertex);
      distancesM[vertex] = distancesM[vertex - 1] + measureDistanceM(from, to);
    }
  }
  return distancesM;
}

/** Splits the ways into edges at their shared nodes. */
export function buildRoadGraph(roadWays: RoadWays): RoadGraph {
  const { ways, lats, lons, nodeIds } = roadWays;
  const sharedNodeIds = findSharedNodeIds(nodeIds);
  const wayDistancesM = measureWayDistancesM(roadWays);
  const nodesByKey = new Map<number | string, RoadNode>();

  function createEdgeEnd(vertex: number): EdgeEnd {
    // OpenStreetMap cuts a road at the antimeridian into two ways that share no node.
    const key = Math.abs(lons[vertex]) === 180 ? `antimeridian ${lats[vertex]}` : nodeIds[vertex];
    let node = nodesByKey.get(key);
    if (!node) {
      node = { outgoingEdges: [] };
      nodesByKey.set(key, node);
    }
    return { vertex, node };
  }

  const forwardEdges: RoadEdge[] = [];
  for (const { attributes, firstVertex, lastVertex } of ways) {
    let from = createEdgeEnd(firstVertex);
    for (let vertex = firstVertex + 1; vertex <= lastVertex; vertex++) {
      if (vertex < lastVertex && !sharedNodeIds.has(nodeIds[vertex])) continue;
      const to = createEdgeEnd(vertex);
      const lengthM = wayDistancesM[to.vertex] - wayDistancesM[from.vertex];
      const edge = new RoadEdge(attributes, from, to, lengthM);
      from.node.outgoingEdges.push(edge);
      to.node.outgoingEdges.push(edge.reverse);
      forwardEdges.push(edge);
      from = to;
    }
  }
  return { lats, lons, wayDistancesM, forwardEdges };
}
