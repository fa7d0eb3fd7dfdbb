import type { Bounds } from '@dustbook/core/geometry';
import Flatbush from 'flatbush';

/** The searched bounds are small, and then small nodes are faster than the default of 16. */
const NODE_SIZE = 6;

/** Returns the indexes of the items that intersect `bounds`, in no particular order. */
export type BoundsSearch = (bounds: Bounds) => number[];

export function createBoundsSearch(items: readonly Bounds[]): BoundsSearch {
  // Flatbush refuses an empty index.
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length, NODE_SIZE);
  for (const { west, south, east, north } of items) index.add(west, south, east, north);
  index.finish();
  return ({ west, south, east, north }) => index.search(west, south, east, north);
}
