import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import type { Store, Subscription } from './schemas';
import type { PurchaseReference, StorePurchase } from './stores/storeVerifier';

export interface OwnedPurchaseReference extends PurchaseReference {
  store: Store;
  userId: string;
}

/** Serializes all writes, since one can change two purchases and two users. None awaits a store. */
export async function lockSubscriptions(transaction: Transaction): Promise<void> {
  await transaction.query("SELECT pg_advisory_xact_lock(hashtext('subscriptions'))");
}

/** Returns the subscription that grants premium for longest, or else the one that ended last. */
export function findSubscription(
  database: Queryable,
  userId: string
): Promise<Subscription | null> {
  return queryFirstRow(
    database,
    `SELECT user_id AS "userId", 'annual' AS plan, store, period_end AS "periodEnd",
            CASE WHEN period_end > now() THEN status ELSE 'expired' END AS status
     FROM subscriptions WHERE user_id = $1
     ORDER BY (status <> 'expired' AND period_end > now()) DESC, period_end DESC LIMIT 1`,
    [userId]
  );
}

export async function findPurchaseOwnerId(
  database: Queryable,
  store: Store,
  purchaseId: string
): Promise<string | null> {
  const row = await queryFirstRow<{ userId: string }>(
    database,
    'SELECT user_id AS "userId" FROM subscriptions WHERE store = $1 AND purchase_id = $2',
    [store, purchaseId]
  );
  return row?.userId ?? null;
}

export async function isPurchaseReplaced(
  database: Queryable,
  store: Store,
  purchaseId: string
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT 1 FROM subscriptions WHERE store = $1 AND replaced_purchase_id = $2',
    [store, purchaseId]
  );
  return rows.length > 0;
}

/** Returns the id of the user who owned the purchase, or null when it was not stored. */
export async function deletePurchase(
  transaction: Transaction,
  store: Store,
  purchaseId: string
): Promise<string | null> {
  const row = await queryFirstRow<{ userId: string }>(
    transaction,
    'DELETE FROM subscriptions WHERE store = $1 AND purchase_id = $2 RETURNING user_id AS "userId"',
    [store, purchaseId]
  );
  return row?.userId ?? null;
}

export async function upsertPurchase(
  transaction: Transaction,
  purchase: StorePurchase & OwnedPurchaseReference & { nextRefreshAt: Date }
): Promise<void> {
  await transaction.query(
    `INSERT INTO subscriptions (store, purchase_id, user_id, status, period_end, is_test,
                                replaced_purchase_id, next_refresh_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (store, purchase_id) DO UPDATE
     SET user_id = $3, status = $4, period_end = $5, next_refresh_at = $8`,
    [
      purchase.store,
      purchase.purchaseId,
      purchase.userId,
      purchase.status,
      purchase.periodEnd,
      purchase.isTest,
      purchase.replacedPurchaseId,
      purchase.nextRefreshAt,
    ]
  );
}

/** The only statement that writes `users.premium_until`. */
export async function updatePremiumUntil(database: Queryable, userIds: string[]): Promise<void> {
  await database.query(
    `UPDATE users
     SET premium_until = (SELECT max(period_end) FROM subscriptions
                          WHERE user_id = users.id AND status <> 'expired')
     WHERE id = ANY($1)`,
    [userIds]
  );
}

/** Returns the purchase that is most overdue, and postpones it so that a failure is retried later. */
export function claimDuePurchase(
  database: Queryable,
  { retryDelayS, maxDaysAfterExpiry }: { retryDelayS: number; maxDaysAfterExpiry: number }
): Promise<OwnedPurchaseReference | null> {
  return queryFirstRow(
    database,
    `UPDATE subscriptions SET next_refresh_at = now() + make_interval(secs => $1)
     WHERE (store, purchase_id) = (
       SELECT store, purchase_id FROM subscriptions
       WHERE next_refresh_at <= now() AND period_end > now() - make_interval(days => $2)
       ORDER BY next_refresh_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING store, purchase_id AS "purchaseId", is_test AS "isTest", user_id AS "userId"`,
    [retryDelayS, maxDaysAfterExpiry]
  );
}
