import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/shared/storage';

const SESSION_KEY = 'session';
// The default is unreadable while the phone is locked, which is when a background launch happens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureTokenStore: TokenStore = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  writeSession: (session) => SecureStore.setItemAsync(SESSION_KEY, session, OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
