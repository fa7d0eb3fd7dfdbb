import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateRoute } from '@/features/create-route';
import { useRecordActions } from '@/features/manage-record';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useRecord, useSummaries } from '@/shared/session';
import { PendingScreen } from '@/shared/ui';
import { TrackDetailScreen } from './TrackDetailScreen';

export function TrackDetailPage({
  navigation,
  route: { params },
}: PageProps<'TrackDetail'>): ReactElement {
  const { t } = useTranslation();
  const { trackId } = params;
  const trackQuery = useRecord('track', trackId);
  const routes = useSummaries('route').filter((route) => route.trackId === trackId);
  const recordActions = useRecordActions('track', trackId);
  const creation = useCreateRoute();

  const track = trackQuery.data;
  if (!track)
    return (
      <PendingScreen
        title={t('routes.track.title')}
        state={getLoadState(trackQuery)}
        onBack={navigation.goBack}
      />
    );
  return (
    <TrackDetailScreen
      {...recordActions}
      track={track}
      routes={routes}
      isCreatingRoute={creation.isPending}
      onBack={navigation.goBack}
      onShare={() => navigation.navigate('ShareSheet', { trackId })}
      onOpenEditor={() => navigation.navigate('RouteEditor', { trackId })}
      onOpenRoute={(routeId) => navigation.navigate('RouteDetail', { routeId })}
      onCreateRoute={() => creation.mutate({ trackId, name: track.name })}
    />
  );
}
