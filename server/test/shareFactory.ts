import type { PlaceInput } from '../src/modules/places/schemas';
import type { OwnShare, ShareCopy, ShareDetail, ShareInput } from '../src/modules/shares/schemas';
import { createPlace } from './placeFactory';
import type { TestUser } from './testServer';
import { createTrack } from './trackFactory';

/** Returns a user who has the two other tracks that publishing a track requires. */
export async function createPublisher(server: { createUser: () => Promise<TestUser> }) {
  const user = await server.createUser();
  await createTrack(user);
  await createTrack(user);
  return user;
}

export function postShare(owner: TestUser, input: Partial<ShareInput>) {
  return owner.api
    .post('/shares')
    .send({ kind: 'track', visibility: 'public', capacity: 10, ...input });
}

/** Shares a new track, unless `input` has a `targetId`. */
export async function createShare(
  owner: TestUser,
  input: Partial<ShareInput> = {}
): Promise<OwnShare> {
  const targetId = input.targetId ?? (await createTrack(owner));
  return (await postShare(owner, { ...input, targetId }).expect(201)).body;
}

export async function createPlaceShare(
  owner: TestUser,
  place: Partial<PlaceInput> = {},
  input: Partial<ShareInput> = {}
) {
  return createShare(owner, { kind: 'place', targetId: await createPlace(owner, place), ...input });
}

export async function fetchShare(user: TestUser, id: string): Promise<ShareDetail> {
  return (await user.api.get(`/shares/${id}`).expect(200)).body;
}

export async function joinShare(user: TestUser, id: string): Promise<ShareCopy> {
  return (await user.api.post(`/shares/${id}/join`).expect(200)).body;
}
