import { measureDistanceM, projectOntoSegment, type Position } from '@dustbook/core/geometry';

const MIN_APEX_OFFSET_PER_SPACING = 0.35;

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

/** Returns the indexes of both ends, of points `spacingM` apart, and of the apex of sharp turns. */
export function selectSpacedIndexes(points: readonly Position[], spacingM: number): number[] {
  const indexes = [0];
  for (let index = 1; index < points.length; index++) {
    const previousIndex = indexes[indexes.length - 1];
    const isLast = index === points.length - 1;
    if (!isLast && measureDistanceM(points[previousIndex], points[index]) < spacingM) continue;
    const minOffsetM = spacingM * MIN_APEX_OFFSET_PER_SPACING;
    const apexIndex = findApexIndex(points, previousIndex, index, minOffsetM);
    if (apexIndex !== null) indexes.push(apexIndex);
    indexes.push(index);
  }
  return indexes;
}
