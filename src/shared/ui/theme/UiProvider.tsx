import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colorsByScheme, fontFamilies, type Colors, type ColorScheme } from '../../config';
import { ToastProvider } from '../feedback/Toast';
import { ThemeScope } from './ThemeScope';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

const paperThemes = {
  light: createPaperTheme(MD3LightTheme, colorsByScheme.light),
  dark: createPaperTheme(MD3DarkTheme, colorsByScheme.dark),
};

/** Provides everything that the components of this segment need. */
export function UiProvider({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeScope scheme={scheme}>
          <PaperProvider theme={paperThemes[scheme]}>
            <ToastProvider>{children}</ToastProvider>
          </PaperProvider>
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
