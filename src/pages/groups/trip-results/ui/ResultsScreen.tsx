import Flag from 'lucide-react-native/icons/flag';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshErrorBanner } from '@/entities/group';
import type { TripResults } from '@/shared/api';
import { spacing } from '@/shared/config';
import { AppText, Banner, Card, IconButton, RecyclingList, StackLayout } from '@/shared/ui';
import { formatTripFacts } from '../model/resultText';
import { ResultMap } from './ResultMap';
import type { ResultViewProps } from './resultViewProps';
import { RiderResultCard } from './RiderResultCard';
import { WaypointTable } from './WaypointTable';

interface ResultsScreenProps extends ResultViewProps {
  refreshError: unknown;
  onOpenMap: () => void;
  onShare: () => void;
  onBack: () => void;
}

function hasRides({ riders }: TripResults): boolean {
  return riders.some(({ ride, isScoring }) => ride !== null || isScoring);
}

function ResultsHeader(props: ResultsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { results, refreshError, onOpenMap } = props;
  const { trip, route } = results;
  const hasMap = route.sections.length > 0 || route.waypoints.length > 0;
  return (
    <View className="gap-lg pb-lg pt-xs">
      <View className="-mb-xs gap-2xs">
        <AppText role="heading" variant="headline">
          {trip.name}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {formatTripFacts(trip)}
        </AppText>
      </View>
      <RefreshErrorBanner error={refreshError} />
      {hasMap && (
        <Card className="h-inlineMap">
          <ResultMap {...props} isInteractive={false} />
          <View className="absolute right-sm top-sm">
            <IconButton
              isFloating
              icon={Maximize2}
              label={t('groups.results.expandMap')}
              onPress={onOpenMap}
            />
          </View>
        </Card>
      )}
      {!hasRides(results) && (
        <Banner
          icon={Flag}
          title={t('groups.results.emptyTitle')}
          message={t('groups.results.emptyMessage')}
        />
      )}
    </View>
  );
}

export function ResultsScreen(props: ResultsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { results, onShare, onBack } = props;
  // The table is half of the first render, so React adds it afterwards, in time slices.
  const hasTable = useDeferredValue(true, false);
  return (
    <StackLayout
      isScrollable={false}
      title={t('groups.results.title')}
      onBack={onBack}
      actions={
        hasRides(results) && (
          <IconButton icon={Share} label={t('groups.results.share')} onPress={onShare} />
        )
      }
    >
      <RecyclingList
        data={results.riders}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <View className="pb-sm">
            <RiderResultCard {...props} rider={item} />
          </View>
        )}
        ListHeaderComponent={<ResultsHeader {...props} />}
        ListFooterComponent={hasTable ? <WaypointTable {...props} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing['2xl'] }}
      />
    </StackLayout>
  );
}
