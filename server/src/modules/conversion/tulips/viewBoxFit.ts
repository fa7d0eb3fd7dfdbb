import type { PlanePoint } from '@dustbook/core/geometry';
import { TULIP_HEIGHT, TULIP_MARGIN, TULIP_WIDTH } from '@dustbook/core/tulip';

const MAX_SCALE = 1.35;
/** Below this scale the lines become thinner too, so that white space remains between them. */
const MIN_FULL_WIDTH_SCALE = 0.8;
const MIN_LINE_WIDTH_PCT = 72;
const INNER_WIDTH = TULIP_WIDTH - 2 * TULIP_MARGIN;
const INNER_HEIGHT = TULIP_HEIGHT - 2 * TULIP_MARGIN;

/** A point maps to `offset + scale * point`. */
export interface ViewBoxFit {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Aligns `points` with the bottom margin, and keeps x = 0 as near to the middle as they allow. */
export function fitViewBox(points: readonly PlanePoint[]): ViewBoxFit {
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const scale = Math.min(MAX_SCALE, INNER_WIDTH / (right - left), INNER_HEIGHT / (bottom - top));
  const minOffsetX = TULIP_MARGIN - scale * left;
  const maxOffsetX = TULIP_WIDTH - TULIP_MARGIN - scale * right;
  return {
    scale,
    offsetX: Math.max(minOffsetX, Math.min(maxOffsetX, TULIP_WIDTH / 2)),
    offsetY: TULIP_HEIGHT - TULIP_MARGIN - scale * bottom,
  };
}

export function selectLineWidthPct(scale: number): number {
  const proportionalPct = Math.round((100 * scale) / MIN_FULL_WIDTH_SCALE);
  return Math.max(MIN_LINE_WIDTH_PCT, Math.min(100, proportionalPct));
}

export function projectPoint(
  { scale, offsetX, offsetY }: ViewBoxFit,
  point: PlanePoint
): PlanePoint {
  return { x: Math.round(offsetX + scale * point.x), y: Math.round(offsetY + scale * point.y) };
}
