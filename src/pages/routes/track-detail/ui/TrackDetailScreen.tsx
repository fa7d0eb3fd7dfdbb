import { computeClimbM } from '@dustbook/core/route';
import Share from 'lucide-react-native/icons/share';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteStatusPill } from '@/entities/route';
import { RecordDialog, type RecordActions } from '@/features/manage-record';
import type { RouteSummary, Track } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { LineMap } from '@/shared/map';
import {
  ActionBar,
  ActionTile,
  AppText,
  ElevationProfile,
  ListRow,
  ListSection,
  MapLayout,
  Pill,
  Statistic,
} from '@/shared/ui';

interface TrackDetailScreenProps extends RecordActions {
  track: Track;
  routes: RouteSummary[];
  isCreatingRoute: boolean;
  onBack: () => void;
  onShare: () => void;
  onOpenEditor: () => void;
  onOpenRoute: (routeId: string) => void;
  onCreateRoute: () => void;
}

export function TrackDetailScreen({
  track,
  routes,
  isCreatingRoute,
  onBack,
  onShare,
  onOpenEditor,
  onOpenRoute,
  onCreateRoute,
  ...recordActions
}: TrackDetailScreenProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDistance, formatElevation } = useUnitFormatter();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const climbM = useMemo(() => computeClimbM(track.points), [track.points]);
  return (
    <MapLayout
      details={
        <>
          <ElevationProfile distanceM={track.distanceM} points={track.points} />
          {routes.length > 0 && (
            <ListSection title={t('routes.track.routes')}>
              {routes.map((route) => (
                <ListRow
                  key={route.id}
                  title={route.name}
                  trailing={<RouteStatusPill status={route.status} />}
                  onPress={() => onOpenRoute(route.id)}
                />
              ))}
            </ListSection>
          )}
        </>
      }
      onBack={onBack}
      renderMap={(coveredInsets) => (
        <LineMap positions={track.points} coveredInsets={coveredInsets} />
      )}
      footer={
        <ActionBar
          secondary={{ label: t('routes.track.editAsRoute'), onPress: onOpenEditor }}
          primary={{
            label: t('routes.track.createRoute'),
            isBusy: isCreatingRoute,
            onPress: onCreateRoute,
          }}
        />
      }
    >
      <View className="flex-row items-center gap-sm">
        <AppText role="heading" variant="headline" numberOfLines={2} className="flex-1">
          {track.name}
        </AppText>
        <Pill label={t(`routes.track.sources.${track.source}`)} />
      </View>
      <View className="flex-row flex-wrap gap-sm">
        <Statistic label={t('common.distance')} {...formatDistance(track.distanceM)} />
        {climbM !== null && <Statistic label={t('common.climb')} {...formatElevation(climbM)} />}
        <Statistic
          label={t('routes.track.points')}
          value={track.pointCount.toLocaleString(i18n.language)}
        />
      </View>
      <View className="flex-row pt-xs">
        {track.sourceShareId === null && (
          <ActionTile icon={Share} label={t('common.share')} onPress={onShare} />
        )}
        <ActionTile
          icon={TextCursorInput}
          label={t('common.rename')}
          onPress={() => setDialog('rename')}
        />
        <ActionTile icon={Trash} label={t('common.delete')} onPress={() => setDialog('delete')} />
      </View>

      {dialog && (
        <RecordDialog
          {...recordActions}
          action={dialog}
          name={track.name}
          deletionMessage={t('routes.track.deletionMessage')}
          onClose={() => setDialog(null)}
        />
      )}
    </MapLayout>
  );
}
