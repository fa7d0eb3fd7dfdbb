import { runTransaction, type Database, type Transaction } from '../../common/database/database';
import { ConflictError, NotFoundError } from '../../common/errors';
import { findMembership, lockGroup, type Membership } from './repository';

/** Serialises the changes of a group, its members and its trips. Throws 404 for a non-member. */
export async function lockGroupAsMember(
  transaction: Transaction,
  userId: string,
  groupId: string
): Promise<Membership> {
  await lockGroup(transaction, groupId);
  const membership = await findMembership(transaction, groupId, userId);
  if (!membership) throw new NotFoundError('Group', groupId);
  return membership;
}

/** Runs `writeChanges` in a transaction during which `userId` is the group's organiser. */
export function runAsOrganiser<Result>(
  database: Database,
  userId: string,
  groupId: string,
  writeChanges: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const { isOrganiser } = await lockGroupAsMember(transaction, userId, groupId);
    if (!isOrganiser) {
      throw new ConflictError(
        'organiser_required',
        `User ${userId} is not the organiser of group ${groupId}`
      );
    }
    return writeChanges(transaction);
  });
}
