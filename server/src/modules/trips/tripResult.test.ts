import { measureDistanceM } from '@dustbook/core/geometry';
import polylineCodec from '@googlemaps/polyline-codec';
import { expect, it } from 'vitest';
import { buildTripInput, createGroup, fetchResults } from '../../../test/groupFactory';
import {
  buildRidePoints,
  createTripRide,
  createWaypointRoute,
  getRoutePosition,
  RIDE_START_T,
} from '../../../test/rideFactory';
import { setUpTestServer } from '../../../test/testServer';
import type { RidePoint } from '../rides/schemas';
import { tripResultsSchema } from './resultSchemas';

const server = setUpTestServer();

const WHOLE_ROUTE = buildRidePoints([[0], [4000]]);
const RIDE_FROM_HOME = buildRidePoints([[0, 2000], [0], [4000], [4000, 2000]]);

async function createResults(points: RidePoint[], { roadbookOnly = false } = {}) {
  const rider = await server.createUser();
  const group = await createGroup(rider);
  const route = await createWaypointRoute(rider, roadbookOnly ? null : {});
  const { body: trip } = await rider.api.post('/trips').send(buildTripInput(group.id, route.id));
  await createTripRide(server, rider, trip, { points });
  return fetchResults(rider, trip.id);
}

/** Returns the greater distance of the line's ends from two distances along the test route. */
function measureEndErrorM(line: string | undefined, startDistM: number, endDistM: number) {
  const positions = polylineCodec.decode(line ?? '').map(([lat, lon]) => ({ lat, lon }));
  return Math.max(
    measureDistanceM(positions[0], getRoutePosition([startDistM])),
    measureDistanceM(positions[positions.length - 1], getRoutePosition([endDistM]))
  );
}

it('returns the results as their schema describes', async () => {
  const results = await createResults(WHOLE_ROUTE);

  expect(tripResultsSchema.parse(results)).toEqual(results);
});

it('simplifies a straight route to its ends', async () => {
  const { route } = await createResults(WHOLE_ROUTE);

  expect(polylineCodec.decode(route.sections[0].line)).toHaveLength(2);
});

it('lists which waypoints were hit and when', async () => {
  const { riders } = await createResults(buildRidePoints([[0], [2400]]));

  expect(riders[0].ride?.waypointHits).toEqual([
    { order: 1, elapsedS: 98, hitT: RIDE_START_T + 98_000 },
    { order: 2, elapsedS: 198, hitT: RIDE_START_T + 198_000 },
  ]);
});

it('cuts the line to the first and last point on the route', async () => {
  const { riders } = await createResults(RIDE_FROM_HOME);

  expect(measureEndErrorM(riders[0].ride?.line, 0, 4000)).toBeLessThan(52);
});

it('omits the way to the route and back from the duration', async () => {
  const { riders } = await createResults(RIDE_FROM_HOME);

  expect(riders[0].ride?.durationS).toSatisfy((durationS) => durationS >= 400 && durationS <= 410);
});

it('cuts the line on a roadbook-only route to the first and last waypoint hit', async () => {
  const { riders } = await createResults(RIDE_FROM_HOME, { roadbookOnly: true });

  expect(measureEndErrorM(riders[0].ride?.line, 1000, 4000)).toBeLessThan(27);
});

it('has no line for a ride that never reached the route', async () => {
  const { riders } = await createResults(
    buildRidePoints([
      [0, 2000],
      [1000, 2000],
    ])
  );

  expect(riders[0].ride?.line).toBe('');
});
