import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCT_ID } from '@dustbook/core/premium';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import express, { Router } from 'express';
import jwt from 'jsonwebtoken';
import type { ServerContext } from '../../src/common/context';
import { getTimeAfterDays, setUpStoreMockServer } from './storeMockServer';

const PACKAGE_NAME = 'test.dustbook';
const SERVICE_ACCOUNT_EMAIL = 'verifier@example.com';
const SUBSCRIPTION_PATH =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token';

export type GooglePlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** What the mock reports. A test changes the fields to simulate an event at the store. */
interface GooglePlayPurchase {
  readonly receipt: string;
  packageName: string;
  subscription: GooglePlaySubscription;
  errorStatus?: number;
}

export const buildLineItems = (dayCount: number, productId: string = PREMIUM_PRODUCT_ID) => [
  { productId, expiryTime: getTimeAfterDays(dayCount).toISOString() },
];

/** Mocks Google's token endpoint and `purchases.subscriptionsv2.get`. */
export function setUpGooglePlayMock() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const purchasesByToken = new Map<string, GooglePlayPurchase>();
  const router = Router();
  const mockServer = setUpStoreMockServer(router);

  router.post('/oauth2.googleapis.com/token', express.urlencoded(), ({ body }, response) => {
    const claims = jwt.verify(body.assertion, publicKey);
    return typeof claims === 'object' && claims.iss === SERVICE_ACCOUNT_EMAIL
      ? response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600 })
      : response.status(400).json({ error: 'invalid_grant' });
  });
  router.get(SUBSCRIPTION_PATH, ({ params, headers }, response) => {
    const sendError = (code: number) => response.status(code).json({ error: { code } });
    const purchase = purchasesByToken.get(params.token);
    if (headers.authorization !== `Bearer ${accessToken}`) return sendError(401);
    if (!purchase) return sendError(404);
    if (purchase.packageName !== params.packageName) return sendError(400);
    return purchase.errorStatus
      ? sendError(purchase.errorStatus)
      : response.json(purchase.subscription);
  });

  return {
    configureContext(
      context: ServerContext,
      { email = SERVICE_ACCOUNT_EMAIL, acceptsTestPurchases = false } = {}
    ) {
      const key = {
        client_email: email,
        private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      };
      mockServer.configureContext(context, {
        GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
        GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: mockServer.writeKeyFile('key.json', JSON.stringify(key)),
        ACCEPT_TEST_PURCHASES: `${acceptsTestPurchases}`,
      });
    },
    createPurchase(
      buyerId: string | null,
      overrides: GooglePlaySubscription = {}
    ): GooglePlayPurchase {
      const purchase = {
        receipt: `token.${randomUUID()}`,
        packageName: PACKAGE_NAME,
        subscription: {
          subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
          lineItems: buildLineItems(365),
          ...(buyerId && { externalAccountIdentifiers: { obfuscatedExternalAccountId: buyerId } }),
          ...overrides,
        },
      };
      purchasesByToken.set(purchase.receipt, purchase);
      return purchase;
    },
  };
}
