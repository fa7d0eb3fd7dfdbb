export { PIN_LENGTH, drawTulip } from './tulipDrawing';
export {
  ARROWHEAD_LENGTH,
  TULIP_HEIGHT,
  TULIP_MARGIN,
  TULIP_WIDTH,
  advancePose,
} from './tulipGeometry';
