import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLastSyncTimeMs, useSummaries } from '@/shared/session';
import { usePackManager, useRoutePacks } from './useRoutePacks';

/** Deletes the packs of deleted routes, and resumes downloads at the start and after each sync. */
export function usePackMaintenance(): void {
  const manager = usePackManager();
  const isLoaded = useRoutePacks().isSuccess;
  const routes = useSummaries('route');
  const lastSyncTimeMs = useLastSyncTimeMs();
  const { mutate: deletePacksExcept } = useMutation({
    mutationFn: (routeIds: string[]) => manager.deletePacksExcept(routeIds),
  });

  useEffect(() => {
    if (isLoaded) deletePacksExcept(routes.map(({ id }) => id));
  }, [isLoaded, routes, deletePacksExcept]);

  useEffect(() => {
    if (isLoaded) void manager.resumeDownloads();
  }, [isLoaded, lastSyncTimeMs, manager]);
}
