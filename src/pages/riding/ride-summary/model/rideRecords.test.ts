import { MAX_RIDE_POINT_COUNT, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import {
  prepareRoute,
  replayRide,
  selectRideSummary,
  summarizeRide,
  type RideEvent,
} from '@dustbook/core/navigation';
import { createSampleFixes, sampleRiddenRoute } from '@dev/fixtures/sampleRides';
import type { RiddenRoute } from '@/entities/ride';
import type { RidePoint } from '@/shared/api';
import { runSteps } from '@/shared/lib/steps';
import { buildRideRecords } from './rideRecords';

// Rides at the real limits would take seconds to replay.
jest.mock('@dustbook/core/limits', () => ({
  ...jest.requireActual('@dustbook/core/limits'),
  MAX_RIDE_POINT_COUNT: 1000,
  MAX_TRACK_POINT_COUNT: 50,
}));

const createFixes = (fromM: number, toM: number) => createSampleFixes({ fromM, toM, startT: 0 });

/** The session receives `controlEvents`, and then `fixes` in their order. */
function createRecords(
  route: RiddenRoute | null,
  fixes: RidePoint[],
  controlEvents: RideEvent[] = []
) {
  const header = { rideId: 'ride', trackId: 'track', route };
  const preparedRoute = prepareRoute(route);
  const events = [...controlEvents, ...fixes.map((fix): RideEvent => ({ type: 'fix', ...fix }))];
  const getLiveSummary = () => selectRideSummary(preparedRoute, replayRide(preparedRoute, events));
  return runSteps(
    buildRideRecords({ userId: 'rider', header, preparedRoute, getLiveSummary }, fixes)
  );
}

async function createRide(route: RiddenRoute | null, fixes: RidePoint[]) {
  return (await createRecords(route, fixes))?.ride;
}

async function createTrack(route: RiddenRoute | null, fixes: RidePoint[]) {
  return (await createRecords(route, fixes))?.track;
}

it('counts a waypoint whose fixes arrived late', async () => {
  const ride = await createRide(sampleRiddenRoute, [
    ...createFixes(0, 4000),
    ...createFixes(5000, 5500),
    ...createFixes(4010, 4990),
  ]);

  expect(ride?.waypointsHit).toBe(1);
});

it.each([
  ['a route with a line', sampleRiddenRoute.geometry],
  ['a roadbook-only route', []],
])("has the server's figures after a counter correction on %s", async (_subject, geometry) => {
  const speedZone = {
    ...sampleRiddenRoute.speedZones[0],
    startDistM: 100,
    endDistM: 300,
    limitKmh: 10,
  };
  const route = { ...sampleRiddenRoute, geometry, speedZones: [speedZone] };
  const fixes = createFixes(0, 5000);
  const { firstFixT, firstOnRouteT, lastOnRouteT, ...expectedFigures } = summarizeRide(
    prepareRoute(route),
    fixes
  );

  const records = await createRecords(route, fixes, [
    { type: 'select_counter', counter: 'total', t: 0 },
    { type: 'correct_counter', deltaM: 1000, t: 0 },
  ]);

  expect(records?.ride).toMatchObject(expectedFigures);
});

it('stores the points once each, in time order', async () => {
  const ride = await createRide(null, [...createFixes(50, 100), ...createFixes(0, 100)]);

  expect(ride?.points).toEqual(createFixes(0, 100));
});

it('names the trip and the route version that was ridden', async () => {
  const ride = await createRide(
    { ...sampleRiddenRoute, tripId: 'trip', version: 7 },
    createFixes(0, 100)
  );

  expect(ride).toMatchObject({
    tripId: 'trip',
    routeVersion: 7,
    routeName: sampleRiddenRoute.name,
  });
});

it('builds no ride without an accurate fix', async () => {
  const fixes = createFixes(0, 100).map((fix) => ({ ...fix, accuracyM: 80 }));

  expect(await createRecords(null, fixes)).toBeNull();
});

it('thins a ride over the point limit without shortening it', async () => {
  const ride = await createRide(null, createFixes(0, 12_000));

  expect(ride?.pointCount).toBeLessThanOrEqual(MAX_RIDE_POINT_COUNT);
  expect(ride?.durationS).toBe(1200);
});

it('simplifies the track of a recording over the point limit', async () => {
  const track = await createTrack(null, createFixes(0, 5000));

  expect(track?.pointCount).toBeLessThanOrEqual(MAX_TRACK_POINT_COUNT);
  expect(track?.distanceM).toBeCloseTo(5000, -2);
});

it('builds no track from a ride along a route', async () => {
  expect(await createTrack(sampleRiddenRoute, createFixes(0, 100))).toBeNull();
});

it('builds no track from a recording without movement', async () => {
  expect(await createTrack(null, createFixes(0, 0))).toBeNull();
});
