import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { Account } from '@/shared/api/generated/schemas';
import { getButton, type Rider } from './fixtures';

export function createUserName() {
  return `rider-${randomUUID().slice(0, 8)}`;
}

export async function fetchUserName({ api }: Rider) {
  return Account.parse(await (await api.get('/me/account')).json()).userName;
}

/** Starts on the app's sign-in screen, and returns the popup that shows the server's page. */
export async function openSignInPopup(page: Page) {
  await getButton(page, 'Sign in').click();
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Real sign-in page').click();
  return popupPromise;
}

export async function submitCredentials(popup: Page, userName: string, password: string) {
  await popup.getByLabel('User name').fill(userName);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  await popup
    .locator('form')
    .getByRole('button', { name: /Sign in|Create account/ })
    .click();
}
