import type { Position } from '@dustbook/core/geometry';
import { encodePolyline, simplifyLine } from '../../common/lineSimplification';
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

export function encodeRideLine(positions: readonly Position[]): string {
  return encodePolyline(simplifyToPointLimit(positions).line);
}

export function buildRouteOverview({ geometry, segments, waypoints }: RouteVersion): RouteOverview {
  const { toleranceM } = simplifyToPointLimit(geometry);
  const sections = segments.map(({ fromIdx, toIdx, surface }) => ({
    surface,
    line: encodePolyline(simplifyLine(geometry.slice(fromIdx, toIdx + 1), toleranceM)),
  }));
  return { sections, waypoints };
}
