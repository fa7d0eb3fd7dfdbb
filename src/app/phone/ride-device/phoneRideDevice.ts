import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import type { RideDeviceService, RideSignal } from '@/shared/platform';
import confirmationTone from '../../../../assets/sounds/confirmation.wav';
import warningTone from '../../../../assets/sounds/warning.wav';
import { RemoteKeyListener } from './RemoteKeyListener';

const WARNING_VIBRATION_PATTERN_MS = [0, 500, 200, 500];
const TONE_ASSETS = { warning: warningTone, confirmation: confirmationTone };

const players: Partial<Record<RideSignal, AudioPlayer>> = {};

function ScreenWakeLock(): null {
  useKeepAwake();
  return null;
}

export const phoneRideDevice: RideDeviceService = {
  ScreenWakeLock,
  RemoteKeyListener,

  startVibration(signal) {
    if (signal === 'confirmation') return notificationAsync(NotificationFeedbackType.Success);
    // Haptics last about 50 ms on Android, and iOS suppresses them in Low Power Mode.
    Vibration.vibrate(WARNING_VIBRATION_PATTERN_MS);
    return notificationAsync(NotificationFeedbackType.Error);
  },

  async playTone(signal) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    const player = (players[signal] ??= createAudioPlayer(TONE_ASSETS[signal]));
    await player.seekTo(0);
    player.play();
  },
};
