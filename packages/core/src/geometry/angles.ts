export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180]. An angle in that range is returned unchanged. */
export function normalizeSignedDeg(angleDeg: number): number {
  return Math.abs(angleDeg) <= 180 ? angleDeg : normalizeBearingDeg(angleDeg + 180) - 180;
}

/** Returns the heading change in [-180, 180]. A right turn is positive. */
export function measureTurnDeg(entryBearingDeg: number, exitBearingDeg: number): number {
  return normalizeSignedDeg(exitBearingDeg - entryBearingDeg);
}
