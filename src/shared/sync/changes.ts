import { randomUUID } from 'expo-crypto';
import type {
  ProfileInput,
  Route,
  RouteSummary,
  SpeedZone,
  StoredDraft,
  Track,
  UploadFileParams,
  Waypoint,
} from '../api';
import {
  extractSummary,
  getContentId,
  type RecordKey,
  type Records,
  type RecordType,
  type Summary,
} from './records';

type RecordChange =
  | (RecordKey & { kind: 'put'; summary: Summary; storedDraft?: StoredDraft })
  | (RecordKey & { kind: 'delete' })
  | { recordType: 'track' | 'route' | 'ride'; recordId: string; kind: 'rename'; name: string };

/** The figures of the route after a note edit, so that the list needs no note file. */
type RoadbookTotals = Pick<RouteSummary, 'noteCount' | 'distanceM'>;

type RouteChange = { recordType: 'route'; recordId: string } & (
  | { kind: 'convert'; junctionsOnly: boolean }
  | { kind: 'restorePreviousVersion' }
  | { kind: 'putWaypoint'; waypoint: Waypoint }
  | { kind: 'putSpeedZone'; speedZone: SpeedZone }
  | { kind: 'deleteWaypoint' | 'deleteSpeedZone'; itemId: string }
  /** The content is the `RoadbookNote`, which can hold images. */
  | { kind: 'putNote'; contentId: string; routeVersion: number; totals: RoadbookTotals }
  | { kind: 'deleteNote'; itemId: string; totals: RoadbookTotals }
);

type ProfileChange = {
  recordType: 'user';
  recordId: string;
  kind: 'updateProfile';
  profile: ProfileInput;
};
type FileChange = {
  recordType: 'file';
  recordId: string;
  kind: 'uploadFile';
  contentId: string;
  file: UploadFileParams;
};

export type QueuedChange = (RecordChange | RouteChange | ProfileChange | FileChange) & {
  contentId?: string;
};

/** One edit by the rider. `content` is stored as the file `contentId`, and the rest in the queue. */
export type Change = QueuedChange & { content?: object };

export interface QueueEntry {
  editId: string;
  /** In server time. It increases strictly along the queue. */
  editedAtMs: number;
  /** The phone's clock at the edit, until a reading of the server's clock has confirmed `editedAtMs`. */
  unconfirmedPhoneTimeMs?: number;
  change: QueuedChange;
  /** The name of the record when the edit was made. */
  recordName: string;
  /** A `sent` entry stays until a pull has fetched its result. */
  state: 'waiting' | 'sent' | 'refused';
  refusalCode?: string;
  /** How often the server has failed for this entry while it answered other requests. */
  serverFaultCount?: number;
}

/** Creates or replaces `record`. A record whose content has changed needs a new `contentId`. */
export function createPutChange<Type extends RecordType>(
  recordType: Type,
  record: Records[Type]
): Change & { kind: 'put' } {
  const summary = extractSummary(recordType, record);
  return {
    kind: 'put',
    recordType,
    recordId: record.id,
    summary,
    contentId: getContentId(summary),
    content: record,
  };
}

/** `route` was built from `track`. The server builds the same draft, so the phone keeps its file. */
export function createNewRouteChange(route: Route, track: Track | null): Change {
  const change = createPutChange('route', route);
  if (track === null) return change;
  return {
    ...change,
    storedDraft: { contentId: route.contentId, trackContentId: track.contentId },
  };
}

export function createUploadChange(file: Omit<UploadFileParams, 'id'>, bytes: Uint8Array): Change {
  const id = randomUUID();
  return {
    kind: 'uploadFile',
    recordType: 'file',
    recordId: id,
    contentId: id,
    file: { ...file, id },
    content: bytes,
  };
}
