import type { Position } from '@dustbook/core/geometry';
import type { RoutePoint, Surface } from '@dustbook/core/route';
import type { WayAttributes } from '../road-graph/roadWays';

export type { WayAttributes };

/** A part of the path on one way or on none. `toIdx` equals `fromIdx` of the next span. */
export interface PathSpan {
  fromIdx: number;
  toIdx: number;
  surface: Surface;
  /** Null where `surface` is `off_piste` or `unknown`. */
  way: WayAttributes | null;
}

/** A way at a junction on which the path neither arrives nor leaves. */
export interface JunctionBranch {
  way: WayAttributes;
  /** Starts at the junction and follows the way for up to 55 m. */
  geometry: Position[];
  /** False when the way is one-way toward the junction. */
  isOutbound: boolean;
}

export interface PathJunction {
  pointIndex: number;
  branches: JunctionBranch[];
}

/** The matcher's result. Spans and junctions are in path order, and the spans cover the geometry. */
export interface MatchedPath {
  geometry: RoutePoint[];
  spans: PathSpan[];
  junctions: PathJunction[];
}
