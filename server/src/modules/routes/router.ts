import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema, renameSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { DELETED_RECORD_RETENTION_DAYS } from '../../common/sync/edits';
import { purgeSupersededVersions } from '../route-versions/repository';
import { convertRouteJob, failAbandonedConversionsJob, requestConversion } from './conversionJobs';
import { listRoutes, purgeDeletedRoutes } from './repository';
import {
  conversionOptionsSchema,
  routeInputSchema,
  routePageSchema,
  routeQuerySchema,
  routeSchema,
} from './schemas';
import { deleteRoute, getRoute, putRoute, renameRoute, restorePreviousVersion } from './service';

/** An imported roadbook is larger as JSON than as a file: inline SVG becomes base64. */
const ROUTE_BODY_LIMIT_BYTES = 2 * MAX_FILE_SIZE_BYTES;
/** A ride that is uploaded within this time is scored against the version that was ridden. */
const SUPERSEDED_VERSION_RETENTION_DAYS = 90;

export const routesModule: ServerModule = {
  name: 'routes',
  operations: [
    defineOperation({
      operationId: 'listRoutes',
      method: 'get',
      path: '/routes',
      summary: 'List own routes',
      query: pageQuerySchema,
      response: defineJsonResponse(routePageSchema),
      handleRequest: ({ database, user, query }) => listRoutes(database, user.id, query),
    }),
    defineOperation({
      operationId: 'getRoute',
      method: 'get',
      path: '/routes/{id}',
      summary: 'Get a route with its line, waypoints, speed zones and notes',
      params: idParamsSchema,
      query: routeQuerySchema,
      response: defineJsonResponse(routeSchema),
      async handleRequest({ database, user, params, query }) {
        const route = await getRoute(database, user.id, params.id, query.previousVersion);
        return route.version === query.knownVersion ? { ...route, geometry: [] } : route;
      },
    }),
    defineEditOperation({
      operationId: 'putRoute',
      method: 'put',
      path: '/routes/{id}',
      summary: 'Create a route, or change its name and track',
      params: idParamsSchema,
      body: routeInputSchema,
      bodyLimitBytes: ROUTE_BODY_LIMIT_BYTES,
      handleEdit: ({ database, edit, body }) => putRoute(database, edit, body),
    }),
    defineEditOperation({
      operationId: 'renameRoute',
      method: 'patch',
      path: '/routes/{id}',
      summary: 'Rename a route',
      params: idParamsSchema,
      body: renameSchema,
      handleEdit: ({ database, edit, body }) => renameRoute(database, edit, body.name),
    }),
    defineEditOperation({
      operationId: 'deleteRoute',
      method: 'delete',
      path: '/routes/{id}',
      summary: 'Delete a route with its waypoints, notes, speed zones and offline pack',
      params: idParamsSchema,
      handleEdit: ({ database, edit }) => deleteRoute(database, edit),
    }),
    defineEditOperation({
      operationId: 'convertRoute',
      method: 'post',
      path: '/routes/{id}/convert',
      summary: "Queue a conversion. The route's status and conversionStep show its progress",
      params: idParamsSchema,
      body: conversionOptionsSchema.optional(),
      handleEdit: ({ database, edit, body }) => requestConversion(database, edit, body),
    }),
    defineEditOperation({
      operationId: 'restorePreviousRouteVersion',
      method: 'post',
      path: '/routes/{id}/restore',
      summary: 'Make the previous version the current one',
      params: idParamsSchema,
      handleEdit: ({ database, edit }) => restorePreviousVersion(database, edit),
    }),
  ],
  jobs: [
    convertRouteJob,
    failAbandonedConversionsJob,
    {
      name: 'purge_routes',
      schedule: '20 3 * * *',
      async runJob({ database }) {
        await purgeDeletedRoutes(database, DELETED_RECORD_RETENTION_DAYS);
        await purgeSupersededVersions(database, SUPERSEDED_VERSION_RETENTION_DAYS);
      },
    },
  ],
};
