import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { measureColorFraction } from '../../../test/imageColors';
import { createDraftRoute } from '../../../test/routeFactory';
import { setUpTestServer } from '../../../test/testServer';
import { buildTrackInput, buildTrackPoints } from '../../../test/trackFactory';
import { BACKGROUND_COLOR } from '../tiles/mapStyle';

const server = setUpTestServer();

describe.each(['routes', 'tracks'])('GET /%s/{id}/thumbnail', (collection) => {
  async function createSubject() {
    const user = await server.createUser();
    const route = await createDraftRoute(user);
    const id = collection === 'routes' ? route.id : route.trackId;
    return { user, route, url: `/${collection}/${id}/thumbnail` };
  }

  it('returns a PNG for a card', async () => {
    const { user, url } = await createSubject();

    const { body } = await user.api.get(url).expect(200).expect('Content-Type', 'image/png');

    expect(await sharp(body).metadata()).toMatchObject({ width: 1075, height: 450 });
  });

  it('draws the line on plain sand without map data', async () => {
    const { user, url } = await createSubject();

    const { body } = await user.api.get(url).expect(200);

    const sandFraction = await measureColorFraction(body, BACKGROUND_COLOR);
    expect(sandFraction).toBeGreaterThan(0.95);
    expect(sandFraction).toBeLessThan(1);
  });

  it('serves a second request from the cache', async () => {
    const { user, url } = await createSubject();
    await user.api.get(url).expect(200);
    await server
      .getContext()
      .database.query("UPDATE thumbnails SET image = 'cached' WHERE owner_id = $1", [user.id]);

    const { body } = await user.api.get(url).expect(200);

    expect(body.toString()).toBe('cached');
  });

  it('follows a change of the line', async () => {
    const { user, route, url } = await createSubject();
    const before = await user.api.get(url).expect(200);
    const track = buildTrackInput({ points: buildTrackPoints({ bearingDeg: 0 }) });
    await user.api.put(`/tracks/${route.trackId}`).send(track).expect(204);
    await user.api
      .put(`/routes/${route.id}`)
      .send({ name: route.name, trackId: route.trackId })
      .expect(204);

    const after = await user.api.get(url).expect(200);

    expect(after.body.equals(before.body)).toBe(false);
  });

  it('returns 404 to another user', async () => {
    const { user, url } = await createSubject();
    await user.api.get(url).expect(200);
    const otherUser = await server.createUser();

    await otherUser.api.get(url).expect(404);
  });
});
