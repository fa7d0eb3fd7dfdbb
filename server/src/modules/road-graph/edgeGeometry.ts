import { interpolatePosition, type Position } from '@dustbook/core/geometry';
import { getEdgeDirection, getVertexPosition, type RoadEdge, type RoadGraph } from './roadGraph';

/** Seven decimals, the precision of OpenStreetMap. */
const COORDINATE_SCALE = 1e7;

/** A part of an edge. Both distances are measured from the start of the edge. */
export interface EdgeTraversal {
  edge: RoadEdge;
  startDistM: number;
  endDistM: number;
}

export function roundPosition({ lat, lon }: Position): Position {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lon: Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** Longitudes 180 and -180 are equal. */
export function isSamePosition(first: Position, second: Position): boolean {
  return first.lat === second.lat && (first.lon - second.lon) % 360 === 0;
}

export function removeRepeatedPositions<Point extends Position>(line: readonly Point[]): Point[] {
  return line.filter((point, index) => index === 0 || !isSamePosition(line[index - 1], point));
}

function measureVertexDistM({ wayDistancesM }: RoadGraph, edge: RoadEdge, vertex: number): number {
  return Math.abs(wayDistancesM[vertex] - wayDistancesM[edge.from.vertex]);
}

/** Returns the position at `distM`, which lies on the segment of `edge` that ends at `endVertex`. */
function interpolateOnSegment(
  graph: RoadGraph,
  edge: RoadEdge,
  endVertex: number,
  distM: number
): Position {
  const startVertex = endVertex - getEdgeDirection(edge);
  const startDistM = measureVertexDistM(graph, edge, startVertex);
  const lengthM = measureVertexDistM(graph, edge, endVertex) - startDistM;
  return interpolatePosition(
    getVertexPosition(graph, startVertex),
    getVertexPosition(graph, endVertex),
    lengthM === 0 ? 0 : (distM - startDistM) / lengthM
  );
}

/** Returns the vertices of the traversal, with interpolated end positions. */
export function listTraversalPositions(
  graph: RoadGraph,
  { edge, startDistM, endDistM }: EdgeTraversal
): Position[] {
  const direction = getEdgeDirection(edge);
  let vertex = edge.from.vertex + direction;
  while (vertex !== edge.to.vertex && measureVertexDistM(graph, edge, vertex) <= startDistM) {
    vertex += direction;
  }
  const positions = [interpolateOnSegment(graph, edge, vertex, startDistM)];
  while (vertex !== edge.to.vertex && measureVertexDistM(graph, edge, vertex) < endDistM) {
    positions.push(getVertexPosition(graph, vertex));
    vertex += direction;
  }
  positions.push(interpolateOnSegment(graph, edge, vertex, endDistM));
  return positions;
}
