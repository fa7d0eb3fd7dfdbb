import {
  createOfflinePack,
  getOfflinePack,
  getOfflinePackManifest,
  listOfflinePackTiles,
  type RequestOptions,
} from '@/shared/api';
import { NEW_DOWNLOAD, type PackRow, type PackStore } from './packStore';

const RENDER_POLL_INTERVAL_MS = 500;
/** About 300 kB, which a weak connection transfers within `BATCH_TIMEOUT_MS`. */
const BATCH_TILE_COUNT = 25;
const BATCH_TIMEOUT_MS = 90_000;

class PackRenderError extends Error {
  readonly code = 'pack_render_failed';
}

function waitForNextPoll(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_POLL_INTERVAL_MS));
}

/** Runs the download of `row` from where it stopped, and stores the progress after each step. */
export async function downloadPack(
  store: PackStore,
  { routeId, completePack, download }: PackRow,
  options: RequestOptions
): Promise<void> {
  let serverPack = await createOfflinePack({ routeId }, options);
  if (serverPack.id === completePack?.id) return store.updateRow(routeId, { download: null });

  // The server makes a new pack when the route or the map data has changed.
  let { storedTileCount, storedBytes } =
    download?.serverPack?.id === serverPack.id ? download : NEW_DOWNLOAD;
  const saveProgress = (): Promise<void> =>
    store.updateRow(routeId, { download: { serverPack, storedTileCount, storedBytes } });
  await saveProgress();

  while (serverPack.status !== 'ready') {
    if (serverPack.status === 'error')
      throw new PackRenderError(`The server failed to render pack ${serverPack.id}`);
    await waitForNextPoll();
    serverPack = await getOfflinePack(serverPack.id, options);
    await saveProgress();
  }

  const batchOptions = { ...options, timeoutMs: BATCH_TIMEOUT_MS };
  while (storedTileCount < serverPack.tileCount) {
    const cursor = storedTileCount === 0 ? undefined : String(storedTileCount - 1);
    const query = { cursor, limit: BATCH_TILE_COUNT };
    const { items: tiles } = await listOfflinePackTiles(serverPack.id, query, batchOptions);
    await store.writeTiles(serverPack.id, tiles);
    storedTileCount += tiles.length;
    storedBytes += tiles.reduce((sum, tile) => sum + tile.sizeBytes, 0);
    await saveProgress();
  }

  const { minZoom, maxZoom } = await getOfflinePackManifest(serverPack.id, batchOptions);
  await store.updateRow(routeId, {
    completePack: { ...serverPack, minZoom, maxZoom },
    download: null,
  });
}
