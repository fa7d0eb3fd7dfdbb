import { getClientAddress } from '../../common/authentication/clientAddress';
import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { pageQuerySchema } from '../../common/pagination';
import { idParamsSchema, renameSchema } from '../../common/schemas';
import type { ServerModule } from '../../common/serverModule';
import { attemptToJoinGroup } from './joinAttempts';
import { listGroups } from './repository';
import {
  groupInputSchema,
  groupOwnerInputSchema,
  groupPageSchema,
  groupSchema,
  inviteSchema,
  memberParamsSchema,
} from './schemas';
import {
  createGroup,
  deleteGroup,
  getGroup,
  leaveGroup,
  removeMember,
  renameGroup,
  renewInviteCode,
  transferGroup,
} from './service';

const groupResponse = defineJsonResponse(groupSchema);

export const groupsModule: ServerModule = {
  name: 'groups',
  operations: [
    defineOperation({
      operationId: 'listGroups',
      method: 'get',
      path: '/groups',
      summary: 'List the groups of which the user is a member',
      query: pageQuerySchema,
      response: defineJsonResponse(groupPageSchema),
      handleRequest: ({ database, user, query }) => listGroups(database, user.id, query),
    }),
    defineOperation({
      operationId: 'createGroup',
      method: 'post',
      path: '/groups',
      summary: 'Create a group with the user as its organiser',
      body: groupInputSchema,
      response: defineJsonResponse(groupSchema, 201),
      handleRequest: ({ database, user, body }) => createGroup(database, user.id, body.name),
    }),
    defineOperation({
      operationId: 'getGroup',
      method: 'get',
      path: '/groups/{id}',
      summary: 'Get a group with its members, trips and leaderboard',
      params: idParamsSchema,
      response: groupResponse,
      handleRequest: ({ database, user, params }) => getGroup(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'renameGroup',
      method: 'patch',
      path: '/groups/{id}',
      summary: 'Rename a group, as its organiser',
      params: idParamsSchema,
      body: renameSchema,
      response: groupResponse,
      handleRequest: ({ database, user, params, body }) =>
        renameGroup(database, user.id, params.id, body.name),
    }),
    defineOperation({
      operationId: 'deleteGroup',
      method: 'delete',
      path: '/groups/{id}',
      summary: 'Delete a group with its trips and results, as its organiser. The rides stay',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => deleteGroup(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'renewInviteCode',
      method: 'post',
      path: '/groups/{id}/invite-code',
      summary: 'Replace the invite code, as the organiser',
      params: idParamsSchema,
      response: groupResponse,
      handleRequest: ({ database, user, params }) => renewInviteCode(database, user.id, params.id),
    }),
    defineOperation({
      operationId: 'removeGroupMember',
      method: 'delete',
      path: '/groups/{id}/members/{userId}',
      summary: 'Remove a member and replace the invite code, as the organiser',
      params: memberParamsSchema,
      response: groupResponse,
      handleRequest: ({ database, user, params }) =>
        removeMember(database, user.id, params.id, params.userId),
    }),
    defineOperation({
      operationId: 'transferGroup',
      method: 'put',
      path: '/groups/{id}/owner',
      summary: 'Make another member the organiser, as the organiser',
      params: idParamsSchema,
      body: groupOwnerInputSchema,
      response: groupResponse,
      handleRequest: ({ database, user, params, body }) =>
        transferGroup(database, user.id, params.id, body.userId),
    }),
    defineOperation({
      operationId: 'joinGroupByCode',
      method: 'post',
      path: '/groups/join',
      summary: 'Join the group that has the invite code. Failed attempts are limited',
      body: inviteSchema,
      response: groupResponse,
      handleRequest: ({ database, user, request, body }) =>
        attemptToJoinGroup(
          database,
          { userId: user.id, clientAddress: getClientAddress(request) },
          body
        ),
    }),
    defineOperation({
      operationId: 'joinGroup',
      method: 'post',
      path: '/groups/{id}/join',
      summary: 'Join a group with its invite code. Failed attempts are limited',
      params: idParamsSchema,
      body: inviteSchema,
      response: groupResponse,
      handleRequest: ({ database, user, request, params, body }) =>
        attemptToJoinGroup(
          database,
          { userId: user.id, clientAddress: getClientAddress(request) },
          { ...body, groupId: params.id }
        ),
    }),
    defineOperation({
      operationId: 'leaveGroup',
      method: 'post',
      path: '/groups/{id}/leave',
      summary: 'Leave a group and its trips',
      params: idParamsSchema,
      response: emptyResponse,
      handleRequest: ({ database, user, params }) => leaveGroup(database, user.id, params.id),
    }),
  ],
};
