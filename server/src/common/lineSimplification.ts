import { createLineSimplifier } from '@dustbook/core/simplification';
import type { PlanePoint, Position } from '@dustbook/core/geometry';
import polylineCodec from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

/** Bounds the quadratic time and the recursion depth that a zigzag line causes. */
const SECTION_SEGMENT_COUNT = 2000;

export function simplifyPlaneLine(points: PlanePoint[], tolerance: number): PlanePoint[] {
  const keptPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += SECTION_SEGMENT_COUNT) {
    const section = points.slice(index, index + SECTION_SEGMENT_COUNT + 1);
    keptPoints.push(...simplify(section, tolerance).slice(1));
  }
  return keptPoints;
}

export const { simplifyLine, simplifyToOutline } = createLineSimplifier(simplifyPlaneLine);

export function encodePolyline(positions: readonly Position[]): string {
  return polylineCodec.encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function encodeOutline(positions: readonly Position[]): string {
  return encodePolyline(simplifyToOutline(positions));
}
