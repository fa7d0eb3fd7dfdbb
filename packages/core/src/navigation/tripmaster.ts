export const CORRECTION_STEP_M = 10;

export type Counter = 'total' | 'partial';

export interface Tripmaster {
  /** On the scale of `RoadbookNote.totalDistM`, which a printed reset does not interrupt. */
  totalM: number;
  partialM: number;
  selectedCounter: Counter;
}

export function advanceTripmaster(tripmaster: Tripmaster, countedM: number): Tripmaster {
  return {
    totalM: tripmaster.totalM + countedM,
    partialM: tripmaster.partialM + countedM,
    selectedCounter: tripmaster.selectedCounter,
  };
}

/** Adds `deltaM` to the selected counter, which stops at 0. */
export function correctSelectedCounter(tripmaster: Tripmaster, deltaM: number): Tripmaster {
  return tripmaster.selectedCounter === 'total'
    ? { ...tripmaster, totalM: Math.max(0, tripmaster.totalM + deltaM) }
    : { ...tripmaster, partialM: Math.max(0, tripmaster.partialM + deltaM) };
}
