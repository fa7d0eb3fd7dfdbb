import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import type { RouteVersionKey } from '../route-versions/schemas';
import type { RouteSummary } from '../routes/schemas';
import type { RouteOverview, TripRoute } from './schemas';

export interface StoredTripRoute extends RouteVersionKey, Omit<TripRoute, 'routeVersion'> {
  /** Changes when the trip's route is replaced. */
  id: string;
  /** As they were when the trip fixed the route. Those of a roadbook-only version can change. */
  waypoints: RouteOverview['waypoints'];
}

/** Returns null unless `userId` is a participant and the route version exists. */
export function findTripRouteOfParticipant(
  database: Queryable,
  userId: string,
  tripId: string
): Promise<StoredTripRoute | null> {
  return queryFirstRow(
    database,
    `SELECT trip_routes.id, route_id AS "routeId", trip_routes.version, content_id AS "contentId",
            trip_routes.name, trip_routes.roadbook_only AS "roadbookOnly", waypoints
     FROM trip_routes JOIN trip_participants USING (trip_id) JOIN routes ON routes.id = route_id
     WHERE user_id = $1 AND trip_id = $2`,
    [userId, tripId]
  );
}

/** The caller checks access. */
export function findRouteOverview(
  database: Queryable,
  tripId: string
): Promise<RouteOverview | null> {
  return queryFirstRow(database, 'SELECT sections, waypoints FROM trip_routes WHERE trip_id = $1', [
    tripId,
  ]);
}

/** Blocks new results until the transaction ends. Returns false when the trip does not exist. */
export async function lockTripRoute(transaction: Transaction, tripId: string): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT 1 FROM trip_routes WHERE trip_id = $1 FOR UPDATE',
    [tripId]
  );
  return rowCount === 1;
}

/** Deletes the trip's previous route, with the results that were scored against it. */
export async function saveTripRoute(
  transaction: Transaction,
  tripId: string,
  route: RouteSummary,
  { sections, waypoints }: RouteOverview
): Promise<void> {
  await transaction.query('DELETE FROM trip_routes WHERE trip_id = $1', [tripId]);
  await transaction.query(
    `INSERT INTO trip_routes (trip_id, route_id, version, name, roadbook_only, distance_m,
                              offroad_pct, outline, sections, waypoints)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      tripId,
      route.id,
      route.version,
      route.name,
      route.roadbookOnly,
      route.distanceM,
      route.offroadPct,
      route.outline,
      JSON.stringify(sections),
      JSON.stringify(waypoints),
    ]
  );
}
