import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { listPlaces } from './repository';
import { placeInputSchema, placePageSchema, placeSchema } from './schemas';
import { deletePlace, getPlace, putPlace } from './service';

export const placesModule: ServerModule = {
  name: 'places',
  operations: [
    defineOperation({
      operationId: 'listPlaces',
      method: 'get',
      path: '/places',
      summary: 'List own places',
      query: pageQuerySchema,
      response: defineJsonResponse(placePageSchema),
      handleRequest: ({ database, user, query }) => listPlaces(database, user.id, query),
    }),
    defineOperation({
      operationId: 'getPlace',
      method: 'get',
      path: '/places/{id}',
      summary: 'Get a place',
      params: idParamsSchema,
      response: defineJsonResponse(placeSchema),
      handleRequest: ({ database, user, params }) => getPlace(database, user.id, params.id),
    }),
    defineEditOperation({
      operationId: 'putPlace',
      method: 'put',
      path: '/places/{id}',
      summary: 'Create or replace a place',
      params: idParamsSchema,
      body: placeInputSchema,
      handleEdit: ({ database, edit, body }) => putPlace(database, edit, body),
    }),
    defineEditOperation({
      operationId: 'deletePlace',
      method: 'delete',
      path: '/places/{id}',
      summary: 'Delete a place and end its shares',
      params: idParamsSchema,
      handleEdit: ({ database, edit }) => deletePlace(database, edit),
    }),
  ],
};
