import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { MemoryServerError, type RequestHandlers } from './memoryRequest';

function dispatchRequest(
  handlers: RequestHandlers,
  { method = 'get', url = '', data }: InternalAxiosRequestConfig
): unknown {
  const [path, queryString] = url.split('?');
  const requestLine = `${method.toUpperCase()} ${path}`;
  for (const [pattern, handleRequest] of Object.entries(handlers)) {
    const match = new RegExp(`^${pattern.replaceAll(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
      requestLine
    );
    if (!match) continue;
    const query = Object.fromEntries(new URLSearchParams(queryString));
    return handleRequest({
      params: match.groups ?? {},
      query,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    });
  }
  throw new MemoryServerError(404, 'not_found');
}

export function createMemoryAdapter(
  handlers: RequestHandlers,
  isOnline: () => boolean
): AxiosAdapter {
  return async (config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, statusText: '', headers: {} };
    try {
      const data = await dispatchRequest(handlers, config);
      return { ...response, status: data === undefined ? 204 : 200, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof MemoryServerError)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, {
        ...response,
        status,
        data: { error: { code, message } },
      });
    }
  };
}
