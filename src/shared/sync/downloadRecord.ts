import {
  getRide,
  getRoute,
  getTrack,
  isRefusal,
  RouteSummary,
  TRANSFER_TIMEOUT_MS,
  type Connection,
  type RequestOptions,
  type Route,
} from '../api';
import { getContentId, hasSameLine, type Records } from './records';
import type { ServerRecord, StoreTables } from './storeTables';

/** Returns null when the phone lacks the route or cannot read its file. */
async function findStoredRoute(tables: StoreTables, id: string): Promise<Route | null> {
  const summary = tables.serverRecords.findRow(id)?.summary;
  const contentId = summary && getContentId(summary);
  if (!contentId) return null;
  return tables.runRead(() => tables.files.readJson<Route>(contentId)).catch(() => null);
}

/** An edit of a note or of the plan leaves the line unchanged, so the stored line is used again. */
async function downloadRoute(
  tables: StoreTables,
  summary: RouteSummary,
  options: RequestOptions
): Promise<Route> {
  const storedRoute = await findStoredRoute(tables, summary.id);
  if (!storedRoute || !hasSameLine(storedRoute, summary))
    return getRoute(summary.id, { previousVersion: 'omit' }, options);
  const knownVersion = storedRoute.version;
  const route = await getRoute(summary.id, { previousVersion: 'omit', knownVersion }, options);
  return route.version === knownVersion ? { ...route, geometry: storedRoute.geometry } : route;
}

/** Returns null when the record was deleted after it was listed. A later page then reports that. */
export async function downloadRecord(
  tables: StoreTables,
  connection: Connection,
  { recordType, summary }: ServerRecord
): Promise<Records['route' | 'track' | 'ride'] | null> {
  const options = { connection, timeoutMs: TRANSFER_TIMEOUT_MS };
  try {
    if (recordType === 'route')
      return await downloadRoute(tables, RouteSummary.parse(summary), options);
    if (recordType === 'track') return await getTrack(summary.id, options);
    return await getRide(summary.id, options);
  } catch (error) {
    if (isRefusal(error) && error.code === 'not_found') return null;
    throw error;
  }
}
