import { useMutation } from '@tanstack/react-query';
import type { ProfileInput, Units } from '@/shared/api';
import { useCurrentUser, useSaveChanges } from '@/shared/session';
import {
  recordingIntervalSetting,
  soundsSetting,
  themeSetting,
  useSetting,
} from '@/shared/settings';

export type Preference<Value> = [value: Value, setValue: (value: Value) => void];

export interface Preferences {
  displayName: Preference<string>;
  units: Preference<Units>;
  theme: Preference<typeof themeSetting.defaultValue>;
  recordingIntervalS: Preference<number>;
  areSoundsOn: Preference<boolean>;
}

/** The name and the units belong to the account and sync. The others belong to this phone. */
export function usePreferences(): Preferences {
  const { id, displayName, units } = useCurrentUser();
  const saveChanges = useSaveChanges();
  const { mutate: updateProfile } = useMutation({
    mutationFn: (fields: Partial<ProfileInput>) =>
      saveChanges([
        {
          kind: 'updateProfile',
          recordType: 'user',
          recordId: id,
          profile: { displayName, units, ...fields },
        },
      ]),
  });
  return {
    displayName: [displayName, (value) => updateProfile({ displayName: value })],
    units: [units, (value) => updateProfile({ units: value })],
    theme: useSetting(themeSetting),
    recordingIntervalS: useSetting(recordingIntervalSetting),
    areSoundsOn: useSetting(soundsSetting),
  };
}
