export { buildRoute, buildRouteInSteps } from './model/buildRoute';
export {
  createRouteLines,
  createRouteLinesInSteps,
  createRouteMarkers,
} from './model/routeOverlays';
export { AccessNotices } from './ui/AccessNotices';
export { RouteCard } from './ui/RouteCard';
export { RouteMap } from './ui/RouteMap';
export { RoadbookWarning } from './ui/RoadbookWarning';
export { RouteSketch } from './ui/RouteSketch';
export { RouteStatusPill } from './ui/RouteStatusPill';
export { SurfaceBar } from './ui/SurfaceBar';
