import { promisify } from 'node:util';
import express from 'express';
import { Piscina } from 'piscina';
import { authenticateRequest } from '../../common/authentication/sessions';
import { InvalidRequestError } from '../../common/errors';
import type { Operation } from '../../common/http/operation';
import { parseRequest } from '../../common/http/requestParsing';
import { emptyResponse } from '../../common/http/responses';
import { idParamsSchema } from '../../common/schemas';
import { editQuerySchema } from '../../common/sync/editSchemas';
import type { RideUpload, UploadParseResult } from './rideUpload';
import { rideInputSchema } from './schemas';
import { putRide } from './service';

/** Holds the maximum point count with every number at full precision. */
const RIDE_BODY_LIMIT_BYTES = 48 * 1024 * 1024;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

const urlContract = { params: idParamsSchema, query: editQuerySchema };
const readBody = promisify(express.raw({ type: 'application/json', limit: RIDE_BODY_LIMIT_BYTES }));
const parserPool = new Piscina<Uint8Array | undefined, UploadParseResult>({
  filename: new URL('./uploadThread.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: THREAD_IDLE_TIMEOUT_MS,
});

async function parseBodyInThread(body: Buffer | undefined): Promise<RideUpload> {
  const result = await parserPool.run(body);
  if ('upload' in result) return result.upload;
  const { issue } = result;
  throw new InvalidRequestError('invalid_request', `${issue.path}: ${issue.message}`, {
    issues: [issue],
  });
}

/**
 * Unlike other edit operations, this one parses and validates its body in a worker thread,
 * because the largest ride would block every other request for that time.
 */
export const putRideOperation: Operation = {
  operationId: 'putRide',
  method: 'put',
  path: '/rides/{id}',
  summary: 'Create or replace a ride, and queue its scoring',
  access: 'user',
  ...urlContract,
  body: rideInputSchema,
  bodyLimitBytes: RIDE_BODY_LIMIT_BYTES,
  response: emptyResponse,
  async serveRequest({ database }, request, response) {
    const user = await authenticateRequest(database, request);
    const { params, query } = await parseRequest(urlContract, request, response);
    await readBody(request, response);
    const upload = await parseBodyInThread(request.body);
    await putRide(database, { ...query, ownerId: user.id, recordId: params.id }, upload);
    emptyResponse.sendResult(response, undefined);
  },
};
