import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { defineOperation } from '../../common/http/operation';
import { binaryBodySchema } from '../../common/http/requestParsing';
import { defineFileResponse, defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { listFiles } from './repository';
import {
  fileUploadQuerySchema,
  GPX_CONTENT_TYPE,
  PDF_CONTENT_TYPE,
  storedFilePageSchema,
  storedFileSchema,
} from './schemas';
import { deleteFile, downloadFile, uploadFile } from './service';

export const filesModule: ServerModule = {
  name: 'files',
  operations: [
    defineOperation({
      operationId: 'uploadFile',
      method: 'post',
      path: '/files',
      summary: 'Store a GPX, OpenRally or PDF file',
      query: fileUploadQuerySchema,
      body: binaryBodySchema,
      bodyLimitBytes: MAX_FILE_SIZE_BYTES,
      response: defineJsonResponse(storedFileSchema, 201),
      handleRequest: ({ database, user, query, body }) =>
        uploadFile(database, user.id, query, body),
    }),
    defineOperation({
      operationId: 'listFiles',
      method: 'get',
      path: '/files',
      summary: 'List own files',
      query: pageQuerySchema,
      response: defineJsonResponse(storedFilePageSchema),
      handleRequest: ({ database, user, query }) => listFiles(database, user.id, query),
    }),
    defineOperation({
      operationId: 'downloadFile',
      method: 'get',
      path: '/files/{id}',
      summary: 'Download an own file',
      params: idParamsSchema,
      response: defineFileResponse([GPX_CONTENT_TYPE, PDF_CONTENT_TYPE]),
      handleRequest: ({ database, user, params }) => downloadFile(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'deleteFile',
      method: 'delete',
      path: '/files/{id}',
      summary: 'Delete an own file',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => deleteFile(database, user.id, params.id),
    }),
  ],
};
