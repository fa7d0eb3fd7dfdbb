import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';
import { convertRoute, createReadyRoute, createTrack, fetchRoute } from './support/routeFactory';

test('a new route starts from an existing track', async ({ page, createRider }) => {
  const rider = await createRider();
  await createTrack(rider, { name: 'Palm grove' });
  await openApp(page, rider);

  await getButton(page, 'New route').click();
  await getButton(page, /Palm grove/).click();

  await expect(page.getByRole('heading', { name: 'Palm grove' })).toBeVisible();
  await expect(getButton(page, 'Convert')).toBeVisible();
});

test('Route detail keeps its sheet open after a visit to the roadbook', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();
  await createReadyRoute(rider, { name: 'Palm grove' });
  await openApp(page, rider);
  await getButton(page, /Palm grove/).click();

  await getButton(page, 'Roadbook').click();
  await page.getByRole('heading', { name: 'Roadbook' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Convert')).toBeInViewport();
});

test('deleting a track keeps its route', async ({ page, createRider }) => {
  const rider = await createRider();
  await createReadyRoute(rider, { name: 'Palm grove' });
  await openApp(page, rider);
  await page.getByRole('tab', { name: 'Tracks' }).click();
  await getButton(page, /Palm grove/).click();

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getVisibleText(page, 'No tracks yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Routes' }).first().click();
  await expect(getButton(page, /Palm grove/)).toBeVisible();
});

test('the previous version of a route can be restored', async ({ page, createRider }) => {
  const rider = await createRider();
  const firstVersion = await createReadyRoute(rider, { name: 'Palm grove' });
  await convertRoute(rider, firstVersion.id);
  await openApp(page, rider);
  await getButton(page, /Palm grove/).click();

  await getButton(page, 'More').click();
  await getButton(page, 'Restore previous version').click();
  await getButton(page, 'Restore').click();

  await expect
    .poll(async () => (await fetchRoute(rider, firstVersion.id)).notes)
    .toEqual(firstVersion.notes);
});
