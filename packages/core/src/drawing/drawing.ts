/** `background` must be the colour behind the drawing: it fills the inside of a double line. */
export type ColorRole = 'ink' | 'route' | 'danger' | 'water' | 'background';
export type Palette = Record<ColorRole, string>;

/** The colours on white paper. */
export const PRINT_PALETTE: Palette = {
  ink: '#000000',
  route: '#0B57D0',
  danger: '#C8102E',
  water: '#2FA4E0',
  background: '#FFFFFF',
};

interface FilledShape {
  paint: 'fill';
  /** SVG path data. */
  path: string;
  color: ColorRole;
}

/** Line joins are always round. */
interface StrokedShape {
  paint: 'stroke';
  /** SVG path data. */
  path: string;
  color: ColorRole;
  strokeWidth: number;
  /** Alternating dash and gap lengths. Empty for a solid line. */
  dash: number[];
  lineCap: 'butt' | 'round';
}

export type Shape = FilledShape | StrokedShape;

/** Shapes in painting order, in the view box `0 0 width height`. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export function fillPath(path: string, color: ColorRole = 'ink'): FilledShape {
  return { paint: 'fill', path, color };
}

export function strokePath(
  path: string,
  strokeWidth: number,
  color: ColorRole = 'ink'
): StrokedShape {
  return { paint: 'stroke', path, color, strokeWidth, dash: [], lineCap: 'round' };
}

export function formatCirclePath(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x} ${y}m${-radius} 0${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}
