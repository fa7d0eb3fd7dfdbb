import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RideSummary } from '@/shared/api';
import { formatDuration, useUnitFormatter } from '@/shared/i18n';
import { Statistic } from '@/shared/ui';

type RideStatisticsProps = Pick<
  RideSummary,
  'distanceM' | 'durationS' | 'waypointsHit' | 'waypointsTotal'
>;

export function RideStatistics({
  distanceM,
  durationS,
  waypointsHit,
  waypointsTotal,
}: RideStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useUnitFormatter();
  const averageSpeedKmh = durationS === 0 ? 0 : distanceM / 1000 / (durationS / 3600);
  return (
    <View className="flex-row flex-wrap gap-sm">
      <Statistic label={t('common.distance')} {...formatDistance(distanceM)} />
      <Statistic
        label={t('riding.summary.time')}
        value={formatDuration(durationS)}
        unit={t('riding.summary.hours')}
      />
      {waypointsTotal > 0 ? (
        <Statistic
          label={t('riding.summary.waypointsHit')}
          value={String(waypointsHit)}
          unit={t('riding.summary.ofTotal', { total: waypointsTotal })}
        />
      ) : (
        <Statistic label={t('riding.summary.averageSpeed')} {...formatSpeed(averageSpeedKmh)} />
      )}
    </View>
  );
}
