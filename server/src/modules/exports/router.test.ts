import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildNote } from '../../../test/exportFactory';
import { createDraftRoute, createReadyRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';

const server = setUpTestServer();

function getExport(user: TestUser, routeId: string, format: string) {
  return user.api.get(`/routes/${routeId}/export`).query({ format }).buffer();
}

describe('GET /routes/:id/export', () => {
  it('writes every point of the line as GPX', async () => {
    const rider = await server.createUser({ isPremium: true });
    const route = await createDraftRoute(rider);

    const { text } = await getExport(rider, route.id, 'gpx').expect(200);

    expect(text.match(/<trkpt /g)).toHaveLength(route.geometry.length);
  });

  it('writes a PNG tulip for every note of a converted route', async () => {
    const rider = await server.createUser({ isPremium: true });
    const route = await createReadyRoute(server, rider);

    const { text } = await getExport(rider, route.id, 'openrally').expect(200);

    expect(text.match(/<openrally:tulip>data:image\/png/g)).toHaveLength(route.notes.length);
  });

  it('names the attachment after the route, without path characters', async () => {
    const rider = await server.createUser({ isPremium: true });
    const route = await createDraftRoute(rider, { name: 'Day 1/2 "Erg"' });

    const { headers } = await getExport(rider, route.id, 'gpx');

    expect(headers['content-disposition']).toBe('attachment; filename="Day 1_2 _Erg_.gpx"');
  });

  it('refuses a free rider', async () => {
    const rider = await server.createUser();
    const route = await createDraftRoute(rider);

    const { body } = await getExport(rider, route.id, 'gpx').expect(403);

    expect(body.error.code).toBe('premium_required');
  });

  it('refuses OpenRally for a draft', async () => {
    const rider = await server.createUser({ isPremium: true });
    const route = await createDraftRoute(rider);

    const { body } = await getExport(rider, route.id, 'openrally').expect(409);

    expect(body.error.code).toBe('no_roadbook');
  });

  it('refuses GPX for a roadbook-only route', async () => {
    const rider = await server.createUser({ isPremium: true });
    const id = randomUUID();
    const roadbook = { notes: [buildNote(0)], waypoints: [], speedZones: [] };
    await rider.api.put(`/routes/${id}`).send({ name: 'Paper', trackId: null, roadbook });

    const { body } = await getExport(rider, id, 'gpx').expect(409);

    expect(body.error.code).toBe('roadbook_only');
  });
});
