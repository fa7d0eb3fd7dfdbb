import type { RideSummary as RideFigures } from '@dustbook/core/navigation';
import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { SELECT_ACTIVE_JOB_KEYS } from '../../common/jobs/repository';
import type { StoredRide } from './repository';

export type UnscoredRide = Pick<
  StoredRide,
  'id' | 'userId' | 'routeId' | 'routeVersion' | 'tripId' | 'pointsJson'
>;

export async function markRideScoring(
  database: Queryable,
  id: string,
  scoringId: string
): Promise<void> {
  await database.query('UPDATE rides SET scoring_id = $2 WHERE id = $1', [id, scoringId]);
}

/** Returns null when the scoring has ended or has been superseded. */
export function findUnscoredRide(
  database: Queryable,
  scoringId: string
): Promise<UnscoredRide | null> {
  return queryFirstRow(
    database,
    `SELECT id, user_id AS "userId", route_id AS "routeId", route_version AS "routeVersion",
            trip_id AS "tripId", points::text AS "pointsJson"
     FROM rides WHERE scoring_id = $1`,
    [scoringId]
  );
}

/** Returns false when the scoring has been superseded. */
export async function completeScoring(
  transaction: Transaction,
  scoringId: string,
  outline: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'UPDATE rides SET scoring_id = NULL, outline = $2 WHERE scoring_id = $1',
    [scoringId, outline]
  );
  return rowCount === 1;
}

export async function updateRideFigures(
  transaction: Transaction,
  id: string,
  figures: RideFigures
): Promise<void> {
  await transaction.query(
    `UPDATE rides
     SET distance_m = $2, duration_s = $3, waypoints_hit = $4, waypoints_total = $5,
         off_track_m = $6, ridden_fraction = $7, score = $8, waypoints = $9,
         exceeded_speed_zones = $10, scored_by = 'server'
     WHERE id = $1`,
    [
      id,
      figures.distanceM,
      figures.durationS,
      figures.waypointsHit,
      figures.waypointsTotal,
      figures.offTrackM,
      figures.riddenFraction,
      figures.score,
      JSON.stringify(figures.waypoints),
      JSON.stringify(figures.exceededSpeedZones),
    ]
  );
}

/** Ends the scorings whose job neither runs nor has an attempt left. */
export async function endAbandonedScorings(database: Queryable): Promise<void> {
  await database.query(
    `UPDATE rides SET scoring_id = NULL
     WHERE scoring_id IN (
       SELECT scoring_id FROM rides
       WHERE scoring_id IS NOT NULL AND scoring_id::text NOT IN (${SELECT_ACTIVE_JOB_KEYS}))`
  );
}
