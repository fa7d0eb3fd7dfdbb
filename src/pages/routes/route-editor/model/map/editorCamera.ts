import { computeBounds, type Position } from '@dustbook/core/geometry';
import type { MapCamera } from '@/shared/map';
import type { Draft } from '../draft/draft';

/** Shows about 6 km across a phone, at which tracks are visible. */
export const DRAWING_ZOOM = 13;

export function createDrawingCamera({ lat, lon }: Position): MapCamera {
  return { center: { lat, lon }, zoom: DRAWING_ZOOM };
}

export function findDraftCamera({ start, legs }: Draft): MapCamera | null {
  if (legs.length === 0) return start && createDrawingCamera(start);
  return { bounds: computeBounds(legs.flatMap(({ line }) => line.displayPath.positions)) };
}
