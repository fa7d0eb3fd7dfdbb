import { runTransaction, type Database, type Transaction } from '../../common/database/database';
import { buildCoverage } from './coverageRepository';
import { buildFeaturesAndLabels } from './featureRepository';
import {
  activateStagingSchema,
  countStagedRows,
  createStagingTables,
  dropPreviousSchema,
  tryLockMapData,
  type MapDataCounts,
} from './repository';

/**
 * Replaces the `osm` schema in one transaction. `stageSourceData` fills `ways`, `landmarks` and
 * `boundaries` of the schema `osm_staging`, and the temporary table `source_features`.
 */
export async function replaceMapData(
  database: Database,
  stageSourceData: (transaction: Transaction) => Promise<void>
): Promise<MapDataCounts> {
  const counts = await runTransaction(database, async (transaction) => {
    if (!(await tryLockMapData(transaction))) throw new Error('Another map data import is running');
    await createStagingTables(transaction);
    await stageSourceData(transaction);
    await buildFeaturesAndLabels(transaction);
    await buildCoverage(transaction);
    const stagedCounts = await countStagedRows(transaction);
    if (stagedCounts.wayCount === 0) throw new Error('The input has no road, track or path');
    await activateStagingSchema(transaction);
    return stagedCounts;
  });
  await dropPreviousSchema(database);
  return counts;
}
