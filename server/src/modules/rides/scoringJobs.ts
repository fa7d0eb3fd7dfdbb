import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { z } from 'zod';
import type { Database, Transaction } from '../../common/database/database';
import { defineJob, type Job } from '../../common/jobs/job';
import { enqueueJob } from '../../common/jobs/repository';
import { runWithOwnerLock } from '../../common/sync/ownerLock';
import { markRecordChanged } from '../../common/sync/repository';
import { createThreadPool } from '../../common/threads/threadPool';
import { insertTripResult } from '../trips/resultRepository';
import { findRiddenRoute } from './riddenRoute';
import type { evaluateRide } from './rideEvaluation';
import {
  completeScoring,
  endAbandonedScorings,
  findUnscoredRide,
  markRideScoring,
  updateRideFigures,
} from './scoringRepository';

const EVALUATION_TIMEOUT_MS = 60_000;

/** On a route that passes one position thousands of times, an evaluation outlasts the heartbeat timeout. */
const evaluationPool = createThreadPool<typeof evaluateRide>({
  moduleUrl: new URL('./rideEvaluation.ts', import.meta.url),
  exportName: 'evaluateRide',
  maxThreadCount: Math.max(2, availableParallelism()),
});

async function scoreRide(database: Database, scoringId: string): Promise<void> {
  const ride = await findUnscoredRide(database, scoringId);
  if (!ride) return;
  const { id, userId, pointsJson } = ride;
  const { outline, figures, tripResult } = await evaluationPool.run(
    { route: await findRiddenRoute(database, ride), pointsJson },
    { signal: AbortSignal.timeout(EVALUATION_TIMEOUT_MS) }
  );

  await runWithOwnerLock(database, userId, async (transaction) => {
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
