import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildLineItems,
  setUpGooglePlayMock,
  type GooglePlaySubscription,
} from '../../../../test/stores/googlePlayMock';
import { getTimeAfterDays } from '../../../../test/stores/storeMockServer';
import {
  createReceiptClient,
  fetchPremiumUntil,
  refreshAllPurchases,
} from '../../../../test/stores/subscriptionChecks';
import { setUpTestServer, type TestUser } from '../../../../test/testServer';
import { refreshSubscriptionsJob } from '../refreshJob';

const PERIOD_END = getTimeAfterDays(365).toISOString();

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));
const googlePlay = setUpGooglePlayMock();
const { sendReceipt, expectRefusal } = createReceiptClient('google_play');
let rider: TestUser;

beforeEach(async () => {
  googlePlay.configureContext(server.getContext());
  rider = await server.createUser();
});

const createPurchase = (overrides?: GooglePlaySubscription) =>
  googlePlay.createPurchase(rider.id, overrides);

async function createVerifiedPurchase(overrides?: GooglePlaySubscription) {
  const purchase = createPurchase(overrides);
  await sendReceipt(rider, purchase.receipt).expect(200);
  return purchase;
}

describe('verification', () => {
  it.each([
    ['ACTIVE', 'active', PERIOD_END],
    ['IN_GRACE_PERIOD', 'active', PERIOD_END],
    ['CANCELED', 'canceled', PERIOD_END],
    ['ON_HOLD', 'expired', null],
    ['PAUSED', 'expired', null],
    ['EXPIRED', 'expired', null],
    ['UNSPECIFIED', 'expired', null],
  ])('treats state %s as %s', async (state, status, premiumUntil) => {
    const { receipt } = createPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const { body } = await sendReceipt(rider, receipt);

    expect(body).toMatchObject({ premiumUntil, subscription: { status } });
  });

  it('takes the expiry from the line item of the premium product', async () => {
    await createVerifiedPurchase({
      lineItems: [...buildLineItems(900, 'other_product'), ...buildLineItems(365)],
    });

    expect(await fetchPremiumUntil(rider)).toBe(PERIOD_END);
  });

  it('accepts the same receipt again', async () => {
    const { receipt } = await createVerifiedPurchase();

    expect((await sendReceipt(rider, receipt)).body.premiumUntil).toBe(PERIOD_END);
  });

  it('keeps the active subscription when an expired one is restored', async () => {
    await createVerifiedPurchase();

    await createVerifiedPurchase({
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
      lineItems: buildLineItems(-10),
    });

    const { body } = await rider.api.get('/subscription');
    expect(body).toMatchObject({ premiumUntil: PERIOD_END, subscription: { status: 'active' } });
  });

  it('refuses a pending purchase', async () => {
    const { receipt } = createPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    await expectRefusal(rider, receipt, 409, 'purchase_pending');
  });

  it('refuses a purchase of another product', async () => {
    const { receipt } = createPurchase({ lineItems: buildLineItems(365, 'other_product') });

    await expectRefusal(rider, receipt, 409, 'invalid_receipt');
  });

  it('refuses a purchase in another app', async () => {
    const purchase = createPurchase();
    purchase.packageName = 'other.app';

    await expectRefusal(rider, purchase.receipt, 409, 'invalid_receipt');
  });

  it("refuses a license tester's purchase", async () => {
    await expectRefusal(
      rider,
      createPurchase({ testPurchase: {} }).receipt,
      409,
      'invalid_receipt'
    );
  });

  it.each(['unknown-token', '..', 'a/b'])('refuses the token %s', async (token) => {
    await expectRefusal(rider, token, 409, 'invalid_receipt');
  });

  it.each([403, 429, 500])('reports API status %i as unavailable', async (errorStatus) => {
    const { receipt } = Object.assign(createPurchase(), { errorStatus });

    await expectRefusal(rider, receipt, 503, 'store_unavailable');
  });

  it('reports a rejected service account as unavailable', async () => {
    googlePlay.configureContext(server.getContext(), { email: 'deleted@example.com' });

    await expectRefusal(rider, createPurchase().receipt, 503, 'store_unavailable');
  });
});

describe('account binding', () => {
  it('refuses the purchase of another account', async () => {
    const { receipt } = googlePlay.createPurchase(randomUUID());

    await expectRefusal(rider, receipt, 409, 'purchase_of_other_account');
  });

  it('refuses a resubscription in the Play Store that continues another account', async () => {
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: randomUUID() };
    const { receipt } = googlePlay.createPurchase(null, {
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
    });

    await expectRefusal(rider, receipt, 409, 'purchase_of_other_account');
  });

  it('binds a purchase without an account id to one of two concurrent users', async () => {
    const { receipt } = googlePlay.createPurchase(null);
    const riders = [rider, await server.createUser()];

    const responses = await Promise.all(riders.map((user) => sendReceipt(user, receipt)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  it('ends the purchase that linkedPurchaseToken names', async () => {
    const { receipt: linkedPurchaseToken } = await createVerifiedPurchase();
    const nextRider = await server.createUser();

    await sendReceipt(
      nextRider,
      googlePlay.createPurchase(nextRider.id, { linkedPurchaseToken }).receipt
    ).expect(200);

    await expectRefusal(rider, linkedPurchaseToken, 409, 'invalid_receipt');
  });

  it('keeps a purchase whose pending replacement was canceled', async () => {
    const { receipt: linkedPurchaseToken } = await createVerifiedPurchase();
    const subscriptionState = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';

    await sendReceipt(rider, createPurchase({ subscriptionState, linkedPurchaseToken }).receipt);

    expect(await fetchPremiumUntil(rider)).toBe(PERIOD_END);
  });
});

describe('refresh job', () => {
  it('restores premium after a late payment', async () => {
    const { subscription } = await createVerifiedPurchase({
      subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD',
      lineItems: buildLineItems(-5),
    });
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    subscription.lineItems = buildLineItems(365);

    await refreshAllPurchases(server.getContext());

    expect(await fetchPremiumUntil(rider)).toBe(PERIOD_END);
  });

  it('ends premium after a refund', async () => {
    const { subscription } = await createVerifiedPurchase();
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await refreshAllPurchases(server.getContext());

    expect(await fetchPremiumUntil(rider)).toBeNull();
  });

  it('keeps premium while the store fails', async () => {
    const purchase = await createVerifiedPurchase();
    purchase.errorStatus = 500;

    await refreshAllPurchases(server.getContext());

    expect(await fetchPremiumUntil(rider)).toBe(PERIOD_END);
  });

  it('ends a test purchase once ACCEPT_TEST_PURCHASES is unset', async () => {
    googlePlay.configureContext(server.getContext(), { acceptsTestPurchases: true });
    await createVerifiedPurchase({ testPurchase: {} });
    googlePlay.configureContext(server.getContext());

    await refreshAllPurchases(server.getContext());

    expect(await fetchPremiumUntil(rider)).toBeNull();
  });

  it('skips a purchase that is not due', async () => {
    const { subscription } = await createVerifiedPurchase();
    subscription.lineItems = buildLineItems(730);

    await refreshSubscriptionsJob.runJob(server.getContext(), {});

    expect(await fetchPremiumUntil(rider)).toBe(PERIOD_END);
  });
});
