import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { purgeReceivedEdits } from '../../common/sync/repository';
import { changesQuerySchema, changesSchema } from './schemas';
import { listChanges } from './service';

/** An edit that is replayed after this time still loses against every later edit of its record. */
const EDIT_ID_RETENTION_DAYS = 90;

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
  jobs: [
    {
      name: 'purge_received_edits',
      schedule: '0 3 * * *',
      runJob: ({ database }) => purgeReceivedEdits(database, EDIT_ID_RETENTION_DAYS),
    },
  ],
};
