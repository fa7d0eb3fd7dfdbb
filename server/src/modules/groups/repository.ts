import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { GroupSummary, LeaderboardEntry } from './schemas';

export interface Membership {
  isOrganiser: boolean;
}

/** Selects the groups of user `$1`. A trip stays the next one for 12 hours, while it is ridden. */
const SELECT_JOINED_GROUPS = `
  SELECT id, name, owner_id AS "ownerId", invite_code AS "inviteCode", members.ids AS "memberIds",
         members.riders AS members, created_at AS "createdAt",
         (SELECT count(*) FROM trips WHERE group_id = groups.id) AS "tripCount",
         (SELECT json_build_object('id', id, 'name', name, 'date', date) FROM trips
          WHERE group_id = groups.id AND date > now() - interval '12 hours'
          ORDER BY date LIMIT 1) AS "nextTrip"
  FROM groups CROSS JOIN LATERAL (
    SELECT array_agg(user_id ORDER BY joined_at) AS ids,
           json_agg(json_build_object('userId', user_id, 'displayName', display_name,
                                      'joinedAt', joined_at) ORDER BY joined_at) AS riders
    FROM group_members JOIN users ON users.id = user_id WHERE group_id = groups.id) AS members
  WHERE id IN (SELECT group_id FROM group_members WHERE user_id = $1)`;

export async function listGroups(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<GroupSummary>> {
  const { rows } = await database.query<GroupSummary>(
    `${SELECT_JOINED_GROUPS} AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
    [userId, cursor, limit + 1]
  );
  return createPage(rows, limit, (group) => group.id);
}

export function findGroupSummary(
  database: Queryable,
  userId: string,
  id: string
): Promise<GroupSummary | null> {
  return queryFirstRow(database, `${SELECT_JOINED_GROUPS} AND id = $2`, [userId, id]);
}

/** The caller checks access. Members without a ride in a competition trip are left out. */
export async function listLeaderboardEntries(
  database: Queryable,
  groupId: string
): Promise<LeaderboardEntry[]> {
  const { rows } = await database.query<LeaderboardEntry>(
    `SELECT users.id AS "userId", display_name AS "displayName", sum(score) AS "totalScore",
            count(*) AS "tripCount", rank() OVER (ORDER BY sum(score) DESC) AS rank
     FROM best_trip_results JOIN users ON users.id = user_id
     WHERE group_id = $1 AND is_competition
     GROUP BY users.id ORDER BY rank, display_name, users.id`,
    [groupId]
  );
  return rows;
}

/** Returns the id of the new group. */
export async function insertGroup(
  transaction: Transaction,
  { ownerId, name, inviteCode }: Pick<GroupSummary, 'ownerId' | 'name' | 'inviteCode'>
): Promise<string> {
  const { rows } = await transaction.query<{ id: string }>(
    'INSERT INTO groups (owner_id, name, invite_code) VALUES ($1, $2, $3) RETURNING id',
    [ownerId, name, inviteCode]
  );
  return rows[0].id;
}

export async function updateGroup(
  transaction: Transaction,
  id: string,
  { ownerId, name, inviteCode }: Partial<Pick<GroupSummary, 'ownerId' | 'name' | 'inviteCode'>>
): Promise<void> {
  await transaction.query(
    `UPDATE groups
     SET owner_id = coalesce($2, owner_id), name = coalesce($3, name),
         invite_code = coalesce($4, invite_code)
     WHERE id = $1`,
    [id, ownerId, name, inviteCode]
  );
}

export async function deleteGroupRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.query('DELETE FROM groups WHERE id = $1', [id]);
}

export async function lockGroup(transaction: Transaction, id: string): Promise<void> {
  await transaction.query('SELECT 1 FROM groups WHERE id = $1 FOR NO KEY UPDATE', [id]);
}

/** Returns the id of the locked group, or null when no group has `inviteCode`. */
export async function lockGroupByInviteCode(
  transaction: Transaction,
  inviteCode: string
): Promise<string | null> {
  const group = await queryFirstRow<{ id: string }>(
    transaction,
    'SELECT id FROM groups WHERE invite_code = $1 FOR NO KEY UPDATE',
    [inviteCode]
  );
  return group?.id ?? null;
}

export async function isInviteCodeUsed(database: Queryable, inviteCode: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT 1 FROM groups WHERE invite_code = $1', [
    inviteCode,
  ]);
  return rowCount === 1;
}

export function findMembership(
  database: Queryable,
  groupId: string,
  userId: string
): Promise<Membership | null> {
  return queryFirstRow(
    database,
    `SELECT owner_id = user_id AS "isOrganiser"
     FROM group_members JOIN groups ON groups.id = group_id WHERE group_id = $1 AND user_id = $2`,
    [groupId, userId]
  );
}

export async function insertMember(
  transaction: Transaction,
  groupId: string,
  userId: string
): Promise<void> {
  await transaction.query(
    'INSERT INTO group_members (group_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [groupId, userId]
  );
}

/** Also removes the member from the group's trips. */
export async function deleteMember(
  transaction: Transaction,
  groupId: string,
  userId: string
): Promise<void> {
  await transaction.query('DELETE FROM group_members WHERE group_id = $1 AND user_id = $2', [
    groupId,
    userId,
  ]);
}
