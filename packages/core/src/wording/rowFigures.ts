export type Units = 'km' | 'mi';

const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** Returns a total or partial distance as a roadbook prints it, such as `12.48`. */
export function formatRowDistance(distanceM: number, units: Units): string {
  return (distanceM / METERS_PER_UNIT[units]).toFixed(2);
}

/** Returns three digits and a degree sign, such as `074°`. */
export function formatCap(capDeg: number): string {
  return `${String(Math.round(capDeg) % 360).padStart(3, '0')}°`;
}

/** Returns the number on a speed sign, in km/h or mph. */
export function convertSpeedLimit(limitKmh: number, units: Units): number {
  return Math.round((limitKmh * METERS_PER_UNIT.km) / METERS_PER_UNIT[units]);
}
