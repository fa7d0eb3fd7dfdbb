import { beforeEach, describe, expect, it } from 'vitest';
import { createImportedRoute } from '../../../test/importedRouteFactory';
import { createDraftRoute, createReadyRoute, fetchRoute } from '../../../test/routeFactory';
import {
  createPlaceShare,
  createPublisher,
  createShare,
  fetchShare,
  joinShare,
} from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { buildTrackPoints, createTrack } from '../../../test/trackFactory';

const server = setUpTestServer();
let owner: TestUser;
let rider: TestUser;

beforeEach(async () => {
  owner = await createPublisher(server);
  rider = await server.createUser();
});

async function fetchRidersCount(shareId: string) {
  return (await fetchShare(owner, shareId)).ridersCount;
}

describe('the copy', () => {
  async function copyReadyRoute() {
    const original = await createReadyRoute(server, owner);
    const share = await createShare(owner, { targetId: original.id });
    const { routeId } = await joinShare(rider, share.id);
    return { original, copy: await fetchRoute(rider, `${routeId}`) };
  }

  it('is an own track with sourceShareId', async () => {
    const share = await createShare(owner);

    const { trackId } = await joinShare(rider, share.id);

    const response = await rider.api.get(`/tracks/${trackId}`).expect(200);
    expect(response.body).toMatchObject({ ownerId: rider.id, sourceShareId: share.id });
  });

  it('has the points of a recording without their timestamps', async () => {
    const points = buildTrackPoints().map((point, index) => ({ ...point, t: 1.7e12 + index }));
    const share = await createShare(owner, { targetId: await createTrack(owner, { points }) });

    const { trackId } = await joinShare(rider, share.id);

    expect((await rider.api.get(`/tracks/${trackId}`)).body.points).toEqual(buildTrackPoints());
  });

  it('includes the roadbook of a ready route', async () => {
    const { original, copy } = await copyReadyRoute();

    expect(copy).toMatchObject({
      status: 'ready',
      geometry: original.geometry,
      segments: original.segments,
      notes: original.notes.map(({ id, ...note }) => note),
      waypoints: original.waypoints.map(({ id, ...waypoint }) => waypoint),
    });
  });

  it('contains no id of the original', async () => {
    const { original, copy } = await copyReadyRoute();

    const originalIds = [original, ...original.notes, ...original.waypoints].map(({ id }) => id);
    expect(originalIds.filter((id) => JSON.stringify(copy).includes(id))).toEqual([]);
  });

  it("is in the rider's change feed", async () => {
    const { copy } = await copyReadyRoute();

    const response = await rider.api.get('/sync/changes').expect(200);

    expect(response.body).toMatchObject({
      tracks: [{ id: copy.trackId }],
      routes: [{ id: copy.id }],
    });
  });

  it('of a roadbook-only route has no track', async () => {
    const share = await createShare(owner, { targetId: await createImportedRoute(owner) });

    const { routeId } = await joinShare(rider, share.id);

    expect(await fetchRoute(rider, `${routeId}`)).toMatchObject({
      trackId: null,
      roadbookOnly: true,
      noteCount: 2,
    });
  });

  it('is made once for two requests', async () => {
    const share = await createShare(owner, { capacity: 1 });

    const copies = await Promise.all([joinShare(rider, share.id), joinShare(rider, share.id)]);

    expect(copies[0]).toEqual(copies[1]);
  });
});

describe('taking a slot', () => {
  it('counts a rider who joins twice once', async () => {
    const share = await createShare(owner);

    await joinShare(rider, share.id);
    await joinShare(rider, share.id);

    expect(await fetchRidersCount(share.id)).toBe(1);
  });

  it('counts a rider who goes to a place', async () => {
    const share = await createPlaceShare(owner);

    await joinShare(rider, share.id);

    expect(await fetchShare(rider, share.id)).toMatchObject({ ridersCount: 1, hasJoined: true });
  });

  it('gives the last slot to exactly one of 50 concurrent riders', async () => {
    const share = await createShare(owner, { capacity: 2 });
    await joinShare(rider, share.id);
    const riders = await Promise.all(Array.from({ length: 50 }, () => server.createUser()));

    const responses = await Promise.all(
      riders.map(({ api }) => api.post(`/shares/${share.id}/join`))
    );

    const results = responses.map(
      ({ status, body }) => `${status} ${body.error?.code ?? 'joined'}`
    );
    expect(results.sort()).toEqual(['200 joined', ...Array(49).fill('409 share_full')]);
  });

  it('refuses the owner', async () => {
    const share = await createShare(owner);

    const response = await owner.api.post(`/shares/${share.id}/join`).expect(409);

    expect(response.body.error.code).toBe('own_share');
  });

  it('responds 404 for a private share', async () => {
    const share = await createShare(owner, { visibility: 'private' });

    await rider.api.post(`/shares/${share.id}/join`).expect(404);
  });

  it('ignores an uploaded track that names a private share', async () => {
    const share = await createShare(owner, { visibility: 'private' });

    await createTrack(rider, { sourceShareId: share.id });

    expect(await fetchRidersCount(share.id)).toBe(0);
  });
});

