import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { editQuerySchema } from '../../common/sync/editSchemas';
import { applyEdit } from '../../common/sync/edits';
import { getUser, updateProfile } from './repository';
import { profileInputSchema, userSchema } from './schemas';

export const usersModule: ServerModule = {
  name: 'users',
  operations: [
    defineOperation({
      operationId: 'getCurrentUser',
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in user',
      response: defineJsonResponse(userSchema),
      handleRequest: ({ database, user }) => getUser(database, user.id),
    }),
    defineOperation({
      operationId: 'updateProfile',
      method: 'patch',
      path: '/me',
      summary: 'Change the display name and units',
      query: editQuerySchema,
      body: profileInputSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, query, body }) =>
        applyEdit(
          database,
          { ...query, ownerId: user.id, recordType: 'user', recordId: user.id },
          (transaction) => updateProfile(transaction, user.id, body)
        ),
    }),
  ],
};
