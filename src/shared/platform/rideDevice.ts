import type { ComponentType } from 'react';

export type RideSignal = 'warning' | 'confirmation';

export interface RemoteKeyPress {
  /** A `KeyboardEvent.code` name, or the platform's key code for a key without one. */
  key: string;
  /** True for the further events of a key that is held. */
  isRepeat: boolean;
}

export interface RemoteKeyListenerProps {
  onKeyPress: (press: RemoteKeyPress) => void;
}

/** The hardware that a ride uses, apart from the GPS receiver. */
export interface RideDeviceService {
  startVibration: (signal: RideSignal) => Promise<void>;
  playTone: (signal: RideSignal) => Promise<void>;
  /** Keeps the screen on while it is mounted. */
  ScreenWakeLock: ComponentType;
  /** Mount one at a time: the native module has a single listener. */
  RemoteKeyListener: ComponentType<RemoteKeyListenerProps>;
}
