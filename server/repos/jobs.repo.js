import sql from 'sql-template-tag';
import { runQuery } from '../database/query.js';

/** Adds one job of the task `taskName` per payload. The jobs exist only if the transaction commits. */
export async function enqueueJobs(context, taskName, payloads) {
  await runQuery(context, sql`SELECT enqueue_jobs(${taskName}, ${JSON.stringify(payloads)})`);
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

/**
 * Waits until no other transaction holds the recipient's lock, and holds it until this one ends. Returns false
 * if the account was erased.
 */
export async function lockRecipient(context, accountId) {
  const rows = await runQuery(
    context,
    sql`SELECT pg_advisory_xact_lock(hashtext('recipient'), hashtext(id::text)) FROM accounts WHERE id = ${accountId}`,
  );
  return rows.length > 0;
}
