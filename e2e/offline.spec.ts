import type { Page } from '@playwright/test';
import type { Route } from '@/shared/api/generated/schemas';
import { API_URL } from './support/addresses';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';
import { createGroup, createTrip } from './support/groupFactory';
import { rideDistance, updateSimulator } from './support/rideSimulator';
import { createDraftRoute, createReadyRoute, DEMO_POINTS } from './support/routeFactory';

/** A part of the demo ride keeps the pack small. */
const SHORT_TRACK = { name: 'Short ride', points: DEMO_POINTS.slice(0, DEMO_POINTS.length / 4) };
const RIDDEN_DISTANCE_M = 1200;

const disconnectApi = (page: Page) => page.route(`${API_URL}/**`, (route) => route.abort());
const getLoadedTiles = (page: Page) =>
  page.locator('.leaflet-tile-loaded').filter({ visible: true });

async function restartWithoutApi(page: Page) {
  await disconnectApi(page);
  await page.reload();
  await getButton(page, /^Offline\./).waitFor();
}

async function downloadPack(page: Page) {
  await getButton(page, /Short ride/).click();
  await getButton(page, 'Offline').click();
  await getButton(page, 'Download map').click();
  await getVisibleText(page, 'Downloaded').waitFor();
}

async function openTrip(page: Page) {
  await page.getByRole('tab', { name: 'Groups' }).click();
  await getButton(page, /^Spring cup/).click();
}

async function readCornerDistanceM(page: Page) {
  const panelText = await getVisibleText(page, /^Next corner/)
    .locator('..')
    .innerText();
  const [value, unit] = panelText.split(/\s/);
  return Number(value) * (unit === 'km' ? 1000 : 1);
}

/** Ends in off-road mode, which shows the map. */
async function expectWorkingNavigation(page: Page, route: Route) {
  await getButton(page, /Short ride/).click();
  await updateSimulator(page, { isMoving: false });
  await getButton(page, 'Navigate').click();
  await getButton(page, 'Ride menu').waitFor();

  await rideDistance(page, RIDDEN_DISTANCE_M);
  const nextNoteIndex = route.notes.findIndex(({ totalDistM }) => totalDistM > RIDDEN_DISTANCE_M);
  await expect(page.getByRole('radio', { name: /^Total/ })).toContainText('1.20');
  await expect(getButton(page, /^Note \d/).first()).toHaveAccessibleName(
    new RegExp(`^Note ${nextNoteIndex + 1}\\b`)
  );

  await getButton(page, 'Ride menu').click();
  await getButton(page, 'Off-road mode').click();
  const cornerDistanceM = await readCornerDistanceM(page);
  await rideDistance(page, 200);
  await expect.poll(() => readCornerDistanceM(page)).toBeLessThan(cornerDistanceM);
}

test('navigation works on a blank map after a restart without the API', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();
  const route = await createReadyRoute(rider, SHORT_TRACK);
  await openApp(page, rider);
  await getButton(page, /Short ride/).waitFor();

  await restartWithoutApi(page);

  await expectWorkingNavigation(page, route);
  await expect(getLoadedTiles(page)).toHaveCount(0);
});

test('navigation shows a downloaded map after a restart without the API', async ({
  page,
  createRider,
}) => {
  const rider = await createRider({ isPremium: true });
  const route = await createReadyRoute(rider, SHORT_TRACK);
  await openApp(page, rider);
  await downloadPack(page);

  await restartWithoutApi(page);

  await expectWorkingNavigation(page, route);
  await expect(getLoadedTiles(page).first()).toHaveJSProperty('naturalWidth', 256);
});

test("a participant navigates on a trip's downloaded map without the API", async ({
  page,
  createRider,
}) => {
  const organiser = await createRider();
  const participant = await createRider({ isPremium: true });
  const route = await createReadyRoute(organiser, SHORT_TRACK);
  const group = await createGroup(organiser, [participant]);
  const trip = await createTrip(organiser, group.id, route.id);
  await participant.api.post(`/trips/${trip.id}/join`);
  await openApp(page, participant);
  await openTrip(page);
  await getButton(page, /^Offline map/).click();
  await getButton(page, 'Download map').click();
  await getVisibleText(page, 'Ready to ride.').waitFor();

  await restartWithoutApi(page);
  await openTrip(page);
  await getButton(page, 'Navigate').click();
  await getButton(page, 'Ride menu').click();
  await getButton(page, 'Off-road mode').click();

  await expect(getLoadedTiles(page).first()).toHaveJSProperty('naturalWidth', 256);
});

test('changes made offline reach a second device', async ({ page, browser, createRider }) => {
  const rider = await createRider();
  await createDraftRoute(rider, SHORT_TRACK);
  await createDraftRoute(rider, { ...SHORT_TRACK, name: 'Old plan' });
  const secondPage = await browser.newPage();
  for (const device of [page, secondPage]) {
    await openApp(device, rider);
    await expect(getButton(device, /Short ride|Old plan/)).toHaveCount(2);
  }
  await disconnectApi(page);
  await getButton(page, /Old plan/).click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await getButton(page, /Short ride/).click();
  await getButton(page, 'More').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dune loop');
  await getButton(page, 'Save').click();
  await getButton(page, 'Convert').click();
  await getVisibleText(page, 'Waiting for a connection').waitFor();
  await restartWithoutApi(page);
  await getButton(page, /3 changes are waiting/).click();

  await page.unrouteAll();
  await getButton(page, 'Sync now').click();
  await getVisibleText(page, 'No changes are waiting').waitFor();
  await secondPage.reload();

  await expect(getButton(secondPage, /Dune loop/)).toContainText('Ready');
  await expect(getButton(secondPage, /Short ride|Old plan/)).toHaveCount(0);
  await secondPage.close();
});
