import { measureDurationS } from './fix';
import type { RideState } from './rideState';

const MIN_SIGNAL_TIMEOUT_S = 5;
const MAX_MISSED_FIX_COUNT = 3;

/** `searching` lasts until the first accepted fix. */
export type GpsSignal =
  { status: 'searching' | 'lost'; accuracyM: null } | { status: 'available'; accuracyM: number };

/** Rejected fixes do not count as a signal, since they move no instrument. */
export function selectGpsSignal({ clock, motion }: RideState): GpsSignal {
  const accuracyM = motion?.fix.accuracyM ?? null;
  if (clock === null || accuracyM === null) return { status: 'searching', accuracyM: null };
  const timeoutS = Math.max(MIN_SIGNAL_TIMEOUT_S, MAX_MISSED_FIX_COUNT * clock.fixIntervalS);
  return measureDurationS(clock.lastSignalT, clock.nowT) > timeoutS
    ? { status: 'lost', accuracyM: null }
    : { status: 'available', accuracyM };
}
