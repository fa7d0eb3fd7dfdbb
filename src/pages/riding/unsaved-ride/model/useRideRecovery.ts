import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadUnsavedRide, unsavedRideStore } from '@/entities/ride';
import { useSession } from '@/shared/session';

/**
 * Runs when the navigator mounts: at launch, after a sign-in and after a render error. It returns
 * to a ride that is still recording, and offers to resume or save any other unsaved ride.
 */
export function useRideRecovery(): void {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { mutate: recoverRide } = useMutation({
    mutationFn: loadUnsavedRide,
    onSuccess(session) {
      if (session === null) return;
      if (unsavedRideStore.getState().status === 'recording')
        navigation.navigate('Ride', { isResuming: true });
      else navigation.navigate('UnsavedRide');
    },
  });

  useEffect(() => recoverRide(userId), [recoverRide, userId]);
}
