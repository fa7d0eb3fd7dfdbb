import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { toPosition } from '../../dev/demoRegion/shapes';
import { ensureTestCredentials, TEST_PASSWORD } from '../../dev/testCredentials';
import { buildTripInput, createGroup, createMember } from '../groupFactory';
import { createPlace } from '../placeFactory';
import { createWaypointRoute, getTripLinks, uploadRide } from '../rideFactory';
import { convertRoute } from '../routeFactory';
import { createPlaceShare } from '../shareFactory';
import type { setUpTestServer } from '../testServer';
import { buildTrackPoints } from '../trackFactory';
import { createSampleValue, type DescribedOperation } from './apiDescription';

type TestServer = ReturnType<typeof setUpTestServer>;

export interface ApiRequest {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

/** The owner cannot make these requests about their own records. */
const MEMBER_OPERATION_IDS = ['joinShare', 'leaveShare', 'reportShare', 'leaveGroup'];

/** Creates a premium user with a record of every type. Only a member of their group sees any of them. */
async function createOwnedRecords(server: TestServer) {
  const owner = await server.createUser({ isPremium: true });
  const route = await createWaypointRoute(owner, {
    points: buildTrackPoints({ start: toPosition([10, 8]) }),
  });
  const group = await createGroup(owner);
  const trip = (await owner.api.post('/trips').send(buildTripInput(group.id, route.id)).expect(201))
    .body;
  return { owner, route, group, trip, member: await createMember(server, group, 'Member') };
}

async function createRecordId(
  collection: string,
  { owner, route, group, trip, member }: Awaited<ReturnType<typeof createOwnedRecords>>
) {
  const idFactories: Record<string, (() => unknown) | undefined> = {
    tracks: () => route.trackId,
    routes: () => route.id,
    groups: () => group.id,
    trips: () => trip.id,
    members: () => member.id,
    'blocked-users': () => member.id,
    places: () => createPlace(owner),
    rides: () => uploadRide(owner, getTripLinks(trip)),
    shares: async () =>
      (await createPlaceShare(owner, {}, { visibility: 'group', groupId: group.id })).id,
    'offline-packs': async () =>
      (await owner.api.post('/offline-packs').send({ routeId: route.id })).body.id,
    files: async () =>
      (
        await owner.api
          .post('/files')
          .query({ id: randomUUID(), name: 'ride.gpx', kind: 'gpx' })
          .type('application/octet-stream')
          .send(Buffer.from('<gpx/>'))
      ).body.id,
  };
  return idFactories[collection]?.() ?? randomUUID();
}

/** Returns a request that succeeds: a sample of the operation's schemas, with the ids of new records. */
export async function createValidRequest(
  server: TestServer,
  { operationId, path, parameters, requestBody }: DescribedOperation
) {
  const records = await createOwnedRecords(server);
  const { owner, member, route, group } = records;
  const request: ApiRequest = { params: {}, query: {} };
  for (const [, collection, name] of path.matchAll(/([\w-]+)\/\{(\w+)\}/g)) {
    request.params[name] = await createRecordId(collection, records);
  }

  const valuesByFieldName: Record<string, unknown> = {
    id: randomUUID(),
    trackId: route.trackId,
    targetId: route.trackId,
    routeId: route.id,
    groupId: group.id,
    userId: member.id,
    inviteCode: group.inviteCode,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    endDistM: 100,
  };
  for (const { name, schema } of parameters.filter(
    (parameter) => parameter.in === 'query' && parameter.required
  )) {
    request.query[name] = valuesByFieldName[name] ?? createSampleValue(schema);
  }
  const bodySchema = requestBody?.content['application/json']?.schema;
  if (bodySchema) {
    request.body = JSON.parse(
      JSON.stringify(
        createSampleValue(bodySchema),
        (name, value) => valuesByFieldName[name] ?? value
      )
    );
  } else if (requestBody) {
    request.body = Buffer.from('<gpx/>');
  }

  if (path.startsWith('/me/')) await ensureTestCredentials(server.getContext().database, owner.id);
  if (operationId === 'restorePreviousRouteVersion') await convertRoute(server, owner, route.id);
  if (path.startsWith('/offline-packs/{id}/')) await server.runJobs();
  return { request, user: MEMBER_OPERATION_IDS.includes(operationId) ? member : owner };
}

/** A `Buffer` body is sent as it is, under the content type of the operation. */
export function sendApiRequest(
  api: supertest.Agent,
  { method, path, requestBody }: DescribedOperation,
  { params, query, body }: ApiRequest
) {
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(String(params[name]))
  );
  const pendingRequest = api[method](url).query(query);
  if (!requestBody) return pendingRequest;
  return pendingRequest
    .type(Object.keys(requestBody.content)[0])
    .serialize((content) => content)
    .send(Buffer.isBuffer(body) ? body : JSON.stringify(body));
}
