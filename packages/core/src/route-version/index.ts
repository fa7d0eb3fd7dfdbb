export { buildFirstRouteVersion } from './firstRouteVersion';
