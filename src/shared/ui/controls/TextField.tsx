import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fontFamilies, radii, sizes, spacing, typeScale } from '../../config';
import { AppText } from '../content/AppText';
import { IsInsideSheetContext } from '../overlays/sheetContext';
import { useColors } from '../theme/ThemeScope';
import { FieldError } from './FieldError';
import { useInputAppearance } from './useInputAppearance';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  errorMessage?: string;
  /** Shown at the right of the label, such as a character count. */
  hint?: string;
  /** Shows a short code in large, spaced characters. */
  isCode?: boolean;
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.hairline,
    borderRadius: radii.control,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.button[0],
  },
  multiline: { minHeight: sizes.illustration, textAlignVertical: 'top' },
  code: {
    minHeight: sizes.preview,
    fontFamily: fontFamilies.extrabold,
    fontSize: typeScale.tabTitle[0],
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});

export function TextField({
  label,
  errorMessage,
  hint,
  isCode = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.border;
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View className="gap-xs">
      <View className="flex-row justify-between gap-sm">
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="metadata" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <Input
        aria-label={label}
        {...appearance}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isCode && styles.code,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` that is bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
