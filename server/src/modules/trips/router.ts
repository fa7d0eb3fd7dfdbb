import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { listJoinedTrips } from './repository';
import { getTripResults } from './results';
import { tripResultsSchema } from './resultSchemas';
import {
  tripInputSchema,
  tripPageSchema,
  tripRouteInputSchema,
  tripRouteSchema,
  tripSchema,
  tripUpdateSchema,
} from './schemas';
import {
  createTrip,
  deleteTrip,
  getTrip,
  getTripRoute,
  joinTrip,
  leaveTrip,
  replaceTripRoute,
  updateTrip,
} from './service';

const tripResponse = defineJsonResponse(tripSchema);

export const tripsModule: ServerModule = {
  name: 'trips',
  operations: [
    defineOperation({
      operationId: 'listTrips',
      method: 'get',
      path: '/trips',
      summary: 'List the trips in which the user participates',
      query: pageQuerySchema,
      response: defineJsonResponse(tripPageSchema),
      handleRequest: ({ database, user, query }) => listJoinedTrips(database, user.id, query),
    }),
    defineOperation({
      operationId: 'createTrip',
      method: 'post',
      path: '/trips',
      summary: "Create a trip and join it, as the group's organiser",
      body: tripInputSchema,
      response: defineJsonResponse(tripSchema, 201),
      handleRequest: ({ database, user, body }) => createTrip(database, user.id, body),
    }),
    defineOperation({
      operationId: 'getTrip',
      method: 'get',
      path: '/trips/{id}',
      summary: 'Get a trip, as a member of its group',
      params: idParamsSchema,
      response: tripResponse,
      handleRequest: ({ database, user, params }) => getTrip(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'updateTrip',
      method: 'patch',
      path: '/trips/{id}',
      summary: 'Change the name, date or competition options, as the organiser',
      params: idParamsSchema,
      body: tripUpdateSchema,
      response: tripResponse,
      handleRequest: ({ database, user, params, body }) =>
        updateTrip(database, user.id, params.id, body),
    }),
    defineOperation({
      operationId: 'deleteTrip',
      method: 'delete',
      path: '/trips/{id}',
      summary: 'Delete a trip with its results, as the organiser. The rides stay',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => deleteTrip(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'joinTrip',
      method: 'post',
      path: '/trips/{id}/join',
      summary: 'Become a participant',
      params: idParamsSchema,
      response: tripResponse,
      handleRequest: ({ database, user, params }) => joinTrip(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'leaveTrip',
      method: 'post',
      path: '/trips/{id}/leave',
      summary: 'Stop being a participant, which hides own rides from the results',
      params: idParamsSchema,
      response: tripResponse,
      handleRequest: ({ database, user, params }) => leaveTrip(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'getTripRoute',
      method: 'get',
      path: '/trips/{id}/route',
      summary: "Get the trip's route version, as a participant",
      params: idParamsSchema,
      response: defineJsonResponse(tripRouteSchema),
      handleRequest: ({ database, user, params }) => getTripRoute(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'replaceTripRoute',
      method: 'put',
      path: '/trips/{id}/route',
      summary: 'Fix another route or version while the trip has no results, as the organiser',
      params: idParamsSchema,
      body: tripRouteInputSchema,
      response: tripResponse,
      handleRequest: ({ database, user, params, body }) =>
        replaceTripRoute(database, user.id, params.id, body.routeId),
    }),
    defineOperation({
      operationId: 'getTripResults',
      method: 'get',
      path: '/trips/{id}/results',
      summary: "Get each participant's best ride, as a member of the group",
      params: idParamsSchema,
      response: defineJsonResponse(tripResultsSchema),
      handleRequest: ({ database, user, params }) => getTripResults(database, user.id, params.id),
    }),
  ],
};
