import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listSchemaViolations, operations } from './apiDescription';
import { setUpContractServer } from './contractServer';
import { createValidRequest, sendApiRequest } from './validRequests';

/** These succeed only with a sign-in page or a store, which the tests of their modules provide. */
const EXTERNAL_OPERATION_IDS = ['createSession', 'verifySubscription'];

const server = setUpContractServer();

const privateOperations = operations.filter(({ security }) => security.length > 0);
// Any user can be blocked, so that id belongs to nobody.
const recordOperations = operations.filter(
  ({ path }) => path.includes('{') && !path.startsWith('/blocked-users')
);

it('serves only the health check and the code exchange without a token', () => {
  const publicOperations = operations.filter(({ security }) => security.length === 0);

  expect(publicOperations.map(({ operationId }) => operationId)).toEqual([
    'getHealth',
    'createSession',
  ]);
});

describe('a request without a token gives 401', () => {
  it.each(privateOperations)('$operationId', async (operation) => {
    const params = Object.fromEntries(operation.parameters.map(({ name }) => [name, randomUUID()]));

    const response = await sendApiRequest(server.createAnonymousApi(), operation, {
      params,
      query: {},
    });

    expect(response.status).toBe(401);
  });
});

describe('a valid request gives a response that matches its schema', () => {
  it.each(operations)('$operationId', async (operation) => {
    const { user, request } = await createValidRequest(server, operation);

    const response = await sendApiRequest(user.api, operation, request);

    expect(response.ok, response.text).toBe(
      !EXTERNAL_OPERATION_IDS.includes(operation.operationId)
    );
    expect(listSchemaViolations(operation, response)).toEqual([]);
  });
});

describe("another user's id gives 404", () => {
  it.each(recordOperations)('$operationId', async (operation) => {
    const { request } = await createValidRequest(server, operation);
    const otherUser = await server.createUser({ isPremium: true });
    const body = operation.operationId === 'joinGroup' ? { inviteCode: 'AAAAAA' } : request.body;

    const response = await sendApiRequest(otherUser.api, operation, { ...request, body });

    expect(response.status).toBe(404);
  });
});
