import { fetchBytes, getExportRouteUrl, type ExportRouteParams, type Route } from '@/shared/api';
import type { ActiveSession } from '@/shared/session';
import type { SyncStatus } from '@/shared/sync';

const ERROR_CODES_BY_SYNC_STATUS: Partial<Record<SyncStatus, string>> = {
  offline: 'offline',
  signedOut: 'unauthorized',
};

class UnsyncedEditsError extends Error {
  readonly code: string;

  constructor(routeId: string, status: SyncStatus) {
    super(`Route ${routeId} has waiting edits after a sync with status=${status}`);
    this.code = ERROR_CODES_BY_SYNC_STATUS[status] ?? 'edits_not_synced';
  }
}

/** The server writes the file, so this rejects unless the route's queued edits have reached it. */
export async function fetchServerExport(
  { store, scheduler, requestSync }: ActiveSession,
  route: Route,
  format: ExportRouteParams['format'],
  signal: AbortSignal
): Promise<Uint8Array<ArrayBuffer>> {
  await requestSync();
  const hasWaitingEdits = store.tables
    .listQueueEntries()
    .some(
      ({ state, change }) =>
        state === 'waiting' && [route.id, route.trackId].includes(change.recordId)
    );
  if (hasWaitingEdits) throw new UnsyncedEditsError(route.id, scheduler.getStatus());
  return fetchBytes(getExportRouteUrl(route.id, { format }), { signal });
}
