import type { Queryable } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { BlockedUser, ReportInput, Share } from './schemas';

interface ReportedShare extends Pick<
  Share,
  'id' | 'kind' | 'name' | 'note' | 'visibility' | 'ownerId' | 'ownerName'
> {
  lat: number | null;
  lon: number | null;
  reports: (Required<ReportInput> & { reporterId: string; createdAt: string })[];
}

/** A rider's second report of a share replaces the first. */
export async function upsertReport(
  database: Queryable,
  shareId: string,
  reporterId: string,
  { reason, comment = '' }: ReportInput
): Promise<void> {
  await database.query(
    `INSERT INTO share_reports (share_id, reporter_id, reason, comment)
     SELECT id, $2, $3, $4 FROM shares WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (share_id, reporter_id) DO UPDATE
     SET reason = excluded.reason, comment = excluded.comment, created_at = now()`,
    [shareId, reporterId, reason, comment]
  );
}

/** Returns the most reported share first. */
export async function listReportedShares(database: Queryable): Promise<ReportedShare[]> {
  const { rows } = await database.query<ReportedShare>(
    `SELECT shares.id, kind, name, note, visibility, lat, lon, owner_id AS "ownerId",
            (SELECT display_name FROM users WHERE id = owner_id) AS "ownerName",
            json_agg(json_build_object('reporterId', reporter_id, 'reason', reason,
                                       'comment', comment, 'createdAt', report.created_at)
                     ORDER BY report.created_at) AS reports
     FROM shares JOIN share_reports AS report ON share_id = shares.id
     GROUP BY shares.id ORDER BY count(*) DESC, min(report.created_at)`
  );
  return rows;
}

/** Returns the number of deleted reports. */
export async function deleteReports(database: Queryable, shareId: string): Promise<number> {
  const { rowCount } = await database.query('DELETE FROM share_reports WHERE share_id = $1', [
    shareId,
  ]);
  return rowCount ?? 0;
}

/** Deletes the share of any owner. Returns false when it does not exist. */
export async function deleteShare(database: Queryable, id: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM shares WHERE id = $1', [id]);
  return rowCount === 1;
}

/** Returns false when `blockedUserId` does not exist. */
export async function insertBlock(
  database: Queryable,
  userId: string,
  blockedUserId: string
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH blocked_user AS (SELECT id FROM users WHERE id = $2 FOR KEY SHARE),
          new_block AS (INSERT INTO user_blocks (user_id, blocked_user_id)
                        SELECT $1, id FROM blocked_user ON CONFLICT DO NOTHING)
     SELECT FROM blocked_user`,
    [userId, blockedUserId]
  );
  return rowCount === 1;
}

export async function deletePlaceSlots(
  database: Queryable,
  userId: string,
  ownerId: string
): Promise<void> {
  await database.query(
    `DELETE FROM share_riders USING shares
     WHERE shares.id = share_id AND user_id = $1 AND owner_id = $2 AND kind = 'place'`,
    [userId, ownerId]
  );
}

export async function deleteBlock(
  database: Queryable,
  userId: string,
  blockedUserId: string
): Promise<void> {
  await database.query('DELETE FROM user_blocks WHERE user_id = $1 AND blocked_user_id = $2', [
    userId,
    blockedUserId,
  ]);
}

export async function listBlockedUsers(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<BlockedUser>> {
  const { rows } = await database.query<BlockedUser>(
    `SELECT id, display_name AS "displayName" FROM user_blocks JOIN users ON id = blocked_user_id
     WHERE user_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
    [userId, cursor, limit + 1]
  );
  return createPage(rows, limit, (user) => user.id);
}
