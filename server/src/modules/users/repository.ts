import { queryFirstRow, type Queryable } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import type { ProfileInput, User } from './schemas';

export async function getUser(database: Queryable, id: string): Promise<User> {
  const user = await queryFirstRow<User>(
    database,
    `SELECT id, display_name AS "displayName", units, premium_until AS "premiumUntil",
            created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [id]
  );
  if (!user) throw new NotFoundError('User', id);
  return user;
}

export async function updateProfile(
  database: Queryable,
  id: string,
  { displayName, units }: ProfileInput
): Promise<void> {
  await database.query('UPDATE users SET display_name = $2, units = $3 WHERE id = $1', [
    id,
    displayName,
    units,
  ]);
}
