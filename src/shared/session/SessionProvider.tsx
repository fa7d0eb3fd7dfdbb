import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { updateDefaultConnection, type Session } from '../api';
import { getServices } from '../platform';
import { eraseUserData } from '../storage';
import {
  getDeviceStorage,
  openSession,
  readStoredSession,
  type ActiveSession,
} from './sessionLifecycle';

export type SessionState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'signedOut' }
  | { status: 'signedIn'; session: ActiveSession };

interface SessionControl {
  state: SessionState;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** `keep` leaves the data on the phone for the same user's next sign-in. */
  endSession: (localData: 'keep' | 'erase') => Promise<void>;
}

const SessionContext = createContext<SessionControl | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const activeSession = state.status === 'signedIn' ? state.session : null;

  const restoreSession = useCallback(
    () =>
      readStoredSession()
        .then((storedSession) => storedSession && openSession(storedSession, queryClient))
        .then((session) =>
          setState(session ? { status: 'signedIn', session } : { status: 'signedOut' })
        )
        .catch((error: unknown) => setState({ status: 'error', error })),
    [queryClient]
  );

  useEffect(() => void restoreSession(), [restoreSession]);
  useEffect(() => () => void activeSession?.closeSession(), [activeSession]);

  const control = useMemo<SessionControl>(
    () => ({
      state,
      restoreSession,
      async startSession(session) {
        await getServices().tokenStore.writeSession(JSON.stringify(session));
        setState({ status: 'signedIn', session: await openSession(session, queryClient) });
      },
      async endSession(localData) {
        if (!activeSession) return;
        await activeSession.closeSession();
        if (localData === 'erase') {
          await eraseUserData(getDeviceStorage(), activeSession.userId);
          await Image.clearDiskCache();
        }
        await getServices().tokenStore.deleteSession();
        updateDefaultConnection({ token: null });
        setState({ status: 'signedOut' });
        queryClient.removeQueries({ predicate: (query) => !query.meta?.belongsToDevice });
      },
    }),
    [state, activeSession, restoreSession, queryClient]
  );

  return <SessionContext value={control}>{children}</SessionContext>;
}

export function useSessionControl(): SessionControl {
  const control = use(SessionContext);
  if (!control) throw new Error('useSessionControl was called outside SessionProvider');
  return control;
}

export function useSession(): ActiveSession {
  const { state } = useSessionControl();
  if (state.status !== 'signedIn')
    throw new Error(`useSession was called with status=${state.status}`);
  return state.session;
}
