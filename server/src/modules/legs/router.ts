import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { legRouteInputSchema, legRouteSchema } from './schemas';
import { routeLeg } from './service';

export const legsModule: ServerModule = {
  name: 'legs',
  operations: [
    defineOperation({
      operationId: 'routeLeg',
      method: 'post',
      path: '/legs/route',
      summary: 'Find a line between two control points on roads that are open to motor vehicles',
      body: legRouteInputSchema,
      response: defineJsonResponse(legRouteSchema),
      handleRequest: ({ database, body }) => routeLeg(database, body),
    }),
  ],
};
