import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  PAID_RECEIPT_PREFIX,
  STORE_OUTCOME_KEY,
  STORE_RECEIPT_KEY,
} from '@dev/billing/fakeStoreState';
import { SubscriptionState } from '@/shared/api/generated/schemas';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';

const createReceipt = () => `${PAID_RECEIPT_PREFIX}${randomUUID()}`;

const setFakeStoreValue = (page: Page, key: string, value: string) =>
  page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });

const fetchSubscriptionState = async ({ api }: Rider) =>
  SubscriptionState.parse(await (await api.get('/subscription')).json());

async function openProfile(page: Page, rider: Rider) {
  await openApp(page, rider);
  await page.getByRole('tab', { name: 'Profile' }).click();
}

async function openPaywall(page: Page, rider: Rider) {
  await openProfile(page, rider);
  await getButton(page, /^Get Premium/).click();
  await expect(getVisibleText(page, '€29.99')).toBeVisible();
}

test('a purchase grants premium', async ({ page, createRider }) => {
  const rider = await createRider();
  await openPaywall(page, rider);

  await getButton(page, 'Subscribe').click();

  await expect(getButton(page, /^Premium Renews/)).toBeVisible();
  expect((await fetchSubscriptionState(rider)).subscription?.status).toBe('active');
});

test('a cancelled purchase changes nothing', async ({ page, createRider }) => {
  const rider = await createRider();
  await openPaywall(page, rider);
  await setFakeStoreValue(page, STORE_OUTCOME_KEY, 'cancel');

  const serverCheck = page.waitForResponse('**/subscription');
  await getButton(page, 'Subscribe').click();
  await serverCheck;

  await expect(getButton(page, 'Subscribe')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await fetchSubscriptionState(rider)).toEqual({ premiumUntil: null, subscription: null });
});

test('restoring a purchase grants premium', async ({ page, createRider }) => {
  await openPaywall(page, await createRider());
  await setFakeStoreValue(page, STORE_RECEIPT_KEY, createReceipt());

  await getButton(page, 'Restore purchase').click();

  await expect(getButton(page, /^Premium Renews/)).toBeVisible();
});

test('an expired subscription ends premium and cannot be restored', async ({
  page,
  createRider,
}) => {
  const rider = await createRider({ isPremium: true });
  const receipt = createReceipt();
  await rider.api.post('/subscription/verify', { data: { store: 'app_store', receipt } });
  await rider.api.post('/dev/subscription/expiry');
  await openProfile(page, rider);
  await setFakeStoreValue(page, STORE_RECEIPT_KEY, receipt);

  await getButton(page, /Your Premium has ended/).click();
  await getButton(page, 'Restore purchase').click();

  await expect(page.getByRole('alert')).toContainText('Your subscription has ended');
});
