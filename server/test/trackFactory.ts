import { randomUUID } from 'node:crypto';
import { movePosition } from '@dustbook/core/geometry';
import type { TrackInput } from '../src/modules/tracks/schemas';
import type { TestUser } from './testServer';

/** Returns a straight line. */
export function buildTrackPoints({
  start = { lat: 30, lon: -5 },
  bearingDeg = 90,
  pointCount = 21,
  spacingM = 50,
} = {}) {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...movePosition(start, bearingDeg, index * spacingM),
    ele: null,
    t: null,
  }));
}

export function buildTrackInput(overrides: Partial<TrackInput> = {}): TrackInput {
  return { name: 'Test track', source: 'gpx', points: buildTrackPoints(), ...overrides };
}

/** Returns the id of the new track. */
export async function createTrack(user: TestUser, overrides: Partial<TrackInput> = {}) {
  const id = randomUUID();
  await user.api.put(`/tracks/${id}`).send(buildTrackInput(overrides)).expect(204);
  return id;
}
