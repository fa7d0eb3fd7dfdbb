import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { runTransaction, type Database, type Transaction } from '../../common/database/database';
import { isTransientDatabaseError } from '../../common/database/databaseErrors';
import { ConflictError } from '../../common/errors';
import { defineJob, type Job } from '../../common/jobs/job';
import { enqueueJob } from '../../common/jobs/repository';
import { applyOnce, type RecordEdit } from '../../common/sync/edits';
import { lockOwnerRecords } from '../../common/sync/repository';
import type { ConversionInput, ConversionResult } from '../conversion/conversionContract';
import { convertTrack } from '../conversion/convertTrack';
import { carryOverNoteEdits } from '../notes/service';
import { getRoutePlan } from '../route-plans/repository';
import { getRouteVersion, saveRouteVersion } from '../route-versions/repository';
import { findTrack } from '../tracks/repository';
import {
  activateRouteVersion,
  findConversion,
  listAbandonedConversionIds,
  markConversionFailed,
  markRouteConverting,
  updateConversionStep,
  type Conversion,
} from './repository';
import type { ConversionOptions } from './schemas';
import { getRouteSummary, markRouteChanged } from './service';

/** Runs `writeChanges` under the owner's lock, unless the conversion has been superseded. */
function updateConversion(
  database: Database,
  conversionId: string,
  writeChanges: (transaction: Transaction, conversion: Conversion) => Promise<void>
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const conversion = await findConversion(transaction, conversionId);
    if (!conversion) return;
    await lockOwnerRecords(transaction, conversion.ownerId);
    // Another request can supersede the conversion while this one waits for the lock.
    if (!(await findConversion(transaction, conversionId))) return;
    await writeChanges(transaction, conversion);
    await markRouteChanged(transaction, conversion.ownerId, conversion.routeId);
  });
}

/** A route whose track was deleted is converted from its own line. */
async function loadSourceLine(
  database: Database,
  conversion: Conversion
): Promise<Pick<ConversionInput, 'points' | 'legs'>> {
  const track =
    conversion.trackId && (await findTrack(database, conversion.ownerId, conversion.trackId));
  if (track) return { points: track.points, legs: track.legs };
  const { geometry } = await getRouteVersion(database, conversion);
  return { points: geometry.map((point) => ({ ...point, t: null })), legs: null };
}

async function storeConversionResult(
  transaction: Transaction,
  conversion: Conversion,
  result: ConversionResult
): Promise<void> {
  const version = conversion.version + 1;
  await saveRouteVersion(transaction, conversion.routeId, {
    ...result,
    version,
    detachedItems: [
      ...result.detachedWaypoints.map(({ name }) => ({ kind: 'waypoint' as const, label: name })),
      ...result.detachedSpeedZones.map(() => ({ kind: 'speed_zone' as const, label: '' })),
    ],
  });
  await carryOverNoteEdits(transaction, conversion);
  await activateRouteVersion(transaction, conversion.routeId, version);
}

function failConversion(database: Database, conversionId: string): Promise<void> {
  return updateConversion(database, conversionId, (transaction, { routeId }) =>
    markConversionFailed(transaction, routeId)
  );
}

export const convertRouteJob = defineJob({
  name: 'convert_route',
  payloadSchema: z.object({ conversionId: z.uuid() }),
  async runJob({ database, logger }, { conversionId }) {
    const conversion = await findConversion(database, conversionId);
    if (!conversion) return;
    try {
      const result = await convertTrack(database, {
        ...(await loadSourceLine(database, conversion)),
        ...(await getRoutePlan(database, conversion.routeId)),
        junctionsOnly: conversion.junctionsOnly,
        onStep: (step) =>
          updateConversion(database, conversionId, (transaction) =>
            updateConversionStep(transaction, conversion.routeId, step)
          ),
      });
      await updateConversion(database, conversionId, (transaction) =>
        storeConversionResult(transaction, conversion, result)
      );
    } catch (error) {
      // The job queue repeats a job that throws.
      if (isTransientDatabaseError(error)) throw error;
      logger.warn({ err: error, routeId: conversion.routeId }, 'Conversion failed');
      await failConversion(database, conversionId);
    }
  },
});

/** Ends the conversions that lost their worker or the database on every attempt. */
export const failAbandonedConversionsJob: Job = {
  name: 'fail_abandoned_conversions',
  schedule: '* * * * *',
  async runJob({ database }) {
    for (const conversionId of await listAbandonedConversionIds(database)) {
      await failConversion(database, conversionId);
    }
  },
};

export function requestConversion(
  database: Database,
  edit: RecordEdit,
  options: ConversionOptions | undefined
): Promise<void> {
  return applyOnce(database, edit, async (transaction) => {
    const route = await getRouteSummary(transaction, edit.ownerId, edit.recordId);
    if (route.roadbookOnly)
      throw new ConflictError('roadbook_only', `Route ${route.id} has no line to convert`);
    const conversionId = randomUUID();
    await markRouteConverting(
      transaction,
      route.id,
      conversionId,
      options?.junctionsOnly ?? route.junctionsOnly
    );
    await enqueueJob(transaction, {
      name: convertRouteJob.name,
      payload: { conversionId },
      userId: route.ownerId,
      key: conversionId,
    });
    await markRouteChanged(transaction, route.ownerId, route.id);
  });
}
