import type { Queryable } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { Place } from './schemas';

const PLACE_COLUMNS = 'id, owner_id AS "ownerId", name, lat, lon, note, created_at AS "createdAt"';

export async function listPlaces(
  database: Queryable,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Place>> {
  const { rows } = await database.query<Place>(
    `SELECT ${PLACE_COLUMNS} FROM places
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
    [ownerId, cursor, limit + 1]
  );
  return createPage(rows, limit, (place) => place.id);
}

export async function listPlacesByIds(
  database: Queryable,
  ownerId: string,
  ids: string[]
): Promise<Place[]> {
  const { rows } = await database.query<Place>(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE owner_id = $1 AND id = ANY($2)`,
    [ownerId, ids]
  );
  return rows;
}

/** Returns false when the id belongs to another user. */
export async function upsertPlace(database: Queryable, place: Place): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO places (id, owner_id, name, lat, lon, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, lat = excluded.lat, lon = excluded.lon, note = excluded.note
     WHERE places.owner_id = excluded.owner_id`,
    [place.id, place.ownerId, place.name, place.lat, place.lon, place.note, place.createdAt]
  );
  return rowCount === 1;
}

/** Returns false when the id belongs to another user. */
export async function deleteOwnPlace(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<boolean> {
  await database.query('DELETE FROM places WHERE owner_id = $1 AND id = $2', [ownerId, id]);
  const { rowCount } = await database.query('SELECT 1 FROM places WHERE id = $1', [id]);
  return rowCount === 0;
}
