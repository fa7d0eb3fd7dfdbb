import { isPremiumActive } from '@dustbook/core/premium';
import { verifySubscription } from '@/shared/api';
import type { StorePurchase } from '@/shared/platform';
import type { ActiveSession } from '@/shared/session';
import type { LocalStore } from '@/shared/sync';

/** The next pull stores the same value, but it can wait behind a long upload. */
function savePremiumUntil({ tables }: LocalStore, premiumUntil: string | null): Promise<void> {
  return tables.runWrite(() =>
    tables.savePullState({ user: { ...tables.getPullState().user, premiumUntil } })
  );
}

/**
 * Has the server verify a paid purchase, and resolves to true when it grants premium. After a
 * failed verification the purchase stays unfinished, so the store reports it again.
 */
export async function redeemPurchase(
  session: ActiveSession,
  purchase: StorePurchase
): Promise<boolean> {
  if (purchase.status !== 'paid') return false;
  const { store, receipt, finishPurchase } = purchase;
  const { premiumUntil } = await verifySubscription({ store, receipt });
  await savePremiumUntil(session.store, premiumUntil);
  // A pull that began before the verification can still store the earlier value.
  void session.requestSync();
  await finishPurchase();
  return isPremiumActive(premiumUntil, Date.now());
}
