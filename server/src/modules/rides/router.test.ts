import { randomUUID } from 'node:crypto';
import { MAX_RIDE_POINT_COUNT } from '@dustbook/core/limits';
import polylineCodec from '@googlemaps/polyline-codec';
import { describe, expect, it, vi } from 'vitest';
import {
  buildRideInput,
  buildRidePoints,
  createWaypointRoute,
  fetchRide,
  getRoutePosition,
  uploadRide,
} from '../../../test/rideFactory';
import { convertRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { createTrack } from '../../../test/trackFactory';
import type { Changes } from '../sync/schemas';
import { rideSchema, rideSummarySchema, type RideInput } from './schemas';

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));

async function fetchChanges(user: TestUser, cursor = 0): Promise<Changes> {
  return (await user.api.get('/sync/changes').query({ cursor }).expect(200)).body;
}

async function createRiderWithRoute() {
  const rider = await server.createUser();
  const route = await createWaypointRoute(rider);
  return { rider, links: { routeId: route.id, routeVersion: 1, routeName: route.name } };
}

async function createScoredRide(rider: TestUser, overrides: Partial<RideInput>) {
  const id = await uploadRide(rider, overrides);
  await server.runJobs();
  return fetchRide(rider, id);
}

describe('storage', () => {
  it('returns the uploaded points and contentId', async () => {
    const rider = await server.createUser();
    const content = {
      points: buildRidePoints([
        [10, 10],
        [50, 10],
      ]),
      contentId: randomUUID(),
    };

    const ride = await createScoredRide(rider, content);

    expect(ride).toMatchObject(content);
  });

  it('lists only own rides', async () => {
    const rider = await server.createUser();
    const id = await uploadRide(rider);
    await uploadRide(await server.createUser());

    const { body } = await rider.api.get('/rides');

    expect(body.items).toMatchObject([{ id, pointCount: 401 }]);
  });

  it('renames a ride', async () => {
    const rider = await server.createUser();
    const id = await uploadRide(rider);

    await rider.api.patch(`/rides/${id}`).send({ name: 'Sunday loop' }).expect(204);

    expect((await fetchRide(rider, id)).name).toBe('Sunday loop');
  });

  it('does not undo a deletion with an older upload', async () => {
    const rider = await server.createUser();
    const id = await uploadRide(rider);
    await rider.api.delete(`/rides/${id}`).expect(204);

    await rider.api
      .put(`/rides/${id}`)
      .query({ editedAt: '2020-01-01T00:00:00Z' })
      .send(buildRideInput())
      .expect(204);

    expect((await rider.api.get(`/rides/${id}`)).status).toBe(404);
  });

  it.each(['get', 'put', 'patch', 'delete'] as const)(
    "returns 404 for %s of another user's ride",
    async (method) => {
      const id = await uploadRide(await server.createUser());
      const otherRider = await server.createUser();

      const response = await otherRider.api[method](`/rides/${id}`).send(buildRideInput());

      expect(response.status).toBe(404);
    }
  );

  it.each([
    ['malformed JSON', 'json', '{'],
    ['an empty body', 'json', ''],
    ['another content type', 'text', '{}'],
  ])('returns 400 for %s', async (_description, contentType, body) => {
    const rider = await server.createUser();

    const response = await rider.api.put(`/rides/${randomUUID()}`).type(contentType).send(body);

    expect(response.status).toBe(400);
  });

  it('refuses more than the maximum point count', async () => {
    const rider = await server.createUser();
    const points = Array(MAX_RIDE_POINT_COUNT + 1).fill(buildRideInput().points[0]);

    const { body } = await rider.api
      .put(`/rides/${randomUUID()}`)
      .send(buildRideInput({ points }))
      .expect(400);

    expect(body.error.message).toContain(String(MAX_RIDE_POINT_COUNT));
  });
});

