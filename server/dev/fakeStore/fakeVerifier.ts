import type { Database } from '../../src/common/database/database';
import {
  InvalidReceiptError,
  PurchasePendingError,
  type StorePurchase,
  type StoreVerifier,
} from '../../src/modules/subscriptions/stores/storeVerifier';
import { findPurchasePeriod } from './repository';

const PURCHASE_PREFIX = 'fake-purchase:';
const PENDING_PREFIX = 'fake-pending:';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * Accepts the receipts of the app's fake billing. `fake-purchase:<unique id>` is paid for one year
 * from its first verification, and `fake-pending:<unique id>` is unpaid. The state of a purchase is
 * read back from the database, so it outlives a restart.
 */
export function createFakeVerifier(database: Database): StoreVerifier {
  async function verifyReceipt(receipt: string): Promise<StorePurchase> {
    if (receipt.startsWith(PENDING_PREFIX)) throw new PurchasePendingError();
    if (!receipt.startsWith(PURCHASE_PREFIX)) {
      throw new InvalidReceiptError(`The receipt does not start with ${PURCHASE_PREFIX}`);
    }
    return {
      purchaseId: receipt,
      isTest: false,
      buyerId: null,
      replacedPurchaseId: null,
      status: 'active',
      periodEnd: new Date(Date.now() + YEAR_MS).toISOString(),
      ...(await findPurchasePeriod(database, receipt)),
    };
  }

  return { verifyReceipt, fetchPurchase: ({ purchaseId }) => verifyReceipt(purchaseId) };
}
