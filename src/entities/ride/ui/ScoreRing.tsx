import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes, spacing } from '@/shared/config';
import { AppText, useColors } from '@/shared/ui';

const DIAMETER = sizes.illustration;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - spacing.sm / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: spacing.sm, fill: 'none' };

export function ScoreRing({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('riding.summary.score', { score })}
      className="h-illustration w-illustration items-center justify-center"
    >
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
        {score > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="noteTotal" allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
}
