import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { RiderResult } from '@/shared/api';
import { formatDuration, useUnitFormatter } from '@/shared/i18n';
import { AppText, Card } from '@/shared/ui';
import { listComparedRiders, MAX_LEADER_COUNT } from '../model/comparedRiders';
import type { ResultViewProps } from './resultViewProps';

/** Rows have a fixed height, so that the name column stays aligned with the scrolling columns. */
const ROW_CLASSES = 'h-appBar justify-center px-md';
const CELL_CLASSES = `${ROW_CLASSES} min-w-preview items-center`;
const MAX_CELL_FONT_SCALE = 1.4;

function CellText({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <>
      <AppText variant="label" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="metadata" color="secondary" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {detail}
      </AppText>
    </>
  );
}

function HitCell({ rider, order }: { rider: RiderResult; order: number }): ReactElement {
  const { t } = useTranslation();
  const hit = rider.ride?.waypointHits.find((waypointHit) => waypointHit.order === order);
  const labelValues = { name: rider.displayName, number: order };
  if (!hit)
    return (
      <View
        accessible
        aria-label={t('groups.results.missedLabel', labelValues)}
        className={`${CELL_CLASSES} border-t border-divider bg-dangerTint`}
      >
        <AppText variant="label" color="danger">
          {t('groups.results.missed')}
        </AppText>
      </View>
    );
  const elapsed = formatDuration(hit.elapsedS, 'seconds');
  return (
    <View
      accessible
      aria-label={t('groups.results.hitLabel', { ...labelValues, elapsed })}
      className={`${CELL_CLASSES} border-t border-divider bg-surface`}
    >
      <CellText title={elapsed} detail={dayjs(hit.hitT).format('HH:mm')} />
    </View>
  );
}

/** Renders nothing without a ride or without a mandatory waypoint. */
export function WaypointTable({
  results,
  viewerId,
  selectedRider,
}: ResultViewProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const riders = listComparedRiders(results.riders, viewerId, selectedRider);
  const rideCount = results.riders.filter(({ ride }) => ride !== null).length;
  const waypoints = results.route.waypoints.filter(({ mandatory }) => mandatory);
  if (riders.length === 0 || waypoints.length === 0) return null;
  return (
    <View className="gap-sm pt-sm">
      <View>
        <AppText role="heading" variant="cardTitle">
          {t('groups.results.waypoints')}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {t('groups.results.waypointsHint')}
        </AppText>
      </View>
      <Card className="flex-row">
        <View className="w-illustration border-r border-divider">
          <View className={`${ROW_CLASSES} bg-muted`} />
          {riders.map(({ userId, displayName }) => (
            <View key={userId} className={`${ROW_CLASSES} border-t border-divider`}>
              <AppText
                variant="label"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              >
                {userId === viewerId ? t('groups.you') : displayName}
              </AppText>
            </View>
          ))}
        </View>
        <FlatList
          horizontal
          data={waypoints}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ flexGrow: 1 }}
          ListFooterComponent={<View className="h-appBar bg-muted" />}
          ListFooterComponentStyle={{ flexGrow: 1 }}
          renderItem={({ item: { order, distM } }) => (
            <View>
              <View className={`${CELL_CLASSES} bg-muted`}>
                <CellText
                  title={t('groups.results.waypointColumn', { number: order })}
                  detail={formatDistance(distM).text}
                />
              </View>
              {riders.map((rider) => (
                <HitCell key={rider.userId} rider={rider} order={order} />
              ))}
            </View>
          )}
        />
      </Card>
      {riders.length < rideCount && (
        <AppText variant="metadata" color="secondary">
          {t('groups.results.leadersOnly', { count: MAX_LEADER_COUNT })}
        </AppText>
      )}
    </View>
  );
}
