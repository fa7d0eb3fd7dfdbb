import { beforeEach, describe, expect, it } from 'vitest';
import { createDraftRoute } from '../../../test/routeFactory';
import {
  createPlaceShare,
  createPublisher,
  createShare,
  joinShare,
  postShare,
} from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { createTrack } from '../../../test/trackFactory';

const server = setUpTestServer();
let owner: TestUser;
let rider: TestUser;

beforeEach(async () => {
  owner = await createPublisher(server);
  rider = await server.createUser();
});

describe('POST /shares', () => {
  it('publishes a track of an owner with two other tracks', async () => {
    const targetId = await createTrack(owner, { name: 'Old mine road' });

    const share = await createShare(owner, { targetId, capacity: 20 });

    expect(share).toMatchObject({
      kind: 'track',
      targetId,
      ownerId: owner.id,
      visibility: 'public',
      groupId: null,
      capacity: 20,
      ridersCount: 0,
      name: 'Old mine road',
      distanceM: expect.closeTo(1000),
    });
  });

  it('refuses a public track of an owner with one other track', async () => {
    await createTrack(rider);

    const response = await postShare(rider, { targetId: await createTrack(rider) }).expect(409);

    expect(response.body.error).toMatchObject({
      code: 'not_enough_tracks',
      details: { missingTrackCount: 1 },
    });
  });

  it('does not count a deleted track as another track', async () => {
    await createTrack(rider);
    await rider.api.delete(`/tracks/${await createTrack(rider)}`).expect(204);

    await postShare(rider, { targetId: await createTrack(rider) }).expect(409);
  });

  it('does not count a copy as another track', async () => {
    await createTrack(rider);
    await joinShare(rider, (await createShare(owner)).id);

    await postShare(rider, { targetId: await createTrack(rider) }).expect(409);
  });

  it('publishes a place of an owner without tracks', async () => {
    const share = await createPlaceShare(rider, { lat: 31, lon: -4, note: 'Shade' });

    expect(share).toMatchObject({ kind: 'place', position: { lat: 31, lon: -4 }, note: 'Shade' });
  });

  it.each(['trackId', 'routeId'] as const)('refuses the %s of a copy', async (field) => {
    const route = await createDraftRoute(owner);
    const copy = await joinShare(rider, (await createShare(owner, { targetId: route.id })).id);

    const response = await postShare(rider, {
      targetId: `${copy[field]}`,
      visibility: 'private',
    }).expect(409);

    expect(response.body.error.code).toBe('copy_not_shareable');
  });

  it('refuses a second share of a target with the same audience', async () => {
    const { id, targetId } = await createShare(owner);

    const response = await postShare(owner, { targetId }).expect(409);

    expect(response.body.error).toMatchObject({ code: 'already_shared', details: { shareId: id } });
  });

  it("responds 404 for another user's track", async () => {
    await postShare(owner, { targetId: await createTrack(rider) }).expect(404);
  });

  it.each([{ capacity: 0 }, { capacity: 501 }, { visibility: 'group' as const }])(
    'refuses %o',
    async (input) => {
      await postShare(owner, { targetId: await createTrack(owner), ...input }).expect(400);
    }
  );
});

describe('GET /shares', () => {
  it.each(['id', 'trackId'] as const)(
    "finds the share of a route by the route's %s",
    async (field) => {
      const route = await createDraftRoute(owner);
      const share = await createShare(owner, { targetId: route.id });
      await createShare(owner);

      const response = await owner.api.get('/shares').query({ targetId: route[field] }).expect(200);

      expect(response.body.items).toEqual([share]);
    }
  );

  it("omits other users' shares", async () => {
    await createShare(owner);

    expect((await rider.api.get('/shares')).body.items).toEqual([]);
  });
});

describe('PATCH /shares/{id}', () => {
  it('applies the publishing rule to a change to public', async () => {
    const share = await createShare(rider, { visibility: 'private' });

    const response = await rider.api
      .patch(`/shares/${share.id}`)
      .send({ visibility: 'public' })
      .expect(409);

    expect(response.body.error.code).toBe('not_enough_tracks');
  });

  it('hides a share that is changed to private', async () => {
    const share = await createShare(owner);

    await owner.api.patch(`/shares/${share.id}`).send({ visibility: 'private' }).expect(200);

    await rider.api.get(`/shares/${share.id}`).expect(404);
  });

  it('keeps the trim when the capacity changes', async () => {
    const share = await createShare(owner, { trim: { startM: 300, endM: 0 } });

    const response = await owner.api.patch(`/shares/${share.id}`).send({ capacity: 3 });

    expect(response.body).toEqual({ ...share, capacity: 3 });
  });

  it('refuses a capacity below the rider count', async () => {
    const share = await createShare(owner);
    await joinShare(rider, share.id);
    await joinShare(await server.createUser(), share.id);

    const response = await owner.api.patch(`/shares/${share.id}`).send({ capacity: 1 }).expect(409);

    expect(response.body.error.code).toBe('capacity_below_riders');
  });
});

describe('DELETE /shares/{id}', () => {
  it('ends the share', async () => {
    const share = await createShare(owner);

    await owner.api.delete(`/shares/${share.id}`).expect(204);

    await rider.api.get(`/shares/${share.id}`).expect(404);
  });
});
