import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getGetRouteThumbnailUrl, type RouteSummary } from '@/shared/api';
import { shadows } from '@/shared/config';
import { MapThumbnail } from '@/shared/map';
import { AppText, Card, Icon } from '@/shared/ui';
import { useRouteFacts } from '../model/useRouteFacts';
import { RouteStatusPill } from './RouteStatusPill';
import { SurfaceBar } from './SurfaceBar';

interface RouteCardProps {
  route: RouteSummary;
  hasLegend?: boolean;
  onPress?: () => void;
}

function RouteCaption({ route }: { route: RouteSummary }): ReactElement {
  const facts = useRouteFacts(route);
  return (
    <View className="gap-xs">
      <AppText variant="cardTitle" numberOfLines={2}>
        {route.name}
      </AppText>
      <AppText variant="metadata" color="secondary">
        {facts}
      </AppText>
    </View>
  );
}

export function RouteCard({ route, hasLegend, onPress }: RouteCardProps): ReactElement {
  if (route.roadbookOnly) {
    return (
      <Card onPress={onPress}>
        <View className="flex-row items-center gap-md p-md">
          <View className="h-preview w-preview items-center justify-center rounded-control bg-sand">
            <Icon icon={Rows3} size="xl" color="accent" />
          </View>
          <View className="flex-1">
            <RouteCaption route={route} />
          </View>
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={onPress}>
      <MapThumbnail
        imagePath={`${getGetRouteThumbnailUrl(route.id)}?contentId=${route.contentId}`}
        outline={route.outline}
        badge={
          <View className="rounded-pill" style={{ boxShadow: shadows.floating }}>
            <RouteStatusPill status={route.status} />
          </View>
        }
      />
      <View className="gap-sm px-lg py-md">
        <RouteCaption route={route} />
        <SurfaceBar hasLegend={hasLegend} distancesM={route.surfaceDistancesM} />
      </View>
    </Card>
  );
}
