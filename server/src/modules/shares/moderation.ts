import { runTransaction, type Database, type Queryable } from '../../common/database/database';
import { ConflictError, NotFoundError } from '../../common/errors';
import { deletePlaceSlots, insertBlock, upsertReport } from './moderationRepository';
import type { ReportInput } from './schemas';
import { getVisibleShare } from './viewing';

export async function reportShare(
  database: Queryable,
  reporterId: string,
  id: string,
  report: ReportInput
): Promise<void> {
  const share = await getVisibleShare(database, reporterId, id);
  await upsertReport(database, share.id, reporterId, report);
}

export async function blockUser(
  database: Database,
  userId: string,
  blockedUserId: string
): Promise<void> {
  if (blockedUserId.toLowerCase() === userId) {
    throw new ConflictError('own_account', `User ${blockedUserId} is the caller`);
  }
  await runTransaction(database, async (transaction) => {
    const isExistingUser = await insertBlock(transaction, userId, blockedUserId);
    if (!isExistingUser) throw new NotFoundError('User', blockedUserId);
    // A hidden place cannot be opened to leave it. A track's slot ends with the rider's copy.
    await deletePlaceSlots(transaction, userId, blockedUserId);
  });
}
