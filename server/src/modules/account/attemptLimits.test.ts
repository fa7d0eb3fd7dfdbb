import { expect, it } from 'vitest';
import {
  canSignIn,
  createSignInClient,
  generateUserName,
  getProxyEnvironment,
  NEW_PASSWORD,
  PASSWORD,
  registerAccount,
  registerSignedInUser,
} from '../../../test/signInClient';
import { setUpTestServer } from '../../../test/testServer';
import { consumeAttempt } from '../../common/rateLimiting';
import { MAX_FAILURES_PER_ACCOUNT, MAX_FAILURES_PER_ADDRESS } from './credentialChecks';
import { SIGN_UP_LIMIT } from './service';

const server = setUpTestServer(getProxyEnvironment);

async function repeatRequest(count: number, sendRequest: () => Promise<unknown>) {
  for (let index = 0; index < count; index++) await sendRequest();
}

/** Each failure comes from another address. */
function exhaustPasswordAttempts(userName: string) {
  return repeatRequest(MAX_FAILURES_PER_ACCOUNT, () =>
    createSignInClient(server).submitCredentials(userName, 'wrong').expect(409)
  );
}

it('refuses the correct password after too many failures for the account', async () => {
  const { userName } = await registerAccount(server);
  await exhaustPasswordAttempts(userName.toUpperCase());

  const page = await createSignInClient(server).submitCredentials(userName).expect(429);

  expect(page.text).toContain('Too many attempts. Try again in 15 minutes.');
});

it('limits an unknown user name in the same way', async () => {
  await exhaustPasswordAttempts('nobody');

  expect((await createSignInClient(server).submitCredentials('nobody')).status).toBe(429);
});

it('allows recovery while the password is blocked', async () => {
  const account = await registerAccount(server);
  await exhaustPasswordAttempts(account.userName);

  const page = await createSignInClient(server).submitForm('/auth/recover', {
    ...account,
    newPassword: NEW_PASSWORD,
  });

  expect(page.status).toBe(200);
});

it('does not count successful sign-ins', async () => {
  const { userName } = await registerAccount(server);

  await repeatRequest(MAX_FAILURES_PER_ACCOUNT, () => canSignIn(server, userName, PASSWORD));

  expect(await canSignIn(server, userName, PASSWORD)).toBe(true);
});

it('limits the failures of one address over all user names', async () => {
  const client = createSignInClient(server);

  await repeatRequest(MAX_FAILURES_PER_ADDRESS, () =>
    client.submitCredentials(generateUserName()).expect(409)
  );

  expect((await client.submitCredentials(generateUserName())).status).toBe(429);
});

it('limits wrong recovery codes', async () => {
  const account = await registerAccount(server);
  const submitCode = (recoveryCode: string) =>
    createSignInClient(server).submitForm('/account/recover', {
      ...account,
      recoveryCode,
      newPassword: NEW_PASSWORD,
    });

  await repeatRequest(MAX_FAILURES_PER_ACCOUNT, () => submitCode('wrong').expect(409));

  expect((await submitCode(account.recoveryCode)).status).toBe(429);
});

it('limits the sign-ups of one address', async () => {
  const client = createSignInClient(server);
  const submitSignUp = () =>
    client.submitForm('/auth/sign-up', { userName: generateUserName(), password: PASSWORD });

  await repeatRequest(SIGN_UP_LIMIT.maxAttemptCount - 1, () =>
    consumeAttempt(server.getContext().database, SIGN_UP_LIMIT, client.clientAddress)
  );
  await submitSignUp().expect(200);

  expect((await submitSignUp()).status).toBe(429);
});

it('limits the password confirmations of a signed-in user, and says when to retry', async () => {
  const rider = await registerSignedInUser(server);
  await repeatRequest(MAX_FAILURES_PER_ACCOUNT, () =>
    rider.api.post('/me/deletion').send({ password: 'wrong' }).expect(409)
  );

  const { body, headers } = await rider.api
    .post('/me/deletion')
    .send({ password: PASSWORD })
    .expect(429);

  expect(body.error).toMatchObject({
    code: 'too_many_attempts',
    details: { retryAfterS: Number(headers['retry-after']) },
  });
});
