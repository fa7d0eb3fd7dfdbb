import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { operations } from './apiDescription';
import { setUpContractServer } from './contractServer';
import { listMalformedRequests } from './malformedRequests';
import { createValidRequest, sendApiRequest } from './validRequests';

/** Larger than every limit once it is inflated. */
const OVERSIZED_BODY = gzipSync(Buffer.alloc(100 * 1024 * 1024, ' '));

const server = setUpContractServer();

const bodyOperations = operations.filter(({ requestBody }) => requestBody);
const inputOperations = operations.filter(
  ({ requestBody, parameters }) => requestBody || parameters.length > 0
);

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
