import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { changesQuerySchema, changesSchema } from './schemas';
import { listChanges } from './service';

export const syncModule: ServerModule = {
  name: 'sync',
  operations: [
    defineOperation({
      operationId: 'listChanges',
      method: 'get',
      path: '/sync/changes',
      summary: 'List the summaries of own records that changed after the cursor',
      query: changesQuerySchema,
      response: defineJsonResponse(changesSchema),
      handleRequest: ({ database, user, query }) => listChanges(database, user.id, query),
    }),
  ],
};
