import sql from 'sql-template-tag';
import { findRow, runQuery } from '../database/query.js';

/**
 * Adds one job of the task `taskName` per payload. The jobs exist only if the transaction commits. Jobs with
 * a lower `priority` run first; by default it depends on the number of payloads.
 */
export async function enqueueJobs(context, taskName, payloads, priority = null) {
  await runQuery(context, sql`SELECT enqueue_jobs(${taskName}, ${JSON.stringify(payloads)}, ${priority})`);
}

/** Tells whether a running job of the same task and recipient started before `job`, and less than 15 s ago. */
export async function hasEarlierRunningJob(context, job) {
  const row = await findRow(context, sql`SELECT has_earlier_running_job(${job.id})`);
  return row.has_earlier_running_job;
}

/** Makes every failed job due now, at a lower priority than new jobs so that a backlog cannot starve them. */
export async function rescheduleFailedJobs(context) {
  await runQuery(
    context,
    sql`
      SELECT FROM graphile_worker.reschedule_jobs(
        ARRAY(
          SELECT id FROM graphile_worker.jobs
          WHERE attempts > 0 AND attempts < max_attempts AND run_at > now()
        ),
        run_at => now(),
        priority => 1
      )
    `,
  );
}

/** Deletes the jobs whose last attempt has failed, which graphile-worker would keep with their payloads. */
export async function deleteExhaustedJobs(context) {
  await runQuery(
    context,
    sql`
      SELECT FROM graphile_worker.complete_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts)
      )
    `,
  );
}
