import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePackableRoutes, type PackableRoute } from '@/entities/offline-pack';
import { readTripRoute } from '@/entities/trip';
import type { RouteVersion } from '@/shared/api';
import { useSession, type ActiveSession } from '@/shared/session';

export type PackRoute = PackableRoute & RouteVersion;

async function readPackRoute(
  { store, userId }: ActiveSession,
  route: PackableRoute
): Promise<PackRoute | null> {
  if (route.tripId === undefined) return store.readRecord('route', route.id);
  const tripRoute = await readTripRoute(userId, route.tripId);
  return tripRoute && { ...tripRoute.routeVersion, ...route };
}

/** Reads an own route or that of a joined trip. The data is null when it is not on this phone. */
export function usePackRoute(routeId: string): UseQueryResult<PackRoute | null> {
  const session = useSession();
  const route = usePackableRoutes().routes.find(({ id }) => id === routeId);
  return useQuery({
    queryKey: ['packRoute', route],
    queryFn: () => (route ? readPackRoute(session, route) : null),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
