import { readFileSync } from 'node:fs';
import {
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
} from '@apple/app-store-server-library';
import { PREMIUM_PRODUCT_ID } from '@dustbook/core/premium';
import { z } from 'zod';
import type { AppStoreConfig, Config } from '../../../common/config';
import { HttpError } from '../../../common/errors';
import { AppStoreClient, type SignedEnvironment } from './appStoreClient';
import {
  InvalidReceiptError,
  StoreUnavailableError,
  type PurchaseReference,
  type StorePurchase,
  type StoreVerifier,
} from './storeVerifier';

/** The fields of a verified transaction that a subscription needs. Apple types each as optional. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  environment: z.enum([Environment.PRODUCTION, Environment.SANDBOX]),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});
type AppStoreTransaction = z.infer<typeof transactionSchema>;

interface EnvironmentServices {
  client: AppStoreClient;
  dataVerifier: SignedDataVerifier;
}

/** Apple's library checks the signature, the app and the environment, but not the product. */
async function verifyTransaction(
  { dataVerifier }: EnvironmentServices,
  signedTransaction: string
): Promise<AppStoreTransaction> {
  const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  if (transaction.productId !== PREMIUM_PRODUCT_ID) {
    throw new InvalidReceiptError(
      `productId=${transaction.productId} is not ${PREMIUM_PRODUCT_ID}`
    );
  }
  return transactionSchema.parse(transaction);
}

function getReference(transaction: AppStoreTransaction): PurchaseReference {
  return {
    purchaseId: transaction.originalTransactionId,
    isTest: transaction.environment === Environment.SANDBOX,
  };
}

function convertToPurchase(
  storeStatus: number | undefined,
  transaction: AppStoreTransaction,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload
): StorePurchase {
  const { expiresDate, revocationDate, appAccountToken } = transaction;
  const isInGracePeriod = storeStatus === Status.BILLING_GRACE_PERIOD;
  const isEntitled = (storeStatus === Status.ACTIVE || isInGracePeriod) && !revocationDate;
  const entitledStatus = autoRenewStatus === AutoRenewStatus.OFF ? 'canceled' : 'active';
  const gracePeriodEndMs = isInGracePeriod ? gracePeriodExpiresDate : undefined;
  return {
    ...getReference(transaction),
    status: isEntitled ? entitledStatus : 'expired',
    periodEnd: new Date(revocationDate ?? gracePeriodEndMs ?? expiresDate).toISOString(),
    buyerId: appAccountToken || null,
    replacedPurchaseId: null,
  };
}

async function fetchLatestPurchase(
  services: EnvironmentServices,
  purchaseId: string
): Promise<StorePurchase> {
  const { data: groups = [] } = await services.client.getAllSubscriptionStatuses(purchaseId);
  const latest = groups
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    throw new StoreUnavailableError('app_store', `no status for purchaseId=${purchaseId}`);
  }
  return convertToPurchase(
    latest.status,
    await verifyTransaction(services, latest.signedTransactionInfo),
    await services.dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
  );
}

function throwStoreError(error: unknown): never {
  if (error instanceof HttpError) throw error;
  if (error instanceof APIException) {
    // Also for a 404: Apple has signed the transaction, so its API does not know it yet.
    throw new StoreUnavailableError(
      'app_store',
      `status=${error.httpStatusCode}, apiError=${error.apiError}`
    );
  }
  if (!(error instanceof VerificationException)) {
    throw new StoreUnavailableError('app_store', String(error));
  }
  const reason = `verificationStatus=${VerificationStatus[error.status]}`;
  throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? new StoreUnavailableError('app_store', reason)
    : new InvalidReceiptError(`The signed transaction was rejected with ${reason}`);
}

export function createAppStoreVerifier(
  config: AppStoreConfig & Pick<Config, 'APP_STORE_ONLINE_CHECKS'>,
  sendRequest: typeof fetch
): StoreVerifier {
  const rootCertificates = config.APP_STORE_ROOT_CERTIFICATE_FILES.map((file) =>
    readFileSync(file)
  );
  const createServices = (environment: SignedEnvironment): EnvironmentServices => ({
    client: new AppStoreClient(config, environment, sendRequest),
    dataVerifier: new SignedDataVerifier(
      rootCertificates,
      config.APP_STORE_ONLINE_CHECKS,
      environment,
      config.APP_STORE_BUNDLE_ID,
      config.APP_STORE_APP_ID
    ),
  });
  const production = createServices(Environment.PRODUCTION);
  const sandbox = createServices(Environment.SANDBOX);

  async function verifyInSignedEnvironments(receipt: string): Promise<AppStoreTransaction> {
    try {
      return await verifyTransaction(production, receipt);
    } catch (error) {
      const isOtherEnvironment =
        error instanceof VerificationException &&
        error.status === VerificationStatus.INVALID_ENVIRONMENT;
      if (!isOtherEnvironment) throw error;
      return verifyTransaction(sandbox, receipt);
    }
  }

  function fetchPurchase({ purchaseId, isTest }: PurchaseReference): Promise<StorePurchase> {
    return fetchLatestPurchase(isTest ? sandbox : production, purchaseId).catch(throwStoreError);
  }

  return {
    fetchPurchase,
    // A receipt keeps its valid signature after a refund, so it only identifies the purchase.
    async verifyReceipt(receipt) {
      const transaction = await verifyInSignedEnvironments(receipt).catch(throwStoreError);
      return fetchPurchase(getReference(transaction));
    },
  };
}
