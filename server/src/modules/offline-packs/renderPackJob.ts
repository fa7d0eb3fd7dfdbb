import { z } from 'zod';
import type { Database, Queryable } from '../../common/database/database';
import { isTransientDatabaseError } from '../../common/database/databaseErrors';
import { defineJob } from '../../common/jobs/job';
import { enqueueJob } from '../../common/jobs/repository';
import { getMapRevision, getTile } from '../tiles/service';
import { linkPackTile, listPendingTiles } from './packTileRepository';
import { updatePackStatus } from './repository';

const TILES_PER_BATCH = 32;
/** A larger pack continues in a new job, so that conversions and shutdown do not wait for all of it. */
const BATCHES_PER_JOB = 12;

const payloadSchema = z.object({ packId: z.uuid(), ownerId: z.uuid() });

export function enqueuePackJob(
  database: Queryable,
  payload: z.infer<typeof payloadSchema>
): Promise<void> {
  return enqueueJob(database, {
    name: renderPackJob.name,
    payload,
    userId: payload.ownerId,
    key: payload.packId,
  });
}

/** Returns true when no tile is pending, which is also the case for a deleted pack. */
async function renderPendingTiles(database: Database, packId: string): Promise<boolean> {
  const mapRevision = await getMapRevision(database);
  for (let batchIndex = 0; batchIndex < BATCHES_PER_JOB; batchIndex++) {
    const tiles = await listPendingTiles(database, packId, TILES_PER_BATCH);
    await Promise.all(
      tiles.map(async (tile) =>
        linkPackTile(database, packId, tile.index, await getTile(database, mapRevision, tile))
      )
    );
    if (tiles.length < TILES_PER_BATCH) return true;
  }
  return false;
}

export const renderPackJob = defineJob({
  name: 'render_offline_pack',
  payloadSchema,
  async runJob({ database, logger }, payload) {
    const { packId } = payload;
    try {
      await updatePackStatus(database, packId, 'downloading');
      const isComplete = await renderPendingTiles(database, packId);
      if (isComplete) await updatePackStatus(database, packId, 'ready');
      else await enqueuePackJob(database, payload);
    } catch (error) {
      // The job queue repeats a job that throws.
      if (isTransientDatabaseError(error)) throw error;
      logger.warn({ err: error, packId }, 'Offline pack failed');
      await updatePackStatus(database, packId, 'error');
    }
  },
});
