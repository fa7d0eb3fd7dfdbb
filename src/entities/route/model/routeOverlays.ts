import type { RouteSegment, RouteVersion, Surface } from '@/shared/api';
import { mapColors } from '@/shared/config';
import { i18n } from '@/shared/i18n';
import { simplifyLineInSteps } from '@/shared/lib/lines';
import { completeSteps, type Steps } from '@/shared/lib/steps';
import {
  createCasedLinesInSteps,
  createCasingLine,
  createEndMarkers,
  getDisplayToleranceM,
  LINE_WIDTH,
  type MapLine,
  type MapMarker,
} from '@/shared/map';

/** More markers than this hide the line, and each is a native view. */
const MAX_WAYPOINT_MARKER_COUNT = 20;

const SURFACE_LINE_STYLES: Record<Surface, Pick<MapLine, 'color' | 'isDashed'>> = {
  paved: { color: mapColors.text },
  track: { color: mapColors.accent },
  trail: { color: mapColors.trail },
  off_piste: { color: mapColors.accent, isDashed: true },
  unknown: { color: mapColors.secondary },
};

/** Returns a casing for the whole route, followed by one line per surface segment. */
export function* createRouteLinesInSteps(
  geometry: RouteVersion['geometry'],
  segments: RouteSegment[]
): Steps<MapLine[]> {
  if (segments.length === 0)
    return yield* createCasedLinesInSteps('route', geometry, mapColors.accent);
  const toleranceM = getDisplayToleranceM(geometry.length);
  const surfaceLines: MapLine[] = [];
  for (const { fromIdx, toIdx, surface } of segments) {
    surfaceLines.push({
      id: `route-${fromIdx}`,
      positions: yield* simplifyLineInSteps(geometry.slice(fromIdx, toIdx + 1), toleranceM),
      width: LINE_WIDTH,
      ...SURFACE_LINE_STYLES[surface],
    });
  }
  return [
    createCasingLine(
      'route',
      surfaceLines.flatMap(({ positions }) => positions)
    ),
    ...surfaceLines,
  ];
}

/** Use it only for a short line, since it does not pause. */
export function createRouteLines(
  geometry: RouteVersion['geometry'],
  segments: RouteSegment[]
): MapLine[] {
  return completeSteps(createRouteLinesInSteps(geometry, segments));
}

export function createRouteMarkers({
  geometry,
  waypoints,
}: Pick<RouteVersion, 'geometry' | 'waypoints'>): MapMarker[] {
  const step = Math.ceil(waypoints.length / MAX_WAYPOINT_MARKER_COUNT);
  const waypointMarkers = waypoints
    .filter(({ order }) => order % step === 0)
    .map(({ id, lat, lon, order }): MapMarker => ({
      id,
      kind: 'waypoint',
      position: { lat, lon },
      text: String(order),
      accessibilityLabel: i18n.t('common.map.waypoint', { number: order }),
    }));
  return [...createEndMarkers(geometry), ...waypointMarkers];
}
