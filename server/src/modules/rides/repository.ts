import { queryFirstRow, type Queryable } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { Ride, RideSummary } from './schemas';

export type StoredRide = Omit<Ride, 'points'> & { pointsJson: string };

const SUMMARY_COLUMNS = `
  id, user_id AS "userId", name, content_id AS "contentId", route_id AS "routeId",
  route_version AS "routeVersion", route_name AS "routeName", trip_id AS "tripId",
  started_at AS "startedAt", point_count AS "pointCount", outline, distance_m AS "distanceM",
  duration_s AS "durationS", waypoints_hit AS "waypointsHit", waypoints_total AS "waypointsTotal",
  off_track_m AS "offTrackM", ridden_fraction AS "riddenFraction", score, scored_by AS "scoredBy"`;

export async function listRides(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<RideSummary>> {
  const { rows } = await database.query<RideSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM rides
     WHERE user_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
     ORDER BY id LIMIT $3`,
    [userId, cursor, limit + 1]
  );
  return createPage(rows, limit, (ride) => ride.id);
}

export async function listRideSummariesByIds(
  database: Queryable,
  userId: string,
  ids: string[]
): Promise<RideSummary[]> {
  const { rows } = await database.query<RideSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM rides
     WHERE user_id = $1 AND id = ANY($2) AND deleted_at IS NULL`,
    [userId, ids]
  );
  return rows;
}

export function findRide(
  database: Queryable,
  userId: string,
  id: string
): Promise<StoredRide | null> {
  return queryFirstRow(
    database,
    `SELECT ${SUMMARY_COLUMNS}, points::text AS "pointsJson", waypoints,
            exceeded_speed_zones AS "exceededSpeedZones"
     FROM rides WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [userId, id]
  );
}

/** Returns false when the id belongs to another user. Supersedes a scoring that is in progress. */
export async function upsertRide(
  database: Queryable,
  ride: Omit<StoredRide, 'scoredBy'>
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO rides (id, user_id, name, content_id, route_id, route_version, route_name, trip_id,
                        started_at, points, point_count, outline, distance_m, duration_s,
                        waypoints_hit, waypoints_total, off_track_m, ridden_fraction, score,
                        waypoints, exceeded_speed_zones)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
             $20, $21)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, content_id = excluded.content_id, route_id = excluded.route_id,
         route_version = excluded.route_version, route_name = excluded.route_name,
         trip_id = excluded.trip_id, started_at = excluded.started_at, points = excluded.points,
         point_count = excluded.point_count, outline = excluded.outline,
         distance_m = excluded.distance_m, duration_s = excluded.duration_s,
         waypoints_hit = excluded.waypoints_hit, waypoints_total = excluded.waypoints_total,
         off_track_m = excluded.off_track_m, ridden_fraction = excluded.ridden_fraction,
         score = excluded.score, waypoints = excluded.waypoints,
         exceeded_speed_zones = excluded.exceeded_speed_zones, scored_by = 'phone',
         scoring_id = NULL, deleted_at = NULL
     WHERE rides.user_id = excluded.user_id`,
    [
      ride.id,
      ride.userId,
      ride.name,
      ride.contentId,
      ride.routeId,
      ride.routeVersion,
      ride.routeName,
      ride.tripId,
      ride.startedAt,
      ride.pointsJson,
      ride.pointCount,
      ride.outline,
      ride.distanceM,
      ride.durationS,
      ride.waypointsHit,
      ride.waypointsTotal,
      ride.offTrackM,
      ride.riddenFraction,
      ride.score,
      JSON.stringify(ride.waypoints),
      JSON.stringify(ride.exceededSpeedZones),
    ]
  );
  return rowCount === 1;
}

/** Also restores a deleted ride. Returns false when the user has no such ride. */
export async function updateRideName(
  database: Queryable,
  userId: string,
  id: string,
  name: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE rides SET name = $3, deleted_at = NULL WHERE user_id = $1 AND id = $2',
    [userId, id, name]
  );
  return rowCount === 1;
}

/** Returns false when the user has no such ride. */
export async function markRideDeleted(
  database: Queryable,
  userId: string,
  id: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE rides SET deleted_at = coalesce(deleted_at, now()) WHERE user_id = $1 AND id = $2',
    [userId, id]
  );
  return rowCount === 1;
}

export async function purgeDeletedRides(database: Queryable, retentionDays: number): Promise<void> {
  await database.query('DELETE FROM rides WHERE deleted_at < now() - make_interval(days => $1)', [
    retentionDays,
  ]);
}
