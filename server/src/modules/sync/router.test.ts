import { expect, it } from 'vitest';
import { createDraftRoute } from '../../../test/routeFactory';
import { syncContractCases, type SendRequest } from '../../../test/syncContract';
import { setUpTestServer } from '../../../test/testServer';
import { createTrack } from '../../../test/trackFactory';

const server = setUpTestServer();

it.each(syncContractCases)('$title', async ({ runRequests, expected }) => {
  const { api } = await server.createUser();
  const sendRequest: SendRequest = async (method, path, requestBody) => {
    const { status, body } = await api[method](path).send(requestBody);
    if (method === 'post') await server.runJobs();
    return { status, body };
  };

  expect(await runRequests(sendRequest)).toMatchObject(expected);
});

it('lists no point lists', async () => {
  const user = await server.createUser();
  await createDraftRoute(user);

  const { body } = await user.api.get('/sync/changes').expect(200);

  expect(body.tracks[0]).not.toHaveProperty('points');
  expect(body.routes[0]).not.toHaveProperty('geometry');
});

it("does not list another user's changes", async () => {
  await createTrack(await server.createUser());
  const user = await server.createUser();

  const { body } = await user.api.get('/sync/changes').expect(200);

  expect(body).toMatchObject({ tracks: [], deletions: [] });
});

it('keeps the latest of concurrent edits', async () => {
  const user = await server.createUser();
  const path = `/places/${crypto.randomUUID()}`;

  await Promise.all(
    [3, 8, 1, 9, 2, 7, 4, 6, 5].map((day) =>
      user.api
        .put(path)
        .query({ editedAt: `2026-01-0${day}T08:00:00Z` })
        .send({ name: `Day ${day}`, lat: 30, lon: -5, note: '' })
        .expect(204)
    )
  );

  expect((await user.api.get(path)).body.name).toBe('Day 9');
});

it('lists a new change after the restore of a backup that is older than the cursor', async () => {
  const user = await server.createUser();
  await createTrack(user);
  const { cursor } = (await user.api.get('/sync/changes')).body;
  await server.getContext().database.query('TRUNCATE sync_counters, sync_records');
  const trackId = await createTrack(user);

  const { body } = await user.api.get('/sync/changes').query({ cursor });

  expect(body.tracks).toMatchObject([{ id: trackId }]);
});
