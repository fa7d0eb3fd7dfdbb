export {
  useCurrentUser,
  useRecord,
  useSaveChanges,
  useSummaries,
  useSyncState,
} from './localQueries';
export {
  SessionProvider,
  useSession,
  useSessionControl,
  type SessionState,
} from './SessionProvider';
export type { ActiveSession } from './sessionLifecycle';
