import type { Position } from '@dustbook/core/geometry';
import { PACK_BUFFER_M } from '@dustbook/core/offline-pack';
import type { Database, Queryable } from '../../common/database/database';
import { ConflictError, NotFoundError } from '../../common/errors';
import { createPage, type Page } from '../../common/pagination';
import { runWithOwnerLock } from '../../common/sync/ownerLock';
import { findRouteVersionWithoutNotes } from '../route-versions/repository';
import { listCoveredTiles, type TileCoordinates } from '../tiles/repository';
import { getMapRevision } from '../tiles/service';
import { insertPackTiles, listManifestEntries, listTileImages } from './packTileRepository';
import { enqueuePackJob } from './renderPackJob';
import {
  findPack,
  findPackableRoute,
  findReusablePack,
  replacePack,
  type PackableRoute,
  type PackSource,
} from './repository';
import type {
  OfflinePack,
  OfflinePackEstimate,
  OfflinePackManifest,
  PackTile,
  TileBatchQuery,
} from './schemas';
import { listBufferTiles, MAX_PACK_ZOOM, MIN_PACK_ZOOM } from './tileCover';

/** The mean in Andorra, which is densely mapped. Desert tiles are smaller. */
const ESTIMATED_TILE_SIZE_BYTES = 10_000;

async function getPackableRoute(
  database: Queryable,
  userId: string,
  routeId: string
): Promise<PackableRoute> {
  const route = await findPackableRoute(database, userId, routeId);
  if (!route) throw new NotFoundError('Route', routeId);
  if (route.roadbookOnly)
    throw new ConflictError('roadbook_only', `Route ${routeId} has no line to make a pack for`);
  return route;
}

async function getRouteLine(database: Queryable, route: PackableRoute): Promise<Position[]> {
  const routeVersion = await findRouteVersionWithoutNotes(database, route);
  if (!routeVersion) throw new NotFoundError('Route', route.routeId);
  return routeVersion.geometry;
}

/** Returns no tile when only overview tiles, which reach far beyond the buffer, have map data. */
async function listPackTiles(database: Queryable, line: Position[]): Promise<TileCoordinates[]> {
  const tiles = await listCoveredTiles(database, listBufferTiles(line, PACK_BUFFER_M));
  return tiles.some(({ z }) => z === MAX_PACK_ZOOM) ? tiles : [];
}

export async function estimatePack(
  database: Database,
  ownerId: string,
  routeId: string
): Promise<OfflinePackEstimate> {
  const route = await getPackableRoute(database, ownerId, routeId);
  const line = await getRouteLine(database, route);
  const packTiles = await listPackTiles(database, line);
  const lineTiles = listBufferTiles(line, 0);
  const coveredLineTiles = await listCoveredTiles(database, lineTiles);
  const lineCoverage = coveredLineTiles.length === lineTiles.length ? 'full' : 'partial';
  return {
    routeVersion: route.version,
    coverage: packTiles.length === 0 ? 'none' : lineCoverage,
    tileCount: packTiles.length,
    estimatedSizeBytes: packTiles.length * ESTIMATED_TILE_SIZE_BYTES,
  };
}

export async function getPack(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<OfflinePack> {
  const pack = await findPack(database, ownerId, id);
  if (!pack) throw new NotFoundError('Offline pack', id);
  return pack;
}

/** Returns the route's pack while it is current. Replaces one that is outdated or has failed. */
export function createPack(
  database: Database,
  ownerId: string,
  routeId: string
): Promise<OfflinePack> {
  return runWithOwnerLock(database, ownerId, async (transaction) => {
    const route = await getPackableRoute(transaction, ownerId, routeId);
    const source: PackSource = {
      routeId,
      routeVersion: route.version,
      routeOutline: route.outline,
      mapRevision: await getMapRevision(transaction),
      bufferM: PACK_BUFFER_M,
    };
    const reusablePack = await findReusablePack(transaction, ownerId, source);
    if (reusablePack) return reusablePack;

    const tiles = await listPackTiles(transaction, await getRouteLine(transaction, route));
    if (tiles.length === 0)
      throw new ConflictError('no_map_data', `Route ${routeId} is outside the imported map data`);
    const packId = await replacePack(transaction, ownerId, source);
    await insertPackTiles(transaction, packId, tiles);
    await enqueuePackJob(transaction, { packId, ownerId });
    return getPack(transaction, ownerId, packId);
  });
}

async function requireReadyPack(
  database: Database,
  ownerId: string,
  id: string
): Promise<OfflinePack> {
  const pack = await getPack(database, ownerId, id);
  if (pack.status !== 'ready')
    throw new ConflictError('pack_not_ready', `Offline pack ${id} has status=${pack.status}`);
  return pack;
}

export async function getPackManifest(
  database: Database,
  ownerId: string,
  id: string
): Promise<OfflinePackManifest> {
  await requireReadyPack(database, ownerId, id);
  const tiles = await listManifestEntries(database, id);
  if (tiles.length === 0) throw new NotFoundError('Offline pack', id);
  return { minZoom: MIN_PACK_ZOOM, maxZoom: MAX_PACK_ZOOM, tiles };
}

export async function getTileBatch(
  database: Database,
  ownerId: string,
  id: string,
  { cursor, limit }: TileBatchQuery
): Promise<Page<PackTile>> {
  const { tileCount } = await requireReadyPack(database, ownerId, id);
  const firstIndex = cursor === undefined ? 0 : Number(cursor) + 1;
  const rows = await listTileImages(database, id, firstIndex, limit + 1);
  // A pack that was deleted between the two queries must not look like a finished download.
  if (rows.length === 0 && firstIndex < tileCount) throw new NotFoundError('Offline pack', id);
  const tiles = rows.map(({ image, ...entry }) => ({
    ...entry,
    pngBase64: image.toString('base64'),
  }));
  return createPage(tiles, limit, ({ index }) => String(index));
}
