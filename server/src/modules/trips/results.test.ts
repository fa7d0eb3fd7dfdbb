import { describe, expect, it } from 'vitest';
import {
  createGroupWithTrip,
  createMember,
  createTrip,
  deleteUsers,
  fetchGroup,
  fetchResults,
} from '../../../test/groupFactory';
import {
  buildRideInput,
  buildRidePoints,
  createTripRide,
  fetchRide,
  getTripLinks,
  uploadRide,
} from '../../../test/rideFactory';
import { convertRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { endAbandonedScorings } from '../rides/scoringRepository';
import type { Trip } from './schemas';

const server = setUpTestServer();

const HALF_RIDE = { points: buildRidePoints([[0], [2400]]) };
const FAST_RIDE = { points: buildRidePoints([[0], [4000]], 20) };

async function fetchRanking(user: TestUser, trip: Trip) {
  const { riders } = await fetchResults(user, trip.id);
  return riders.map(({ rank, displayName, score }) => `${rank} ${displayName} ${score}`);
}

describe('ranking', () => {
  it('ranks by the score formula', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);
    // Misses waypoint 3 and rides 600 m more than 50 m from the route: 75 - 6.
    const points = buildRidePoints([[0], [2800], [2800, 150], [3200, 150], [3200], [4000]]);

    await createTripRide(server, organiser, trip, { points });
    await createTripRide(server, member, trip);

    expect(await fetchRanking(member, trip)).toEqual(['1 Member 100', '2 Organiser 69']);
  });

  it('ignores the score that the phone sent', async () => {
    const { member, trip } = await createGroupWithTrip(server);

    await createTripRide(server, member, trip, { ...HALF_RIDE, score: 100, waypointsHit: 4 });

    expect(await fetchRanking(member, trip)).toContain('1 Member 50');
  });

  it('lists a participant without a ride last', async () => {
    const { organiser, trip } = await createGroupWithTrip(server);

    await createTripRide(server, organiser, trip);

    expect(await fetchRanking(organiser, trip)).toEqual(['1 Organiser 100', 'null Member null']);
  });

  it("uses each participant's best ride", async () => {
    const { member, trip } = await createGroupWithTrip(server);

    await createTripRide(server, member, trip);
    await createTripRide(server, member, trip, HALF_RIDE);

    expect(await fetchRanking(member, trip)).toEqual(['1 Member 100', 'null Organiser null']);
  });

  it('gives equal scores one rank and skips the next', async () => {
    const { organiser, member, group, trip } = await createGroupWithTrip(server);
    const third = await createMember(server, group, 'Third');
    await third.api.post(`/trips/${trip.id}/join`).expect(200);

    await createTripRide(server, organiser, trip, FAST_RIDE);
    await createTripRide(server, member, trip);
    await createTripRide(server, third, trip, HALF_RIDE);

    const ranking = await fetchRanking(member, trip);
    expect(ranking).toEqual(['1 Member 100', '1 Organiser 100', '3 Third 50']);
  });

  it('breaks a tie by duration with scoreTime', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server, { scoreTime: true });

    await createTripRide(server, organiser, trip, FAST_RIDE);
    await createTripRide(server, member, trip);

    expect(await fetchRanking(member, trip)).toEqual(['1 Organiser 100', '2 Member 100']);
  });

  it('scores the ridden fraction once scoreWaypoints is switched off', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);
    await createTripRide(server, member, trip, HALF_RIDE);
    const competition = { ...trip.competition, scoreWaypoints: false };

    await organiser.api.patch(`/trips/${trip.id}`).send({ competition }).expect(200);

    expect(await fetchRanking(member, trip)).toContain('1 Member 60');
  });

  it('orders by name and has no ranks without competition', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server, { enabled: false });

    await createTripRide(server, organiser, trip);
    await createTripRide(server, member, trip, HALF_RIDE);

    expect(await fetchRanking(member, trip)).toEqual(['null Member 50', 'null Organiser 100']);
  });
});

