import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLastSyncTimeMs } from '@/shared/session';
import { listKeptRouteIds, usePackableRoutes } from './packableRoutes';
import { usePackManager, useRoutePacks } from './useRoutePacks';

/**
 * Deletes the packs of deleted routes and of left trips, and resumes downloads at the start and
 * after each sync.
 */
export function usePackMaintenance(): void {
  const manager = usePackManager();
  const isLoaded = useRoutePacks().isSuccess;
  const { routes, isComplete } = usePackableRoutes();
  const previousRoutesRef = useRef(routes);
  const lastSyncTimeMs = useLastSyncTimeMs();
  const { mutate: deletePacksExcept } = useMutation({
    mutationFn: (routeIds: string[]) => manager.deletePacksExcept(routeIds),
  });

  useEffect(() => {
    if (!isLoaded || !isComplete) return;
    deletePacksExcept(listKeptRouteIds(previousRoutesRef.current, routes));
    previousRoutesRef.current = routes;
  }, [isLoaded, isComplete, routes, deletePacksExcept]);

  useEffect(() => {
    if (isLoaded) void manager.resumeDownloads();
  }, [isLoaded, lastSyncTimeMs, manager]);
}
