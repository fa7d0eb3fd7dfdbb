import type { Queryable, Transaction } from '../../common/database/database';
import type { RiderResult, TripRide } from './resultSchemas';

export interface TripResult {
  tripRouteId: string;
  /** The score with `scoreWaypoints` on. */
  waypointScore: number;
  /** The score with `scoreWaypoints` off. */
  coverageScore: number;
  ride: TripRide;
}

/** Inserts nothing when the trip has been deleted or its route replaced. */
export async function insertTripResult(
  transaction: Transaction,
  rideId: string,
  { tripRouteId, waypointScore, coverageScore, ride }: TripResult
): Promise<void> {
  await transaction.query(
    `INSERT INTO trip_results (ride_id, trip_route_id, waypoint_score, coverage_score, duration_s,
                               details)
     SELECT $1, id, $3, $4, $5, $6 FROM trip_routes WHERE id = $2 FOR KEY SHARE`,
    [rideId, tripRouteId, waypointScore, coverageScore, ride.durationS, JSON.stringify(ride)]
  );
}

export async function deleteTripResult(transaction: Transaction, rideId: string): Promise<void> {
  await transaction.query('DELETE FROM trip_results WHERE ride_id = $1', [rideId]);
}

export async function hasResults(database: Queryable, tripId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT 1 FROM best_trip_results WHERE trip_id = $1 LIMIT 1',
    [tripId]
  );
  return rowCount === 1;
}

/** The caller checks access. Orders by rank, then by name; participants without a ride are last. */
export async function listRiderResults(
  database: Queryable,
  tripId: string
): Promise<RiderResult[]> {
  const { rows } = await database.query<RiderResult>(
    `WITH ranked AS MATERIALIZED (
       SELECT user_id, score, details,
              CASE WHEN is_competition THEN
                rank() OVER (ORDER BY score DESC, CASE WHEN score_time THEN duration_s END)
              END AS rank
       FROM best_trip_results JOIN trip_results USING (ride_id) WHERE trip_id = $1)
     SELECT user_id AS "userId", display_name AS "displayName", rank, score, details AS ride,
            user_id IN (SELECT user_id FROM rides
                        WHERE trip_id = $1 AND scoring_id IS NOT NULL AND deleted_at IS NULL)
              AS "isScoring"
     FROM trip_participants JOIN users ON users.id = user_id LEFT JOIN ranked USING (user_id)
     WHERE trip_id = $1 ORDER BY score IS NULL, rank, display_name, user_id`,
    [tripId]
  );
  return rows;
}
