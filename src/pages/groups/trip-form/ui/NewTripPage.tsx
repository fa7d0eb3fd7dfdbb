import type { ReactElement } from 'react';
import { useGroupMutation } from '@/entities/trip';
import { createTrip } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import type { TripFormValues } from '../model/tripForm';
import { TripForm } from './TripForm';

export function NewTripPage({ route, navigation }: PageProps<'NewTrip'>): ReactElement {
  const { groupId } = route.params;
  const creation = useGroupMutation((values: TripFormValues) => createTrip({ groupId, ...values }));

  function submitValues(values: TripFormValues): void {
    creation.mutate(values, {
      onSuccess: ({ id }) => navigation.replace('TripDetail', { tripId: id }),
    });
  }

  return <TripForm isSaving={creation.isPending} onSubmit={submitValues} />;
}
