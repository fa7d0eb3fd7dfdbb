import type { Page } from '@playwright/test';
import { API_URL } from './support/addresses';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { createGroup, createTrip, fetchGroup, uploadTripRide } from './support/groupFactory';
import { rideDistance, updateSimulator } from './support/rideSimulator';
import { createReadyRoute } from './support/routeFactory';

let organiser: Rider;
let member: Rider;

test.beforeEach(async ({ createRider }) => {
  organiser = await createRider({ displayName: 'Amina' });
  member = await createRider({ displayName: 'Bruno' });
});

async function openGroupsTab(page: Page, rider: Rider) {
  await openApp(page, rider);
  await page.getByRole('tab', { name: 'Groups' }).click();
}

async function openGroup(page: Page, rider: Rider) {
  await openGroupsTab(page, rider);
  await getButton(page, /^Valley riders/).click();
}

async function createGroupWithTrip(members: Rider[] = []) {
  const route = await createReadyRoute(organiser);
  const group = await createGroup(organiser, members);
  return { route, group, trip: await createTrip(organiser, group.id, route.id) };
}

test('two riders join, ride and are ranked by the score formula', async ({ page }) => {
  const { route, group, trip } = await createGroupWithTrip();
  await uploadTripRide(organiser, trip.id, route, route.waypoints[1].distM + 100);
  const expectedScore = Math.round((100 * 2) / route.waypoints.length);
  await openGroupsTab(page, member);
  await getButton(page, 'Join group').click();
  await page.getByLabel('Invite code').fill(group.inviteCode.toLowerCase());
  await getButton(page, 'Join').click();
  await getButton(page, /^Spring cup/).click();
  await getButton(page, 'Join trip').click();

  await updateSimulator(page, { isMoving: false });
  await getButton(page, 'Navigate').click();
  await getButton(page, 'Ride menu').waitFor();
  await rideDistance(page, route.distanceM);
  await getButton(page, /Finish reached/).click();
  await getButton(page, 'End ride').click();
  await getButton(page, 'Save ride').click();

  await expect(page.getByLabel('Rank 1, You, 100 points')).toBeVisible();
  await expect(page.getByLabel(`Rank 2, Amina, ${expectedScore} points`)).toBeVisible();
  await expect(page.getByLabel('Bruno reached waypoint 3')).toBeVisible();
  await expect(page.getByLabel('Amina missed waypoint 3')).toBeVisible();
});

test('an invite link survives sign-in and asks before it joins', async ({ page }) => {
  const group = await createGroup(organiser);
  await page.goto(`/join?inviteCode=${group.inviteCode}`);

  await getButton(page, 'Sign in').click();
  await getButton(page, /^New rider/).click();

  await expect(getVisibleText(page, 'You’re invited to a group')).toBeVisible();
  expect((await fetchGroup(organiser, group.id)).members).toHaveLength(1);
  await getButton(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Valley riders' })).toBeVisible();
});

test('a new group leads to its invite link', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openGroupsTab(page, organiser);

  await getButton(page, 'New group').click();
  await page.getByLabel('Name').fill('Dune club');
  await getButton(page, 'Create').click();
  await getButton(page, 'Copy link').click();

  const inviteCode = await getVisibleText(page, /^[A-Z2-9]{6}$/).innerText();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/join?inviteCode=${inviteCode}`);
});

test('the organiser plans a trip and changes its date', async ({ page }) => {
  await createReadyRoute(organiser, { name: 'Palm grove' });
  await createGroup(organiser);
  await openGroup(page, organiser);

  await getButton(page, 'New trip').click();
  await getButton(page, 'Choose a route').click();
  await page.getByRole('radio', { name: 'Palm grove' }).click();
  await getButton(page, 'Create trip').click();
  await getButton(page, 'Edit trip').click();
  await page.getByLabel('Date').fill('2099-04-17');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '17 April 2099, 09:00 · Valley riders')).toBeVisible();
});

test('a joined trip can be navigated after a restart without a connection', async ({ page }) => {
  await createGroupWithTrip();
  await openGroupsTab(page, organiser);
  await getButton(page, /^Spring cup/).click();
  await getVisibleText(page, 'Ready to navigate without signal').waitFor();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await getButton(page, /^Spring cup/).click();
  await getButton(page, 'Navigate').click();

  await expect(getButton(page, 'Ride menu')).toBeVisible();
});

test('the organiser removes a member', async ({ page }) => {
  await createGroup(organiser, [member]);
  await openGroup(page, organiser);
  await page.getByRole('tab', { name: 'Riders' }).click();

  await getButton(page, 'Manage Bruno').click();
  await getButton(page, 'Remove from group').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(page, /^1 member$/)).toBeVisible();
});

test('an organiser who hands over and leaves loses the group and its trips', async ({ page }) => {
  await createGroupWithTrip([member]);
  await openGroup(page, organiser);
  await page.getByRole('tab', { name: 'Riders' }).click();
  await getButton(page, 'Manage Bruno').click();
  await getButton(page, 'Make organiser').click();
  await getButton(page, 'Hand over').click();

  await getButton(page, 'More').click();
  await getButton(page, 'Leave group').click();
  await getButton(page, 'Leave').click();

  await expect(getVisibleText(page, 'Ride with your friends')).toBeVisible();
  await expect(getVisibleText(page, 'Spring cup')).toHaveCount(0);
});