describe('deleting the copy', () => {
  async function createShareWithDeletedCopy() {
    const share = await createShare(owner, { capacity: 1 });
    const { trackId } = await joinShare(rider, share.id);
    await rider.api.delete(`/tracks/${trackId}`).expect(204);
    return { shareId: share.id, trackId };
  }

  it('frees the slot', async () => {
    const { shareId } = await createShareWithDeletedCopy();

    expect(await fetchRidersCount(shareId)).toBe(0);
  });

  it('takes a free slot again when a later edit restores the copy', async () => {
    const { shareId, trackId } = await createShareWithDeletedCopy();

    await rider.api.patch(`/tracks/${trackId}`).send({ name: 'Restored' }).expect(204);

    expect(await fetchRidersCount(shareId)).toBe(1);
  });

  it('takes no slot when the copy of a full share is restored', async () => {
    const { shareId, trackId } = await createShareWithDeletedCopy();
    await joinShare(await server.createUser(), shareId);

    await rider.api.patch(`/tracks/${trackId}`).send({ name: 'Restored' }).expect(204);

    expect(await fetchShare(rider, shareId)).toMatchObject({ ridersCount: 1, hasJoined: false });
  });
});

describe('deleting a part of the copy of a route', () => {
  async function createJoinedRouteShare() {
    const share = await createShare(owner, { targetId: (await createDraftRoute(owner)).id });
    return { shareId: share.id, ...(await joinShare(rider, share.id)) };
  }

  it('frees the slot when the route is deleted and the track stays', async () => {
    const { shareId, routeId } = await createJoinedRouteShare();

    await rider.api.delete(`/routes/${routeId}`).expect(204);

    expect(await fetchRidersCount(shareId)).toBe(0);
  });

  it('keeps the slot when the track is deleted and the route stays', async () => {
    const { shareId, trackId } = await createJoinedRouteShare();

    await rider.api.delete(`/tracks/${trackId}`).expect(204);

    expect(await fetchRidersCount(shareId)).toBe(1);
  });

  it('takes no slot when the remaining track is renamed', async () => {
    const { shareId, trackId, routeId } = await createJoinedRouteShare();
    await rider.api.delete(`/routes/${routeId}`).expect(204);

    await rider.api.patch(`/tracks/${trackId}`).send({ name: 'Renamed' }).expect(204);

    expect(await fetchRidersCount(shareId)).toBe(0);
  });
});

describe('leaving', () => {
  it('frees the slot of a place', async () => {
    const share = await createPlaceShare(owner);
    await joinShare(rider, share.id);

    await rider.api.post(`/shares/${share.id}/leave`).expect(204);

    expect(await fetchRidersCount(share.id)).toBe(0);
  });

  it('deletes the copy', async () => {
    const share = await createShare(owner, { targetId: (await createDraftRoute(owner)).id });
    const { trackId, routeId } = await joinShare(rider, share.id);

    await rider.api.post(`/shares/${share.id}/leave`).expect(204);

    await rider.api.get(`/tracks/${trackId}`).expect(404);
    await rider.api.get(`/routes/${routeId}`).expect(404);
  });

  it('keeps the copy of a share that has ended', async () => {
    const share = await createShare(owner);
    const { trackId } = await joinShare(rider, share.id);
    await owner.api.delete(`/shares/${share.id}`).expect(204);

    await rider.api.post(`/shares/${share.id}/leave`).expect(404);

    await rider.api.get(`/tracks/${trackId}`).expect(200);
  });
});