describe('eligibility', () => {
  it('does not rank a ride on another version of the route', async () => {
    const { organiser, trip } = await createGroupWithTrip(server);
    const { version } = await convertRoute(server, organiser, String(trip.routeId));

    await createTripRide(server, organiser, trip, { routeVersion: version });

    expect(await fetchRanking(organiser, trip)).toContain('null Organiser null');
  });

  it("keeps the phone's figures for a non-member who names the trip", async () => {
    const { trip } = await createGroupWithTrip(server);
    const outsider = await server.createUser();

    const id = await createTripRide(server, outsider, trip);

    expect(await fetchRide(outsider, id)).toMatchObject({ scoredBy: 'phone', waypoints: [] });
  });

  it('removes a deleted ride', async () => {
    const { member, trip } = await createGroupWithTrip(server);
    const id = await createTripRide(server, member, trip);

    await member.api.delete(`/rides/${id}`).expect(204);

    expect(await fetchRanking(member, trip)).toContain('null Member null');
  });

  it('removes a ride that is uploaded again without the trip', async () => {
    const { member, trip } = await createGroupWithTrip(server);
    const id = await createTripRide(server, member, trip);

    await member.api.put(`/rides/${id}`).send(buildRideInput()).expect(204);

    expect(await fetchRanking(member, trip)).toContain('null Member null');
  });

  it('removes a member who has left the group', async () => {
    const { organiser, member, group, trip } = await createGroupWithTrip(server);
    await createTripRide(server, organiser, trip, HALF_RIDE);
    await createTripRide(server, member, trip);

    await member.api.post(`/groups/${group.id}/leave`).expect(204);

    expect(await fetchRanking(organiser, trip)).toEqual(['1 Organiser 50']);
  });

  it('ranks a late ride after the organiser has deleted the route', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);
    await organiser.api.delete(`/routes/${trip.routeId}`).expect(204);

    await createTripRide(server, member, trip);

    expect(await fetchRanking(member, trip)).toContain('1 Member 100');
  });

  it("keeps the results when the route owner's account is deleted", async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);
    await createTripRide(server, member, trip);
    const { route, riders } = await fetchResults(member, trip.id);

    await deleteUsers(server, [organiser]);

    expect(await fetchResults(member, trip.id)).toMatchObject({ route, riders: [riders[0]] });
  });
});

describe('pending scoring', () => {
  it('marks a participant whose scoring job is queued', async () => {
    const { member, trip } = await createGroupWithTrip(server);
    await uploadRide(member, getTripLinks(trip));

    await endAbandonedScorings(server.getContext().database);

    const { riders } = await fetchResults(member, trip.id);
    expect(riders).toMatchObject([{ score: null, isScoring: true }, { isScoring: false }]);
  });

  it('ends when the job has no attempt left', async () => {
    const { member, trip } = await createGroupWithTrip(server);
    const { database } = server.getContext();
    await uploadRide(member, getTripLinks(trip));
    await database.query(
      'SELECT graphile_worker.permanently_fail_jobs(array_agg(id)) FROM graphile_worker.jobs'
    );

    await endAbandonedScorings(database);

    expect((await fetchResults(member, trip.id)).riders[0].isScoring).toBe(false);
  });
});

describe('group leaderboard', () => {
  it('adds the best scores of the competition trips', async () => {
    const scenario = await createGroupWithTrip(server);
    const { organiser, member, group, trip } = scenario;
    await createTripRide(server, organiser, trip);
    await createTripRide(server, organiser, trip, HALF_RIDE);
    await createTripRide(server, organiser, await createTrip(scenario), HALF_RIDE);
    await createTripRide(server, member, trip);

    const { leaderboard } = await fetchGroup(member, group.id);

    expect(leaderboard).toMatchObject([
      { rank: 1, userId: organiser.id, totalScore: 150, tripCount: 2 },
      { rank: 2, userId: member.id, totalScore: 100, tripCount: 1 },
    ]);
  });

  it('omits trips without competition', async () => {
    const { member, group, trip } = await createGroupWithTrip(server, { enabled: false });
    await createTripRide(server, member, trip);

    const { leaderboard } = await fetchGroup(member, group.id);

    expect(leaderboard).toEqual([]);
  });
});
