import { measureCoveredM } from './coverage';
import type { PreparedRoute } from './preparedRoute';
import type { RideState } from './rideState';

const FINISH_ZONE_M = 30;
/** A rider who is this far before the finish again is still riding, as after joining a loop partway. */
const RESUME_DISTANCE_M = 200;
const MIN_COVERED_M = 200;

/** Returns the next value of `state.isFinished`. Merely starting at the finish is no arrival. */
export function detectFinish({ kind, lengthM }: PreparedRoute, state: RideState): boolean {
  if (kind !== 'geometry') return lengthM > 0 && state.tripmaster.totalM >= lengthM;
  const remainingM = lengthM - state.progress.distM;
  if (state.isFinished) return remainingM <= RESUME_DISTANCE_M;
  return (
    remainingM <= FINISH_ZONE_M &&
    measureCoveredM(state.coverage) >= Math.min(MIN_COVERED_M, lengthM / 2)
  );
}
