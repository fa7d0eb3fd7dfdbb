import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../config';
import { useColors } from '../theme/ThemeScope';

const VARIANT_CLASSES = {
  tabTitle: 'font-bold text-tabTitle',
  headline: 'font-bold text-headline',
  appBar: 'font-bold text-appBar',
  cardTitle: 'font-bold text-cardTitle',
  button: 'font-bold text-button',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  metadata: 'font-regular text-metadata',
  label: 'font-semibold text-metadata',
  tabLabel: 'font-medium text-tabLabel',
  badge: 'font-bold text-tabLabel',
  attribution: 'font-regular text-attribution',
  noteTotal: 'font-extrabold text-noteTotal',
  instrumentSmall: 'font-extrabold text-instrumentSmall',
  instrumentMedium: 'font-extrabold text-instrumentMedium',
  instrumentLarge: 'font-extrabold text-instrumentLarge',
  instrumentHuge: 'font-extrabold text-instrumentHuge',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

export const MAX_FONT_SCALE = 1.6;
/** For text that is large already, or whose row cannot wrap. */
export const REDUCED_MAX_FONT_SCALE = 1.2;
const TITLE_VARIANTS: TextVariant[] = ['tabTitle', 'headline', 'appBar'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, so that a changing number does not move. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        TITLE_VARIANTS.includes(variant) ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE
      }
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...textProps}
    />
  );
}
