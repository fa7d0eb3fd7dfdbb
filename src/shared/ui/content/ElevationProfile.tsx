import { findSegmentIndex, measurePath } from '@dustbook/core/geometry';
import type { RoutePoint } from '@dustbook/core/route';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sizes } from '../../config';
import { useUnitFormatter } from '../../i18n';
import { useColors } from '../theme/ThemeScope';
import { AppText } from './AppText';

const SAMPLE_COUNT = 120;
const MAX_MEASURED_POINT_COUNT = 3000;
const CHART_WIDTH = 360;
const CHART_HEIGHT = sizes.thumbnail;
const CHART_MARGIN = 8;
/** The axis labels have equal widths, so each tick is at the centre of its part of the line. */
const TICK_FRACTIONS = [1 / 6, 1 / 2, 5 / 6];
/** Keeps a flat route from looking mountainous. */
const MIN_ELEVATION_RANGE_M = 50;

/** Returns elevations at equal distances, or none when fewer than two points have one. */
function sampleElevationsM(points: readonly RoutePoint[]): number[] {
  const elevatedPoints = points.filter(
    (point): point is RoutePoint & { ele: number } => point.ele !== null
  );
  if (elevatedPoints.length < 2) return [];
  const step = Math.ceil(elevatedPoints.length / MAX_MEASURED_POINT_COUNT);
  const measuredPoints = elevatedPoints.filter((_point, index) => index % step === 0);
  const path = measurePath(measuredPoints);
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, sampleIndex) => {
    const distM = (path.lengthM * sampleIndex) / SAMPLE_COUNT;
    const index = findSegmentIndex(path, distM);
    const fraction =
      (distM - path.distancesM[index]) / (path.distancesM[index + 1] - path.distancesM[index] || 1);
    return (
      measuredPoints[index].ele +
      fraction * (measuredPoints[index + 1].ele - measuredPoints[index].ele)
    );
  });
}

/** Renders nothing when the points have no elevation. */
export function ElevationProfile({
  points,
  distanceM,
}: {
  points: readonly RoutePoint[];
  distanceM: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useUnitFormatter();
  const colors = useColors();
  const elevationsM = useMemo(() => sampleElevationsM(points), [points]);
  if (elevationsM.length === 0) return null;

  const lowestM = Math.min(...elevationsM);
  const highestM = Math.max(...elevationsM);
  const yScale =
    (CHART_HEIGHT - 2 * CHART_MARGIN) / Math.max(highestM - lowestM, MIN_ELEVATION_RANGE_M);
  const coordinates = elevationsM.map(
    (elevationM, index) =>
      `${(index * CHART_WIDTH) / SAMPLE_COUNT} ${CHART_HEIGHT - CHART_MARGIN - (elevationM - lowestM) * yScale}`
  );
  const linePath = `M${coordinates.join('L')}`;
  return (
    <View accessible className="gap-sm pt-sm">
      <View className="flex-row flex-wrap items-baseline justify-between">
        <AppText variant="cardTitle">{t('common.elevation')}</AppText>
        <AppText variant="metadata" color="secondary">
          {t('common.range', {
            from: formatElevation(lowestM).text,
            to: formatElevation(highestM).text,
          })}
        </AppText>
      </View>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={colors.accentTint} />
        {TICK_FRACTIONS.map((fraction) => (
          <Path
            key={fraction}
            d={`M${fraction * CHART_WIDTH} 0V${CHART_HEIGHT}`}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        ))}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="flex-row">
        {TICK_FRACTIONS.map((fraction) => (
          <AppText
            key={fraction}
            variant="metadata"
            color="secondary"
            className="flex-1 text-center"
          >
            {formatDistance(fraction * distanceM).text}
          </AppText>
        ))}
      </View>
    </View>
  );
}
