import type { Position } from '../geometry';

/** `off_piste` has no mapped way. `unknown` is outside the imported road data. */
export const SURFACES = ['paved', 'track', 'trail', 'off_piste', 'unknown'] as const;
export type Surface = (typeof SURFACES)[number];

export const DEFAULT_WAYPOINT_RADIUS_M = 30;

export interface RoutePoint extends Position {
  /** Elevation in metres. */
  ele: number | null;
}

export interface RouteSegment {
  fromIdx: number;
  /** Inclusive, and equal to `fromIdx` of the next segment. */
  toIdx: number;
  kind: 'road' | 'offroad';
  surface: Surface;
}

export interface Waypoint extends Position {
  id: string;
  name: string;
  distM: number;
  radiusM: number;
  /** The number that the rider sees: 1 for the first waypoint along the route. */
  order: number;
  mandatory: boolean;
  /** A conversion replaces generated waypoints and repositions the others. */
  generated: boolean;
}

export interface SpeedZone {
  id: string;
  startDistM: number;
  endDistM: number;
  limitKmh: number;
  /** The coordinates by which a conversion repositions the zone. Null without route geometry. */
  start: Position | null;
  end: Position | null;
}

/** A part of the route that the map data marks private or closed to motor vehicles. */
export interface AccessWarning {
  startDistM: number;
  endDistM: number;
  restriction: 'private' | 'no_motor_vehicles';
}
