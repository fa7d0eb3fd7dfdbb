import { randomUUID } from 'node:crypto';
import { measureDistanceM } from '@dustbook/core/geometry';
import type { Page } from '@playwright/test';
import {
  OwnShare,
  OwnSharePage,
  ShareDetail,
  type ShareInput,
} from '@/shared/api/generated/schemas';
import { expect, getButton, getVisibleText, openApp, test, type Rider } from './support/fixtures';
import { createReadyRoute, createTrack, DEMO_POINTS } from './support/routeFactory';

/** All tests see the same public shares, so each one searches for a name of its own. */
function createUniqueName() {
  return `Piste ${randomUUID().slice(0, 8)}`;
}

async function publishShare({ api }: Rider, fields: Partial<ShareInput>) {
  const data = { kind: 'track', visibility: 'public', capacity: 2, ...fields };
  return OwnShare.parse(await (await api.post('/shares', { data })).json());
}

async function createOtherTracks(owner: Rider) {
  await Promise.all([createTrack(owner), createTrack(owner)]);
}

async function publishTrack(owner: Rider) {
  await createOtherTracks(owner);
  return publishShare(owner, { targetId: await createTrack(owner, { name: createUniqueName() }) });
}

async function publishRoute(owner: Rider) {
  await createOtherTracks(owner);
  const route = await createReadyRoute(owner, { name: createUniqueName() });
  return publishShare(owner, { targetId: route.id });
}

async function publishPlace(owner: Rider, name = createUniqueName(), lat = 45) {
  const targetId = randomUUID();
  await owner.api.put(`/places/${targetId}`, { data: { name, note: '', lat, lon: 6 } });
  return publishShare(owner, { kind: 'place', targetId });
}

async function fetchOwnShares({ api }: Rider) {
  return OwnSharePage.parse(await (await api.get('/shares')).json()).items;
}

