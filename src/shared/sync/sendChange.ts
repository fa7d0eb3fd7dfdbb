import * as api from '../api';
import type { QueuedChange, QueueEntry } from './changes';
import type { ContentFiles } from './contentFiles';

interface SendContext {
  files: ContentFiles;
  edit: { editId: string; editedAt: string };
  options: api.RequestOptions;
}

const RENAME_REQUESTS = { track: api.renameTrack, route: api.renameRoute, ride: api.renameRide };
const DELETE_REQUESTS = {
  track: api.deleteTrack,
  route: api.deleteRoute,
  ride: api.deleteRide,
  place: api.deletePlace,
};

/** Sends the file as it is, because serialising a long point list again would stall the screen. */
async function putStoredJson(
  url: string,
  contentId: string,
  { files, options }: SendContext
): Promise<void> {
  await api.sendRequest(url, {
    ...options,
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: await files.readJsonText(contentId),
  });
}

async function sendRecord(
  { recordType, recordId, summary, contentId, storedDraft }: Extract<QueuedChange, { kind: 'put' }>,
  context: SendContext
): Promise<void> {
  const { files, edit, options } = context;
  if (!contentId) return api.putPlace(recordId, api.PlaceInput.parse(summary), edit, options);
  if (recordType === 'track')
    return putStoredJson(api.getPutTrackUrl(recordId, edit), contentId, context);
  if (recordType === 'ride')
    return putStoredJson(api.getPutRideUrl(recordId, edit), contentId, context);
  const { name, trackId } = api.RouteSummary.parse(summary);
  const { notes, waypoints, speedZones } = await files.readJson<api.Route>(contentId);
  return api.putRoute(
    recordId,
    { name, trackId, roadbook: { notes, waypoints, speedZones }, storedDraft },
    edit,
    options
  );
}

async function sendFile(
  file: api.UploadFileParams,
  { files, options }: SendContext
): Promise<void> {
  await api.sendRequest(api.getUploadFileUrl(file), {
    ...options,
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: await files.readBytes(file.id),
    schema: api.StoredFile,
  });
}

/** Makes the one request that corresponds to a queue entry. */
export async function sendChange(
  { change, editId, editedAtMs }: QueueEntry,
  files: ContentFiles,
  connection: api.Connection
): Promise<void> {
  const id = change.recordId;
  const edit = { editId, editedAt: new Date(editedAtMs).toISOString() };
  const options = { connection, timeoutMs: change.contentId ? api.TRANSFER_TIMEOUT_MS : undefined };
  switch (change.kind) {
    case 'put':
      return sendRecord(change, { files, edit, options });
    case 'rename':
      return RENAME_REQUESTS[change.recordType](id, { name: change.name }, edit, options);
    case 'delete':
      return DELETE_REQUESTS[change.recordType](id, edit, options);
    case 'convert':
      return api.convertRoute(id, { junctionsOnly: change.junctionsOnly }, edit, options);
    case 'restorePreviousVersion':
      return api.restorePreviousRouteVersion(id, edit, options);
    case 'putWaypoint':
      return api.putWaypoint(id, change.waypoint.id, change.waypoint, edit, options);
    case 'deleteWaypoint':
      return api.deleteWaypoint(id, change.itemId, edit, options);
    case 'putSpeedZone':
      return api.putSpeedZone(id, change.speedZone.id, change.speedZone, edit, options);
    case 'deleteSpeedZone':
      return api.deleteSpeedZone(id, change.itemId, edit, options);
    case 'putNote': {
      const note = await files.readJson<api.RoadbookNote>(change.contentId);
      return api.putNote(
        id,
        note.id,
        { ...note, routeVersion: change.routeVersion },
        edit,
        options
      );
    }
    case 'deleteNote':
      return api.deleteNote(id, change.itemId, edit, options);
    case 'updateProfile':
      return api.updateProfile(change.profile, edit, options);
    case 'uploadFile':
      return sendFile(change.file, { files, edit, options });
  }
}
