import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { buildAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { expect, onTestFinished, vi } from 'vitest';
import { sendHeartbeat } from '../../jobs/heartbeat.js';
import { registerDevice } from './accounts.js';
import { createDeliveryFixture } from './deliveryFixture.js';
import { retryFailedJobs } from './jobQueue.js';
import { countLockWaiters, queryAsOwner } from './ownerQueries.js';

export const DELIVERED_ONCE = {
  updateCount: 1,
  notificationCount: 1,
  pushTitles: ['Léa was marked absent'],
};

/**
 * Creates a club whose family has a device. `sendAbsence(serverProcess)` sends the same mark at every call,
 * as the app's queue does, and resolves to null if the connection is lost.
 */
export async function createFaultFixture(server) {
  const fixture = await createDeliveryFixture(server);
  const { coach, family, player, session } = fixture;
  const deviceToken = await registerDevice(family);
  const attendance_updates = [buildAttendanceUpdate({ session, player, status: 'absent' })];

  function sendAbsence({ url } = server) {
    return createApiClient(url, coach.token)
      .post('/attendance', { attendance_updates })
      .catch(() => null);
  }

  function listPushTitles() {
    return server.gateway.listPushesTo(deviceToken).map(({ title }) => title);
  }

  /** Empties the job queue, and returns what was stored and sent for the session. */
  async function getOutcome() {
    await retryFailedJobs(server);
    const [counts] = await queryAsOwner(
      server,
      `SELECT (SELECT count(*)::int FROM attendance_updates WHERE session_id = $1) AS "updateCount",
        (SELECT count(*)::int FROM notifications WHERE session_id = $1) AS "notificationCount"`,
      [session.id],
    );
    return { ...counts, pushTitles: listPushTitles() };
  }

  return { ...fixture, sendAbsence, listPushTitles, getOutcome };
}

/** Returns a mock function whose calls stay pending until its `resume` is called, or the test ends. */
export function createBlockingHandler() {
  let resume;
  const resumePromise = new Promise((resolve) => (resume = resolve));
  onTestFinished(() => resume());
  return Object.assign(
    vi.fn(() => resumePromise),
    { resume },
  );
}

/** Blocks `sendRequest` after its first writes, runs `injectFault`, and resolves to the request's result. */
export async function interruptRequest(server, sendRequest, injectFault) {
  const { owner } = server.database;
  let responsePromise;
  await owner.transaction(async (transaction) => {
    await owner.query('LOCK TABLE notifications IN SHARE MODE', { transaction });
    responsePromise = sendRequest();
    await expect.poll(() => countLockWaiters(server)).toBeGreaterThan(0);
    await injectFault();
  });
  return responsePromise;
}

/** Terminates every connection that the server processes have to the test's database. */
export async function terminateConnections(server) {
  await queryAsOwner(
    server,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = $1`,
    [server.settings.PGAPPNAME],
  );
}

/** Moves the locks of the running jobs back by a minute. Their public view is read-only. */
export async function backdateJobLocks(server) {
  await queryAsOwner(
    server,
    "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'",
  );
}

/** Runs the heartbeat as if a minute had elapsed since the locked jobs were last reported as running. */
export async function simulateMissedHeartbeats(server) {
  await backdateJobLocks(server);
  await queryAsOwner(server, "UPDATE worker_heartbeats SET reported_at = reported_at - interval '1 minute'");
  await sendHeartbeat(server, []);
}
