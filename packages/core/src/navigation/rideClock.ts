import type { RideEvent } from './rideEvent';

const DEFAULT_FIX_INTERVAL_S = 1;

/** Times are epoch milliseconds, and all come from events. */
export interface RideClock {
  startT: number;
  /** The latest time of any event. */
  nowT: number;
  /** `nowT` at the last accepted fix. The fix's own time may lag behind the phone's clock. */
  lastSignalT: number;
  fixIntervalS: number;
}

/** `clock` is null before the first event. A rejected fix must not be passed. */
export function advanceClock(clock: RideClock | null, event: RideEvent): RideClock {
  const nowT = Math.max(clock?.nowT ?? event.t, event.t);
  const fixIntervalS = event.type === 'start' ? event.fixIntervalS : clock?.fixIntervalS;
  return {
    startT: clock?.startT ?? nowT,
    nowT,
    lastSignalT: clock === null || event.type === 'fix' ? nowT : clock.lastSignalT,
    fixIntervalS: fixIntervalS ?? DEFAULT_FIX_INTERVAL_S,
  };
}
