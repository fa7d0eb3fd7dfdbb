export { buildFirstRouteVersion } from './firstRouteVersion';
export { buildTrackRouteVersion } from './trackRouteVersion';
