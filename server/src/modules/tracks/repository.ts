import { queryFirstRow, type Queryable } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { Track, TrackSummary } from './schemas';

const SUMMARY_COLUMNS = `
  id, owner_id AS "ownerId", name, source, source_share_id AS "sourceShareId",
  content_id AS "contentId", point_count AS "pointCount", distance_m AS "distanceM", outline,
  created_at AS "createdAt"`;

const SELECT_OWN_TRACK = `
  SELECT ${SUMMARY_COLUMNS}, points, legs FROM tracks WHERE owner_id = $1 AND id = $2`;

export async function listTracks(
  database: Queryable,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<TrackSummary>> {
  const { rows } = await database.query<TrackSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM tracks
     WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
     ORDER BY id LIMIT $3`,
    [ownerId, cursor, limit + 1]
  );
  return createPage(rows, limit, (track) => track.id);
}

export async function listTrackSummariesByIds(
  database: Queryable,
  ownerId: string,
  ids: string[]
): Promise<TrackSummary[]> {
  const { rows } = await database.query<TrackSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM tracks
     WHERE owner_id = $1 AND id = ANY($2) AND deleted_at IS NULL`,
    [ownerId, ids]
  );
  return rows;
}

export function findTrack(database: Queryable, ownerId: string, id: string): Promise<Track | null> {
  return queryFirstRow(database, `${SELECT_OWN_TRACK} AND deleted_at IS NULL`, [ownerId, id]);
}

export function findTrackIncludingDeleted(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<Track | null> {
  return queryFirstRow(database, SELECT_OWN_TRACK, [ownerId, id]);
}

/** Returns false when the id belongs to another user. A stored `sourceShareId` is never cleared. */
export async function upsertTrack(database: Queryable, track: Track): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO tracks (id, owner_id, name, source, source_share_id, content_id, points, legs,
                         point_count, distance_m, outline, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, content_id = excluded.content_id, points = excluded.points,
         legs = excluded.legs, point_count = excluded.point_count,
         distance_m = excluded.distance_m, outline = excluded.outline, deleted_at = NULL,
         source_share_id = coalesce(tracks.source_share_id, excluded.source_share_id)
     WHERE tracks.owner_id = excluded.owner_id`,
    [
      track.id,
      track.ownerId,
      track.name,
      track.source,
      track.sourceShareId,
      track.contentId,
      JSON.stringify(track.points),
      track.legs && JSON.stringify(track.legs),
      track.pointCount,
      track.distanceM,
      track.outline,
      track.createdAt,
    ]
  );
  return rowCount === 1;
}

/** Also restores a deleted track. Returns false when the owner has no such track. */
export async function updateTrackName(
  database: Queryable,
  ownerId: string,
  id: string,
  name: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE tracks SET name = $3, deleted_at = NULL WHERE owner_id = $1 AND id = $2',
    [ownerId, id, name]
  );
  return rowCount === 1;
}

/** Returns false when the owner has no such track. */
export async function markTrackDeleted(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE tracks SET deleted_at = coalesce(deleted_at, now()) WHERE owner_id = $1 AND id = $2',
    [ownerId, id]
  );
  return rowCount === 1;
}

export async function purgeDeletedTracks(
  database: Queryable,
  retentionDays: number
): Promise<void> {
  await database.query('DELETE FROM tracks WHERE deleted_at < now() - make_interval(days => $1)', [
    retentionDays,
  ]);
}
