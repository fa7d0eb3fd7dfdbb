import { ApiError, isRefusal, isServerFault, type Connection } from '../api';
import type { QueueEntry } from './changes';
import { sendChange } from './sendChange';
import { probeServer } from './serverClock';
import type { StoreTables } from './storeTables';

/** An entry that makes a working server fail this often counts as refused. */
export const MAX_SERVER_FAULT_COUNT = 5;

/** Files are sent apart from the edits, so that a slow upload delays no edit. */
type QueuePartition = 'edits' | 'files';

type SendResult = Pick<QueueEntry, 'state' | 'refusalCode'>;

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

/** Rejects without counting when the server fails for other requests too. */
async function countServerFault(
  tables: StoreTables,
  entry: QueueEntry,
  connection: Connection
): Promise<number> {
  await probeServer(tables, connection);
  const serverFaultCount = (entry.serverFaultCount ?? 0) + 1;
  await tables.runWrite(() => tables.updateQueueEntry(entry.editId, { serverFaultCount }));
  return serverFaultCount;
}

async function sendEntry(
  tables: StoreTables,
  entry: QueueEntry,
  connection: Connection
): Promise<SendResult> {
  try {
    await sendChange(entry, tables.files, connection);
    return { state: 'sent' };
  } catch (error) {
    // Any other error comes from reading the entry's content, before the request.
    if (!(error instanceof ApiError)) return { state: 'refused', refusalCode: 'change_unreadable' };
    const { code } = error;
    if (code === 'not_found' && entry.change.kind.startsWith('delete')) return { state: 'sent' };
    if (isRefusal(error)) return { state: 'refused', refusalCode: code };
    if (!isServerFault(error)) throw error;
    if ((await countServerFault(tables, entry, connection)) < MAX_SERVER_FAULT_COUNT) throw error;
    return { state: 'refused', refusalCode: 'internal_error' };
  }
}

function saveSendResult(tables: StoreTables, entry: QueueEntry, result: SendResult): Promise<void> {
  return tables.runWrite(async () => {
    if (entry.change.kind === 'delete' && result.state === 'sent')
      await tables.deleteEarlierRefusals(entry);
    await tables.updateQueueEntry(entry.editId, result);
  });
}

/** Sends the waiting entries in order. It rejects at the first failure that a retry can overcome. */
export async function pushChanges(
  tables: StoreTables,
  connection: Connection,
  partition: QueuePartition
): Promise<void> {
  let entry = findWaitingEntry(tables, partition);
  while (entry) {
    await saveSendResult(tables, entry, await sendEntry(tables, entry, connection));
    entry = findWaitingEntry(tables, partition);
  }
}
