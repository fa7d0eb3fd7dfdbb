import { queryFirstRow, type Queryable } from '../../common/database/database';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export interface CachedTile {
  id: number;
  image: Buffer;
}

/** Returns the z, x and y columns of `tiles`, as arguments for `unnest`. */
export function listTileColumns(tiles: TileCoordinates[]): number[][] {
  return [tiles.map(({ z }) => z), tiles.map(({ x }) => x), tiles.map(({ y }) => y)];
}

export function findCachedTile(
  database: Queryable,
  mapRevision: string,
  { z, x, y }: TileCoordinates
): Promise<CachedTile | null> {
  return queryFirstRow(
    database,
    'SELECT id, image FROM tiles WHERE map_revision = $1 AND z = $2 AND x = $3 AND y = $4',
    [mapRevision, z, x, y]
  );
}

/** Returns the stored tile, which is that of a concurrent render when there was one. */
export async function insertCachedTile(
  database: Queryable,
  mapRevision: string,
  { z, x, y }: TileCoordinates,
  image: Buffer
): Promise<CachedTile> {
  const { rows } = await database.query<CachedTile>(
    `INSERT INTO tiles (map_revision, z, x, y, image) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (map_revision, z, x, y) DO UPDATE SET created_at = now()
     RETURNING id, image`,
    [mapRevision, z, x, y, image]
  );
  return rows[0];
}

/** Returns those of `tiles` that have map data, ordered by zoom. */
export async function listCoveredTiles(
  database: Queryable,
  tiles: TileCoordinates[]
): Promise<TileCoordinates[]> {
  const { rows } = await database.query<TileCoordinates>(
    `SELECT z, x, y
     FROM unnest($1::int[], $2::int[], $3::int[]) WITH ORDINALITY AS tile (z, x, y, ordinal),
          ST_Transform(ST_TileEnvelope(z, x, y), 4326) AS envelope
     WHERE EXISTS (SELECT 1 FROM osm.coverage WHERE ST_Intersects(geom, envelope))
     ORDER BY z, ordinal`,
    listTileColumns(tiles)
  );
  return rows;
}
