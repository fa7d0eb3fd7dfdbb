import {
  METERS_PER_DEGREE,
  normalizeSignedDeg,
  toRadians,
  type Bounds,
  type Position,
} from '@dustbook/core/geometry';
import { createBoundsSearch, type BoundsSearch } from './boundsSearch';
import { expandBounds } from './corridor';
import type { RoadEdge, RoadGraph, RoadLocation } from './roadGraph';
import { insertSorted } from './sortedInsertion';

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

/** The length and the components of the vector from a position to its projection onto a way. */
export interface RoadOffset {
  offsetM: number;
  offsetEastM: number;
  offsetNorthM: number;
}

export interface RoadProjection extends RoadLocation, RoadOffset {
  /** The location lies between this vertex and the next one of its way. */
  vertex: number;
}

function createChunk({ lats, lons }: RoadGraph, edge: RoadEdge, firstVertex: number): EdgeChunk {
  const lastVertex = Math.min(firstVertex + SEGMENTS_PER_CHUNK, edge.to.vertex);
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  for (let vertex = firstVertex; vertex <= lastVertex; vertex++) {
    south = Math.min(south, lats[vertex]);
    west = Math.min(west, lons[vertex]);
    north = Math.max(north, lats[vertex]);
    east = Math.max(east, lons[vertex]);
  }
  return { south, west, north, east, edge, firstVertex, lastVertex };
}

export function buildEdgeIndex(graph: RoadGraph, forwardEdges: readonly RoadEdge[]): EdgeIndex {
  const chunks: EdgeChunk[] = [];
  for (const edge of forwardEdges) {
    for (let vertex = edge.from.vertex; vertex < edge.to.vertex; vertex += SEGMENTS_PER_CHUNK) {
      chunks.push(createChunk(graph, edge, vertex));
    }
  }
  return { graph, chunks, searchChunks: createBoundsSearch(chunks) };
}

/** A circle, with the scale of the equirectangular projection around its centre. */
interface SearchCircle extends Position {
  radiusM: number;
  metersPerLonDegree: number;
}

/**
 * Returns the projection of the circle's centre onto the segment that starts at `vertex`, if it is
 * inside the circle and a local minimum. A minimum at an inner vertex counts for the later segment.
 */
function findLocalMinimum(
  { lats, lons, wayDistancesM }: RoadGraph,
  edge: RoadEdge,
  vertex: number,
  { lat, lon, radiusM, metersPerLonDegree }: SearchCircle
): RoadProjection | null {
  const startX = normalizeSignedDeg(lons[vertex] - lon) * metersPerLonDegree;
  const startY = (lats[vertex] - lat) * METERS_PER_DEGREE;
  const segmentX = (lons[vertex + 1] - lons[vertex]) * metersPerLonDegree;
  const segmentY = (lats[vertex + 1] - lats[vertex]) * METERS_PER_DEGREE;
  const approach = -(startX * segmentX + startY * segmentY);
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  if (approach >= squaredLength && vertex + 1 !== edge.to.vertex) return null;
  if (approach <= 0 && vertex !== edge.from.vertex) {
    const previousX = (lons[vertex] - lons[vertex - 1]) * metersPerLonDegree;
    const previousY = (lats[vertex] - lats[vertex - 1]) * METERS_PER_DEGREE;
    const wasReceding = startX * previousX + startY * previousY > 0;
    if (wasReceding) return null;
  }

  const fraction = approach <= 0 ? 0 : Math.min(1, approach / squaredLength);
  const x = startX + fraction * segmentX;
  const y = startY + fraction * segmentY;
  const offsetM = Math.sqrt(x * x + y * y);
  if (offsetM > radiusM) return null;
  const wayDistM = (1 - fraction) * wayDistancesM[vertex] + fraction * wayDistancesM[vertex + 1];
  const distM = wayDistM - wayDistancesM[edge.from.vertex];
  return { edge, distM, offsetM, offsetEastM: x, offsetNorthM: y, vertex };
}

function getOffsetM({ offsetM }: RoadProjection): number {
  return offsetM;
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
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(toRadians(lat));
  const circle = { lat, lon, radiusM, metersPerLonDegree };
  const projections: RoadProjection[] = [];
  for (const bounds of expandBounds({ south: lat, west: lon, north: lat, east: lon }, radiusM)) {
    for (const chunkIndex of searchChunks(bounds)) {
      const { edge, firstVertex, lastVertex } = chunks[chunkIndex];
      for (let vertex = firstVertex; vertex < lastVertex; vertex++) {
        const projection = findLocalMinimum(graph, edge, vertex, circle);
        if (projection) insertSorted(projections, projection, getOffsetM);
      }
    }
  }
  return projections;
}
