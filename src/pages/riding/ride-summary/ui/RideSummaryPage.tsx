import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteUnsavedRide } from '@/entities/ride';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useSaveChanges, useSession } from '@/shared/session';
import { createPutChange } from '@/shared/sync';
import { PendingScreen, useToast } from '@/shared/ui';
import { loadRideRecords, type RideRecords } from '../model/rideRecords';
import { EmptyRideScreen } from './EmptyRideScreen';
import { RideSummaryScreen } from './RideSummaryScreen';

export function RideSummaryPage({ navigation }: PageProps<'RideSummary'>): ReactElement {
  const { t } = useTranslation();
  const { userId, scheduler } = useSession();
  const toast = useToast();
  const saveChanges = useSaveChanges();
  const recordsQuery = useQuery({
    queryKey: ['unsavedRide', userId],
    queryFn: () => loadRideRecords(userId),
    staleTime: Infinity,
    gcTime: 0,
  });

  /** Also leaves the `UnsavedRide` page below this one. */
  function leavePage(message: string): void {
    toast.showMessage(message);
    navigation.pop(2);
  }

  const saving = useMutation({
    async mutationFn({ ride, track }: RideRecords) {
      const rideChange = createPutChange('ride', ride);
      await saveChanges(track ? [rideChange, createPutChange('track', track)] : [rideChange]);
      await deleteUnsavedRide(userId);
    },
    onSuccess(_result, { ride: { tripId }, track }) {
      leavePage(t(track ? 'riding.summary.savedWithTrack' : 'riding.summary.saved'));
      if (tripId && scheduler.getStatus() !== 'offline')
        navigation.navigate('TripResults', { tripId });
    },
  });
  const discarding = useMutation({
    mutationFn: () => deleteUnsavedRide(userId),
    onSuccess: () => leavePage(t('riding.summary.discarded')),
  });

  const records = recordsQuery.data;
  if (records === undefined)
    return (
      <PendingScreen
        title={t('riding.summary.title')}
        state={getLoadState(recordsQuery)}
        onBack={navigation.goBack}
      />
    );
  if (records === null)
    return <EmptyRideScreen onBack={navigation.goBack} onDiscard={discarding.mutate} />;
  return (
    <RideSummaryScreen
      ride={records.ride}
      routeGeometry={records.route?.geometry}
      hasTrack={records.track !== null}
      isSaving={saving.isPending}
      onBack={navigation.goBack}
      onSave={() => saving.mutate(records)}
      onDiscard={discarding.mutate}
    />
  );
}
