import type { TurnType } from './maneuver';

export const MAX_STRAIGHT_DEG = 20;
const MAX_BEAR_DEG = 50;
const MAX_PLAIN_TURN_DEG = 120;
const MAX_SHARP_DEG = 155;

export function selectTurnType(angleDeg: number): TurnType {
  const absoluteAngleDeg = Math.abs(angleDeg);
  if (absoluteAngleDeg < MAX_STRAIGHT_DEG) return 'straight';
  if (absoluteAngleDeg < MAX_BEAR_DEG) return 'bear';
  if (absoluteAngleDeg < MAX_PLAIN_TURN_DEG) return 'turn';
  return absoluteAngleDeg < MAX_SHARP_DEG ? 'sharp' : 'hairpin';
}
