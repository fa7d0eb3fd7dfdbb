import { defineOperation } from '../../src/common/http/operation';
import { emptyResponse } from '../../src/common/http/responses';
import { idParamsSchema } from '../../src/common/schemas';
import type { ServerModule } from '../../src/common/serverModule';
import { rejectNewRouteVersions } from './repository';

export const conversionFaultsModule: ServerModule = {
  name: 'conversion-faults',
  operations: [
    defineOperation({
      operationId: 'failRouteConversions',
      method: 'post',
      path: '/dev/routes/{id}/conversion-fault',
      summary: 'Make every later conversion of the route fail',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, params }) => rejectNewRouteVersions(database, params.id),
    }),
  ],
};
