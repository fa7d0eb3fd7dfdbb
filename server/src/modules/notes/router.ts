import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { applyRouteItemEdit, listRouteItems } from '../routes/routeItems';
import { routeItemParamsSchema, routeParamsSchema } from '../routes/schemas';
import { noteInputSchema, noteListSchema } from './schemas';
import { deleteNote, putNote } from './service';

export const notesModule: ServerModule = {
  name: 'notes',
  operations: [
    defineOperation({
      operationId: 'listNotes',
      method: 'get',
      path: '/routes/{routeId}/notes',
      summary: 'List the roadbook notes of the current route version',
      params: routeParamsSchema,
      response: defineJsonResponse(noteListSchema),
      handleRequest: ({ database, user, params }) =>
        listRouteItems(database, user.id, params.routeId, (route) => route.notes),
    }),
    defineEditOperation({
      operationId: 'putNote',
      method: 'put',
      path: '/routes/{routeId}/notes/{id}',
      summary: 'Insert or replace a roadbook note',
      requiresPremium: true,
      params: routeItemParamsSchema,
      body: noteInputSchema,
      // An imported note carries its images.
      bodyLimitBytes: MAX_FILE_SIZE_BYTES,
      handleEdit: ({ database, edit, params: { routeId, id }, body }) =>
        applyRouteItemEdit(
          database,
          { ...edit, recordType: 'note', routeId },
          (transaction, currentVersion) => putNote(transaction, currentVersion, { ...body, id })
        ),
    }),
    defineEditOperation({
      operationId: 'deleteNote',
      method: 'delete',
      path: '/routes/{routeId}/notes/{id}',
      summary: 'Delete a roadbook note',
      requiresPremium: true,
      params: routeItemParamsSchema,
      handleEdit: ({ database, edit, params: { routeId, id } }) =>
        applyRouteItemEdit(
          database,
          { ...edit, recordType: 'note', routeId },
          (transaction, currentVersion) => deleteNote(transaction, currentVersion, id)
        ),
    }),
  ],
};
