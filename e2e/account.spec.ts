import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@dev/sign-in/testPassword';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { createDraftRoute } from './support/routeFactory';
import { fetchUserName, openSignInPopup } from './support/signInFlow';

const METERS_PER_MILE = 1609.344;

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).last().click();

const fetchProfileStatus = async ({ api }: Rider) =>
  (await api.get('/me', { failOnStatusCode: false })).status();

const readBrowserStorage = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function logOut(page: Page) {
  await getButton(page, 'Log out').click();
  await getButton(page.getByRole('dialog'), 'Log out').click();
}

test('miles apply to the route list and reach the server', async ({ page, createRider }) => {
  const rider = await createRider();
  const route = await createDraftRoute(rider, { name: 'Palm grove' });
  await openApp(page, rider);
  await openTab(page, 'Profile');

  await page.getByRole('radio', { name: 'Miles' }).click();

  await openTab(page, 'Routes');
  const expectedDistance = `${(route.distanceM / METERS_PER_MILE).toFixed(1)} mi`;
  await expect(getButton(page, /Palm grove/)).toContainText(expectedDistance);
  await expect.poll(async () => (await rider.api.get('/me')).json()).toMatchObject({ units: 'mi' });
});

test('a new recovery code resets the password', async ({ page, createRider }) => {
  const rider = await createRider();
  const userName = await fetchUserName(rider);
  await createDraftRoute(rider, { name: 'Palm grove' });
  await openApp(page, rider);
  await openTab(page, 'Profile');
  await getButton(page, /^Recovery code/).click();
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Create new code').click();
  const recoveryCode = await getVisibleText(page, /^([A-Z\d]+-){2,}[A-Z\d]+$/).innerText();
  await getButton(page, 'Done').click();
  await logOut(page);

  const popup = await openSignInPopup(page);
  await popup.getByRole('link', { name: 'Forgot your password?' }).click();
  await popup.getByLabel('Recovery code').fill(recoveryCode);
  await popup.getByLabel('User name').fill(userName);
  await popup.getByLabel('New password').fill('a new long password');
  await getButton(popup, 'Reset password').click();
  await getButton(popup, 'Continue to Dustbook').click();

  await expect(getButton(page, /Palm grove/)).toBeVisible();
});

test('logout revokes the token and leaves nothing for the next rider', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();
  await createDraftRoute(rider, { name: 'Palm grove' });
  await openApp(page, rider);
  await expect(getButton(page, /Palm grove/)).toBeVisible();
  await openTab(page, 'Profile');

  await logOut(page);
  await getButton(page, 'Sign in').click();
  await getButton(page, /^New rider/).click();

  await expect(getVisibleText(page, 'No routes yet')).toBeVisible();
  expect(await readBrowserStorage(page)).not.toContain(rider.user.id);
  await expect.poll(() => fetchProfileStatus(rider)).toBe(401);
});

test('deletion removes the account from the server and the phone', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();
  await createDraftRoute(rider);
  await openApp(page, rider);
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();

  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Delete account for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readBrowserStorage(page)).not.toContain(rider.user.id);
  expect(await fetchProfileStatus(rider)).toBe(401);
});
