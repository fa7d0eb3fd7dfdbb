import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberLoadState } from '@/entities/group';
import { useGroupMutation } from '@/entities/trip';
import { getGetTripQueryKey, replaceTripRoute, updateTrip, useGetTripResults } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { PendingScreen } from '@/shared/ui';
import type { TripFormValues } from '../model/tripForm';
import { TripForm } from './TripForm';

export function EditTripPage({ route, navigation }: PageProps<'EditTrip'>): ReactElement {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data, error, refetch, isFetchedAfterMount } = useGetTripResults(tripId);
  const update = useGroupMutation(async ({ routeId, ...settings }: TripFormValues) => {
    if (routeId) await replaceTripRoute(tripId, { routeId });
    queryClient.setQueryData(getGetTripQueryKey(tripId), await updateTrip(tripId, settings));
  });

  function submitValues(values: TripFormValues): void {
    update.mutate(values, { onSuccess: () => navigation.popTo('TripDetail', { tripId }) });
  }

  // The form reads its values once, so it must not start from the cache.
  const state = getMemberLoadState({
    data: isFetchedAfterMount ? data : undefined,
    error,
    refetch,
  });
  if (state.status !== 'ready')
    return (
      <PendingScreen title={t('groups.form.editTitle')} state={state} onBack={navigation.goBack} />
    );
  return <TripForm results={state.data} isSaving={update.isPending} onSubmit={submitValues} />;
}
