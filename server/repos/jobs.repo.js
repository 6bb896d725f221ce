import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

/** Adds one job of the task `taskName` per payload. The jobs exist only if the transaction commits. */
export async function enqueueJobs(context, taskName, payloads) {
  await runQuery(context, sql`SELECT enqueue_jobs(${taskName}, ${JSON.stringify(payloads)})`);
}
