import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteSketch } from '@/entities/route';
import { TrackRow } from '@/entities/track';
import type { TrackSummary } from '@/shared/api';
import { AppText, Pill, RecyclingList, StackLayout } from '@/shared/ui';
import { SourceCard } from './SourceCard';

interface NewRouteScreenProps {
  tracks: TrackSummary[];
  isPremiumLocked: boolean;
  onBack: () => void;
  onDraw: () => void;
  onImport: () => void;
  onWriteRoadbook: () => void;
  onSelectTrack: (track: TrackSummary) => void;
}

export function NewRouteScreen({
  tracks,
  isPremiumLocked,
  onBack,
  onDraw,
  onImport,
  onWriteRoadbook,
  onSelectTrack,
}: NewRouteScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('routes.newRoute.title')} onBack={onBack} isScrollable={false}>
      <RecyclingList
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => (
          <View className="px-lg pb-md">
            <TrackRow track={item} onPress={() => onSelectTrack(item)} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-2xl px-lg pb-md pt-xs">
            <View className="gap-md">
              <SourceCard
                illustration={<RouteSketch />}
                icon={PenLine}
                title={t('routes.newRoute.draw')}
                description={t('routes.newRoute.drawDescription')}
                onPress={onDraw}
              />
              <SourceCard
                icon={FileUp}
                title={t('routes.newRoute.import')}
                description={t('routes.newRoute.importDescription')}
                onPress={onImport}
              />
              <SourceCard
                icon={Rows3}
                title={t('routes.newRoute.roadbookOnly')}
                description={t('routes.newRoute.roadbookOnlyDescription')}
                badge={
                  isPremiumLocked && <Pill tone="accent" label={t('routes.newRoute.premium')} />
                }
                onPress={onWriteRoadbook}
              />
            </View>
            <AppText role="heading" variant="cardTitle">
              {t('routes.newRoute.fromTrack')}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <AppText color="secondary" className="px-lg">
            {t('routes.newRoute.noTracks')}
          </AppText>
        }
      />
    </StackLayout>
  );
}
