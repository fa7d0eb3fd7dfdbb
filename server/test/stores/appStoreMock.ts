import { randomInt } from 'node:crypto';
import {
  AutoRenewStatus,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PREMIUM_PRODUCT_ID } from '@dustbook/core/premium';
import { Router } from 'express';
import jwt from 'jsonwebtoken';
import { beforeAll } from 'vitest';
import type { ServerContext } from '../../src/common/context';
import { generateCertificateChain, generateSigningKeys } from './certificateChain';
import { getTimeAfterDays, setUpStoreMockServer } from './storeMockServer';

const BUNDLE_ID = 'test.dustbook';
const ISSUER_ID = 'test-issuer';
const ENVIRONMENTS_BY_HOST: Record<string, Environment> = {
  'api.storekit.apple.com': Environment.PRODUCTION,
  'api.storekit-sandbox.apple.com': Environment.SANDBOX,
};

/** What the mock reports. A test changes the fields to simulate an event at the store. */
interface AppStorePurchase {
  /** The transaction as it was signed at the time of purchase. */
  readonly receipt: string;
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
  errorStatus?: number;
}

/** Mocks Get All Subscription Statuses of the App Store Server API, and an OCSP responder that is down. */
export function setUpAppStoreMock() {
  const apiKeys = generateSigningKeys();
  const purchasesById = new Map<string, AppStorePurchase>();
  const router = Router();
  const mockServer = setUpStoreMockServer(router);
  const generateChain = () => generateCertificateChain(`${mockServer.getOrigin()}/ocsp`);
  let chain: ReturnType<typeof generateChain>;

  beforeAll(() => {
    chain = generateChain();
  });

  router.post('/ocsp', (_request, response) => response.sendStatus(503));
  router.get('/:host/inApps/v1/subscriptions/:id', ({ params, headers }, response) => {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    jwt.verify(token, apiKeys.publicKey, { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' });
    const purchase = purchasesById.get(params.id);
    if (!purchase || purchase.transaction.environment !== ENVIRONMENTS_BY_HOST[params.host]) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    if (purchase.errorStatus) return response.sendStatus(purchase.errorStatus);
    const lastTransaction = {
      originalTransactionId: params.id,
      status: purchase.status,
      signedTransactionInfo: chain.signPayload(purchase.transaction),
      signedRenewalInfo: chain.signPayload(purchase.renewal),
    };
    return response.json({ bundleId: BUNDLE_ID, data: [{ lastTransactions: [lastTransaction] }] });
  });

  return {
    signWithUntrustedChain: (payload: object) => generateChain().signPayload(payload),
    configureContext: (context: ServerContext, overrides: NodeJS.ProcessEnv = {}) =>
      mockServer.configureContext(context, {
        APP_STORE_BUNDLE_ID: BUNDLE_ID,
        APP_STORE_APP_ID: '1234',
        APP_STORE_ISSUER_ID: ISSUER_ID,
        APP_STORE_KEY_ID: 'test-key',
        APP_STORE_PRIVATE_KEY_FILE: mockServer.writeKeyFile('api.p8', apiKeys.privateKey),
        APP_STORE_ROOT_CERTIFICATE_FILES: mockServer.writeKeyFile(
          'root.cer',
          chain.rootCertificate
        ),
        APP_STORE_ONLINE_CHECKS: 'false',
        ...overrides,
      }),
    createPurchase(overrides: JWSTransactionDecodedPayload): AppStorePurchase {
      const originalTransactionId = `${randomInt(2 ** 47)}`;
      const transaction = {
        originalTransactionId,
        bundleId: BUNDLE_ID,
        productId: PREMIUM_PRODUCT_ID,
        environment: Environment.PRODUCTION,
        expiresDate: getTimeAfterDays(365).getTime(),
        ...overrides,
      };
      const purchase = {
        receipt: chain.signPayload(transaction),
        status: Status.ACTIVE,
        transaction,
        renewal: { environment: transaction.environment, autoRenewStatus: AutoRenewStatus.ON },
      };
      purchasesById.set(originalTransactionId, purchase);
      return purchase;
    },
  };
}
