import { beforeAll, expect, it } from 'vitest';
import { loadDemoRegion } from '../../../dev/demoRegion/demoRegion';
import { toPosition } from '../../../dev/demoRegion/shapes';
import { buildTripInput, createGroup } from '../../../test/groupFactory';
import { createWaypointRoute } from '../../../test/rideFactory';
import { convertRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { buildTrackPoints } from '../../../test/trackFactory';
import { purgePacksOfLeftTrips } from './repository';

const server = setUpTestServer();

beforeAll(() => loadDemoRegion(server.getContext().database));

function requestPack(user: TestUser, routeId: string) {
  return user.api.post('/offline-packs').send({ routeId });
}

async function createTripOfGroup() {
  const organiser = await server.createUser({ isPremium: true });
  const member = await server.createUser({ isPremium: true });
  const group = await createGroup(organiser);
  await member.api.post('/groups/join').send({ inviteCode: group.inviteCode }).expect(200);
  const points = buildTrackPoints({ start: toPosition([10, 8]), pointCount: 41, spacingM: 100 });
  const { id: routeId } = await createWaypointRoute(organiser, { points });
  const tripInput = buildTripInput(group.id, routeId);
  const { body: trip } = await organiser.api.post('/trips').send(tripInput).expect(201);
  return { organiser, member, routeId, tripUrl: `/trips/${trip.id}` };
}

async function createPackOfParticipant() {
  const scenario = await createTripOfGroup();
  await scenario.member.api.post(`${scenario.tripUrl}/join`).expect(200);
  const { body: pack } = await requestPack(scenario.member, scenario.routeId).expect(200);
  return { ...scenario, pack, packUrl: `/offline-packs/${pack.id}` };
}

it("estimates the pack of a joined trip's route", async () => {
  const { member, routeId, pack } = await createPackOfParticipant();

  const { body } = await member.api.get(`/routes/${routeId}/offline-pack-estimate`).expect(200);

  expect(body).toMatchObject({ coverage: 'full', tileCount: pack.tileCount });
});

it('responds 404 to a member who has not joined the trip', async () => {
  const { member, routeId } = await createTripOfGroup();

  await requestPack(member, routeId).expect(404);
});

it("hides a participant's pack from the route's owner", async () => {
  const { organiser, packUrl } = await createPackOfParticipant();

  await organiser.api.get(packUrl).expect(404);
});

it("keeps a participant's pack when the route's owner requests one", async () => {
  const { organiser, member, routeId, packUrl } = await createPackOfParticipant();

  await requestPack(organiser, routeId).expect(200);

  await member.api.get(packUrl).expect(200);
});

it("keeps a participant's pack when the owner deletes the route", async () => {
  const { organiser, member, routeId, packUrl } = await createPackOfParticipant();

  await organiser.api.delete(`/routes/${routeId}`).expect(204);

  await member.api.get(packUrl).expect(200);
});

it('purges only the pack of a rider who has left the trip', async () => {
  const { organiser, member, routeId, tripUrl } = await createPackOfParticipant();
  const { database } = server.getContext();
  await requestPack(organiser, routeId).expect(200);
  await member.api.post(`${tripUrl}/leave`).expect(200);

  await purgePacksOfLeftTrips(database);

  const { rows } = await database.query('SELECT user_id FROM offline_packs WHERE route_id = $1', [
    routeId,
  ]);
  expect(rows).toEqual([{ user_id: organiser.id }]);
});

it("keeps a participant's pack current when the owner converts the route again", async () => {
  const { organiser, member, routeId, packUrl } = await createPackOfParticipant();

  await convertRoute(server, organiser, routeId);

  const { body } = await member.api.get(packUrl).expect(200);
  expect(body).toMatchObject({ status: 'ready', routeVersion: 1, isOutdated: false });
});
