import { toRadians, type PlanePoint, type Position } from '@dustbook/core/geometry';

const EQUATORIAL_RADIUS_M = 6_378_137;
const MAX_LATITUDE_DEG = 85.05;

export const WORLD_WIDTH_M = 2 * Math.PI * EQUATORIAL_RADIUS_M;
export const TILE_SIZE_PX = 256;

export function getMetersPerPixel(zoom: number): number {
  return WORLD_WIDTH_M / TILE_SIZE_PX / 2 ** zoom;
}

export function clampLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat));
}

/** Returns EPSG:3857 coordinates. A longitude beyond ±180 gives an `x` beyond the world's edge. */
export function projectPosition({ lat, lon }: Position): PlanePoint {
  return {
    x: EQUATORIAL_RADIUS_M * toRadians(lon),
    y: EQUATORIAL_RADIUS_M * Math.asinh(Math.tan(toRadians(clampLatitude(lat)))),
  };
}
