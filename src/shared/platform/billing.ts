import type { ReceiptInput } from '../api';

export interface PaidPurchase extends ReceiptInput {
  status: 'paid';
  /** Call it after the server has accepted the receipt. Google refunds a purchase that is unfinished after 3 days. */
  finishPurchase: () => Promise<void>;
}

/** What the store knows about the annual plan. Only the server turns it into premium. */
export type StorePurchase = PaidPurchase | { status: 'pending' } | { status: 'none' };

/** The app store of this phone. */
export interface BillingService {
  /** Resolves to the price of one year, formatted by the store in the rider's currency. */
  fetchPrice: () => Promise<string>;
  /** Resolves to status `none` when the rider cancels, and rejects when the store refuses. */
  purchaseSubscription: (userId: string) => Promise<StorePurchase>;
  /** Can ask for the store's password, so call it only at the rider's request. */
  restorePurchases: () => Promise<StorePurchase>;
  getSubscriptionStatus: () => Promise<StorePurchase>;
  /** Reports renewals and completed pending payments. Returns the function that removes the listener. */
  addPurchaseListener: (listener: (purchase: StorePurchase) => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
}
