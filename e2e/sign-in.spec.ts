import { TEST_PASSWORD } from '@dev/sign-in/testPassword';
import type { Route } from '@playwright/test';
import { API_URL } from './support/addresses';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { createDraftRoute } from './support/routeFactory';
import {
  createUserName,
  fetchUserName,
  openSignInPopup,
  submitCredentials,
} from './support/signInFlow';

test.beforeEach(({ page }) => page.goto('/'));

test('a new rider creates an account and reaches Home', async ({ page }) => {
  const popup = await openSignInPopup(page);

  await popup.getByRole('link', { name: 'Create account' }).click();
  await submitCredentials(popup, createUserName(), 'a long enough password');
  await getButton(popup, 'Continue to Dustbook').click();

  await expect(getVisibleText(page, 'No routes yet')).toBeVisible();
});

test('a rider signs in after a wrong password, and stays signed in', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();
  await createDraftRoute(rider, { name: 'Palm grove' });
  const userName = await fetchUserName(rider);
  const popup = await openSignInPopup(page);

  await submitCredentials(popup, userName, 'not the password');
  await expect(popup.getByRole('alert')).toBeVisible();
  await submitCredentials(popup, userName, TEST_PASSWORD);

  await expect(getButton(page, /Palm grove/)).toBeVisible();
  await page.reload();
  await expect(getButton(page, /Palm grove/)).toBeVisible();
});

test('a failed request shows its cause, and Retry signs in', async ({ page }) => {
  const heldRoutes: Route[] = [];
  await page.route(`${API_URL}/dev/sessions`, (route) => heldRoutes.push(route), { times: 1 });
  await getButton(page, 'Sign in').click();
  await getButton(page, /^New rider/).click();
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await getButton(page, 'Retry').click();
  await getButton(page, /^New rider/).click();

  await expect(getVisibleText(page, 'No routes yet')).toBeVisible();
});
