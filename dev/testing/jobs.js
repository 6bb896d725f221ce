import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once the worker has run every job that is due, so a test can also assert that nothing was sent. */
export async function waitForJobs(server) {
  const query = `
    SELECT id FROM graphile_worker.jobs
    WHERE run_at <= now() AND (attempts < max_attempts OR locked_at IS NOT NULL)
    LIMIT 1
  `;
  while (await server.database.owner.query(query, { plain: true })) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
