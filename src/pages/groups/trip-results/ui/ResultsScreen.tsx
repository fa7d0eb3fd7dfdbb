import Flag from 'lucide-react-native/icons/flag';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshErrorBanner } from '@/entities/group';
import { AppText, Banner, Card, IconButton, StackLayout } from '@/shared/ui';
import { formatTripFacts } from '../model/resultText';
import { ResultMap } from './ResultMap';
import { RiderResultList, type RiderResultListProps } from './RiderResultList';
import { WaypointTable } from './WaypointTable';

interface ResultsScreenProps extends RiderResultListProps {
  refreshError: unknown;
  onOpenMap: () => void;
  onShare: () => void;
  onBack: () => void;
}

export function ResultsScreen({
  refreshError,
  onOpenMap,
  onShare,
  onBack,
  ...listProps
}: ResultsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { results, viewerId, selectedRider } = listProps;
  const { trip, route, riders } = results;
  const hasMap = route.sections.length > 0 || route.waypoints.length > 0;
  const hasRides = riders.some(({ ride, isScoring }) => ride !== null || isScoring);
  return (
    <StackLayout
      title={t('groups.results.title')}
      onBack={onBack}
      actions={
        hasRides && <IconButton icon={Share} label={t('groups.results.share')} onPress={onShare} />
      }
    >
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
          <ResultMap results={results} selectedRider={selectedRider} isInteractive={false} />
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
      {!hasRides && (
        <Banner
          icon={Flag}
          title={t('groups.results.emptyTitle')}
          message={t('groups.results.emptyMessage')}
        />
      )}
      <RiderResultList {...listProps} />
      <WaypointTable results={results} viewerId={viewerId} />
    </StackLayout>
  );
}
