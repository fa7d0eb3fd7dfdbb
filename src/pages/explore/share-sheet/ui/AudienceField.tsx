import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShareVisibility } from '@/shared/api';
import { AppText, FieldError, FilterChips, SegmentedControl } from '@/shared/ui';
import type { ShareValues } from '../model/shareForm';
import type { ShareFormData } from '../model/useShareFormData';

interface AudienceFieldProps extends Pick<ShareFormData, 'groups'> {
  control: Control<ShareValues>;
}

export function AudienceField({ control, groups }: AudienceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { field: groupId, fieldState } = useController({ control, name: 'groupId' });
  const isForGroup = visibility.value === 'group';

  return (
    <View className="gap-xs">
      <SegmentedControl
        label={t('explore.sheet.visibility')}
        options={ShareVisibility.options.map((value) => ({
          value,
          label: t(`explore.sheet.visibilities.${value}`),
        }))}
        selectedValue={visibility.value}
        onSelect={visibility.onChange}
      />
      <AppText variant="metadata" color="secondary">
        {isForGroup && groups.length === 0
          ? t('explore.sheet.noGroups')
          : t(`explore.sheet.audiences.${visibility.value}`)}
      </AppText>
      {isForGroup && groups.length > 0 && (
        <FilterChips
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={groupId.value}
          onSelect={groupId.onChange}
        />
      )}
      {isForGroup && <FieldError message={fieldState.error?.message} />}
    </View>
  );
}
