import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { API_URL } from './support/addresses';
import { listStoredFiles, pickImportFile, SAMPLE_FILE_PATH } from './support/files';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { createReadyRoute } from './support/routeFactory';

async function openReadyRoute(page: Page, rider: Rider) {
  const route = await createReadyRoute(rider);
  await openApp(page, rider);
  await page.getByRole('button', { name: route.name }).click();
  return route;
}

async function startExport(page: Page, format: string) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: new RegExp(`^${format},`) }).click();
  await getButton(page, `Export ${format}`).click();
}

/** The browser's stand-in for the share sheet is a download. */
async function exportFile(page: Page, format: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), startExport(page, format)]);
  const path = await download.path();
  return { path, text: await readFile(path, 'utf8') };
}

test('export is locked for a free rider', async ({ page, createRider }) => {
  await openReadyRoute(page, await createRider());

  await getButton(page, 'Export, Premium only').click();

  await expect(page.getByRole('heading', { name: 'Dustbook Premium' })).toBeVisible();
});

test('a GPX export waits for a queued edit', async ({ page, createRider }) => {
  const { id } = await openReadyRoute(page, await createRider({ isPremium: true }));
  await page.route(
    (url) => url.pathname.includes(id) && url.searchParams.has('editId'),
    (route) => route.abort()
  );
  await getButton(page, 'More').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dune loop');
  await getButton(page, 'Save').click();
  await startExport(page, 'GPX');
  await expect(getVisibleText(page, 'No connection.')).toBeVisible();
  await page.unrouteAll();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export GPX').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('<name>Dune loop</name>');
});

test('an OpenRally export imports as a ready route', async ({ page, createRider }) => {
  await openReadyRoute(page, await createRider({ isPremium: true }));
  const file = await exportFile(page, 'OpenRally');
  await getButton(page, 'Back').click();

  await pickImportFile(page, file.path);
  await getButton(page, 'Save roadbook').click();

  await getButton(page, 'Roadbook').click();
  await expect(page.getByLabel(/^Note 1, at 0\.00\skm, Start/)).toBeVisible();
});

test('a PDF is made offline and uploaded later', async ({ page, createRider }) => {
  const rider = await createRider({ isPremium: true });
  await openReadyRoute(page, rider);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  const file = await exportFile(page, 'PDF');

  expect(file.text.slice(0, 5)).toBe('%PDF-');
  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => listStoredFiles(rider))
    .toMatchObject([{ name: 'Valley ride.pdf', kind: 'pdf' }]);
});

async function openStoredFiles(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /Stored files/).click();
}

test('the original of an import can be downloaded unchanged', async ({ page, createRider }) => {
  const rider = await createRider();
  await openApp(page, rider);
  await pickImportFile(page, SAMPLE_FILE_PATH);
  await getButton(page, 'Save track').click();
  await expect.poll(() => listStoredFiles(rider)).toHaveLength(1);
  await getButton(page, 'Back').click();
  await openStoredFiles(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Tamrout.*\.gpx/).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe(
    await readFile(SAMPLE_FILE_PATH, 'utf8')
  );
});

test('a stored file can be deleted', async ({ page, createRider }) => {
  const rider = await createRider();
  await rider.api.post('/files', {
    params: { id: randomUUID(), name: 'Stage.gpx', kind: 'gpx' },
    data: Buffer.from('<gpx/>'),
  });
  await openApp(page, rider);
  await openStoredFiles(page);

  await getButton(page, 'Delete Stage.gpx').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getVisibleText(page, 'No files yet')).toBeVisible();
});
