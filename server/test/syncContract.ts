// The app's tests run these cases against its in-memory server, so this file imports no package.
import { randomUUID } from 'node:crypto';

type HttpMethod = 'get' | 'put' | 'post' | 'patch' | 'delete';

/** Sends a request as a user without records, and returns after the jobs that it has queued. */
export type SendRequest = (
  method: HttpMethod,
  path: string,
  body?: object
) => Promise<{ status: number; body: Record<string, unknown> }>;

interface ContractCase {
  title: string;
  runRequests: (sendRequest: SendRequest) => Promise<object>;
  /** A subset of the result of `runRequests`. */
  expected: object;
}

const NOT_FOUND = { status: 404, body: { error: { code: 'not_found' } } };
const CONTENT_ID = randomUUID();
const POINTS = [30, 30.01, 30.02].map((lat) => ({ lat, lon: -5, ele: null, t: null }));
const TRACK = { name: 'First', source: 'gpx', points: POINTS, contentId: CONTENT_ID };
const PLACE = { name: 'Well', lat: 30, lon: -5, note: '' };
export const WAYPOINT = { name: 'Gate', lat: 30.01, lon: -5, distM: 1112, mandatory: true };
export const SPEED_ZONE = { startDistM: 100, endDistM: 400, limitKmh: 30, start: null, end: null };

function addEditTime(path: string, minute: number): string {
  return `${path}?editedAt=${new Date(Date.UTC(2026, 0, 1, 8, minute)).toISOString()}`;
}

async function createTrack(sendRequest: SendRequest): Promise<{ id: string; path: string }> {
  const id = randomUUID();
  await sendRequest('put', addEditTime(`/tracks/${id}`, 0), TRACK);
  return { id, path: `/tracks/${id}` };
}

/** Returns the path of the new draft. */
async function createRoute(sendRequest: SendRequest): Promise<string> {
  const path = `/routes/${randomUUID()}`;
  await sendRequest('put', path, { name: 'Route', trackId: (await createTrack(sendRequest)).id });
  return path;
}

/** Puts a draft that the phone has built from a track with `trackContentId`. */
function defineStoredDraft(
  title: string,
  { trackContentId, isExisting }: { trackContentId: string; isExisting: boolean },
  isContentIdKept: boolean
): ContractCase {
  return {
    title,
    expected: { isContentIdKept },
    async runRequests(sendRequest) {
      const path = isExisting ? await createRoute(sendRequest) : `/routes/${randomUUID()}`;
      const trackId = (await createTrack(sendRequest)).id;
      const storedDraft = { contentId: randomUUID(), trackContentId };
      await sendRequest('put', path, { name: 'Route', trackId, storedDraft });
      const { body } = await sendRequest('get', path);
      return { isContentIdKept: body.contentId === storedDraft.contentId };
    },
  };
}

type TrackEdit = [method: 'patch' | 'delete', minute: number];

/** The edits arrive in array order. A rename sets the name to its minute. */
function defineConflict(title: string, edits: TrackEdit[], expected: object): ContractCase {
  return {
    title,
    expected,
    async runRequests(sendRequest) {
      const { path } = await createTrack(sendRequest);
      for (const [method, minute] of edits) {
        const body = method === 'patch' ? { name: `Minute ${minute}` } : undefined;
        await sendRequest(method, addEditTime(path, minute), body);
      }
      return sendRequest('get', path);
    },
  };
}

const renameAt = (minute: number): TrackEdit => ['patch', minute];
const deleteAt = (minute: number): TrackEdit => ['delete', minute];

