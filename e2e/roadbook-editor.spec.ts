import type { Page } from '@playwright/test';
import { expect, getButton, openApp, test, type Rider } from './support/fixtures';
import { convertRoute, createReadyRoute, fetchRoute } from './support/routeFactory';

const NOTE_TEXT = 'Mind the ditch';

function getRow(page: Page, noteNumber: number) {
  return getButton(page, new RegExp(`^Note ${noteNumber},`));
}

async function openRoadbook(page: Page) {
  await getButton(page, /Valley ride/).click();
  await getButton(page, 'Roadbook').click();
}

async function editNoteText(page: Page, noteNumber: number) {
  await getRow(page, noteNumber).click();
  await page.getByRole('textbox', { name: 'Note text' }).fill(NOTE_TEXT);
  await getButton(page, 'Save').click();
}

function pollNote(rider: Rider, routeId: string, noteNumber: number) {
  return expect.poll(async () => (await fetchRoute(rider, routeId)).notes[noteNumber - 1]);
}

test('a free rider who taps a note gets the upgrade prompt', async ({ page, createRider }) => {
  const rider = await createRider();
  const route = await createReadyRoute(rider);
  await openApp(page, rider);
  await openRoadbook(page);

  await getRow(page, 2).click();

  await expect(page.getByRole('heading', { name: 'Dustbook Premium' })).toBeVisible();
  expect((await fetchRoute(rider, route.id)).notes).toEqual(route.notes);
});

test('an edited text is marked and persists after a restart', async ({ page, createRider }) => {
  const rider = await createRider({ isPremium: true });
  const route = await createReadyRoute(rider);
  await openApp(page, rider);
  await openRoadbook(page);

  await editNoteText(page, 2);
  await pollNote(rider, route.id, 2).toMatchObject({ text: NOTE_TEXT, edited: true });
  await page.goto('/');
  await openRoadbook(page);

  await expect(getRow(page, 2)).toContainText(NOTE_TEXT);
  await expect(getRow(page, 2)).toContainText('Edited');
});

test('an offline edit survives a conversion', async ({ page, context, createRider }) => {
  const rider = await createRider({ isPremium: true });
  const route = await createReadyRoute(rider);
  await openApp(page, rider);
  await openRoadbook(page);
  await context.setOffline(true);
  await editNoteText(page, 2);
  await expect(getRow(page, 2)).toContainText(NOTE_TEXT);

  await convertRoute(rider, route.id);
  await context.setOffline(false);

  await pollNote(rider, route.id, 2).toMatchObject({ text: NOTE_TEXT });
  expect(await fetchRoute(rider, route.id)).toMatchObject({
    version: 2,
    noteCount: route.noteCount,
  });
});

test('a tap on the dial turns the note', async ({ page, createRider }) => {
  const rider = await createRider({ isPremium: true });
  const route = await createReadyRoute(rider);
  await openApp(page, rider);
  await openRoadbook(page);
  await getRow(page, 2).click();

  await page.getByRole('radio', { name: 'Turn' }).click();
  await page.getByRole('slider', { name: 'Turn angle' }).click({ position: { x: 10, y: 88 } });
  await getButton(page, 'Save').click();

  await pollNote(rider, route.id, 2).toMatchObject({ turnAngleDeg: -90, tulip: null });
});
