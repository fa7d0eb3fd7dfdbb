import type { RiddenRoute } from '@/entities/ride';
import { readTripRoute } from '@/entities/trip';
import type { RouteVersion } from '@/shared/api';
import type { ScreenParams } from '@/shared/navigation';
import type { ActiveSession } from '@/shared/session';

function createRiddenRoute(
  origin: Pick<RiddenRoute, 'routeId' | 'tripId' | 'name'>,
  { version, geometry, segments, waypoints, speedZones, notes }: RouteVersion
): RiddenRoute {
  return { ...origin, version, geometry, segments, waypoints, speedZones, notes };
}

/** Reads the route from the phone, without the network. Returns null when it is not there. */
export async function readRiddenRoute(
  { userId, store }: ActiveSession,
  { routeId, tripId }: ScreenParams['Ride']
): Promise<RiddenRoute | null> {
  if (tripId !== undefined) {
    const tripRoute = await readTripRoute(userId, tripId);
    if (tripRoute === null) return null;
    const origin = { routeId: tripRoute.routeId, tripId, name: tripRoute.name };
    return createRiddenRoute(origin, tripRoute.routeVersion);
  }
  const route = routeId === undefined ? null : await store.readRecord('route', routeId);
  return route && createRiddenRoute({ routeId: route.id, tripId: null, name: route.name }, route);
}
