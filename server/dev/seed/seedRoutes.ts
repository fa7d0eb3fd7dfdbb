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

/** The id is derived, so that other seeds can refer to it and a repeated seed adds no duplicate. */
export function getSeedRecordId(
  recordType: 'track' | 'route',
  ownerId: string,
  { name }: DemoItinerary
): string {
  return createNameBasedUuid(`${recordType}/${name}`, ownerId);
}

async function seedDraftRoute(
  { database }: ServerContext,
  ownerId: string,
  itinerary: DemoItinerary
): Promise<void> {
  const trackId = getSeedRecordId('track', ownerId, itinerary);
  const routeId = getSeedRecordId('route', ownerId, itinerary);
  await putTrack(database, { ownerId, recordId: trackId }, buildDemoTrack(itinerary));
  await putRoute(database, { ownerId, recordId: routeId }, { name: itinerary.name, trackId });
}

/** Runs the conversion job directly, because the worker starts after the seed. */
export async function seedReadyRoute(
  context: ServerContext,
  ownerId: string,
  itinerary: DemoItinerary,
  speedZones: SpeedZone[] = []
): Promise<void> {
  await seedDraftRoute(context, ownerId, itinerary);
  const routeId = getSeedRecordId('route', ownerId, itinerary);
  const conversionId = randomUUID();
  await runTransaction(context.database, async (transaction) => {
    await upsertSpeedZones(transaction, routeId, speedZones);
    await markRouteConverting(transaction, routeId, conversionId, false);
  });
  await convertRouteJob.runJob(context, { conversionId });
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
