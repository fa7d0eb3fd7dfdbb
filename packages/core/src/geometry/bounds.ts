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
  let { lat: south, lat: north, lon: west, lon: east } = first;
  for (const { lat, lon } of positions) {
    const unwrappedLon = first.lon + normalizeSignedDeg(lon - first.lon);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (unwrappedLon < west) west = unwrappedLon;
    if (unwrappedLon > east) east = unwrappedLon;
  }
  return { south, west, north, east };
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Position {
  return { lat: (south + north) / 2, lon: normalizeSignedDeg((west + east) / 2) };
}
