import { defineOperation } from '../../common/http/operation';
import { defineFileResponse } from '../../common/http/responses';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { GPX_CONTENT_TYPE } from '../files/schemas';
import { exportQuerySchema } from './schemas';
import { exportRoute } from './service';

export const exportsModule: ServerModule = {
  name: 'exports',
  operations: [
    defineOperation({
      operationId: 'exportRoute',
      method: 'get',
      path: '/routes/{id}/export',
      summary: 'Download an own route as GPX 1.1 or OpenRally 1.0.3',
      requiresPremium: true,
      params: idParamsSchema,
      query: exportQuerySchema,
      response: defineFileResponse([GPX_CONTENT_TYPE]),
      handleRequest: ({ database, user, params, query }) =>
        exportRoute(database, user.id, params.id, query.format),
    }),
  ],
};
