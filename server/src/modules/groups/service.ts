import { INVITE_CODE_LENGTH } from '@dustbook/core/groups';
import { MAX_GROUP_MEMBER_COUNT } from '@dustbook/core/limits';
import { enforceCountLimit } from '../../common/count-limits/countLimits';
import {
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../../common/database/database';
import { ConflictError, HttpError, NotFoundError } from '../../common/errors';
import { generateRandomCode } from '../../common/randomCode';
import { listGroupTrips } from '../trips/repository';
import { lockGroupAsMember, runAsOrganiser } from './groupAccess';
import {
  deleteGroupRow,
  deleteMember,
  findGroupSummary,
  findMembership,
  insertGroup,
  insertMember,
  isInviteCodeUsed,
  listLeaderboardEntries,
  lockGroupByInviteCode,
  updateGroup,
  type Membership,
} from './repository';
import type { Group } from './schemas';

export interface JoinRequest {
  inviteCode: string;
  /** When given, the code must be that of this group. */
  groupId?: string;
}

export async function getGroup(database: Queryable, userId: string, id: string): Promise<Group> {
  const summary = await findGroupSummary(database, userId, id);
  if (!summary) throw new NotFoundError('Group', id);
  return {
    ...summary,
    trips: await listGroupTrips(database, userId, id),
    leaderboard: await listLeaderboardEntries(database, id),
  };
}

async function generateUnusedInviteCode(database: Queryable): Promise<string> {
  let inviteCode: string;
  do inviteCode = generateRandomCode(INVITE_CODE_LENGTH);
  while (await isInviteCodeUsed(database, inviteCode));
  return inviteCode;
}

async function replaceInviteCode(transaction: Transaction, id: string): Promise<void> {
  await updateGroup(transaction, id, { inviteCode: await generateUnusedInviteCode(transaction) });
}

async function getMembership(database: Queryable, id: string, userId: string): Promise<Membership> {
  const membership = await findMembership(database, id, userId);
  if (!membership) throw new NotFoundError('Member', userId);
  return membership;
}

async function endMembership(transaction: Transaction, id: string, userId: string): Promise<void> {
  const { isOrganiser } = await getMembership(transaction, id, userId);
  if (isOrganiser) {
    throw new ConflictError(
      'organiser_cannot_leave',
      `User ${userId} must transfer or delete group ${id} instead`
    );
  }
  await deleteMember(transaction, id, userId);
}

export function createGroup(database: Database, ownerId: string, name: string): Promise<Group> {
  return runTransaction(database, async (transaction) => {
    const inviteCode = await generateUnusedInviteCode(transaction);
    const id = await insertGroup(transaction, { ownerId, name, inviteCode });
    await insertMember(transaction, id, ownerId);
    await enforceCountLimit(transaction, 'group', ownerId);
    return getGroup(transaction, ownerId, id);
  });
}

/** Runs an organiser's change and returns the changed group. */
function changeGroup(
  database: Database,
  userId: string,
  id: string,
  writeChanges: (transaction: Transaction) => Promise<void>
): Promise<Group> {
  return runAsOrganiser(database, userId, id, async (transaction) => {
    await writeChanges(transaction);
    return getGroup(transaction, userId, id);
  });
}

export function renameGroup(
  database: Database,
  userId: string,
  id: string,
  name: string
): Promise<Group> {
  return changeGroup(database, userId, id, (transaction) => updateGroup(transaction, id, { name }));
}

export function renewInviteCode(database: Database, userId: string, id: string): Promise<Group> {
  return changeGroup(database, userId, id, (transaction) => replaceInviteCode(transaction, id));
}

/** Also renews the invite code, with which the removed member could otherwise join again. */
export function removeMember(
  database: Database,
  userId: string,
  id: string,
  memberId: string
): Promise<Group> {
  return changeGroup(database, userId, id, async (transaction) => {
    await endMembership(transaction, id, memberId);
    await replaceInviteCode(transaction, id);
  });
}

export function transferGroup(
  database: Database,
  userId: string,
  id: string,
  newOwnerId: string
): Promise<Group> {
  return changeGroup(database, userId, id, async (transaction) => {
    await getMembership(transaction, id, newOwnerId);
    await updateGroup(transaction, id, { ownerId: newOwnerId });
  });
}

export function deleteGroup(database: Database, userId: string, id: string): Promise<void> {
  return runAsOrganiser(database, userId, id, (transaction) => deleteGroupRow(transaction, id));
}

export function joinGroup(
  database: Database,
  userId: string,
  { inviteCode, groupId }: JoinRequest
): Promise<Group> {
  return runTransaction(database, async (transaction) => {
    const id = await lockGroupByInviteCode(transaction, inviteCode);
    if (!id || (groupId && groupId.toLowerCase() !== id)) {
      throw new HttpError(404, 'invalid_invite_code', `No group matches inviteCode=${inviteCode}`);
    }
    await insertMember(transaction, id, userId);
    await enforceCountLimit(transaction, 'group', userId);
    const group = await getGroup(transaction, userId, id);
    if (group.members.length > MAX_GROUP_MEMBER_COUNT) {
      throw new ConflictError(
        'group_full',
        `Group ${id} has reached maxMemberCount=${MAX_GROUP_MEMBER_COUNT}`,
        { maxMemberCount: MAX_GROUP_MEMBER_COUNT }
      );
    }
    return group;
  });
}

export function leaveGroup(database: Database, userId: string, id: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockGroupAsMember(transaction, userId, id);
    await endMembership(transaction, id, userId);
  });
}
