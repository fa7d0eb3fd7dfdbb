import { MAX_LABEL_WIDTH_PX, type MapLabel, type Pixel, type Viewport } from './mapScene';
import { LABEL_STYLES } from './mapStyle';

/** A label with the size of the axis-aligned box that is centred on its position. */
export interface MeasuredLabel extends MapLabel {
  widthPx: number;
  heightPx: number;
}

const KINDS_BY_PRIORITY = Object.keys(LABEL_STYLES);
const OVERLAY_CLEARANCE_PX = 6;
const SHIFT_DIRECTIONS = [
  [0, 0],
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];

function hasPriority(label: MapLabel, other: MapLabel): boolean {
  const kindOrder = KINDS_BY_PRIORITY.indexOf(label.kind) - KINDS_BY_PRIORITY.indexOf(other.kind);
  return (kindOrder || label.id - other.id) < 0;
}

function areInConflict(label: MeasuredLabel, other: MeasuredLabel): boolean {
  const xDistancePx = Math.abs(label.x - other.x);
  const yDistancePx = Math.abs(label.y - other.y);
  if (label.text === other.text) return Math.max(xDistancePx, yDistancePx) < MAX_LABEL_WIDTH_PX;
  return (
    xDistancePx < (label.widthPx + other.widthPx) / 2 &&
    yDistancePx < (label.heightPx + other.heightPx) / 2
  );
}

/**
 * Keeps a label unless one of higher priority conflicts with it, even one that is itself hidden.
 * The result for a label then depends only on its neighbours, so adjacent tiles always agree.
 */
export function selectVisibleLabels(labels: MeasuredLabel[]): MeasuredLabel[] {
  const candidates = labels.filter(
    ({ widthPx, heightPx }) => Math.max(widthPx, heightPx) <= MAX_LABEL_WIDTH_PX
  );
  return candidates.filter(
    (label) => !candidates.some((other) => areInConflict(label, other) && hasPriority(other, label))
  );
}

function isInsideViewport({ x, y, widthPx, heightPx }: MeasuredLabel, viewport: Viewport): boolean {
  return (
    Math.min(x, viewport.widthPx - x) >= widthPx / 2 &&
    Math.min(y, viewport.heightPx - y) >= heightPx / 2
  );
}

function containsPixel(label: MeasuredLabel, { x, y }: Pixel): boolean {
  return Math.abs(label.x - x) < label.widthPx / 2 && Math.abs(label.y - y) < label.heightPx / 2;
}

/** Shifts each label off `obstacles` and into the viewport, and drops those that fit nowhere. */
export function fitLabels(
  labels: MeasuredLabel[],
  viewport: Viewport,
  obstacles: Pixel[]
): MeasuredLabel[] {
  return labels.flatMap(
    (label) =>
      SHIFT_DIRECTIONS.map(([xSign, ySign]) => ({
        ...label,
        x: label.x + xSign * (label.widthPx / 2 + OVERLAY_CLEARANCE_PX),
        y: label.y + ySign * (label.heightPx / 2 + OVERLAY_CLEARANCE_PX),
      })).find(
        (shifted) =>
          isInsideViewport(shifted, viewport) &&
          !obstacles.some((pixel) => containsPixel(shifted, pixel))
      ) ?? []
  );
}
