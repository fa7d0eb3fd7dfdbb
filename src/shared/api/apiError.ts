import { isAxiosError } from 'axios';
import { ErrorResponse } from './generated/schemas';

/** The only error that a request rejects with. */
export class ApiError extends Error {
  constructor(
    /** The server's error code, or `offline`, `timeout`, `cancelled` or `invalid_response`. */
    readonly code: string,
    message: string,
    /** Null unless the Dustbook server answered with its error envelope. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {}
  ) {
    super(message);
  }
}

const ERROR_CODES_BY_AXIOS_CODE: Record<string, string | undefined> = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('invalid_response', String(error));
  if (!error.response)
    return new ApiError(ERROR_CODES_BY_AXIOS_CODE[error.code ?? ''] ?? 'offline', error.message);

  // A proxy or a captive portal answers without the envelope, and its status says nothing about the request.
  const envelope = ErrorResponse.safeParse(error.response.data).data;
  if (!envelope) return new ApiError('invalid_response', error.message);
  const { code, message, details } = envelope.error;
  return new ApiError(code, message, error.response.status, details);
}

/** True when the server has refused the request, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && error.status !== 401 && error.status !== 429;
}

/** True when the server, or a proxy in front of it, has answered with a failure of its own. */
export function isServerFault(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null ? error.code === 'invalid_response' : error.status >= 500;
}
