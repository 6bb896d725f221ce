import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

// These queries use the database's clock, which every process shares.

export async function saveHeartbeats(context, poolIds) {
  await runQuery(
    context,
    sql`
      INSERT INTO worker_heartbeats (pool_id) SELECT unnest(${poolIds}::text[])
      ON CONFLICT (pool_id) DO UPDATE SET reported_at = now()
    `,
  );
}

/** Unlocks the jobs of each pool that has held a job for `timeoutS` without a heartbeat. */
export async function unlockAbandonedJobs(context, timeoutS) {
  const cutoffTime = sql`now() - make_interval(secs => ${timeoutS})`;
  await runQuery(context, sql`DELETE FROM worker_heartbeats WHERE reported_at < ${cutoffTime}`);
  await runQuery(
    context,
    sql`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < ${cutoffTime}
        EXCEPT
        SELECT pool_id FROM worker_heartbeats
      ))
    `,
  );
}
