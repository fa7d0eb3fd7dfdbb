import {
  getRide,
  getRoute,
  getTrack,
  isRefusal,
  TRANSFER_TIMEOUT_MS,
  type Connection,
} from '../api';
import type { Records } from './records';
import type { ServerRecord } from './storeTables';

/** Returns null when the record was deleted after it was listed. A later page then reports that. */
export async function downloadRecord(
  connection: Connection,
  { recordType, summary: { id } }: ServerRecord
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
