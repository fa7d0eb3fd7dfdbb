import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { fakeBilling } from '@dev/billing';
import { browserDocuments } from '@dev/browser/browserDocuments';
import { browserRideDevice } from '@dev/browser/browserRideDevice';
import { simulatedLocation } from '@dev/location';
import { createMemoryServer, type MemoryServer } from '@dev/memory-server';
import { createMemoryFileStore } from '@dev/storage/flatFileStore';
import { App } from '@/app/entry/App';
import { installServices } from '@/app/entry/installServices';
import { PhoneDatePicker } from '@/app/phone/PhoneDatePicker';
import { BlankMap } from '@/shared/map';
import type { ScreenParams } from '@/shared/navigation';
import type { AppServices } from '@/shared/platform';
import type { TokenStore } from '@/shared/storage';
import { openLocalStore } from '@/shared/sync';
import { pullChanges } from '@/shared/sync/pullChanges';

const API_URL = 'https://dustbook.test';

configure({ asyncUtilTimeout: 10_000 });

interface AppOptions {
  server?: MemoryServer;
  /** The page that is open above Home. */
  page?: {
    [Name in keyof ScreenParams]: { name: Name; params?: ScreenParams[Name] };
  }[keyof ScreenParams];
  services?: Partial<AppServices>;
  isSignedIn?: boolean;
}

function createMemoryTokenStore(initialSession: string | null): TokenStore {
  let storedSession = initialSession;
  return {
    readSession: async () => storedSession,
    writeSession: async (session) => void (storedSession = session),
    deleteSession: async () => void (storedSession = null),
  };
}

/** Renders the whole app on a phone that has already synced with `server`, if that is online. */
export async function renderApp({
  server = createMemoryServer(),
  page,
  services: serviceOverrides,
  isSignedIn = true,
}: AppOptions = {}) {
  const session = server.getSession();
  const services: AppServices = {
    apiUrl: API_URL,
    httpAdapter: server.adapter,
    requestSession: async () => session,
    fileStore: createMemoryFileStore(),
    tokenStore: createMemoryTokenStore(isSignedIn ? JSON.stringify(session) : null),
    documents: browserDocuments,
    location: simulatedLocation,
    rideDevice: browserRideDevice,
    billing: fakeBilling,
    MapComponent: BlankMap,
    DatePickerComponent: PhoneDatePicker,
    ...serviceOverrides,
  };
  installServices(services);
  if (isSignedIn && server.isOnline) {
    const store = await openLocalStore(
      { keyValueStore: AsyncStorage, fileStore: services.fileStore },
      session.user
    );
    await pullChanges(store.tables, {
      baseUrl: API_URL,
      token: session.token,
      adapter: server.adapter,
    });
  }
  render(<App initialState={page && { index: 1, routes: [{ name: 'Home' }, page] }} />);
  // Sync and navigation update the app from their own timers, so tests wait with findBy and waitFor.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return { server, services };
}
