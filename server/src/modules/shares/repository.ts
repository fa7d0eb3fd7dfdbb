import type { Position } from '@dustbook/core/geometry';
import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { createPage, type Page } from '../../common/pagination';
import type { OwnShare, OwnShareQuery, Share, ShareSettings } from './schemas';

/** The columns of `Share`, from a relation named `share` and `SHARE_JOINS`. `$1` is the viewer's id. */
export const SHARE_COLUMNS = `
  share.id, share.kind, share.target_id AS "targetId", share.owner_id AS "ownerId",
  (SELECT display_name FROM users WHERE id = share.owner_id) AS "ownerName",
  share.visibility, share.group_id AS "groupId",
  (SELECT name FROM groups WHERE id = share.group_id) AS "groupName", share.capacity,
  (SELECT count(*) FROM share_riders WHERE share_id = share.id) AS "ridersCount",
  EXISTS (SELECT FROM share_riders WHERE share_id = share.id AND user_id = $1) AS "hasJoined",
  share.content_id AS "contentId", share.name, share.note,
  CASE WHEN share.lat IS NOT NULL THEN json_build_object('lat', share.lat, 'lon', share.lon) END
    AS position,
  snapshot.distance_m AS "distanceM", snapshot.offroad_pct AS "offroadPct",
  snapshot.climb_m AS "climbM", coalesce(snapshot.note_count, 0) AS "noteCount",
  coalesce(snapshot.roadbook_only, false) AS "roadbookOnly",
  coalesce(snapshot.outline, '') AS outline`;

export const SHARE_JOINS = 'LEFT JOIN share_snapshots AS snapshot ON snapshot.share_id = share.id';

const SELECT_OWN_SHARES = `
  SELECT ${SHARE_COLUMNS}, share.route_id AS "routeId",
         json_build_object('startM', coalesce(trim_start_m, 0), 'endM', coalesce(trim_end_m, 0))
           AS trim,
         source_content_id IS DISTINCT FROM coalesce(routes.content_id, tracks.content_id)
           AS "isOutdated"
  FROM shares AS share ${SHARE_JOINS}
  LEFT JOIN routes ON routes.id = share.route_id
  LEFT JOIN tracks ON tracks.id = share.track_id
  WHERE share.owner_id = $1`;

export function findVisibleShare(
  database: Queryable,
  viewerId: string,
  id: string
): Promise<Share | null> {
  return queryFirstRow(
    database,
    `SELECT ${SHARE_COLUMNS} FROM list_visible_shares($1) AS share ${SHARE_JOINS}
     WHERE share.id = $2`,
    [viewerId, id]
  );
}

export function findOwnShare(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<OwnShare | null> {
  return queryFirstRow(database, `${SELECT_OWN_SHARES} AND share.id = $2`, [ownerId, id]);
}

export async function listOwnShares(
  database: Queryable,
  ownerId: string,
  { targetId, cursor, limit }: OwnShareQuery
): Promise<Page<OwnShare>> {
  const { rows } = await database.query<OwnShare>(
    `${SELECT_OWN_SHARES}
       AND ($2::uuid IS NULL OR $2 IN (share.target_id, share.route_id)
            OR share.track_id = (SELECT track_id FROM routes WHERE id = $2))
       AND ($3::uuid IS NULL OR share.id > $3)
     ORDER BY share.id LIMIT $4`,
    [ownerId, targetId, cursor, limit + 1]
  );
  return createPage(rows, limit, (share) => share.id);
}

export async function findShareIdByAudience(
  database: Queryable,
  targetId: string,
  { visibility, groupId }: ShareSettings
): Promise<string | null> {
  const row = await queryFirstRow<{ id: string }>(
    database,
    `SELECT id FROM shares
     WHERE target_id = $1 AND visibility = $2 AND group_id IS NOT DISTINCT FROM $3`,
    [targetId, visibility, groupId]
  );
  return row?.id ?? null;
}

/** Counts neither deleted tracks nor copies of shares. */
export async function countOtherOwnTracks(
  database: Queryable,
  ownerId: string,
  excludedId: string
): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*) FROM tracks
     WHERE owner_id = $1 AND id <> $2 AND deleted_at IS NULL AND source_share_id IS NULL`,
    [ownerId, excludedId]
  );
  return rows[0].count;
}

/** Keeps the membership from ending during the transaction. Returns false for a non-member. */
export async function lockGroupMembership(
  transaction: Transaction,
  groupId: string,
  userId: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT FROM group_members WHERE group_id = $1 AND user_id = $2 FOR KEY SHARE',
    [groupId, userId]
  );
  return rowCount === 1;
}

/**
 * Serialises changes of the share's capacity and riders. The lock order is `lockOwnerRecords` of
 * the caller, `lockGroupMembership`, then this. No transaction locks another user's records.
 */
export async function lockShare(transaction: Transaction, id: string): Promise<void> {
  await transaction.query('SELECT FROM shares WHERE id = $1 FOR UPDATE', [id]);
}

export interface ShareTarget extends Pick<
  Share,
  'kind' | 'targetId' | 'ownerId' | 'name' | 'note'
> {
  trackId: string | null;
  routeId: string | null;
  placeId: string | null;
}

/** Returns the id of the new share. */
export async function insertShare(
  transaction: Transaction,
  share: ShareTarget & ShareSettings
): Promise<string> {
  const { rows } = await transaction.query<{ id: string }>(
    `INSERT INTO shares (owner_id, kind, track_id, route_id, place_id, name, note, visibility,
                         group_id, capacity)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
    [
      share.ownerId,
      share.kind,
      share.trackId,
      share.routeId,
      share.placeId,
      share.name,
      share.note,
      share.visibility,
      share.groupId,
      share.capacity,
    ]
  );
  return rows[0].id;
}

export async function updateShareSettings(
  transaction: Transaction,
  id: string,
  { visibility, groupId, capacity }: ShareSettings
): Promise<void> {
  await transaction.query(
    'UPDATE shares SET visibility = $2, group_id = $3, capacity = $4 WHERE id = $1',
    [id, visibility, groupId, capacity]
  );
}

/** Also renews `contentId`. */
export async function updateSharePosition(
  transaction: Transaction,
  id: string,
  position: Position | null
): Promise<void> {
  await transaction.query(
    'UPDATE shares SET lat = $2, lon = $3, content_id = gen_random_uuid() WHERE id = $1',
    [id, position?.lat, position?.lon]
  );
}

/** Returns false when the owner has no such share. */
export async function deleteOwnShare(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM shares WHERE owner_id = $1 AND id = $2', [
    ownerId,
    id,
  ]);
  return rowCount === 1;
}
