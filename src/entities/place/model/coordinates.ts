import type { Position } from '@dustbook/core/geometry';

/** Five decimals resolve about one metre. */
const DECIMAL_COUNT = 5;

/** Returns decimal degrees, the format that map apps and GPS devices accept. */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
}
