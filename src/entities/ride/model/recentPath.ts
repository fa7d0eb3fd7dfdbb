import { measureDistanceM, type Position } from '@dustbook/core/geometry';

const MIN_POINT_SPACING_M = 25;
const MAX_POINT_COUNT = 400;

/** Returns `path` itself until the rider has moved, so that the map does not draw it again. */
export function extendRecentPath(
  path: readonly Position[],
  position: Position
): readonly Position[] {
  const lastPosition = path.at(-1);
  if (lastPosition && measureDistanceM(lastPosition, position) < MIN_POINT_SPACING_M) return path;
  return [...path.slice(1 - MAX_POINT_COUNT), position];
}
