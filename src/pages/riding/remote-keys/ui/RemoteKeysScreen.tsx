import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  REMOTE_ACTIONS,
  REMOTE_PRESETS,
  type RemoteAction,
  type RemoteKeys,
} from '@/entities/ride';
import {
  AppText,
  Banner,
  Button,
  Dialog,
  ListRow,
  ListSection,
  Pill,
  SegmentedControl,
  StackLayout,
} from '@/shared/ui';
import { formatKeyName } from '../model/keyNames';

const PRESET_NAMES = ['keyboard', 'media'] as const;
type PresetName = (typeof PRESET_NAMES)[number];

interface RemoteKeysScreenProps {
  keys: RemoteKeys;
  /** The action that gets the next pressed key. */
  selectedAction: RemoteAction | null;
  onBack: () => void;
  onSelectPreset: (keys: RemoteKeys) => void;
  onSelectAction: (action: RemoteAction | null) => void;
  onClearKey: () => void;
}

/** Keys of actions that a preset does not cover are ignored. */
function findPresetName(keys: RemoteKeys): PresetName | 'custom' {
  const isMatching = (preset: RemoteKeys): boolean =>
    REMOTE_ACTIONS.every(
      (action) => preset[action] === undefined || preset[action] === keys[action]
    );
  return PRESET_NAMES.find((name) => isMatching(REMOTE_PRESETS[name])) ?? 'custom';
}

function KeyLabel({ assignedKey }: { assignedKey: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return assignedKey === undefined ? (
    <Pill label={t('riding.remote.unassigned')} />
  ) : (
    <Pill tone="accent" label={formatKeyName(assignedKey)} />
  );
}

export function RemoteKeysScreen({
  keys,
  selectedAction,
  onBack,
  onSelectPreset,
  onSelectAction,
  onClearKey,
}: RemoteKeysScreenProps): ReactElement {
  const { t } = useTranslation();
  const presetName = findPresetName(keys);
  return (
    <StackLayout title={t('riding.remote.title')} onBack={onBack}>
      <AppText color="secondary">{t('riding.remote.introduction')}</AppText>
      <SegmentedControl<PresetName | 'custom'>
        label={t('riding.remote.preset')}
        options={PRESET_NAMES.map((value) => ({
          value,
          label: t(`riding.remote.presets.${value}`),
        }))}
        selectedValue={presetName}
        onSelect={(name) => name !== 'custom' && onSelectPreset(REMOTE_PRESETS[name])}
      />
      {presetName === 'media' && <Banner icon={Info} message={t('riding.remote.mediaNotice')} />}
      <ListSection title={t('riding.remote.buttons')}>
        {REMOTE_ACTIONS.map((action) => (
          <ListRow
            key={action}
            title={t(`riding.remote.actions.${action}`)}
            trailing={<KeyLabel assignedKey={keys[action]} />}
            onPress={() => onSelectAction(action)}
          />
        ))}
      </ListSection>
      {selectedAction && (
        <Dialog
          title={t('riding.remote.assignTitle')}
          message={t('riding.remote.assignMessage', {
            action: t(`riding.remote.actions.${selectedAction}`),
          })}
          onDismiss={() => onSelectAction(null)}
        >
          <View className="gap-sm">
            <Button variant="outlined" label={t('riding.remote.clear')} onPress={onClearKey} />
            <Button
              variant="plain"
              label={t('common.cancel')}
              onPress={() => onSelectAction(null)}
            />
          </View>
        </Dialog>
      )}
    </StackLayout>
  );
}
