import { fillPath, formatCirclePath, type Shape } from '../drawing';

const MARK_SPACING = 14;

/** Returns `dangerLevel` exclamation marks, 40 units high, centred on `centerX` and `centerY`. */
export function drawDangerMarks(dangerLevel: number, centerX: number, centerY: number): Shape[] {
  return Array.from({ length: dangerLevel }, (_, index) => {
    const x = centerX + (index - (dangerLevel - 1) / 2) * MARK_SPACING;
    const bar = `M${x - 5} ${centerY - 20}h10l-2 27h-6Z`;
    return fillPath(bar + formatCirclePath(x, centerY + 15.5, 4.5), 'danger');
  });
}
