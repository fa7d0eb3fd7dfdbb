import { PREMIUM_PRODUCT_ID } from '@dustbook/core/premium';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { z } from 'zod';
import type { BillingService, StorePurchase } from '@/shared/platform';

interface AnnualPlan {
  price: string;
  /** Google Play only. */
  offerToken?: string | null;
}

const purchaseErrorSchema = z.object({ code: z.enum(Iap.ErrorCode) });

async function fetchAnnualPlan(): Promise<AnnualPlan> {
  await Iap.initConnection();
  const products = await Iap.fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' });
  const product = products?.at(0);
  if (product?.type !== 'subs')
    throw new Error(`The store has no subscription with productId=${PREMIUM_PRODUCT_ID}`);
  if (product.platform === 'ios') return { price: product.displayPrice };

  // A trial or a discount has more than one pricing phase, and the paywall shows one price.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
  );
  if (!basePlan) throw new Error(`productId=${PREMIUM_PRODUCT_ID} has no base plan`);
  return { price: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

async function finishPurchase(purchase: Iap.Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await Iap.finishTransaction({ purchase, isConsumable: false });
}

function findPremiumPurchase(purchases: Iap.Purchase[]): StorePurchase {
  const premiumPurchases = purchases.filter(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  const paidPurchase = premiumPurchases.find(({ purchaseState }) => purchaseState === 'purchased');
  if (paidPurchase?.purchaseToken) {
    return {
      status: 'paid',
      store: paidPurchase.store === 'apple' ? 'app_store' : 'google_play',
      receipt: paidPurchase.purchaseToken,
      finishPurchase: () => finishPurchase(paidPurchase),
    };
  }
  const isPending = premiumPurchases.some(({ purchaseState }) => purchaseState === 'pending');
  return { status: isPending ? 'pending' : 'none' };
}

/** Shows the store's payment sheet, and waits for its result. */
function requestPayment(userId: string, { offerToken }: AnnualPlan): Promise<Iap.Purchase> {
  const sku = PREMIUM_PRODUCT_ID;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const listeners: { remove: () => void }[] = [];
  return new Promise<Iap.Purchase>((resolve, reject) => {
    listeners.push(Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(reject));
    Iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: userId },
        google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
      },
    }).then((result) => {
      // On iOS, a transaction that was delivered before is returned here and reaches no listener.
      const purchase = Array.isArray(result) ? result.at(0) : result;
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function getSubscriptionStatus(): Promise<StorePurchase> {
  await Iap.initConnection();
  return findPremiumPurchase(await Iap.getAvailablePurchases());
}

async function purchaseSubscription(userId: string): Promise<StorePurchase> {
  try {
    return findPremiumPurchase([await requestPayment(userId, await fetchAnnualPlan())]);
  } catch (error) {
    switch (purchaseErrorSchema.safeParse(error).data?.code) {
      case Iap.ErrorCode.UserCancelled:
        return { status: 'none' };
      case Iap.ErrorCode.DeferredPayment:
      case Iap.ErrorCode.Pending:
        return { status: 'pending' };
      case Iap.ErrorCode.AlreadyOwned:
        return getSubscriptionStatus();
      default:
        throw error;
    }
  }
}

/** Each call connects first, because Google Play can drop the connection at any time. */
export const storeBilling: BillingService = {
  fetchPrice: async () => (await fetchAnnualPlan()).price,
  purchaseSubscription,
  getSubscriptionStatus,
  async restorePurchases() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return getSubscriptionStatus();
  },
  addPurchaseListener(listener) {
    const subscription = Iap.purchaseUpdatedListener((purchase) =>
      listener(findPremiumPurchase([purchase]))
    );
    return () => subscription.remove();
  },
  async openSubscriptionSettings() {
    await Iap.initConnection();
    await Iap.deepLinkToSubscriptions({
      skuAndroid: PREMIUM_PRODUCT_ID,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
