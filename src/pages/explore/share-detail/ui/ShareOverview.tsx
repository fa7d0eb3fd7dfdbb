import { computeRouteStatistics } from '@dustbook/core/route';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessNotices, SurfaceBar } from '@/entities/route';
import { SharePills } from '@/entities/share';
import type { ShareDetail } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, Statistic } from '@/shared/ui';

function TrackStatistics({ share }: { share: ShareDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useUnitFormatter();
  const { geometry, segments, distanceM, offroadPct, climbM, noteCount } = share;
  const { surfaceDistancesM } = useMemo(
    () => computeRouteStatistics({ geometry, segments, notes: [] }),
    [geometry, segments]
  );

  return (
    <>
      <View className="flex-row flex-wrap gap-sm">
        {distanceM !== null && (
          <Statistic label={t('common.distance')} {...formatDistance(distanceM)} />
        )}
        {offroadPct !== null && (
          <Statistic label={t('routes.detail.offroad')} value={offroadPct.toFixed(0)} unit="%" />
        )}
        {climbM !== null && <Statistic label={t('common.climb')} {...formatElevation(climbM)} />}
        {noteCount > 0 && <Statistic label={t('routes.detail.notes')} value={String(noteCount)} />}
      </View>
      {segments.length > 0 && <SurfaceBar hasLegend distancesM={surfaceDistancesM} />}
    </>
  );
}

export function ShareOverview({
  share,
  viewerId,
}: {
  share: ShareDetail;
  viewerId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { ownerName, groupName } = share;
  return (
    <>
      <View>
        <View className="flex-row items-start gap-sm">
          <AppText role="heading" variant="headline" numberOfLines={3} className="flex-1">
            {share.name}
          </AppText>
          <SharePills share={share} viewerId={viewerId} />
        </View>
        <AppText variant="metadata" color="secondary">
          {t(`explore.detail.sharedBy.${share.visibility}`, { ownerName, groupName })}
        </AppText>
      </View>
      {share.kind === 'track' && <TrackStatistics share={share} />}
      {share.note !== '' && <AppText selectable>{share.note}</AppText>}

      <AccessNotices warnings={share.accessWarnings} />
    </>
  );
}
