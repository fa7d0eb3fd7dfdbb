import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteStatusPill, SurfaceBar } from '@/entities/route';
import type { Route } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, Statistic } from '@/shared/ui';

export function RouteOverview({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useUnitFormatter();
  const isEmptyRoadbook = route.roadbookOnly && route.noteCount === 0;
  return (
    <>
      <View className="flex-row items-center gap-sm">
        <AppText role="heading" variant="headline" numberOfLines={2} className="flex-1">
          {route.name}
        </AppText>
        {!isEmptyRoadbook && <RouteStatusPill status={route.status} />}
      </View>
      <View className="flex-row flex-wrap gap-sm">
        <Statistic label={t('common.distance')} {...formatDistance(route.distanceM)} />
        {route.offroadPct !== null && (
          <Statistic
            label={t('routes.detail.offroad')}
            value={route.offroadPct.toFixed(0)}
            unit="%"
          />
        )}
        {route.climbM !== null && (
          <Statistic label={t('common.climb')} {...formatElevation(route.climbM)} />
        )}
        {route.offroadPct === null && route.version > 0 && (
          <Statistic label={t('routes.detail.notes')} value={String(route.noteCount)} />
        )}
        <Statistic label={t('routes.detail.waypoints')} value={String(route.waypoints.length)} />
      </View>
      {route.segments.length > 0 && <SurfaceBar hasLegend distancesM={route.surfaceDistancesM} />}
    </>
  );
}
