import pLimit, { type LimitFunction } from 'p-limit';
import { runTransaction, type Database, type Transaction } from '../database/database';
import { lockOwnerRecords } from './repository';

const queuesByOwnerId = new Map<string, { runInOrder: LimitFunction; length: number }>();

/**
 * Runs `writeChanges` in a transaction that holds the owner's lock. The owner's other writes wait
 * without a connection, so that one user cannot occupy the whole pool.
 */
export async function runWithOwnerLock<Result>(
  database: Database,
  ownerId: string,
  writeChanges: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const queue = queuesByOwnerId.get(ownerId) ?? { runInOrder: pLimit(1), length: 0 };
  queuesByOwnerId.set(ownerId, queue);
  queue.length++;
  try {
    return await queue.runInOrder(() =>
      runTransaction(database, async (transaction) => {
        await lockOwnerRecords(transaction, ownerId);
        return writeChanges(transaction);
      })
    );
  } finally {
    queue.length--;
    if (queue.length === 0) queuesByOwnerId.delete(ownerId);
  }
}
