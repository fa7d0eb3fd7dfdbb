import type { RideSummary } from '@/shared/api';

type RideFigures = Pick<RideSummary, 'distanceM' | 'durationS' | 'score' | 'routeName'>;

export interface RideTotals {
  rideCount: number;
  distanceM: number;
  durationS: number;
  /** Null until the rider has navigated a route. */
  bestScore: number | null;
}

export function computeRideTotals(rides: RideFigures[]): RideTotals {
  // A recording without a route has nothing to miss, so its score does not count.
  const scores = rides.filter(({ routeName }) => routeName !== null).map(({ score }) => score);
  return {
    rideCount: rides.length,
    distanceM: rides.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
    durationS: rides.reduce((sumS, { durationS }) => sumS + durationS, 0),
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
  };
}
