import { MAX_SHARE_CAPACITY } from '@dustbook/core/limits';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnShare } from '@/shared/api';
import { FieldError, IconButton, TextField } from '@/shared/ui';
import { getMinCapacity, type ShareValues } from '../model/shareForm';

interface CapacityFieldProps {
  control: Control<ShareValues>;
  /** Null for a new share. */
  share: OwnShare | null;
}

export function CapacityField({ control, share }: CapacityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'capacity' });
  const minCapacity = getMinCapacity(share);
  const ridersCount = share?.ridersCount ?? 0;

  function changeCapacity(increment: number): void {
    const capacity = (Number.parseInt(field.value, 10) || 0) + increment;
    field.onChange(String(Math.min(MAX_SHARE_CAPACITY, Math.max(minCapacity, capacity))));
  }

  return (
    <View className="gap-xs">
      <View className="flex-row items-end gap-sm">
        <View className="flex-1">
          <TextField
            label={t('explore.sheet.capacity')}
            hint={
              ridersCount > 0
                ? t('explore.sheet.joinedCount', { ridersCount })
                : t('common.range', { from: minCapacity, to: MAX_SHARE_CAPACITY })
            }
            value={field.value}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={field.onChange}
          />
        </View>
        <View className="h-button flex-row items-center rounded-control bg-muted">
          <IconButton
            icon={Minus}
            label={t('explore.sheet.fewerRiders')}
            onPress={() => changeCapacity(-1)}
          />
          <IconButton
            icon={Plus}
            label={t('explore.sheet.moreRiders')}
            onPress={() => changeCapacity(1)}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
