import { beforeAll, describe, expect, it } from 'vitest';
import { searchShares } from '../../src/modules/explore/repository';
import type { ExploreQuery } from '../../src/modules/explore/schemas';
import { listGroups } from '../../src/modules/groups/repository';
import { getGroup } from '../../src/modules/groups/service';
import { findDatasetId } from '../../src/modules/map-data/repository';
import { listRoutes } from '../../src/modules/routes/repository';
import { getRoute, renameRoute } from '../../src/modules/routes/service';
import { setUpTestServer } from '../../test/testServer';
import { DEMO_ITINERARIES } from '../demoRegion/demoTracks';
import { TEST_USERS } from '../testLogins/testUsers';
import { seedDatabase } from './seedDatabase';
import { getSeedRecordId } from './seedRoutes';
import { seedShares } from './seedShares';

const server = setUpTestServer();

beforeAll(() => seedDatabase(server.getContext()));

async function listOwnRoutes(ownerId: string) {
  const { database } = server.getContext();
  const { items } = await listRoutes(database, ownerId, { limit: 50 });
  return Promise.all(items.map(({ id }) => getRoute(database, ownerId, id)));
}

function getSeededRoute(ownerId: string, key: keyof typeof DEMO_ITINERARIES) {
  const routeId = getSeedRecordId('route', ownerId, DEMO_ITINERARIES[key]);
  return getRoute(server.getContext().database, ownerId, routeId);
}

describe.each(Object.values(TEST_USERS))('the routes of $displayName', ({ id }) => {
  it('are one draft and three converted ones', async () => {
    const statuses = (await listOwnRoutes(id)).map(({ status }) => status);

    expect(statuses.sort()).toEqual(['draft', 'ready', 'ready', 'ready']);
  });

  it('include an off-piste part', async () => {
    const route = await getSeededRoute(id, 'duneCrossing');

    expect(route.segments.map(({ surface }) => surface)).toEqual([
      'paved',
      'track',
      'off_piste',
      'track',
    ]);
  });

  it('include a 30 km/h zone', async () => {
    const route = await getSeededRoute(id, 'duneCrossing');

    expect(route.speedZones).toMatchObject([{ limitKmh: 30 }]);
  });
});

it.each([
  ['ford', 'duneCrossing'],
  ['gate', 'oldMineRoad'],
] as const)('has a %s in the roadbook of %s', async (icon, name) => {
  const route = await getSeededRoute(TEST_USERS.free.id, name);

  expect(route.notes.flatMap(({ icons }) => icons)).toContain(icon);
});

it('keeps existing map data', async () => {
  const context = server.getContext();
  const datasetId = await findDatasetId(context.database);

  await seedDatabase(context);

  expect(await findDatasetId(context.database)).toBe(datasetId);
});

it("keeps the user's changes on a later run", async () => {
  const context = server.getContext();
  const ownerId = TEST_USERS.premium.id;
  const [draft] = (await listOwnRoutes(ownerId)).filter(({ status }) => status === 'draft');
  await renameRoute(context.database, { ownerId, recordId: draft.id }, 'Renamed');

  await seedDatabase(context);

  expect(await getRoute(context.database, ownerId, draft.id)).toMatchObject({ name: 'Renamed' });
});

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
  const groupShares = await listShares({ scope: 'my_groups' });
  const ownShares = groupShares.filter(({ ownerId }) => ownerId === TEST_USERS.free.id);
  expect(ownShares).toMatchObject([{ kind: 'track' }, { kind: 'place' }]);
});

it('adds no share on a second run', async () => {
  const { length } = await listShares();

  await seedShares(server.getContext());

  expect(await listShares()).toHaveLength(length);
});
