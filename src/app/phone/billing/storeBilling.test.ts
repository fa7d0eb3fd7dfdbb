import { PREMIUM_PRODUCT_ID } from '@dustbook/core/premium';
import * as Iap from 'expo-iap';
import type { PaidPurchase } from '@/shared/platform';
import { storeBilling } from './storeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const USER_ID = '7d0c7c0e-58c4-4f0b-9c53-0d4f7a1b2c3d';
const iap = jest.mocked(Iap);
const removeListener = jest.fn();

const createOffer = (displayPrice: string, offerTokenAndroid: string, phaseCount: number) => ({
  displayPrice,
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});

const googleProduct = {
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [createOffer('Free', 'trial', 2), createOffer('€29.99', 'base', 1)],
} as Iap.ProductSubscription;

const createPurchase = (fields: Partial<Iap.PurchaseAndroid> = {}) =>
  ({
    productId: PREMIUM_PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    store: 'google',
    ...fields,
  }) as Iap.Purchase;

function emitPurchaseOnRequest(purchase: Iap.Purchase) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
    return [];
  });
}

function emitErrorOnRequest(code: Iap.ErrorCode) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseErrorListener.mock.lastCall?.[0](Object.assign(new Error(code), { code }));
    return [];
  });
}

async function getPaidPurchase(purchase: Iap.Purchase) {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
  return (await storeBilling.getSubscriptionStatus()) as PaidPurchase;
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.fetchProducts.mockResolvedValue([googleProduct]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
  iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
  emitPurchaseOnRequest(createPurchase());
});

describe('fetchPrice', () => {
  it('requests the plan as a subscription', async () => {
    await storeBilling.fetchPrice();

    expect(iap.fetchProducts).toHaveBeenCalledWith({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' });
  });

  it("returns the price of Google's base plan, not of a trial", async () => {
    expect(await storeBilling.fetchPrice()).toBe('€29.99');
  });

  it("returns Apple's display price", async () => {
    const product = { type: 'subs', platform: 'ios', displayPrice: '$34.99' };
    iap.fetchProducts.mockResolvedValue([product as Iap.ProductSubscription]);

    expect(await storeBilling.fetchPrice()).toBe('$34.99');
  });

  it('rejects when the store does not offer the plan', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    await expect(storeBilling.fetchPrice()).rejects.toThrow(PREMIUM_PRODUCT_ID);
  });
});

describe('purchaseSubscription', () => {
  it('passes the user id and the offer token', async () => {
    const sku = PREMIUM_PRODUCT_ID;

    await storeBilling.purchaseSubscription(USER_ID);

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: USER_ID },
        google: {
          skus: [sku],
          obfuscatedAccountId: USER_ID,
          subscriptionOffers: [{ sku, offerToken: 'base' }],
        },
      },
    });
  });

  it('returns the receipt that the listener delivers, unfinished', async () => {
    const purchase = await storeBilling.purchaseSubscription(USER_ID);

    expect(purchase).toMatchObject({ status: 'paid', store: 'google_play', receipt: 'token' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('returns an Apple transaction that reaches no listener', async () => {
    iap.requestPurchase.mockResolvedValue(createPurchase({ store: 'apple', purchaseToken: 'jws' }));

    const purchase = await storeBilling.purchaseSubscription(USER_ID);

    expect(purchase).toMatchObject({ status: 'paid', store: 'app_store', receipt: 'jws' });
  });

  it('returns no receipt for a pending purchase', async () => {
    emitPurchaseOnRequest(createPurchase({ purchaseState: 'pending' }));

    expect(await storeBilling.purchaseSubscription(USER_ID)).toEqual({ status: 'pending' });
  });

  it.each([
    [Iap.ErrorCode.UserCancelled, 'none'],
    [Iap.ErrorCode.DeferredPayment, 'pending'],
    [Iap.ErrorCode.AlreadyOwned, 'paid'],
  ])('converts the error %s to status %s', async (code, status) => {
    iap.getAvailablePurchases.mockResolvedValue([createPurchase()]);
    emitErrorOnRequest(code);

    expect(await storeBilling.purchaseSubscription(USER_ID)).toMatchObject({ status });
  });

  it('rejects when the store refuses', async () => {
    emitErrorOnRequest(Iap.ErrorCode.BillingUnavailable);

    await expect(storeBilling.purchaseSubscription(USER_ID)).rejects.toThrow('billing-unavailable');
  });

  it('removes both listeners afterwards', async () => {
    await storeBilling.purchaseSubscription(USER_ID);

    expect(removeListener).toHaveBeenCalledTimes(2);
  });
});

describe('getSubscriptionStatus', () => {
  it('ignores other products', async () => {
    iap.getAvailablePurchases.mockResolvedValue([createPurchase({ productId: 'other' })]);

    expect(await storeBilling.getSubscriptionStatus()).toEqual({ status: 'none' });
  });

  it("does not ask for the store's password", async () => {
    await getPaidPurchase(createPurchase());

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('finishPurchase', () => {
  it('does not consume the purchase', async () => {
    const purchase = createPurchase();

    await (await getPaidPurchase(purchase)).finishPurchase();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  it('skips an acknowledged purchase', async () => {
    await (await getPaidPurchase(createPurchase({ isAcknowledgedAndroid: true }))).finishPurchase();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});
