import type { Position } from '@dustbook/core/geometry';
import type { MapCamera, MapMarker } from '@/shared/map';

const PLACE_ZOOM = 14;

export function createPlaceCamera({ lat, lon }: Position): MapCamera {
  return { center: { lat, lon }, zoom: PLACE_ZOOM };
}

export function createPlaceMarker({ lat, lon }: Position, name: string): MapMarker {
  return { id: 'place', kind: 'place', position: { lat, lon }, accessibilityLabel: name };
}
