import { AxiosError, type AxiosAdapter } from 'axios';
import { z } from 'zod';
import { isRefusal } from './apiError';
import { fetchBytes, sendRequest } from './sendRequest';

const CONNECTION = { baseUrl: 'https://dustbook.test', token: null };

afterEach(() => jest.restoreAllMocks());

function createAdapter(status: number, data: unknown, headers = {}): AxiosAdapter {
  return async (config) => {
    const response = { config, status, data, statusText: '', headers };
    if (status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
}

/** Returns the error of a write that gets the given response. */
function getWriteError(status: number, data: unknown) {
  const connection = { ...CONNECTION, adapter: createAdapter(status, data) };
  return sendRequest('/tracks/1', { method: 'DELETE', connection }).catch((error) => error);
}

it("does not take a captive portal's page as an acknowledgement", async () => {
  expect(await getWriteError(200, '<html>')).toMatchObject({ code: 'invalid_response' });
});

it("does not take a proxy's status 404 as a refusal", async () => {
  expect(isRefusal(await getWriteError(404, '<html>'))).toBe(false);
});

it.each([
  [400, true],
  [401, false],
  [409, true],
  [429, false],
  [500, false],
])("treats the server's status %d as a refusal: %s", async (status, isExpectedRefusal) => {
  const error = await getWriteError(status, { error: { code: 'any', message: 'Any' } });

  expect(isRefusal(error)).toBe(isExpectedRefusal);
});

it('sends a JSON body without parsing it', async () => {
  const body = '{"name":"Erg"}';
  const parseJson = jest.spyOn(JSON, 'parse');
  const adapter = createAdapter(204, '');

  await sendRequest('/tracks/1', {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body,
    connection: { ...CONNECTION, adapter },
  });

  expect(parseJson).not.toHaveBeenCalledWith(body);
});

describe('a JSON response', () => {
  function requestNumbers(status: number, body: unknown) {
    const adapter = createAdapter(status, JSON.stringify(body), {
      'Content-Type': 'application/json; charset=utf-8',
    });
    return sendRequest('/numbers', {
      schema: z.array(z.number()),
      connection: { ...CONNECTION, adapter },
    });
  }

  it.each([1, 300_000])('is validated with %d items', async (length) => {
    const items = [...new Array(length - 1).fill(1), 'text'];

    await expect(requestNumbers(200, items)).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it("fails with the code of the server's refusal", async () => {
    const error = { code: 'not_found', message: 'Any' };

    await expect(requestNumbers(404, { error })).rejects.toMatchObject({ code: error.code });
  });
});

describe('bytes', () => {
  const bytes = Uint8Array.of(0, 200, 255);
  const mockFetch = () => jest.spyOn(globalThis, 'fetch');
  const downloadFile = () => fetchBytes('/files/1', { connection: CONNECTION });

  it('are uploaded through fetch', async () => {
    const fetchSpy = mockFetch().mockResolvedValue(new Response(null, { status: 204 }));

    await sendRequest('/files', { method: 'POST', body: bytes, connection: CONNECTION });

    const request = new Request(...fetchSpy.mock.calls[0]);
    expect(new Uint8Array(await request.arrayBuffer())).toEqual(bytes);
  });

  it('are downloaded through fetch', async () => {
    mockFetch().mockResolvedValue(new Response(bytes));

    expect(await downloadFile()).toEqual(bytes);
  });

  it("fail with the code of the server's refusal", async () => {
    const error = { code: 'premium_required', message: 'Any' };
    mockFetch().mockResolvedValue(Response.json({ error }, { status: 403 }));

    await expect(downloadFile()).rejects.toMatchObject({ code: error.code, status: 403 });
  });

  it('fail with the code offline without a connection', async () => {
    mockFetch().mockRejectedValue(new Error('fetch failed'));

    await expect(downloadFile()).rejects.toMatchObject({ code: 'offline' });
  });
});
