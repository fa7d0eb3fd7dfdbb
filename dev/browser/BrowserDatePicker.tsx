import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { fontFamilies, radii, sizes, spacing, typeScale } from '@/shared/config';
import type { DatePickerProps } from '@/shared/platform';
import { useColors, useThemeScheme } from '@/shared/ui';

export function BrowserDatePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const parts = { date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') };

  function changePart(inputValue: string): void {
    // The value of an incomplete input is empty.
    if (inputValue === '') return;
    const changedParts = { ...parts, [mode]: inputValue };
    onChange(new Date(`${changedParts.date}T${changedParts.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => changePart(target.value)}
      style={{
        height: sizes.touch,
        paddingInline: spacing.md,
        border: 'none',
        borderRadius: radii.control,
        background: colors.muted,
        color: colors.text,
        colorScheme,
        fontFamily: fontFamilies.semibold,
        fontSize: typeScale.body[0],
      }}
    />
  );
}
