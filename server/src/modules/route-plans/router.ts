import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { defineEditOperation } from '../../common/sync/editOperation';
import { applyRouteItemEdit, listRouteItems } from '../routes/routeItems';
import { routeItemParamsSchema, routeParamsSchema } from '../routes/schemas';
import { deleteSpeedZone, deleteWaypoint, upsertSpeedZones, upsertWaypoints } from './repository';
import {
  speedZoneInputSchema,
  speedZoneListSchema,
  waypointInputSchema,
  waypointListSchema,
} from './schemas';

export const routePlansModule: ServerModule = {
  name: 'route-plans',
  operations: [
    defineOperation({
      operationId: 'listWaypoints',
      method: 'get',
      path: '/routes/{routeId}/waypoints',
      summary: 'List the waypoints of the current route version',
      params: routeParamsSchema,
      response: defineJsonResponse(waypointListSchema),
      handleRequest: ({ database, user, params }) =>
        listRouteItems(database, user.id, params.routeId, (route) => route.waypoints),
    }),
    defineEditOperation({
      operationId: 'putWaypoint',
      method: 'put',
      path: '/routes/{routeId}/waypoints/{id}',
      summary: 'Create or replace a waypoint of the route plan',
      params: routeItemParamsSchema,
      body: waypointInputSchema,
      handleEdit: ({ database, edit, params: { routeId, id }, body }) =>
        applyRouteItemEdit(database, { ...edit, recordType: 'waypoint', routeId }, (transaction) =>
          upsertWaypoints(transaction, routeId, [{ ...body, id }])
        ),
    }),
    defineEditOperation({
      operationId: 'deleteWaypoint',
      method: 'delete',
      path: '/routes/{routeId}/waypoints/{id}',
      summary: 'Delete a waypoint of the route plan',
      params: routeItemParamsSchema,
      handleEdit: ({ database, edit, params: { routeId, id } }) =>
        applyRouteItemEdit(database, { ...edit, recordType: 'waypoint', routeId }, (transaction) =>
          deleteWaypoint(transaction, routeId, id)
        ),
    }),
    defineOperation({
      operationId: 'listSpeedZones',
      method: 'get',
      path: '/routes/{routeId}/speed-zones',
      summary: 'List the speed zones of the current route version',
      params: routeParamsSchema,
      response: defineJsonResponse(speedZoneListSchema),
      handleRequest: ({ database, user, params }) =>
        listRouteItems(database, user.id, params.routeId, (route) => route.speedZones),
    }),
    defineEditOperation({
      operationId: 'putSpeedZone',
      method: 'put',
      path: '/routes/{routeId}/speed-zones/{id}',
      summary: 'Create or replace a speed zone of the route plan',
      params: routeItemParamsSchema,
      body: speedZoneInputSchema,
      handleEdit: ({ database, edit, params: { routeId, id }, body }) =>
        applyRouteItemEdit(
          database,
          { ...edit, recordType: 'speed_zone', routeId },
          (transaction) => upsertSpeedZones(transaction, routeId, [{ ...body, id }])
        ),
    }),
    defineEditOperation({
      operationId: 'deleteSpeedZone',
      method: 'delete',
      path: '/routes/{routeId}/speed-zones/{id}',
      summary: 'Delete a speed zone of the route plan',
      params: routeItemParamsSchema,
      handleEdit: ({ database, edit, params: { routeId, id } }) =>
        applyRouteItemEdit(
          database,
          { ...edit, recordType: 'speed_zone', routeId },
          (transaction) => deleteSpeedZone(transaction, routeId, id)
        ),
    }),
  ],
};
