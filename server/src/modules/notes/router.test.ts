import { describe, expect, it } from 'vitest';
import { createImportedRoute } from '../../../test/importedRouteFactory';
import { buildInsertedNote, sendNote, sendNoteDeletion } from '../../../test/noteFactory';
import { createReadyRoute, fetchRoute } from '../../../test/routeFactory';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

async function createRiderWithRoute({ isPremium = true } = {}) {
  const rider = await server.createUser({ isPremium });
  return { rider, route: await createReadyRoute(server, rider) };
}

describe('PUT /routes/:routeId/notes/:id', () => {
  it('stores the text and marks the note as edited', async () => {
    const { rider, route } = await createRiderWithRoute();

    await sendNote(rider, route, route.notes[0], { text: 'Check the fuel' });

    expect((await fetchRoute(rider, route.id)).notes[0]).toMatchObject({
      text: 'Check the fuel',
      edited: true,
    });
  });

  it('renumbers the notes and their partials after an insertion', async () => {
    const { rider, route } = await createRiderWithRoute();

    await sendNote(rider, route, buildInsertedNote(route, 400, 'Well'));

    expect((await fetchRoute(rider, route.id)).notes).toMatchObject([
      { index: 0, partialDistM: 0 },
      { index: 1, partialDistM: 400, text: 'Well' },
      { index: 2, partialDistM: expect.closeTo(600, -1) },
    ]);
  });

  it('extends a roadbook-only route to its last note', async () => {
    const rider = await server.createUser({ isPremium: true });
    const route = await fetchRoute(rider, await createImportedRoute(rider, { notes: [] }));

    await sendNote(rider, route, buildInsertedNote(route, 4200, 'Well'));

    expect(await fetchRoute(rider, route.id)).toMatchObject({ distanceM: 4200, noteCount: 1 });
  });

  it.each([
    ['a text of 121 characters', { text: 'x'.repeat(121) }],
    ['a text with half of a surrogate pair', { text: 'Well \ud83d' }],
    ['an angle of 181 degrees', { turnAngleDeg: 181 }],
    ['a distance beyond the route length limit', { totalDistM: 5_000_001 }],
    ['13 icons', { icons: Array.from({ length: 13 }, () => 'gate') }],
  ])('refuses %s', async (_, changes) => {
    const { rider, route } = await createRiderWithRoute();

    const response = await sendNote(rider, route, route.notes[0], changes);

    expect(response.status).toBe(400);
  });
});

describe.each([
  ['PUT', sendNote],
  ['DELETE', sendNoteDeletion],
])('access to %s /routes/:routeId/notes/:id', (_, sendRequest) => {
  it('needs premium', async () => {
    const { rider, route } = await createRiderWithRoute({ isPremium: false });

    const response = await sendRequest(rider, route, route.notes[0]);

    expect(response.body.error.code).toBe('premium_required');
    expect((await fetchRoute(rider, route.id)).notes).toEqual(route.notes);
  });

  it("does not find another rider's route", async () => {
    const { route } = await createRiderWithRoute();
    const otherRider = await server.createUser({ isPremium: true });

    const response = await sendRequest(otherRider, route, route.notes[0]);

    expect(response.status).toBe(404);
  });
});
