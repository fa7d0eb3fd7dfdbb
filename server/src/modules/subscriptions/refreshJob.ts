import type { ServerContext } from '../../common/context';
import type { Job } from '../../common/jobs/job';
import { claimDuePurchase } from './repository';
import { refreshPurchase } from './service';

/** Shorter than the schedule's interval, so a slow store never occupies more than one worker. */
const MAX_RUN_DURATION_MS = 2 * 60 * 1000;

/** Both stores retry a failed payment for at most 60 days. */
const CLAIM_OPTIONS = { retryDelayS: 15 * 60, maxDaysAfterExpiry: 60 };

async function refreshDuePurchases(context: ServerContext): Promise<void> {
  const deadlineMs = Date.now() + MAX_RUN_DURATION_MS;
  while (Date.now() < deadlineMs) {
    const reference = await claimDuePurchase(context.database, CLAIM_OPTIONS);
    if (!reference) return;
    try {
      await refreshPurchase(context, reference);
    } catch (error) {
      // The stored state stays, so a failure neither ends a paid period nor extends it.
      const { store, userId } = reference;
      context.logger.warn({ err: error, store, userId }, 'Subscription refresh failed');
    }
  }
}

/** Picks up renewals, cancellations, expiry and refunds. */
export const refreshSubscriptionsJob: Job = {
  name: 'refresh_subscriptions',
  schedule: '*/5 * * * *',
  runJob: refreshDuePurchases,
};
