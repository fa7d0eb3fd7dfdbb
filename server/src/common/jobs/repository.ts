import type { Queryable, Transaction } from '../database/database';

const MAX_ATTEMPT_COUNT = 3;
const JOB_QUEUES_LOCK_KEY = "hashtext('job_queues')";

/** Selects the `key` of each job that runs or has an attempt left. */
export const SELECT_ACTIVE_JOB_KEYS = `
  SELECT key FROM graphile_worker.jobs
  WHERE key IS NOT NULL AND (locked_at IS NOT NULL OR attempts < max_attempts)`;

interface JobRequest {
  name: string;
  payload: object;
  /** A user's jobs of one name run one at a time, so that one user cannot occupy every worker. */
  userId: string;
  /** Identifies the job in `graphile_worker.jobs`. */
  key?: string;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  database: Queryable,
  { name, payload, userId, key }: JobRequest
): Promise<void> {
  await database.query(
    `SELECT graphile_worker.add_job(
       $1, $2::json, queue_name => $3, max_attempts => $4, job_key => $5)
     FROM pg_advisory_xact_lock_shared(${JOB_QUEUES_LOCK_KEY})`,
    [name, JSON.stringify(payload), `${name}:${userId}`, MAX_ATTEMPT_COUNT, key]
  );
}

/** Excludes `enqueueJob` until `transaction` ends. A job whose queue is deleted never runs. */
export async function lockJobQueues(transaction: Transaction): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(${JOB_QUEUES_LOCK_KEY})`);
}

export async function recordWorkerHeartbeat(database: Queryable, workerId: string): Promise<void> {
  await database.query(
    `INSERT INTO worker_heartbeats (worker_id, seen_at) VALUES ($1, now())
     ON CONFLICT (worker_id) DO UPDATE SET seen_at = now()`,
    [workerId]
  );
}

/** Returns true when the worker has held a lock for `timeoutS` on a job outside `runningJobIds`. */
export async function hasOrphanedJob(
  database: Queryable,
  workerId: string,
  runningJobIds: string[],
  timeoutS: number
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM graphile_worker.jobs
     WHERE locked_by = $1 AND id <> ALL($2) AND locked_at < now() - make_interval(secs => $3)`,
    [workerId, runningJobIds, timeoutS]
  );
  return rows.length > 0;
}

/** Makes the jobs of workers without a heartbeat for `timeoutS` available to other workers. */
export async function releaseJobsOfLostWorkers(
  database: Queryable,
  timeoutS: number
): Promise<void> {
  await database.query(
    'DELETE FROM worker_heartbeats WHERE seen_at < now() - make_interval(secs => $1)',
    [timeoutS]
  );
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - make_interval(secs => $1)
       AND locked_by NOT IN (SELECT worker_id FROM worker_heartbeats)
     HAVING count(*) > 0`,
    [timeoutS]
  );
}
