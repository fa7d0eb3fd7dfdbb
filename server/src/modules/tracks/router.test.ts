import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { buildTrackInput, buildTrackPoints, createTrack } from '../../../test/trackFactory';

const server = setUpTestServer();

describe('PUT /tracks/:id', () => {
  it('stores the points with their distance', async () => {
    const rider = await server.createUser();
    const points = buildTrackPoints({ pointCount: 11, spacingM: 100 });

    const id = await createTrack(rider, { points });

    const { body } = await rider.api.get(`/tracks/${id}`);
    expect(body).toMatchObject({ points, pointCount: 11, distanceM: expect.closeTo(1000) });
  });

  it('refuses more than 50,000 points and names the limit', async () => {
    const rider = await server.createUser();
    const input = buildTrackInput({
      points: buildTrackPoints({ pointCount: 50_001, spacingM: 1 }),
    });

    const { body } = await rider.api.put(`/tracks/${randomUUID()}`).send(input).expect(400);

    expect(body.error.message).toContain('50000');
  });

  it('refuses a track longer than 5,000 km', async () => {
    const rider = await server.createUser();
    const input = buildTrackInput({
      points: buildTrackPoints({ pointCount: 2, spacingM: 5_001_000 }),
    });

    const { body } = await rider.api.put(`/tracks/${randomUUID()}`).send(input);

    expect(body.error.code).toBe('route_too_long');
  });

  it('refuses legs that end before the last point', async () => {
    const rider = await server.createUser();
    const input = buildTrackInput({ legs: [{ toIdx: 1, mode: 'straight' }] });

    const { body } = await rider.api.put(`/tracks/${randomUUID()}`).send(input).expect(400);

    expect(body.error.message).toContain('body.legs');
  });

  it("does not replace another user's track", async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const id = await createTrack(owner, { name: 'Original' });

    await otherUser.api.put(`/tracks/${id}`).send(buildTrackInput()).expect(404);

    expect((await owner.api.get(`/tracks/${id}`)).body.name).toBe('Original');
  });
});

describe('GET /tracks', () => {
  it('continues from the cursor of the previous page', async () => {
    const rider = await server.createUser();
    const ids = [
      await createTrack(rider),
      await createTrack(rider),
      await createTrack(rider),
    ].sort();
    const firstPage = await rider.api.get('/tracks').query({ limit: 2 });

    const { body } = await rider.api.get('/tracks').query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ id: ids[2] }], nextCursor: null });
  });

  it('leaves out the point lists', async () => {
    const rider = await server.createUser();
    await createTrack(rider);

    const { body } = await rider.api.get('/tracks');

    expect(body.items[0]).not.toHaveProperty('points');
  });

  it('leaves out a deleted track', async () => {
    const rider = await server.createUser();
    await rider.api.delete(`/tracks/${await createTrack(rider)}`).expect(204);

    const { body } = await rider.api.get('/tracks');

    expect(body.items).toEqual([]);
  });
});
