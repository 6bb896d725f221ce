import { runOnce } from 'graphile-worker';
import { rescheduleFailedJobs } from '../repos/jobs.repo.js';
import { startLoop } from '../utils/loops.js';
import { sendActivationMail, sendEmailChangedMail, sendPasswordResetMail } from './accountMail.job.js';
import { deleteExpiredData } from './cleanUp.job.js';
import { deleteAbandonedUploads, deleteUnusedBytes } from './files.job.js';
import { HEARTBEAT_INTERVAL_MS, sendHeartbeat } from './heartbeat.js';
import { sendMedicalReminders } from './medicalReminders.job.js';
import { deliverNotification, sendNotificationMail } from './notifications.job.js';
import { createPoolOptions, startPool } from './pool.js';
import { broadcastTournamentChange, sendCallUpReminders } from './tournaments.job.js';

// A job takes `(context, payload, job)`. If it throws, or its process is killed, it runs again.
const JOBS = {
  broadcastTournamentChange,
  deleteAbandonedUploads,
  deleteExpiredData,
  deleteUnusedBytes,
  deliverNotification,
  rescheduleFailedJobs,
  sendCallUpReminders,
  sendMedicalReminders,
};

// Mail has a pool of its own, so that a slow SMTP server delays no push.
const MAIL_JOBS = { sendActivationMail, sendEmailChangedMail, sendNotificationMail, sendPasswordResetMail };

// A push mostly waits for the gateway: at 100 ms each, this allows 1,000 a second.
const JOB_CONCURRENCY = 100;
// SMTP servers limit the connections of one client.
const MAIL_CONCURRENCY = 4;

// Times are UTC. rescheduleFailedJobs caps graphile-worker's backoff, which grows to six hours.
export const CRONTAB = `
  * * * * * rescheduleFailedJobs ?max=1
  * * * * * sendCallUpReminders ?max=1
  5 * * * * sendMedicalReminders ?max=1
  30 * * * * deleteAbandonedUploads ?max=1
  0 3 * * * deleteExpiredData
`;

/** Starts both pools and the heartbeat. `stop` waits for the jobs in progress. */
export function startWorker(dependencies) {
  const runningJobs = new Set();
  const onError = (error) => dependencies.logger.error({ err: error }, 'Job worker failed');

  function startJobPool(jobs, runOptions) {
    return startPool({ ...createPoolOptions(dependencies, jobs, runningJobs), ...runOptions }, onError);
  }

  const stopMainPool = startJobPool(JOBS, { concurrency: JOB_CONCURRENCY, crontab: CRONTAB });
  const stopMailPool = startJobPool(MAIL_JOBS, { concurrency: MAIL_CONCURRENCY, parsedCronItems: [] });
  const stopHeartbeat = startLoop(() => sendHeartbeat(dependencies, runningJobs), {
    delayMs: HEARTBEAT_INTERVAL_MS,
    onError,
  });

  async function stop() {
    await Promise.all([stopMainPool(), stopMailPool()]);
    await stopHeartbeat();
  }

  return { stop };
}

/** Runs the queued jobs of the tasks in `jobs` once. A failed job stays queued for the server's worker. */
export function runQueuedJobs(dependencies, jobs) {
  return runOnce(createPoolOptions(dependencies, jobs));
}
