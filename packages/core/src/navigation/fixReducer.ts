import { advanceCoverage } from './coverage';
import type { Fix } from './fix';
import { advanceMotion, startMotion, type Motion } from './motion';
import { advanceOffTrack } from './offTrack';
import type { PreparedRoute } from './preparedRoute';
import {
  createRideState,
  findCurrentSpeedZones,
  getRiddenDistanceM,
  type RideState,
} from './rideState';
import { advanceProgress } from './routeProgress';
import { recordExceededSpeeds } from './speedZones';
import { advanceTripmaster } from './tripmaster';
import { advanceWaypoints, getPassedRange } from './waypoints';
import { advanceWaypointSequence } from './waypointSequence';

/** Applies a fix that the filter accepted. */
export function applyFix(route: PreparedRoute, state: RideState, fix: Fix): RideState {
  const motion = state.motion === null ? startMotion(fix, 0) : advanceMotion(state.motion, fix);
  return applyMotion(route, state, motion);
}

/** Continues from `fix` without counting the way to it. */
export function applyRelocation(route: PreparedRoute, state: RideState, fix: Fix): RideState {
  const distanceM = getRiddenDistanceM(state);
  if (distanceM > 0) return applyMotion(route, state, startMotion(fix, distanceM));
  // The ride has had only a stale position, so everything that was derived from it is discarded.
  const { clock, filter, tripmaster, currentNote } = state;
  return applyFix(
    route,
    { ...createRideState(route), clock, filter, tripmaster, currentNote },
    fix
  );
}

function applyMotion(route: PreparedRoute, state: RideState, motion: Motion): RideState {
  const nextState: RideState = {
    ...state,
    ...applyRouteRules(route, state, motion),
    firstFixT: state.firstFixT ?? motion.fix.t,
    motion,
    tripmaster: advanceTripmaster(state.tripmaster, motion.countedM),
  };
  const zones = findCurrentSpeedZones(route, nextState);
  const exceededSpeeds = recordExceededSpeeds(state.exceededSpeeds, zones, motion.speedMps);
  return exceededSpeeds === state.exceededSpeeds ? nextState : { ...nextState, exceededSpeeds };
}

function applyRouteRules(
  route: PreparedRoute,
  state: RideState,
  motion: Motion
): Partial<RideState> {
  if (route.line === null) return advanceWaypointSequence(route.waypoints, state, motion);
  const progress = advanceProgress(route.line, state.progress, motion);
  const offsets = { previousOffsetM: state.progress.offsetM, offsetM: progress.offsetM };
  const passedRange = getPassedRange(state.progress, progress, motion);
  return {
    progress,
    coverage: advanceCoverage(state.coverage, progress, motion),
    offTrack: advanceOffTrack(state.offTrack, motion, offsets),
    waypoints: advanceWaypoints(route.waypoints, state.waypoints, motion, passedRange),
  };
}
