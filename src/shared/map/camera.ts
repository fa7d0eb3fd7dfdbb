import {
  getBoundsCenter,
  normalizeSignedDeg,
  toDegrees,
  toRadians,
  type PlanePoint,
  type Position,
} from '@dustbook/core/geometry';
import type { MapCamera, MapInsets } from './mapViewProps';

const TILE_SIZE = 256;
const MAX_FIT_ZOOM = 16;
const MAX_MERCATOR_LAT = 85;
/** The fraction of the uncovered area that fitted bounds fill. */
const FIT_FRACTION = 0.8;

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

export interface ViewSize {
  width: number;
  height: number;
}

/** `center` is at the centre of the uncovered area. */
export interface CameraPosition {
  center: Position;
  zoom: number;
}

interface ScreenProjection {
  toScreen: (position: Position) => PlanePoint;
  toPosition: (point: PlanePoint) => Position;
}

/** Returns the Web Mercator ordinate, in the scale of degrees of longitude. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat));
  return toDegrees(Math.asinh(Math.tan(toRadians(clampedLat))));
}

function unprojectLatitude(ordinate: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(ordinate))));
}

export function computeZoom(pixelsPerDegree: number): number {
  return Math.log2((pixelsPerDegree * 360) / TILE_SIZE);
}

export function resolveCamera(
  camera: MapCamera,
  size: ViewSize,
  insets: MapInsets
): CameraPosition {
  if ('center' in camera) return camera;
  const { south, west, north, east } = camera.bounds;
  const [southOrdinate, northOrdinate] = [projectLatitude(south), projectLatitude(north)];
  const uncoveredHeight = Math.max(1, size.height - insets.top - insets.bottom);
  const pixelsPerDegree =
    FIT_FRACTION *
    Math.min(size.width / (east - west), uncoveredHeight / (northOrdinate - southOrdinate));
  return {
    center: {
      lat: unprojectLatitude((southOrdinate + northOrdinate) / 2),
      lon: getBoundsCenter(camera.bounds).lon,
    },
    zoom: Math.min(MAX_FIT_ZOOM, computeZoom(pixelsPerDegree)),
  };
}

export function createScreenProjection(
  { center, zoom }: CameraPosition,
  size: ViewSize,
  insets: MapInsets
): ScreenProjection {
  const pixelsPerDegree = (TILE_SIZE * 2 ** zoom) / 360;
  const centerX = size.width / 2;
  const centerY = (size.height + insets.top - insets.bottom) / 2;
  const centerOrdinate = projectLatitude(center.lat);
  return {
    toScreen: ({ lat, lon }) => ({
      x: centerX + normalizeSignedDeg(lon - center.lon) * pixelsPerDegree,
      y: centerY - (projectLatitude(lat) - centerOrdinate) * pixelsPerDegree,
    }),
    toPosition: ({ x, y }) => ({
      lat: unprojectLatitude(centerOrdinate - (y - centerY) / pixelsPerDegree),
      lon: normalizeSignedDeg(center.lon + (x - centerX) / pixelsPerDegree),
    }),
  };
}
