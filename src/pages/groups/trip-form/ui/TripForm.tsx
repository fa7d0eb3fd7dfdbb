import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { TripResults } from '@/shared/api';
import { useDiscardGuard } from '@/shared/navigation';
import { useRecord, useSummaries } from '@/shared/session';
import { DiscardDialog } from '@/shared/ui';
import { useTripForm, type TripFormValues } from '../model/tripForm';
import { TripFormScreen } from './TripFormScreen';

interface TripFormProps {
  /** The edited trip with its waypoints and rides. Without it, the form creates a trip. */
  results?: TripResults;
  isSaving: boolean;
  onSubmit: (values: TripFormValues) => void;
}

export function TripForm({ results, isSaving, onSubmit }: TripFormProps): ReactElement {
  const navigation = useNavigation();
  const form = useTripForm(results?.trip);
  const routes = useSummaries('route');
  const routeQuery = useRecord('route', useWatch({ control: form.control, name: 'routeId' }));
  const waypoints = (routeQuery.data ?? results?.route)?.waypoints;
  const canScoreWaypoints = waypoints?.some(({ mandatory }) => mandatory) ?? true;

  const blockedExit = useDiscardGuard(form.formState.isDirty);

  function submitValues({ competition, ...values }: TripFormValues): void {
    // Without waypoints the hit ratio is 1, so a rider who stays at the start would score 100.
    const scoreWaypoints = competition.scoreWaypoints && canScoreWaypoints;
    onSubmit({ ...values, competition: { ...competition, scoreWaypoints } });
  }

  return (
    <>
      <TripFormScreen
        form={form}
        trip={results?.trip}
        routes={routes}
        isRouteLocked={results?.riders.some(({ ride }) => ride !== null) ?? false}
        canScoreWaypoints={canScoreWaypoints}
        isBusy={isSaving || routeQuery.isPending}
        onSubmit={form.handleSubmit(submitValues)}
        onBack={navigation.goBack}
      />
      {blockedExit && <DiscardDialog {...blockedExit} />}
    </>
  );
}
