import { randomUUID } from 'node:crypto';
import type { PlaceInput } from '../src/modules/places/schemas';
import type { TestUser } from './testServer';

export function buildPlaceInput(overrides: Partial<PlaceInput> = {}): PlaceInput {
  return { name: 'Test place', lat: 30, lon: -5, note: '', ...overrides };
}

/** Returns the id of the new place. */
export async function createPlace(user: TestUser, overrides: Partial<PlaceInput> = {}) {
  const id = randomUUID();
  await user.api.put(`/places/${id}`).send(buildPlaceInput(overrides)).expect(204);
  return id;
}
