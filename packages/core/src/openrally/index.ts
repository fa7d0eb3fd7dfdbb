export {
  DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE,
  OPTIONAL_WAYPOINT_TYPE,
  findOpenRallyElement,
  isWaypointElement,
  type OpenRallyElement,
} from './elements';
export { replaceControlCharacters } from './xmlText';
