import { createHash } from 'node:crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createMemoryAdapter } from '@dev/memory-server/memoryAdapter';
import { SessionInput, updateDefaultConnection } from '@/shared/api';
import { setServices, type AppServices } from '@/shared/platform';
import { requestSessionFromServer } from './requestSession';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: string }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(options.encoding),
  };
});

const API_URL = 'https://dustbook.test';
const session = {
  token: 'token',
  user: {
    id: '7d0c7c0e-58c4-4f0b-9c53-0d4f7a1b2c3d',
    displayName: 'Frida',
    units: 'km',
    premiumUntil: null,
    createdAt: '2026-04-17T10:00:00Z',
  },
};
const openAuthSession = jest.mocked(openAuthSessionAsync);

function connectServer({ isOnline = true } = {}) {
  const handlers = { 'GET /health': () => ({ status: 'ok' }), 'POST /auth/session': () => session };
  const adapter = jest.fn(createMemoryAdapter(handlers, () => isOnline));
  updateDefaultConnection({ baseUrl: API_URL, adapter });
  return adapter;
}

function redirectWith(parameters: Record<string, string>) {
  openAuthSession.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

const getOpenedUrl = () => new URL(openAuthSession.mock.calls[0][0]);

beforeEach(() => {
  openAuthSession.mockReset();
  setServices({ apiUrl: API_URL } as AppServices);
  connectServer();
  redirectWith({ code: 'one-time-code' });
});

it("opens the server's page with the registered client and redirect", async () => {
  await requestSessionFromServer();

  expect(getOpenedUrl().href).toContain(`${API_URL}/auth/authorize?`);
  expect(Object.fromEntries(getOpenedUrl().searchParams)).toMatchObject({
    response_type: 'code',
    client_id: 'dustbook',
    redirect_uri: 'dustbook://sign-in',
    code_challenge_method: 'S256',
  });
});

it('exchanges the code with the verifier of the challenge', async () => {
  const adapter = connectServer();

  expect(await requestSessionFromServer()).toEqual(session);

  const { code, codeVerifier } = SessionInput.parse(JSON.parse(adapter.mock.calls[1][0].data));
  expect(code).toBe('one-time-code');
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    getOpenedUrl().searchParams.get('code_challenge')
  );
});

it('limits each request to 15 s', async () => {
  const adapter = connectServer();

  await requestSessionFromServer();

  expect(adapter.mock.calls.map(([{ timeout }]) => timeout)).toEqual([15_000, 15_000]);
});

it('opens no page when the server is unreachable', async () => {
  connectServer({ isOnline: false });

  await expect(requestSessionFromServer()).rejects.toMatchObject({ code: 'offline' });
  expect(openAuthSession).not.toHaveBeenCalled();
});

it('resolves to null when the rider closes the page', async () => {
  openAuthSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await requestSessionFromServer()).toBeNull();
});

it.each<[string, Record<string, string>]>([
  ['an error', { error: 'access_denied' }],
  ['another state', { code: 'one-time-code', state: 'other' }],
  ['no code', {}],
])('rejects a redirect with %s', async (_description, parameters) => {
  redirectWith(parameters);

  await expect(requestSessionFromServer()).rejects.toMatchObject({ code: 'sign_in_refused' });
});
