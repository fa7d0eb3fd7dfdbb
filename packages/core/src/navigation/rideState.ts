import { INITIAL_COVERAGE, type Coverage } from './coverage';
import { INITIAL_CURRENT_NOTE, type CurrentNoteState } from './currentNote';
import { INITIAL_FIX_FILTER, type FixFilterState } from './fixFilter';
import type { Motion } from './motion';
import { INITIAL_OFF_TRACK, type OffTrackState } from './offTrack';
import type { PreparedRoute } from './preparedRoute';
import type { RideClock } from './rideClock';
import { INITIAL_PROGRESS, type RouteProgress } from './routeProgress';
import { findSpeedZonesAt, type ExceededSpeeds, type PreparedSpeedZone } from './speedZones';
import type { Tripmaster } from './tripmaster';
import { createWaypointState, type WaypointState } from './waypoints';
import { INITIAL_WAYPOINT_SEQUENCE, type WaypointSequence } from './waypointSequence';

/** Immutable and JSON-serialisable. Screens read it through the selectors. */
export interface RideState {
  /** Null before the first event. */
  clock: RideClock | null;
  filter: FixFilterState;
  /** Both are null before the first accepted fix. */
  firstFixT: number | null;
  motion: Motion | null;
  tripmaster: Tripmaster;
  progress: RouteProgress;
  coverage: Coverage;
  offTrack: OffTrackState;
  waypoints: WaypointState;
  waypointSequence: WaypointSequence;
  exceededSpeeds: ExceededSpeeds;
  currentNote: CurrentNoteState;
  isFinished: boolean;
}

export function createRideState(route: PreparedRoute): RideState {
  const selectedCounter = route.kind === 'roadbook_only' ? 'total' : 'partial';
  return {
    clock: null,
    filter: INITIAL_FIX_FILTER,
    firstFixT: null,
    motion: null,
    tripmaster: { totalM: 0, partialM: 0, selectedCounter },
    progress: INITIAL_PROGRESS,
    coverage: INITIAL_COVERAGE,
    offTrack: INITIAL_OFF_TRACK,
    waypoints: createWaypointState(route.waypoints),
    waypointSequence: INITIAL_WAYPOINT_SEQUENCE,
    exceededSpeeds: {},
    currentNote: INITIAL_CURRENT_NOTE,
    isFinished: false,
  };
}

/** Without geometry, the tripmaster's total is the only measure of progress. */
export function getProgressM(route: PreparedRoute, state: RideState): number {
  return route.kind === 'geometry' ? state.progress.distM : state.tripmaster.totalM;
}

export function getRiddenDistanceM({ motion }: RideState): number {
  return motion?.odometer.distanceM ?? 0;
}

/** A rider who has left the route is in none of its zones. */
export function findCurrentSpeedZones(route: PreparedRoute, state: RideState): PreparedSpeedZone[] {
  if (route.kind === 'geometry' && state.progress.tracking === null) return [];
  return findSpeedZonesAt(route.speedZones, getProgressM(route, state));
}
