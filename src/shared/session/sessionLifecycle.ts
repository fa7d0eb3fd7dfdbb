import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getDefaultConnection, Session, updateDefaultConnection } from '../api';
import { getServices } from '../platform';
import type { DeviceStorage } from '../storage';
import { openLocalStore, SyncScheduler, type LocalStore } from '../sync';

export const LOCAL_QUERY_KEY = 'local';

export interface ActiveSession {
  userId: string;
  store: LocalStore;
  /** Pushes and pulls now. Await it after a request that changes the rider's own data on the server. */
  requestSync: () => Promise<void>;
  scheduler: SyncScheduler;
  /** `closeSession` awaits `handleClose`, so that nothing is written after a logout has erased the data. */
  addCloseHandler: (handleClose: () => Promise<void>) => void;
  closeSession: () => Promise<void>;
}

export function getDeviceStorage(): DeviceStorage {
  return { keyValueStore: AsyncStorage, fileStore: getServices().fileStore };
}

export async function readStoredSession(): Promise<Session | null> {
  const serializedSession = await getServices().tokenStore.readSession();
  return serializedSession === null ? null : Session.parse(JSON.parse(serializedSession));
}

/** Opens the user's store without the network, and starts to sync in the background. */
export async function openSession(
  { token, user }: Session,
  queryClient: QueryClient
): Promise<ActiveSession> {
  const store = await openLocalStore(getDeviceStorage(), user);
  updateDefaultConnection({ token });

  const refreshLocalQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
  const scheduler = new SyncScheduler(store, getDefaultConnection(), refreshLocalQueries);
  const requestSync = (): Promise<void> => scheduler.requestSync();
  const removeStoreListener = store.tables.addListener(refreshLocalQueries);
  const removeNetworkListener = NetInfo.addEventListener(requestSync);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void requestSync();
  });
  void requestSync();

  const closeHandlers = [(): Promise<void> => store.tables.closeStore()];

  async function closeSession(): Promise<void> {
    scheduler.stopSync();
    removeStoreListener();
    removeNetworkListener();
    appStateSubscription.remove();
    await Promise.all(closeHandlers.map((handleClose) => handleClose()));
  }

  return {
    userId: user.id,
    store,
    requestSync,
    scheduler,
    addCloseHandler: (handleClose) => void closeHandlers.push(handleClose),
    closeSession,
  };
}
