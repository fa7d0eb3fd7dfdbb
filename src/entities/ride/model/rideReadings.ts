import {
  selectGpsSignal,
  selectInstruments,
  selectNextCorners,
  selectNextWaypoint,
  selectRouteReturn,
  selectSpeedZoneAlert,
  type Corner,
  type GpsSignal,
  type Instruments,
  type NextWaypoint,
  type PreparedRoute,
  type RideState,
  type RouteReturn,
  type SpeedZoneAlert,
  type UpcomingCorner,
} from '@dustbook/core/navigation';
import type { Position } from '@dustbook/core/geometry';
import type { StoreApi } from 'zustand';

export interface NavigationReadings extends Instruments {
  gpsSignal: GpsSignal;
  nextCorner: UpcomingCorner | null;
  followingCorner: UpcomingCorner | null;
  nextWaypoint: NextWaypoint | null;
  speedZoneAlert: SpeedZoneAlert | null;
  routeReturn: RouteReturn | null;
}

/** Everything on the riding screen that changes during a ride. */
export interface RideReadings extends NavigationReadings {
  /** The last kilometres that were ridden. */
  recentPath: readonly Position[];
  hasWriteFailed: boolean;
}

/** Each instrument subscribes to its own values, so that a fix renders nothing else. */
export type ReadingsStore = StoreApi<RideReadings>;

export function selectNavigationReadings(
  route: PreparedRoute,
  corners: readonly Corner[],
  state: RideState
): NavigationReadings {
  const { next, following } = selectNextCorners(corners, state);
  return {
    ...selectInstruments(route, state),
    gpsSignal: selectGpsSignal(state),
    nextCorner: next,
    followingCorner: following,
    nextWaypoint: selectNextWaypoint(route, state),
    speedZoneAlert: selectSpeedZoneAlert(route, state),
    routeReturn: selectRouteReturn(route, state),
  };
}
