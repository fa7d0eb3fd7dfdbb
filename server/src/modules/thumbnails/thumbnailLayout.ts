import {
  computeBounds,
  normalizeSignedDeg,
  toRadians,
  type Position,
} from '@dustbook/core/geometry';
import type { RouteSegment, Surface } from '@dustbook/core/route';
import { simplifyLine } from '../../common/lineSimplification';
import { getMetersPerPixel, projectPosition } from '../map-data/webMercator';
import type { MapOverlay, Pixel, Viewport } from '../tiles/mapScene';

export interface ThumbnailContent {
  /** One position is a place. Without positions the image is blank. */
  geometry: readonly Position[];
  /** Without segments, the geometry is one plain line. */
  segments?: readonly RouteSegment[];
}

/** Larger than the card of 358 × 150 points, so that labels and ways appear finer than on the map. */
const VIEWPORT_SIZE = { widthPx: 430, heightPx: 180 };
const HORIZONTAL_PADDING_PX = 44;
const VERTICAL_PADDING_PX = 22;
const MAX_ZOOM = 14;
const SIMPLIFICATION_TOLERANCE_PX = 0.25;
const END_DOT_RADIUS_PX = 5.5;
const PLACE_DOT_RADIUS_PX = 9;

const ACCENT_COLOR = '#D43F0D';
const DARK_COLOR = '#222222';
const START_COLOR = '#0B6E63';
const SURFACE_COLORS: Record<Surface, string> = {
  paved: DARK_COLOR,
  track: ACCENT_COLOR,
  trail: ACCENT_COLOR,
  off_piste: ACCENT_COLOR,
  unknown: '#6A6A6A',
};

function fitViewport(geometry: readonly Position[]): Viewport {
  const { south, west, north, east } = computeBounds(geometry);
  const southWest = projectPosition({ lat: south, lon: west });
  const northEast = projectPosition({ lat: north, lon: east });
  const metersPerPixel = Math.max(
    (northEast.x - southWest.x) / (VIEWPORT_SIZE.widthPx - 2 * HORIZONTAL_PADDING_PX),
    (northEast.y - southWest.y) / (VIEWPORT_SIZE.heightPx - 2 * VERTICAL_PADDING_PX),
    getMetersPerPixel(MAX_ZOOM)
  );
  return {
    ...VIEWPORT_SIZE,
    westM: (southWest.x + northEast.x - VIEWPORT_SIZE.widthPx * metersPerPixel) / 2,
    northM: (southWest.y + northEast.y + VIEWPORT_SIZE.heightPx * metersPerPixel) / 2,
    zoom: Math.log2(getMetersPerPixel(0) / metersPerPixel),
  };
}

/** Longitudes are unwrapped around `firstLon`, as in `computeBounds`. */
function projectToPixel({ lat, lon }: Position, firstLon: number, viewport: Viewport): Pixel {
  const metersPerPixel = getMetersPerPixel(viewport.zoom);
  const { x, y } = projectPosition({ lat, lon: firstLon + normalizeSignedDeg(lon - firstLon) });
  return { x: (x - viewport.westM) / metersPerPixel, y: (viewport.northM - y) / metersPerPixel };
}

function buildOverlay(
  geometry: readonly Position[],
  segments: readonly RouteSegment[],
  viewport: Viewport
): MapOverlay {
  const start = geometry[0];
  const getPixel = (position: Position): Pixel => projectToPixel(position, start.lon, viewport);
  const lastIndex = geometry.length - 1;
  if (lastIndex === 0) {
    return {
      lines: [],
      dots: [{ ...getPixel(start), color: ACCENT_COLOR, radiusPx: PLACE_DOT_RADIUS_PX }],
    };
  }
  const groundMetersPerPixel = getMetersPerPixel(viewport.zoom) * Math.cos(toRadians(start.lat));
  const toleranceM = SIMPLIFICATION_TOLERANCE_PX * groundMetersPerPixel;
  const plainLine = { fromIdx: 0, toIdx: lastIndex, surface: 'unknown' as const };
  return {
    lines: (segments.length > 0 ? segments : [plainLine]).map(({ fromIdx, toIdx, surface }) => ({
      points: simplifyLine(geometry.slice(fromIdx, toIdx + 1), toleranceM).map(getPixel),
      color: SURFACE_COLORS[surface],
      isDashed: surface === 'off_piste',
    })),
    dots: [
      { ...getPixel(geometry[lastIndex]), color: DARK_COLOR, radiusPx: END_DOT_RADIUS_PX },
      { ...getPixel(start), color: START_COLOR, radiusPx: END_DOT_RADIUS_PX },
    ],
  };
}

export function layOutThumbnail({ geometry, segments = [] }: ThumbnailContent): {
  viewport: Viewport;
  overlay: MapOverlay;
} {
  if (geometry.length === 0) {
    const openSea = { lat: 0, lon: 0 };
    return { viewport: fitViewport([openSea]), overlay: { lines: [], dots: [] } };
  }
  const viewport = fitViewport(geometry);
  return { viewport, overlay: buildOverlay(geometry, segments, viewport) };
}
