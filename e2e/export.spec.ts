import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { API_URL } from './support/addresses';
import { listStoredFiles, pickImportFile } from './support/files';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { createReadyRoute } from './support/routeFactory';

async function openReadyRoute(page: Page, rider: Rider, name = 'Valley ride') {
  const route = await createReadyRoute(rider, { name });
  await openApp(page, rider);
  await page.getByRole('button', { name }).click();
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
  return { name: download.suggestedFilename(), path, text: await readFile(path, 'utf8') };
}

test('export is locked for a free rider', async ({ page, createRider }) => {
  await openReadyRoute(page, await createRider());

  await getButton(page, 'Export, Premium only').click();

  await expect(page.getByRole('heading', { name: 'Dustbook Premium' })).toBeVisible();
});

test('a name with markup stays text in the GPX and its file name', async ({
  page,
  createRider,
}) => {
  await openReadyRoute(page, await createRider({ isPremium: true }), 'Day 1/2 <Erg>');

  const file = await exportFile(page, 'GPX');

  expect(file.name).toBe('Day 1_2 _Erg_.gpx');
  expect(file.text).toContain('<name>Day 1/2 &lt;Erg&gt;</name>');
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

async function openStoredFiles(page: Page, rider: Rider) {
  await rider.api.post('/files', {
    params: { id: randomUUID(), name: 'Stage.gpx', kind: 'gpx' },
    data: Buffer.from('<gpx/>'),
  });
  await openApp(page, rider);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /Stored files/).click();
}

test('a stored file can be downloaded', async ({ page, createRider }) => {
  await openStoredFiles(page, await createRider());

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Stage\.gpx/).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe('<gpx/>');
});

test('a stored file can be deleted', async ({ page, createRider }) => {
  await openStoredFiles(page, await createRider());

  await getButton(page, 'Delete Stage.gpx').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getVisibleText(page, 'No files yet')).toBeVisible();
});
