import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/databaseCatalog';
import { createGroupWithTrip } from '../../../test/groupFactory';
import { buildPlaceInput } from '../../../test/placeFactory';
import { createReadyRoute, fetchRoute } from '../../../test/routeFactory';
import { createPublisher, createShare } from '../../../test/shareFactory';
import { setUpTestServer } from '../../../test/testServer';
import { serverModules } from '..';

const server = setUpTestServer();

async function runScheduledJobsAfterOneYear() {
  await server.getContext().database.query(`
    UPDATE tracks SET deleted_at = deleted_at - interval '1 year';
    UPDATE routes SET deleted_at = deleted_at - interval '1 year';
    UPDATE received_edits SET received_at = received_at - interval '1 year'`);
  for (const { name, schedule } of serverModules.flatMap(({ jobs = [] }) => jobs)) {
    if (schedule) await server.runScheduledJob(name);
  }
}

it('deletes the id of an old edit', async () => {
  const { api } = await server.createUser();
  const editId = randomUUID();
  await api.put(`/places/${randomUUID()}`).query({ editId }).send(buildPlaceInput()).expect(204);

  await runScheduledJobsAfterOneYear();

  expect(await findTablesContaining(server.getContext().database, editId)).toEqual([]);
});

it('keeps only the tombstone of a deleted route', async () => {
  const rider = await server.createUser();
  const { id } = await createReadyRoute(server, rider);
  await rider.api.delete(`/routes/${id}`).expect(204);

  await runScheduledJobsAfterOneYear();

  expect(await findTablesContaining(server.getContext().database, id)).toEqual(['sync_records']);
});

it('keeps the route of a purged track', async () => {
  const rider = await server.createUser();
  const { id, trackId, notes } = await createReadyRoute(server, rider);
  await rider.api.delete(`/tracks/${trackId}`).expect(204);

  await runScheduledJobsAfterOneYear();

  expect(await fetchRoute(rider, id)).toMatchObject({ trackId: null, notes });
});

it("keeps the share of a purged route's track", async () => {
  const owner = await createPublisher(server);
  const route = await createReadyRoute(server, owner);
  const share = await createShare(owner, { targetId: route.id });
  await owner.api.delete(`/routes/${route.id}`).expect(204);

  await runScheduledJobsAfterOneYear();

  await owner.api.get(`/shares/${share.id}`).expect(200);
});

it('keeps a deleted route that a trip uses', async () => {
  const { organiser, member, trip } = await createGroupWithTrip(server);
  await organiser.api.delete(`/routes/${trip.routeId}`).expect(204);

  await runScheduledJobsAfterOneYear();

  await member.api.get(`/trips/${trip.id}/route`).expect(200);
});
