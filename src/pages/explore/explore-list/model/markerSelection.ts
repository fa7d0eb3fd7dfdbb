import { measureDistanceM } from '@dustbook/core/geometry';
import type { ExploreItem } from '@/shared/api';

/** Markers this close cover each other at every useful zoom level. */
const MAX_OVERLAP_DISTANCE_M = 100;

type LocatedShare = Pick<ExploreItem, 'id' | 'position'>;

/** Returns the ids of the shares at the position of `shareId`, including that one. */
export function listOverlappingIds(shares: LocatedShare[], shareId: string | null): string[] {
  const origin = shares.find(({ id }) => id === shareId)?.position;
  if (!origin) return [];
  return shares
    .filter(
      ({ position }) => position && measureDistanceM(origin, position) <= MAX_OVERLAP_DISTANCE_M
    )
    .map(({ id }) => id);
}

/** Repeated presses cycle through overlapping shares, since only the top marker receives them. */
export function getNextSelectedId(
  shares: LocatedShare[],
  pressedId: string,
  selectedId: string | null
): string {
  const ids = listOverlappingIds(shares, pressedId);
  const selectedIndex = ids.findIndex((id) => id === selectedId);
  return selectedIndex === -1 ? pressedId : ids[(selectedIndex + 1) % ids.length];
}
