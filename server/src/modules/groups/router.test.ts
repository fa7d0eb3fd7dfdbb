import { MAX_GROUP_MEMBER_COUNT } from '@dustbook/core/limits';
import { describe, expect, it } from 'vitest';
import {
  createGroup,
  createGroupWithMember,
  createGroupWithTrip,
  createMember,
  deleteUsers,
  fetchGroup,
} from '../../../test/groupFactory';
import { setUpTestServer } from '../../../test/testServer';
import { getClientAddress } from '../../common/authentication/clientAddress';
import { consumeAttempt } from '../../common/rateLimiting';
import { ADDRESS_JOIN_LIMIT, USER_JOIN_LIMIT } from './joinAttempts';
import { groupSchema } from './schemas';

const server = setUpTestServer(() => ({ TRUSTED_PROXY_COUNT: '1' }));

/** No generated code contains a zero. */
const UNUSED_INVITE_CODE = '000000';

describe('reading', () => {
  it('makes the creator the organiser and only member', async () => {
    const organiser = await server.createUser();

    const group = await createGroup(organiser);

    expect(group).toMatchObject({ ownerId: organiser.id, memberIds: [organiser.id] });
  });

  it('generates an invite code of 6 unambiguous characters', async () => {
    const group = await createGroup(await server.createUser());

    expect(group.inviteCode).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });

  it('returns a group as its schema describes', async () => {
    const { member, group } = await createGroupWithTrip(server);

    const body = await fetchGroup(member, group.id);

    expect(groupSchema.parse(body)).toEqual(body);
  });

  it('lists a group with its next trip', async () => {
    const { member, group, trip } = await createGroupWithTrip(server);

    const { body } = await member.api.get('/groups');

    expect(body.items).toMatchObject([{ id: group.id, tripCount: 1, nextTrip: { id: trip.id } }]);
  });

  it('does not return a past trip as the next trip', async () => {
    const { organiser, group, trip } = await createGroupWithTrip(server);

    await organiser.api.patch(`/trips/${trip.id}`).send({ date: '2020-01-01T08:00:00Z' });

    expect((await fetchGroup(organiser, group.id)).nextTrip).toBeNull();
  });
});

describe('joining', () => {
  it('accepts the code in lower case', async () => {
    const group = await createGroup(await server.createUser());
    const rider = await server.createUser();

    const { body } = await rider.api
      .post('/groups/join')
      .send({ inviteCode: group.inviteCode.toLowerCase() });

    expect(body.memberIds).toEqual([group.ownerId, rider.id]);
  });

  it('accepts the group id with its code', async () => {
    const { id, ownerId, inviteCode } = await createGroup(await server.createUser());
    const rider = await server.createUser();

    const { body } = await rider.api.post(`/groups/${id}/join`).send({ inviteCode });

    expect(body.memberIds).toEqual([ownerId, rider.id]);
  });

  it("refuses the group id with another group's code", async () => {
    const { id } = await createGroup(await server.createUser());
    const rider = await server.createUser();
    const { inviteCode } = await createGroup(rider);

    const { body } = await rider.api.post(`/groups/${id}/join`).send({ inviteCode }).expect(404);

    expect(body.error.code).toBe('invalid_invite_code');
  });

  it('adds a member who joins twice once', async () => {
    const { organiser, member, group } = await createGroupWithMember(server);

    const { body } = await member.api.post('/groups/join').send({ inviteCode: group.inviteCode });

    expect(body.memberIds).toEqual([organiser.id, member.id]);
  });

  it('refuses even the right code after the maximum of failed attempts', async () => {
    const { id, inviteCode } = await createGroup(await server.createUser());
    const rider = await server.createUser();
    for (let attempt = 0; attempt < USER_JOIN_LIMIT.maxAttemptCount; attempt++) {
      await rider.api.post('/groups/join').send({ inviteCode: UNUSED_INVITE_CODE }).expect(404);
    }

    const response = await rider.api.post(`/groups/${id}/join`).send({ inviteCode });

    expect(response.status).toBe(429);
  });

  it('counts the failed attempts of one IPv6 network together', async () => {
    const network = getClientAddress({ ip: '2001:db8::1' });
    for (let attempt = 0; attempt < ADDRESS_JOIN_LIMIT.maxAttemptCount; attempt++) {
      await consumeAttempt(server.getContext().database, ADDRESS_JOIN_LIMIT, network);
    }
    const rider = await server.createUser();

    const response = await rider.api
      .post('/groups/join')
      .set('X-Forwarded-For', '2001:db8::2')
      .send({ inviteCode: UNUSED_INVITE_CODE });

    expect(response.status).toBe(429);
  });

  it('does not count successful attempts', async () => {
    const { inviteCode } = await createGroup(await server.createUser());
    const rider = await server.createUser();
    for (let attempt = 0; attempt < USER_JOIN_LIMIT.maxAttemptCount; attempt++) {
      await rider.api.post('/groups/join').send({ inviteCode });
    }

    const response = await rider.api.post('/groups/join').send({ inviteCode });

    expect(response.status).toBe(200);
  });

  it('refuses a member above the maximum', async () => {
    const { id, inviteCode } = await createGroup(await server.createUser());
    await server.getContext().database.query(
      `WITH riders AS (
         INSERT INTO users (display_name) SELECT 'Rider' FROM generate_series(2, $2) RETURNING id)
       INSERT INTO group_members (group_id, user_id) SELECT $1, id FROM riders`,
      [id, MAX_GROUP_MEMBER_COUNT]
    );
    const rider = await server.createUser();

    const { body } = await rider.api.post('/groups/join').send({ inviteCode }).expect(409);

    expect(body.error.code).toBe('group_full');
  });
});

