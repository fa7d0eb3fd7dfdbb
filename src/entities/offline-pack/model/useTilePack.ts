import { useMemo } from 'react';
import type { TilePack } from '@/shared/map';
import { useIsOffline, useSession } from '@/shared/session';
import { getPackDirectoryPath } from './packStore';
import { useRoutePacks } from './useRoutePacks';

/**
 * Returns the downloaded tiles that a map of the route shows instead of the online base map.
 * A current pack is used even online, so that a fading signal never switches or empties the map.
 * An outdated pack can miss parts of the route, so it is used only offline.
 */
export function useTilePack(routeId: string | null): TilePack | null {
  const { userId } = useSession();
  const isOffline = useIsOffline();
  const routePack = useRoutePacks().data?.find(({ route }) => route.id === routeId);
  const pack = routePack && (isOffline || !routePack.isOutdated) ? routePack.completePack : null;
  return useMemo(
    () =>
      pack && {
        id: pack.id,
        pathTemplate: `${getPackDirectoryPath(userId, pack.id)}/{z}/{x}/{y}.png`,
        minZoom: pack.minZoom,
        maxZoom: pack.maxZoom,
      },
    [pack, userId]
  );
}
