import { describe, expect, it } from 'vitest';
import {
  canSignIn,
  createSignInClient,
  getFieldError,
  getProxyEnvironment,
  getRecoveryCode,
  NEW_PASSWORD,
  PASSWORD,
  registerAccount,
  registerSignedInUser,
} from '../../../test/signInClient';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer(() => ({
  ...getProxyEnvironment(),
  OPERATOR_NAME: 'Dust & <Gravel> Ltd',
  OPERATOR_ADDRESS: '1 Piste Road',
  OPERATOR_EMAIL: 'operator@example.com',
}));

const submitForm = (path: string, values: object) =>
  createSignInClient(server).submitForm(path, values);

it.each(['/account', '/account/password', '/account/recover', '/account/delete'])(
  'serves %s without a session',
  async (path) => {
    const page = await server.createAnonymousApi().get(path);

    expect([page.status, page.type]).toEqual([200, 'text/html']);
  }
);

it.each(['/terms', '/privacy'])("shows the operator's details, escaped, on %s", async (path) => {
  const { text } = await server.createAnonymousApi().get(path).expect(200);

  expect(text).toMatch(/Dust &amp; &lt;Gravel&gt; Ltd.*1 Piste Road.*mailto:operator@example.com/s);
});

it.each(['/account/password', '/account/delete'])(
  'refuses a wrong password on %s',
  async (path) => {
    const { userName } = await registerAccount(server);

    const page = await submitForm(path, { userName, password: 'wrong', newPassword: NEW_PASSWORD });

    expect(getFieldError(page, 'password')).toBe('The user name or password is wrong.');
    expect(await canSignIn(server, userName, PASSWORD)).toBe(true);
  }
);

describe.each(['/account/password', '/account/recover'])('a new password from %s', (path) => {
  async function setNewPassword() {
    const { api, userName, recoveryCode } = await registerSignedInUser(server);
    await submitForm(path, {
      userName,
      recoveryCode,
      password: PASSWORD,
      newPassword: NEW_PASSWORD,
    }).expect(200);
    return { api, userName };
  }

  it('replaces the previous one', async () => {
    const { userName } = await setNewPassword();

    expect(await canSignIn(server, userName, PASSWORD)).toBe(false);
    expect(await canSignIn(server, userName, NEW_PASSWORD)).toBe(true);
  });

  it('revokes the sessions', async () => {
    const { api } = await setNewPassword();

    expect((await api.get('/me')).status).toBe(401);
  });
});

describe('recovery', () => {
  const submitRecovery = (userName: string, recoveryCode: string) =>
    submitForm('/account/recover', { userName, recoveryCode, newPassword: NEW_PASSWORD });

  it('accepts the code in lower case, with spaces for dashes', async () => {
    const { userName, recoveryCode } = await registerAccount(server);

    const page = await submitRecovery(userName, recoveryCode.toLowerCase().replaceAll('-', ' '));

    expect(page.status).toBe(200);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { userName, recoveryCode } = await registerAccount(server);

    const pages = await Promise.all([1, 2].map(() => submitRecovery(userName, recoveryCode)));

    expect(pages.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  it('issues a new code that works', async () => {
    const { userName, recoveryCode } = await registerAccount(server);

    const newCode = getRecoveryCode(await submitRecovery(userName, recoveryCode));

    expect((await submitRecovery(userName, newCode)).status).toBe(200);
  });

  it("refuses another account's code", async () => {
    const { userName } = await registerAccount(server);
    const { recoveryCode } = await registerAccount(server);

    const page = await submitRecovery(userName, recoveryCode);

    expect(getFieldError(page, 'recoveryCode')).toBe('The user name or recovery code is wrong.');
  });
});
