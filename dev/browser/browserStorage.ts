import { del, get, keys, set, update } from 'idb-keyval';
import type { TokenStore } from '@/shared/storage';
import { createFlatFileStore } from '../storage/flatFileStore';

const SESSION_KEY = 'dev/session';

export const browserFileStore = createFlatFileStore({ get, set, update, del, keys });

export const browserTokenStore: TokenStore = {
  readSession: async () => localStorage.getItem(SESSION_KEY),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, session),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};
