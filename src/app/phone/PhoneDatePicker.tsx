import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';
import { formatDate } from '@/shared/i18n';
import type { DatePickerProps } from '@/shared/platform';
import { AppText, useColors, useThemeScheme } from '@/shared/ui';

function IosDatePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const { accent } = useColors();
  const scheme = useThemeScheme();
  return (
    <DateTimePicker
      display="compact"
      mode={mode}
      value={value}
      accessibilityLabel={label}
      accentColor={accent}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no inline picker, only a dialog. */
function AndroidDatePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const valueText = mode === 'date' ? formatDate(value.getTime()) : dayjs(value).format('HH:mm');

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={openDialog}
      className="min-h-touch justify-center rounded-control bg-muted px-lg active:opacity-70"
    >
      <AppText variant="bodyStrong">{valueText}</AppText>
    </Pressable>
  );
}

export function PhoneDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}
