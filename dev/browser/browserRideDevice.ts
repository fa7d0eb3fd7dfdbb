import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { toneAssets } from '@/app/phone/ride-device/toneAssets';
import type { RemoteKeyListenerProps, RideDeviceService } from '@/shared/platform';

const VIBRATION_DURATIONS_MS = { warning: 1000, confirmation: 50 };

/** The computer's keyboard stands in for a handlebar remote. */
function RemoteKeyListener({ onKeyPress }: RemoteKeyListenerProps): null {
  useEffect(() => {
    const reportKey = ({ code, repeat }: KeyboardEvent): void =>
      onKeyPress({ key: code, isRepeat: repeat });
    window.addEventListener('keydown', reportKey);
    return () => window.removeEventListener('keydown', reportKey);
  }, [onKeyPress]);
  return null;
}

export const browserRideDevice: RideDeviceService = {
  // Safari and Firefox have no Vibration API.
  startVibration: async (signal) => void navigator.vibrate?.(VIBRATION_DURATIONS_MS[signal]),
  playTone: (signal) => new Audio(Asset.fromModule(toneAssets[signal]).uri).play(),
  ScreenWakeLock: () => null,
  RemoteKeyListener,
};
