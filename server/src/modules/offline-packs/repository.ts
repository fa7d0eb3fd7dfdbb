import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { SELECT_ACTIVE_JOB_KEYS } from '../../common/jobs/repository';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { RouteVersionKey } from '../route-versions/schemas';
import type { OfflinePack } from './schemas';

const SELECT_OWN_PACKS = `
  SELECT pack.id, route_id AS "routeId", route_version AS "routeVersion",
         route_outline AS "routeOutline",
         (route_version, route_outline) <> (version, outline) AS "isOutdated",
         buffer_m AS "bufferM", status, totals.*, created_at AS "createdAt"
  FROM offline_packs AS pack
  JOIN packable_routes USING (user_id, route_id)
  CROSS JOIN LATERAL (
    SELECT count(*) AS "tileCount", count(tile_id) AS "readyTileCount",
           coalesce(sum(size_bytes), 0) AS "sizeBytes"
    FROM offline_pack_tiles WHERE pack_id = pack.id
  ) AS totals
  WHERE user_id = $1`;

export interface PackableRoute extends RouteVersionKey {
  outline: string;
  roadbookOnly: boolean;
}

/** What a pack's tiles depend on. */
export interface PackSource {
  routeId: string;
  routeVersion: number;
  routeOutline: string;
  mapRevision: string;
  bufferM: number;
}

const SOURCE_COLUMNS = 'route_id, route_version, route_outline, map_revision, buffer_m';

function listSourceValues(source: PackSource): unknown[] {
  return [
    source.routeId,
    source.routeVersion,
    source.routeOutline,
    source.mapRevision,
    source.bufferM,
  ];
}

/** Returns null unless the route is the user's own, or that of a trip that the user has joined. */
export function findPackableRoute(
  database: Queryable,
  userId: string,
  routeId: string
): Promise<PackableRoute | null> {
  return queryFirstRow(
    database,
    `SELECT route_id AS "routeId", version, outline, roadbook_only AS "roadbookOnly"
     FROM packable_routes WHERE user_id = $1 AND route_id = $2`,
    [userId, routeId]
  );
}

export async function listPacks(
  database: Queryable,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<OfflinePack>> {
  const { rows } = await database.query<OfflinePack>(
    `${SELECT_OWN_PACKS} AND ($2::uuid IS NULL OR pack.id > $2) ORDER BY pack.id LIMIT $3`,
    [ownerId, cursor, limit + 1]
  );
  return createPage(rows, limit, (pack) => pack.id);
}

export function findPack(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<OfflinePack | null> {
  return queryFirstRow(database, `${SELECT_OWN_PACKS} AND pack.id = $2`, [ownerId, id]);
}

export function findReusablePack(
  database: Queryable,
  ownerId: string,
  source: PackSource
): Promise<OfflinePack | null> {
  return queryFirstRow(
    database,
    `${SELECT_OWN_PACKS} AND status <> 'error'
       AND (route_id, route_version, route_outline, map_revision, buffer_m) = ($2, $3, $4, $5, $6)`,
    [ownerId, ...listSourceValues(source)]
  );
}

/** Replaces the user's pack of the route with an empty one, and returns its id. */
export async function replacePack(
  transaction: Transaction,
  ownerId: string,
  source: PackSource
): Promise<string> {
  await transaction.query('DELETE FROM offline_packs WHERE user_id = $1 AND route_id = $2', [
    ownerId,
    source.routeId,
  ]);
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO offline_packs (user_id, ${SOURCE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [ownerId, ...listSourceValues(source)]
  );
  return rows[0].id;
}

export async function deletePack(database: Queryable, ownerId: string, id: string): Promise<void> {
  await database.query('DELETE FROM offline_packs WHERE user_id = $1 AND id = $2', [ownerId, id]);
}

export async function purgePacksOfLeftTrips(database: Queryable): Promise<void> {
  await database.query(
    `DELETE FROM offline_packs AS pack WHERE NOT EXISTS (
       SELECT FROM packable_routes WHERE user_id = pack.user_id AND route_id = pack.route_id)`
  );
}

export async function updatePackStatus(
  database: Queryable,
  id: string,
  status: OfflinePack['status']
): Promise<void> {
  await database.query(`UPDATE offline_packs SET status = $2 WHERE id = $1 AND status <> 'ready'`, [
    id,
    status,
  ]);
}

/** Fails the unfinished packs whose job neither runs nor has an attempt left. */
export async function failAbandonedPacks(database: Queryable): Promise<void> {
  await database.query(
    `UPDATE offline_packs SET status = 'error'
     WHERE status IN ('queued', 'downloading') AND id::text NOT IN (${SELECT_ACTIVE_JOB_KEYS})`
  );
}
