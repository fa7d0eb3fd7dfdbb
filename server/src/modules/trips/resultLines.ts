import type { Position } from '@dustbook/core/geometry';
import polylineCodec from '@googlemaps/polyline-codec';
import { simplifyLine } from '../../common/lineSimplification';
import type { RouteVersion } from '../route-versions/schemas';
import type { RouteOverview } from './schemas';

const MIN_TOLERANCE_M = 5;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** Bounds the size of the results, which hold one line for each rider. */
const MAX_LINE_POINT_COUNT = 1500;

function simplifyToPointLimit(positions: readonly Position[]): {
  line: Position[];
  toleranceM: number;
} {
  let toleranceM = MIN_TOLERANCE_M;
  let line = simplifyLine(positions, toleranceM);
  while (line.length > MAX_LINE_POINT_COUNT) {
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
    line = simplifyLine(line, toleranceM);
  }
  return { line, toleranceM };
}

function encodeLine(positions: readonly Position[]): string {
  return polylineCodec.encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function encodeRideLine(positions: readonly Position[]): string {
  return encodeLine(simplifyToPointLimit(positions).line);
}

export function buildRouteOverview({ geometry, segments, waypoints }: RouteVersion): RouteOverview {
  const { toleranceM } = simplifyToPointLimit(geometry);
  const sections = segments.map(({ fromIdx, toIdx, surface }) => ({
    surface,
    line: encodeLine(simplifyLine(geometry.slice(fromIdx, toIdx + 1), toleranceM)),
  }));
  return { sections, waypoints };
}
