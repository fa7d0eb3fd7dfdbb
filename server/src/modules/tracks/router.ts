import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema, renameSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { DELETED_RECORD_RETENTION_DAYS } from '../../common/sync/edits';
import { listTracks, purgeDeletedTracks } from './repository';
import { trackInputSchema, trackPageSchema, trackSchema } from './schemas';
import { deleteTrack, getTrack, putTrack, renameTrack } from './service';

/** Holds the maximum point count with every number at full precision. */
const TRACK_BODY_LIMIT_BYTES = 8 * 1024 * 1024;

export const tracksModule: ServerModule = {
  name: 'tracks',
  operations: [
    defineOperation({
      operationId: 'listTracks',
      method: 'get',
      path: '/tracks',
      summary: 'List own tracks',
      query: pageQuerySchema,
      response: defineJsonResponse(trackPageSchema),
      handleRequest: ({ database, user, query }) => listTracks(database, user.id, query),
    }),
    defineOperation({
      operationId: 'getTrack',
      method: 'get',
      path: '/tracks/{id}',
      summary: 'Get a track with its points',
      params: idParamsSchema,
      response: defineJsonResponse(trackSchema),
      handleRequest: ({ database, user, params }) => getTrack(database, user.id, params.id),
    }),
    defineEditOperation({
      operationId: 'putTrack',
      method: 'put',
      path: '/tracks/{id}',
      summary: 'Create or replace a track',
      params: idParamsSchema,
      body: trackInputSchema,
      bodyLimitBytes: TRACK_BODY_LIMIT_BYTES,
      handleEdit: ({ database, edit, body }) => putTrack(database, edit, body),
    }),
    defineEditOperation({
      operationId: 'renameTrack',
      method: 'patch',
      path: '/tracks/{id}',
      summary: 'Rename a track',
      params: idParamsSchema,
      body: renameSchema,
      handleEdit: ({ database, edit, body }) => renameTrack(database, edit, body.name),
    }),
    defineEditOperation({
      operationId: 'deleteTrack',
      method: 'delete',
      path: '/tracks/{id}',
      summary: 'Delete a track and end its shares. Its routes stay',
      params: idParamsSchema,
      handleEdit: ({ database, edit }) => deleteTrack(database, edit),
    }),
  ],
  jobs: [
    {
      name: 'purge_deleted_tracks',
      schedule: '10 3 * * *',
      runJob: ({ database }) => purgeDeletedTracks(database, DELETED_RECORD_RETENTION_DAYS),
    },
  ],
};
