import { measureDistanceM } from '../geometry';
import { measureDurationS, type Fix } from './fix';

export const MIN_MOVING_SPEED_MPS = 2;
const DRIFT_RADIUS_M = 25;
const LONG_STOP_DURATION_S = 60;

export interface Odometer {
  /** The distance ridden. No correction changes it. */
  distanceM: number;
  /** The fix up to which `distanceM` is counted. */
  countedFix: Fix;
  isMoving: boolean;
}

export function advanceOdometer(odometer: Odometer, fix: Fix, speedMps: number): Odometer {
  const { distanceM, countedFix } = odometer;
  const displacementM = measureDistanceM(countedFix, fix);
  // Drift alone can exceed 2 m/s over 5 s, so a derived speed continues a movement but starts none.
  const isSpeedReliable = fix.speedMps !== null || odometer.isMoving;
  if (isSpeedReliable && speedMps >= MIN_MOVING_SPEED_MPS) {
    return { distanceM: distanceM + displacementM, countedFix: fix, isMoving: true };
  }
  const durationS = measureDurationS(countedFix.t, fix.t);
  if (displacementM > getDriftRadiusM(fix, durationS)) {
    const isMoving = Math.min(speedMps, displacementM / durationS) >= MIN_MOVING_SPEED_MPS;
    return { distanceM: distanceM + displacementM, countedFix: fix, isMoving };
  }
  return { distanceM, countedFix, isMoving: false };
}

/** Drift eventually exceeds 25 m in a long stop, so the fix's whole accuracy circle must be outside. */
function getDriftRadiusM(fix: Fix, stopDurationS: number): number {
  const isLongStop = stopDurationS > LONG_STOP_DURATION_S;
  return isLongStop ? DRIFT_RADIUS_M + (fix.accuracyM ?? 0) : DRIFT_RADIUS_M;
}
