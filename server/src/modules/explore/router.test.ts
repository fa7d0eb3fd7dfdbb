import { beforeEach, describe, expect, it } from 'vitest';
import { createImportedRoute } from '../../../test/importedRouteFactory';
import {
  createPlaceShare,
  createPublisher,
  createShare,
  joinShare,
} from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import type { PlaceInput } from '../places/schemas';
import type { ExploreItem } from './schemas';

const POSITION = { lat: 30, lon: -5 };

const server = setUpTestServer();
let owner: TestUser;
let rider: TestUser;

beforeEach(async () => {
  await server.getContext().database.query('DELETE FROM shares');
  owner = await createPublisher(server);
  rider = await server.createUser();
});

async function sharePlaces(...places: Partial<PlaceInput>[]) {
  for (const place of places) await createPlaceShare(owner, place);
}

/** Follows `nextCursor` to the last page. */
async function fetchItems(query: object): Promise<ExploreItem[]> {
  const { items, nextCursor } = (await rider.api.get('/explore').query(query).expect(200)).body;
  return nextCursor ? [...items, ...(await fetchItems({ ...query, cursor: nextCursor }))] : items;
}

async function fetchNames(query: object = {}) {
  return (await fetchItems(query)).map(({ name }) => name);
}

describe('order', () => {
  beforeEach(() =>
    sharePlaces({ name: 'Middle', lat: 31 }, { name: 'Near', lat: 30.1 }, { name: 'Far', lat: 40 })
  );

  it('is nearest first with a position', async () => {
    expect(await fetchNames(POSITION)).toEqual(['Near', 'Middle', 'Far']);
  });

  it('is newest first without a position', async () => {
    expect(await fetchNames()).toEqual(['Far', 'Near', 'Middle']);
  });
});

describe('items', () => {
  it('have the distance from the position', async () => {
    await sharePlaces({ lat: 31 });

    expect(await fetchItems(POSITION)).toMatchObject([
      { distanceAwayM: expect.closeTo(111_195, 0) },
    ]);
  });

  it('include a full share with its rider count', async () => {
    const share = await createShare(owner, { capacity: 1 });
    await joinShare(await server.createUser(), share.id);

    expect(await fetchItems({})).toMatchObject([{ capacity: 1, ridersCount: 1, hasJoined: false }]);
  });

  it('omit private shares, also own ones', async () => {
    await createPlaceShare(owner, {}, { visibility: 'private' });
    await createPlaceShare(rider, {}, { visibility: 'private' });

    expect(await fetchNames()).toEqual([]);
  });

  it("omit a blocked user's shares", async () => {
    await createPlaceShare(owner);
    await rider.api.put(`/blocked-users/${owner.id}`).expect(204);

    expect(await fetchNames()).toEqual([]);
  });
});

describe('text search', () => {
  beforeEach(() =>
    sharePlaces(
      { name: 'Col de la Forêt' },
      { name: 'Sellajoch', note: 'Deep ford' },
      { name: '100% sand' },
      { name: 'stage_two' },
      { name: 'North\\South' }
    )
  );

  it.each([
    ['ignores case and accents in the name', 'FORET', ['Col de la Forêt']],
    ['ignores accents in the query', 'séllà', ['Sellajoch']],
    ['matches inside a word', 'joch', ['Sellajoch']],
    ['matches words in any order', 'foret col', ['Col de la Forêt']],
    ['requires every word', 'foret sand', []],
    ["matches a place's note", 'ford', ['Sellajoch']],
    ['matches two letters at the start of a word', 'la', ['Col de la Forêt']],
    ['treats % as text', '%', ['100% sand']],
    ['treats a full-width % as text', '％', ['100% sand']],
    ['treats _ as text', '_', ['stage_two']],
    ['treats a backslash as text', '\\', ['North\\South']],
  ])('%s', async (_behavior, q, expectedNames) => {
    expect(await fetchNames({ q })).toEqual(expectedNames);
  });
});

it.each([{}, POSITION])('finds a match behind 1,100 other shares for %o', async (query) => {
  await sharePlaces({ name: 'Remote well', lat: 40 });
  await server.getContext().database.query(
    `WITH new_places AS (
       INSERT INTO places (id, owner_id, name, lat, lon, note, created_at)
       SELECT gen_random_uuid(), $1, 'Camp', 30 + n / 1000.0, -5, '', now()
       FROM generate_series(1, 1100) AS n RETURNING *)
     INSERT INTO shares (owner_id, kind, place_id, visibility, capacity, name, note, lat, lon)
     SELECT owner_id, 'place', id, 'public', 1, name, note, lat, lon FROM new_places`,
    [owner.id]
  );

  expect(await fetchNames({ ...query, q: 'well' })).toEqual(['Remote well']);
});

describe('filters', () => {
  it.each(['track', 'place'])('select kind=%s', async (kind) => {
    await createShare(owner);
    await createPlaceShare(owner);

    expect(await fetchItems({ kind })).toMatchObject([{ kind }]);
  });

  it('select map bounds', async () => {
    await sharePlaces({ name: 'Inside' }, { name: 'Outside', lon: -7 });

    expect(await fetchNames({ south: 29, west: -6, north: 31, east: -4 })).toEqual(['Inside']);
  });

  it('select map bounds across the antimeridian', async () => {
    await sharePlaces({ name: 'West', lon: 179.5 }, { name: 'East', lon: -179.5 }, { lon: 0 });

    expect(await fetchNames({ south: 29, west: 179, north: 31, east: 181 })).toEqual([
      'East',
      'West',
    ]);
  });
});

describe('pagination', () => {
  it.each([{}, POSITION, { q: 'test' }, { ...POSITION, q: 'test' }])(
    'returns shares with equal or missing positions once for %o',
    async (query) => {
      await sharePlaces({ lat: 31 }, { lat: 31 }, { lat: 31 }, { lat: 31 }, POSITION, { lat: 32 });
      for (let index = 0; index < 3; index++) {
        await createShare(owner, { targetId: await createImportedRoute(owner) });
      }

      const items = await fetchItems({ ...query, limit: 2 });

      expect(items).toHaveLength(9);
      expect(items).toEqual(await fetchItems(query));
    }
  );
});

it.each([
  'lat=30',
  'lat=&lon=',
  'lat=91&lon=0',
  'south=1&west=1',
  'south=2&west=1&north=1&east=2',
  'cursor=1',
  'cursor=1.5_00000000-0000-4000-8000-000000000000',
  'q=%00',
  'limit=201',
])('refuses %s', async (query) => {
  await rider.api.get(`/explore?${query}`).expect(400);
});
