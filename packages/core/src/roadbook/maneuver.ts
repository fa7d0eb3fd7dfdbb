import type { Position } from '../geometry';
import type { Surface } from '../route';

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

export const LANDMARK_KINDS = ['ford', 'gate', 'cattle_grid', 'level_crossing', 'tunnel'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/** `bend` and `long_bend` follow a mapped way. `keep_*` selects one way of a fork. */
export const TURN_TYPES = [
  'straight',
  'bear',
  'turn',
  'sharp',
  'hairpin',
  'bend',
  'long_bend',
  'keep_left',
  'keep_middle',
  'keep_right',
  'turnaround',
  'roundabout',
  'roundabout_exit',
] as const;
export type TurnType = (typeof TURN_TYPES)[number];

export interface Turn {
  type: TurnType;
  /** -180 to 180. A right turn is positive. */
  angleDeg: number;
}

/** One event on the route. */
export interface Maneuver extends Position {
  kind: (typeof MANEUVER_KINDS)[number];
  distM: number;
  /** `junction`, `roundabout` and `corner`. */
  turn?: Turn;
  /** `roundabout`: 1 for the first exit. */
  exitNumber?: number;
  /** The surface after the maneuver, where it changes. */
  surface?: Surface;
  /** The name of a waypoint, or the number or name of the road that the route joins. */
  name?: string;
  /** The number or name of the road that the route leaves for an unnamed way. */
  previousRoadName?: string;
  landmark?: LandmarkKind;
  /** `speed_zone`: present at the start of the zone and absent at its end. */
  limitKmh?: number;
}
