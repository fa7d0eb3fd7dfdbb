import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { SELECT_ACTIVE_JOB_KEYS } from '../../common/jobs/repository';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { ConversionStep } from '../conversion/conversionContract';
import type { RouteSummary } from './schemas';

const SELECT_OWN_SUMMARIES = `
  SELECT routes.id, owner_id AS "ownerId", track_id AS "trackId", name, status,
         roadbook_only AS "roadbookOnly", routes.version, content_id AS "contentId",
         source_share_id AS "sourceShareId", junctions_only AS "junctionsOnly",
         conversion_step AS "conversionStep", has_conversion_failed AS "hasConversionFailed",
         distance_m AS "distanceM", offroad_pct AS "offroadPct", climb_m AS "climbM",
         surface_distances_m AS "surfaceDistancesM", outline,
         (SELECT count(*) FROM roadbook_notes AS note
          WHERE note.route_id = routes.id AND note.version = routes.version) AS "noteCount",
         routes.created_at AS "createdAt", updated_at AS "updatedAt"
  FROM routes
  JOIN route_versions ON route_id = routes.id AND route_versions.version = routes.version
  WHERE owner_id = $1 AND deleted_at IS NULL`;

export async function listRoutes(
  database: Queryable,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<RouteSummary>> {
  const { rows } = await database.query<RouteSummary>(
    `${SELECT_OWN_SUMMARIES} AND ($2::uuid IS NULL OR routes.id > $2) ORDER BY routes.id LIMIT $3`,
    [ownerId, cursor, limit + 1]
  );
  return createPage(rows, limit, (route) => route.id);
}

export async function listRouteSummariesByIds(
  database: Queryable,
  ownerId: string,
  ids: string[]
): Promise<RouteSummary[]> {
  const { rows } = await database.query<RouteSummary>(
    `${SELECT_OWN_SUMMARIES} AND routes.id = ANY($2)`,
    [ownerId, ids]
  );
  return rows;
}

export type NewRoute = Pick<
  RouteSummary,
  'id' | 'ownerId' | 'trackId' | 'name' | 'sourceShareId' | 'createdAt'
> & { contentId?: string };

/** Returns false when the id exists. */
export async function insertRoute(
  transaction: Transaction,
  route: NewRoute & Pick<RouteSummary, 'status' | 'roadbookOnly' | 'version'>
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `INSERT INTO routes (id, owner_id, track_id, name, status, roadbook_only, version,
                         source_share_id, created_at, content_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, coalesce($10, gen_random_uuid()))
     ON CONFLICT (id) DO NOTHING`,
    [
      route.id,
      route.ownerId,
      route.trackId,
      route.name,
      route.status,
      route.roadbookOnly,
      route.version,
      route.sourceShareId,
      route.createdAt,
      route.contentId,
    ]
  );
  return rowCount === 1;
}

/** Also restores a deleted route. Returns false when the owner has no such route. */
export async function updateRouteName(
  transaction: Transaction,
  ownerId: string,
  id: string,
  name: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `UPDATE routes SET name = $3, deleted_at = NULL, updated_at = now()
     WHERE owner_id = $1 AND id = $2`,
    [ownerId, id, name]
  );
  return rowCount === 1;
}

/** A stored `sourceShareId` is never cleared. */
export async function updateRouteTrack(
  transaction: Transaction,
  id: string,
  track: { id: string; sourceShareId: string | null }
): Promise<void> {
  await transaction.query(
    'UPDATE routes SET track_id = $2, source_share_id = coalesce(source_share_id, $3) WHERE id = $1',
    [id, track.id, track.sourceShareId]
  );
}

export async function renewRouteContentId(transaction: Transaction, id: string): Promise<void> {
  await transaction.query(
    'UPDATE routes SET content_id = gen_random_uuid(), updated_at = now() WHERE id = $1',
    [id]
  );
}

/** Also supersedes a conversion that is in progress. */
export async function activateRouteVersion(
  transaction: Transaction,
  id: string,
  version: number
): Promise<void> {
  await transaction.query(
    `UPDATE routes
     SET version = $2, status = 'ready', conversion_id = NULL, conversion_step = NULL,
         has_conversion_failed = false, content_id = gen_random_uuid(), updated_at = now()
     WHERE id = $1`,
    [id, version]
  );
}

/** Returns false when the owner has no such route. */
export async function markRouteDeleted(
  transaction: Transaction,
  ownerId: string,
  id: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'UPDATE routes SET deleted_at = coalesce(deleted_at, now()) WHERE owner_id = $1 AND id = $2',
    [ownerId, id]
  );
  return rowCount === 1;
}

/** Keeps a route while a trip uses it. */
export async function purgeDeletedRoutes(
  database: Queryable,
  retentionDays: number
): Promise<void> {
  await database.query(
    `DELETE FROM routes
     WHERE deleted_at < now() - make_interval(days => $1)
       AND NOT EXISTS (SELECT 1 FROM trip_routes WHERE route_id = routes.id)`,
    [retentionDays]
  );
}

export interface Conversion extends Pick<
  RouteSummary,
  'ownerId' | 'trackId' | 'version' | 'junctionsOnly'
> {
  routeId: string;
}

export async function markRouteConverting(
  transaction: Transaction,
  id: string,
  conversionId: string,
  junctionsOnly: boolean
): Promise<void> {
  await transaction.query(
    `UPDATE routes
     SET status = 'converting', conversion_id = $2, conversion_step = NULL, junctions_only = $3,
         has_conversion_failed = false
     WHERE id = $1`,
    [id, conversionId, junctionsOnly]
  );
}

/** Returns null when the conversion has finished or has been superseded. */
export function findConversion(
  database: Queryable,
  conversionId: string
): Promise<Conversion | null> {
  return queryFirstRow(
    database,
    `SELECT id AS "routeId", owner_id AS "ownerId", track_id AS "trackId", version,
            junctions_only AS "junctionsOnly"
     FROM routes WHERE conversion_id = $1`,
    [conversionId]
  );
}

export async function updateConversionStep(
  transaction: Transaction,
  id: string,
  step: ConversionStep
): Promise<void> {
  await transaction.query('UPDATE routes SET conversion_step = $2 WHERE id = $1', [id, step]);
}

export async function markConversionFailed(transaction: Transaction, id: string): Promise<void> {
  await transaction.query(
    `UPDATE routes
     SET status = CASE WHEN version = 0 THEN 'failed' ELSE 'ready' END, conversion_id = NULL,
         conversion_step = NULL, has_conversion_failed = true
     WHERE id = $1`,
    [id]
  );
}

/** Returns the conversions whose job neither runs nor has an attempt left. */
export async function listAbandonedConversionIds(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ conversionId: string }>(
    `SELECT conversion_id AS "conversionId" FROM routes
     WHERE conversion_id IS NOT NULL AND conversion_id::text NOT IN (${SELECT_ACTIVE_JOB_KEYS})`
  );
  return rows.map(({ conversionId }) => conversionId);
}
