import {
  getPositionAtDistance,
  measurePath,
  toRadians,
  type Position,
} from '@dustbook/core/geometry';
import { MAX_PACK_TILE_COUNT } from '@dustbook/core/limits';
import { pointToTileFraction } from '@mapbox/tilebelt';
import { ConflictError } from '../../common/errors';
import { clampLatitude, WORLD_WIDTH_M } from '../map-data/webMercator';
import type { TileCoordinates } from '../tiles/repository';

export const MIN_PACK_ZOOM = 4;
export const MAX_PACK_ZOOM = 15;

const GRID_SIZE = 2 ** MAX_PACK_ZOOM;
const SAMPLE_SPACING_M = 200;

type TileSet = Map<number, TileCoordinates>;

/** Also adds the tile's ancestors. */
function addTile(tiles: TileSet, z: number, x: number, y: number): void {
  const key = (z * GRID_SIZE + x) * GRID_SIZE + y;
  if (z < MIN_PACK_ZOOM || tiles.has(key)) return;
  if (tiles.size === MAX_PACK_TILE_COUNT) {
    throw new ConflictError(
      'pack_too_large',
      `The route's buffer exceeds maxTileCount=${MAX_PACK_TILE_COUNT}`,
      { maxTileCount: MAX_PACK_TILE_COUNT }
    );
  }
  tiles.set(key, { z, x, y });
  addTile(tiles, z - 1, Math.floor(x / 2), Math.floor(y / 2));
}

function addCircle(tiles: TileSet, center: Position, radiusM: number): void {
  const lat = clampLatitude(center.lat);
  const [centerX, centerY] = pointToTileFraction(center.lon, lat, MAX_PACK_ZOOM);
  const tileSizeM = (WORLD_WIDTH_M / GRID_SIZE) * Math.cos(toRadians(lat));
  const radius = radiusM / tileSizeM;
  const minY = Math.max(0, Math.floor(centerY - radius));
  const maxY = Math.min(GRID_SIZE - 1, centerY + radius);
  for (let x = Math.floor(centerX - radius); x <= centerX + radius; x++) {
    for (let y = minY; y <= maxY; y++) {
      const xDistance = Math.max(x - centerX, 0, centerX - (x + 1));
      const yDistance = Math.max(y - centerY, 0, centerY - (y + 1));
      if (xDistance ** 2 + yDistance ** 2 <= radius ** 2) {
        addTile(tiles, MAX_PACK_ZOOM, (x + GRID_SIZE) % GRID_SIZE, y);
      }
    }
  }
}

/** Returns the tiles of all pack zooms that lie within `bufferM` of the line. */
export function listBufferTiles(line: readonly Position[], bufferM: number): TileCoordinates[] {
  const path = measurePath(line);
  const tiles: TileSet = new Map();
  // Each point of the line is within half the spacing of a sample.
  const radiusM = bufferM + SAMPLE_SPACING_M / 2;
  for (let distM = 0; distM < path.lengthM + SAMPLE_SPACING_M; distM += SAMPLE_SPACING_M) {
    addCircle(tiles, getPositionAtDistance(path, distM), radiusM);
  }
  return [...tiles.values()];
}
