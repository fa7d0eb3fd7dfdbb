export {
  useCurrentUser,
  useLastSyncTimeMs,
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
export { getDeviceStorage, type ActiveSession } from './sessionLifecycle';
