import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../src/common/database/database';

export interface TestUserProfile {
  id?: string;
  displayName: string;
  isPremium: boolean;
}

/** Returns the user's id. An existing user with that id is left unchanged. */
export async function insertTestUser(
  database: Queryable,
  { id = randomUUID(), displayName, isPremium }: TestUserProfile
): Promise<string> {
  await database.query(
    `INSERT INTO users (id, display_name, premium_until)
     VALUES ($1, $2, CASE WHEN $3 THEN now() + interval '1 year' END)
     ON CONFLICT (id) DO NOTHING`,
    [id, displayName, isPremium]
  );
  return id;
}
