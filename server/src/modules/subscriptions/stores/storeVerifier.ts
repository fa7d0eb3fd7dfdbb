import { ConflictError, HttpError } from '../../../common/errors';
import type { Store, Subscription } from '../schemas';

export const STORE_REQUEST_TIMEOUT_MS = 10_000;

export interface PurchaseReference {
  /** Stays the same over renewals: Apple's original transaction id, or Google's purchase token. */
  purchaseId: string;
  /** Made in Apple's sandbox or by one of Google's license testers, without payment. */
  isTest: boolean;
}

/** A purchase of the premium product in this app, as its store reports it now. */
export interface StorePurchase
  extends PurchaseReference, Pick<Subscription, 'status' | 'periodEnd'> {
  /** The user id that the app attached. Null for a purchase made outside the app. */
  buyerId: string | null;
  replacedPurchaseId: string | null;
}

/** Both methods reject with one of the errors below. */
export interface StoreVerifier {
  verifyReceipt: (receipt: string) => Promise<StorePurchase>;
  fetchPurchase: (reference: PurchaseReference) => Promise<StorePurchase>;
}

/** Null for a store that is not configured. */
export type StoreVerifiers = Record<Store, StoreVerifier | null>;

export class InvalidReceiptError extends ConflictError {
  constructor(message: string) {
    super('invalid_receipt', message);
  }
}

export class PurchasePendingError extends ConflictError {
  constructor() {
    super('purchase_pending', 'The store has not received the payment for the purchase');
  }
}

/** The store gave no verdict, so the same receipt can be sent again. */
export class StoreUnavailableError extends HttpError {
  constructor(store: Store, reason: string) {
    super(503, 'store_unavailable', `The request to store=${store} failed: ${reason}`);
  }
}
