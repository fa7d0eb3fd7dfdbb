import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes, spacing } from '@/shared/config';
import { AppText, useColors } from '@/shared/ui';

const RING_SIZES = {
  small: { diameter: sizes.touch, strokeWidth: spacing.xs, textVariant: 'button' },
  large: { diameter: sizes.illustration, strokeWidth: spacing.sm, textVariant: 'noteTotal' },
} as const;

interface ScoreRingProps {
  score: number;
  size: keyof typeof RING_SIZES;
}

export function ScoreRing({ score, size }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={t('riding.summary.score', { score })}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.divider} />
        {score > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant={textVariant} allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
}
