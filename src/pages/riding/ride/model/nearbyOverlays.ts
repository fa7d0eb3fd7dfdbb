import { normalizeSignedDeg, type Position } from '@dustbook/core/geometry';
import type { RiddenRoute } from '@/entities/ride';
import { createRouteLinesInSteps, createRouteMarkers } from '@/entities/route';
import type { RouteSegment } from '@/shared/api';
import type { Steps } from '@/shared/lib/steps';
import type { MapLine, MapMarker } from '@/shared/map';

/** The rider is at most half a tile from the centre, which leaves 640 points of map on each side. */
const AREA_RADIUS_TILES = 3;

type MappedRoute = Pick<RiddenRoute, 'geometry' | 'segments' | 'waypoints'>;

/** A square around a position. */
interface MapArea extends Position {
  radiusDeg: number;
}

/** The centre snaps to a grid of tiles, so the area changes only when the rider enters another tile. */
export function getMapArea({ lat, lon }: Position, zoom: number): MapArea {
  const tileSizeDeg = 360 / 2 ** zoom;
  return {
    lat: Math.round(lat / tileSizeDeg) * tileSizeDeg,
    lon: Math.round(lon / tileSizeDeg) * tileSizeDeg,
    radiusDeg: AREA_RADIUS_TILES * tileSizeDeg,
  };
}

/** Tests the bounding box of the line, since a long straight can cross the area with both ends outside it. */
function isLineInArea(from: Position, to: Position, { lat, lon, radiusDeg }: MapArea): boolean {
  if (from.lat > lat + radiusDeg && to.lat > lat + radiusDeg) return false;
  if (from.lat < lat - radiusDeg && to.lat < lat - radiusDeg) return false;
  const fromOffsetDeg = normalizeSignedDeg(from.lon - lon);
  const toOffsetDeg = normalizeSignedDeg(to.lon - lon);
  return (
    Math.min(fromOffsetDeg, toOffsetDeg) <= radiusDeg &&
    Math.max(fromOffsetDeg, toOffsetDeg) >= -radiusDeg
  );
}

function clipSegment(
  geometry: readonly Position[],
  segment: RouteSegment,
  area: MapArea
): RouteSegment[] {
  const parts: RouteSegment[] = [];
  for (let index = segment.fromIdx; index < segment.toIdx; index++) {
    if (!isLineInArea(geometry[index], geometry[index + 1], area)) continue;
    const lastPart = parts.at(-1);
    if (lastPart?.toIdx === index) lastPart.toIdx++;
    else parts.push({ ...segment, fromIdx: index, toIdx: index + 1 });
  }
  return parts;
}

function listSegments({ geometry, segments }: MappedRoute): RouteSegment[] {
  if (segments.length > 0) return segments;
  return [{ fromIdx: 0, toIdx: geometry.length - 1, kind: 'offroad', surface: 'unknown' }];
}

function* createPartLines({ geometry }: MappedRoute, part: RouteSegment): Steps<MapLine[]> {
  const positions = geometry.slice(part.fromIdx, part.toIdx + 1);
  const segment = { ...part, fromIdx: 0, toIdx: positions.length - 1 };
  const lines = yield* createRouteLinesInSteps(positions, [segment]);
  return lines.map((line) => ({ ...line, id: `${part.fromIdx}-${line.id}` }));
}

/** Returns the parts of the route in `area`. Being few, they keep the detail that a close zoom needs. */
export function* createNearbyOverlays(
  route: MappedRoute,
  area: MapArea
): Steps<{ lines: MapLine[]; markers: MapMarker[] }> {
  const { geometry } = route;
  const parts = listSegments(route).flatMap((segment) => clipSegment(geometry, segment, area));
  const lines: MapLine[] = [];
  for (const part of parts) lines.push(...(yield* createPartLines(route, part)));
  const waypoints = route.waypoints.filter((waypoint) => isLineInArea(waypoint, waypoint, area));
  return { lines, markers: createRouteMarkers({ geometry, waypoints }) };
}
