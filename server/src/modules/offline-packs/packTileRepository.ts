import type { Queryable, Transaction } from '../../common/database/database';
import { listTileColumns, type CachedTile, type TileCoordinates } from '../tiles/repository';
import type { ManifestEntry } from './schemas';

export type PendingTile = TileCoordinates & { index: number };

export async function insertPackTiles(
  transaction: Transaction,
  packId: string,
  tiles: TileCoordinates[]
): Promise<void> {
  await transaction.query(
    `INSERT INTO offline_pack_tiles (pack_id, tile_index, z, x, y)
     SELECT $1, ordinal - 1, z, x, y
     FROM unnest($2::int[], $3::int[], $4::int[]) WITH ORDINALITY AS tile (z, x, y, ordinal)`,
    [packId, ...listTileColumns(tiles)]
  );
}

export async function listPendingTiles(
  database: Queryable,
  packId: string,
  limit: number
): Promise<PendingTile[]> {
  const { rows } = await database.query<PendingTile>(
    `SELECT tile_index AS index, z, x, y FROM offline_pack_tiles
     WHERE pack_id = $1 AND tile_id IS NULL ORDER BY tile_index LIMIT $2`,
    [packId, limit]
  );
  return rows;
}

export async function linkPackTile(
  database: Queryable,
  packId: string,
  tileIndex: number,
  tile: CachedTile
): Promise<void> {
  await database.query(
    `UPDATE offline_pack_tiles SET tile_id = $3, size_bytes = $4
     WHERE pack_id = $1 AND tile_index = $2`,
    [packId, tileIndex, tile.id, tile.image.length]
  );
}

export async function listManifestEntries(
  database: Queryable,
  packId: string
): Promise<ManifestEntry[]> {
  const { rows } = await database.query<ManifestEntry>(
    `SELECT tile_index AS index, z, x, y, size_bytes AS "sizeBytes"
     FROM offline_pack_tiles WHERE pack_id = $1 ORDER BY tile_index`,
    [packId]
  );
  return rows;
}

export async function listTileImages(
  database: Queryable,
  packId: string,
  firstIndex: number,
  limit: number
): Promise<(ManifestEntry & { image: Buffer })[]> {
  const { rows } = await database.query<ManifestEntry & { image: Buffer }>(
    `SELECT tile_index AS index, tiles.z, tiles.x, tiles.y, size_bytes AS "sizeBytes", image
     FROM offline_pack_tiles JOIN tiles ON tiles.id = tile_id
     WHERE pack_id = $1 AND tile_index >= $2 ORDER BY tile_index LIMIT $3`,
    [packId, firstIndex, limit]
  );
  return rows;
}

/** Deletes the old cached tiles that are in no pack. */
export async function purgeUnusedTiles(database: Queryable, retentionDays: number): Promise<void> {
  await database.query(
    `DELETE FROM tiles WHERE created_at < now() - make_interval(days => $1)
       AND NOT EXISTS (SELECT 1 FROM offline_pack_tiles WHERE tile_id = tiles.id)`,
    [retentionDays]
  );
}
