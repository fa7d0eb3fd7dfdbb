import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema, renameSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { DELETED_RECORD_RETENTION_DAYS } from '../../common/sync/edits';
import { listRides, purgeDeletedRides } from './repository';
import { rideInputSchema, ridePageSchema, rideSchema } from './schemas';
import { endAbandonedScoringsJob, scoreRideJob } from './scoringJobs';
import { deleteRide, getRide, putRide, renameRide } from './service';

/** Holds the maximum point count with every number at full precision. */
const RIDE_BODY_LIMIT_BYTES = 48 * 1024 * 1024;

export const ridesModule: ServerModule = {
  name: 'rides',
  operations: [
    defineOperation({
      operationId: 'listRides',
      method: 'get',
      path: '/rides',
      summary: 'List own rides',
      query: pageQuerySchema,
      response: defineJsonResponse(ridePageSchema),
      handleRequest: ({ database, user, query }) => listRides(database, user.id, query),
    }),
    defineOperation({
      operationId: 'getRide',
      method: 'get',
      path: '/rides/{id}',
      summary: 'Get a ride with its points, waypoint results and speed zone results',
      params: idParamsSchema,
      response: defineJsonResponse(rideSchema),
      handleRequest: ({ database, user, params }) => getRide(database, user.id, params.id),
    }),
    defineEditOperation({
      operationId: 'putRide',
      method: 'put',
      path: '/rides/{id}',
      summary: 'Create or replace a ride, and queue its scoring',
      params: idParamsSchema,
      body: rideInputSchema,
      bodyLimitBytes: RIDE_BODY_LIMIT_BYTES,
      handleEdit: ({ database, edit, body }) => putRide(database, edit, body),
    }),
    defineEditOperation({
      operationId: 'renameRide',
      method: 'patch',
      path: '/rides/{id}',
      summary: 'Rename a ride',
      params: idParamsSchema,
      body: renameSchema,
      handleEdit: ({ database, edit, body }) => renameRide(database, edit, body.name),
    }),
    defineEditOperation({
      operationId: 'deleteRide',
      method: 'delete',
      path: '/rides/{id}',
      summary: "Delete a ride and remove it from its trip's results",
      params: idParamsSchema,
      handleEdit: ({ database, edit }) => deleteRide(database, edit),
    }),
  ],
  jobs: [
    scoreRideJob,
    endAbandonedScoringsJob,
    {
      name: 'purge_deleted_rides',
      schedule: '30 3 * * *',
      runJob: ({ database }) => purgeDeletedRides(database, DELETED_RECORD_RETENTION_DAYS),
    },
  ],
};
