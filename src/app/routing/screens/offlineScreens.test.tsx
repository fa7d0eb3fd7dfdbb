import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { sampleRoute } from '@dev/fixtures/sampleRecords';
import { createMemoryServer, type MemoryServer } from '@dev/memory-server';
import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderApp } from '@test/renderApp';
import { FaultyNetwork } from '@test/sync/faultyNetwork';
import { addPackHandlers } from '@test/sync/packHandlers';
import { buildTestPlace } from '@test/sync/recordFactory';
import { failOperation } from '@test/sync/serverFailures';
import { PackManager } from '@/entities/offline-pack/model/packManager';
import { PackStore } from '@/entities/offline-pack/model/packStore';
import type { MapViewProps } from '@/shared/map';
import { getUserPath, type DeviceStorage } from '@/shared/storage';
import { createPutChange, openLocalStore } from '@/shared/sync';

const PACK_PAGE = { name: 'OfflinePack', params: { routeId: sampleRoute.id } } as const;
const MapComponent = jest.fn((_props: MapViewProps) => null);

let server: MemoryServer;
let storage: DeviceStorage;

beforeEach(() => {
  server = createMemoryServer({ premiumUntil: '2100-01-01T00:00:00Z' });
  server.records.saveRecord('route', sampleRoute);
  storage = { keyValueStore: AsyncStorage, fileStore: createMemoryFileStore() };
  MapComponent.mockClear();
});

function openPage(page: NonNullable<Parameters<typeof renderApp>[0]>['page']) {
  return renderApp({ server, page, services: { fileStore: storage.fileStore, MapComponent } });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function confirmDialog(title: string, buttonName: string) {
  const dialog = await screen.findByLabelText(title);
  await userEvent.press(within(dialog).getByRole('button', { name: buttonName }));
}

describe('a route without a pack', () => {
  it('shows the size before the download', async () => {
    addPackHandlers(server);

    await openPage(PACK_PAGE);

    expect(await screen.findByText('1.5 MB')).toBeOnTheScreen();
  });

  it('offers no download where there is no map data', async () => {
    await openPage(PACK_PAGE);

    expect(await screen.findByText(/No map data here/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download map' })).toBeDisabled();
  });

  it('completes a failed download on Retry', async () => {
    addPackHandlers(server);
    const restoreOperation = failOperation(server, 'POST /offline-packs', 500, 'internal_error');
    await openPage(PACK_PAGE);
    await pressButton('Download map');
    await screen.findByText(/The server had a problem/);
    restoreOperation();

    await pressButton('Retry');

    expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
  });
});

describe('a route with a pack', () => {
  const getPacksPath = () => getUserPath(server.records.user.id, 'packs-v1');
  const listPackIds = () => storage.fileStore.listNames(getPacksPath());
  const getShownTilePack = () => MapComponent.mock.lastCall?.[0].tilePack;

  beforeEach(async () => {
    addPackHandlers(server);
    const store = new PackStore(storage, server.records.user.id);
    const manager = new PackManager(store, new FaultyNetwork(server.adapter).connection, jest.fn());
    await manager.queueDownload(sampleRoute.id);
    await manager.resumeDownloads();
  });

  it('shows the stored tiles after premium has ended', async () => {
    server.records.user = { ...server.records.user, premiumUntil: '2020-01-01T00:00:00Z' };
    const [id] = await listPackIds();

    await openPage({ name: 'RouteDetail', params: { routeId: sampleRoute.id } });

    const pathTemplate = `${getPacksPath()}/${id}/{z}/{x}/{y}.png`;
    await waitFor(() =>
      expect(getShownTilePack()).toEqual({ id, pathTemplate, minZoom: 4, maxZoom: 15 })
    );
  });

  it('shows the online map instead of an outdated pack', async () => {
    server.records.saveRecord('route', { ...sampleRoute, version: 2 });

    await openPage(PACK_PAGE);

    await screen.findByText('Outdated');
    expect(getShownTilePack()).toBeNull();
  });

  it('shows an outdated pack while offline', async () => {
    server.records.saveRecord('route', { ...sampleRoute, version: 2 });

    await openPage(PACK_PAGE);
    server.isOnline = false;

    await waitFor(() => expect(getShownTilePack()).toMatchObject({ maxZoom: 15 }));
  });

  it('deletes the pack after a confirmation', async () => {
    await openPage(PACK_PAGE);

    await pressButton('Delete');
    await confirmDialog('Delete this offline map?', 'Delete');

    await screen.findByRole('button', { name: 'Download map' });
    expect(await listPackIds()).toEqual([]);
  });

  it('deletes the pack when another phone deletes the route', async () => {
    await openPage({ name: 'SyncQueue' });
    await screen.findByText('Connected');
    expect(await listPackIds()).toHaveLength(1);
    server.records.saveRecord('route', sampleRoute, true);

    await pressButton('Sync now');

    await waitFor(async () => expect(await listPackIds()).toEqual([]));
  });

  it('lists the pack with its size', async () => {
    await openPage({ name: 'OfflineStorage' });

    expect(await screen.findByText('1.2 MB · Downloaded')).toBeOnTheScreen();
  });

  it('deletes all packs after a confirmation', async () => {
    await openPage({ name: 'OfflineStorage' });

    await pressButton('Delete all maps');
    await confirmDialog('Delete all offline maps?', 'Delete');

    expect(await screen.findByText('No offline maps yet')).toBeOnTheScreen();
  });
});

describe('a queued change', () => {
  beforeEach(async () => {
    const store = await openLocalStore(storage, server.records.user);
    await store.saveChanges([createPutChange('place', buildTestPlace('Old well'))]);
  });

  it('is listed while offline', async () => {
    server.isOnline = false;

    await openPage({ name: 'SyncQueue' });

    await screen.findByText('You are offline');
    expect(screen.getByText('Old well')).toBeOnTheScreen();
    expect(screen.getByText(/^Place saved/)).toBeOnTheScreen();
  });

  it('is sent on Retry after a refusal', async () => {
    const restoreOperation = failOperation(server, 'PUT /places/:id', 403, 'premium_required');
    await openPage({ name: 'SyncQueue' });
    await screen.findByText('This needs Dustbook Premium.');
    restoreOperation();

    await pressButton('Retry');

    await waitFor(() => expect(server.records.listRecords('place')).toHaveLength(1));
  });

  it('can be discarded after a refusal', async () => {
    failOperation(server, 'PUT /places/:id', 400, 'invalid_request');
    await openPage({ name: 'SyncQueue' });

    await pressButton('Discard');
    await confirmDialog('Discard this change?', 'Discard');

    expect(await screen.findByText('No changes are waiting')).toBeOnTheScreen();
  });

  it('is sent after signing in again', async () => {
    const restoreOperation = failOperation(server, 'PUT /places/:id', 401, 'unauthorized');
    await openPage({ name: 'SyncQueue' });
    await pressButton('Sign in again');
    const signInButton = await screen.findByRole('button', { name: /^Sign in(?! again)/ });
    restoreOperation();

    await userEvent.press(signInButton);

    await waitFor(() => expect(server.records.listRecords('place')).toHaveLength(1));
  });
});
