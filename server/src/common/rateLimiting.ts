import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database/database';
import { HttpError } from './errors';

/** Allows each subject `maxAttemptCount` attempts in the `windowS` that follow its first one. */
export interface AttemptLimit {
  name: string;
  maxAttemptCount: number;
  windowS: number;
}

export class TooManyAttemptsError extends HttpError {
  constructor(
    { name, maxAttemptCount, windowS }: AttemptLimit,
    readonly retryAfterS: number
  ) {
    super(
      429,
      'too_many_attempts',
      `Limit ${name} allows maxAttemptCount=${maxAttemptCount} in windowS=${windowS}`,
      { retryAfterS }
    );
  }
}

function createLimiter(database: Database, limit: AttemptLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'attempt_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttemptCount,
    duration: limit.windowS,
  });
}

/** Bounds the key length, and keeps user names and addresses out of the table. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

/**
 * Counts one attempt by `subject`, such as a user id, and throws `TooManyAttemptsError` above the
 * limit. Call it before the attempt and outside a transaction, so that a failure is counted too.
 */
export async function consumeAttempt(
  database: Database,
  limit: AttemptLimit,
  subject: string
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashSubject(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new TooManyAttemptsError(limit, Math.ceil(rejection.msBeforeNext / 1000));
  }
}

/** Reverts one `consumeAttempt`, for a limit that counts only failures. */
export async function refundAttempt(
  database: Database,
  limit: AttemptLimit,
  subject: string
): Promise<void> {
  await createLimiter(database, limit).reward(hashSubject(subject));
}
