import { normalizeSignedDeg, type Position } from '../geometry';
import type { Steps } from '../steps';
import type { RouteLine } from './routeLine';

/** Each section gets its own tolerance. Sections also bound the quadratic worst case of simplification. */
const SECTION_SEGMENT_COUNT = 100;
const CLEAN_TOLERANCE_M = 4;
const NOISY_TOLERANCE_M = 20;
const MIN_NOISY_POINT_COUNT = 20;
const MIN_NOISY_REVERSAL_RATIO = 0.42;
/** How much the spacing of a recording's points varies, through noise and through speed. */
const SPACING_NOISE_M = 3;
const SPACING_FACTOR = 1.4;

export interface ShapePoint extends Position {
  distM: number;
}

export type SimplifyLine = (points: readonly ShapePoint[], toleranceM: number) => ShapePoint[];

/** Returns the points that give `line` its shape, without those that GPS noise added. */
export function* listShapePoints(line: RouteLine, simplifyLine: SimplifyLine): Steps<ShapePoint[]> {
  const points = line.positions.map(({ lat, lon }, index) => ({
    lat,
    lon,
    distM: line.distancesM[index],
  }));
  const shapePoints = [points[0]];
  for (let index = 1; index < points.length; index += SECTION_SEGMENT_COUNT) {
    // The previous section's last point was kept only as an end point, so it is simplified again.
    const overlap = shapePoints.splice(-2);
    const section = points.slice(index, index + SECTION_SEGMENT_COUNT);
    const sampleEndIndex = index + section.length;
    const sample = points.slice(
      Math.max(0, sampleEndIndex - SECTION_SEGMENT_COUNT),
      sampleEndIndex
    );
    const toleranceM = isNoisy(sample) ? NOISY_TOLERANCE_M : CLEAN_TOLERANCE_M;
    shapePoints.push(...simplifyLine([...overlap, ...section], toleranceM));
    yield;
  }
  return shapePoints;
}

/** Recognises a raw recording, as opposed to a drawn line or a mapped way. */
function isNoisy(points: readonly ShapePoint[]): boolean {
  return (
    points.length >= MIN_NOISY_POINT_COUNT &&
    measureReversalRatio(points) >= MIN_NOISY_REVERSAL_RATIO &&
    isEvenlySpaced(points)
  );
}

/** A mapped way has close points in its bends and distant ones between them. */
function isEvenlySpaced(points: readonly ShapePoint[]): boolean {
  const lengthsM = new Float64Array(
    points.slice(1).map(({ distM }, index) => distM - points[index].distM)
  ).sort();
  const getQuantileM = (fraction: number): number =>
    lengthsM[Math.floor(fraction * lengthsM.length)];
  return getQuantileM(0.65) <= SPACING_FACTOR * getQuantileM(0.15) + SPACING_NOISE_M;
}

/** A bend turns one way at several points in a row, whereas noise reverses at most points. */
function measureReversalRatio(points: readonly ShapePoint[]): number {
  let reversalCount = 0;
  let previousDirection = 0;
  for (let index = 2; index < points.length; index++) {
    const direction = getTurnDirection(points[index - 2], points[index - 1], points[index]);
    if (direction === -previousDirection) reversalCount++;
    previousDirection = direction;
  }
  return reversalCount / points.length;
}

/** Returns the sign of the cross product: 1 for a left turn and -1 for a right turn. */
function getTurnDirection(before: Position, vertex: Position, after: Position): number {
  return Math.sign(
    normalizeSignedDeg(vertex.lon - before.lon) * (after.lat - vertex.lat) -
      normalizeSignedDeg(after.lon - vertex.lon) * (vertex.lat - before.lat)
  );
}
