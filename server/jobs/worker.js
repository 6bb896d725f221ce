import { Logger, run, runOnce } from 'graphile-worker';
import { createOwnerContext, runInTransaction } from '../database/context.js';
import { lockRecipient, rescheduleFailedJobs } from '../repos/jobs.repo.js';
import { sendActivationMail, sendEmailChangedMail, sendPasswordResetMail } from './accountMail.job.js';
import { deleteExpiredTokens } from './cleanUp.job.js';
import { deleteAbandonedUploads, deleteUnusedBytes } from './files.job.js';
import { sendMedicalReminders } from './medicalReminders.job.js';
import { deliverNotification } from './notifications.job.js';
import { announceTournamentChange, sendCallUpReminders } from './tournaments.job.js';

// A job takes `(context, payload, job)`. If it throws, it is retried.
const JOBS = {
  announceTournamentChange,
  deleteAbandonedUploads,
  deleteExpiredTokens,
  deleteUnusedBytes,
  deliverNotification,
  rescheduleFailedJobs,
  sendActivationMail,
  sendCallUpReminders,
  sendEmailChangedMail,
  sendMedicalReminders,
  sendPasswordResetMail,
};

// Times are UTC. rescheduleFailedJobs caps graphile-worker's backoff, which grows to six hours.
export const CRONTAB = `
  * * * * * rescheduleFailedJobs ?max=1
  * * * * * sendCallUpReminders ?max=1
  5 * * * * sendMedicalReminders ?max=1
  30 * * * * deleteAbandonedUploads ?max=1
  0 3 * * * deleteExpiredTokens
`;

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

// Jobs for one account run one at a time across processes, so that a slow push is not overtaken by its
// correction, nor a voided link by its replacement. The job's own writes commit outside this transaction.
function runWithRecipientLock(dependencies, accountId, work) {
  return runInTransaction(createOwnerContext(dependencies), async (lockContext) => {
    if (await lockRecipient(lockContext, accountId)) {
      await work();
    }
  });
}

function createTask(dependencies, runJob) {
  return (payload, { job }) => {
    const work = () => runJob(createOwnerContext(dependencies), payload, job);
    return payload.account_id ? runWithRecipientLock(dependencies, payload.account_id, work) : work();
  };
}

function createWorkerOptions(dependencies, jobs) {
  const { database, logger } = dependencies;
  const tasks = Object.entries(jobs).map(([name, runJob]) => [name, createTask(dependencies, runJob)]);
  return {
    pgPool: database.listenerPool,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    noHandleSignals: true,
    // Only batched results are awaited when the worker stops. A job whose result is lost stays locked for
    // four hours and then runs again.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export function startWorker(dependencies) {
  return run({
    ...createWorkerOptions(dependencies, JOBS),
    // Each recipient lock holds an owner connection; half of the pool stays free for queries.
    concurrency: Math.floor(dependencies.config.DATABASE_POOL_SIZE / 2),
    crontab: CRONTAB,
  });
}

/** Runs the queued jobs of the tasks in `jobs` once. A failed job stays queued for the server's worker. */
export function runQueuedJobs(dependencies, jobs) {
  return runOnce(createWorkerOptions(dependencies, jobs));
}
