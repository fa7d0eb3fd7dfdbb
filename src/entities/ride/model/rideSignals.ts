import { getServices, type RideSignal } from '@/shared/platform';
import { readSetting, soundsSetting } from '@/shared/settings';
import type { NavigationReadings } from './rideReadings';

function isOverLimit({ speedZoneAlert }: NavigationReadings): boolean {
  return speedZoneAlert?.status === 'over_limit';
}

/** Returns the signal for what has changed from `previous` to `current`, if any. */
export function detectSignal(
  previous: NavigationReadings,
  current: NavigationReadings
): RideSignal | null {
  if (current.isOffTrack && !previous.isOffTrack) return 'warning';
  if (isOverLimit(current) && !isOverLimit(previous)) return 'warning';
  if (current.gpsSignal.status === 'lost' && previous.gpsSignal.status !== 'lost') return 'warning';
  return current.waypointsHit > previous.waypointsHit ? 'confirmation' : null;
}

export async function emitSignal(signal: RideSignal): Promise<void> {
  const { rideDevice } = getServices();
  const isSoundOn = await readSetting(soundsSetting);
  await Promise.all([rideDevice.startVibration(signal), isSoundOn && rideDevice.playTone(signal)]);
}
