import { beforeAll, describe, expect, it } from 'vitest';
import { findDatasetId } from '../../src/modules/map-data/repository';
import { listRoutes } from '../../src/modules/routes/repository';
import { getRoute, renameRoute } from '../../src/modules/routes/service';
import { setUpTestServer } from '../../test/testServer';
import { DEMO_ITINERARIES } from '../demoRegion/demoTracks';
import { TEST_USERS } from '../testLogins/testUsers';
import { seedDatabase } from './seedDatabase';
import { getSeedRecordId } from './seedRoutes';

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
