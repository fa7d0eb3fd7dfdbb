import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { searchShares } from './repository';
import { explorePageSchema, exploreQuerySchema } from './schemas';

export const exploreModule: ServerModule = {
  name: 'explore',
  operations: [
    defineOperation({
      operationId: 'exploreShares',
      method: 'get',
      path: '/explore',
      summary: 'List public and group shares, nearest first, or newest first without a position',
      query: exploreQuerySchema,
      response: defineJsonResponse(explorePageSchema),
      handleRequest: ({ database, user, query }) => searchShares(database, user.id, query),
    }),
  ],
};
