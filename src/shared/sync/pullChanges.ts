import {
  getRide,
  getRoute,
  getTrack,
  isRefusal,
  listChanges,
  TRANSFER_TIMEOUT_MS,
  type Changes,
  type Connection,
} from '../api';
import {
  extractSummary,
  getContentId,
  type Records,
  type RecordType,
  type Summary,
} from './records';
import type { StoreTables } from './storeTables';

/** Returns null when the record was deleted after it was listed. A later page then reports that. */
async function downloadRecord(
  recordType: RecordType,
  id: string,
  connection: Connection
): Promise<Records[RecordType] | null> {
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
  recordType: RecordType,
  listedSummary: Summary
): Promise<void> {
  const saveSummary = (summary: Summary): Promise<void> =>
    tables.serverRecords.saveRows([[summary.id, { recordType, summary }]]);

  const isSaved = await tables.runWrite(async () => {
    const contentId = getContentId(listedSummary);
    if (contentId && !tables.getReferencedContentIds().has(contentId)) return false;
    await saveSummary(listedSummary);
    return true;
  });
  if (isSaved) return;

  const record = await downloadRecord(recordType, listedSummary.id, connection);
  if (!record || !('contentId' in record)) return;
  await tables.runWrite(async () => {
    if (!tables.getReferencedContentIds().has(record.contentId))
      await tables.files.writeContent(record.contentId, record);
    await saveSummary(extractSummary(recordType, record));
  });
}

async function pullPage(tables: StoreTables, connection: Connection): Promise<Changes> {
  const page = await listChanges({ cursor: tables.getPullState().cursor }, { connection });
  const serverTimeMs = Date.parse(page.serverTime);
  const clockOffsetMs = serverTimeMs - tables.getPhoneTimeMs();

  for (const route of page.routes) await pullRecord(tables, connection, 'route', route);
  for (const place of page.places) await pullRecord(tables, connection, 'place', place);
  for (const track of page.tracks) await pullRecord(tables, connection, 'track', track);
  for (const ride of page.rides) await pullRecord(tables, connection, 'ride', ride);

  await tables.runWrite(async () => {
    await tables.serverRecords.deleteRows(page.deletions.map(({ recordId }) => recordId));
    await tables.savePullState({
      user: page.user,
      cursor: page.cursor,
      serverTimeMs,
      clockOffsetMs,
    });
  });
  return page;
}

/** Fetches what has changed on the server, and then drops the queue entries whose result it has fetched. */
export async function pullChanges(tables: StoreTables, connection: Connection): Promise<void> {
  const sentEntries = tables.listQueueEntries().filter(({ state }) => state === 'sent');
  const startCursor = tables.getPullState().cursor;

  let page = await pullPage(tables, connection);
  while (page.hasMore) page = await pullPage(tables, connection);

  if (sentEntries.length === 0 && page.cursor === startCursor) return;
  await tables.runWrite(async () => {
    await tables.deleteQueueEntries(sentEntries);
    await tables.deleteUnreferencedFiles();
  });
}
