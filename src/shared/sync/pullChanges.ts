import { isServerFault, listChanges, type Changes, type Connection } from '../api';
import type { QueueEntry } from './changes';
import { downloadRecord } from './downloadRecord';
import { extractSummary, getContentId } from './records';
import { saveServerTime } from './serverClock';
import type { ServerRecord, StoreTables } from './storeTables';

/** A batch costs one round trip and one update of the screens, but its downloads share the bandwidth. */
const DOWNLOAD_BATCH_SIZE = 5;

function listSentEntries(tables: StoreTables): QueueEntry[] {
  return tables.listQueueEntries().filter(({ state }) => state === 'sent');
}

/** A pulled record includes the results of its sent edits, which must not be applied over it again. */
function deleteSentEntries(tables: StoreTables, recordIds: string[]): Promise<void> {
  return tables.deleteQueueEntries(
    listSentEntries(tables).filter(({ change }) => recordIds.includes(change.recordId))
  );
}

async function saveServerRecords(tables: StoreTables, records: ServerRecord[]): Promise<void> {
  await tables.serverRecords.saveRows(records.map((record) => [record.summary.id, record]));
  await deleteSentEntries(
    tables,
    records.map(({ summary }) => summary.id)
  );
}

/** Stores the records whose content the phone already has, and returns the others. */
function saveCompleteRecords(
  tables: StoreTables,
  records: ServerRecord[]
): Promise<ServerRecord[]> {
  return tables.runWrite(async () => {
    const incompleteRecords = records.filter(({ summary }) => {
      const contentId = getContentId(summary);
      return contentId !== undefined && !tables.hasContent(contentId);
    });
    const completeRecords = records.filter((record) => !incompleteRecords.includes(record));
    await saveServerRecords(tables, completeRecords);
    return incompleteRecords;
  });
}

/** Downloads `records` concurrently, stores those that arrive, and returns the errors of the others. */
async function pullBatch(
  tables: StoreTables,
  connection: Connection,
  records: ServerRecord[]
): Promise<unknown[]> {
  const results = await Promise.allSettled(
    records.map((record) => downloadRecord(tables, connection, record))
  );
  await tables.runWrite(async () => {
    for (const [index, result] of results.entries()) {
      if (result.status === 'rejected' || result.value === null) continue;
      const { recordType } = records[index];
      const record = result.value;
      if (!tables.hasContent(record.contentId))
        await tables.files.writeContent(record.contentId, record);
      const summary = extractSummary(recordType, record);
      await saveServerRecords(tables, [{ recordType, summary }]);
    }
  });
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}

/** Returns the server's faults instead of rejecting, so that one record cannot block the others. */
async function pullRecords(
  tables: StoreTables,
  connection: Connection,
  records: ServerRecord[]
): Promise<unknown[]> {
  if (records.length === 0) return [];
  const incompleteRecords = await saveCompleteRecords(tables, records);
  const faults: unknown[] = [];
  for (let index = 0; index < incompleteRecords.length; index += DOWNLOAD_BATCH_SIZE) {
    const batch = incompleteRecords.slice(index, index + DOWNLOAD_BATCH_SIZE);
    for (const error of await pullBatch(tables, connection, batch)) {
      if (!isServerFault(error)) throw error;
      faults.push(error);
    }
  }
  return faults;
}

/**
 * Routes come first, because they are what a rider needs without signal. They are in the order of
 * the Routes list, which would otherwise show each download at its top and load its thumbnail.
 */
function listPageRecords(page: Changes): ServerRecord[] {
  const routes = [...page.routes].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
  const sortedPage = { ...page, routes };
  return (['route', 'place', 'track', 'ride'] as const).flatMap((recordType) =>
    sortedPage[`${recordType}s`].map((summary) => ({ recordType, summary }))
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
