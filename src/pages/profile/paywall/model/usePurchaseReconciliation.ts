import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getServices, type StorePurchase } from '@/shared/platform';
import { useSession } from '@/shared/session';
import { redeemPurchase } from './redeemPurchase';

const MIN_RECONCILIATION_INTERVAL_MS = 10 * 60_000;

/**
 * Redeems the purchases that the paywall did not: renewals, late payments, and those whose
 * verification failed. It runs at launch and on a return to the foreground, and shows no errors.
 */
export function usePurchaseReconciliation(): void {
  const session = useSession();
  const { billing } = getServices();

  useQuery({
    queryKey: ['billing', 'reconciliation', session.userId],
    queryFn: async () => redeemPurchase(session, await billing.getSubscriptionStatus()),
    staleTime: MIN_RECONCILIATION_INTERVAL_MS,
  });

  const { mutate: redeemReportedPurchase } = useMutation({
    mutationFn: (purchase: StorePurchase) => redeemPurchase(session, purchase),
    meta: { showsOwnError: true },
  });
  useEffect(
    () => billing.addPurchaseListener(redeemReportedPurchase),
    [billing, redeemReportedPurchase]
  );
}
