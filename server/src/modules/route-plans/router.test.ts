import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDraftRoute, fetchRoute } from '../../../test/routeFactory';
import { SPEED_ZONE, WAYPOINT } from '../../../test/syncContract';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

describe.each([
  {
    collection: 'waypoints',
    input: WAYPOINT,
    changes: { radiusM: 90 },
    invalidChanges: { radiusM: 0 },
  },
  {
    collection: 'speed-zones',
    input: SPEED_ZONE,
    changes: { limitKmh: 50 },
    invalidChanges: { endDistM: SPEED_ZONE.startDistM },
  },
])('$collection', ({ collection, input, changes, invalidChanges }) => {
  async function createItem() {
    const user = await server.createUser();
    const route = await createDraftRoute(user);
    const listPath = `/routes/${route.id}/${collection}`;
    const itemPath = `${listPath}/${randomUUID()}`;
    await user.api.put(itemPath).send(input).expect(204);
    const listItems = async () => (await user.api.get(listPath).expect(200)).body.items;
    return { user, route, listPath, itemPath, listItems };
  }

  it('stores an item', async () => {
    const { route, listItems } = await createItem();

    expect(await listItems()).toMatchObject([{ ...input, routeId: route.id }]);
  });

  it('replaces an edited item', async () => {
    const { user, itemPath, listItems } = await createItem();

    await user.api
      .put(itemPath)
      .send({ ...input, ...changes })
      .expect(204);

    expect(await listItems()).toMatchObject([changes]);
  });

  it('deletes an item', async () => {
    const { user, itemPath, listItems } = await createItem();

    await user.api.delete(itemPath).expect(204);

    expect(await listItems()).toEqual([]);
  });

  it('keeps an item deleted when an older edit arrives', async () => {
    const { user, itemPath, listItems } = await createItem();
    await user.api.delete(itemPath).expect(204);

    await user.api
      .put(itemPath)
      .query({ editedAt: '2020-01-01T00:00:00Z' })
      .send(input)
      .expect(204);

    expect(await listItems()).toEqual([]);
  });

  it("renews the route's content id", async () => {
    const { user, route } = await createItem();

    expect((await fetchRoute(user, route.id)).contentId).not.toBe(route.contentId);
  });

  it('refuses an invalid item', async () => {
    const { user, itemPath } = await createItem();

    await user.api
      .put(itemPath)
      .send({ ...input, ...invalidChanges })
      .expect(400);
  });

  it('refuses an item of a deleted route', async () => {
    const { user, route, itemPath } = await createItem();
    await user.api.delete(`/routes/${route.id}`).expect(204);

    await user.api.put(itemPath).send(input).expect(404);
  });
});
