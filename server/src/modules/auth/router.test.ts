import { expect, it } from 'vitest';
import { countRowsByTable, findTablesContaining } from '../../../test/databaseCatalog';
import {
  createSignInClient,
  getProxyEnvironment,
  getRedirectParameter,
  PASSWORD,
  registerAccount,
  registerSignedInUser,
  signInUser,
} from '../../../test/signInClient';
import { setUpTestServer } from '../../../test/testServer';
import { deleteExpiredSignInRecords } from './repository';

const server = setUpTestServer(getProxyEnvironment);
const getDatabase = () => server.getContext().database;

async function authorizeNewAccount() {
  const account = await registerAccount(server);
  const client = createSignInClient(server);
  return {
    ...account,
    client,
    redirect: await client.submitCredentials(account.userName).expect(303),
  };
}

it('exchanges the code for a token that authenticates the user', async () => {
  const { client, redirect } = await authorizeNewAccount();

  const { token, user } = (await client.exchangeCode(redirect).expect(200)).body;

  const { body } = await server.createAnonymousApi().get('/me').auth(token, { type: 'bearer' });
  expect(body).toEqual(user);
});

it('has no profile before the first session', async () => {
  const { userName } = await authorizeNewAccount();

  expect(await findTablesContaining(getDatabase(), userName)).toEqual(['accounts']);
});

it('creates a free profile that is named after the account', async () => {
  const { client, redirect, userName } = await authorizeNewAccount();

  const { body } = await client.exchangeCode(redirect, { premiumUntil: '2099-01-01T00:00:00Z' });

  expect(body.user).toMatchObject({ displayName: userName, units: 'km', premiumUntil: null });
});

it('returns the same profile for a later session', async () => {
  const rider = await registerSignedInUser(server);

  expect((await signInUser(server, rider.userName)).id).toBe(rider.id);
});

it('accepts a code once, also from concurrent requests', async () => {
  const { client, redirect } = await authorizeNewAccount();

  const responses = await Promise.all([1, 2, 3].map(() => client.exchangeCode(redirect)));

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400, 400]);
});

it.each([
  { code: 'unknown' },
  { code: '\0' },
  { codeVerifier: 'a'.repeat(43) },
  { codeVerifier: 'é'.repeat(43) },
  { redirectUri: 'dustbook://other' },
])('refuses an exchange with %j', async (overrides) => {
  const { client, redirect } = await authorizeNewAccount();

  const { body } = await client.exchangeCode(redirect, overrides).expect(400);

  expect(body.error.code).toBe('invalid_grant');
});

it('refuses a code after two minutes', async () => {
  const { client, redirect } = await authorizeNewAccount();

  await getDatabase().query(
    "UPDATE authorization_codes SET expires_at = expires_at - interval '121 s'"
  );

  expect((await client.exchangeCode(redirect)).status).toBe(400);
});

it('refuses a code that was issued before a password change', async () => {
  const { client, redirect, userName } = await authorizeNewAccount();

  await client
    .submitForm('/account/password', {
      userName,
      password: PASSWORD,
      newPassword: 'changed password',
    })
    .expect(200);

  expect((await client.exchangeCode(redirect)).status).toBe(400);
});

it('stores no secret in plain text', async () => {
  const { redirect, userName, recoveryCode } = await authorizeNewAccount();
  const { token } = await signInUser(server, userName);
  const code = `${getRedirectParameter(redirect, 'code')}`;

  for (const secret of [PASSWORD, token, code, recoveryCode, recoveryCode.replaceAll('-', '')]) {
    expect(await findTablesContaining(getDatabase(), secret)).toEqual([]);
  }
});

it('revokes the token at logout', async () => {
  const rider = await registerSignedInUser(server);

  await rider.api.delete('/auth/session').expect(204);

  expect((await rider.api.get('/me')).status).toBe(401);
});

it('keeps the other sessions at logout', async () => {
  const rider = await registerSignedInUser(server);
  const otherSession = await signInUser(server, rider.userName);

  await rider.api.delete('/auth/session').expect(204);

  expect((await otherSession.api.get('/me')).status).toBe(200);
});

it('deletes expired codes, tokens and counters', async () => {
  await authorizeNewAccount();
  await getDatabase().query(`
    UPDATE authorization_codes SET expires_at = 'epoch';
    UPDATE continuation_tokens SET expires_at = 'epoch';
    UPDATE attempt_counters SET expire = 1`);

  await deleteExpiredSignInRecords(getDatabase());

  expect(await countRowsByTable(getDatabase())).toMatchObject({
    authorization_codes: 0,
    continuation_tokens: 0,
    attempt_counters: 0,
  });
});

it('keeps the codes, tokens and counters that have not expired', async () => {
  await authorizeNewAccount();
  const rowCounts = await countRowsByTable(getDatabase());

  await deleteExpiredSignInRecords(getDatabase());

  expect(await countRowsByTable(getDatabase())).toEqual(rowCounts);
});