describe('organising', () => {
  it('renames the group', async () => {
    const { organiser, member, group } = await createGroupWithMember(server);

    await organiser.api.patch(`/groups/${group.id}`).send({ name: 'Dune club' });

    expect((await fetchGroup(member, group.id)).name).toBe('Dune club');
  });

  it('invalidates the previous code when the code is renewed', async () => {
    const { organiser, group } = await createGroupWithMember(server);
    const rider = await server.createUser();
    await organiser.api.post(`/groups/${group.id}/invite-code`).expect(200);

    const response = await rider.api.post('/groups/join').send({ inviteCode: group.inviteCode });

    expect(response.status).toBe(404);
  });

  it('does not let a removed member join again with the previous code', async () => {
    const { organiser, member, group } = await createGroupWithMember(server);
    await organiser.api.delete(`/groups/${group.id}/members/${member.id}`).expect(200);

    const response = await member.api.post('/groups/join').send({ inviteCode: group.inviteCode });

    expect(response.status).toBe(404);
  });

  it('transfers the group to a member', async () => {
    const { organiser, member, group } = await createGroupWithMember(server);

    const { body } = await organiser.api
      .put(`/groups/${group.id}/owner`)
      .send({ userId: member.id });

    expect(body).toMatchObject({ ownerId: member.id, memberIds: [organiser.id, member.id] });
  });

  it('does not transfer the group to a non-member', async () => {
    const { organiser, group } = await createGroupWithMember(server);
    const { id: userId } = await server.createUser();

    const response = await organiser.api.put(`/groups/${group.id}/owner`).send({ userId });

    expect(response.status).toBe(404);
  });

  it('does not let the organiser leave', async () => {
    const { organiser, group } = await createGroupWithMember(server);

    const { body } = await organiser.api.post(`/groups/${group.id}/leave`).expect(409);

    expect(body.error.code).toBe('organiser_cannot_leave');
  });

  it('deletes the trips with the group', async () => {
    const { organiser, member, group } = await createGroupWithTrip(server);

    await organiser.api.delete(`/groups/${group.id}`).expect(204);

    expect((await member.api.get('/trips')).body.items).toEqual([]);
  });
});

describe("deletion of the organiser's account", () => {
  it('makes the earliest remaining member the organiser', async () => {
    const { organiser, member, group } = await createGroupWithMember(server);
    await createMember(server, group, 'Later member');

    await deleteUsers(server, [organiser]);

    expect((await fetchGroup(member, group.id)).ownerId).toBe(member.id);
  });

  it('skips a member who is deleted by the same statement', async () => {
    const { organiser, member, group } = await createGroupWithMember(server);
    const laterMember = await createMember(server, group, 'Later member');

    await deleteUsers(server, [organiser, member]);

    expect((await fetchGroup(laterMember, group.id)).ownerId).toBe(laterMember.id);
  });

  it('deletes a group that has no other member', async () => {
    const organiser = await server.createUser();
    const { inviteCode } = await createGroup(organiser);
    const rider = await server.createUser();

    await deleteUsers(server, [organiser]);

    expect((await rider.api.post('/groups/join').send({ inviteCode })).status).toBe(404);
  });
});
