import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, type ResponseContract } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema, renameSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { DELETED_RECORD_RETENTION_DAYS } from '../../common/sync/edits';
import { putRideOperation } from './putRideOperation';
import { listRides, purgeDeletedRides, type StoredRide } from './repository';
import { ridePageSchema, rideSchema } from './schemas';
import { endAbandonedScoringsJob, scoreRideJob } from './scoringJobs';
import { deleteRide, getRide, renameRide } from './service';

/** Sends the stored points as they are, because parsing the largest ride blocks other requests. */
const rideResponse: ResponseContract<StoredRide> = {
  ...defineJsonResponse(rideSchema),
  sendResult(response, { pointsJson, ...fields }) {
    const membersJson = JSON.stringify(fields).slice(1, -1);
    response.type('json').send(`{${membersJson},"points":${pointsJson}}`);
  },
};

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
      response: rideResponse,
      handleRequest: ({ database, user, params }) => getRide(database, user.id, params.id),
    }),
    putRideOperation,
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
