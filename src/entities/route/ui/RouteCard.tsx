import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getGetRouteThumbnailUrl, type RouteSummary } from '@/shared/api';
import { MapThumbnail } from '@/shared/map';
import { AppText, Card, Pill } from '@/shared/ui';
import { useRouteFacts } from '../model/useRouteFacts';
import { RouteStatusPill } from './RouteStatusPill';
import { SurfaceBar } from './SurfaceBar';

export function RouteCard({
  route,
  hasLegend,
  onPress,
}: {
  route: RouteSummary;
  hasLegend?: boolean;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const facts = useRouteFacts(route);
  return (
    <Card onPress={onPress}>
      {!route.roadbookOnly && (
        <MapThumbnail
          imagePath={`${getGetRouteThumbnailUrl(route.id)}?contentId=${route.contentId}`}
          outline={route.outline}
          badge={<RouteStatusPill status={route.status} />}
        />
      )}
      <View className="gap-xs px-lg py-md">
        <View className="flex-row items-center gap-sm">
          <AppText variant="cardTitle" numberOfLines={2} className="flex-1">
            {route.name}
          </AppText>
          {route.roadbookOnly && <Pill tone="success" label={t('routes.roadbookOnly')} />}
        </View>
        <AppText variant="metadata" color="secondary" className="pb-xs">
          {facts}
        </AppText>
        {!route.roadbookOnly && (
          <SurfaceBar hasLegend={hasLegend} distancesM={route.surfaceDistancesM} />
        )}
      </View>
    </Card>
  );
}
