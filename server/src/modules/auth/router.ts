import { getBearerToken, revokeSession } from '../../common/authentication/sessions';
import { defineOperation, definePublicOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { createAssetRouter } from '../../common/pages/assetRouter';
import { createPageRouter } from '../../common/pages/pageRouter';
import type { ServerModule } from '../../common/serverModule';
import { createAuthPages } from './pages';
import { deleteExpiredSignInRecords } from './repository';
import { sessionInputSchema, sessionSchema } from './schemas';
import { exchangeAuthorizationCode } from './service';

export const authModule: ServerModule = {
  name: 'auth',
  createRouter: (context) =>
    createPageRouter(context, createAuthPages(context)).use(createAssetRouter()),
  operations: [
    definePublicOperation({
      operationId: 'createSession',
      method: 'post',
      path: '/auth/session',
      summary: 'Exchange the code from /auth/authorize for a session, or 400 `invalid_grant`',
      body: sessionInputSchema,
      response: defineJsonResponse(sessionSchema),
      handleRequest: ({ body, ...context }) => exchangeAuthorizationCode(context, body),
    }),
    defineOperation({
      operationId: 'deleteSession',
      method: 'delete',
      path: '/auth/session',
      summary: 'Revoke the bearer token',
      response: emptyResponse,
      handleRequest: ({ database, request }) => revokeSession(database, getBearerToken(request)),
    }),
  ],
  jobs: [
    {
      name: 'delete_expired_sign_in_records',
      schedule: '*/30 * * * *',
      runJob: ({ database }) => deleteExpiredSignInRecords(database),
    },
  ],
};
