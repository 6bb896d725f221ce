import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { expect } from 'vitest';
import { queryAsOwner } from './ownerQueries.js';

/** Leaves out the crontab's jobs, which have one attempt. */
export function listQueuedJobs(server) {
  return queryAsOwner(server, 'SELECT last_error FROM graphile_worker.jobs WHERE max_attempts > 1');
}

/** Repeats the job that the crontab queues every minute, until the failed jobs have succeeded. */
export async function retryFailedJobs(server) {
  async function requestRetry() {
    await queryAsOwner(server, "SELECT graphile_worker.add_job('rescheduleFailedJobs', max_attempts => 1)");
    return listQueuedJobs(server);
  }

  await expect.poll(requestRetry).toEqual([]);
}

/** Gives the failed jobs the attempt count and the backoff of an outage of one day. */
export async function simulateLongOutage(server) {
  await waitForJobs(server);
  await queryAsOwner(
    server,
    `SELECT graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL),
      attempts => 24 * 60,
      run_at => now() + interval '6 hours'
    )`,
  );
}

/** Deletes every job that is not running. */
export async function discardWaitingJobs(server) {
  await queryAsOwner(
    server,
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
}
