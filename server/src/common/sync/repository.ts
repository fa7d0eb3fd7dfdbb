import { queryFirstRow, type Queryable, type Transaction } from '../database/database';

export type RecordType =
  'track' | 'route' | 'ride' | 'place' | 'waypoint' | 'speed_zone' | 'note' | 'user';

export interface RecordKey {
  ownerId: string;
  recordType: RecordType;
  recordId: string;
}

export interface ChangedRecord {
  recordType: RecordType;
  recordId: string;
  changeNumber: number;
}

/**
 * Locks the owner's counter until the transaction ends, which serialises the owner's writes.
 * The counter is at least the epoch time in microseconds, so that after the restore of a backup
 * new changes still come after the cursors that phones have stored.
 */
export async function lockOwnerRecords(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.query(
    `INSERT INTO sync_counters (owner_id, last_change_number)
     VALUES ($1, 1e6 * extract(epoch FROM now()))
     ON CONFLICT (owner_id) DO UPDATE SET last_change_number =
       greatest(sync_counters.last_change_number + 1, excluded.last_change_number)`,
    [ownerId]
  );
}

/** Returns false when `editId` was received before. */
export async function insertReceivedEdit(
  transaction: Transaction,
  ownerId: string,
  editId: string
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'INSERT INTO received_edits (owner_id, edit_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ownerId, editId]
  );
  return rowCount === 1;
}

export async function purgeReceivedEdits(
  database: Queryable,
  retentionDays: number
): Promise<void> {
  await database.query(
    'DELETE FROM received_edits WHERE received_at < now() - make_interval(days => $1)',
    [retentionDays]
  );
}

/** Returns the database's time, which all server processes share. */
export async function getServerTime(database: Queryable): Promise<string> {
  const { rows } = await database.query<{ now: string }>('SELECT clock_timestamp() AS now');
  return rows[0].now;
}

export async function hasLaterEdit(
  transaction: Transaction,
  key: RecordKey,
  editedAt: string
): Promise<boolean> {
  const row = await queryFirstRow(
    transaction,
    `SELECT 1 FROM sync_records
     WHERE owner_id = $1 AND record_type = $2 AND record_id = $3 AND edited_at > $4`,
    [key.ownerId, key.recordType, key.recordId, editedAt]
  );
  return row !== null;
}

/**
 * Adds the record to its owner's change feed. A change that the server makes omits `editedAt`,
 * so it never wins against an edit by the rider.
 */
export async function markRecordChanged(
  transaction: Transaction,
  key: RecordKey,
  editedAt?: string
): Promise<void> {
  await lockOwnerRecords(transaction, key.ownerId);
  await transaction.query(
    `INSERT INTO sync_records (owner_id, record_type, record_id, edited_at, change_number)
     SELECT $1, $2, $3, coalesce($4::timestamptz, 'epoch'), last_change_number
     FROM sync_counters WHERE owner_id = $1
     ON CONFLICT (owner_id, record_type, record_id) DO UPDATE
     SET edited_at = greatest(sync_records.edited_at, excluded.edited_at),
         change_number = excluded.change_number`,
    [key.ownerId, key.recordType, key.recordId, editedAt]
  );
}

export async function listChangedRecords(
  database: Queryable,
  ownerId: string,
  {
    recordTypes,
    cursor,
    limit,
  }: { recordTypes: readonly RecordType[]; cursor: number; limit: number }
): Promise<ChangedRecord[]> {
  const { rows } = await database.query<ChangedRecord>(
    `SELECT record_type AS "recordType", record_id AS "recordId", change_number AS "changeNumber"
     FROM sync_records
     WHERE owner_id = $1 AND record_type = ANY($2) AND change_number > $3
     ORDER BY change_number LIMIT $4`,
    [ownerId, recordTypes, cursor, limit]
  );
  return rows;
}
