import { AxiosError, type AxiosAdapter } from 'axios';
import { isRefusal } from './apiError';
import { sendRequest } from './sendRequest';

/** Returns the error of a write that gets the given response. */
function getWriteError(status: number, data: unknown) {
  const adapter: AxiosAdapter = async (config) => {
    const response = { config, status, data, statusText: '', headers: {} };
    if (status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
  const connection = { baseUrl: 'https://dustbook.test', token: null, adapter };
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
