import { projectOntoSegment, type Bounds, type Position } from '@dustbook/core/geometry';
import { createBoundsSearch, type BoundsSearch } from './boundsSearch';
import { expandBounds } from './corridor';
import { getVertexPosition, type RoadEdge, type RoadGraph, type RoadLocation } from './roadGraph';

const SEGMENTS_PER_CHUNK = 6;

/** Consecutive segments of a forward edge. Indexing them together keeps the index small. */
interface EdgeChunk extends Bounds {
  edge: RoadEdge;
  firstVertex: number;
  lastVertex: number;
}

export interface EdgeIndex {
  graph: RoadGraph;
  chunks: EdgeChunk[];
  searchChunks: BoundsSearch;
}

export interface RoadProjection extends RoadLocation {
  /** Distance from the projected position to the location. */
  offsetM: number;
}

function createChunk({ lats, lons }: RoadGraph, edge: RoadEdge, firstVertex: number): EdgeChunk {
  const lastVertex = Math.min(firstVertex + SEGMENTS_PER_CHUNK, edge.to.vertex);
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let vertex = firstVertex; vertex <= lastVertex; vertex++) {
    south = Math.min(south, lats[vertex]);
    west = Math.min(west, lons[vertex]);
    north = Math.max(north, lats[vertex]);
    east = Math.max(east, lons[vertex]);
  }
  return { south, west, north, east, edge, firstVertex, lastVertex };
}

export function buildEdgeIndex(graph: RoadGraph): EdgeIndex {
  const chunks: EdgeChunk[] = [];
  for (const edge of graph.forwardEdges) {
    for (let vertex = edge.from.vertex; vertex < edge.to.vertex; vertex += SEGMENTS_PER_CHUNK) {
      chunks.push(createChunk(graph, edge, vertex));
    }
  }
  return { graph, chunks, searchChunks: createBoundsSearch(chunks) };
}

/** Returns the projection onto the segment that starts at `vertex`, if it is a local minimum. */
function findLocalMinimum(
  graph: RoadGraph,
  edge: RoadEdge,
  vertex: number,
  position: Position
): RoadProjection | null {
  const end = getVertexPosition(graph, vertex + 1);
  const { fraction, offsetM } = projectOntoSegment(position, getVertexPosition(graph, vertex), end);
  // A minimum at an inner vertex belongs to the segment that ends there.
  if (fraction === 0 && vertex !== edge.from.vertex) return null;
  if (fraction === 1 && vertex + 1 !== edge.to.vertex) {
    const next = projectOntoSegment(position, end, getVertexPosition(graph, vertex + 2));
    if (next.fraction > 0) return null;
  }
  const { wayDistancesM } = graph;
  const wayDistM = (1 - fraction) * wayDistancesM[vertex] + fraction * wayDistancesM[vertex + 1];
  return { edge, distM: wayDistM - wayDistancesM[edge.from.vertex], offsetM };
}

/**
 * Returns every local minimum of the distance to a forward edge within `radiusM`, nearest first.
 * One edge can have several, because a switchback passes a position more than once.
 */
export function projectOntoRoads(
  { graph, chunks, searchChunks }: EdgeIndex,
  { lat, lon }: Position,
  radiusM: number
): RoadProjection[] {
  const position = { lat, lon };
  const projections: RoadProjection[] = [];
  for (const bounds of expandBounds({ south: lat, west: lon, north: lat, east: lon }, radiusM)) {
    for (const chunkIndex of searchChunks(bounds)) {
      const { edge, firstVertex, lastVertex } = chunks[chunkIndex];
      for (let vertex = firstVertex; vertex < lastVertex; vertex++) {
        const projection = findLocalMinimum(graph, edge, vertex, position);
        if (projection && projection.offsetM <= radiusM) projections.push(projection);
      }
    }
  }
  return projections.sort((first, second) => first.offsetM - second.offsetM);
}
