import type { RoadbookNote } from '../roadbook';
import type { RoutePoint, RouteSegment, SpeedZone, Waypoint } from '../route';

export interface Roadbook {
  notes: RoadbookNote[];
  waypoints: Waypoint[];
  speedZones: SpeedZone[];
}

export interface FirstRouteVersion extends Roadbook {
  version: number;
  geometry: RoutePoint[];
  segments: RouteSegment[];
  accessWarnings: [];
  detachedItems: [];
}

/**
 * Returns the content of a route that no conversion has produced. A line without notes is a draft,
 * which is version 0. Without `points` the route is roadbook-only.
 */
export function buildFirstRouteVersion(
  points: readonly RoutePoint[],
  roadbook: Roadbook = { notes: [], waypoints: [], speedZones: [] }
): FirstRouteVersion {
  const hasLine = points.length > 0;
  const isDraft = hasLine && roadbook.notes.length === 0;
  const wholeLine: RouteSegment = {
    fromIdx: 0,
    toIdx: points.length - 1,
    kind: 'offroad',
    surface: 'unknown',
  };
  return {
    ...roadbook,
    version: isDraft ? 0 : 1,
    geometry: points.map(({ lat, lon, ele }) => ({ lat, lon, ele })),
    segments: hasLine && !isDraft ? [wholeLine] : [],
    accessWarnings: [],
    detachedItems: [],
  };
}
