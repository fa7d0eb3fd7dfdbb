import { useState } from 'react';
import { z } from 'zod';
import { soundsSetting, useSetting, type Setting } from '@/shared/settings';

/** `auto` follows the app's theme. */
export const DISPLAYS = ['auto', 'light', 'dark'] as const;
/** Values of the native stack's `orientation` option. */
export const ORIENTATIONS = ['default', 'portrait_up', 'landscape'] as const;

const screenPreferencesSchema = z.object({
  mode: z.enum(['roadbook', 'offRoad']),
  display: z.enum(DISPLAYS),
  orientation: z.enum(ORIENTATIONS),
});
type ScreenPreferences = z.infer<typeof screenPreferencesSchema>;

const screenPreferencesSetting: Setting<ScreenPreferences> = {
  key: 'ridingScreen',
  schema: screenPreferencesSchema,
  defaultValue: { mode: 'roadbook', display: 'auto', orientation: 'default' },
};

export interface RidePreferences extends ScreenPreferences {
  isSoundOn: boolean;
}

/** A change of the screen applies at once, even when a full disk keeps it from being stored. */
export function useRidePreferences(): [
  preferences: RidePreferences,
  changePreferences: (changes: Partial<RidePreferences>) => void,
] {
  const [storedPreferences, storePreferences] = useSetting(screenPreferencesSetting);
  const [changedPreferences, setChangedPreferences] = useState<ScreenPreferences | null>(null);
  const [isSoundOn, setIsSoundOn] = useSetting(soundsSetting);
  const screenPreferences = changedPreferences ?? storedPreferences;

  function changePreferences(changes: Partial<RidePreferences>): void {
    if (changes.isSoundOn !== undefined) setIsSoundOn(changes.isSoundOn);
    const newPreferences = screenPreferencesSchema.parse({ ...screenPreferences, ...changes });
    setChangedPreferences(newPreferences);
    storePreferences(newPreferences);
  }

  return [{ ...screenPreferences, isSoundOn }, changePreferences];
}
