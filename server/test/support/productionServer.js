import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createTestDatabase, dropTestDatabase } from '@tamis/dev/testing/testServer.js';
import { afterAll, afterEach, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { loadDatabaseConfig } from '../../config/index.js';
import { connectDatabase } from '../../database/connection.js';
import { createLogger } from '../../utils/logger.js';
import { startMockGateway } from './mockGateway.js';
import { queryAsOwner } from './ownerQueries.js';
import { createProductionSettings, startServerProcess } from './processes.js';
import { startSmtpServer } from './smtpServer.js';

/** Starts the production entry with its own database, SMTP server (`mailer`) and push `gateway`. */
export async function startProductionServer(extraSettings) {
  const databaseUrl = await createTestDatabase(inject('templateUrl'));
  const [smtpServer, gateway] = await Promise.all([startSmtpServer(), startMockGateway()]);
  const settings = {
    ...createProductionSettings({ databaseUrl, smtpServer }),
    PUSH_GATEWAY_URL: gateway.url,
    ...extraSettings,
  };
  const database = await connectDatabase(loadDatabaseConfig(settings), createLogger('silent'));
  const serverProcess = await startServerProcess(settings);

  async function tearDown() {
    await serverProcess.stop();
    await Promise.all([smtpServer.stop(), gateway.stop(), database.close()]);
    await dropTestDatabase(databaseUrl);
  }

  return { ...serverProcess, settings, database, mailer: smtpServer, gateway, tearDown };
}

/** Runs the production entry for the current test. */
export async function startServerForTest(extraSettings) {
  const server = await startProductionServer(extraSettings);
  onTestFinished(server.tearDown);
  return server;
}

/** Runs another process on the database, storage, SMTP server and gateway of `server`, for the current test. */
export async function startSecondProcess(server) {
  const serverProcess = await startServerProcess(server.settings);
  onTestFinished(serverProcess.stop);
  return { ...server, ...serverProcess };
}

/** Runs the production entry for the calling test file, and empties its job queue after each test. */
export function setUpProductionServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startProductionServer());
  });
  afterEach(async () => {
    Object.assign(server.mailer, { isDown: false, onMail: null });
    server.mailer.rejectionCodes.clear();
    server.gateway.tokenErrors.clear();
    Object.assign(server.gateway, { isDown: false, disabledPlatform: null, onRequest: null });
    await retryFailedJobs(server);
  });
  afterAll(() => server.tearDown());
  return server;
}

/** Leaves out the crontab's jobs, which have one attempt. */
export function listQueuedJobs(server) {
  return queryAsOwner(server, 'SELECT last_error FROM graphile_worker.jobs WHERE max_attempts > 1');
}

/** Repeats the job that the crontab queues every minute, until the failed jobs have succeeded. */
export async function retryFailedJobs(server) {
  async function requestRetry() {
    await queryAsOwner(server, "SELECT graphile_worker.add_job('rescheduleFailedJobs', max_attempts => 1)");
    return listQueuedJobs(server);
  }

  await expect.poll(requestRetry).toEqual([]);
}

/** Gives the failed jobs the attempt count and the backoff of an outage of one day. */
export async function simulateLongOutage(server) {
  await waitForJobs(server);
  await queryAsOwner(
    server,
    `SELECT graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL),
      attempts => 24 * 60,
      run_at => now() + interval '6 hours'
    )`,
  );
}
