import { Platform, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../content/AppText';
import { useColors, useThemeScheme } from '../theme/ThemeScope';

/** Returns the props that make a text input and its keyboard follow the app's theme. */
export function useInputAppearance(): TextInputProps {
  const colors = useColors();
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.secondary,
    cursorColor: colors.accent,
    // On iOS this colours the cursor. On Android it fills the selection without transparency.
    selectionColor: Platform.OS === 'ios' ? colors.accent : colors.accentTint,
    selectionHandleColor: colors.accent,
    keyboardAppearance: useThemeScheme(),
  };
}
