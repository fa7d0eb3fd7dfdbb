import type { TilePack } from '@/shared/map';

/** Returns the downloaded tiles that a map of the route shows instead of the online base map. */
export function useTilePack(_routeId: string | null): TilePack | null {
  return null;
}
