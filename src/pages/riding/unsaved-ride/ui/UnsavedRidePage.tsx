import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { endRide, unsavedRideStore } from '@/entities/ride';
import type { PageProps } from '@/shared/navigation';
import { PendingScreen } from '@/shared/ui';
import { UnsavedRideScreen } from './UnsavedRideScreen';

export function UnsavedRidePage({ navigation }: PageProps<'UnsavedRide'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useStore(unsavedRideStore);
  const { mutate: stopRecording } = useMutation({ mutationFn: endRide });

  // The task of an earlier process may still be recording. Leaving without resuming stops it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') stopRecording();
      }),
    [navigation, stopRecording]
  );

  if (session === null)
    return (
      <PendingScreen
        title={t('riding.unsaved.title')}
        state={{ status: 'ready', data: null }}
        onBack={navigation.goBack}
      />
    );
  return (
    <UnsavedRideScreen
      routeName={session.route?.name ?? null}
      readings={session.readings.getState()}
      durationS={session.getLiveSummary().durationS}
      lastFixTimeMs={session.getLastFixTimeMs()}
      onBack={navigation.goBack}
      onResume={() => navigation.replace('Ride', { isResuming: true })}
      onSave={() =>
        stopRecording(undefined, { onSuccess: () => navigation.navigate('RideSummary') })
      }
    />
  );
}
