import { PRINT_PALETTE, type Drawing, type Palette, type Shape } from './drawing';

function renderShape(shape: Shape, palette: Palette): string {
  const color = palette[shape.color];
  if (shape.paint === 'fill') return `<path d="${shape.path}" fill="${color}"/>`;
  const dash = shape.dash.length > 0 ? ` stroke-dasharray="${shape.dash.join(' ')}"` : '';
  return `<path d="${shape.path}" stroke="${color}" stroke-width="${shape.strokeWidth}" stroke-linecap="${shape.lineCap}"${dash}/>`;
}

/** Returns an `svg` element without a size of its own, so that it scales to its container. */
export function renderSvg(
  { width, height, shapes }: Drawing,
  palette: Palette = PRINT_PALETTE
): string {
  const paths = shapes.map((shape) => renderShape(shape, palette)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" fill="none" stroke-linejoin="round">${paths}</svg>`;
}
