import { EventEmitter, once } from 'node:events';
import { Logger, run } from 'graphile-worker';
import { createOwnerContext } from '../database/context.js';
import { startLoop } from '../utils/loops.js';

// One query deletes all the jobs that complete within this interval.
const COMPLETION_BATCH_INTERVAL_MS = 10;
const FIRST_FETCH_TIMEOUT_MS = 3000;
const POOL_RESTART_DELAY_MS = 500;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

// graphile-worker warns of fewer connections than workers, although batching needs only a few.
function getLogLevel(level, message) {
  return message.includes('maxPoolSize') ? 'debug' : PINO_LEVELS[level];
}

function createTask(dependencies, runJob, runningJobs) {
  return async (payload, { job }) => {
    runningJobs.add(job);
    try {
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
    preset: { worker: { completeJobBatchDelay: COMPLETION_BATCH_INTERVAL_MS, failJobBatchDelay: 0 } },
  };
}

// A pool that fails to record a result stops permanently. It then miscounts its unrecorded results, so
// `runner.promise` may never settle; only its events tell that its running jobs have ended.
function waitForPoolFailure(events) {
  return Promise.all([
    once(events, 'pool:fatalError'),
    Promise.race([
      once(events, 'pool:gracefulShutdown:complete'),
      once(events, 'pool:gracefulShutdown:error'),
    ]),
  ]);
}

// A pool whose first query fails caches that failure, and never fetches a job.
function waitForFirstFetchTimeout(events) {
  return new Promise((resolve) => {
    events.once('pool:create', () => {
      const timer = setTimeout(resolve, FIRST_FETCH_TIMEOUT_MS).unref();
      events.once('localQueue:getJobs:complete', () => clearTimeout(timer));
    });
  });
}

/** Runs a pool until `signal` aborts or the pool can no longer run jobs, and waits for its running jobs. */
async function runPool(options, signal) {
  const events = new EventEmitter();
  const failurePromise = waitForPoolFailure(events);
  const stopConditions = [once(signal, 'abort'), failurePromise, waitForFirstFetchTimeout(events)];
  const runner = await run({
    ...options,
    events,
    // One query fetches the jobs of all the pool's workers. With a refetchDelay, a job that is added during
    // a fetch would wait for the next poll, 2 s later.
    preset: {
      extends: [options.preset],
      worker: { localQueue: { size: options.concurrency } },
    },
  });
  await Promise.race([runner.promise, ...stopConditions]);
  // `stop` rejects if the runner has stopped, and does not wait for a pool that was already stopping.
  await Promise.race([Promise.allSettled([runner.stop(), runner.promise]), failurePromise]);
}

/** Runs a pool with graphile-worker's `options`, and replaces it when it fails. Returns a stop function. */
export function startPool(options, onError) {
  return startLoop((signal) => runPool(options, signal), { delayMs: POOL_RESTART_DELAY_MS, onError });
}

/**
 * Tells whether `error` is the rejection that graphile-worker leaves unhandled when a stopping pool fails to
 * unlock the jobs that it has not started. The heartbeat unlocks them.
 */
export function isJobReturnError(error) {
  return /^Error occurred whilst returning jobs/.test(error.message);
}