async function searchExplore(page: Page, rider: Rider, text: string) {
  await openApp(page, rider);
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(getVisibleText(page, /\d riders?$/).first()).toBeVisible();
  const searchResponse = page.waitForResponse(/\/explore\?.*q=/);
  await page.getByRole('searchbox').fill(text);
  await searchResponse;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function openShare(page: Page, rider: Rider, { name }: OwnShare) {
  await searchExplore(page, rider, name);
  await getButton(page, new RegExp(name)).click();
}

async function publishTrackInApp(page: Page, owner: Rider) {
  await createTrack(owner, { name: 'Palm grove' });
  await openApp(page, owner);
  await page.getByRole('tab', { name: 'Explore' }).click();
  await getButton(page, 'Share a track or place').click();
  await getButton(page.getByRole('dialog'), /Palm grove/).click();
  await getButton(page, 'Publish').click();
}

test('a full share shows Full and disables Use track', async ({ page, createRider }) => {
  const share = await publishTrack(await createRider());
  for (const rider of [await createRider(), await createRider()]) {
    await rider.api.post(`/shares/${share.id}/join`);
  }

  await searchExplore(page, await createRider(), share.name);

  await expect(getVisibleText(page, '2 of 2 riders')).toBeVisible();
  await expect(getVisibleText(page, /^Full$/)).toBeVisible();
  await expect(getButton(page, 'Use track')).toBeDisabled();
});

test('publishing requires two other tracks', async ({ page, createRider }) => {
  const owner = await createRider();
  await createTrack(owner);

  await publishTrackInApp(page, owner);

  await expect(getVisibleText(page, 'Add more tracks before publishing')).toBeInViewport();
  expect(await fetchOwnShares(owner)).toEqual([]);
});

test('publishing hides 500 m around the start by default', async ({ page, createRider }) => {
  const owner = await createRider();
  await createOtherTracks(owner);

  await publishTrackInApp(page, owner);

  await expect(getVisibleText(page, 'Published in Explore')).toBeVisible();
  const [{ id }] = await fetchOwnShares(owner);
  const { geometry } = ShareDetail.parse(await (await owner.api.get(`/shares/${id}`)).json());
  expect(measureDistanceM(DEMO_POINTS[0], geometry[0])).toBeCloseTo(500, -2);
});

test('Use track opens a copy that is ready to navigate', async ({ page, createRider }) => {
  const share = await publishRoute(await createRider());
  await searchExplore(page, await createRider(), share.name);

  await getButton(page, 'Use track').click();

  await expect(page.getByRole('heading', { name: share.name })).toBeVisible();
  await expect(getButton(page, 'Navigate')).toBeEnabled();
});

test('leaving a share frees the slot', async ({ page, createRider }) => {
  const share = await publishTrack(await createRider());
  const rider = await createRider();
  await rider.api.post(`/shares/${share.id}/join`);
  await openShare(page, rider, share);

  await getButton(page, 'Leave').click();
  await getButton(page.getByRole('dialog'), 'Leave').click();

  await expect(getVisibleText(page, '0 of 2 riders')).toBeVisible();
});

test('a place that is created on the map can be published', async ({ page, createRider }) => {
  const owner = await createRider();
  await openApp(page, owner);

  await page.getByRole('tab', { name: 'Places' }).click();
  await getButton(page, 'Add a place').click();
  await page.getByTestId('map').click({ position: { x: 200, y: 200 } });
  await page.getByLabel('Name').fill('Spring');
  await getButton(page, 'Save place').click();
  await getButton(page, 'Share').click();
  await page.getByLabel('Maximum riders').fill('6');
  await getButton(page, 'Publish').click();

  await expect
    .poll(() => fetchOwnShares(owner))
    .toMatchObject([{ name: 'Spring', visibility: 'public', capacity: 6 }]);
});

test('a place can be joined from the map view', async ({ page, createRider }) => {
  const share = await publishPlace(await createRider());
  await searchExplore(page, await createRider(), share.name);

  await getButton(page, 'Show map').click();
  await page.getByLabel(share.name).click();
  await getButton(page, 'View place').click();
  await getButton(page, 'I’m going').click();

  await expect(getVisibleText(page, '1 of 2 riders')).toBeVisible();
});

test('scrolling to the end loads the next page', async ({ page, createRider }) => {
  const owner = await createRider();
  const name = createUniqueName();
  await publishPlace(owner, `${name} farthest`, 60);
  await Promise.all(Array.from({ length: 20 }, () => publishPlace(owner, name)));
  await searchExplore(page, owner, name);

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await getVisibleText(page, `${name} farthest`).count()).toBe(1);
  }).toPass();
});

test('the owner can change the capacity', async ({ page, createRider }) => {
  const owner = await createRider();
  await openShare(page, owner, await publishPlace(owner));

  await getButton(page, 'Change sharing').click();
  await getButton(page, 'More riders').click();
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, '0 of 3 riders')).toBeVisible();
});

test('the owner can end a share', async ({ page, createRider }) => {
  const owner = await createRider();
  await openShare(page, owner, await publishPlace(owner));

  await getButton(page, 'Change sharing').click();
  await getButton(page, 'Stop sharing').click();
  await getButton(page.getByRole('dialog', { name: 'Stop sharing?' }), 'Stop sharing').click();

  await expect(getVisibleText(page, 'No longer shared')).toBeVisible();
});

test('a share can be reported', async ({ page, createRider }) => {
  await openShare(page, await createRider(), await publishPlace(await createRider()));

  await getButton(page, 'Report this place').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, 'Report sent')).toBeVisible();
});

test("blocking a rider hides the rider's shares", async ({ page, createRider }) => {
  const share = await publishPlace(await createRider({ displayName: 'Ingrid' }));
  await openShare(page, await createRider(), share);

  await getButton(page, 'Block Ingrid').click();
  await getButton(page.getByRole('dialog'), 'Block').click();

  await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
});
