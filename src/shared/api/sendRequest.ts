import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponseHeaders,
} from 'axios';
import { z } from 'zod';
import { completeSteps, runSteps, type Steps } from '../lib/steps';
import { convertToApiError, type ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;
/** Allows a file or a point list of several megabytes over a weak mobile connection. */
export const TRANSFER_TIMEOUT_MS = 300_000;
const MAX_SHORT_RESPONSE_LENGTH = 500_000;

export interface Connection {
  baseUrl: string;
  token: string | null;
  adapter?: AxiosAdapter;
}

export interface RequestOptions extends RequestInit {
  /** Replaces the default connection. */
  connection?: Connection;
  timeoutMs?: number;
  /** The generated client passes the schema of the response. */
  schema?: z.ZodType;
}

/**
 * orval reads this name to type the errors of the generated hooks.
 * @public
 */
export type ErrorType<_Body> = ApiError;

let defaultConnection: Connection = { baseUrl: '', token: null };

export function getDefaultConnection(): Connection {
  return defaultConnection;
}

export function updateDefaultConnection(changes: Partial<Connection>): void {
  defaultConnection = { ...defaultConnection, ...changes };
}

function createAxiosConfig(url: string, options: RequestOptions): AxiosRequestConfig {
  const { baseUrl, token, adapter } = options.connection ?? defaultConnection;
  const headers = new Headers(options.headers);
  if (token) headers.set('Authorization', `Bearer ${token}`);
  return {
    url,
    adapter,
    baseURL: baseUrl,
    method: options.method,
    data: options.body,
    headers: Object.fromEntries(headers),
    signal: options.signal ?? undefined,
    timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  };
}

function createJsonConfig(url: string, options: RequestOptions): AxiosRequestConfig {
  // The body is already JSON text, which the default transform would parse only to check it.
  return { ...createAxiosConfig(url, options), transformRequest: [] };
}

/**
 * The default adapter uses XMLHttpRequest, for which React Native converts bytes to and from base64
 * in JavaScript. That takes about a second for 6 MB. Expo's `fetch` passes bytes as they are.
 */
function createBinaryConfig(url: string, options: RequestOptions): AxiosRequestConfig {
  const config = createAxiosConfig(url, options);
  return { ...config, adapter: config.adapter ?? 'fetch' };
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Without a JIT compiler, a compiled schema validates a long point list over ten times faster. */
function getCompiledSchema(schema: z.ZodType): z.ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

/** Leaves the text of a successful response to `decodeResponse`. */
function parseErrorText(text: string, headers: AxiosResponseHeaders, status: number = 0): unknown {
  return status >= 400 && headers.hasContentType('application/json') ? JSON.parse(text) : text;
}

function* decodeInSteps(text: string, schema: z.ZodType): Steps<unknown> {
  const data: unknown = JSON.parse(text);
  yield;
  const result = getCompiledSchema(schema).parse(data);
  yield;
  return result;
}

/** A short response never pauses, because it can hold a reading of the server's clock. */
async function decodeResponse(text: string, schema: z.ZodType): Promise<unknown> {
  const steps = decodeInSteps(text, schema);
  return text.length > MAX_SHORT_RESPONSE_LENGTH ? runSteps(steps) : completeSteps(steps);
}

/** Sends every request of the generated client, and validates the response. */
export async function sendRequest<Result>(url: string, options: RequestOptions): Promise<Result> {
  const createConfig = options.body instanceof Uint8Array ? createBinaryConfig : createJsonConfig;
  try {
    const { data, status } = await axios.request<string>({
      ...createConfig(url, options),
      transformResponse: parseErrorText,
    });
    // A captive portal answers a write with its own page, which must not count as an acknowledgement.
    if (!options.schema && status !== 204)
      throw new Error(`Expected status 204, received ${status}`);
    return (options.schema && (await decodeResponse(data, options.schema))) as Result;
  } catch (error) {
    throw convertToApiError(error);
  }
}

function parseErrorBytes(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers.hasContentType('application/json')
    ? JSON.parse(new TextDecoder().decode(body))
    : body;
}

/** Use it with a generated URL builder: the generated functions return a `Blob`, which React Native cannot read. */
export async function fetchBytes(
  url: string,
  options: RequestOptions = {}
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    const { data } = await axios.request<ArrayBuffer>({
      ...createBinaryConfig(url, { timeoutMs: TRANSFER_TIMEOUT_MS, ...options }),
      responseType: 'arraybuffer',
      transformResponse: parseErrorBytes,
    });
    return new Uint8Array(data);
  } catch (error) {
    throw convertToApiError(error);
  }
}
