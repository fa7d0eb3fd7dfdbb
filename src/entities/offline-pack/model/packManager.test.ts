import { sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer, type MemoryServer } from '@dev/memory-server';
import { FaultyNetwork } from '@test/sync/faultyNetwork';
import { FaultyStorage } from '@test/sync/faultyStorage';
import { addPackHandlers, TILE_COUNT } from '@test/sync/packHandlers';
import { failOperation } from '@test/sync/serverFailures';
import { OfflinePack } from '@/shared/api';
import { PackManager } from './packManager';
import { PackStore } from './packStore';
import { buildRoutePack, getPackStatus } from './routePack';

const PACKS_PATH = 'users/rider/packs-v1';
const TILES_OPERATION = 'GET /offline-packs/:id/tiles';

let server: MemoryServer;
let serverPacksById: Map<string, OfflinePack>;
let storage: FaultyStorage;
let network: FaultyNetwork;
let manager: PackManager;

function startApp() {
  storage.restartProcess();
  manager = new PackManager(new PackStore(storage, 'rider'), network.connection, jest.fn());
}

beforeEach(() => {
  server = createMemoryServer();
  server.records.saveRecord('route', sampleRoute);
  serverPacksById = addPackHandlers(server);
  storage = new FaultyStorage();
  network = new FaultyNetwork(server.adapter);
  startApp();
});

afterEach(() => jest.useRealTimers());

async function runDownload() {
  await manager.queueDownload(sampleRoute.id);
  await manager.resumeDownloads();
}

/** Stores the first batch of tiles and then loses the connection. */
async function runInterruptedDownload() {
  const listTiles = server.handlers[TILES_OPERATION];
  server.handlers[TILES_OPERATION] = (request) => {
    server.isOnline = false;
    return listTiles(request);
  };
  await runDownload();
  server.handlers[TILES_OPERATION] = listTiles;
  server.isOnline = true;
}

function runDuringTileRequest(runAction: () => Promise<void>) {
  const listTiles = server.handlers[TILES_OPERATION];
  server.handlers[TILES_OPERATION] = (request) => runAction().then(() => listTiles(request));
}

function overrideCreatedPack(fields: Partial<OfflinePack>) {
  const createPack = server.handlers['POST /offline-packs'];
  server.handlers['POST /offline-packs'] = (request) => ({
    ...OfflinePack.parse(createPack(request)),
    ...fields,
  });
}

function convertRouteAgain() {
  server.records.saveRecord('route', { ...sampleRoute, version: sampleRoute.version + 1 });
}

async function getPack() {
  const [state] = await manager.listPacks();
  return buildRoutePack(server.records.getRecord('route', sampleRoute.id), state);
}

const listPackDirectories = () => storage.fileStore.listNames(PACKS_PATH);

async function expectEveryTile() {
  const { completePack } = await getPack();
  for (let x = 0; x < TILE_COUNT; x++) {
    const path = `${PACKS_PATH}/${completePack?.id}/15/${x}/7.png`;
    expect(await storage.fileStore.readText(path)).toBe(`tile ${x}`);
  }
}

it('stores each tile at its z/x/y path', async () => {
  await runDownload();

  await expectEveryTile();
});

it("follows the server's rendering until the pack is ready", async () => {
  jest.useFakeTimers();
  overrideCreatedPack({ status: 'downloading', readyTileCount: 15 });
  await manager.queueDownload(sampleRoute.id);

  await jest.advanceTimersByTimeAsync(0);
  expect((await getPack()).download).toMatchObject({ status: 'rendering', fraction: 0.25 });

  await jest.advanceTimersByTimeAsync(500);
  expect(getPackStatus(await getPack())).toBe('ready');
});

it('reports a failed rendering', async () => {
  overrideCreatedPack({ status: 'error' });

  await runDownload();

  expect((await getPack()).download?.error).toMatchObject({ code: 'pack_render_failed' });
});

it('keeps the progress of an interrupted download', async () => {
  await runInterruptedDownload();

  expect((await getPack()).download).toMatchObject({ status: 'interrupted', storedBytes: 500_000 });
});

it('requests only the missing tiles after a restart', async () => {
  await runInterruptedDownload();
  startApp();
  const listTiles = jest.spyOn(server.handlers, TILES_OPERATION);

  await manager.resumeDownloads();

  expect(listTiles.mock.calls.map(([{ query }]) => query.cursor)).toEqual(['24', '49']);
});

it('completes after a kill between any two storage writes', async () => {
  for (let writeCount = 1; ; writeCount++) {
    storage = new FaultyStorage();
    startApp();
    storage.killAfterWrites(writeCount);
    await runDownload();
    if (!storage.isKilled) break;

    startApp();
    await manager.resumeDownloads();

    await expectEveryTile();
  }
});

it('reports a full disk', async () => {
  runDuringTileRequest(async () => void (storage.isFull = true));

  await runDownload();

  expect((await getPack()).download?.error).toMatchObject({ code: 'storage_write_failed' });
});

it('does not repeat a refused request by itself', async () => {
  failOperation(server, 'POST /offline-packs', 403, 'premium_required');
  await runDownload();

  await manager.resumeDownloads();

  expect(network.requestLines).toEqual(['POST /offline-packs']);
});

it('leaves nothing on the phone or the server after a cancellation', async () => {
  await runInterruptedDownload();
  runDuringTileRequest(() => manager.cancelDownload(sampleRoute.id));

  await manager.resumeDownloads();

  expect(await manager.listPacks()).toEqual([]);
  expect(await listPackDirectories()).toEqual([]);
  expect(serverPacksById.size).toBe(0);
});

it('stores no tile after it is closed', async () => {
  runDuringTileRequest(() => manager.closeManager());

  await runDownload();

  expect(await listPackDirectories()).toEqual([]);
});

it('deletes a pack without a connection', async () => {
  await runDownload();
  server.isOnline = false;

  await manager.deletePack(sampleRoute.id);

  expect(await listPackDirectories()).toEqual([]);
});

describe('when the route changes', () => {
  beforeEach(runDownload);

  it.each([{ version: 7 }, { outline: '_p~iF~ps|U' }])('is outdated after %j', async (changes) => {
    server.records.saveRecord('route', { ...sampleRoute, ...changes });

    expect(getPackStatus(await getPack())).toBe('outdated');
  });

  it('keeps the old tiles until an update is complete', async () => {
    convertRouteAgain();

    await runInterruptedDownload();

    await expectEveryTile();
  });

  it('deletes the old tiles after an update', async () => {
    convertRouteAgain();

    await runDownload();

    const [, newPackId] = serverPacksById.keys();
    expect(await listPackDirectories()).toEqual([newPackId]);
  });
});
