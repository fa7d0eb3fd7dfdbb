import { createHash, randomBytes } from 'node:crypto';
import type supertest from 'supertest';
import type { setUpTestServer } from './testServer';

type TestServer = ReturnType<typeof setUpTestServer>;

export const REDIRECT_URI = 'dustbook://sign-in';
export const PASSWORD = 'first test password';
export const NEW_PASSWORD = 'second test password';

/** For `setUpTestServer`: gives each sign-in client its own address, and so its own attempt limit. */
export const getProxyEnvironment = () => ({ TRUSTED_PROXY_COUNT: '1' });

export const generateUserName = () => `Rider-${randomBytes(6).toString('hex')}`;

function extractText({ text }: supertest.Response, pattern: RegExp): string {
  const match = text.match(pattern);
  if (!match) throw new Error(`The page does not match pattern=${pattern}:\n${text}`);
  return match[1];
}

export const getRecoveryCode = (page: supertest.Response) =>
  extractText(page, /<code id="recovery-code"[^>]*>([^<]+)/);

export const getContinuationToken = (page: supertest.Response) =>
  extractText(page, /name="continuationToken" value="([^"]+)"/);

export const getFieldError = (page: supertest.Response, fieldName: string) =>
  extractText(page, new RegExp(`role="alert" id="${fieldName}-description">([^<]+)`));

export const getFieldValue = (page: supertest.Response, fieldName: string) =>
  extractText(page, new RegExp(`name="${fieldName}" value="([^"]*)"`));

export const getRedirectParameter = (redirect: supertest.Response, name: string) =>
  new URL(redirect.headers.location).searchParams.get(name);

/** Acts as the app and its browser during one authorization request. */
export function createSignInClient(
  server: TestServer,
  queryOverrides: Record<string, string | undefined> = {}
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = {
    response_type: 'code',
    client_id: 'dustbook',
    redirect_uri: REDIRECT_URI,
    state: 'test-state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...queryOverrides,
  };
  const clientAddress = `10.${randomBytes(3).join('.')}`;
  const api = server.createAnonymousApi().set('X-Forwarded-For', clientAddress);
  const submitForm = (path: string, values: object) =>
    api.post(path).query(query).type('form').send(values);

  return {
    clientAddress,
    submitForm,
    openPage: (path: string) => api.get(path).query(query),
    submitCredentials: (userName: string, password = PASSWORD) =>
      submitForm('/auth/authorize', { userName, password }),
    exchangeCode: (redirect: supertest.Response, overrides: object = {}) =>
      api.post('/auth/session').send({
        code: getRedirectParameter(redirect, 'code'),
        codeVerifier,
        redirectUri: REDIRECT_URI,
        ...overrides,
      }),
  };
}

/** Creates an account that has no session, and so no profile. */
export async function registerAccount(server: TestServer) {
  const userName = generateUserName();
  const page = await createSignInClient(server).submitForm('/auth/sign-up', {
    userName,
    password: PASSWORD,
  });
  return { userName, recoveryCode: getRecoveryCode(page) };
}

export async function signInUser(server: TestServer, userName: string) {
  const client = createSignInClient(server);
  const redirect = await client.submitCredentials(userName).expect(303);
  const { token, user } = (await client.exchangeCode(redirect).expect(200)).body;
  return { id: user.id, token, api: server.createAnonymousApi().auth(token, { type: 'bearer' }) };
}

export async function registerSignedInUser(server: TestServer) {
  const account = await registerAccount(server);
  return { ...account, ...(await signInUser(server, account.userName)) };
}

export async function canSignIn(server: TestServer, userName: string, password: string) {
  const { status } = await createSignInClient(server).submitCredentials(userName, password);
  return status === 303;
}
