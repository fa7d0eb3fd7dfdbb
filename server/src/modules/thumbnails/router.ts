import { defineOperation } from '../../common/http/operation';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { DELETED_RECORD_RETENTION_DAYS } from '../../common/sync/edits';
import { purgeThumbnails } from './repository';
import { getRouteThumbnail, getTrackThumbnail, thumbnailResponse } from './service';

export const thumbnailsModule: ServerModule = {
  name: 'thumbnails',
  operations: [
    defineOperation({
      operationId: 'getRouteThumbnail',
      method: 'get',
      path: '/routes/{id}/thumbnail',
      summary: 'Get a 1075 × 450 map image of a route',
      params: idParamsSchema,
      response: thumbnailResponse,
      handleRequest: ({ database, user, params }) =>
        getRouteThumbnail(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'getTrackThumbnail',
      method: 'get',
      path: '/tracks/{id}/thumbnail',
      summary: 'Get a 1075 × 450 map image of a track',
      params: idParamsSchema,
      response: thumbnailResponse,
      handleRequest: ({ database, user, params }) =>
        getTrackThumbnail(database, user.id, params.id),
    }),
  ],
  jobs: [
    {
      name: 'purge_thumbnails',
      schedule: '40 3 * * *',
      // The image of a deleted record must not outlive the record.
      runJob: ({ database }) => purgeThumbnails(database, DELETED_RECORD_RETENTION_DAYS),
    },
  ],
};
