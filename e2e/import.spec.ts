import { readFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pickImportFile, SAMPLE_FILE_PATH } from './support/files';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';
import { createReadyRoute, fetchRoute } from './support/routeFactory';

function createFile(bytes: Buffer) {
  const path = test.info().outputPath('ride.gpx');
  writeFileSync(path, bytes);
  return path;
}

function formatGpx(positions: number[][]) {
  const points = positions.map(([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`);
  return Buffer.from(`<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
}

async function saveAndConvert(page: Page) {
  await getButton(page, 'Save track').click();
  await getButton(page, 'Convert').click();
  await getButton(page, 'View route').click();
}

test('a new rider sees the empty list with Import and New route', async ({ page, createRider }) => {
  await openApp(page, await createRider());

  await expect(getVisibleText(page, 'No routes yet – import or draw one')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
  await expect(getButton(page, 'New route')).toBeVisible();
});

test('a 1,000-point file converts to segments and a roadbook', async ({ page, createRider }) => {
  await openApp(page, await createRider());
  await pickImportFile(page, SAMPLE_FILE_PATH);
  await expect(getVisibleText(page, /^1,000$/)).toBeVisible();

  await saveAndConvert(page);

  await expect(getVisibleText(page, /^Ready$/)).toBeVisible();
  await expect(getVisibleText(page, /Tarmac\s[\d.]+\skm/)).toBeVisible();
  await expect(getVisibleText(page, /Track\s[\d.]+\skm/)).toBeVisible();
  await getButton(page, 'Roadbook').click();
  await expect(page.getByLabel(/^Note 2, at/)).toBeVisible();
});

test('a track without road data converts from its geometry', async ({ page, createRider }) => {
  await openApp(page, await createRider());
  await pickImportFile(
    page,
    createFile(
      formatGpx([
        [20, 10],
        [20.01, 10],
        [20.01, 10.01],
      ])
    )
  );

  await saveAndConvert(page);

  await expect(getVisibleText(page, /No\sroad\sdata\s2\.2\skm/)).toBeVisible();
  await getButton(page, 'Roadbook').click();
  await expect(page.getByLabel(/^Note 2, at 1\.1\d\skm, Right/)).toBeVisible();
});

const REFUSED_FILES = [
  {
    title: 'a corrupt file',
    createBytes: () => readFileSync(SAMPLE_FILE_PATH).subarray(0, 5000),
    expectedHeading: 'Could not read file',
    expectedCause: 'The end of the file is missing.',
  },
  {
    title: 'a file over 50,000 points',
    createBytes: () =>
      formatGpx(Array.from({ length: 50_001 }, (_, index) => [20 + index / 100_000, 10])),
    expectedHeading: 'Too many points',
    expectedCause: 'A file can have up to 50,000 points.',
  },
];

for (const { title, createBytes, expectedHeading, expectedCause } of REFUSED_FILES) {
  test(`${title} is refused, and no track is created`, async ({ page, createRider }) => {
    await openApp(page, await createRider());

    await pickImportFile(page, createFile(createBytes()));

    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await expect(getVisibleText(page, expectedCause)).toBeVisible();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Tracks' }).click();
    await expect(getVisibleText(page, 'No tracks yet')).toBeVisible();
  });
}

test('a failed update keeps the previous route navigable', async ({ page, createRider }) => {
  const rider = await createRider();
  const { id, version, notes } = await createReadyRoute(rider);
  await rider.api.post(`/dev/routes/${id}/conversion-fault`);
  await openApp(page, rider);
  await getButton(page, /Valley ride/).click();

  await getButton(page, 'Convert').click();
  await getButton(page.getByRole('dialog'), 'Convert').click();

  await expect(page.getByRole('heading', { name: 'Conversion failed' })).toBeVisible();
  expect(await fetchRoute(rider, id)).toMatchObject({ status: 'ready', version, notes });
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'You can still ride the previous version.')).toBeVisible();
  await expect(getButton(page, 'Navigate')).toBeEnabled();
});
