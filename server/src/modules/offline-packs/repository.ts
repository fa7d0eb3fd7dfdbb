import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { SELECT_ACTIVE_JOB_KEYS } from '../../common/jobs/repository';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { OfflinePack } from './schemas';

const SELECT_OWN_PACKS = `
  SELECT pack.id, pack.route_id AS "routeId", route_version AS "routeVersion",
         route_outline AS "routeOutline",
         (route_version, route_outline) <> (routes.version, outline) AS "isOutdated",
         buffer_m AS "bufferM", pack.status, totals.*, pack.created_at AS "createdAt"
  FROM offline_packs AS pack
  JOIN routes ON routes.id = pack.route_id
  JOIN route_versions
    ON route_versions.route_id = routes.id AND route_versions.version = routes.version
  CROSS JOIN LATERAL (
    SELECT count(*) AS "tileCount", count(tile_id) AS "readyTileCount",
           coalesce(sum(size_bytes), 0) AS "sizeBytes"
    FROM offline_pack_tiles WHERE pack_id = pack.id
  ) AS totals
  WHERE owner_id = $1`;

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
    `${SELECT_OWN_PACKS} AND pack.status <> 'error'
       AND (pack.route_id, route_version, route_outline, map_revision, buffer_m) = ($2, $3, $4, $5, $6)`,
    [ownerId, ...listSourceValues(source)]
  );
}

/** Replaces the route's pack with an empty one, and returns its id. */
export async function replacePack(transaction: Transaction, source: PackSource): Promise<string> {
  await transaction.query('DELETE FROM offline_packs WHERE route_id = $1', [source.routeId]);
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO offline_packs (${SOURCE_COLUMNS}) VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    listSourceValues(source)
  );
  return rows[0].id;
}

export async function deletePack(database: Queryable, ownerId: string, id: string): Promise<void> {
  await database.query(
    `DELETE FROM offline_packs AS pack USING routes
     WHERE routes.id = pack.route_id AND owner_id = $1 AND pack.id = $2`,
    [ownerId, id]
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
