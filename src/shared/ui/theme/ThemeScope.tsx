import { vars } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from '../../config';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))
  );
}

const colorVariables = {
  light: createColorVariables(colorsByScheme.light),
  dark: createColorVariables(colorsByScheme.dark),
};

/** Sets the colours of Tailwind classes and of `useColors` for its children. It fills its parent by default. */
export function ThemeScope({
  scheme,
  className = 'flex-1',
  children,
}: {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={colorVariables[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useThemeScheme()];
}
