export {
  PRINT_PALETTE,
  fillPath,
  formatCirclePath,
  strokePath,
  type ColorRole,
  type Drawing,
  type Palette,
  type Shape,
} from './drawing';
export { renderSvg } from './svg';
