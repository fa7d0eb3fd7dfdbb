import { randomUUID } from 'node:crypto';
import {
  MAX_GROUP_COUNT_PER_USER,
  MAX_GROUP_TRIP_COUNT,
  MAX_RECORD_COUNT_PER_USER,
  MAX_ROUTE_NOTE_COUNT,
  MAX_ROUTE_PLAN_ITEM_COUNT,
} from '@dustbook/core/limits';
import { beforeEach, expect, it } from 'vitest';
import { buildTripInput, createGroup } from '../../../test/groupFactory';
import { createImportedRoute } from '../../../test/importedRouteFactory';
import { buildInsertedNote, sendNote } from '../../../test/noteFactory';
import { buildPlaceInput, createPlace } from '../../../test/placeFactory';
import { createDraftRoute, fetchRoute } from '../../../test/routeFactory';
import { createPublisher, createShare } from '../../../test/shareFactory';
import { SPEED_ZONE, WAYPOINT } from '../../../test/syncContract';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { buildTrackInput, createTrack } from '../../../test/trackFactory';

const server = setUpTestServer();
let rider: TestUser;

beforeEach(async () => {
  rider = await server.createUser({ isPremium: true });
});

/** Copies the row `id` until it exists `totalCount` times. */
function copyRow(tableName: string, id: string, totalCount: number) {
  return server.getContext().database.query(
    `INSERT INTO ${tableName} OVERRIDING SYSTEM VALUE
     SELECT copy.* FROM ${tableName} AS original,
       (SELECT gen_random_uuid() AS id FROM generate_series(2, $2)) AS changes,
       jsonb_populate_record(original, to_jsonb(changes)) AS copy
     WHERE original.id = $1`,
    [id, totalCount]
  );
}

it('refuses a track above the limit', async () => {
  await copyRow('tracks', await createTrack(rider), MAX_RECORD_COUNT_PER_USER);

  const { body } = await rider.api.put(`/tracks/${randomUUID()}`).send(buildTrackInput());

  expect(body.error).toMatchObject({
    code: 'track_limit_reached',
    details: { maxCount: MAX_RECORD_COUNT_PER_USER },
  });
});

it('counts the copy of a share as a track', async () => {
  const share = await createShare(await createPublisher(server));
  await copyRow('tracks', await createTrack(rider), MAX_RECORD_COUNT_PER_USER);

  const { body } = await rider.api.post(`/shares/${share.id}/join`);

  expect(body.error.code).toBe('track_limit_reached');
});

it('refuses a route above the limit', async () => {
  await copyRow('routes', await createImportedRoute(rider), MAX_RECORD_COUNT_PER_USER);

  const { body } = await rider.api
    .put(`/routes/${randomUUID()}`)
    .send({ name: 'A', trackId: null });

  expect(body.error.code).toBe('route_limit_reached');
});

it('does not store a place above the limit', async () => {
  await copyRow('places', await createPlace(rider), MAX_RECORD_COUNT_PER_USER);
  const path = `/places/${randomUUID()}`;

  await rider.api.put(path).send(buildPlaceInput()).expect(409);

  await rider.api.get(path).expect(404);
});

it('accepts the edit of an existing record at the limit', async () => {
  const id = await createPlace(rider);
  await copyRow('places', id, MAX_RECORD_COUNT_PER_USER);

  await rider.api
    .put(`/places/${id}`)
    .send(buildPlaceInput({ name: 'Well' }))
    .expect(204);
});

it.each([
  { recordType: 'waypoint', collection: 'waypoints', input: WAYPOINT },
  { recordType: 'speed_zone', collection: 'speed-zones', input: SPEED_ZONE },
])('refuses a $recordType above the limit', async ({ recordType, collection, input }) => {
  const listPath = `/routes/${(await createDraftRoute(rider)).id}/${collection}`;
  const id = randomUUID();
  await rider.api.put(`${listPath}/${id}`).send(input).expect(204);
  await copyRow(`${recordType}s`, id, MAX_ROUTE_PLAN_ITEM_COUNT);

  const { body } = await rider.api.put(`${listPath}/${randomUUID()}`).send(input);

  expect(body.error.code).toBe(`${recordType}_limit_reached`);
});

it('refuses a note above the limit', async () => {
  const route = await fetchRoute(rider, await createImportedRoute(rider, { notes: [{}] }));
  await copyRow('roadbook_notes', route.notes[0].id, MAX_ROUTE_NOTE_COUNT);

  const { body } = await sendNote(rider, route, buildInsertedNote(route, 100, 'Gate'));

  expect(body.error.code).toBe('note_limit_reached');
});

it('refuses a group above the limit', async () => {
  await Promise.all(Array.from({ length: MAX_GROUP_COUNT_PER_USER }, () => createGroup(rider)));

  const { body } = await rider.api.post('/groups').send({ name: 'Club' });

  expect(body.error.code).toBe('group_limit_reached');
});

it('refuses a trip above the limit', async () => {
  const input = buildTripInput((await createGroup(rider)).id, await createImportedRoute(rider));
  const trip = (await rider.api.post('/trips').send(input).expect(201)).body;
  await copyRow('trips', trip.id, MAX_GROUP_TRIP_COUNT);

  const { body } = await rider.api.post('/trips').send(input);

  expect(body.error.code).toBe('trip_limit_reached');
});
