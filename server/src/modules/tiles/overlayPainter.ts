import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { strokePath } from './layerPainter';
import type { MapOverlay, Pixel } from './mapScene';

const CASING_COLOR = '#FFFFFF';
const CASING_WIDTH_PX = 1.8;
const LINE_WIDTH_PX = 3.8;
const DASHES_PX = [5.5, 3.5];
const SAMPLE_SPACING_PX = 3;

function createLinePath(points: Pixel[]): Path2D {
  return new Path2D(`M ${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' L ')}`);
}

export function sampleLine(points: Pixel[]): Pixel[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const count = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / SAMPLE_SPACING_PX);
    return Array.from({ length: count }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / count,
      y: start.y + ((end.y - start.y) * step) / count,
    }));
  });
}

function fillCircle(
  context: SKRSContext2D,
  { x, y }: Pixel,
  radiusPx: number,
  color: string
): void {
  context.beginPath();
  context.arc(x, y, radiusPx, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

export function paintOverlay(context: SKRSContext2D, { lines, dots }: MapOverlay): void {
  const linePaths = lines.map((line) => ({ ...line, path: createLinePath(line.points) }));
  for (const { path } of linePaths) {
    strokePath(context, path, {
      color: CASING_COLOR,
      widthPx: LINE_WIDTH_PX + 2 * CASING_WIDTH_PX,
    });
  }
  for (const { path, color, isDashed } of linePaths) {
    strokePath(context, path, {
      color,
      widthPx: LINE_WIDTH_PX,
      dashesPx: isDashed ? DASHES_PX : [],
    });
  }
  for (const dot of dots) {
    fillCircle(context, dot, dot.radiusPx + CASING_WIDTH_PX, CASING_COLOR);
    fillCircle(context, dot, dot.radiusPx, dot.color);
  }
}
