import { deleteUnsavedRide } from '@/entities/ride';
import { useSession, useSessionControl } from '@/shared/session';

/** Returns a function that signs out and removes the rider's data from this phone. It works offline. */
export function useEraseSession(): () => Promise<void> {
  const { userId } = useSession();
  const { endSession } = useSessionControl();
  return async () => {
    // A ride in progress would otherwise keep the GPS on and write its log again.
    await deleteUnsavedRide(userId);
    await endSession('erase');
  };
}
