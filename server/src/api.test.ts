import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startApiProcess } from '../test/serverProcess';
import { setUpTestServer } from '../test/testServer';

const server = setUpTestServer();
let apiProcess: Awaited<ReturnType<typeof startApiProcess>>;

const startProcess = () =>
  startApiProcess({ DATABASE_URL: server.getContext().config.DATABASE_URL, LOG_LEVEL: 'debug' });

beforeAll(async () => {
  apiProcess = await startProcess();
});

afterAll(() => apiProcess.stopProcess('SIGKILL'));

it('has no test login', async () => {
  const response = await supertest(apiProcess.url).post('/dev/sessions').send({ login: 'premium' });

  expect(response.status).toBe(404);
});

it('keeps an idle connection open for 75 s', async () => {
  const { headers } = await supertest(apiProcess.url)
    .get('/health')
    .set('Connection', 'keep-alive');

  expect(headers['keep-alive']).toBe('timeout=75');
});

it('logs no token, password or position', async () => {
  const { token } = await server.createUser();
  const api = supertest.agent(apiProcess.url).auth(token, { type: 'bearer' });

  await api.post('/me/deletion').send({ password: 'secret-password' });
  await api.post('/me/deletion').type('json').send('{"password": secret-password');
  await api.get('/explore').query({ lat: 42.123456, lon: 1.654321 });

  await expect.poll(() => apiProcess.logLines.join()).toContain('/explore');
  expect(apiProcess.logLines.join()).not.toMatch(
    new RegExp(`${token}|secret-password|42\\.123456`)
  );
});

it('exits with code 0 on SIGTERM', async () => {
  const { stopProcess } = await startProcess();

  expect(await stopProcess('SIGTERM')).toBe(0);
});
