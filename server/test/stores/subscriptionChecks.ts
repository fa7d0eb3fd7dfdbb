import { expect } from 'vitest';
import type { ServerContext } from '../../src/common/context';
import { refreshSubscriptionsJob } from '../../src/modules/subscriptions/refreshJob';
import type { Store } from '../../src/modules/subscriptions/schemas';
import type { TestUser } from '../testServer';

export async function fetchPremiumUntil(user: TestUser): Promise<string | null> {
  return (await user.api.get('/me').expect(200)).body.premiumUntil;
}

export async function refreshAllPurchases(context: ServerContext) {
  await context.database.query('UPDATE subscriptions SET next_refresh_at = now()');
  await refreshSubscriptionsJob.runJob(context, {});
}

export function createReceiptClient(store: Store) {
  const sendReceipt = (user: TestUser, receipt: string) =>
    user.api.post('/subscription/verify').send({ store, receipt });

  return {
    sendReceipt,
    /** Asserts the error, and that the user has no premium afterwards. */
    async expectRefusal(user: TestUser, receipt: string, status: number, code: string) {
      const response = await sendReceipt(user, receipt);
      expect([response.status, response.body.error?.code]).toEqual([status, code]);
      expect(await fetchPremiumUntil(user)).toBeNull();
    },
  };
}
