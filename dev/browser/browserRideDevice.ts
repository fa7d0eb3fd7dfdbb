import { useEffect } from 'react';
import type { RemoteKeyListenerProps, RideDeviceService, RideSignal } from '@/shared/platform';

const VIBRATION_DURATIONS_MS = { warning: 1000, confirmation: 50 };
const TONE_FREQUENCIES_HZ = { warning: 660, confirmation: 1320 };
const TONE_DURATION_S = 0.2;
const TONE_GAIN = 0.1;

let audioContext: AudioContext | undefined;

/** Synthesises a quiet beep, because a browser cannot load the phone's sound files offline. */
async function playTone(signal: RideSignal): Promise<void> {
  audioContext ??= new AudioContext();
  const oscillator = new OscillatorNode(audioContext, { frequency: TONE_FREQUENCIES_HZ[signal] });
  oscillator
    .connect(new GainNode(audioContext, { gain: TONE_GAIN }))
    .connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(audioContext.currentTime + TONE_DURATION_S);
}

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
  playTone,
  ScreenWakeLock: () => null,
  RemoteKeyListener,
};
