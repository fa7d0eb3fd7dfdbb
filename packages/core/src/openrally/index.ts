export {
  DEFAULT_RADIUS_M_BY_WAYPOINT_TYPE,
  OPTIONAL_WAYPOINT_TYPE,
  findOpenRallyElement,
  isWaypointElement,
  type OpenRallyElement,
} from './elements';
export { measureRowTurnDeg } from './rowTurn';
export { replaceControlCharacters } from './xmlText';