const editCases: ContractCase[] = [
  defineConflict('skips an edit that is older than the last one', [renameAt(2), renameAt(1)], {
    body: { name: 'Minute 2' },
  }),
  defineConflict('keeps a deletion against an older edit', [deleteAt(2), renameAt(1)], NOT_FOUND),
  defineConflict('skips a deletion that is older than an edit', [renameAt(2), deleteAt(1)], {
    body: { name: 'Minute 2' },
  }),
  defineConflict('restores a deleted record for a later edit', [deleteAt(1), renameAt(2)], {
    body: { name: 'Minute 2', points: POINTS },
  }),
  {
    title: 'limits an edit time to the server time',
    async runRequests(sendRequest) {
      const { path } = await createTrack(sendRequest);
      await sendRequest('patch', `${path}?editedAt=2100-01-01T00:00:00Z`, { name: 'Future' });
      await sendRequest('patch', path, { name: 'Present' });
      return sendRequest('get', path);
    },
    expected: { body: { name: 'Present' } },
  },
  {
    title: 'converts once for a replayed edit id',
    async runRequests(sendRequest) {
      const path = await createRoute(sendRequest);
      const convertPath = `${path}/convert?editId=${randomUUID()}`;
      await sendRequest('post', convertPath);
      await sendRequest('post', convertPath);
      return sendRequest('get', path);
    },
    expected: { body: { status: 'ready', version: 1 } },
  },
  {
    title: 'applies a refused edit id when it is sent again',
    async runRequests(sendRequest) {
      const path = `/tracks/${randomUUID()}`;
      const renamePath = `${path}?editId=${randomUUID()}`;
      await sendRequest('patch', renamePath, { name: 'Second' });
      await sendRequest('put', path, TRACK);
      await sendRequest('patch', renamePath, { name: 'Second' });
      return sendRequest('get', path);
    },
    expected: { body: { name: 'Second' } },
  },
  {
    title: 'refuses a route whose track is unknown',
    runRequests: (sendRequest) =>
      sendRequest('put', `/routes/${randomUUID()}`, { name: 'Route', trackId: randomUUID() }),
    expected: NOT_FOUND,
  },
  {
    title: 'refuses the deletion of an unknown track',
    runRequests: (sendRequest) => sendRequest('delete', `/tracks/${randomUUID()}`),
    expected: NOT_FOUND,
  },
  {
    title: 'keeps the deletion of an unknown place against an older edit',
    async runRequests(sendRequest) {
      const path = `/places/${randomUUID()}`;
      await sendRequest('delete', addEditTime(path, 2));
      await sendRequest('put', addEditTime(path, 1), PLACE);
      return sendRequest('get', path);
    },
    expected: NOT_FOUND,
  },
  {
    title: 'applies a waypoint that is older than the last edit of its route',
    async runRequests(sendRequest) {
      const path = await createRoute(sendRequest);
      await sendRequest('put', addEditTime(`${path}/waypoints/${randomUUID()}`, 1), WAYPOINT);
      return sendRequest('get', path);
    },
    expected: { body: { waypoints: [WAYPOINT], plan: { waypoints: [WAYPOINT] } } },
  },
  {
    title: 'only plans a new speed zone of a converted route',
    async runRequests(sendRequest) {
      const path = await createRoute(sendRequest);
      await sendRequest('post', `${path}/convert`);
      await sendRequest('put', `${path}/speed-zones/${randomUUID()}`, SPEED_ZONE);
      return sendRequest('get', path);
    },
    expected: { body: { speedZones: [], plan: { speedZones: [SPEED_ZONE] } } },
  },
];

async function getNextPagePath(sendRequest: SendRequest): Promise<string> {
  return `/sync/changes?cursor=${(await sendRequest('get', '/sync/changes')).body.cursor}`;
}

const feedCases: ContractCase[] = [
  {
    title: 'lists nothing after the latest cursor',
    async runRequests(sendRequest) {
      await createRoute(sendRequest);
      return sendRequest('get', await getNextPagePath(sendRequest));
    },
    expected: { body: { tracks: [], routes: [], deletions: [], hasMore: false } },
  },
  {
    title: "lists a renamed track with the phone's content id",
    async runRequests(sendRequest) {
      const { path } = await createTrack(sendRequest);
      const nextPagePath = await getNextPagePath(sendRequest);
      await sendRequest('patch', path, { name: 'Second' });
      return sendRequest('get', nextPagePath);
    },
    expected: { body: { tracks: [{ name: 'Second', contentId: CONTENT_ID }] } },
  },
  defineStoredDraft(
    "keeps the phone's content id for a new draft",
    { trackContentId: CONTENT_ID, isExisting: false },
    true
  ),
  defineStoredDraft(
    'renews the content id of a new draft whose track has changed',
    { trackContentId: randomUUID(), isExisting: false },
    false
  ),
  defineStoredDraft(
    'renews the content id of an existing draft',
    { trackContentId: CONTENT_ID, isExisting: true },
    false
  ),
  {
    title: 'lists a deletion instead of the record',
    async runRequests(sendRequest) {
      await sendRequest('delete', (await createTrack(sendRequest)).path);
      return sendRequest('get', '/sync/changes');
    },
    expected: { body: { tracks: [], deletions: [{ recordType: 'track' }] } },
  },
  {
    title: 'lists the route of an edited waypoint',
    async runRequests(sendRequest) {
      const path = await createRoute(sendRequest);
      const nextPagePath = await getNextPagePath(sendRequest);
      await sendRequest('put', `${path}/waypoints/${randomUUID()}`, WAYPOINT);
      return sendRequest('get', nextPagePath);
    },
    expected: { body: { tracks: [], routes: [{ name: 'Route' }] } },
  },
  {
    title: 'lists the changes in pages, oldest first',
    async runRequests(sendRequest) {
      await sendRequest('put', `/places/${randomUUID()}`, PLACE);
      await createTrack(sendRequest);
      const firstPage = (await sendRequest('get', '/sync/changes?limit=1')).body;
      const lastPage = (await sendRequest('get', `/sync/changes?cursor=${firstPage.cursor}`)).body;
      return { firstPage, lastPage };
    },
    expected: {
      firstPage: { places: [PLACE], tracks: [], hasMore: true },
      lastPage: { places: [], tracks: [{ name: 'First' }], hasMore: false },
    },
  },
];

export const syncContractCases = [...editCases, ...feedCases];
