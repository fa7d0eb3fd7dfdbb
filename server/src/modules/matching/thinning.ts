import { measureDistanceM, projectOntoSegment, type Position } from '@dustbook/core/geometry';

const MIN_APEX_OFFSET_PER_SPACING = 0.2;
const LONG_STEP_PER_SPACING = 3;

/** Returns the index of the point between the two indexes that is farthest from their chord. */
function findApexIndex(
  points: readonly Position[],
  fromIndex: number,
  toIndex: number,
  minOffsetM: number
): number | null {
  let apexIndex: number | null = null;
  let apexOffsetM = minOffsetM;
  for (let index = fromIndex + 1; index < toIndex; index++) {
    const { offsetM } = projectOntoSegment(points[index], points[fromIndex], points[toIndex]);
    if (offsetM > apexOffsetM) {
      apexIndex = index;
      apexOffsetM = offsetM;
    }
  }
  return apexIndex;
}

/**
 * Returns the indexes of points about `spacingM` apart, of both ends of the line and of each long
 * step, and of the apex of each sharp turn.
 */
export function selectSpacedIndexes(points: readonly Position[], spacingM: number): number[] {
  const indexes = [0];
  for (let index = 1; index < points.length; index++) {
    const previousIndex = indexes[indexes.length - 1];
    const distanceM = measureDistanceM(points[previousIndex], points[index]);
    if (distanceM < spacingM && index < points.length - 1) continue;
    const innerIndex =
      distanceM > LONG_STEP_PER_SPACING * spacingM
        ? index - 1
        : findApexIndex(points, previousIndex, index, MIN_APEX_OFFSET_PER_SPACING * spacingM);
    if (innerIndex !== null && innerIndex > previousIndex) indexes.push(innerIndex);
    indexes.push(index);
  }
  return indexes;
}
