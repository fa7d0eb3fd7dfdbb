import { beforeAll, describe, expect, it } from 'vitest';
import { buildTripInput, createGroupWithTrip } from '../../../test/groupFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';

const server = setUpTestServer();

type Scenario = Awaited<ReturnType<typeof createGroupWithTrip>>;
type Endpoint = ['get' | 'post' | 'put' | 'patch' | 'delete', string];

const MEMBER_ENDPOINTS: Endpoint[] = [
  ['get', '/groups/{groupId}'],
  ['post', '/groups/{groupId}/leave'],
  ['get', '/trips/{tripId}'],
  ['get', '/trips/{tripId}/route'],
  ['get', '/trips/{tripId}/results'],
  ['post', '/trips/{tripId}/join'],
  ['post', '/trips/{tripId}/leave'],
];

const ORGANISER_ENDPOINTS: Endpoint[] = [
  ['patch', '/groups/{groupId}'],
  ['delete', '/groups/{groupId}'],
  ['post', '/groups/{groupId}/invite-code'],
  ['delete', '/groups/{groupId}/members/{memberId}'],
  ['put', '/groups/{groupId}/owner'],
  ['post', '/trips'],
  ['patch', '/trips/{tripId}'],
  ['put', '/trips/{tripId}/route'],
  ['delete', '/trips/{tripId}'],
];

/** Sends one body that is valid for every endpoint. */
function sendRequest(user: TestUser, [method, path]: Endpoint, { group, trip, member }: Scenario) {
  const url = path
    .replace('{groupId}', group.id)
    .replace('{tripId}', trip.id)
    .replace('{memberId}', member.id);
  const body = { ...buildTripInput(group.id, String(trip.routeId)), userId: user.id };
  return user.api[method](url).send(body);
}

const OUTSIDERS: Record<string, (scenario: Scenario) => Promise<TestUser>> = {
  'a non-member': () => server.createUser(),
  'a removed member': async ({ organiser, member, group }) => {
    await organiser.api.delete(`/groups/${group.id}/members/${member.id}`).expect(200);
    return member;
  },
  'a member who has left': async ({ member, group }) => {
    await member.api.post(`/groups/${group.id}/leave`).expect(204);
    return member;
  },
};

describe.each(Object.entries(OUTSIDERS))('%s', (_description, createOutsider) => {
  let scenario: Scenario;
  let outsider: TestUser;

  beforeAll(async () => {
    scenario = await createGroupWithTrip(server);
    outsider = await createOutsider(scenario);
  });

  it.each([...MEMBER_ENDPOINTS, ...ORGANISER_ENDPOINTS])(
    'gets 404 from %s %s',
    async (method, path) => {
      const response = await sendRequest(outsider, [method, path], scenario);

      expect(response.status).toBe(404);
    }
  );

  it.each(['/groups', '/trips'])('gets an empty list from %s', async (path) => {
    const { body } = await outsider.api.get(path);

    expect(body.items).toEqual([]);
  });

  it("cannot read the trip's route by its id", async () => {
    const response = await outsider.api.get(`/routes/${scenario.trip.routeId}`);

    expect(response.status).toBe(404);
  });
});

describe('a member', () => {
  it.each(MEMBER_ENDPOINTS)('can %s %s', async (method, path) => {
    const scenario = await createGroupWithTrip(server);

    const response = await sendRequest(scenario.member, [method, path], scenario);

    expect(response.ok).toBe(true);
  });

  it.each(ORGANISER_ENDPOINTS)('cannot %s %s', async (method, path) => {
    const scenario = await createGroupWithTrip(server);

    const { body } = await sendRequest(scenario.member, [method, path], scenario).expect(409);

    expect(body.error.code).toBe('organiser_required');
  });
});
