import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { createOwnerContext } from '../database/context.js';
import { hasEarlierRunningJob } from '../repos/jobs.repo.js';

const EARLIER_JOB_POLL_INTERVAL_MS = 50;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

// graphile-worker warns of fewer connections than workers, although batching needs only a few.
function getLogLevel(level, message) {
  return message.includes('maxPoolSize') ? 'debug' : PINO_LEVELS[level];
}

// A task's jobs for one recipient run one at a time across processes, so that a slow push is not overtaken
// by its correction, nor a voided link by its replacement. Neither job holds a connection meanwhile.
async function waitForEarlierJobs(dependencies, job) {
  while (await hasEarlierRunningJob(createOwnerContext(dependencies), job)) {
    await setTimeout(EARLIER_JOB_POLL_INTERVAL_MS);
  }
}

function createTask(dependencies, runJob, runningJobs) {
  return async (payload, { job }) => {
    runningJobs.add(job);
    try {
      if (payload.account_id) {
        await waitForEarlierJobs(dependencies, job);
      }
      await runJob(createOwnerContext(dependencies), payload, job);
    } catch (error) {
      // A job whose account or record has been deleted has nothing left to do.
      if (error.code !== 'NOT_FOUND') {
        throw error;
      }
    } finally {
      runningJobs.delete(job);
    }
  };
}

/** Returns graphile-worker's options for the tasks in `jobs`. Each job is in `runningJobs` while it runs. */
export function createPoolOptions(dependencies, jobs, runningJobs = new Set()) {
  const { database, logger } = dependencies;
  const tasks = Object.entries(jobs).map(([name, runJob]) => [
    name,
    createTask(dependencies, runJob, runningJobs),
  ]);
  return {
    pgPool: database.listenerPool,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => logger[getLogLevel(level, message)](message)),
    noHandleSignals: true,
    // Only batched results are awaited when the pool stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Runs a pool until `signal` aborts, or until it fails to record a result, which stops it for good. */
export async function runPool(options, signal) {
  const abortPromise = once(signal, 'abort');
  const runner = await run({
    ...options,
    // One query fetches the jobs of all the pool's workers.
    preset: { extends: [options.preset], worker: { localQueue: { size: options.concurrency } } },
  });
  await Promise.race([runner.promise, abortPromise.then(() => runner.stop())]);
  // `stop` does not wait for a pool that was already stopping.
  await runner.promise;
}
