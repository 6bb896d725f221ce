import { Logger, run, runOnce } from 'graphile-worker';
import { createOwnerContext } from '../database/context.js';
import { sendActivationMail, sendEmailChangedMail, sendPasswordResetMail } from './accountMail.job.js';
import { deleteExpiredTokens } from './cleanUp.job.js';
import { deliverNotification } from './notifications.job.js';

// A job takes `(context, payload, job)`. If it throws, it is retried with exponential backoff.
const JOBS = {
  deleteExpiredTokens,
  deliverNotification,
  sendActivationMail,
  sendEmailChangedMail,
  sendPasswordResetMail,
};

// Times are UTC.
const CRONTAB = `
  0 3 * * * deleteExpiredTokens
`;

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

function createWorkerOptions(dependencies, jobs) {
  const { database, logger } = dependencies;
  const tasks = Object.entries(jobs).map(([name, runJob]) => [
    name,
    (payload, { job }) => runJob(createOwnerContext(dependencies), payload, job),
  ]);
  return {
    pgPool: database.listenerPool,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    noHandleSignals: true,
  };
}

export function startWorker(dependencies) {
  return run({
    ...createWorkerOptions(dependencies, JOBS),
    concurrency: dependencies.config.DATABASE_POOL_SIZE,
    crontab: CRONTAB,
  });
}

/** Runs the queued jobs of the tasks in `jobs` once. A failed job stays queued for the server's worker. */
export function runQueuedJobs(dependencies, jobs) {
  return runOnce(createWorkerOptions(dependencies, jobs));
}
