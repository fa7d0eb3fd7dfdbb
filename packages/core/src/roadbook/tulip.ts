import type { Surface } from '../route';

/** The stored geometry of a junction diagram, heading-up. */
export interface Tulip {
  strokes: { isRoute: boolean; surface: Surface; coordinates: number[] }[];
}
