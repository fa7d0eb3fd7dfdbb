import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { purgeUnusedTiles } from './packTileRepository';
import { renderPackJob } from './renderPackJob';
import { deletePack, failAbandonedPacks, listPacks, purgePacksOfLeftTrips } from './repository';
import {
  offlinePackEstimateSchema,
  offlinePackInputSchema,
  offlinePackManifestSchema,
  offlinePackPageSchema,
  offlinePackSchema,
  tileBatchQuerySchema,
  tileBatchSchema,
} from './schemas';
import { createPack, estimatePack, getPack, getPackManifest, getTileBatch } from './service';

const UNUSED_TILE_RETENTION_DAYS = 30;

export const offlinePacksModule: ServerModule = {
  name: 'offline-packs',
  operations: [
    defineOperation({
      operationId: 'getOfflinePackEstimate',
      method: 'get',
      path: '/routes/{id}/offline-pack-estimate',
      summary: "Get the size and the map coverage of a route's pack before creating it",
      requiresPremium: true,
      params: idParamsSchema,
      response: defineJsonResponse(offlinePackEstimateSchema),
      handleRequest: ({ database, user, params }) => estimatePack(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'createOfflinePack',
      method: 'post',
      path: '/offline-packs',
      summary: "Queue a route's pack, or get the existing one while it is current",
      requiresPremium: true,
      body: offlinePackInputSchema,
      response: defineJsonResponse(offlinePackSchema),
      handleRequest: ({ database, user, body }) => createPack(database, user.id, body.routeId),
    }),
    defineOperation({
      operationId: 'listOfflinePacks',
      method: 'get',
      path: '/offline-packs',
      summary: 'List own packs',
      query: pageQuerySchema,
      response: defineJsonResponse(offlinePackPageSchema),
      handleRequest: ({ database, user, query }) => listPacks(database, user.id, query),
    }),
    defineOperation({
      operationId: 'getOfflinePack',
      method: 'get',
      path: '/offline-packs/{id}',
      summary: "Get a pack's status and progress",
      params: idParamsSchema,
      response: defineJsonResponse(offlinePackSchema),
      handleRequest: ({ database, user, params }) => getPack(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'getOfflinePackManifest',
      method: 'get',
      path: '/offline-packs/{id}/manifest',
      summary: 'List the coordinates and sizes of the tiles of a ready pack',
      requiresPremium: true,
      params: idParamsSchema,
      response: defineJsonResponse(offlinePackManifestSchema),
      handleRequest: ({ database, user, params }) => getPackManifest(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'listOfflinePackTiles',
      method: 'get',
      path: '/offline-packs/{id}/tiles',
      summary: 'Download a batch of the 256 px tiles of a ready pack',
      requiresPremium: true,
      params: idParamsSchema,
      query: tileBatchQuerySchema,
      response: defineJsonResponse(tileBatchSchema),
      handleRequest: ({ database, user, params, query }) =>
        getTileBatch(database, user.id, params.id, query),
    }),
    defineOperation({
      operationId: 'deleteOfflinePack',
      method: 'delete',
      path: '/offline-packs/{id}',
      summary: 'Delete a pack, and cancel its rendering',
      params: idParamsSchema,
      response: emptyResponse,
      async handleRequest({ database, user, params }) {
        await getPack(database, user.id, params.id);
        await deletePack(database, user.id, params.id);
      },
    }),
  ],
  jobs: [
    renderPackJob,
    {
      name: 'fail_abandoned_offline_packs',
      schedule: '* * * * *',
      runJob: ({ database }) => failAbandonedPacks(database),
    },
    {
      name: 'purge_offline_packs',
      schedule: '45 3 * * *',
      runJob: ({ database }) => purgePacksOfLeftTrips(database),
    },
    {
      name: 'purge_tiles',
      schedule: '50 3 * * *',
      runJob: ({ database }) => purgeUnusedTiles(database, UNUSED_TILE_RETENTION_DAYS),
    },
  ],
};
