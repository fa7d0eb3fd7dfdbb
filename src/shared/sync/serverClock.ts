import { listChanges, type Connection } from '../api';
import type { QueueEntry } from './changes';
import type { StoreTables } from './storeTables';

/** Even with a wrong clock, an edit is later than the phone's earlier edits and its last pull. */
export function estimateEditTimeMs(tables: StoreTables, phoneTimeMs: number): number {
  const { clockOffsetMs, serverTimeMs } = tables.getPullState();
  const latestEditTimeMs = tables.listQueueEntries().at(-1)?.editedAtMs ?? 0;
  return Math.max(phoneTimeMs + clockOffsetMs, serverTimeMs + 1, latestEditTimeMs + 1);
}

/**
 * An unconfirmed edit was made between the previous reading of the server's clock and this one.
 * When the previous offset puts it outside that interval, the phone's clock had changed before
 * the edit, and the new offset applies. The order of the queue is kept.
 */
function confirmEditTimes(
  tables: StoreTables,
  serverTimeMs: number,
  clockOffsetMs: number
): QueueEntry[] {
  const previous = tables.getPullState();
  const isPlausible = (timeMs: number): boolean =>
    previous.serverTimeMs > 0 && timeMs >= previous.serverTimeMs && timeMs <= serverTimeMs;

  const confirmedEntries: QueueEntry[] = [];
  let latestTimeMs = previous.serverTimeMs;
  for (const { unconfirmedPhoneTimeMs, ...entry } of tables.listQueueEntries()) {
    if (unconfirmedPhoneTimeMs === undefined) {
      latestTimeMs = Math.max(latestTimeMs, entry.editedAtMs);
      continue;
    }
    const estimateMs = unconfirmedPhoneTimeMs + previous.clockOffsetMs;
    const timeMs = isPlausible(estimateMs) ? estimateMs : unconfirmedPhoneTimeMs + clockOffsetMs;
    latestTimeMs = Math.max(latestTimeMs + 1, Math.min(timeMs, serverTimeMs));
    confirmedEntries.push({ ...entry, editedAtMs: latestTimeMs });
  }
  return confirmedEntries;
}

/** Call it as soon as the response with `serverTime` has arrived. */
export function saveServerTime(tables: StoreTables, serverTime: string): Promise<void> {
  const serverTimeMs = Date.parse(serverTime);
  const clockOffsetMs = serverTimeMs - tables.getPhoneTimeMs();
  return tables.runWrite(async () => {
    await tables.saveQueueEntries(confirmEditTimes(tables, serverTimeMs, clockOffsetMs));
    await tables.savePullState({ serverTimeMs, clockOffsetMs });
  });
}

/** Makes one small request, which rejects within the default timeout unless the server works. */
export async function probeServer(tables: StoreTables, connection: Connection): Promise<void> {
  const query = { cursor: tables.getPullState().cursor, limit: 1 };
  const { serverTime } = await listChanges(query, { connection });
  await saveServerTime(tables, serverTime);
}
