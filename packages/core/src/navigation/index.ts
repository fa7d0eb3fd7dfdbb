export { findCorners, type Corner } from './corners';
export type { Fix } from './fix';
export { selectGpsSignal, type GpsSignal } from './gpsSignal';
export { selectNextCorners, type UpcomingCorner } from './nextCorner';
export {
  prepareRoute,
  prepareRouteInSteps,
  type NavigationRoute,
  type PreparedRoute,
} from './preparedRoute';
export type { RideEvent } from './rideEvent';
export { reduceRide, replayRide } from './rideReducer';
export {
  selectInstruments,
  selectNextWaypoint,
  selectRouteReturn,
  selectSpeedZoneAlert,
  type Instruments,
  type NextWaypoint,
  type RouteReturn,
  type SpeedZoneAlert,
} from './rideSelectors';
export { createRideState, type RideState } from './rideState';
export {
  listAcceptedFixes,
  listAcceptedFixesInSteps,
  selectRideSummary,
  sortByTime,
  summarizeRide,
  summarizeRideInSteps,
  type RideSummary,
} from './rideSummary';
export { convertToKmh } from './speedZones';
export { CORRECTION_STEP_M } from './tripmaster';
