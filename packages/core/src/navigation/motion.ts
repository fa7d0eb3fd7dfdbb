import { measureBearingDeg, measureDistanceM } from '../geometry';
import { measureDurationS, type Fix } from './fix';
import { advanceOdometer, type Odometer } from './odometer';

const SPEED_WINDOW_S = 5;
const MIN_HEADING_SPEED_MPS = 1;
const HEADING_BASELINE_M = 15;

/** The rider's movement at the latest accepted fix. It does not depend on the route. */
export interface Motion {
  fix: Fix;
  /** Null at the first fix and after a relocation. */
  previousFix: Fix | null;
  /** Seconds since `previousFix`. */
  intervalS: number;
  /** The fixes of the speed window, oldest first, ending with `fix`. */
  recentFixes: readonly Fix[];
  odometer: Odometer;
  /** The distance that `fix` added to the odometer. */
  countedM: number;
  /** An estimate of the way from `previousFix`, including bends that a gap in the fixes hides. */
  travelM: number;
  speedMps: number;
  /** Null when `fix` shows no direction of travel, as in a stop. */
  headingDeg: number | null;
  /** The last known `headingDeg`. */
  capDeg: number | null;
}

/** Starts at `fix` with the odometer at `distanceM`. */
export function startMotion(fix: Fix, distanceM: number): Motion {
  const speedMps = fix.speedMps ?? 0;
  const headingDeg = getReportedHeadingDeg(fix, speedMps);
  return {
    fix,
    previousFix: null,
    intervalS: 0,
    recentFixes: [fix],
    odometer: { distanceM, countedFix: fix, isMoving: false },
    countedM: 0,
    travelM: 0,
    speedMps,
    headingDeg,
    capDeg: headingDeg,
  };
}

export function advanceMotion(motion: Motion, fix: Fix): Motion {
  const previousFix = motion.fix;
  const intervalS = measureDurationS(previousFix.t, fix.t);
  const windowStartT = fix.t - SPEED_WINDOW_S * 1000;
  const earlierFixes = motion.recentFixes.filter(({ t }) => t >= windowStartT);
  const speedMps = fix.speedMps ?? measureSpeedMps(earlierFixes[0] ?? previousFix, fix);
  const odometer = advanceOdometer(motion.odometer, fix, speedMps);
  const countedM = odometer.distanceM - motion.odometer.distanceM;
  const headingDeg =
    getReportedHeadingDeg(fix, speedMps) ?? (countedM > 0 ? deriveHeadingDeg(motion, fix) : null);
  return {
    fix,
    previousFix,
    intervalS,
    recentFixes: [...earlierFixes, fix],
    odometer,
    countedM,
    travelM: Math.max(countedM, motion.odometer.isMoving ? motion.speedMps * intervalS : 0),
    speedMps,
    headingDeg,
    capDeg: headingDeg ?? motion.capDeg,
  };
}

function measureSpeedMps(from: Fix, to: Fix): number {
  return measureDistanceM(from, to) / measureDurationS(from.t, to.t);
}

/** A receiver at rest reports an arbitrary heading. */
function getReportedHeadingDeg(fix: Fix, speedMps: number): number | null {
  return speedMps >= MIN_HEADING_SPEED_MPS ? fix.headingDeg : null;
}

function deriveHeadingDeg({ recentFixes, odometer }: Motion, fix: Fix): number {
  if (!odometer.isMoving) return measureBearingDeg(odometer.countedFix, fix);
  const origin = recentFixes.findLast(
    (recentFix) => measureDistanceM(recentFix, fix) >= HEADING_BASELINE_M
  );
  return measureBearingDeg(origin ?? recentFixes[0], fix);
}
