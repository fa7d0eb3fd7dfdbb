import {
  getBoundsCenter,
  METERS_PER_DEGREE,
  normalizeSignedDeg,
  toDegrees,
  toRadians,
  type PlanePoint,
  type Position,
} from '@dustbook/core/geometry';
import type { MapCamera, MapInsets, MapViewport } from './mapViewProps';

const TILE_SIZE = 256;
const MAX_FIT_ZOOM = 16;
const MAX_MERCATOR_LAT = 85;
/** The fraction of the uncovered area that fitted bounds fill. */
const FIT_FRACTION = 0.8;

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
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

export interface ScreenProjection {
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

function computePixelsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

export function computeMetersPerPixel(lat: number, zoom: number): number {
  return (METERS_PER_DEGREE * Math.cos(toRadians(lat))) / computePixelsPerDegree(zoom);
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
  const pixelsPerDegree = computePixelsPerDegree(zoom);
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

/** Returns a projection whose origin is the centre of `camera`. */
export function createCenteredProjection(camera: CameraPosition): ScreenProjection {
  return createScreenProjection(camera, { width: 0, height: 0 }, NO_INSETS);
}

/** Returns the camera after the content of the map has moved by `offset` pixels. */
export function panCamera(camera: CameraPosition, offset: PlanePoint): CameraPosition {
  const center = createCenteredProjection(camera).toPosition({ x: -offset.x, y: -offset.y });
  return { center, zoom: camera.zoom };
}

/** Magnifies by `scale`, and keeps the position under `focalPoint` where it is on the screen. */
export function zoomCamera(
  camera: CameraPosition,
  scale: number,
  focalPoint: PlanePoint,
  size: ViewSize,
  insets: MapInsets
): CameraPosition {
  const focalPosition = createScreenProjection(camera, size, insets).toPosition(focalPoint);
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + Math.log2(scale)));
  const zoomedCamera = { center: camera.center, zoom };
  const { x, y } = createScreenProjection(zoomedCamera, size, insets).toScreen(focalPosition);
  return panCamera(zoomedCamera, { x: focalPoint.x - x, y: focalPoint.y - y });
}

/** The bounds are those of the uncovered area. */
export function computeViewport(
  camera: CameraPosition,
  size: ViewSize,
  insets: MapInsets
): MapViewport {
  const { toPosition } = createScreenProjection(camera, size, insets);
  const lonSpanDeg = size.width / computePixelsPerDegree(camera.zoom);
  return {
    bounds: {
      south: toPosition({ x: 0, y: size.height - insets.bottom }).lat,
      north: toPosition({ x: 0, y: insets.top }).lat,
      west: camera.center.lon - lonSpanDeg / 2,
      east: camera.center.lon + lonSpanDeg / 2,
    },
    zoom: camera.zoom,
  };
}
