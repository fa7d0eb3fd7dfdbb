import { randomUUID } from 'node:crypto';
import demoRide from '@dev/fixtures/demoRide.json';
import { Route, type TrackPoint } from '@/shared/api/generated/schemas';
import { expect, type Rider } from './fixtures';

/** A ride through the demo region, on tarmac, on tracks and off-piste. */
export const DEMO_POINTS: TrackPoint[] = demoRide.geometry.map((point) => ({ ...point, t: null }));

interface TrackFields {
  name?: string;
  points?: TrackPoint[];
}

/** Returns the id of the new track. */
export async function createTrack(
  { api }: Rider,
  { name = 'Valley ride', points = DEMO_POINTS }: TrackFields = {}
) {
  const id = randomUUID();
  await api.put(`/tracks/${id}`, { data: { name, points, source: 'gpx' } });
  return id;
}

export async function fetchRoute({ api }: Rider, id: string) {
  return Route.parse(await (await api.get(`/routes/${id}`)).json());
}

export async function createDraftRoute(
  rider: Rider,
  { name = 'Valley ride', points }: TrackFields = {}
) {
  const id = randomUUID();
  await rider.api.put(`/routes/${id}`, {
    data: { name, trackId: await createTrack(rider, { name, points }) },
  });
  return fetchRoute(rider, id);
}

export async function convertRoute(rider: Rider, id: string) {
  await rider.api.post(`/routes/${id}/convert`);
  await expect.poll(async () => (await fetchRoute(rider, id)).status).toBe('ready');
  return fetchRoute(rider, id);
}

export async function createReadyRoute(rider: Rider, track: TrackFields = {}) {
  return convertRoute(rider, (await createDraftRoute(rider, track)).id);
}
