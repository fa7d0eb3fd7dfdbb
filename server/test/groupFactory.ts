import type { Group } from '../src/modules/groups/schemas';
import type { TripResults } from '../src/modules/trips/resultSchemas';
import type { Competition, Trip, TripInput } from '../src/modules/trips/schemas';
import { createWaypointRoute } from './rideFactory';
import type { setUpTestServer, TestUser } from './testServer';

type TestServer = ReturnType<typeof setUpTestServer>;

export async function fetchGroup(user: TestUser, id: string): Promise<Group> {
  return (await user.api.get(`/groups/${id}`).expect(200)).body;
}

export async function fetchResults(user: TestUser, tripId: string): Promise<TripResults> {
  return (await user.api.get(`/trips/${tripId}/results`).expect(200)).body;
}

export async function createGroup(organiser: TestUser): Promise<Group> {
  return (await organiser.api.post('/groups').send({ name: 'Test group' }).expect(201)).body;
}

export async function createMember(server: TestServer, { inviteCode }: Group, displayName: string) {
  const member = await server.createUser({ displayName });
  await member.api.post('/groups/join').send({ inviteCode }).expect(200);
  return member;
}

export async function createGroupWithMember(server: TestServer) {
  const organiser = await server.createUser({ displayName: 'Organiser' });
  const group = await createGroup(organiser);
  return { organiser, group, member: await createMember(server, group, 'Member') };
}

export function buildTripInput(
  groupId: string,
  routeId: string,
  competition: Partial<Competition> = {}
): TripInput {
  return {
    groupId,
    routeId,
    name: 'Test trip',
    date: '2099-04-17T08:00:00.000Z',
    competition: { enabled: true, scoreWaypoints: true, scoreTime: false, ...competition },
  };
}

/** Creates a trip on a new route of the organiser's, and makes `member` join it. */
export async function createTrip(
  { organiser, member, group }: { organiser: TestUser; member: TestUser; group: Group },
  competition: Partial<Competition> = {}
): Promise<Trip> {
  const route = await createWaypointRoute(organiser);
  const input = buildTripInput(group.id, route.id, competition);
  const { body } = await organiser.api.post('/trips').send(input).expect(201);
  return (await member.api.post(`/trips/${body.id}/join`).expect(200)).body;
}

export async function createGroupWithTrip(
  server: TestServer,
  competition: Partial<Competition> = {}
) {
  const scenario = await createGroupWithMember(server);
  return { ...scenario, trip: await createTrip(scenario, competition) };
}

export async function deleteUsers(server: TestServer, users: TestUser[]) {
  const ids = users.map(({ id }) => id);
  await server.getContext().database.query('DELETE FROM users WHERE id = ANY($1)', [ids]);
}
