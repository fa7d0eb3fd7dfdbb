import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { fixedColors, typeScale } from '@/shared/config';
import { useViewSize } from '@/shared/map';
import { AppText } from '@/shared/ui';
import { useWindowShape } from '../../model/useWindowShape';

/** The advances of tabular Inter ExtraBold. A decimal point or a degree sign is narrower than a digit. */
const DIGIT_WIDTH_EM = 0.66;
const SYMBOL_WIDTH_EM = 0.45;
const LETTER_SPACING_EM = -0.03;

interface InstrumentProps {
  label: string;
  value: string;
  /** The largest size of the value. A longer value shrinks to fit. */
  variant: 'noteTotal' | 'instrumentSmall' | 'instrumentMedium' | 'instrumentLarge';
  /** The share of the row's width, relative to the other instruments. */
  flex?: number;
  /** Marks the counter that corrections change. */
  isSelected?: boolean;
  onPress?: () => void;
}

function measureWidthEm(value: string): number {
  const digitCount = value.replace(/\D/g, '').length;
  const symbolCount = value.length - digitCount;
  return digitCount * DIGIT_WIDTH_EM + symbolCount * SYMBOL_WIDTH_EM;
}

export function Instrument({
  label,
  value,
  variant,
  flex = 1,
  isSelected = false,
  onPress,
}: InstrumentProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useWindowShape();
  const { size, onLayout } = useViewSize();
  const [maxFontSize, lineHeight] = typeScale[variant];
  const fontSize = Math.min(maxFontSize, (size?.width ?? Infinity) / measureWidthEm(value));
  const selectionStyle = isSelected && { color: fixedColors.panelYellow };
  const accessibilityLabel = t('riding.instruments.reading', { label, value });
  const cellClasses = `justify-center bg-black px-md ${isCompact ? 'py-2xs' : 'py-xs'}`;
  const content = (
    <View onLayout={onLayout} className="pt-2xs">
      <AppText
        variant="badge"
        color="secondary"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        className="uppercase tracking-wider"
        style={selectionStyle}
      >
        {isSelected ? t('riding.instruments.selected', { label }) : label}
      </AppText>
      <AppText
        isTabular
        variant={variant}
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          { fontSize, lineHeight, letterSpacing: fontSize * LETTER_SPACING_EM },
          selectionStyle,
        ]}
      >
        {value}
      </AppText>
    </View>
  );
  if (!onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={accessibilityLabel}
        className={cellClasses}
        style={{ flex }}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      accessibilityHint={t('riding.instruments.selectHint')}
      onPress={onPress}
      className={`min-h-ridingTouch active:opacity-70 ${cellClasses}`}
      style={{ flex }}
    >
      {content}
    </Pressable>
  );
}
