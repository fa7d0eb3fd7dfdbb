import { measureDistanceM, type Position } from '@dustbook/core/geometry';
import polylineCodec from '@googlemaps/polyline-codec';
import { beforeAll, expect, it } from 'vitest';
import { createReadyRoute } from '../../../test/routeFactory';
import {
  createPlaceShare,
  createPublisher,
  createShare,
  joinShare,
} from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { buildTrackPoints } from '../../../test/trackFactory';
import type { OwnShare, ShareCopy } from './schemas';

const TRIM_M = 500;
const RECORDING_TIME_MS = 1_712_345_678_901;
const RECORDING = buildTrackPoints({ pointCount: 61 }).map((point) => ({
  ...point,
  t: RECORDING_TIME_MS,
}));

const server = setUpTestServer();
let owner: TestUser;
let rider: TestUser;
let share: OwnShare;
let copy: ShareCopy;

beforeAll(async () => {
  owner = await createPublisher(server);
  rider = await server.createUser();
  const route = await createReadyRoute(server, owner, { source: 'recorded', points: RECORDING });
  share = await createShare(owner, { targetId: route.id, trim: { startM: TRIM_M, endM: TRIM_M } });
  copy = await joinShare(rider, share.id);
});

const RESPONSES: [string, () => string][] = [
  ['Explore', () => '/explore'],
  ['the share', () => `/shares/${share.id}`],
  ['the copied track', () => `/tracks/${copy.trackId}`],
  ['the copied route', () => `/routes/${copy.routeId}`],
];

/** Finds coordinates at any depth, so that a field that is added later is tested too. */
function parsePositions(json: string): Position[] {
  const positions: Position[] = [];
  JSON.parse(json, (key, value) => {
    if (key === 'outline')
      positions.push(...polylineCodec.decode(value).map(([lat, lon]) => ({ lat, lon })));
    if (value?.lat !== undefined) positions.push(value);
    return value;
  });
  return positions;
}

async function fetchImage(user: TestUser, path: string): Promise<Buffer> {
  return (await user.api.get(`${path}/thumbnail`).expect('Content-Type', /^image/)).body;
}

it.each(RESPONSES)('%s has no position on a hidden end', async (_name, getPath) => {
  const { text } = await rider.api.get(getPath()).expect(200);

  const distancesM = parsePositions(text).flatMap((position) =>
    [RECORDING[0], RECORDING[60]].map((end) => measureDistanceM(end, position))
  );
  expect(Math.min(...distancesM)).toBeCloseTo(TRIM_M, -1);
});

it.each(RESPONSES)('%s has no timestamp of the recording', async (_name, getPath) => {
  const { text } = await rider.api.get(getPath()).expect(200);

  expect(text).not.toContain(String(RECORDING_TIME_MS));
});

it('measures the distance in Explore to the shared start', async () => {
  const { lat, lon } = RECORDING[0];

  const response = await rider.api.get('/explore').query({ lat, lon }).expect(200);

  expect(response.body.items[0].distanceAwayM).toBeCloseTo(TRIM_M, 0);
});

it('does not tell other riders the length of the trim', async () => {
  expect((await rider.api.get(`/shares/${share.id}`).expect(200)).body).not.toHaveProperty('trim');
});

it('draws only the shared line in the thumbnail', async () => {
  const ownerImage = await fetchImage(owner, `/routes/${share.routeId}`);

  const sharedImage = await fetchImage(rider, `/shares/${share.id}`);

  expect(sharedImage.equals(ownerImage)).toBe(false);
  expect(sharedImage.equals(await fetchImage(rider, `/routes/${copy.routeId}`))).toBe(true);
});

it('redraws the thumbnail when the trim changes', async () => {
  const path = `/shares/${(await createShare(owner, { visibility: 'private' })).id}`;
  const untrimmedImage = await fetchImage(owner, path);

  await owner.api
    .patch(path)
    .send({ trim: { startM: TRIM_M, endM: 0 } })
    .expect(200);

  expect(untrimmedImage.equals(await fetchImage(owner, path))).toBe(false);
});

it('serves the thumbnail of a private place only to its owner', async () => {
  const { id } = await createPlaceShare(owner, {}, { visibility: 'private' });

  await owner.api.get(`/shares/${id}/thumbnail`).expect(200);
  await rider.api.get(`/shares/${id}/thumbnail`).expect(404);
});
