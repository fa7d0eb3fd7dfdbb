import { beforeAll, expect, it } from 'vitest';
import { searchShares } from '../../src/modules/explore/repository';
import type { ExploreQuery } from '../../src/modules/explore/schemas';
import { createGroup } from '../../src/modules/groups/service';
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

it('publishes six tracks with their roadbooks', async () => {
  const publicShares = (await listShares()).filter(({ visibility }) => visibility === 'public');

  expect(publicShares.filter(({ noteCount }) => noteCount > 0)).toHaveLength(6);
});

it("shares a track and a place with a test user's group", async () => {
  const context = server.getContext();
  await createGroup(context.database, TEST_USERS.free.id, 'Test group');

  await seedShares(context);

  const groupShares = await listShares({ scope: 'my_groups' });
  const ownShares = groupShares.filter(({ ownerId }) => ownerId === TEST_USERS.free.id);
  expect(ownShares).toMatchObject([{ kind: 'track' }, { kind: 'place' }]);
});

it('adds no share on a second run', async () => {
  const { length } = await listShares();

  await seedShares(server.getContext());

  expect(await listShares()).toHaveLength(length);
});
