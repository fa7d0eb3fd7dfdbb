import { readFileSync } from 'node:fs';
import { PREMIUM_PRODUCT_ID } from '@dustbook/core/premium';
import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { GooglePlayConfig } from '../../../common/config';
import {
  InvalidReceiptError,
  PurchasePendingError,
  STORE_REQUEST_TIMEOUT_MS,
  StoreUnavailableError,
  type StorePurchase,
  type StoreVerifier,
} from './storeVerifier';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A malformed token or one of another app, an unknown token, and one that expired long ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** The token becomes a path segment, where `.` and `..` would name another resource. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

/** Every other state, such as on hold or paused, grants nothing. */
const STATUSES_BY_STATE: Partial<Record<string, StorePurchase['status']>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'canceled',
};

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });
const responseErrorSchema = z.object({ status: z.number() });

function convertToPurchase(
  purchaseToken: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2
): StorePurchase {
  const state = subscription.subscriptionState ?? 'SUBSCRIPTION_STATE_UNSPECIFIED';
  if (state === 'SUBSCRIPTION_STATE_PENDING') throw new PurchasePendingError();
  if (state === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
    // It was never paid, so it has not replaced the purchase of its `linkedPurchaseToken`.
    throw new InvalidReceiptError(`The purchase has subscriptionState=${state}`);
  }
  const lineItem = subscription.lineItems?.find(
    ({ productId }) => productId === PREMIUM_PRODUCT_ID
  );
  if (!lineItem?.expiryTime) {
    throw new InvalidReceiptError(
      `The purchase has no paid item with productId=${PREMIUM_PRODUCT_ID}`
    );
  }
  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    purchaseId: purchaseToken,
    isTest: Boolean(subscription.testPurchase),
    status: STATUSES_BY_STATE[state] ?? 'expired',
    periodEnd: new Date(lineItem.expiryTime).toISOString(),
    buyerId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: subscription.linkedPurchaseToken ?? null,
  };
}

/** Omits the library's message, which can quote the URL with its purchase token. */
function throwUnavailableError(error: unknown): never {
  const status = responseErrorSchema.safeParse(error).data?.status;
  throw new StoreUnavailableError('google_play', status ? `status=${status}` : 'no response');
}

function throwLookupError(error: unknown): never {
  const status = responseErrorSchema.safeParse(error).data?.status;
  if (!status || !INVALID_TOKEN_STATUSES.includes(status)) throwUnavailableError(error);
  throw new InvalidReceiptError(`Google Play rejected the purchase token with status=${status}`);
}

export function createGooglePlayVerifier(
  config: GooglePlayConfig,
  sendRequest: typeof fetch
): StoreVerifier {
  const serviceAccount = serviceAccountSchema.parse(
    JSON.parse(readFileSync(config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, 'utf8'))
  );
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [API_SCOPE],
    transporterOptions: { fetchImplementation: sendRequest, timeout: STORE_REQUEST_TIMEOUT_MS },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });

  async function verifyReceipt(token: string): Promise<StorePurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new InvalidReceiptError(`The purchase token does not match ${PURCHASE_TOKEN_PATTERN}`);
    }
    // A rejected service account key is a 400 too, which must not count as an invalid receipt.
    await authClient.getAccessToken().catch(throwUnavailableError);
    const { data } = await purchases.subscriptionsv2
      .get({ packageName: config.GOOGLE_PLAY_PACKAGE_NAME, token })
      .catch(throwLookupError);
    return convertToPurchase(token, data);
  }

  return { verifyReceipt, fetchPurchase: ({ purchaseId }) => verifyReceipt(purchaseId) };
}
