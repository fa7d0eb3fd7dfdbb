import { describe, expect, it } from 'vitest';
import {
  canSignIn,
  createSignInClient,
  generateUserName,
  getContinuationToken,
  getFieldError,
  getFieldValue,
  getProxyEnvironment,
  getRedirectParameter,
  NEW_PASSWORD,
  PASSWORD,
  REDIRECT_URI,
  registerAccount,
} from '../../../test/signInClient';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer(getProxyEnvironment);

describe('authorization request', () => {
  it.each([
    { client_id: 'other' },
    { response_type: 'token' },
    { redirect_uri: `${REDIRECT_URI}/other` },
    { redirect_uri: `${REDIRECT_URI}?next=1` },
    { redirect_uri: undefined },
    { code_challenge: undefined },
    { code_challenge_method: 'plain' },
    { state: undefined },
  ])('shows an error page without a form for %o', async (overrides) => {
    const page = await createSignInClient(server, overrides).openPage('/auth/authorize');

    expect([page.status, page.type]).toEqual([400, 'text/html']);
    expect(page.text).not.toContain('<form');
  });

  it('does not redirect to an unlisted URI after a correct password', async () => {
    const { userName } = await registerAccount(server);

    const response = await createSignInClient(server, {
      redirect_uri: 'other://sign-in',
    }).submitCredentials(userName);

    expect([response.status, response.headers.location]).toEqual([400, undefined]);
  });

  it('allows the redirect URI as a form action', async () => {
    const { headers } = await createSignInClient(server).openPage('/auth/authorize').expect(200);

    expect(headers['content-security-policy']).toContain("form-action 'self' dustbook:");
  });

  it('does not upgrade the requests of a plain HTTP server', async () => {
    const { headers } = await createSignInClient(server).openPage('/auth/authorize');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it.each(['tokens.css', 'forms.js', 'inter-latin-wght-normal.woff2'])(
    'serves the asset %s',
    async (fileName) => {
      const { headers } = await server.createAnonymousApi().get(`/assets/${fileName}`).expect(200);

      expect(headers['cache-control']).toBe('public, max-age=3600');
    }
  );
});

describe('sign-in', () => {
  it('redirects to the app with the unchanged state', async () => {
    const { userName } = await registerAccount(server);
    const state = 'a b&c="<d>';

    const redirect = await createSignInClient(server, { state }).submitCredentials(userName);

    expect(redirect.headers.location.split('?')[0]).toBe(REDIRECT_URI);
    expect(getRedirectParameter(redirect, 'state')).toBe(state);
  });

  it('ignores letter case and surrounding spaces in the user name', async () => {
    const { userName } = await registerAccount(server);

    expect(await canSignIn(server, ` ${userName.toUpperCase()} `, PASSWORD)).toBe(true);
  });

  it('answers an unknown user name and a wrong password alike', async () => {
    const { userName } = await registerAccount(server);
    const client = createSignInClient(server);

    const knownPage = await client.submitCredentials(userName, 'wrong').expect(409);
    const unknownPage = await client.submitCredentials('nobody', 'wrong').expect(409);

    expect(knownPage.text.replace(userName, 'nobody')).toBe(unknownPage.text);
  });

  it('keeps the typed user name, escaped', async () => {
    const page = await createSignInClient(server).submitCredentials('"><b>');

    expect(getFieldValue(page, 'userName')).toBe('&quot;&gt;&lt;b&gt;');
  });

  it('does not write the password into the page', async () => {
    const page = await createSignInClient(server).submitCredentials('nobody');

    expect(page.text).not.toContain(PASSWORD);
  });

  it.each([
    ['no fields', {}, 400],
    ['a repeated field', { userName: ['a', 'b'], password: PASSWORD }, 400],
    ['a NUL character', { userName: 'a\0b', password: PASSWORD }, 400],
    ['an oversized body', { userName: 'a', password: 'a'.repeat(20_000) }, 413],
  ])('answers a form with %s with a page', async (_description, values, expectedStatus) => {
    const page = await createSignInClient(server).submitForm('/auth/authorize', values);

    expect([page.status, page.type]).toEqual([expectedStatus, 'text/html']);
  });
});

describe('sign-up', () => {
  const submitSignUp = (overrides: object) =>
    createSignInClient(server).submitForm('/auth/sign-up', {
      userName: generateUserName(),
      password: PASSWORD,
      ...overrides,
    });

  it.each([
    ['userName', 'ab', 'Use at least 3 characters.'],
    ['userName', 'a'.repeat(31), 'Use at most 30 characters.'],
    ['userName', 'two words', 'Use only the letters A to Z, digits, dots, dashes and underscores.'],
    ['password', 'a'.repeat(9), 'Use at least 10 characters.'],
    ['password', 'a'.repeat(129), 'Use at most 128 characters.'],
  ])('shows the error beside an invalid %s', async (fieldName, value, expectedError) => {
    const page = await submitSignUp({ [fieldName]: value }).expect(400);

    expect(getFieldError(page, fieldName)).toBe(expectedError);
  });

  it('refuses a user name that is taken in another letter case', async () => {
    const { userName } = await registerAccount(server);

    const page = await submitSignUp({ userName: userName.toUpperCase() }).expect(409);

    expect(getFieldError(page, 'userName')).toBe('That user name is taken. Try another.');
  });
});

describe('continuing from the recovery code', () => {
  const SIGN_IN_URL_PATTERN = /^\/auth\/authorize\?/;

  async function openRecoveryCodePage(
    path = '/auth/sign-up',
    values: object = { userName: generateUserName(), password: PASSWORD }
  ) {
    const client = createSignInClient(server);
    const continuationToken = getContinuationToken(await client.submitForm(path, values));
    return {
      client,
      submitToken: (sender = client) => sender.submitForm('/auth/continue', { continuationToken }),
    };
  }

  it('signs a new account in', async () => {
    const { client, submitToken } = await openRecoveryCodePage();

    expect((await client.exchangeCode(await submitToken())).status).toBe(200);
  });

  it('signs a recovered account in', async () => {
    const values = { ...(await registerAccount(server)), newPassword: NEW_PASSWORD };
    const { client, submitToken } = await openRecoveryCodePage('/auth/recover', values);

    const { body } = await client.exchangeCode(await submitToken());

    expect(body.user.displayName).toBe(values.userName);
  });

  it('asks for the password when the token was used', async () => {
    const { submitToken } = await openRecoveryCodePage();

    await submitToken();

    expect((await submitToken()).headers.location).toMatch(SIGN_IN_URL_PATTERN);
  });

  it('asks for the password when the token has expired', async () => {
    const { submitToken } = await openRecoveryCodePage();

    await server.getContext().database.query('UPDATE continuation_tokens SET expires_at = now()');

    expect((await submitToken()).headers.location).toMatch(SIGN_IN_URL_PATTERN);
  });

  it('asks for the password in another authorization request', async () => {
    const { submitToken } = await openRecoveryCodePage();

    const response = await submitToken(createSignInClient(server));

    expect(response.headers.location).toMatch(SIGN_IN_URL_PATTERN);
  });
});
