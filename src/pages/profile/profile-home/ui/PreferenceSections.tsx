import type { LucideIcon } from 'lucide-react-native';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Units } from '@/shared/api';
import { ListRow, ListSection, SegmentedControl, SwitchRow } from '@/shared/ui';
import type { Preference, Preferences } from '../model/usePreferences';

const THEMES = ['system', 'light', 'dark'] as const;
const RECORDING_INTERVALS_S = [1, 2, 5, 10];

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  description?: string;
  values: readonly Value[];
  formatValue: (value: Value) => string;
  preference: Preference<Value>;
}

function ChoiceRow<Value extends string | number>({
  values,
  formatValue,
  preference: [selectedValue, selectValue],
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View>
      <ListRow {...rowProps} />
      <View className="-mt-xs px-lg pb-lg">
        <SegmentedControl
          label={rowProps.title}
          options={values.map((value) => ({ value, label: formatValue(value) }))}
          selectedValue={selectedValue}
          onSelect={selectValue}
        />
      </View>
    </View>
  );
}

export function PreferenceSections({
  preferences,
  onOpenRemoteKeys,
}: {
  preferences: Preferences;
  onOpenRemoteKeys: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [areSoundsOn, setAreSoundsOn] = preferences.areSoundsOn;
  return (
    <>
      <ListSection title={t('account.profile.sections.settings')}>
        <ChoiceRow
          icon={Ruler}
          title={t('account.profile.units.title')}
          values={Units.options}
          formatValue={(units) => t(`account.profile.units.${units}`)}
          preference={preferences.units}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('account.profile.theme.title')}
          values={THEMES}
          formatValue={(theme) => t(`account.profile.theme.${theme}`)}
          preference={preferences.theme}
        />
      </ListSection>
      <ListSection title={t('account.profile.sections.riding')}>
        <ChoiceRow
          icon={LocateFixed}
          title={t('account.profile.gpsInterval.title')}
          description={t('account.profile.gpsInterval.description')}
          values={RECORDING_INTERVALS_S}
          formatValue={(intervalS) => t('account.profile.gpsInterval.seconds', { intervalS })}
          preference={preferences.recordingIntervalS}
        />
        <SwitchRow
          icon={Volume}
          title={t('account.profile.sounds')}
          description={t('account.profile.soundsDescription')}
          isOn={areSoundsOn}
          onChange={setAreSoundsOn}
        />
        <ListRow
          icon={Gamepad}
          title={t('account.profile.remoteKeys')}
          description={t('account.profile.remoteKeysDescription')}
          onPress={onOpenRemoteKeys}
        />
      </ListSection>
    </>
  );
}
