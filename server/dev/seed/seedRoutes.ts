import { randomUUID } from 'node:crypto';
import { getPositionAtDistance, measurePath } from '@dustbook/core/geometry';
import type { SpeedZone } from '@dustbook/core/route';
import { v5 as createNameBasedUuid } from 'uuid';
import type { ServerContext } from '../../src/common/context';
import { runTransaction } from '../../src/common/database/database';
import { upsertSpeedZones } from '../../src/modules/route-plans/repository';
import { convertRouteJob } from '../../src/modules/routes/conversionJobs';
import { markRouteConverting } from '../../src/modules/routes/repository';
import { putRoute } from '../../src/modules/routes/service';
import { putTrack } from '../../src/modules/tracks/service';
import { buildDemoTrack, DEMO_ITINERARIES, type DemoItinerary } from '../demoRegion/demoTracks';
import { TEST_USERS } from '../testLogins/testUsers';

/** The ids depend only on the owner and the name, so a seed that was interrupted adds no duplicate. */
async function seedDraftRoute(
  { database }: ServerContext,
  ownerId: string,
  itinerary: DemoItinerary
): Promise<{ trackId: string; routeId: string }> {
  const trackId = createNameBasedUuid(`track/${itinerary.name}`, ownerId);
  const routeId = createNameBasedUuid(`route/${itinerary.name}`, ownerId);
  await putTrack(database, { ownerId, recordId: trackId }, buildDemoTrack(itinerary));
  await putRoute(database, { ownerId, recordId: routeId }, { name: itinerary.name, trackId });
  return { trackId, routeId };
}

/** Runs the conversion job directly, because the worker starts after the seed. */
async function seedReadyRoute(
  context: ServerContext,
  ownerId: string,
  itinerary: DemoItinerary,
  speedZones: SpeedZone[] = []
): Promise<{ trackId: string; routeId: string }> {
  const ids = await seedDraftRoute(context, ownerId, itinerary);
  const conversionId = randomUUID();
  await runTransaction(context.database, async (transaction) => {
    await upsertSpeedZones(transaction, ids.routeId, speedZones);
    await markRouteConverting(transaction, ids.routeId, conversionId, false);
  });
  await convertRouteJob.runJob(context, { conversionId });
  return ids;
}

/** Returns the zone of the dune crossing, through the village of Tassilt. */
function buildVillageSpeedZone(ownerId: string): SpeedZone {
  const path = measurePath(buildDemoTrack(DEMO_ITINERARIES.duneCrossing).points);
  const startDistM = 2400;
  const endDistM = 3300;
  return {
    id: createNameBasedUuid('speed-zone', ownerId),
    startDistM,
    endDistM,
    limitKmh: 30,
    start: getPositionAtDistance(path, startDistM),
    end: getPositionAtDistance(path, endDistM),
  };
}

export async function seedRoutes(context: ServerContext): Promise<void> {
  const { free, premium } = TEST_USERS;
  await seedDraftRoute(context, free.id, DEMO_ITINERARIES.mesaTrail);
  await seedReadyRoute(context, free.id, DEMO_ITINERARIES.palmGroves);
  await seedDraftRoute(context, premium.id, DEMO_ITINERARIES.caravanPiste);
  await seedReadyRoute(context, premium.id, DEMO_ITINERARIES.ridgePiste);
  for (const { id } of [free, premium]) {
    await seedReadyRoute(context, id, DEMO_ITINERARIES.oldMineRoad);
    await seedReadyRoute(context, id, DEMO_ITINERARIES.duneCrossing, [buildVillageSpeedZone(id)]);
  }
}
