import { randomUUID } from 'node:crypto';
import type { MemoryServer } from '@dev/memory-server';
import {
  OfflinePackInput,
  type OfflinePack,
  type OfflinePackEstimate,
  type OfflinePackManifest,
  type OfflinePackTilePage,
} from '@/shared/api';

export const TILE_COUNT = 60;
const TILE_SIZE_BYTES = 20_000;

/** The tile with `x` has the content "tile x". */
const tiles = Array.from({ length: TILE_COUNT }, (_, index) => ({
  index,
  z: 15,
  x: index,
  y: 7,
  sizeBytes: TILE_SIZE_BYTES,
  pngBase64: btoa(`tile ${index}`),
}));

/** Serves a rendered pack of 1.2 MB for any route, with an estimate of 1.5 MB. */
export function addPackHandlers({ handlers, records }: MemoryServer) {
  const packsById = new Map<string, OfflinePack>();

  handlers['GET /routes/:id/offline-pack-estimate'] = ({ params }): OfflinePackEstimate => ({
    routeVersion: records.getRecord('route', params.id).version,
    coverage: 'full',
    tileCount: TILE_COUNT,
    estimatedSizeBytes: 1_500_000,
  });
  handlers['POST /offline-packs'] = ({ body }): OfflinePack => {
    const route = records.getRecord('route', OfflinePackInput.parse(body).routeId);
    const currentPack = [...packsById.values()].find(
      ({ routeId, routeVersion }) => routeId === route.id && routeVersion === route.version
    );
    const pack = currentPack ?? {
      id: randomUUID(),
      routeId: route.id,
      routeVersion: route.version,
      routeOutline: route.outline,
      isOutdated: false,
      bufferM: 2000,
      status: 'ready',
      tileCount: TILE_COUNT,
      readyTileCount: TILE_COUNT,
      sizeBytes: TILE_COUNT * TILE_SIZE_BYTES,
      createdAt: new Date().toISOString(),
    };
    packsById.set(pack.id, pack);
    return pack;
  };
  handlers['GET /offline-packs/:id'] = ({ params }) => packsById.get(params.id);
  handlers['DELETE /offline-packs/:id'] = ({ params }) => void packsById.delete(params.id);
  handlers['GET /offline-packs/:id/manifest'] = (): OfflinePackManifest => ({
    minZoom: 4,
    maxZoom: 15,
    tiles,
  });
  handlers['GET /offline-packs/:id/tiles'] = ({ query }): OfflinePackTilePage => {
    const startIndex = Number(query.cursor ?? -1) + 1;
    const endIndex = startIndex + Number(query.limit);
    const nextCursor = endIndex < TILE_COUNT ? String(endIndex - 1) : null;
    return { items: tiles.slice(startIndex, endIndex), nextCursor };
  };
  return packsById;
}
