import OAuth2Server from '@node-oauth/oauth2-server';
import { z } from 'zod';
import { insertSession } from '../../common/authentication/repository';
import { generateToken, hashToken } from '../../common/authentication/sessions';
import type { ServerContext } from '../../common/context';
import { runTransaction, type Database } from '../../common/database/database';
import { insertProfile, lockAccount, type AccountVersion } from '../account/repository';
import { getUser } from '../users/repository';
import type { User } from '../users/schemas';
import {
  deleteAuthorizationCode,
  findAuthorizationCode,
  insertAuthorizationCode,
} from './repository';
import { CLIENT_ID } from './schemas';

/** The library passes the account through as an untyped `user`. */
const accountVersionSchema = z.object({ id: z.string(), credentialVersion: z.number() });

/** Stores the session, and creates the profile if it is the account's first. */
function startSession(database: Database, account: AccountVersion, token: string): Promise<User> {
  return runTransaction(database, async (transaction) => {
    const lockedAccount = await lockAccount(transaction, account);
    if (!lockedAccount) {
      throw new OAuth2Server.InvalidGrantError(
        `Invalid grant: credentialVersion=${account.credentialVersion} is outdated`
      );
    }
    const userId = lockedAccount.userId ?? (await insertProfile(transaction, lockedAccount));
    await insertSession(transaction, hashToken(token), userId);
    return getUser(transaction, userId);
  });
}

/** The storage behind the OAuth library. The app is its only client, and a public one. */
export function createOAuthModel({
  config,
  database,
}: ServerContext): OAuth2Server.AuthorizationCodeModel {
  const client: OAuth2Server.Client = {
    id: CLIENT_ID,
    grants: ['authorization_code'],
    redirectUris: config.OAUTH_REDIRECT_URIS,
  };
  return {
    getClient: async (clientId) => (clientId === CLIENT_ID ? client : null),
    generateAccessToken: async () => generateToken(),
    // The model's type requires this method, but `authenticateRequest` checks bearer tokens.
    getAccessToken: async () => null,

    async saveAuthorizationCode(code, _client, user) {
      await insertAuthorizationCode(database, hashToken(code.authorizationCode), {
        account: accountVersionSchema.parse(user),
        redirectUri: code.redirectUri,
        codeChallenge: code.codeChallenge,
        expiresAt: code.expiresAt.toISOString(),
      });
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const storedCode = await findAuthorizationCode(database, hashToken(authorizationCode));
      if (!storedCode) return null;
      return {
        authorizationCode,
        client,
        user: storedCode.account,
        redirectUri: storedCode.redirectUri,
        codeChallenge: storedCode.codeChallenge,
        codeChallengeMethod: 'S256',
        expiresAt: new Date(storedCode.expiresAt),
      };
    },

    revokeAuthorizationCode: ({ authorizationCode }) =>
      deleteAuthorizationCode(database, hashToken(authorizationCode)),

    async saveToken({ accessToken }, _client, account) {
      const user = await startSession(database, accountVersionSchema.parse(account), accessToken);
      return { accessToken, client, user };
    },
  };
}
