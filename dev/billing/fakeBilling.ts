import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { BillingService, StorePurchase } from '@/shared/platform';
import {
  PAID_RECEIPT_PREFIX,
  PENDING_RECEIPT_PREFIX,
  STORE_OUTCOME_KEY,
  STORE_RECEIPT_KEY,
  storeOutcomeSchema,
  type StoreOutcome,
} from './fakeStoreState';

const listeners = new Set<(purchase: StorePurchase) => void>();

export async function readStoreOutcome(): Promise<StoreOutcome> {
  const storedOutcome = await AsyncStorage.getItem(STORE_OUTCOME_KEY);
  return storeOutcomeSchema.parse(
    storedOutcome ?? process.env.EXPO_PUBLIC_STORE_OUTCOME ?? 'succeed'
  );
}

export function writeStoreOutcome(outcome: StoreOutcome): Promise<void> {
  return AsyncStorage.setItem(STORE_OUTCOME_KEY, outcome);
}

async function assertStoreIsAvailable(): Promise<void> {
  if ((await readStoreOutcome()) === 'unavailable')
    throw new Error('The fake store has outcome=unavailable');
}

async function readPurchase(): Promise<StorePurchase> {
  await assertStoreIsAvailable();
  const receipt = await AsyncStorage.getItem(STORE_RECEIPT_KEY);
  if (receipt === null) return { status: 'none' };
  if (receipt.startsWith(PENDING_RECEIPT_PREFIX)) return { status: 'pending' };
  return { status: 'paid', store: 'app_store', receipt, finishPurchase: async () => {} };
}

async function createPurchase(receiptPrefix: string): Promise<StorePurchase> {
  await AsyncStorage.setItem(STORE_RECEIPT_KEY, `${receiptPrefix}${randomUUID()}`);
  return readPurchase();
}

export async function completePendingPayment(): Promise<void> {
  if ((await readPurchase()).status !== 'pending') return;
  const purchase = await createPurchase(PAID_RECEIPT_PREFIX);
  for (const listener of listeners) listener(purchase);
}

/** A store that charges nothing. Like a real one, it keeps its purchase after a logout. */
export const fakeBilling: BillingService = {
  async fetchPrice() {
    await assertStoreIsAvailable();
    return '€29.99';
  },
  async purchaseSubscription() {
    const outcome = await readStoreOutcome();
    if (outcome === 'succeed') return createPurchase(PAID_RECEIPT_PREFIX);
    if (outcome === 'pending') return createPurchase(PENDING_RECEIPT_PREFIX);
    if (outcome === 'cancel') return { status: 'none' };
    throw new Error(`The fake store has outcome=${outcome}`);
  },
  restorePurchases: readPurchase,
  getSubscriptionStatus: readPurchase,
  addPurchaseListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  openSubscriptionSettings: async () =>
    alert('A release build opens the subscription settings of the App Store or Google Play here.'),
};
