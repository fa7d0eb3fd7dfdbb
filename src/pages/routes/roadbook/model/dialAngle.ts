import { toDegrees } from '@dustbook/core/geometry';

/** A drag snaps to coarse steps, so that a gloved finger reaches 90° exactly. */
export const DRAG_STEP_DEG = 15;
export const BUTTON_STEP_DEG = 5;
const MAX_ANGLE_DEG = 180;
/** Nearer to the centre, a small movement would change the angle by a large amount. */
const MIN_TOUCH_RADIUS = 16;

/** Returns the angle of a touch at an offset from the dial's centre, or null at the centre. */
export function measureDialAngleDeg(offsetX: number, offsetY: number): number | null {
  if (Math.hypot(offsetX, offsetY) < MIN_TOUCH_RADIUS) return null;
  const stepCount = Math.round(toDegrees(Math.atan2(offsetX, -offsetY)) / DRAG_STEP_DEG);
  return stepCount === 0 ? 0 : stepCount * DRAG_STEP_DEG;
}

/** Returns the next multiple of `stepDeg` after `angleDeg`. A negative `stepDeg` steps to the left. */
export function stepAngleDeg(angleDeg: number, stepDeg: number): number {
  const stepCount = Math.floor(angleDeg / stepDeg) + 1;
  if (stepCount === 0) return 0;
  return Math.max(-MAX_ANGLE_DEG, Math.min(stepCount * stepDeg, MAX_ANGLE_DEG));
}
