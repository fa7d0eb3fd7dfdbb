import { renumberWaypoints, type SpeedZone, type Waypoint } from '@dustbook/core/route';
import type { Queryable } from '../../common/database/database';
import type { RoutePlan, WaypointInput } from './schemas';

export async function getRoutePlan(database: Queryable, routeId: string): Promise<RoutePlan> {
  const waypoints = await database.query<Omit<Waypoint, 'order'>>(
    `SELECT id, name, lat, lon, dist_m AS "distM", radius_m AS "radiusM", mandatory,
            false AS generated
     FROM waypoints WHERE route_id = $1 ORDER BY id`,
    [routeId]
  );
  const speedZones = await database.query<SpeedZone>(
    `SELECT id, start_dist_m AS "startDistM", end_dist_m AS "endDistM", limit_kmh AS "limitKmh",
            start_position AS "start", end_position AS "end"
     FROM speed_zones WHERE route_id = $1 ORDER BY start_dist_m, id`,
    [routeId]
  );
  return { waypoints: renumberWaypoints(waypoints.rows), speedZones: speedZones.rows };
}

export async function upsertWaypoints(
  database: Queryable,
  routeId: string,
  waypoints: (WaypointInput & { id: string })[]
): Promise<void> {
  await database.query(
    `INSERT INTO waypoints (route_id, id, name, lat, lon, dist_m, radius_m, mandatory)
     SELECT $1, * FROM json_to_recordset($2) AS waypoint(
       id uuid, name text, lat float8, lon float8, "distM" float8, "radiusM" int, mandatory boolean)
     ON CONFLICT (route_id, id) DO UPDATE
     SET name = excluded.name, lat = excluded.lat, lon = excluded.lon, dist_m = excluded.dist_m,
         radius_m = excluded.radius_m, mandatory = excluded.mandatory`,
    [routeId, JSON.stringify(waypoints)]
  );
}

export async function upsertSpeedZones(
  database: Queryable,
  routeId: string,
  speedZones: SpeedZone[]
): Promise<void> {
  await database.query(
    `INSERT INTO speed_zones (route_id, id, start_dist_m, end_dist_m, limit_kmh,
                              start_position, end_position)
     SELECT $1, * FROM json_to_recordset($2) AS speed_zone(
       id uuid, "startDistM" float8, "endDistM" float8, "limitKmh" int, "start" json, "end" json)
     ON CONFLICT (route_id, id) DO UPDATE
     SET start_dist_m = excluded.start_dist_m, end_dist_m = excluded.end_dist_m,
         limit_kmh = excluded.limit_kmh, start_position = excluded.start_position,
         end_position = excluded.end_position`,
    [routeId, JSON.stringify(speedZones)]
  );
}

export async function deleteWaypoint(
  database: Queryable,
  routeId: string,
  id: string
): Promise<void> {
  await database.query('DELETE FROM waypoints WHERE route_id = $1 AND id = $2', [routeId, id]);
}

export async function deleteSpeedZone(
  database: Queryable,
  routeId: string,
  id: string
): Promise<void> {
  await database.query('DELETE FROM speed_zones WHERE route_id = $1 AND id = $2', [routeId, id]);
}
