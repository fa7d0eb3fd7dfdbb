import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { loadUnsavedRide, resumeRide, startRide, unsavedRideStore } from '@/entities/ride';
import type { ScreenParams } from '@/shared/navigation';
import { getServices, type LocationRestriction } from '@/shared/platform';
import { useSession, type ActiveSession } from '@/shared/session';
import { readRiddenRoute } from './riddenRoute';

export type RideStartState =
  | { status: 'loading' | 'started' | 'missingRoute' | 'hasUnsavedRide' }
  | { status: 'restricted'; restriction: LocationRestriction }
  | { status: 'error'; error: unknown };

async function startOrResumeRide(
  userSession: ActiveSession,
  params: ScreenParams['Ride'],
  permissionOptions: { canAskPermission: boolean }
): Promise<RideStartState> {
  const unsavedRide = await loadUnsavedRide(userSession.userId);
  const isResuming = params.isResuming || unsavedRideStore.getState().status === 'recording';
  if (unsavedRide && !isResuming) return { status: 'hasUnsavedRide' };

  const access = await getServices().location.getAccess(permissionOptions);
  if (access !== 'granted') return { status: 'restricted', restriction: access };

  if (unsavedRide) {
    await resumeRide(unsavedRide);
    return { status: 'started' };
  }
  const route = await readRiddenRoute(userSession, params);
  if (route === null && (params.routeId ?? params.tripId)) return { status: 'missingRoute' };
  await startRide(userSession.userId, route);
  return { status: 'started' };
}

/** Starts the ride on mount. After a restriction, it tries again when the rider returns from the settings. */
export function useRideStart(params: ScreenParams['Ride']): {
  state: RideStartState;
  retryStart: () => void;
} {
  const userSession = useSession();
  const { mutate, data, error } = useMutation({
    mutationFn: (permissionOptions: { canAskPermission: boolean }) =>
      startOrResumeRide(userSession, params, permissionOptions),
    meta: { showsOwnError: true },
  });
  const state: RideStartState =
    data ?? (error ? { status: 'error', error } : { status: 'loading' });
  const isRestricted = state.status === 'restricted';

  useEffect(() => mutate({ canAskPermission: true }), [mutate]);

  useEffect(() => {
    if (!isRestricted) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') mutate({ canAskPermission: false });
    });
    return () => subscription.remove();
  }, [isRestricted, mutate]);

  return { state, retryStart: () => mutate({ canAskPermission: true }) };
}
