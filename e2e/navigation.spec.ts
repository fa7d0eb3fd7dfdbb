import { randomUUID } from 'node:crypto';
import { getPositionAtDistance, measurePath } from '@dustbook/core/geometry';
import type { Page } from '@playwright/test';
import type { SimulatorSettings } from '@dev/location/simulatorSettings';
import { RidePage } from '@/shared/api/generated/schemas';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { advanceTime, rideDistance, updateSimulator } from './support/rideSimulator';
import { convertRoute, createDraftRoute, createReadyRoute } from './support/routeFactory';

let rider: Rider;

test.beforeEach(async ({ createRider }) => {
  rider = await createRider();
});

/** Starts to navigate the rider's only route, standing at its start. */
async function startNavigation(page: Page, settings: Partial<SimulatorSettings> = {}) {
  await openApp(page, rider);
  await getButton(page, /Valley ride/).click();
  await updateSimulator(page, { isMoving: false, ...settings });
  await getButton(page, 'Navigate').click();
  await getButton(page, 'Ride menu').waitFor();
}

const getTotal = (page: Page) => page.getByRole('radio', { name: /^Total/ });
const getPartial = (page: Page) => page.getByRole('radio', { name: /^Partial/ });

test('corrections and a reset change the partial but not the total', async ({ page }) => {
  await createReadyRoute(rider);
  await startNavigation(page);
  await rideDistance(page, 1200);
  await expect(getPartial(page)).toContainText('1.20');

  await getButton(page, '+10 m').click();
  await getButton(page, '+10 m').click();
  await expect(getPartial(page)).toContainText('1.22');
  await getButton(page, 'Reset').click();

  await expect(getPartial(page)).toContainText('0.00');
  await expect(getTotal(page)).toContainText('1.20');
});

test('12 s at 80 m from the route vibrates and shows the off-track indicator', async ({ page }) => {
  await createReadyRoute(rider);
  await page.addInitScript(() => {
    navigator.vibrate = () => document.body.toggleAttribute('data-has-vibrated', true);
  });
  await startNavigation(page, { offsetM: 80 });

  await advanceTime(page, 12);

  await expect(getVisibleText(page, /Off track · 80 m/)).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-has-vibrated');
});

test('45 km/h in a zone of 30 km/h shows the speed-zone alert', async ({ page }) => {
  const { id, geometry } = await createDraftRoute(rider);
  const path = measurePath(geometry);
  await rider.api.put(`/routes/${id}/speed-zones/${randomUUID()}`, {
    data: {
      startDistM: 500,
      endDistM: 2000,
      limitKmh: 30,
      start: getPositionAtDistance(path, 500),
      end: getPositionAtDistance(path, 2000),
    },
  });
  await convertRoute(rider, id);
  await startNavigation(page, { isMoving: true, speedKmh: 45 });

  await advanceTime(page, 60);

  await expect(getVisibleText(page, 'Slow down · speed zone')).toBeVisible();
});

test('a whole ride without a connection is saved, and scored again by the server', async ({
  page,
  context,
}) => {
  const { distanceM } = await createReadyRoute(rider);
  await startNavigation(page);
  await context.setOffline(true);
  await rideDistance(page, distanceM);

  await getButton(page, /Finish reached/).click();
  await getButton(page, 'End ride').click();
  await expect(page.getByRole('img', { name: 'Score 100 of 100' })).toBeVisible();
  await getButton(page, 'Save ride').click();
  await expect(getButton(page, 'Navigate')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(async () => RidePage.parse(await (await rider.api.get('/rides')).json()).items)
    .toMatchObject([{ routeName: 'Valley ride', score: 100, scoredBy: 'server' }]);
});

test('a ride resumes after a restart with its counters and waypoints', async ({ page }) => {
  await createReadyRoute(rider);
  await startNavigation(page);
  await rideDistance(page, 7000);
  await getButton(page, 'Reset').click();
  await rideDistance(page, 100);
  await expect(getPartial(page)).toContainText('0.10');
  const total = await getTotal(page).textContent();
  const waypointCount = await getVisibleText(page, /^WP [1-9]/).innerText();

  await page.reload();
  await getButton(page, 'Resume').waitFor();
  await updateSimulator(page, { isMoving: false });
  await getButton(page, 'Resume').click();

  await expect(getPartial(page)).toContainText('0.10');
  expect(await getTotal(page).textContent()).toBe(total);
  await expect(getVisibleText(page, waypointCount)).toBeVisible();
});

test('a newly assigned remote button switches the mode under touch lock', async ({ page }) => {
  await createReadyRoute(rider);
  await startNavigation(page);
  await getButton(page, 'Ride menu').click();
  await getButton(page, 'Handlebar remote').click();
  await getButton(page, /^Switch mode/).click();
  await page.keyboard.press('KeyM');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back to the ride').click();
  await getButton(page, 'Lock the screen').click();

  await page.keyboard.press('KeyM');

  await expect(getVisibleText(page, /^Next corner/)).toBeVisible();
});
