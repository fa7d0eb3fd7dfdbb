import type { Database } from '../../src/common/database/database';
import { findDatasetId } from '../../src/modules/map-data/repository';
import { replaceMapData } from '../../src/modules/map-data/service';
import { buildLandscape, type DemoFeature } from './landscape';
import { stageFeatures, stageLandmarks, stageWays, type DemoLandmark } from './repository';
import {
  buildSideTracks,
  DEMO_WAYS,
  JUNCTIONS,
  listPointsBetween,
  type DemoWay,
} from './roadNetwork';
import { buildSettlementFeatures, buildStreets, SETTLEMENTS } from './settlements';

function buildWayLabels({ name, ref, points }: DemoWay): DemoFeature[] {
  if (ref) return [{ kind: 'road_ref', name: ref, points }];
  return name ? [{ kind: 'road_name', name, points }] : [];
}

function buildLandmarks(): DemoLandmark[] {
  const { mine, gorge, roundaboutEast, eastTurn } = JUNCTIONS;
  return [
    { kind: 'gate', point: listPointsBetween(mine, gorge)[20] },
    {
      kind: 'fuel',
      name: 'Station Tamrout',
      point: listPointsBetween(roundaboutEast, eastTurn)[4],
    },
    ...SETTLEMENTS.map(({ name, center }): DemoLandmark => ({
      kind: 'village',
      name,
      point: center,
    })),
  ];
}

/** Loads a fictional desert valley as the map data, unless the database already has map data. */
export async function loadDemoRegion(database: Database): Promise<void> {
  if (await findDatasetId(database)) return;
  await replaceMapData(database, async (transaction) => {
    const ways = [
      ...DEMO_WAYS,
      ...DEMO_WAYS.flatMap(buildSideTracks),
      ...SETTLEMENTS.flatMap(buildStreets),
    ];
    await stageWays(transaction, ways);
    await stageFeatures(transaction, [
      ...buildLandscape(),
      ...SETTLEMENTS.flatMap((settlement) => buildSettlementFeatures(settlement, ways)),
      ...ways.flatMap(buildWayLabels),
    ]);
    await stageLandmarks(transaction, buildLandmarks());
  });
}
