import type { Database, Transaction } from '../database/database';
import type { EditQuery } from './editSchemas';
import { runWithOwnerLock } from './ownerLock';
import {
  getServerTime,
  hasLaterEdit,
  insertReceivedEdit,
  markRecordChanged,
  type RecordKey,
} from './repository';

export type RecordEdit = EditQuery & { ownerId: string; recordId: string };

/** For this long, a later edit from another phone restores a deleted track, route or ride. */
export const DELETED_RECORD_RETENTION_DAYS = 30;

/** Runs `writeChanges` in a transaction that holds the owner's lock, unless `editId` is a replay. */
export function applyOnce(
  database: Database,
  { ownerId, editId }: { ownerId: string; editId?: string },
  writeChanges: (transaction: Transaction) => Promise<void>
): Promise<void> {
  return runWithOwnerLock(database, ownerId, async (transaction) => {
    const isFirstDelivery = !editId || (await insertReceivedEdit(transaction, ownerId, editId));
    if (isFirstDelivery) await writeChanges(transaction);
  });
}

/**
 * Runs `writeRecord` and adds the record to the change feed, unless the edit is a replay or the
 * record has a later edit. A skipped edit is a success: the phone pulls the winning state.
 */
export function applyEdit(
  database: Database,
  edit: RecordKey & EditQuery,
  writeRecord: (transaction: Transaction, editedAt: string) => Promise<void>
): Promise<void> {
  return applyOnce(database, edit, async (transaction) => {
    const serverTime = await getServerTime(transaction);
    const editedAtMs = Math.min(Date.parse(edit.editedAt ?? serverTime), Date.parse(serverTime));
    const editedAt = new Date(editedAtMs).toISOString();
    if (await hasLaterEdit(transaction, edit, editedAt)) return;
    await writeRecord(transaction, editedAt);
    await markRecordChanged(transaction, edit, editedAt);
  });
}
