import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError, InvalidRequestError } from '../errors';
import { TooManyAttemptsError } from '../rateLimiting';

/** SQLSTATE class of values that PostgreSQL cannot store, such as a NUL character in text. */
const DATA_EXCEPTION_CLASS = '22';

/** The errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

function convertToHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new InvalidRequestError(
      'invalid_request',
      `The request has a value that cannot be stored: SQLSTATE=${error.code}`
    );
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return null;
  if (clientError.status === 413) {
    return new HttpError(
      413,
      'body_too_large',
      `The request body exceeds limitBytes=${clientError.limit}`
    );
  }
  return new InvalidRequestError('invalid_request', 'The request URL or body cannot be parsed');
}

/** Returns the error that the client may see, and logs `error` unless the client caused it. */
export function resolveHttpError(error: unknown, logger: Logger): HttpError {
  const httpError =
    convertToHttpError(error) ??
    new HttpError(500, 'internal_error', 'The request failed on the server');
  if (httpError.status >= 500) logger.error({ err: error }, 'Request failed');
  return httpError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details } = resolveHttpError(error, logger);
    if (error instanceof TooManyAttemptsError) response.set('Retry-After', `${error.retryAfterS}`);
    response.status(status).json({ error: { code, message, details } });
  };
}
