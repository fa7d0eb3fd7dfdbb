import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/shared/storage';

const SESSION_KEY = 'session';
/** The iOS keychain outlives an uninstall. AsyncStorage does not, so this key marks a session of this installation. */
const SESSION_MARKER_KEY = 'hasWrittenSession';
// The default is unreadable while the phone is locked, which is when a background launch happens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async readSession() {
    if ((await AsyncStorage.getItem(SESSION_MARKER_KEY)) === null) return null;
    return SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
  },
  async writeSession(session) {
    await SecureStore.setItemAsync(SESSION_KEY, session, OPTIONS);
    await AsyncStorage.setItem(SESSION_MARKER_KEY, 'true');
  },
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
