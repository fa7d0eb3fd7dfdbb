import type { Queryable, Transaction } from '../../common/database/database';
import type { ShareCopy } from './schemas';

interface CopiedRecord {
  recordType: 'track' | 'route';
  recordId: string;
}

/** The caller holds `lockShare` and has checked the capacity. */
export async function insertRider(
  transaction: Transaction,
  shareId: string,
  userId: string
): Promise<void> {
  await transaction.query('INSERT INTO share_riders (share_id, user_id) VALUES ($1, $2)', [
    shareId,
    userId,
  ]);
}

/** Returns false when the user held no slot. */
export async function deleteRider(
  transaction: Transaction,
  shareId: string,
  userId: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'DELETE FROM share_riders WHERE share_id = $1 AND user_id = $2',
    [shareId, userId]
  );
  return rowCount === 1;
}

/** Returns the user's copy and what was made from it, oldest first. */
export async function listCopiedRecords(
  database: Queryable,
  shareId: string,
  userId: string
): Promise<CopiedRecord[]> {
  const { rows } = await database.query<CopiedRecord>(
    `SELECT record_type AS "recordType", id AS "recordId" FROM share_copies
     WHERE share_id = $1 AND owner_id = $2 ORDER BY created_at`,
    [shareId, userId]
  );
  return rows;
}

export async function getShareCopy(
  database: Queryable,
  shareId: string,
  userId: string
): Promise<ShareCopy> {
  const records = await listCopiedRecords(database, shareId, userId);
  return {
    trackId: records.find((record) => record.recordType === 'track')?.recordId ?? null,
    routeId: records.find((record) => record.recordType === 'route')?.recordId ?? null,
  };
}
