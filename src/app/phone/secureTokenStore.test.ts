import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

beforeEach(() => secureTokenStore.writeSession('serialized'));

it('reads the written session', async () => {
  expect(await secureTokenStore.readSession()).toBe('serialized');
});

it('keeps the session readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'serialized', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('reads null after a deletion', async () => {
  await secureTokenStore.deleteSession();

  expect(await secureTokenStore.readSession()).toBeNull();
});

it('ignores a session that an earlier installation left in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await secureTokenStore.readSession()).toBeNull();
});
