import { z } from 'zod';
import type { Setting } from './useSetting';

export const themeSetting: Setting<'system' | 'light' | 'dark'> = {
  key: 'theme',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
};

export const soundsSetting: Setting<boolean> = {
  key: 'sounds',
  schema: z.boolean(),
  defaultValue: true,
};

/** Seconds between fixes when recording without a route. */
export const recordingIntervalSetting: Setting<number> = {
  key: 'recordingIntervalS',
  schema: z.number().positive(),
  defaultValue: 5,
};