describe('change feed', () => {
  it('lists the summary of a ride, without lists', async () => {
    const rider = await server.createUser();
    const ride = await fetchRide(rider, await uploadRide(rider));

    const { rides } = await fetchChanges(rider);

    expect(rides).toEqual([rideSummarySchema.parse(ride)]);
  });

  it('lists a ride again after its scoring', async () => {
    const { rider, links } = await createRiderWithRoute();
    const id = await uploadRide(rider, links);
    const { cursor } = await fetchChanges(rider);

    await server.runJobs();

    expect((await fetchChanges(rider, cursor)).rides).toMatchObject([{ id, scoredBy: 'server' }]);
  });

  it('lists the deletion of a ride', async () => {
    const rider = await server.createUser();
    const id = await uploadRide(rider);

    await rider.api.delete(`/rides/${id}`).expect(204);

    expect((await fetchChanges(rider)).deletions).toEqual([{ recordType: 'ride', recordId: id }]);
  });
});

describe('scoring', () => {
  it("replaces the phone's figures with those of the points", async () => {
    const { rider, links } = await createRiderWithRoute();
    const points = buildRidePoints([[0], [2500]]);

    const ride = await createScoredRide(rider, { ...links, points, score: 100 });

    expect(ride).toMatchObject({ score: 50, waypointsHit: 2, waypointsTotal: 4, durationS: 250 });
  });

  it('returns a scored ride as its schema describes', async () => {
    const { rider, links } = await createRiderWithRoute();

    const ride = await createScoredRide(rider, links);

    expect(rideSchema.parse(ride)).toEqual(ride);
  });

  it('reports the closest approach to a missed waypoint', async () => {
    const { rider, links } = await createRiderWithRoute();
    const points = buildRidePoints([[0], [2800], [2800, 85], [3200, 85], [3200], [4000]]);

    const { waypoints } = await createScoredRide(rider, { ...links, points });

    expect(waypoints[2]).toMatchObject({ hitT: null, closestApproachM: expect.closeTo(85) });
  });

  it('scores against the ridden version after the route has changed', async () => {
    const { rider, links } = await createRiderWithRoute();
    const trackId = await createTrack(rider);
    await rider.api
      .put(`/routes/${links.routeId}`)
      .send({ name: 'Elsewhere', trackId })
      .expect(204);
    await convertRoute(server, rider, links.routeId);

    const ride = await createScoredRide(rider, links);

    expect(ride).toMatchObject({ waypointsHit: 4, offTrackM: 0 });
  });

  it('scores a ride without points as 0', async () => {
    const { rider, links } = await createRiderWithRoute();

    const ride = await createScoredRide(rider, { ...links, points: [] });

    expect(ride).toMatchObject({ score: 0, scoredBy: 'server' });
  });

  it('omits an inaccurate fix from the outline', async () => {
    const points = buildRidePoints([[0], [4000]]);
    points[100] = { ...points[100], ...getRoutePosition([1000, 900]), accuracyM: 900 };

    const { outline } = await createScoredRide(await server.createUser(), { points });

    const latitudes = polylineCodec.decode(outline).map(([lat]) => lat);
    expect(Math.max(...latitudes)).toBeCloseTo(points[0].lat, 5);
  });

  it("keeps the phone's figures and the route name when the route is deleted", async () => {
    const { rider, links } = await createRiderWithRoute();
    await rider.api.delete(`/routes/${links.routeId}`).expect(204);

    const ride = await createScoredRide(rider, { ...links, score: 42 });

    expect(ride).toMatchObject({ score: 42, scoredBy: 'phone', routeName: 'Test route' });
  });

  it("keeps the phone's figures when neither route nor trip exists", async () => {
    const links = { routeId: randomUUID(), routeVersion: 1, tripId: randomUUID() };

    const ride = await createScoredRide(await server.createUser(), { ...links, score: 42 });

    expect(ride).toMatchObject({ score: 42, scoredBy: 'phone' });
  });

  it("does not reveal the waypoints of another user's route", async () => {
    const { links } = await createRiderWithRoute();

    const ride = await createScoredRide(await server.createUser(), links);

    expect(ride.waypoints).toEqual([]);
  });
});

it("keeps the phone's figures when the evaluation of a ride times out", async () => {
  const rider = await server.createUser();
  const route = await createWaypointRoute(rider);
  const id = await uploadRide(rider, { routeId: route.id, routeVersion: route.version });
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

  await server.runJobs();

  expect((await fetchRide(rider, id)).scoredBy).toBe('phone');
});
