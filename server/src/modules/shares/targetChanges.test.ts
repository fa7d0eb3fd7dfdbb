import { beforeEach, describe, expect, it } from 'vitest';
import { buildPlaceInput } from '../../../test/placeFactory';
import { createReadyRoute } from '../../../test/routeFactory';
import { createImportedRoute } from '../../../test/importedRouteFactory';
import {
  createPlaceShare,
  createPublisher,
  createShare,
  fetchShare,
} from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { buildTrackInput, buildTrackPoints } from '../../../test/trackFactory';

const server = setUpTestServer();
let owner: TestUser;
let rider: TestUser;

beforeEach(async () => {
  owner = await createPublisher(server);
  rider = await server.createUser();
});

describe('editing the target', () => {
  async function createShareOfExtendedTrack() {
    const share = await createShare(owner);
    const track = buildTrackInput({ points: buildTrackPoints({ pointCount: 41 }) });
    await owner.api.put(`/tracks/${share.targetId}`).send(track).expect(204);
    return share;
  }

  it('renames the share with its track', async () => {
    const share = await createShare(owner);

    await owner.api.patch(`/tracks/${share.targetId}`).send({ name: 'Salt pan' }).expect(204);

    expect((await fetchShare(rider, share.id)).name).toBe('Salt pan');
  });

  it('moves the share with its place', async () => {
    const share = await createPlaceShare(owner);

    await owner.api.put(`/places/${share.targetId}`).send(buildPlaceInput({ lat: 1, lon: 2 }));

    expect((await fetchShare(rider, share.id)).position).toEqual({ lat: 1, lon: 2 });
  });

  it('keeps the shared line and marks the share as outdated', async () => {
    await createShareOfExtendedTrack();

    const response = await owner.api.get('/shares');

    expect(response.body.items).toMatchObject([
      { isOutdated: true, distanceM: expect.closeTo(1000) },
    ]);
  });

  it('shares the edited line when the owner confirms the trim', async () => {
    const share = await createShareOfExtendedTrack();

    const response = await owner.api.patch(`/shares/${share.id}`).send({ trim: share.trim });

    expect(response.body).toMatchObject({ isOutdated: false, distanceM: expect.closeTo(2000) });
  });
});

describe('deleting the target', () => {
  it('ends the share of a track', async () => {
    const share = await createShare(owner);

    await owner.api.delete(`/tracks/${share.targetId}`).expect(204);

    await rider.api.get(`/shares/${share.id}`).expect(404);
  });

  it('ends the share of a place', async () => {
    const share = await createPlaceShare(owner);

    await owner.api.delete(`/places/${share.targetId}`).expect(204);

    await rider.api.get(`/shares/${share.id}`).expect(404);
  });

  it('ends the share of a roadbook-only route', async () => {
    const targetId = await createImportedRoute(owner);
    const share = await createShare(owner, { targetId });

    await owner.api.delete(`/routes/${targetId}`).expect(204);

    await rider.api.get(`/shares/${share.id}`).expect(404);
  });

  it("keeps sharing a deleted route's track without the roadbook", async () => {
    const route = await createReadyRoute(server, owner);
    const share = await createShare(owner, { targetId: route.id });

    await owner.api.delete(`/routes/${route.id}`).expect(204);

    expect(await fetchShare(rider, share.id)).toMatchObject({ noteCount: 0, previewNotes: [] });
  });
});
