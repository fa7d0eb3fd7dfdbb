import { beforeEach, describe, expect, it } from 'vitest';
import { createGroup, createGroupWithMember, deleteUsers } from '../../../test/groupFactory';
import {
  createPlaceShare,
  createShare,
  fetchShare,
  joinShare,
  postShare,
} from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { createTrack } from '../../../test/trackFactory';
import type { Group } from '../groups/schemas';
import type { Share } from './schemas';

const server = setUpTestServer();
let organiser: TestUser;
let member: TestUser;
let group: Group;
let share: Share;

beforeEach(async () => {
  ({ organiser, member, group } = await createGroupWithMember(server));
  share = await createShare(organiser, { visibility: 'group', groupId: group.id });
});

async function fetchExploreIds(user: TestUser, query: object = {}): Promise<string[]> {
  const response = await user.api.get('/explore').query(query).expect(200);
  return response.body.items.map(({ id }: Share) => id);
}

async function leaveGroup() {
  await member.api.post(`/groups/${group.id}/leave`).expect(204);
  return member;
}

it('shows a member the share with the name of its group', async () => {
  expect((await fetchShare(member, share.id)).groupName).toBe(group.name);
});

it('lists only group shares for scope=my_groups', async () => {
  await createPlaceShare(organiser);

  expect(await fetchExploreIds(member, { scope: 'my_groups' })).toEqual([share.id]);
});

it('lists the shares of one group', async () => {
  await createShare(member, { visibility: 'group', groupId: (await createGroup(member)).id });

  expect(await fetchExploreIds(member, { groupId: group.id })).toEqual([share.id]);
});

it('clears groupId when the visibility changes', async () => {
  const response = await organiser.api.patch(`/shares/${share.id}`).send({ visibility: 'private' });

  expect(response.body).toMatchObject({ visibility: 'private', groupId: null });
});

describe.each([
  ['a non-member', () => server.createUser()],
  ['a member who has left', leaveGroup],
])('%s', (_name, createOutsider) => {
  let outsider: TestUser;

  beforeEach(async () => {
    outsider = await createOutsider();
  });

  it('finds no share of the group', async () => {
    expect(await fetchExploreIds(outsider)).not.toContain(share.id);
    expect(await fetchExploreIds(outsider, { groupId: group.id })).toEqual([]);
  });

  it('gets 404 for the share', async () => {
    await outsider.api.get(`/shares/${share.id}`).expect(404);
    await outsider.api.get(`/shares/${share.id}/thumbnail`).expect(404);
    await outsider.api.post(`/shares/${share.id}/join`).expect(404);
  });

  it('cannot share with the group', async () => {
    const targetId = await createTrack(outsider);

    await postShare(outsider, { targetId, visibility: 'group', groupId: group.id }).expect(404);
  });
});

it('ends the shares of a member who leaves', async () => {
  await createShare(member, { visibility: 'group', groupId: group.id });

  await leaveGroup();

  expect(await fetchExploreIds(organiser, { groupId: group.id })).toEqual([share.id]);
});

it.each([
  ['leaves the group', leaveGroup],
  ['deletes the account', () => deleteUsers(server, [member])],
])('frees the slot of a member who %s', async (_action, removeMember) => {
  await joinShare(member, share.id);

  await removeMember();

  expect((await fetchShare(organiser, share.id)).ridersCount).toBe(0);
});

it("keeps a member's copy when the owner's account is deleted", async () => {
  const { trackId } = await joinShare(member, share.id);

  await deleteUsers(server, [organiser]);

  await member.api.get(`/tracks/${trackId}`).expect(200);
});

it('ends the shares of a deleted group', async () => {
  await joinShare(member, share.id);

  await organiser.api.delete(`/groups/${group.id}`).expect(204);

  await organiser.api.get(`/shares/${share.id}`).expect(404);
});
