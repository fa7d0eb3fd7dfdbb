import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadDemoRegion } from '../../../dev/demoRegion/demoRegion';
import { toPosition } from '../../../dev/demoRegion/shapes';
import { runWithLostConnection } from '../../../test/databaseLocks';
import { convertRoute, createDraftRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { buildTrackPoints, createTrack } from '../../../test/trackFactory';
import { purgeUnusedTiles } from './packTileRepository';
import { failAbandonedPacks } from './repository';
import type { PackTile } from './schemas';

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));

const start = toPosition([10, 8]);
const COVERED_LINE = buildTrackPoints({ start });
const PARTLY_COVERED_LINE = buildTrackPoints({ start, bearingDeg: 0, spacingM: 2000 });
const UNCOVERED_LINE = buildTrackPoints();

beforeAll(() => loadDemoRegion(server.getContext().database));

async function createRoute(points = COVERED_LINE) {
  const user = await server.createUser({ isPremium: true });
  return { user, routeId: (await createDraftRoute(user, { points })).id };
}

async function fetchJson(user: TestUser, url: string) {
  return (await user.api.get(url).expect(200)).body;
}

async function requestPack(user: TestUser, routeId: string) {
  return (await user.api.post('/offline-packs').send({ routeId }).expect(200)).body;
}

async function createQueuedPack(points = COVERED_LINE) {
  const { user, routeId } = await createRoute(points);
  const pack = await requestPack(user, routeId);
  return { user, routeId, pack, url: `/offline-packs/${pack.id}` };
}

async function createReadyPack(points = COVERED_LINE) {
  const queued = await createQueuedPack(points);
  await server.runJobs();
  return { ...queued, pack: await fetchJson(queued.user, queued.url) };
}

describe('estimate', () => {
  it.each([
    ['full', COVERED_LINE],
    ['partial', PARTLY_COVERED_LINE],
    ['none', UNCOVERED_LINE],
  ])('reports the coverage %s', async (coverage, points) => {
    const { user, routeId } = await createRoute(points);

    expect(await fetchJson(user, `/routes/${routeId}/offline-pack-estimate`)).toMatchObject({
      coverage,
    });
  });

  it('has the tile count of the pack', async () => {
    const { user, routeId, pack } = await createQueuedPack();

    const estimate = await fetchJson(user, `/routes/${routeId}/offline-pack-estimate`);

    expect(estimate.tileCount).toBe(pack.tileCount);
  });
});

describe('creation', () => {
  it('queues a pack', async () => {
    const { pack, routeId } = await createQueuedPack();

    expect(pack).toMatchObject({ routeId, bufferM: 2000, status: 'queued', isOutdated: false });
  });

  it('renders each tile of a pack that takes several jobs', async () => {
    const corners = [
      [0, 2],
      [20, 2],
      [20, 7],
      [0, 7],
      [0, 12],
      [20, 12],
    ] as const;

    const { pack } = await createReadyPack(
      corners.map((corner) => ({ ...toPosition(corner), ele: null, t: null }))
    );

    expect(pack.tileCount).toBeGreaterThan(400);
    expect(pack).toMatchObject({ status: 'ready', readyTileCount: pack.tileCount });
  });

  it('returns the same pack for a repeated request', async () => {
    const { user, routeId, pack } = await createQueuedPack();

    expect(await requestPack(user, routeId)).toEqual(pack);
  });

  it('refuses a route without map data', async () => {
    const { user, routeId } = await createRoute(UNCOVERED_LINE);

    const { body } = await user.api.post('/offline-packs').send({ routeId }).expect(409);

    expect(body.error.code).toBe('no_map_data');
  });

  it('finishes a pack whose job lost its database connection', async () => {
    const { user, url } = await createQueuedPack();
    await runWithLostConnection(server.getContext().database, 'osm.dataset', server.runJobs);

    await server.retryJobs();

    expect(await fetchJson(user, url)).toMatchObject({ status: 'ready' });
  });

  it('replaces a pack whose job was lost', async () => {
    const { user, routeId, pack } = await createQueuedPack();
    const { database } = server.getContext();
    await database.query('SELECT graphile_worker.remove_job($1)', [pack.id]);

    await failAbandonedPacks(database);

    expect((await requestPack(user, routeId)).id).not.toBe(pack.id);
  });
});

describe('isOutdated', () => {
  it('is true after a conversion', async () => {
    const { user, routeId, url } = await createQueuedPack();

    await convertRoute(server, user, routeId);

    expect(await fetchJson(user, url)).toMatchObject({ routeVersion: 0, isOutdated: true });
  });

  it("is true after a change of a draft's line", async () => {
    const { user, routeId, url } = await createQueuedPack();

    await user.api
      .put(`/routes/${routeId}`)
      .send({ name: 'Moved', trackId: await createTrack(user) })
      .expect(204);

    expect(await fetchJson(user, url)).toMatchObject({ isOutdated: true });
  });
});

describe('download', () => {
  it('delivers the tiles of the manifest', async () => {
    const { user, url } = await createReadyPack();
    const manifest = await fetchJson(user, `${url}/manifest`);

    const { items } = await fetchJson(user, `${url}/tiles?limit=200`);

    const entries = items.map(({ pngBase64, ...entry }: PackTile) => ({
      ...entry,
      sizeBytes: Buffer.from(pngBase64, 'base64').length,
    }));
    expect(entries).toEqual(manifest.tiles);
  });

  it('resumes after the cursor', async () => {
    const { user, url } = await createReadyPack();
    const { nextCursor } = await fetchJson(user, `${url}/tiles?limit=2`);

    const { items } = await fetchJson(user, `${url}/tiles?limit=2&cursor=${nextCursor}`);

    expect(items).toMatchObject([{ index: 2 }, { index: 3 }]);
  });

  it('works after a purge of the tile cache', async () => {
    const { user, url } = await createReadyPack();

    await purgeUnusedTiles(server.getContext().database, 0);

    const { items } = await fetchJson(user, `${url}/tiles`);
    expect(await sharp(Buffer.from(items[0].pngBase64, 'base64')).metadata()).toMatchObject({
      width: 256,
    });
  });

  it('is refused before the pack is ready', async () => {
    const { user, url } = await createQueuedPack();

    await user.api.get(`${url}/tiles`).expect(409);
  });
});

describe('deletion', () => {
  it('cancels a queued pack', async () => {
    const { user, url } = await createQueuedPack();

    await user.api.delete(url).expect(204);
    await server.runJobs();

    expect((await fetchJson(user, '/offline-packs')).items).toEqual([]);
  });

  it('follows that of the route', async () => {
    const { user, routeId, url } = await createReadyPack();

    await user.api.delete(`/routes/${routeId}`).expect(204);

    await user.api.get(url).expect(404);
  });
});

describe('access', () => {
  it('refuses new packs and downloads after premium ends', async () => {
    const { user, routeId, url } = await createReadyPack();

    await server
      .getContext()
      .database.query('UPDATE users SET premium_until = NULL WHERE id = $1', [user.id]);

    await user.api.post('/offline-packs').send({ routeId }).expect(403);
    await user.api.get(`${url}/manifest`).expect(403);
    await user.api.get(`${url}/tiles`).expect(403);
  });

  it("refuses a pack for another user's route", async () => {
    const { routeId } = await createQueuedPack();
    const { api } = await server.createUser({ isPremium: true });

    await api.post('/offline-packs').send({ routeId }).expect(404);
  });
});
