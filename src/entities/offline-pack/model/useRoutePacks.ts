import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { getDefaultConnection } from '@/shared/api';
import { getDeviceStorage, useSession, type ActiveSession } from '@/shared/session';
import { usePackableRoutes } from './packableRoutes';
import { PackManager, type PackState } from './packManager';
import { PackStore } from './packStore';
import { buildRoutePack, sumStoredBytes, type RoutePack } from './routePack';

const PACKS_QUERY_KEY = 'storedPacks';

const managersBySession = new WeakMap<ActiveSession, PackManager>();

function getPackManager(session: ActiveSession, queryClient: QueryClient): PackManager {
  const existingManager = managersBySession.get(session);
  if (existingManager) return existingManager;
  const manager = new PackManager(
    new PackStore(getDeviceStorage(), session.userId),
    getDefaultConnection(),
    () => queryClient.invalidateQueries({ queryKey: [PACKS_QUERY_KEY] })
  );
  session.addCloseHandler(() => manager.closeManager());
  managersBySession.set(session, manager);
  return manager;
}

/** One manager serves the whole session, so a download continues when its screen closes. */
export function usePackManager(): PackManager {
  return getPackManager(useSession(), useQueryClient());
}

export function useRoutePacks(): UseQueryResult<RoutePack[]> {
  const { userId } = useSession();
  const manager = usePackManager();
  const { routes } = usePackableRoutes();
  const joinRoutes = useCallback(
    (packs: PackState[]) =>
      packs.flatMap((pack) => {
        const route = routes.find(({ id }) => id === pack.routeId);
        return route ? [buildRoutePack(route, pack)] : [];
      }),
    [routes]
  );
  return useQuery({
    queryKey: [PACKS_QUERY_KEY, userId],
    queryFn: () => manager.listPacks(),
    select: joinRoutes,
    staleTime: Infinity,
  });
}

/** Returns the size of all offline maps on this phone, and 0 until they have been read. */
export function useOfflineStorageBytes(): number {
  return sumStoredBytes(useRoutePacks().data ?? []);
}
