import { measureDistanceM, projectOntoSegment } from '../geometry';
import type { Waypoint } from '../route';
import { buildBoxTree, findItemsNear, type BoxTree } from './boxTree';
import type { DistanceRange } from './coverage';
import type { Motion } from './motion';
import { computeReachM } from './progressSearch';
import type { RouteProgress } from './routeProgress';

/** How far outside its radius a waypoint's distance may be from the rider's progress. */
const PROGRESS_MARGIN_M = 50;
/** The closest approach is measured up to this distance outside the largest radius. */
const APPROACH_RANGE_M = 500;

export type NavigationWaypoint = Pick<
  Waypoint,
  'lat' | 'lon' | 'distM' | 'radiusM' | 'order' | 'mandatory'
>;

export interface PreparedWaypoints {
  /** Ascending by `distM`. */
  items: readonly NavigationWaypoint[];
  tree: BoxTree;
  maxRadiusM: number;
  mandatoryCount: number;
}

export interface WaypointResult {
  /** Epoch milliseconds. Null unless the waypoint was hit. */
  hitT: number | null;
  /** Distance to the centre of a missed waypoint. Null when it was hit, or the rider never came near. */
  closestApproachM: number | null;
}

export interface WaypointState {
  /** In the order of `PreparedWaypoints.items`. */
  results: readonly WaypointResult[];
  mandatoryHitCount: number;
}

/** The nearest that the line between two consecutive fixes came to a waypoint. */
export interface WaypointApproach {
  index: number;
  waypoint: NavigationWaypoint;
  distanceM: number;
  t: number;
}

export function prepareWaypoints(waypoints: readonly NavigationWaypoint[]): PreparedWaypoints {
  const items = [...waypoints].sort((first, second) => first.distM - second.distM);
  return {
    items,
    tree: buildBoxTree(items, items),
    maxRadiusM: items.reduce((maxM, { radiusM }) => Math.max(maxM, radiusM), 0),
    mandatoryCount: items.filter(({ mandatory }) => mandatory).length,
  };
}

export function createWaypointState({ items }: PreparedWaypoints): WaypointState {
  const results = items.map(() => ({ hitT: null, closestApproachM: null }));
  return { results, mandatoryHitCount: 0 };
}

/** Tests the waypoints whose distance along the route is near the rider's progress. */
export function advanceWaypoints(
  waypoints: PreparedWaypoints,
  state: WaypointState,
  motion: Motion,
  { startDistM, endDistM }: DistanceRange
): WaypointState {
  return measureApproaches(waypoints, state, motion)
    .filter(({ waypoint: { distM, radiusM } }) => {
      const marginM = radiusM + PROGRESS_MARGIN_M;
      return distM >= startDistM - marginM && distM <= endDistM + marginM;
    })
    .reduce(recordApproach, state);
}

/** Returns the part of the route that the rider may have been abreast of since the previous fix. */
export function getPassedRange(
  previous: RouteProgress,
  { distM, hasJoined, tracking, untrackedM }: RouteProgress,
  motion: Motion
): DistanceRange {
  if (hasJoined && tracking === null) {
    return { startDistM: distM - untrackedM, endDistM: distM + computeReachM(untrackedM) };
  }
  const isContinuous =
    previous.hasJoined && Math.abs(distM - previous.distM) <= computeReachM(motion.travelM);
  const fromDistM = isContinuous ? previous.distM : distM;
  return { startDistM: Math.min(fromDistM, distM), endDistM: Math.max(fromDistM, distM) };
}

/** Returns the approaches to the nearby waypoints that are not hit yet, in route order. */
export function measureApproaches(
  { items, tree, maxRadiusM }: PreparedWaypoints,
  { results }: WaypointState,
  { previousFix, fix }: Motion
): WaypointApproach[] {
  if (previousFix === null) return [];
  const searchRadiusM = measureDistanceM(previousFix, fix) + maxRadiusM + APPROACH_RANGE_M;
  return findItemsNear(tree, fix, searchRadiusM)
    .filter((index) => results[index].hitT === null)
    .map((index) => {
      const waypoint = items[index];
      const distanceM = projectOntoSegment(waypoint, previousFix, fix).offsetM;
      return { index, waypoint, distanceM, t: fix.t };
    });
}

export function isWithinRadius({ waypoint, distanceM }: WaypointApproach): boolean {
  return distanceM <= waypoint.radiusM;
}

export function recordApproach(state: WaypointState, approach: WaypointApproach): WaypointState {
  const { index, waypoint, distanceM, t } = approach;
  if (distanceM >= (state.results[index].closestApproachM ?? Infinity)) return state;
  const isHit = isWithinRadius(approach);
  const results = [...state.results];
  results[index] = isHit
    ? { hitT: t, closestApproachM: null }
    : { hitT: null, closestApproachM: distanceM };
  const mandatoryHitCount = state.mandatoryHitCount + (isHit && waypoint.mandatory ? 1 : 0);
  return { results, mandatoryHitCount };
}
