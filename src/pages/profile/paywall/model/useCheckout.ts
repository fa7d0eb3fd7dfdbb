import { useMutation, useQuery } from '@tanstack/react-query';
import { ApiError, getSubscription, isRefusal } from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { getLoadState, type LoadState } from '@/shared/lib/load-state';
import { getServices, type PaidPurchase, type StorePurchase } from '@/shared/platform';
import { useSession, type ActiveSession } from '@/shared/session';
import { redeemPurchase } from './redeemPurchase';

type CheckoutAction = 'purchase' | 'restore';

interface CheckoutResult {
  isPaymentPending?: boolean;
  failureMessage?: string;
}

export interface Checkout {
  price: LoadState<string>;
  isPaymentPending: boolean;
  runningAction: CheckoutAction | null;
  failureMessage: string | null;
  startAction: (action: CheckoutAction) => void;
}

async function requestPurchase(userId: string, action: CheckoutAction): Promise<StorePurchase> {
  const { billing } = getServices();
  // The rider must not pay while the server is unreachable or the token is revoked.
  await getSubscription();
  return action === 'purchase' ? billing.purchaseSubscription(userId) : billing.restorePurchases();
}

async function verifyPurchase(
  session: ActiveSession,
  purchase: PaidPurchase
): Promise<CheckoutResult> {
  try {
    const isGranted = await redeemPurchase(session, purchase);
    return isGranted ? {} : { failureMessage: i18n.t('account.paywall.expired') };
  } catch (error) {
    if (isRefusal(error)) return { failureMessage: getErrorMessage(error) };
    return { failureMessage: i18n.t('account.paywall.unverified') };
  }
}

async function runCheckout(
  session: ActiveSession,
  action: CheckoutAction
): Promise<CheckoutResult> {
  let purchase: StorePurchase;
  try {
    purchase = await requestPurchase(session.userId, action);
  } catch (error) {
    if (error instanceof ApiError) return { failureMessage: getErrorMessage(error) };
    return { failureMessage: i18n.t(`account.paywall.storeFailures.${action}`) };
  }
  if (purchase.status === 'paid') return verifyPurchase(session, purchase);
  if (purchase.status === 'pending') return { isPaymentPending: true };
  return action === 'restore' ? { failureMessage: i18n.t('account.paywall.nothingToRestore') } : {};
}

export function useCheckout(): Checkout {
  const session = useSession();
  const { billing } = getServices();
  const priceQuery = useQuery({
    queryKey: ['billing', 'price'],
    queryFn: billing.fetchPrice,
    gcTime: 0,
  });
  const pendingPaymentQuery = useQuery({
    queryKey: ['billing', 'isPaymentPending'],
    queryFn: async () => (await billing.getSubscriptionStatus()).status === 'pending',
    gcTime: 0,
  });
  const checkout = useMutation({
    mutationFn: (action: CheckoutAction) => runCheckout(session, action),
  });
  return {
    price: getLoadState(priceQuery),
    // Apple reports a pending payment only as the result of the purchase.
    isPaymentPending: checkout.data?.isPaymentPending ?? pendingPaymentQuery.data ?? false,
    runningAction: checkout.isPending ? checkout.variables : null,
    failureMessage: checkout.data?.failureMessage ?? null,
    startAction: checkout.mutate,
  };
}
