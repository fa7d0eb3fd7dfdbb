import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildTripInput,
  createGroupWithMember,
  createGroupWithTrip,
  deleteUsers,
} from '../../../test/groupFactory';
import { createTripRide, createWaypointRoute } from '../../../test/rideFactory';
import { convertRoute, createDraftRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { findRouteVersion, purgeSupersededVersions } from '../route-versions/repository';
import { purgeDeletedRoutes } from '../routes/repository';
import { tripRouteSchema, type TripRoute } from './schemas';

const server = setUpTestServer();

async function fetchTripRoute(user: TestUser, tripId: string): Promise<TripRoute> {
  const { body } = await user.api.get(`/trips/${tripId}/route`).expect(200);
  return tripRouteSchema.strict().parse(body);
}

describe('creating', () => {
  it('creates a trip with the organiser as its participant', async () => {
    const { organiser, group } = await createGroupWithMember(server);
    const route = await createWaypointRoute(organiser);
    const input = buildTripInput(group.id, route.id);

    const { body } = await organiser.api.post('/trips').send(input).expect(201);

    expect(body).toMatchObject({ ...input, routeVersion: 1, participantIds: [organiser.id] });
  });

  it("refuses another user's route", async () => {
    const { organiser, member, group } = await createGroupWithMember(server);
    const route = await createWaypointRoute(member);

    const response = await organiser.api.post('/trips').send(buildTripInput(group.id, route.id));

    expect(response.status).toBe(404);
  });

  it('refuses a draft', async () => {
    const { organiser, group } = await createGroupWithMember(server);
    const route = await createDraftRoute(organiser);

    const { body } = await organiser.api.post('/trips').send(buildTripInput(group.id, route.id));

    expect(body.error.code).toBe('route_not_ready');
  });

  it('refuses a route that was copied from a share', async () => {
    const { organiser, group } = await createGroupWithMember(server);
    const route = await createWaypointRoute(organiser, { sourceShareId: randomUUID() });

    const { body } = await organiser.api.post('/trips').send(buildTripInput(group.id, route.id));

    expect(body.error.code).toBe('route_from_share');
  });
});

describe('changing', () => {
  it('changes only the fields of the request', async () => {
    const { organiser, trip } = await createGroupWithTrip(server);
    const competition = { enabled: false, scoreWaypoints: false, scoreTime: true };

    const { body } = await organiser.api.patch(`/trips/${trip.id}`).send({ competition });

    expect(body).toEqual({ ...trip, competition });
  });

  it('replaces the route version with the current one', async () => {
    const { organiser, trip } = await createGroupWithTrip(server);
    const { id: routeId } = await convertRoute(server, organiser, String(trip.routeId));

    const { body } = await organiser.api.put(`/trips/${trip.id}/route`).send({ routeId });

    expect(body.routeVersion).toBe(2);
  });

  it('does not replace the route of a trip with results', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);
    const { id: routeId } = await createWaypointRoute(organiser);
    await createTripRide(server, member, trip);

    const { body } = await organiser.api.put(`/trips/${trip.id}/route`).send({ routeId });

    expect(body.error.code).toBe('trip_has_results');
  });

  it('deletes a trip', async () => {
    const { organiser, trip } = await createGroupWithTrip(server);

    await organiser.api.delete(`/trips/${trip.id}`).expect(204);

    expect((await organiser.api.get(`/trips/${trip.id}`)).status).toBe(404);
  });
});

describe('participating', () => {
  it('lists a joined trip', async () => {
    const { member, trip } = await createGroupWithTrip(server);

    const { body } = await member.api.get('/trips');

    expect(body.items).toEqual([trip]);
  });

  it('does not list a trip that the member has left', async () => {
    const { member, trip } = await createGroupWithTrip(server);

    await member.api.post(`/trips/${trip.id}/leave`).expect(200);

    expect((await member.api.get('/trips')).body.items).toEqual([]);
  });

  it('adds a member who joins twice once', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);

    const { body } = await member.api.post(`/trips/${trip.id}/join`);

    expect(body.participantIds).toEqual([organiser.id, member.id]);
  });

  it('refuses the route to a member who is not a participant', async () => {
    const { member, trip } = await createGroupWithTrip(server);
    await member.api.post(`/trips/${trip.id}/leave`).expect(200);

    const { body } = await member.api.get(`/trips/${trip.id}/route`).expect(409);

    expect(body.error.code).toBe('participant_required');
  });
});

describe('the fixed route version', () => {
  async function createTripWithSupersededVersion() {
    const scenario = await createGroupWithTrip(server);
    const routeId = String(scenario.trip.routeId);
    for (let conversion = 0; conversion < 3; conversion++) {
      await convertRoute(server, scenario.organiser, routeId);
    }
    await purgeSupersededVersions(server.getContext().database, 0);
    return { ...scenario, routeId };
  }

  it('survives the purge of superseded versions', async () => {
    const { member, trip } = await createTripWithSupersededVersion();

    const { routeVersion } = await fetchTripRoute(member, trip.id);

    expect(routeVersion).toMatchObject({ version: 1, notes: [{ text: 'Finish' }] });
  });

  it('is purged after its trip has been deleted', async () => {
    const { organiser, trip, routeId } = await createTripWithSupersededVersion();
    const { database } = server.getContext();
    await organiser.api.delete(`/trips/${trip.id}`).expect(204);

    await purgeSupersededVersions(database, 0);

    expect(await findRouteVersion(database, { routeId, version: 1 })).toBeNull();
  });

  it('survives the purge of deleted routes', async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);
    await organiser.api.delete(`/routes/${trip.routeId}`).expect(204);

    await purgeDeletedRoutes(server.getContext().database, 0);

    expect((await fetchTripRoute(member, trip.id)).routeId).toBe(trip.routeId);
  });

  it('keeps its waypoints when those of a roadbook-only route are edited', async () => {
    const { organiser, group } = await createGroupWithMember(server);
    const route = await createWaypointRoute(organiser, null);
    const { body } = await organiser.api.post('/trips').send(buildTripInput(group.id, route.id));

    await organiser.api
      .delete(`/routes/${route.id}/waypoints/${route.waypoints[0].id}`)
      .expect(204);

    const { routeVersion } = await fetchTripRoute(organiser, body.id);
    expect(routeVersion.waypoints).toEqual(route.waypoints);
  });

  it("leaves its name in the trip when its owner's account is deleted", async () => {
    const { organiser, member, trip } = await createGroupWithTrip(server);

    await deleteUsers(server, [organiser]);

    const { body } = await member.api.get(`/trips/${trip.id}`);
    expect(body).toMatchObject({ routeId: null, routeVersion: null, routeName: 'Test route' });
  });
});
