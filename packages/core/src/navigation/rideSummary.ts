import { computeRideScore, type RideResult } from '../scoring';
import { completeSteps, type Steps } from '../steps';
import { measureCoveredM } from './coverage';
import { measureDurationS, type Fix } from './fix';
import { filterFix, INITIAL_FIX_FILTER } from './fixFilter';
import type { PreparedRoute } from './preparedRoute';
import { reduceRide } from './rideReducer';
import { createRideState, getRiddenDistanceM, type RideState } from './rideState';
import type { NavigationSpeedZone } from './speedZones';
import type { NavigationWaypoint, WaypointResult } from './waypoints';

const FILTERED_FIXES_PER_STEP = 500;

/** Times are epoch milliseconds. */
export interface RideSummary extends RideResult {
  distanceM: number;
  /** Whole seconds from the first accepted fix to the last. */
  durationS: number;
  /** With waypoints scored. `computeRideScore` gives the other variant. */
  score: number;
  /** Null when no fix was accepted. */
  firstFixT: number | null;
  /** The first and last fix on the route. Null without geometry, or when the ride never joined it. */
  firstOnRouteT: number | null;
  lastOnRouteT: number | null;
  /** Every waypoint, in route order. */
  waypoints: (NavigationWaypoint & WaypointResult)[];
  exceededSpeedZones: (NavigationSpeedZone & { maxSpeedKmh: number })[];
}

/** Computes the saved ride. `fixes` may be in any order, and include duplicates and bad fixes. */
export function summarizeRide(route: PreparedRoute, fixes: readonly Fix[]): RideSummary {
  return completeSteps(summarizeRideInSteps(route, fixes));
}

export function* summarizeRideInSteps(
  route: PreparedRoute,
  fixes: readonly Fix[]
): Steps<RideSummary> {
  let state = createRideState(route);
  for (const fix of sortByTime(fixes)) {
    state = reduceRide(route, state, { ...fix, type: 'fix' });
    yield;
  }
  return selectRideSummary(route, state);
}

export function selectRideSummary(route: PreparedRoute, state: RideState): RideSummary {
  const { firstFixT, motion, coverage } = state;
  const result: RideResult = {
    waypointsHit: state.waypoints.mandatoryHitCount,
    waypointsTotal: route.waypoints.mandatoryCount,
    offTrackM: state.offTrack.offTrackM,
    riddenFraction: computeRiddenFraction(route, state),
  };
  const hasFixes = firstFixT !== null && motion !== null;
  return {
    ...result,
    distanceM: getRiddenDistanceM(state),
    durationS: hasFixes ? Math.round(measureDurationS(firstFixT, motion.fix.t)) : 0,
    score: computeRideScore(result),
    firstFixT,
    firstOnRouteT: coverage.firstOnRouteT,
    lastOnRouteT: coverage.lastOnRouteT,
    waypoints: route.waypoints.items.map((waypoint, index) => {
      const { lat, lon, distM, radiusM, order, mandatory } = waypoint;
      return { lat, lon, distM, radiusM, order, mandatory, ...state.waypoints.results[index] };
    }),
    exceededSpeedZones: route.speedZones.flatMap(({ index, startDistM, endDistM, limitKmh }) => {
      const maxSpeedKmh = state.exceededSpeeds[index];
      return maxSpeedKmh === undefined ? [] : [{ startDistM, endDistM, limitKmh, maxSpeedKmh }];
    }),
  };
}

/** Returns the fixes that `summarizeRide` uses, in time order: the line that was really ridden. */
export function listAcceptedFixes<RecordedFix extends Fix>(
  fixes: readonly RecordedFix[]
): RecordedFix[] {
  return completeSteps(listAcceptedFixesInSteps(fixes));
}

export function* listAcceptedFixesInSteps<RecordedFix extends Fix>(
  fixes: readonly RecordedFix[]
): Steps<RecordedFix[]> {
  const sortedFixes = sortByTime(fixes);
  const acceptedFixes = new Set<Fix>();
  let filter = INITIAL_FIX_FILTER;
  for (let index = 0; index < sortedFixes.length; index++) {
    if (index % FILTERED_FIXES_PER_STEP === 0) yield;
    const result = filterFix(filter, sortedFixes[index]);
    if (result.isRelocation && filter.acceptedCount === 1) acceptedFixes.clear();
    result.acceptedFixes.forEach((acceptedFix) => acceptedFixes.add(acceptedFix));
    filter = result.filter;
  }
  return sortedFixes.filter((fix) => acceptedFixes.has(fix));
}

/** Fixes are usually in order, and checking that is much faster in Hermes than sorting them. */
export function sortByTime<RecordedFix extends Fix>(
  fixes: readonly RecordedFix[]
): readonly RecordedFix[] {
  const isSorted = fixes.every((fix, index) => index === 0 || fixes[index - 1].t <= fix.t);
  return isSorted ? fixes : [...fixes].sort((first, second) => first.t - second.t);
}

/** Without geometry there is no line to follow, so the distance ridden stands for the covered part. */
function computeRiddenFraction(route: PreparedRoute, state: RideState): number {
  if (route.lengthM === 0) return 0;
  const riddenM =
    route.kind === 'geometry' ? measureCoveredM(state.coverage) : getRiddenDistanceM(state);
  return Math.min(1, riddenM / route.lengthM);
}
