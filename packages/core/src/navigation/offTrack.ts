import { measureDurationS } from './fix';
import type { Motion } from './motion';
import { MAX_ON_ROUTE_OFFSET_M } from './progressCandidates';

const MIN_EXCURSION_DURATION_S = 10;
/** Over a longer interval it is unknown where the rider left or rejoined the route. */
const MAX_INTERPOLATION_INTERVAL_S = 10;

export interface OffTrackState {
  isOffTrack: boolean;
  /** The distance ridden more than 50 m from the route, in excursions of 10 s or more. */
  offTrackM: number;
  /** Null on the route. `pendingM` joins `offTrackM` once the excursion has lasted 10 s. */
  excursion: { startT: number; pendingM: number } | null;
}

/** The distances to the route at the previous and the latest fix. */
interface Offsets {
  previousOffsetM: number;
  offsetM: number;
}

export const INITIAL_OFF_TRACK: OffTrackState = {
  isOffTrack: false,
  offTrackM: 0,
  excursion: null,
};

export function advanceOffTrack(
  state: OffTrackState,
  motion: Motion,
  offsets: Offsets
): OffTrackState {
  const { isOffTrack, offTrackM, excursion } = state;
  if (offsets.offsetM <= MAX_ON_ROUTE_OFFSET_M) {
    if (excursion === null) return state;
    const returnM = isOffTrack ? measureOutsideM(motion, offsets) : 0;
    return { isOffTrack: false, offTrackM: offTrackM + returnM, excursion: null };
  }
  const startT = excursion?.startT ?? motion.fix.t;
  const pendingM = (excursion?.pendingM ?? 0) + measureOutsideM(motion, offsets);
  return measureDurationS(startT, motion.fix.t) >= MIN_EXCURSION_DURATION_S
    ? { isOffTrack: true, offTrackM: offTrackM + pendingM, excursion: { startT, pendingM: 0 } }
    : { isOffTrack: false, offTrackM, excursion: { startT, pendingM } };
}

/** Returns the part of `countedM` beyond 50 m from the route. At least one offset is beyond it. */
function measureOutsideM(
  { countedM, intervalS }: Motion,
  { previousOffsetM, offsetM }: Offsets
): number {
  const innerOffsetM = Math.min(previousOffsetM, offsetM);
  const outerOffsetM = Math.max(previousOffsetM, offsetM);
  if (innerOffsetM > MAX_ON_ROUTE_OFFSET_M) return countedM;
  if (intervalS > MAX_INTERPOLATION_INTERVAL_S) return 0;
  return (countedM * (outerOffsetM - MAX_ON_ROUTE_OFFSET_M)) / (outerOffsetM - innerOffsetM);
}
