import {
  getRide,
  getRoute,
  getTrack,
  isRefusal,
  isServerFault,
  listChanges,
  TRANSFER_TIMEOUT_MS,
  type Changes,
  type Connection,
} from '../api';
import type { QueueEntry } from './changes';
import { extractSummary, getContentId, type Records, type RecordType } from './records';
import { saveServerTime } from './serverClock';
import type { ServerRecord, StoreTables } from './storeTables';

function listSentEntries(tables: StoreTables): QueueEntry[] {
  return tables.listQueueEntries().filter(({ state }) => state === 'sent');
}

/** A pulled record includes the results of its sent edits, which must not be applied over it again. */
function deleteSentEntries(tables: StoreTables, recordIds: string[]): Promise<void> {
  return tables.deleteQueueEntries(
    listSentEntries(tables).filter(({ change }) => recordIds.includes(change.recordId))
  );
}

async function saveServerRecord(tables: StoreTables, record: ServerRecord): Promise<void> {
  await tables.serverRecords.saveRows([[record.summary.id, record]]);
  await deleteSentEntries(tables, [record.summary.id]);
}

/** Returns null when the record was deleted after it was listed. A later page then reports that. */
async function downloadRecord(
  recordType: RecordType,
  id: string,
  connection: Connection
): Promise<Records['route' | 'track' | 'ride'] | null> {
  const options = { connection, timeoutMs: TRANSFER_TIMEOUT_MS };
  try {
    if (recordType === 'route') return await getRoute(id, { previousVersion: 'omit' }, options);
    return await (recordType === 'track' ? getTrack(id, options) : getRide(id, options));
  } catch (error) {
    if (isRefusal(error) && error.code === 'not_found') return null;
    throw error;
  }
}

/** Downloads the content of the record only when the phone has no file with its content id. */
async function pullRecord(
  tables: StoreTables,
  connection: Connection,
  { recordType, summary }: ServerRecord
): Promise<void> {
  const isSaved = await tables.runWrite(async () => {
    const contentId = getContentId(summary);
    if (contentId && !tables.hasContent(contentId)) return false;
    await saveServerRecord(tables, { recordType, summary });
    return true;
  });
  if (isSaved) return;

  const record = await downloadRecord(recordType, summary.id, connection);
  if (!record) return;
  await tables.runWrite(async () => {
    if (!tables.hasContent(record.contentId))
      await tables.files.writeContent(record.contentId, record);
    await saveServerRecord(tables, { recordType, summary: extractSummary(recordType, record) });
  });
}

/** Returns the server's faults instead of rejecting, so that one record cannot block the others. */
async function pullRecords(
  tables: StoreTables,
  connection: Connection,
  records: ServerRecord[]
): Promise<unknown[]> {
  const faults: unknown[] = [];
  for (const record of records) {
    try {
      await pullRecord(tables, connection, record);
    } catch (error) {
      if (!isServerFault(error)) throw error;
      faults.push(error);
    }
  }
  return faults;
}

/** Routes come first, because they are what a rider needs without signal. */
function listPageRecords(page: Changes): ServerRecord[] {
  return (['route', 'place', 'track', 'ride'] as const).flatMap((recordType) =>
    page[`${recordType}s`].map((summary) => ({ recordType, summary }))
  );
}

function savePage(tables: StoreTables, page: Changes, isComplete: boolean): Promise<void> {
  return tables.runWrite(async () => {
    const deletedIds = page.deletions.map(({ recordId }) => recordId);
    await tables.serverRecords.deleteRows(deletedIds);
    // The stored cursor stays before a record that failed, so that the next pull lists it again.
    await tables.savePullState({ user: page.user, ...(isComplete && { cursor: page.cursor }) });
    await deleteSentEntries(tables, [...deletedIds, page.user.id]);
  });
}

/** Fetches what has changed on the server. No edit may be pushed while it runs. */
export async function pullChanges(tables: StoreTables, connection: Connection): Promise<void> {
  const sentEntries = listSentEntries(tables);
  const startCursor = tables.getPullState().cursor;
  const faults: unknown[] = [];

  let page: Changes | undefined;
  do {
    page = await listChanges({ cursor: page?.cursor ?? startCursor }, { connection });
    await saveServerTime(tables, page.serverTime);
    faults.push(...(await pullRecords(tables, connection, listPageRecords(page))));
    await savePage(tables, page, faults.length === 0);
  } while (page.hasMore);

  faults.push(...(await pullRecords(tables, connection, tables.listUnreadableRecords())));
  if (faults.length > 0) throw faults[0];

  const hasChanged = sentEntries.length > 0 || page.cursor !== startCursor;
  await tables.runWrite(async () => {
    // An edit that lost to a later one has changed nothing, so no page lists its record.
    await tables.deleteQueueEntries(sentEntries);
    await tables.savePullState({ pulledAtMs: tables.getPullState().serverTimeMs });
    if (hasChanged) await tables.deleteUnreferencedFiles();
  });
}
