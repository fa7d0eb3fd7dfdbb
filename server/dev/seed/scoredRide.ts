import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../src/common/context';
import { buildRideUpload } from '../../src/modules/rides/rideUpload';
import type { RideInput } from '../../src/modules/rides/schemas';
import { scoreRideJob } from '../../src/modules/rides/scoringJobs';
import { markRideScoring } from '../../src/modules/rides/scoringRepository';
import { putRide } from '../../src/modules/rides/service';

/** Runs the scoring without a worker. That supersedes the job that the upload has queued. */
export async function storeScoredRide(
  context: ServerContext,
  ownerId: string,
  ride: RideInput
): Promise<void> {
  const rideId = randomUUID();
  const scoringId = randomUUID();
  await putRide(context.database, { ownerId, recordId: rideId }, buildRideUpload(ride));
  await markRideScoring(context.database, rideId, scoringId);
  await scoreRideJob.runJob(context, { scoringId });
}
