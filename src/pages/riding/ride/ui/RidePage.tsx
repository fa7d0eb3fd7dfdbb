import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { unsavedRideStore } from '@/entities/ride';
import type { PageProps } from '@/shared/navigation';
import { getServices } from '@/shared/platform';
import { useRideStart } from '../model/useRideStart';
import { ActiveRidePage } from './ActiveRidePage';
import { RideStartScreen } from './RideStartScreen';

export function RidePage({ navigation, route: { params } }: PageProps<'Ride'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const ride = useStore(unsavedRideStore);
  const { state, retryStart } = useRideStart(params);
  const { mutate: openSettings } = useMutation({ mutationFn: getServices().location.openSettings });
  const isStarting = state.status === 'loading';

  // Leaving now would let the ride start without a screen.
  useEffect(() => {
    if (isStarting)
      return navigation.addListener('beforeRemove', (event) => event.preventDefault());
  }, [isStarting, navigation]);

  useEffect(() => {
    if (!isFocused) return;
    if (state.status === 'hasUnsavedRide') navigation.replace('UnsavedRide');
    if (state.status !== 'started') return;
    if (ride.status === 'none') navigation.goBack();
    if (ride.status === 'ended') {
      navigation.replace('UnsavedRide');
      navigation.push('RideSummary');
    }
  }, [isFocused, state.status, ride.status, navigation]);

  if (state.status === 'started' && ride.status === 'recording')
    return <ActiveRidePage session={ride.session} navigation={navigation} />;
  const isRecordingOnly = !params.routeId && !params.tripId && !params.isResuming;
  return (
    <RideStartScreen
      title={t(isRecordingOnly ? 'riding.recordTitle' : 'riding.navigateTitle')}
      state={state}
      onBack={navigation.goBack}
      onRetry={retryStart}
      onOpenSettings={openSettings}
    />
  );
}
