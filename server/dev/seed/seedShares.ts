import { v5 as createNameBasedUuid } from 'uuid';
import type { ServerContext } from '../../src/common/context';
import type { Database } from '../../src/common/database/database';
import { listGroups } from '../../src/modules/groups/repository';
import { putPlace } from '../../src/modules/places/service';
import { listRouteSummariesByIds } from '../../src/modules/routes/repository';
import { joinShare } from '../../src/modules/shares/joining';
import { createShare } from '../../src/modules/shares/publishing';
import { listOwnShares } from '../../src/modules/shares/repository';
import type { ShareInput } from '../../src/modules/shares/schemas';
import { toPosition } from '../demoRegion/shapes';
import { insertTestUser } from '../testLogins/repository';
import { TEST_USERS } from '../testLogins/testUsers';
import {
  DEMO_PUBLISHERS,
  EXPLORE_RIDERS,
  DEMO_GROUP_SHARES,
  type DemoGroupShares,
  type DemoOccupancy,
  type DemoPlace,
  type DemoPublisher,
} from './demoShares';
import { getSeedRecordId, seedReadyRoute } from './seedRoutes';

const GROUP_OCCUPANCY: DemoOccupancy = { capacity: 10, ridersCount: 2 };

/** Returns the id of the place. */
async function seedPlace(
  database: Database,
  ownerId: string,
  { name, point, note }: DemoPlace
): Promise<string> {
  const recordId = createNameBasedUuid(`place/${name}`, ownerId);
  await putPlace(database, { ownerId, recordId }, { name, note, ...toPosition(point) });
  return recordId;
}

/** Keeps an existing share of the target, so that an interrupted seed can run again. */
async function seedShare(
  database: Database,
  ownerId: string,
  input: ShareInput & DemoOccupancy,
  candidateIds: string[] = EXPLORE_RIDERS.map(({ id }) => id)
): Promise<void> {
  const { items } = await listOwnShares(database, ownerId, { targetId: input.targetId, limit: 1 });
  const share = items.at(0) ?? (await createShare(database, ownerId, input));
  const riderIds = candidateIds.filter((id) => id !== ownerId).slice(0, input.ridersCount);
  for (const riderId of riderIds) await joinShare(database, riderId, share.id);
}

async function seedPublisher(
  context: ServerContext,
  { id, tracks, places }: DemoPublisher
): Promise<void> {
  const { database } = context;
  for (const place of places) {
    const targetId = await seedPlace(database, id, place);
    await seedShare(database, id, { ...place, kind: 'place', targetId, visibility: 'public' });
  }
  for (const track of tracks) await seedReadyRoute(context, id, track);
  for (const track of tracks) {
    const targetId = getSeedRecordId('route', id, track);
    await seedShare(database, id, { ...track, kind: 'track', targetId, visibility: 'public' });
  }
}

/** Skips a group or a route that the organiser has deleted. */
async function seedGroupShares(
  database: Database,
  { ownerId, place, itinerary }: DemoGroupShares
): Promise<void> {
  const groups = await listGroups(database, ownerId, { limit: 200 });
  const group = groups.items.find((item) => item.ownerId === ownerId);
  if (!group) return;
  const testUserIds = Object.values(TEST_USERS).map(({ id }) => id);
  const riderIds = group.memberIds.filter((id) => !testUserIds.includes(id));
  const settings = { ...GROUP_OCCUPANCY, visibility: 'group' as const, groupId: group.id };
  const placeId = await seedPlace(database, ownerId, place);
  await seedShare(database, ownerId, { ...settings, kind: 'place', targetId: placeId }, riderIds);
  const routeId = getSeedRecordId('route', ownerId, itinerary);
  const route = (await listRouteSummariesByIds(database, ownerId, [routeId])).at(0);
  if (!route) return;
  await seedShare(database, ownerId, { ...settings, kind: 'track', targetId: route.id }, riderIds);
}

/** Runs after the seeds of the test users' routes and groups. */
export async function seedShares(context: ServerContext): Promise<void> {
  for (const shares of DEMO_GROUP_SHARES) await seedGroupShares(context.database, shares);
  for (const rider of EXPLORE_RIDERS) await insertTestUser(context.database, rider);
  for (const publisher of DEMO_PUBLISHERS) await seedPublisher(context, publisher);
}
