import { useMemo } from 'react';
import { useStoredTrips } from '@/entities/trip/@x/offline-pack';
import type { RouteSummary, Trip } from '@/shared/api';
import { useSummaries } from '@/shared/session';

type RouteFields = Pick<RouteSummary, 'id' | 'name' | 'version' | 'outline' | 'distanceM'>;

/** A route that can have an offline map. */
export interface PackableRoute extends RouteFields {
  /** Set when the route is on this phone only as the route of this trip. */
  tripId?: string;
}

/** Lists each route once. Like the server, it takes the latest version that the rider can read. */
export function listPackableRoutes(ownRoutes: RouteFields[], joinedTrips: Trip[]): PackableRoute[] {
  const routesById = new Map<string, PackableRoute>(ownRoutes.map((route) => [route.id, route]));
  for (const trip of joinedTrips) {
    const { routeId: id, routeName: name, routeVersion: version, outline, distanceM } = trip;
    if (id === null || version === null) continue;
    if (version > (routesById.get(id)?.version ?? 0))
      routesById.set(id, { id, name, version, outline, distanceM, tripId: trip.id });
  }
  return [...routesById.values()];
}

/** An own route that has just been deleted loses its pack, even though a trip still lists it. */
export function listKeptRouteIds(
  previousRoutes: PackableRoute[],
  routes: PackableRoute[]
): string[] {
  const previousOwnIds = previousRoutes.filter(({ tripId }) => !tripId).map(({ id }) => id);
  return routes
    .filter(({ id, tripId }) => !tripId || !previousOwnIds.includes(id))
    .map(({ id }) => id);
}

/** `isComplete` is false until the joined trips have been read. */
export function usePackableRoutes(): { routes: PackableRoute[]; isComplete: boolean } {
  const ownRoutes = useSummaries('route');
  const storedTrips = useStoredTrips().data;
  const routes = useMemo(
    () => listPackableRoutes(ownRoutes, storedTrips?.map(({ trip }) => trip) ?? []),
    [ownRoutes, storedTrips]
  );
  return { routes, isComplete: storedTrips !== undefined };
}
