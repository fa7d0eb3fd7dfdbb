import type { Database } from '../../common/database/database';
import { consumeAttempt, refundAttempt, type AttemptLimit } from '../../common/rateLimiting';
import type { Group } from './schemas';
import { joinGroup, type JoinRequest } from './service';

export const USER_JOIN_LIMIT: AttemptLimit = {
  name: 'group_join_by_user',
  maxAttemptCount: 10,
  windowS: 3600,
};

/** Bounds the guesses of a client that creates many accounts. */
export const ADDRESS_JOIN_LIMIT: AttemptLimit = {
  name: 'group_join_by_address',
  maxAttemptCount: 100,
  windowS: 3600,
};

/** Only failed attempts count towards the limits. */
export async function attemptToJoinGroup(
  database: Database,
  { userId, clientAddress }: { userId: string; clientAddress: string },
  joinRequest: JoinRequest
): Promise<Group> {
  await consumeAttempt(database, USER_JOIN_LIMIT, userId);
  await consumeAttempt(database, ADDRESS_JOIN_LIMIT, clientAddress);
  const group = await joinGroup(database, userId, joinRequest);
  await refundAttempt(database, USER_JOIN_LIMIT, userId);
  await refundAttempt(database, ADDRESS_JOIN_LIMIT, clientAddress);
  return group;
}
