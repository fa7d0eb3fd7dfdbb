import { computeRouteStatistics } from '@dustbook/core/route';
import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import { encodeOutline } from '../../common/lineSimplification';
import { listNotes, upsertNotes } from '../notes/repository';
import type { RoutePlan } from '../route-plans/schemas';
import type { RouteVersion, RouteVersionKey } from './schemas';

/** The caller checks access. A version of a deleted route is returned until the route is purged. */
export function findRouteVersionWithoutNotes(
  database: Queryable,
  { routeId, version }: RouteVersionKey
): Promise<Omit<RouteVersion, 'notes'> | null> {
  return queryFirstRow(
    database,
    `SELECT version, geometry, segments, waypoints, speed_zones AS "speedZones",
            access_warnings AS "accessWarnings", detached_items AS "detachedItems"
     FROM route_versions WHERE route_id = $1 AND version = $2`,
    [routeId, version]
  );
}

export async function findRouteVersion(
  database: Queryable,
  key: RouteVersionKey
): Promise<RouteVersion | null> {
  const routeVersion = await findRouteVersionWithoutNotes(database, key);
  return routeVersion && { ...routeVersion, notes: await listNotes(database, key) };
}

export async function getRouteVersion(
  database: Queryable,
  key: RouteVersionKey
): Promise<RouteVersion> {
  const routeVersion = await findRouteVersion(database, key);
  if (!routeVersion) throw new NotFoundError(`Version ${key.version} of route`, key.routeId);
  return routeVersion;
}

/** Replaces a stored version that has the same number, which only happens to the draft. */
export async function saveRouteVersion(
  transaction: Transaction,
  routeId: string,
  routeVersion: RouteVersion
): Promise<void> {
  const { version, geometry, segments, waypoints, speedZones, accessWarnings, detachedItems } =
    routeVersion;
  const { distanceM, offroadPct, climbM, surfaceDistancesM } = computeRouteStatistics(routeVersion);
  const jsonValues = [
    geometry,
    segments,
    waypoints,
    speedZones,
    accessWarnings,
    detachedItems,
    surfaceDistancesM,
  ];
  await transaction.query('DELETE FROM route_versions WHERE route_id = $1 AND version = $2', [
    routeId,
    version,
  ]);
  await transaction.query(
    `INSERT INTO route_versions (route_id, version, distance_m, offroad_pct, climb_m, outline,
                                 geometry, segments, waypoints, speed_zones, access_warnings,
                                 detached_items, surface_distances_m)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [
      routeId,
      version,
      distanceM,
      offroadPct,
      climbM,
      encodeOutline(geometry),
      ...jsonValues.map((value) => JSON.stringify(value)),
    ]
  );
  await upsertNotes(transaction, { routeId, version }, routeVersion.notes);
}

export async function applyPlanToRouteVersion(
  transaction: Transaction,
  { routeId, version }: RouteVersionKey,
  plan: RoutePlan
): Promise<void> {
  await transaction.query(
    'UPDATE route_versions SET waypoints = $3, speed_zones = $4 WHERE route_id = $1 AND version = $2',
    [routeId, version, JSON.stringify(plan.waypoints), JSON.stringify(plan.speedZones)]
  );
}

/**
 * Keeps each route's current and previous version, any that was current within `retentionDays`,
 * and any that a trip uses.
 */
export async function purgeSupersededVersions(
  database: Queryable,
  retentionDays: number
): Promise<void> {
  await database.query(
    `DELETE FROM route_versions AS superseded USING routes
     WHERE routes.id = superseded.route_id AND superseded.version < routes.version - 1
       AND EXISTS (
         SELECT 1 FROM route_versions AS successor
         WHERE successor.route_id = routes.id AND successor.version > superseded.version
           AND successor.created_at < now() - make_interval(days => $1))
       AND NOT EXISTS (
         SELECT 1 FROM trip_routes
         WHERE trip_routes.route_id = routes.id AND trip_routes.version = superseded.version)`,
    [retentionDays]
  );
}
