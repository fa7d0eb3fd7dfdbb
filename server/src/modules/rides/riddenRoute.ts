import type { Queryable } from '../../common/database/database';
import { findRouteVersion } from '../route-versions/repository';
import type { RouteVersion } from '../route-versions/schemas';
import { listRouteSummariesByIds } from '../routes/repository';
import { findTripRouteOfParticipant } from '../trips/tripRouteRepository';
import type { UnscoredRide } from './scoringRepository';

export interface RiddenRoute extends RouteVersion {
  /** Null unless the ride counts in the results of its trip. */
  tripRouteId: string | null;
}

/** Returns null when the ridden version no longer exists, or the rider has no access to it. */
export async function findRiddenRoute(
  database: Queryable,
  { userId, routeId, routeVersion: version, tripId }: UnscoredRide
): Promise<RiddenRoute | null> {
  // Version 0 is the draft, whose line may have been replaced since the ride.
  if (routeId === null || version === null || version === 0) return null;

  const tripRoute = tripId ? await findTripRouteOfParticipant(database, userId, tripId) : null;
  if (tripRoute?.routeId === routeId && tripRoute.version === version) {
    const route = await findRouteVersion(database, tripRoute);
    return route && { ...route, waypoints: tripRoute.waypoints, tripRouteId: tripRoute.id };
  }

  const ownRoutes = await listRouteSummariesByIds(database, userId, [routeId]);
  if (ownRoutes.length === 0) return null;
  const route = await findRouteVersion(database, { routeId, version });
  return route && { ...route, tripRouteId: null };
}
