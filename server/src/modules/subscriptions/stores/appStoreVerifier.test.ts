import { randomUUID } from 'node:crypto';
import { AutoRenewStatus, Environment, Status } from '@apple/app-store-server-library';
import { beforeEach, expect, it } from 'vitest';
import { setUpAppStoreMock } from '../../../../test/stores/appStoreMock';
import { getTimeAfterDays } from '../../../../test/stores/storeMockServer';
import {
  createReceiptClient,
  fetchPremiumUntil,
  refreshAllPurchases,
} from '../../../../test/stores/subscriptionChecks';
import { setUpTestServer, type TestUser } from '../../../../test/testServer';

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));
const appStore = setUpAppStoreMock();
const { sendReceipt, expectRefusal } = createReceiptClient('app_store');
let rider: TestUser;

beforeEach(async () => {
  appStore.configureContext(server.getContext());
  await server.getContext().database.query('DELETE FROM subscriptions');
  rider = await server.createUser();
});

const createPurchase = (overrides: object = {}) =>
  appStore.createPurchase({ appAccountToken: rider.id, ...overrides });

async function createVerifiedPurchase() {
  const purchase = createPurchase();
  await sendReceipt(rider, purchase.receipt).expect(200);
  return purchase;
}

it('grants premium until the expiry date', async () => {
  const periodEnd = getTimeAfterDays(365).toISOString();

  const { body } = await sendReceipt(rider, createPurchase().receipt);

  expect(body).toEqual({
    premiumUntil: periodEnd,
    subscription: {
      userId: rider.id,
      plan: 'annual',
      store: 'app_store',
      status: 'active',
      periodEnd,
    },
  });
});

it('matches an appAccountToken in upper case', async () => {
  const { receipt } = createPurchase({ appAccountToken: rider.id.toUpperCase() });

  expect((await sendReceipt(rider, receipt)).status).toBe(200);
});

it.each([
  { productId: 'other_product' },
  { bundleId: 'other.app' },
  { environment: Environment.XCODE },
  { environment: Environment.LOCAL_TESTING },
  { environment: Environment.SANDBOX },
])('refuses a receipt with %o', async (overrides) => {
  await expectRefusal(rider, createPurchase(overrides).receipt, 409, 'invalid_receipt');
});

it('accepts a sandbox receipt when ACCEPT_TEST_PURCHASES is set', async () => {
  appStore.configureContext(server.getContext(), { ACCEPT_TEST_PURCHASES: 'true' });

  const { body } = await sendReceipt(
    rider,
    createPurchase({ environment: Environment.SANDBOX }).receipt
  );

  expect(body.subscription.status).toBe('active');
});

it('refuses a receipt that is signed under another root certificate', async () => {
  const receipt = appStore.signWithUntrustedChain(createPurchase().transaction);

  await expectRefusal(rider, receipt, 409, 'invalid_receipt');
});

it('refuses a receipt whose payload was replaced', async () => {
  const [header, , signature] = createPurchase().receipt.split('.');
  const [, otherPayload] = createPurchase().receipt.split('.');

  await expectRefusal(rider, `${header}.${otherPayload}.${signature}`, 409, 'invalid_receipt');
});

it('refuses a receipt of the development store', async () => {
  await expectRefusal(rider, 'fake-purchase:1', 409, 'invalid_receipt');
});

it('refuses the receipt of another account', async () => {
  const { receipt } = createPurchase({ appAccountToken: randomUUID() });

  await expectRefusal(rider, receipt, 409, 'purchase_of_other_account');
});

it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
  'grants nothing for a valid receipt whose status is now %s',
  async (statusName) => {
    const purchase = createPurchase();
    purchase.status = Status[statusName];

    const { body } = await sendReceipt(rider, purchase.receipt);

    expect(body).toMatchObject({ premiumUntil: null, subscription: { status: 'expired' } });
  }
);

it('grants premium until the end of a grace period', async () => {
  const purchase = createPurchase({ expiresDate: getTimeAfterDays(-1).getTime() });
  purchase.status = Status.BILLING_GRACE_PERIOD;
  purchase.renewal.gracePeriodExpiresDate = getTimeAfterDays(15).getTime();

  const { body } = await sendReceipt(rider, purchase.receipt);

  expect(body.premiumUntil).toBe(getTimeAfterDays(15).toISOString());
});

it('reports a subscription that does not renew as canceled', async () => {
  const purchase = createPurchase();
  purchase.renewal.autoRenewStatus = AutoRenewStatus.OFF;

  const { body } = await sendReceipt(rider, purchase.receipt);

  expect(body.subscription.status).toBe('canceled');
});

it.each([401, 404, 429, 500])('reports API status %i as unavailable', async (errorStatus) => {
  const purchase = createPurchase();
  purchase.errorStatus = errorStatus;

  await expectRefusal(rider, purchase.receipt, 503, 'store_unavailable');
});

it('reports a failed OCSP request as unavailable', async () => {
  appStore.configureContext(server.getContext(), { APP_STORE_ONLINE_CHECKS: 'true' });

  await expectRefusal(rider, createPurchase().receipt, 503, 'store_unavailable');
});

it('extends premium when the job finds a renewal', async () => {
  const purchase = await createVerifiedPurchase();
  purchase.transaction.expiresDate = getTimeAfterDays(730).getTime();

  await refreshAllPurchases(server.getContext());

  expect(await fetchPremiumUntil(rider)).toBe(getTimeAfterDays(730).toISOString());
});

it('ends premium when the job finds a refund', async () => {
  const purchase = await createVerifiedPurchase();
  purchase.transaction.revocationDate = Date.now();

  await refreshAllPurchases(server.getContext());

  expect(await fetchPremiumUntil(rider)).toBeNull();
});

it('ends premium when the job finds that another account paid for the period', async () => {
  const purchase = await createVerifiedPurchase();
  purchase.transaction.appAccountToken = randomUUID();

  await refreshAllPurchases(server.getContext());

  expect(await fetchPremiumUntil(rider)).toBeNull();
});

it('moves the purchase to the account that subscribes again with the same Apple ID', async () => {
  const purchase = await createVerifiedPurchase();
  const nextRider = await server.createUser();
  purchase.transaction.appAccountToken = nextRider.id;

  await sendReceipt(nextRider, purchase.receipt).expect(200);

  expect(await fetchPremiumUntil(nextRider)).not.toBeNull();
  expect(await fetchPremiumUntil(rider)).toBeNull();
});
