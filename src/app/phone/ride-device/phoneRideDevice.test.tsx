import { act, render } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { Platform, Vibration } from 'react-native';
import { phoneRideDevice } from './phoneRideDevice';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

const { RemoteKeyListener, ScreenWakeLock } = phoneRideDevice;
const startListening = jest.fn();

function pressKey(key: string, repeat = false) {
  const listener = jest.mocked(useKeyEventListener).mock.lastCall?.[0];
  act(() => listener?.({ key, repeat, eventType: 'press' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useKeyEventListener).mockImplementation(function useFakeListener() {
    useEffect(() => void startListening(), []);
    return { startListening, stopListening: jest.fn() };
  });
});

it('warns with both a long vibration and haptics', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue();

  await phoneRideDevice.startVibration('warning');

  expect(vibrate).toHaveBeenCalledWith([0, 500, 200, 500]);
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});

it('plays in silent mode and in the background, and ducks other audio', async () => {
  await phoneRideDevice.playTone('warning');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('plays a tone from its start', async () => {
  await phoneRideDevice.playTone('warning');

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('keeps the screen awake while the wake lock is mounted', () => {
  render(<ScreenWakeLock />);

  expect(useKeepAwake).toHaveBeenCalled();
});

it('reports a held key as a repeat', () => {
  const onKeyPress = jest.fn();
  render(<RemoteKeyListener onKeyPress={onKeyPress} />);

  pressKey('F6', true);

  expect(onKeyPress).toHaveBeenCalledWith({ key: 'F6', isRepeat: true });
});

it('listens again after an arrow key has moved the focus on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<RemoteKeyListener onKeyPress={jest.fn()} />);

  pressKey('ArrowDown');

  expect(startListening).toHaveBeenCalledTimes(2);
});
