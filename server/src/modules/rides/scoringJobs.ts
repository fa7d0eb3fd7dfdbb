import { randomUUID } from 'node:crypto';
import { listAcceptedFixes, prepareRoute, summarizeRide } from '@dustbook/core/navigation';
import { z } from 'zod';
import { runTransaction, type Database, type Transaction } from '../../common/database/database';
import { defineJob, type Job } from '../../common/jobs/job';
import { enqueueJob } from '../../common/jobs/repository';
import { encodeOutline } from '../../common/lineSimplification';
import { lockOwnerRecords, markRecordChanged } from '../../common/sync/repository';
import { insertTripResult } from '../trips/resultRepository';
import { buildTripResult } from '../trips/tripResult';
import { findRiddenRoute } from './riddenRoute';
import {
  completeScoring,
  endAbandonedScorings,
  findUnscoredRide,
  markRideScoring,
  updateRideFigures,
} from './scoringRepository';

/** Also replaces the outline of the upload with one that omits the rejected fixes. */
async function scoreRide(database: Database, scoringId: string): Promise<void> {
  const ride = await findUnscoredRide(database, scoringId);
  if (!ride) return;
  const { id, userId, points } = ride;
  const route = await findRiddenRoute(database, ride);
  const acceptedFixes = listAcceptedFixes(points);
  const outline = encodeOutline(acceptedFixes);
  const figures = route && summarizeRide(prepareRoute(route), points);
  const tripResult =
    figures && route.tripRouteId
      ? buildTripResult(route.tripRouteId, figures, acceptedFixes)
      : null;

  await runTransaction(database, async (transaction) => {
    await lockOwnerRecords(transaction, userId);
    const isLatestScoring = await completeScoring(transaction, scoringId, outline);
    if (!isLatestScoring) return;
    if (figures) await updateRideFigures(transaction, id, figures);
    if (tripResult) await insertTripResult(transaction, id, tripResult);
    await markRecordChanged(transaction, { ownerId: userId, recordType: 'ride', recordId: id });
  });
}

export const scoreRideJob = defineJob({
  name: 'score_ride',
  payloadSchema: z.object({ scoringId: z.uuid() }),
  runJob: ({ database }, { scoringId }) => scoreRide(database, scoringId),
});

/** A ride whose scoring has failed on every attempt keeps the phone's figures. */
export const endAbandonedScoringsJob: Job = {
  name: 'end_abandoned_scorings',
  schedule: '*/10 * * * *',
  runJob: ({ database }) => endAbandonedScorings(database),
};

export async function requestScoring(
  transaction: Transaction,
  userId: string,
  rideId: string
): Promise<void> {
  const scoringId = randomUUID();
  await markRideScoring(transaction, rideId, scoringId);
  await enqueueJob(transaction, {
    name: scoreRideJob.name,
    payload: { scoringId },
    userId,
    key: scoringId,
  });
}
