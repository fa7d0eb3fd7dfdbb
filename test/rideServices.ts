import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import { unsavedRideStore } from '@/entities/ride';
import type { AppServices, LocationAccess, RemoteKeyListenerProps } from '@/shared/platform';

/** Returns mocks of the services that a ride uses. They deliver no fix by themselves. */
export function createRideServices() {
  return {
    fileStore: createMemoryFileStore(),
    location: {
      getCurrentPosition: jest.fn(),
      getAccess: jest.fn(async (): Promise<LocationAccess> => 'granted'),
      canRequestBackgroundAccess: jest.fn(async () => false),
      requestBackgroundAccess: jest.fn(),
      openSettings: jest.fn(),
      startUpdates: jest.fn(),
      stopUpdates: jest.fn(),
    },
    rideDevice: {
      startVibration: jest.fn(),
      playTone: jest.fn(),
      ScreenWakeLock: jest.fn(() => null),
      RemoteKeyListener: jest.fn((_props: RemoteKeyListenerProps) => null),
    },
  } satisfies Partial<AppServices>;
}

/** Drops the ride from memory without stopping it, as the end of the process does. */
export function simulateProcessExit() {
  unsavedRideStore.setState({ status: 'none', session: null });
}

export function getRideSession() {
  const { session } = unsavedRideStore.getState();
  if (session === null) throw new Error('Expected a loaded ride');
  return session;
}
