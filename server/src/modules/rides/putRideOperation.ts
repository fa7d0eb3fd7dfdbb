import { authenticateRequest } from '../../common/authentication/sessions';
import type { Operation } from '../../common/http/operation';
import { parseRequest, readBody, requireValid } from '../../common/http/requestParsing';
import { emptyResponse } from '../../common/http/responses';
import { idParamsSchema } from '../../common/schemas';
import { editQuerySchema } from '../../common/sync/editSchemas';
import { createThreadPool } from '../../common/threads/threadPool';
import type { validateRideUpload } from './rideUpload';
import { rideInputSchema } from './schemas';
import { putRide } from './service';

/** Holds the maximum point count with every number at full precision. */
const RIDE_BODY_LIMIT_BYTES = 48 * 1024 * 1024;

const urlContract = { params: idParamsSchema, query: editQuerySchema };
const validationPool = createThreadPool<typeof validateRideUpload>({
  moduleUrl: new URL('./rideUpload.ts', import.meta.url),
  exportName: 'validateRideUpload',
  maxThreadCount: 1,
});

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
    const body = await readBody(request, response, 'application/json', RIDE_BODY_LIMIT_BYTES);
    const upload = requireValid(await validationPool.run(body));
    await putRide(database, { ...query, ownerId: user.id, recordId: params.id }, upload);
    emptyResponse.sendResult(response, undefined);
  },
};
