import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ShareReportReason } from '@/shared/api';
import { AppText, FieldError, FormTextField, Icon } from '@/shared/ui';
import type { ReportValues } from '../model/useReportForm';

export function ReportFields({ control }: { control: Control<ReportValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <View className="-mt-sm gap-sm">
      <View role="radiogroup" aria-label={t('explore.report.reason')}>
        {ShareReportReason.options.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <Pressable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(reason)}
              className="min-h-touch flex-row items-center gap-md active:opacity-60"
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                size="lg"
                color={isSelected ? 'accent' : 'secondary'}
              />
              <AppText className="flex-1">{t(`explore.report.reasons.${reason}`)}</AppText>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        multiline
        control={control}
        name="comment"
        label={t('explore.report.comment')}
      />
    </View>
  );
}
