export {
  DEFAULT_WAYPOINT_RADIUS_M,
  SURFACES,
  type AccessWarning,
  type RoutePoint,
  type RouteSegment,
  type SpeedZone,
  type Surface,
  type Waypoint,
} from './route';
export { computeClimbM, computeRouteStatistics } from './routeStatistics';
export { renumberWaypoints } from './waypointOrder';
