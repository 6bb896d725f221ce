import { setTimeout } from 'node:timers/promises';
import { hasEarlierRunningJob } from '../repos/jobs.repo.js';

const POLL_INTERVAL_MS = 100;

/**
 * Makes a task's jobs for one recipient run one at a time across processes, so that a slow push is not
 * overtaken by its correction, nor a voided link by its replacement. It holds no connection meanwhile.
 */
export async function waitForEarlierJobs(context, job) {
  while (await hasEarlierRunningJob(context, job)) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
