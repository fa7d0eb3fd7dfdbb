import type { Position } from '../geometry';

/** One GPS reading. A value that the receiver did not report is null. */
export interface Fix extends Position {
  /** Epoch milliseconds. */
  t: number;
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
}

/** Returns the seconds between two times in epoch milliseconds. */
export function measureDurationS(startT: number, endT: number): number {
  return (endT - startT) / 1000;
}
