import { beforeAll, describe, expect, it } from 'vitest';
import { listGroups } from '../../src/modules/groups/repository';
import { getGroup } from '../../src/modules/groups/service';
import { setUpTestServer } from '../../test/testServer';
import { TEST_USERS } from '../testLogins/testUsers';
import { seedDatabase } from './seedDatabase';

const server = setUpTestServer();

beforeAll(() => seedDatabase(server.getContext()));

async function listJoinedGroups(userId: string) {
  const { database } = server.getContext();
  const { items } = await listGroups(database, userId, { limit: 50 });
  return Promise.all(items.map(({ id }) => getGroup(database, userId, id)));
}

describe.each(Object.values(TEST_USERS))('the groups of $displayName', ({ id }) => {
  it('are one as organiser and one as member', async () => {
    const groups = await listJoinedGroups(id);

    expect(groups.map(({ ownerId }) => ownerId === id).sort()).toEqual([false, true]);
  });

  it('each have a past and an upcoming trip', async () => {
    const expectedGroup = { trips: [{ isPast: false }, { isPast: true }] };

    const groups = (await listJoinedGroups(id)).map(({ trips }) => ({
      trips: trips.map(({ date }) => ({ isPast: Date.parse(date) < Date.now() })),
    }));

    expect(groups).toEqual([expectedGroup, expectedGroup]);
  });

  it('have leaderboards without ties', async () => {
    const groups = await listJoinedGroups(id);

    const ranks = groups.map(({ leaderboard }) => leaderboard.map(({ rank }) => rank).join());

    expect(ranks.sort()).toEqual(['1,2,3', '1,2,3,4']);
  });
});
