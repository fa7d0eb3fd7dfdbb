import { randomUUID } from 'node:crypto';
import type { Route } from '../src/modules/routes/schemas';
import type { TrackInput } from '../src/modules/tracks/schemas';
import type { TestUser } from './testServer';
import { createTrack } from './trackFactory';

export async function fetchRoute(user: TestUser, id: string): Promise<Route> {
  return (await user.api.get(`/routes/${id}`).expect(200)).body;
}

export async function createDraftRoute(user: TestUser, track: Partial<TrackInput> = {}) {
  const id = randomUUID();
  const trackId = await createTrack(user, track);
  await user.api
    .put(`/routes/${id}`)
    .send({ name: track.name ?? 'Test route', trackId })
    .expect(204);
  return fetchRoute(user, id);
}

export async function convertRoute(
  server: { runJobs: () => Promise<void> },
  user: TestUser,
  id: string
) {
  await user.api.post(`/routes/${id}/convert`).expect(204);
  await server.runJobs();
  return fetchRoute(user, id);
}

export async function createReadyRoute(
  server: { runJobs: () => Promise<void> },
  user: TestUser,
  track: Partial<TrackInput> = {}
) {
  const draft = await createDraftRoute(user, track);
  return convertRoute(server, user, draft.id);
}
