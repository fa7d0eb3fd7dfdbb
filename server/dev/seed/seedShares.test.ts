import { beforeAll, expect, it } from 'vitest';
import { searchShares } from '../../src/modules/explore/repository';
import type { ExploreQuery } from '../../src/modules/explore/schemas';
import { setUpTestServer } from '../../test/testServer';
import { TEST_USERS } from '../testLogins/testUsers';
import { seedDatabase } from './seedDatabase';
import { seedShares } from './seedShares';

const server = setUpTestServer();

beforeAll(() => seedDatabase(server.getContext()));

async function listShares(query: Partial<ExploreQuery> = {}) {
  const { database } = server.getContext();
  const page = await searchShares(database, TEST_USERS.free.id, {
    scope: 'all',
    limit: 50,
    ...query,
  });
  return page.items;
}

it('has one full share', async () => {
  const fullShares = (await listShares()).filter((share) => share.ridersCount === share.capacity);

  expect(fullShares).toMatchObject([{ name: 'Tizi switchbacks' }]);
});

it('shares eight tracks with their roadbooks', async () => {
  expect((await listShares()).filter(({ noteCount }) => noteCount > 0)).toHaveLength(8);
});

it('shares a track and a place with each of two groups', async () => {
  const shares = await listShares({ scope: 'my_groups' });

  expect(shares.map(({ kind }) => kind)).toEqual(['track', 'place', 'track', 'place']);
});

it('adds no share on a second run', async () => {
  const { length } = await listShares();

  await seedShares(server.getContext());

  expect(await listShares()).toHaveLength(length);
});
