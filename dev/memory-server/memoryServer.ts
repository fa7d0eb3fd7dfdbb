import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Session, User } from '@/shared/api';
import { createAccountHandlers } from './accountHandlers';
import { createMemoryAdapter } from './memoryAdapter';
import { MemoryRecords } from './memoryRecords';
import type { RequestHandlers } from './memoryRequest';
import { createRecordHandlers } from './recordHandlers';
import { createRouteHandlers } from './routeHandlers';

export interface MemoryServer {
  adapter: AxiosAdapter;
  records: MemoryRecords;
  /** A test adds the handlers of other operations here, or replaces one. */
  handlers: RequestHandlers;
  isOnline: boolean;
  getSession: () => Session;
}

/** Serves one user's own records behind the axios interface. It holds no shares or groups. */
export function createMemoryServer(
  userFields: Partial<User> = {},
  getTimeMs: () => number = Date.now
): MemoryServer {
  const user: User = {
    id: randomUUID(),
    displayName: 'Test rider',
    units: 'km',
    premiumUntil: null,
    createdAt: new Date().toISOString(),
    ...userFields,
  };
  const records = new MemoryRecords(user, getTimeMs);
  const getSession = (): Session => ({ token: 'in-memory-token', user: records.user });
  const handlers = {
    ...createAccountHandlers(records),
    ...createRecordHandlers(records),
    ...createRouteHandlers(records),
    'POST /dev/sessions': getSession,
  };
  const server: MemoryServer = {
    adapter: createMemoryAdapter(handlers, () => server.isOnline),
    records,
    handlers,
    isOnline: true,
    getSession,
  };
  return server;
}
