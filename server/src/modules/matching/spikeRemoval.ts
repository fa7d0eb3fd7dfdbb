import { measureBearingDeg, measureDistanceM, measureTurnDeg } from '@dustbook/core/geometry';
import type { TrackPoint } from '@dustbook/core/track';
import { computeMedian } from './median';

const MIN_JUMP_M = 30;
const NEIGHBOR_STEP_COUNT = 10;
const STEP_TOLERANCE_M = 15;
const MAX_STEP_RATIO = 2;
/** A jump of this many typical steps is too long to be a straight between two bends. */
const EXTREME_STEP_RATIO = 100;
const MAX_SPIKE_POINT_COUNT = 10;
/** A track without times and with longer steps may be drawn, and then every point is intended. */
const MAX_UNTIMED_STEP_M = 40;
const MAX_SPEED_MPS = 70;

/** The movement from the point with the same index to the next one. */
interface Step {
  lengthM: number;
  /** 0 where a time is missing or out of order. */
  durationS: number;
}

/** A step that is much longer than its neighbours, also in relation to its duration. */
interface Jump extends Step {
  fromIndex: number;
  typicalStepM: number;
}

function measureStep(from: TrackPoint, to: TrackPoint): Step {
  const durationS = from.t === null || to.t === null ? 0 : Math.max(0, to.t - from.t) / 1000;
  return { lengthM: measureDistanceM(from, to), durationS };
}

/** Returns the steps around the one that starts at `index`, including that one. */
function listNeighborSteps(points: readonly TrackPoint[], index: number): Step[] {
  const firstIndex = Math.max(0, index - NEIGHBOR_STEP_COUNT);
  return points
    .slice(firstIndex + 1, index + NEIGHBOR_STEP_COUNT + 2)
    .map((point, offset) => measureStep(points[firstIndex + offset], point));
}

function findJumps(points: readonly TrackPoint[]): Jump[] {
  const jumps: Jump[] = [];
  for (let index = 0; index < points.length - 1; index++) {
    const step = measureStep(points[index], points[index + 1]);
    if (step.lengthM < MIN_JUMP_M) continue;
    const neighbors = listNeighborSteps(points, index);
    const typicalStepM = computeMedian(neighbors.map(({ lengthM }) => lengthM));
    const typicalDurationS = computeMedian(neighbors.map(({ durationS }) => durationS));
    if (typicalDurationS === 0 && typicalStepM > MAX_UNTIMED_STEP_M) continue;
    const intervalCount = typicalDurationS > 0 ? Math.max(1, step.durationS / typicalDurationS) : 1;
    if (step.lengthM > computeMaxTravelM(typicalStepM, intervalCount)) {
      jumps.push({ ...step, fromIndex: index, typicalStepM });
    }
  }
  return jumps;
}

function computeMaxTravelM(typicalStepM: number, intervalCount: number): number {
  return STEP_TOLERANCE_M + MAX_STEP_RATIO * typicalStepM * intervalCount;
}

function isExtreme({ lengthM, typicalStepM }: Jump): boolean {
  return lengthM > EXTREME_STEP_RATIO * typicalStepM;
}

function isHeadingKept(points: readonly TrackPoint[], fromIndex: number, toIndex: number): boolean {
  if (fromIndex === 0 || toIndex === points.length - 1) return false;
  const entryDeg = measureBearingDeg(points[fromIndex - 1], points[fromIndex]);
  const exitDeg = measureBearingDeg(points[toIndex], points[toIndex + 1]);
  return Math.abs(measureTurnDeg(entryDeg, exitDeg)) < 90;
}

/** Returns whether the points between the two jumps are a position error. */
function isSpike(points: readonly TrackPoint[], outbound: Jump, inbound: Jump): boolean {
  const pointCount = inbound.fromIndex - outbound.fromIndex;
  if (pointCount > MAX_SPIKE_POINT_COUNT) return false;
  const gapM = measureDistanceM(points[outbound.fromIndex], points[inbound.fromIndex + 1]);
  // A planned detour returns to exactly the vertex where it began.
  if (gapM === 0) return isImpossible(outbound);
  const maxGapM = computeMaxTravelM(outbound.typicalStepM, pointCount + 1);
  if (gapM > Math.min(maxGapM, outbound.lengthM, inbound.lengthM)) return false;
  // Two straights around a planned hairpin also leave and return, but they reverse the heading.
  return (
    pointCount === 1 ||
    isExtreme(outbound) ||
    isExtreme(inbound) ||
    isHeadingKept(points, outbound.fromIndex, inbound.fromIndex + 1)
  );
}

function isImpossible(jump: Jump): boolean {
  return isExtreme(jump) && jump.durationS > 0 && jump.lengthM / jump.durationS > MAX_SPEED_MPS;
}

/** Drops points that jump away from the track and back, and stale fixes at either end. */
export function removeSpikes(points: readonly TrackPoint[]): TrackPoint[] {
  const jumps = findJumps(points);
  const isKept = new Array<boolean>(points.length).fill(true);
  const maxStalePointCount = Math.min(MAX_SPIKE_POINT_COUNT, points.length / 3);
  jumps.forEach((jump, jumpIndex) => {
    if (!isKept[jump.fromIndex]) return;
    const toIndex = jump.fromIndex + 1;
    const inbound = jumps
      .slice(jumpIndex + 1, jumpIndex + 1 + MAX_SPIKE_POINT_COUNT)
      .find((laterJump) => isSpike(points, jump, laterJump));
    if (inbound) {
      isKept.fill(false, toIndex, inbound.fromIndex + 1);
    } else if (isImpossible(jump)) {
      if (toIndex <= maxStalePointCount) isKept.fill(false, 0, toIndex);
      if (points.length - toIndex <= maxStalePointCount) isKept.fill(false, toIndex);
    }
  });
  return points.filter((_point, index) => isKept[index]);
}
