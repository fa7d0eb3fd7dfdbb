import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '@/features/manage-record';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { PendingScreen } from '@/shared/ui';
import { RideDetailScreen } from './RideDetailScreen';

export function RideDetailPage({
  navigation,
  route: { params },
}: PageProps<'RideDetail'>): ReactElement {
  const { t } = useTranslation();
  const rideQuery = useRecord('ride', params.rideId);
  const recordActions = useRecordActions('ride', params.rideId);

  if (!rideQuery.data)
    return (
      <PendingScreen
        title={t('riding.detail.title')}
        state={getLoadState(rideQuery)}
        onBack={navigation.goBack}
      />
    );
  return (
    <RideDetailScreen
      {...recordActions}
      ride={rideQuery.data}
      onOpenResults={(tripId) => navigation.navigate('TripResults', { tripId })}
      onBack={navigation.goBack}
    />
  );
}
