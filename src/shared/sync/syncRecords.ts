import type { Connection } from '../api';
import { pullChanges } from './pullChanges';
import { findWaitingEntry, pushChanges } from './pushChanges';
import { probeServer } from './serverClock';
import type { StoreTables } from './storeTables';

/** Pushes the waiting edits, and then pulls, even when an edit could not be sent. */
export async function syncRecords(tables: StoreTables, connection: Connection): Promise<void> {
  // The probe confirms the edit times, and finds a dead connection sooner than an upload would.
  if (findWaitingEntry(tables, 'edits')) await probeServer(tables, connection);
  try {
    await pushChanges(tables, connection, 'edits');
  } finally {
    await pullChanges(tables, connection);
  }
}
