import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { Trip, TripInput, TripUpdate } from './schemas';

/** Selects the trips of the groups of user `$1`. */
const SELECT_VISIBLE_TRIPS = `
  SELECT trips.id, trips.group_id AS "groupId", groups.name AS "groupName",
         groups.owner_id AS "organiserId", trips.name, date,
         json_build_object('enabled', is_competition, 'scoreWaypoints', score_waypoints,
                           'scoreTime', score_time) AS competition,
         coalesce(participants.ids, '{}') AS "participantIds",
         coalesce(participants.riders, '[]') AS participants,
         route_id AS "routeId", trip_routes.version AS "routeVersion",
         routes.content_id AS "routeContentId", trip_routes.name AS "routeName",
         trip_routes.roadbook_only AS "roadbookOnly", distance_m AS "distanceM",
         offroad_pct AS "offroadPct", outline
  FROM trips
  JOIN groups ON groups.id = trips.group_id
  JOIN group_members ON group_members.group_id = groups.id AND group_members.user_id = $1
  JOIN trip_routes ON trip_routes.trip_id = trips.id
  LEFT JOIN routes ON routes.id = route_id
  CROSS JOIN LATERAL (
    SELECT array_agg(users.id ORDER BY participant.joined_at) AS ids,
           json_agg(json_build_object('userId', users.id, 'displayName', display_name)
                    ORDER BY participant.joined_at) AS riders
    FROM trip_participants AS participant JOIN users ON users.id = participant.user_id
    WHERE participant.trip_id = trips.id) AS participants`;

export function findTrip(database: Queryable, userId: string, id: string): Promise<Trip | null> {
  return queryFirstRow(database, `${SELECT_VISIBLE_TRIPS} WHERE trips.id = $2`, [userId, id]);
}

/** Returns the latest date first. */
export async function listGroupTrips(
  database: Queryable,
  userId: string,
  groupId: string
): Promise<Trip[]> {
  const { rows } = await database.query<Trip>(
    `${SELECT_VISIBLE_TRIPS} WHERE trips.group_id = $2 ORDER BY date DESC, trips.id`,
    [userId, groupId]
  );
  return rows;
}

export async function listJoinedTrips(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Trip>> {
  const { rows } = await database.query<Trip>(
    `${SELECT_VISIBLE_TRIPS}
     WHERE trips.id IN (SELECT trip_id FROM trip_participants WHERE user_id = $1)
       AND ($2::uuid IS NULL OR trips.id > $2)
     ORDER BY trips.id LIMIT $3`,
    [userId, cursor, limit + 1]
  );
  return createPage(rows, limit, (trip) => trip.id);
}

/** Returns the id of the new trip. */
export async function insertTrip(
  transaction: Transaction,
  { groupId, name, date, competition }: TripInput
): Promise<string> {
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO trips (group_id, name, date, is_competition, score_waypoints, score_time)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [groupId, name, date, competition.enabled, competition.scoreWaypoints, competition.scoreTime]
  );
  return rows[0].id;
}

export async function updateTripSettings(
  transaction: Transaction,
  id: string,
  { name, date, competition }: TripUpdate
): Promise<void> {
  await transaction.query(
    `UPDATE trips
     SET name = coalesce($2, name), date = coalesce($3, date),
         is_competition = coalesce($4, is_competition),
         score_waypoints = coalesce($5, score_waypoints), score_time = coalesce($6, score_time)
     WHERE id = $1`,
    [id, name, date, competition?.enabled, competition?.scoreWaypoints, competition?.scoreTime]
  );
}

export async function deleteTripRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.query('DELETE FROM trips WHERE id = $1', [id]);
}

export async function insertParticipant(
  transaction: Transaction,
  tripId: string,
  userId: string
): Promise<void> {
  await transaction.query(
    `INSERT INTO trip_participants (trip_id, group_id, user_id)
     SELECT id, group_id, $2 FROM trips WHERE id = $1 ON CONFLICT DO NOTHING`,
    [tripId, userId]
  );
}

export async function deleteParticipant(
  database: Queryable,
  tripId: string,
  userId: string
): Promise<void> {
  await database.query('DELETE FROM trip_participants WHERE trip_id = $1 AND user_id = $2', [
    tripId,
    userId,
  ]);
}
