/** An error that the API returns as `{ error: { code, message, details } }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>
  ) {
    super(message);
  }
}

export class InvalidRequestError extends HttpError {
  constructor(code: string, message: string, details?: Record<string, unknown>) {
    super(400, code, message, details);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export class PremiumRequiredError extends HttpError {
  constructor(premiumUntil: string | null) {
    super(
      403,
      'premium_required',
      `The operation requires premium, but premiumUntil=${premiumUntil}`
    );
  }
}

/** Also the response for another user's record, so that ids cannot be probed. */
export class NotFoundError extends HttpError {
  constructor(recordType: string, id: string) {
    super(404, 'not_found', `${recordType} ${id} does not exist`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, details?: Record<string, unknown>) {
    super(409, code, message, details);
  }
}
