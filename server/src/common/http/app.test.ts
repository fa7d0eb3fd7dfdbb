import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { buildTrackInput } from '../../../test/trackFactory';

const server = setUpTestServer();

it('reports its health without a token', async () => {
  const { body } = await server.createAnonymousApi().get('/health');

  expect(body).toEqual({ status: 'ok' });
});

it('returns the error envelope for an unknown path', async () => {
  const { body } = await server.createAnonymousApi().get('/unknown').expect(404);

  expect(body).toEqual({
    error: { code: 'not_found', message: 'No operation matches GET /unknown' },
  });
});

it('authenticates before it reads the body', async () => {
  const response = await server
    .createAnonymousApi()
    .put(`/tracks/${randomUUID()}`)
    .type('json')
    .send('{');

  expect(response.status).toBe(401);
});

it('returns 400 for malformed JSON', async () => {
  const rider = await server.createUser();

  const response = await rider.api.put(`/tracks/${randomUUID()}`).type('json').send('{');

  expect(response.status).toBe(400);
});

it('returns 400 for a NUL character in text', async () => {
  const rider = await server.createUser();

  const response = await rider.api
    .put(`/tracks/${randomUUID()}`)
    .send(buildTrackInput({ name: 'a\0b' }));

  expect(response.status).toBe(400);
});

it('returns 413 for a body over the limit of the operation', async () => {
  const rider = await server.createUser();

  const response = await rider.api
    .patch(`/tracks/${randomUUID()}`)
    .send({ name: 'a'.repeat(200_000) });

  expect(response.status).toBe(413);
});
