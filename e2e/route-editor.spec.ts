import type { Page } from '@playwright/test';
import { RoutePage } from '@/shared/api/generated/schemas';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { createReadyRoute, fetchRoute } from './support/routeFactory';

/** Pixels on the map of an empty editor, which opens at the simulated position in the demo region. */
const MAP_PIXELS = {
  tarmac: { x: 272, y: 302 },
  junction: { x: 350, y: 333 },
  track: { x: 296, y: 457 },
  zoneStart: { x: 250, y: 464 },
  zoneEnd: { x: 190, y: 473 },
  desert: { x: 140, y: 480 },
};

const pressMap = (page: Page, position: { x: number; y: number }) =>
  page.getByTestId('map').last().click({ position });
const selectTool = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
const getDistance = (page: Page) => page.getByLabel(/^Route length/);

async function openEmptyEditor(page: Page) {
  await getButton(page, 'New route').click();
  await getButton(page, /^Draw/).click();
  await expect(page.locator('.leaflet-tile[src*="/tiles/12/"]').first()).toBeAttached();
}

async function fetchOnlyRoute(rider: Rider) {
  const { items } = RoutePage.parse(await (await rider.api.get('/routes')).json());
  return fetchRoute(rider, items[0].id);
}

test('a drawn route has its waypoint and its speed zone in the roadbook', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();
  await openApp(page, rider);
  await openEmptyEditor(page);
  await getVisibleText(page, 'Shortest').click();
  await pressMap(page, MAP_PIXELS.tarmac);
  await pressMap(page, MAP_PIXELS.junction);
  await pressMap(page, MAP_PIXELS.track);
  await page.getByRole('switch', { name: 'Follow roads' }).click();
  await pressMap(page, MAP_PIXELS.desert);
  await expect(getButton(page, 'Save route')).toBeEnabled();

  await selectTool(page, 'Waypoints');
  await pressMap(page, MAP_PIXELS.junction);
  await page.getByLabel('Name').fill('Old well');
  await getButton(page, 'Add').click();
  await selectTool(page, 'Speed zones');
  await pressMap(page, MAP_PIXELS.zoneStart);
  await pressMap(page, MAP_PIXELS.zoneEnd);
  await page.getByLabel('Speed limit (km/h)').fill('30');
  await getButton(page, 'Add').click();

  await getButton(page, 'Save route').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dune loop');
  await getButton(page, 'Save').click();
  await getButton(page, 'Convert').click();

  await expect(getVisibleText(page, 'Your roadbook is ready')).toBeVisible();
  const { notes, segments } = await fetchOnlyRoute(rider);
  expect(segments.map(({ surface }) => surface)).toEqual(
    expect.arrayContaining(['paved', 'track', 'off_piste'])
  );
  expect(notes.flatMap(({ maneuvers }) => maneuvers)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ kind: 'waypoint', name: 'Old well' }),
      expect.objectContaining({ kind: 'speed_zone', limitKmh: 30 }),
    ])
  );
});

test('an unsaved draft survives a restart', async ({ page, createRider }) => {
  await openApp(page, await createRider());
  await openEmptyEditor(page);
  await pressMap(page, MAP_PIXELS.tarmac);
  await pressMap(page, MAP_PIXELS.junction);
  await expect(getButton(page, 'Save route')).toBeEnabled();
  const distanceText = await getDistance(page).innerText();

  await page.reload();
  await getButton(page, 'New route').click();
  await getButton(page, /^Draw/).click();
  await getButton(page, 'Continue').click();

  await expect(getDistance(page)).toHaveText(distanceText);
});

test('saving a trimmed ready route converts it again', async ({ page, createRider }) => {
  const rider = await createRider();
  const route = await createReadyRoute(rider, { name: 'Palm grove' });
  await openApp(page, rider);
  await getButton(page, /Palm grove/).click();
  await getButton(page, 'Edit').click();

  await getButton(page, 'Point 2').click();
  await getButton(page, 'End here').click();
  await getButton(page, 'Save route').click();

  await expect(page.getByRole('heading', { name: 'Palm grove' })).toBeVisible();
  await expect.poll(async () => (await fetchRoute(rider, route.id)).version).toBe(2);
  expect((await fetchRoute(rider, route.id)).distanceM).toBeLessThan(route.distanceM / 2);
});
