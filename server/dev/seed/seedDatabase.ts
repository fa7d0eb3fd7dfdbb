import type { ServerContext } from '../../src/common/context';
import { loadDemoRegion } from '../demoRegion/demoRegion';
import { insertTestUser } from '../testLogins/repository';
import { TEST_USERS } from '../testLogins/testUsers';
import { listCompletedSeedNames, markSeedCompleted } from './repository';
import { seedGroups } from './seedGroups';
import { seedRoutes } from './seedRoutes';
import { seedShares } from './seedShares';

/** They run in this order, and each one once per database, so deleted records stay deleted. */
const SEEDS: Record<string, (context: ServerContext) => Promise<void>> = {
  routes: seedRoutes,
  groups: seedGroups,
  shares: seedShares,
};

export async function seedDatabase(context: ServerContext): Promise<void> {
  const { database } = context;
  for (const profile of Object.values(TEST_USERS)) await insertTestUser(database, profile);
  await loadDemoRegion(database);
  const completedNames = await listCompletedSeedNames(database);
  for (const [name, runSeed] of Object.entries(SEEDS)) {
    if (completedNames.includes(name)) continue;
    await runSeed(context);
    await markSeedCompleted(database, name);
  }
}
