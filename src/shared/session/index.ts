export {
  useCurrentUser,
  useIsOffline,
  useLastSyncTimeMs,
  useRecord,
  useSaveChanges,
  useSummaries,
  useSyncState,
} from './localQueries';
export { SessionProvider, useSession, useSessionControl } from './SessionProvider';
export { getDeviceStorage, type ActiveSession } from './sessionLifecycle';
