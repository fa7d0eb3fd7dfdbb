import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { buildPlaceInput, createPlace } from '../../../test/placeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';

const server = setUpTestServer();
let owner: TestUser;

beforeEach(async () => {
  owner = await server.createUser();
});

it('stores a place', async () => {
  const input = { name: 'Palm camp', lat: 30.5, lon: -5.25, note: 'Water at the well' };
  const id = await createPlace(owner, input);

  const response = await owner.api.get(`/places/${id}`).expect(200);

  expect(response.body).toMatchObject({ ...input, id, ownerId: owner.id });
});

it('replaces an edited place', async () => {
  const id = await createPlace(owner);

  await owner.api
    .put(`/places/${id}`)
    .send(buildPlaceInput({ note: 'Dry' }))
    .expect(204);

  expect((await owner.api.get('/places')).body.items).toMatchObject([{ id, note: 'Dry' }]);
});

it('lists only own places', async () => {
  const id = await createPlace(owner);
  await createPlace(await server.createUser());

  expect((await owner.api.get('/places')).body.items).toMatchObject([{ id }]);
});

it('deletes a place', async () => {
  const id = await createPlace(owner);

  await owner.api.delete(`/places/${id}`).expect(204);

  await owner.api.get(`/places/${id}`).expect(404);
});

it('keeps a place deleted when an older edit arrives', async () => {
  const id = await createPlace(owner);
  await owner.api.delete(`/places/${id}`).expect(204);

  await owner.api
    .put(`/places/${id}?editedAt=2020-01-01T00:00:00Z`)
    .send(buildPlaceInput())
    .expect(204);

  await owner.api.get(`/places/${id}`).expect(404);
});

it.each(['get', 'put', 'delete'] as const)(
  "responds 404 to %s of another user's place",
  async (method) => {
    const id = await createPlace(owner);
    const otherUser = await server.createUser();

    await otherUser.api[method](`/places/${id}`).send(buildPlaceInput()).expect(404);
  }
);

it.each([
  ['a blank name', { name: ' ' }],
  ['a latitude above 90', { lat: 91 }],
  ['a note of 1,001 characters', { note: 'a'.repeat(1001) }],
])('refuses %s', async (_description, overrides) => {
  await owner.api.put(`/places/${randomUUID()}`).send(buildPlaceInput(overrides)).expect(400);
});
