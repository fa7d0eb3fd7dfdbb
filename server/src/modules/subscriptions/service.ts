import type { Config } from '../../common/config';
import type { ServerContext } from '../../common/context';
import { runTransaction, type Database, type Transaction } from '../../common/database/database';
import { ConflictError, HttpError } from '../../common/errors';
import { consumeAttempt, type AttemptLimit } from '../../common/rateLimiting';
import { getUser } from '../users/repository';
import { computeNextRefreshTime } from './refreshSchedule';
import {
  deletePurchase,
  findPurchaseOwnerId,
  findSubscription,
  isPurchaseReplaced,
  lockSubscriptions,
  updatePremiumUntil,
  upsertPurchase,
  type OwnedPurchaseReference,
} from './repository';
import type { ReceiptInput, Store, SubscriptionState } from './schemas';
import {
  InvalidReceiptError,
  type StorePurchase,
  type StoreVerifier,
} from './stores/storeVerifier';

/** Keeps one user from exhausting the server's request quota at a store. */
export const VERIFICATION_LIMIT: AttemptLimit = {
  name: 'receipt_verification',
  maxAttemptCount: 60,
  windowS: 3600,
};

type OwnedPurchase = StorePurchase & OwnedPurchaseReference;

function getVerifier({ storeVerifiers }: ServerContext, store: Store): StoreVerifier {
  const verifier = storeVerifiers[store];
  if (verifier) return verifier;
  throw new HttpError(503, 'store_not_configured', `The server has no keys for store=${store}`);
}

function isRefusedTestPurchase(config: Config, { isTest }: StorePurchase): boolean {
  return isTest && !config.ACCEPT_TEST_PURCHASES;
}

async function savePurchase(transaction: Transaction, purchase: OwnedPurchase): Promise<void> {
  const nextRefreshAt = computeNextRefreshTime(purchase.periodEnd, Date.now());
  await upsertPurchase(transaction, { ...purchase, nextRefreshAt });
  await updatePremiumUntil(transaction, [purchase.userId]);
}

/** Binds the purchase to `purchase.userId`, or throws when it belongs to another user. */
async function bindPurchase(transaction: Transaction, purchase: OwnedPurchase): Promise<void> {
  const { store, purchaseId, replacedPurchaseId, buyerId, userId } = purchase;
  await lockSubscriptions(transaction);
  if (await isPurchaseReplaced(transaction, store, purchaseId)) {
    throw new InvalidReceiptError('A later purchase has replaced this one');
  }
  const previousOwnerIds = [
    await findPurchaseOwnerId(transaction, store, purchaseId),
    replacedPurchaseId ? await deletePurchase(transaction, store, replacedPurchaseId) : null,
  ].filter((id) => id !== null);
  // `buyerId` comes first: Apple keeps the purchase id when another user subscribes with the same Apple ID.
  const ownerId = buyerId ?? previousOwnerIds.at(0) ?? userId;
  if (ownerId !== userId) {
    throw new ConflictError(
      'purchase_of_other_account',
      `The purchase does not belong to userId=${userId}`
    );
  }
  await savePurchase(transaction, purchase);
  await updatePremiumUntil(transaction, previousOwnerIds);
}

export async function getSubscriptionState(
  database: Database,
  userId: string
): Promise<SubscriptionState> {
  const { premiumUntil } = await getUser(database, userId);
  return { premiumUntil, subscription: await findSubscription(database, userId) };
}

/** An expired purchase is stored too, so that the refresh job sees a late payment. */
export async function verifySubscription(
  context: ServerContext,
  userId: string,
  { store, receipt }: ReceiptInput
): Promise<SubscriptionState> {
  await consumeAttempt(context.database, VERIFICATION_LIMIT, userId);
  const purchase = await getVerifier(context, store).verifyReceipt(receipt);
  if (isRefusedTestPurchase(context.config, purchase)) {
    throw new InvalidReceiptError(
      'The purchase is a test purchase, and ACCEPT_TEST_PURCHASES=false'
    );
  }
  await runTransaction(context.database, (transaction) =>
    bindPurchase(transaction, { ...purchase, store, userId })
  );
  return getSubscriptionState(context.database, userId);
}

/** Replaces the stored state of a purchase with the store's. */
export async function refreshPurchase(
  context: ServerContext,
  reference: OwnedPurchaseReference
): Promise<void> {
  const { store, purchaseId, userId } = reference;
  const purchase = await getVerifier(context, store).fetchPurchase(reference);
  const hasOtherBuyer = purchase.buyerId !== null && purchase.buyerId !== userId;
  await runTransaction(context.database, async (transaction) => {
    await lockSubscriptions(transaction);
    // During the store request, the purchase may have been replaced, deleted or bound again.
    if ((await findPurchaseOwnerId(transaction, store, purchaseId)) !== userId) return;
    if (hasOtherBuyer || isRefusedTestPurchase(context.config, purchase)) {
      await deletePurchase(transaction, store, purchaseId);
      await updatePremiumUntil(transaction, [userId]);
    } else {
      await savePurchase(transaction, { ...purchase, store, userId });
    }
  });
}
