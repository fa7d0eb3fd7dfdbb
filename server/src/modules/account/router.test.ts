import { expect, it } from 'vitest';
import {
  canSignIn,
  createSignInClient,
  getProxyEnvironment,
  NEW_PASSWORD,
  PASSWORD,
  registerSignedInUser,
  signInUser,
} from '../../../test/signInClient';
import { setUpTestServer } from '../../../test/testServer';

const PASSWORD_CHANGE = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

const server = setUpTestServer(getProxyEnvironment);

it('returns the user name and no hash', async () => {
  const { api, userName } = await registerSignedInUser(server);

  expect((await api.get('/me/account')).body).toEqual({ userName });
});

it('replaces the password', async () => {
  const { api, userName } = await registerSignedInUser(server);

  await api.post('/me/password').send(PASSWORD_CHANGE).expect(204);

  expect(await canSignIn(server, userName, NEW_PASSWORD)).toBe(true);
  expect(await canSignIn(server, userName, PASSWORD)).toBe(false);
});

it('revokes only the other sessions when the password changes', async () => {
  const rider = await registerSignedInUser(server);
  const otherSession = await signInUser(server, rider.userName);

  await rider.api.post('/me/password').send(PASSWORD_CHANGE).expect(204);

  expect((await otherSession.api.get('/me')).status).toBe(401);
  expect((await rider.api.get('/me')).status).toBe(200);
});

it('rejects a new password that is too short', async () => {
  const { api } = await registerSignedInUser(server);

  const response = await api
    .post('/me/password')
    .send({ ...PASSWORD_CHANGE, newPassword: 'short' });

  expect(response.status).toBe(400);
});

it('replaces the recovery code', async () => {
  const { api, userName, recoveryCode: previousCode } = await registerSignedInUser(server);
  const submitCode = (recoveryCode: string) =>
    createSignInClient(server).submitForm('/account/recover', {
      userName,
      recoveryCode,
      newPassword: NEW_PASSWORD,
    });

  const { body } = await api.post('/me/recovery-code').send({ password: PASSWORD }).expect(200);

  expect((await submitCode(previousCode)).status).toBe(409);
  expect((await submitCode(body.recoveryCode)).status).toBe(200);
});

it.each([
  ['/me/password', { ...PASSWORD_CHANGE, currentPassword: 'wrong' }],
  ['/me/recovery-code', { password: 'wrong' }],
  ['/me/deletion', { password: 'wrong' }],
])('refuses %s with 409 for a wrong password', async (path, requestBody) => {
  const { api, userName } = await registerSignedInUser(server);

  const { body } = await api.post(path).send(requestBody).expect(409);

  expect(body.error.code).toBe('wrong_password');
  expect(await canSignIn(server, userName, PASSWORD)).toBe(true);
});
