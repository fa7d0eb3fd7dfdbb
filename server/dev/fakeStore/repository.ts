import { queryFirstRow, type Queryable } from '../../src/common/database/database';
import type { Subscription } from '../../src/modules/subscriptions/schemas';

export function findPurchasePeriod(
  database: Queryable,
  purchaseId: string
): Promise<Pick<Subscription, 'status' | 'periodEnd'> | null> {
  return queryFirstRow(
    database,
    'SELECT status, period_end AS "periodEnd" FROM subscriptions WHERE purchase_id = $1',
    [purchaseId]
  );
}

export async function expirePurchases(database: Queryable, userId: string): Promise<void> {
  await database.query(
    "UPDATE subscriptions SET status = 'expired', period_end = now() WHERE user_id = $1",
    [userId]
  );
}
