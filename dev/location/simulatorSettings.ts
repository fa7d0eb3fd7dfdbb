import { createStore } from 'zustand';
import type { LocationAccess } from '@/shared/platform';

export interface SimulatorSettings {
  /** A stopped rider still receives fixes. */
  isMoving: boolean;
  speedKmh: number;
  /** To the right of the route. */
  offsetM: number;
  hasSignal: boolean;
  /** Simulated seconds per real second. */
  timeFactor: number;
  access: LocationAccess;
}

export const simulatorSettings = createStore<SimulatorSettings>(() => ({
  isMoving: true,
  speedKmh: 60,
  offsetM: 0,
  hasSignal: true,
  timeFactor: 1,
  access: 'granted',
}));
