import type { Position } from '../geometry';
import { completeSteps, type Steps } from '../steps';
import { prepareNotes, type NavigationNote, type PreparedNote } from './currentNote';
import { buildRouteLine, type RouteLine } from './routeLine';
import { prepareSpeedZones, type NavigationSpeedZone, type PreparedSpeedZone } from './speedZones';
import { prepareWaypoints, type NavigationWaypoint, type PreparedWaypoints } from './waypoints';

export interface NavigationRoute {
  /** Empty in a roadbook-only route. */
  geometry: readonly Position[];
  waypoints: readonly NavigationWaypoint[];
  speedZones: readonly NavigationSpeedZone[];
  /** In roadbook order. */
  notes: readonly NavigationNote[];
}

/** What is computed once for a ride. No event changes it. */
export interface PreparedRoute {
  kind: 'geometry' | 'roadbook_only' | 'recording';
  /** Null unless `kind` is `geometry`. */
  line: RouteLine | null;
  lengthM: number;
  waypoints: PreparedWaypoints;
  speedZones: readonly PreparedSpeedZone[];
  notes: readonly PreparedNote[];
}

const EMPTY_ROUTE: NavigationRoute = { geometry: [], waypoints: [], speedZones: [], notes: [] };

/** Pass null to record a ride without a route. */
export function prepareRoute(route: NavigationRoute | null): PreparedRoute {
  return completeSteps(prepareRouteInSteps(route));
}

export function* prepareRouteInSteps(route: NavigationRoute | null): Steps<PreparedRoute> {
  if (route === null) return { ...prepareRoute(EMPTY_ROUTE), kind: 'recording' };
  const line = route.geometry.length >= 2 ? yield* buildRouteLine(route.geometry) : null;
  return {
    kind: line === null ? 'roadbook_only' : 'geometry',
    line,
    lengthM: line?.lengthM ?? route.notes.at(-1)?.totalDistM ?? 0,
    waypoints: prepareWaypoints(route.waypoints),
    speedZones: prepareSpeedZones(route.speedZones),
    notes: prepareNotes(route.notes),
  };
}
