import type { Position } from '../geometry';

export const MANEUVER_KINDS = [
  'start',
  'finish',
  'junction',
  'roundabout',
  'waypoint',
  'speed_zone',
  'surface_change',
  'landmark',
  'corner',
] as const;

/** One event on the route. */
export interface Maneuver extends Position {
  kind: (typeof MANEUVER_KINDS)[number];
  distM: number;
}
