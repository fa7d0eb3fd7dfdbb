import { z } from 'zod';
import { HttpError } from '../../common/errors';
import { definePublicOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { pingDatabase } from './repository';

export const healthModule: ServerModule = {
  name: 'health',
  operations: [
    definePublicOperation({
      operationId: 'getHealth',
      method: 'get',
      path: '/health',
      summary: 'Check that the server reaches its database',
      response: defineJsonResponse(z.object({ status: z.literal('ok') }).meta({ id: 'Health' })),
      async handleRequest({ database, logger }) {
        try {
          await pingDatabase(database);
        } catch (error) {
          logger.warn({ err: error }, 'Health check failed');
          throw new HttpError(503, 'database_unavailable', 'The database is unreachable');
        }
        return { status: 'ok' as const };
      },
    }),
  ],
};
