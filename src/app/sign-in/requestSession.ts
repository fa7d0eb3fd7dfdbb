import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { createSession, getHealth, type Session } from '@/shared/api';
import { getServices } from '@/shared/platform';

const CLIENT_ID = 'dustbook';
/** It applies to each request. The time that the rider spends on the page is not limited. */
const REQUEST_OPTIONS = { timeoutMs: 15_000 };

class SignInRefusedError extends Error {
  readonly code = 'sign_in_refused';
}

/** Runs the authorization code flow with PKCE on the server's page. Resolves to null when the rider closes it. */
export async function requestSessionFromServer(): Promise<Session | null> {
  // The browser would show its own error page for an unreachable server, and has no timeout.
  await getHealth(REQUEST_OPTIONS);

  const redirectUri = makeRedirectUri({ native: 'dustbook://sign-in', path: 'sign-in' });
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, usePKCE: true });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${getServices().apiUrl}/auth/authorize` },
    // The page needs no cookie, and iOS then shows no consent alert.
    { preferEphemeralSession: true }
  );
  if (result.type === 'error')
    throw new SignInRefusedError(`The redirect has error=${result.error?.code}`);
  if (result.type !== 'success') return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) throw new SignInRefusedError('code or codeVerifier is missing');
  return createSession({ code, codeVerifier, redirectUri }, REQUEST_OPTIONS);
}
