import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { loadDemoRegion } from '../../dev/demoRegion/demoRegion';
import { setUpTestServer } from '../testServer';
import { listSchemaViolations, operations } from './apiDescription';
import { listMalformedRequests } from './malformedRequests';
import { createValidRequest, sendApiRequest } from './validRequests';

/** These succeed only with a sign-in page or a store, which the tests of their modules provide. */
const EXTERNAL_OPERATION_IDS = ['createSession', 'verifySubscription'];
/** Larger than every limit once it is inflated. */
const OVERSIZED_BODY = gzipSync(Buffer.alloc(100 * 1024 * 1024, ' '));

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));

const privateOperations = operations.filter(({ security }) => security.length > 0);
// Any user can be blocked, so that id belongs to nobody.
const recordOperations = operations.filter(
  ({ path }) => path.includes('{') && !path.startsWith('/blocked-users')
);
const bodyOperations = operations.filter(({ requestBody }) => requestBody);
const inputOperations = operations.filter(
  ({ requestBody, parameters }) => requestBody || parameters.length > 0
);

beforeAll(() => loadDemoRegion(server.getContext().database));

// A test that runs its jobs would otherwise also run those of all earlier tests.
afterEach(() =>
  server
    .getContext()
    .database.query('SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs')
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

describe('malformed input never gives 500', () => {
  it.each(inputOperations)('$operationId', async (operation) => {
    const { user, request } = await createValidRequest(server, operation);

    for (const malformedRequest of listMalformedRequests(operation, request)) {
      const response = await sendApiRequest(user.api, operation, malformedRequest);

      expect(response.status, JSON.stringify(malformedRequest)).not.toBe(500);
    }
  });
});

describe('an oversized body gives 413', () => {
  it.each(bodyOperations)('$operationId', async (operation) => {
    const { user, request } = await createValidRequest(server, operation);

    const response = await sendApiRequest(user.api, operation, {
      ...request,
      body: OVERSIZED_BODY,
    }).set('Content-Encoding', 'gzip');

    expect(response.status).toBe(413);
  });
});
