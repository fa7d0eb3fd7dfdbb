import type { Surface } from '../route';
import type { LandmarkKind } from './maneuver';

/** A chain of circular arcs. */
export interface TulipStroke {
  surface: Surface;
  /**
   * Triples of `x`, `y` and `turnDeg`: a point, and the heading change along the arc that ends
   * there. A right turn is positive, and 0 is a straight line.
   */
  arcs: number[];
}

/** A point and a direction. `headingDeg` is 0 toward the top and grows clockwise. */
export interface TulipPose {
  x: number;
  y: number;
  headingDeg: number;
}

/** The stored geometry of a junction diagram: integers in the tulip view box, with `y` downward. */
export interface Tulip {
  /** In riding order, from the dot to the base of the arrowhead. */
  route: TulipStroke[];
  /** The ways not taken. */
  branches: TulipStroke[];
  /** The base of the arrowhead. */
  arrow: TulipPose;
  /** The point that the note's distance refers to, and the direction of the pin's head. */
  pin: TulipPose;
  landmarks: (TulipPose & { kind: LandmarkKind | 'finish' })[];
  /** The width of the lines in a dense tulip, as a percentage. The default is 100. */
  lineWidthPct?: number;
}
