import type { Database, Queryable } from '../../common/database/database';
import { findDatasetId } from '../map-data/repository';
import { TILE_SIZE_PX, WORLD_WIDTH_M } from '../map-data/webMercator';
import { renderMapImage } from './mapRenderer';
import { STYLE_VERSION } from './mapStyle';
import {
  findCachedTile,
  insertCachedTile,
  type CachedTile,
  type TileCoordinates,
} from './repository';

export const MAP_IMAGE_CONTENT_TYPE = 'image/png';

/** Returns a cache key that changes with each import and each style version. */
export async function getMapRevision(database: Queryable): Promise<string> {
  return `${(await findDatasetId(database)) ?? 'empty'}/${STYLE_VERSION}`;
}

function renderTile(database: Database, { z, x, y }: TileCoordinates): Promise<Buffer> {
  return renderMapImage(database, {
    viewport: {
      westM: (x / 2 ** z - 0.5) * WORLD_WIDTH_M,
      northM: (0.5 - y / 2 ** z) * WORLD_WIDTH_M,
      widthPx: TILE_SIZE_PX,
      heightPx: TILE_SIZE_PX,
      zoom: z,
    },
    pixelRatio: 1,
    detailZoom: z,
    overlay: null,
  });
}

/** Returns the tile from the cache, after rendering it if it is missing. */
export async function getTile(
  database: Database,
  mapRevision: string,
  coordinates: TileCoordinates
): Promise<CachedTile> {
  const cachedTile = await findCachedTile(database, mapRevision, coordinates);
  if (cachedTile) return cachedTile;
  const image = await renderTile(database, coordinates);
  return insertCachedTile(database, mapRevision, coordinates, image);
}
