import type { ServerContext } from '../../src/common/context';
import { insertTestUser } from '../testLogins/repository';
import { TEST_USERS } from '../testLogins/testUsers';

export async function seedDatabase({ database }: ServerContext): Promise<void> {
  for (const profile of Object.values(TEST_USERS)) await insertTestUser(database, profile);
}
