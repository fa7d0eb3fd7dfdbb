import type { Motion } from './motion';
import {
  isWithinRadius,
  measureApproaches,
  recordApproach,
  type PreparedWaypoints,
  type WaypointApproach,
  type WaypointState,
} from './waypoints';

/** Allows for a roadbook whose distances are longer than the odometer's. */
const ODOMETER_FACTOR = 1.1;
const ODOMETER_MARGIN_M = 200;

interface WaypointVisit extends WaypointApproach {
  odometerM: number;
}

/**
 * Locates the rider among the waypoints of a roadbook-only route. It uses the odometer and not the
 * corrected total, because the server scores a ride from its fixes alone.
 */
export interface WaypointSequence {
  lastHit: WaypointVisit | null;
  /** A visit that came too early. It counts if a later waypoint follows, as after a start partway. */
  earlyVisit: WaypointVisit | null;
}

interface SequencedWaypoints {
  waypoints: WaypointState;
  waypointSequence: WaypointSequence;
}

export const INITIAL_WAYPOINT_SEQUENCE: WaypointSequence = { lastHit: null, earlyVisit: null };

export function advanceWaypointSequence(
  preparedWaypoints: PreparedWaypoints,
  state: SequencedWaypoints,
  motion: Motion
): SequencedWaypoints {
  const { lastHit, earlyVisit } = state.waypointSequence;
  const odometerM = motion.odometer.distanceM;
  const visits = measureApproaches(preparedWaypoints, state.waypoints, motion).map(
    (approach): WaypointVisit => ({ ...approach, odometerM })
  );
  const dueVisits = visits.filter((visit) => isDue(visit, lastHit));
  const waypoints = dueVisits.reduce(recordApproach, state.waypoints);
  const hit = dueVisits.findLast(isWithinRadius);
  if (hit) return { waypoints, waypointSequence: { lastHit: hit, earlyVisit: null } };

  const visit = visits.find(isWithinRadius);
  if (!visit || isSamePass(visit, lastHit)) {
    return { waypoints, waypointSequence: state.waypointSequence };
  }
  if (earlyVisit && visit.index > earlyVisit.index && isDue(visit, earlyVisit)) {
    return {
      waypoints: [earlyVisit, visit].reduce(recordApproach, waypoints),
      waypointSequence: { lastHit: visit, earlyVisit: null },
    };
  }
  return { waypoints, waypointSequence: { lastHit, earlyVisit: visit } };
}

/** True when the rider has ridden far enough since `reference`, or the start, to be at the waypoint. */
function isDue(visit: WaypointVisit, reference: WaypointVisit | null): boolean {
  const riddenM = visit.odometerM - (reference?.odometerM ?? 0);
  const roadbookM = visit.waypoint.distM - (reference?.waypoint.distM ?? 0);
  return roadbookM <= ODOMETER_FACTOR * riddenM + ODOMETER_MARGIN_M + visit.waypoint.radiusM;
}

/** True for a later lap's waypoint at the position of the one that was just hit. */
function isSamePass(visit: WaypointVisit, lastHit: WaypointVisit | null): boolean {
  const passLengthM = 2 * visit.waypoint.radiusM + ODOMETER_MARGIN_M;
  return lastHit !== null && visit.odometerM - lastHit.odometerM <= passLengthM;
}
