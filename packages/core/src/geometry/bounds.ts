import { normalizeSignedDeg } from './angles';
import type { Position } from './position';

/** `west` is never greater than `east`, so one of them is outside ±180 across the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** `positions` must not be empty. */
export function computeBounds(positions: readonly Position[]): Bounds {
  const first = positions[0];
  const bounds = { south: first.lat, west: first.lon, north: first.lat, east: first.lon };
  for (const { lat, lon } of positions) {
    const unwrappedLon = first.lon + normalizeSignedDeg(lon - first.lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, unwrappedLon);
    bounds.east = Math.max(bounds.east, unwrappedLon);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Position {
  return { lat: (south + north) / 2, lon: normalizeSignedDeg((west + east) / 2) };
}
