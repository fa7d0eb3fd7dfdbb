import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { thumbnailResponse } from '../thumbnails/service';
import { joinShare, leaveShare } from './joining';
import { blockUser, reportShare } from './moderation';
import { deleteBlock, listBlockedUsers } from './moderationRepository';
import { createShare, endShare, updateShare } from './publishing';
import { listOwnShares } from './repository';
import {
  blockedUserPageSchema,
  ownSharePageSchema,
  ownShareQuerySchema,
  ownShareSchema,
  reportInputSchema,
  shareChangesSchema,
  shareCopySchema,
  shareDetailSchema,
  shareInputSchema,
} from './schemas';
import { getShareDetail, getShareThumbnail } from './viewing';

export const sharesModule: ServerModule = {
  name: 'shares',
  operations: [
    defineOperation({
      operationId: 'listShares',
      method: 'get',
      path: '/shares',
      summary: 'List own shares',
      query: ownShareQuerySchema,
      response: defineJsonResponse(ownSharePageSchema),
      handleRequest: ({ database, user, query }) => listOwnShares(database, user.id, query),
    }),
    defineOperation({
      operationId: 'createShare',
      method: 'post',
      path: '/shares',
      summary:
        'Share a track or place. 409: not_enough_tracks, copy_not_shareable, already_shared, trim_too_long',
      body: shareInputSchema,
      response: defineJsonResponse(ownShareSchema, 201),
      handleRequest: ({ database, user, body }) => createShare(database, user.id, body),
    }),
    defineOperation({
      operationId: 'getShare',
      method: 'get',
      path: '/shares/{id}',
      summary: 'Get a share as other riders see it',
      params: idParamsSchema,
      response: defineJsonResponse(shareDetailSchema),
      handleRequest: ({ database, user, params }) => getShareDetail(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'getShareThumbnail',
      method: 'get',
      path: '/shares/{id}/thumbnail',
      summary: 'Get a 1075 × 450 map image of a share',
      params: idParamsSchema,
      response: thumbnailResponse,
      handleRequest: ({ database, user, params }) =>
        getShareThumbnail(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'updateShare',
      method: 'patch',
      path: '/shares/{id}',
      summary: 'Change an own share. 409: capacity_below_riders, and the codes of createShare',
      params: idParamsSchema,
      body: shareChangesSchema,
      response: defineJsonResponse(ownShareSchema),
      handleRequest: ({ database, user, params, body }) =>
        updateShare(database, user.id, params.id, body),
    }),
    defineOperation({
      operationId: 'deleteShare',
      method: 'delete',
      path: '/shares/{id}',
      summary: 'End an own share. Riders keep their copies',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => endShare(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'joinShare',
      method: 'post',
      path: '/shares/{id}/join',
      summary: 'Take a slot, and for a track an own copy. 409: share_full, own_share',
      params: idParamsSchema,
      response: defineJsonResponse(shareCopySchema),
      handleRequest: ({ database, user, params }) => joinShare(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'leaveShare',
      method: 'post',
      path: '/shares/{id}/leave',
      summary: 'Free the slot, and delete the own tracks and routes that came from the share',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => leaveShare(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'reportShare',
      method: 'post',
      path: '/shares/{id}/reports',
      summary: 'Report a share to the operator',
      params: idParamsSchema,
      body: reportInputSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params, body }) =>
        reportShare(database, user.id, params.id, body),
    }),
    defineOperation({
      operationId: 'listBlockedUsers',
      method: 'get',
      path: '/blocked-users',
      summary: 'List the users whose shares are hidden',
      query: pageQuerySchema,
      response: defineJsonResponse(blockedUserPageSchema),
      handleRequest: ({ database, user, query }) => listBlockedUsers(database, user.id, query),
    }),
    defineOperation({
      operationId: 'blockUser',
      method: 'put',
      path: '/blocked-users/{id}',
      summary: "Hide a user's shares",
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => blockUser(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'unblockUser',
      method: 'delete',
      path: '/blocked-users/{id}',
      summary: "Show a user's shares again",
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => deleteBlock(database, user.id, params.id),
    }),
  ],
};
