import { METERS_PER_DEGREE, normalizeSignedDeg, toRadians, type Position } from '../geometry';

/** The bounding box of the items `firstIndex` to `lastIndex`. Longitudes are relative to `originLon`. */
interface BoxNode {
  south: number;
  west: number;
  north: number;
  east: number;
  firstIndex: number;
  lastIndex: number;
  /** Both are null in a leaf, which holds one item. */
  left: BoxNode | null;
  right: BoxNode | null;
}

/** A spatial index for items in route order. Neighbours are near each other, so it needs no sorting. */
export interface BoxTree {
  root: BoxNode | null;
  originLon: number;
}

interface IndexRange {
  minIndex: number;
  maxCount: number;
}

/** Indexes the lines from `starts[index]` to `ends[index]`. For points, pass one array twice. */
export function buildBoxTree(starts: readonly Position[], ends: readonly Position[]): BoxTree {
  if (starts.length === 0) return { root: null, originLon: 0 };
  const originLon = starts[0].lon;

  function buildLeaf(index: number): BoxNode {
    const startLon = normalizeSignedDeg(starts[index].lon - originLon);
    const endLon = normalizeSignedDeg(ends[index].lon - originLon);
    return {
      south: Math.min(starts[index].lat, ends[index].lat),
      west: Math.min(startLon, endLon),
      north: Math.max(starts[index].lat, ends[index].lat),
      east: Math.max(startLon, endLon),
      firstIndex: index,
      lastIndex: index,
      left: null,
      right: null,
    };
  }

  function buildNode(firstIndex: number, lastIndex: number): BoxNode {
    if (firstIndex === lastIndex) return buildLeaf(firstIndex);
    const middleIndex = Math.floor((firstIndex + lastIndex) / 2);
    const left = buildNode(firstIndex, middleIndex);
    const right = buildNode(middleIndex + 1, lastIndex);
    return {
      south: Math.min(left.south, right.south),
      west: Math.min(left.west, right.west),
      north: Math.max(left.north, right.north),
      east: Math.max(left.east, right.east),
      firstIndex,
      lastIndex,
      left,
      right,
    };
  }

  return { root: buildNode(0, starts.length - 1), originLon };
}

/** Returns the ascending indexes of the items whose boxes overlap the square `radiusM` around `center`. */
export function findItemsNear(
  { root, originLon }: BoxTree,
  center: Position,
  radiusM: number,
  { minIndex, maxCount }: IndexRange = { minIndex: 0, maxCount: Infinity }
): number[] {
  const latRadiusDeg = radiusM / METERS_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg / Math.cos(toRadians(center.lat));
  const centerLon = normalizeSignedDeg(center.lon - originLon);
  const south = center.lat - latRadiusDeg;
  const north = center.lat + latRadiusDeg;
  const west = centerLon - lonRadiusDeg;
  const east = centerLon + lonRadiusDeg;
  const indexes: number[] = [];

  function visitNode(node: BoxNode): void {
    if (node.west > east || node.east < west || node.south > north || node.north < south) return;
    if (node.lastIndex < minIndex || indexes.length === maxCount) return;
    if (node.left === null || node.right === null) {
      indexes.push(node.firstIndex);
      return;
    }
    visitNode(node.left);
    visitNode(node.right);
  }

  if (root !== null) visitNode(root);
  return indexes;
}

/** Returns the index of the item with the least `measureItemDistanceM`, or -1 in an empty tree. */
export function findNearestItem(
  { root, originLon }: BoxTree,
  position: Position,
  measureItemDistanceM: (index: number) => number
): number {
  const lon = normalizeSignedDeg(position.lon - originLon);
  const lonScale = Math.cos(toRadians(position.lat));
  let nearest = { index: -1, distanceM: Infinity };

  function measureBoxDistanceM({ south, west, north, east }: BoxNode): number {
    const latGapDeg = Math.max(0, south - position.lat, position.lat - north);
    const lonGapDeg = Math.max(0, west - lon, lon - east);
    return Math.hypot(latGapDeg, lonGapDeg * lonScale) * METERS_PER_DEGREE;
  }

  function visitNode({ left, right, firstIndex }: BoxNode, boxDistanceM: number): void {
    if (boxDistanceM >= nearest.distanceM) return;
    if (left === null || right === null) {
      const distanceM = measureItemDistanceM(firstIndex);
      if (distanceM < nearest.distanceM) nearest = { index: firstIndex, distanceM };
      return;
    }
    const leftDistanceM = measureBoxDistanceM(left);
    const rightDistanceM = measureBoxDistanceM(right);
    if (leftDistanceM <= rightDistanceM) {
      visitNode(left, leftDistanceM);
      visitNode(right, rightDistanceM);
    } else {
      visitNode(right, rightDistanceM);
      visitNode(left, leftDistanceM);
    }
  }

  if (root !== null) visitNode(root, 0);
  return nearest.index;
}
