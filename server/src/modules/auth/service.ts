import OAuth2Server from '@node-oauth/oauth2-server';
import { z } from 'zod';
import type { Config } from '../../common/config';
import type { ServerContext } from '../../common/context';
import { InvalidRequestError } from '../../common/errors';
import type { AccountVersion } from '../account/repository';
import { createOAuthModel } from './oauthModel';
import {
  authorizationRequestSchema,
  CLIENT_ID,
  sessionSchema,
  type AuthorizationRequest,
  type Session,
  type SessionInput,
} from './schemas';

const AUTHORIZATION_CODE_LIFETIME_S = 120;

function createOAuthServer(context: ServerContext): OAuth2Server {
  return new OAuth2Server({
    model: createOAuthModel(context),
    authorizationCodeLifetime: AUTHORIZATION_CODE_LIFETIME_S,
    requirePKCE: true,
  });
}

/** Rejects a request before the rider types a password. The library validates it only afterwards. */
export function parseAuthorizationRequest(config: Config, query: unknown): AuthorizationRequest {
  const result = authorizationRequestSchema.safeParse(query);
  if (!result.success)
    throw new InvalidRequestError('invalid_request', z.prettifyError(result.error));
  if (!config.OAUTH_REDIRECT_URIS.includes(result.data.redirect_uri)) {
    throw new InvalidRequestError(
      'invalid_request',
      `redirect_uri=${result.data.redirect_uri} is not in OAUTH_REDIRECT_URIS`
    );
  }
  return result.data;
}

/** Issues an authorization code, and returns the app's redirect URL with `code` and `state`. */
export async function authorizeAccount(
  context: ServerContext,
  authorizationRequest: AuthorizationRequest,
  account: AccountVersion
): Promise<string> {
  const request = new OAuth2Server.Request({
    method: 'GET',
    headers: {},
    query: authorizationRequest,
  });
  const response = new OAuth2Server.Response();
  await createOAuthServer(context).authorize(request, response, {
    authenticateHandler: { handle: () => account },
  });
  return response.get('location');
}

/** The API takes JSON, and the library accepts only the form request of RFC 6749. */
function createTokenRequest({
  code,
  codeVerifier,
  redirectUri,
}: SessionInput): OAuth2Server.Request {
  const body = {
    grant_type: 'authorization_code',
    client_id: CLIENT_ID,
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  };
  const headers = {
    'content-type': 'application/x-www-form-urlencoded',
    'content-length': `${new URLSearchParams(body).toString().length}`,
  };
  return new OAuth2Server.Request({ method: 'POST', query: {}, headers, body });
}

export async function exchangeAuthorizationCode(
  context: ServerContext,
  input: SessionInput
): Promise<Session> {
  try {
    const { accessToken, user } = await createOAuthServer(context).token(
      createTokenRequest(input),
      new OAuth2Server.Response()
    );
    return sessionSchema.parse({ token: accessToken, user });
  } catch (error) {
    if (error instanceof OAuth2Server.OAuthError && error.code < 500) {
      throw new InvalidRequestError('invalid_grant', error.message);
    }
    throw error;
  }
}
