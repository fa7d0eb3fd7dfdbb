import { isRefusal, type Connection } from '../api';
import type { QueueEntry } from './changes';
import { sendChange } from './sendChange';
import type { StoreTables } from './storeTables';

/** Files are sent apart from the edits, so that a slow upload delays no edit. */
export type QueuePartition = 'edits' | 'files';

export function findWaitingEntry(
  tables: StoreTables,
  partition: QueuePartition
): QueueEntry | undefined {
  return tables
    .listQueueEntries()
    .find(
      ({ state, change }) =>
        state === 'waiting' && (change.recordType === 'file') === (partition === 'files')
    );
}

async function sendEntry(
  tables: StoreTables,
  entry: QueueEntry,
  connection: Connection
): Promise<QueueEntry> {
  try {
    await sendChange(entry, tables.files, connection);
    return { ...entry, state: 'sent' };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const isAlreadyDeleted = error.code === 'not_found' && entry.change.kind.startsWith('delete');
    return isAlreadyDeleted
      ? { ...entry, state: 'sent' }
      : { ...entry, state: 'refused', refusalCode: error.code };
  }
}

/** Sends the waiting entries in order. It rejects at the first failure that a retry can overcome. */
export async function pushChanges(
  tables: StoreTables,
  connection: Connection,
  partition: QueuePartition
): Promise<void> {
  let entry = findWaitingEntry(tables, partition);
  while (entry) {
    const answeredEntry = await sendEntry(tables, entry, connection);
    await tables.runWrite(() => tables.saveQueueEntries([answeredEntry]));
    entry = findWaitingEntry(tables, partition);
  }
}
