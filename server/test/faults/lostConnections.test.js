import { getData } from '@tamis/dev/testing/apiClient.js';
import { describe, expect, it } from 'vitest';
import { postAccount } from '../support/accounts.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  createBlockingHandler,
  createFaultFixture,
  DELIVERED_ONCE,
  interruptRequest,
  simulateMissedHeartbeats,
  terminateConnections,
} from '../support/faults.js';
import { retryFailedJobs } from '../support/jobQueue.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpProductionServer, startSecondProcess } from '../support/productionServer.js';
import { connectSocket } from '../support/socketClient.js';

const server = setUpProductionServer();

describe('terminating the database connections', () => {
  it('during a push delivers it once', async () => {
    const { sendAbsence, getOutcome } = await createFaultFixture(server);
    server.gateway.onRequest = createBlockingHandler();
    await sendAbsence();
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();

    await terminateConnections(server);
    await expect.poll(sendAbsence).toMatchObject({ status: 200 });
    server.gateway.onRequest.resume();

    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });

  it('during a sync fails it as retryable, and the replay is stored and notified once', async () => {
    const { sendAbsence, getOutcome } = await createFaultFixture(server);

    const failedResponse = await interruptRequest(server, sendAbsence, () => terminateConnections(server));
    await expect.poll(sendAbsence).toMatchObject({ status: 200 });

    expect(failedResponse).toMatchObject({ status: 503, body: { code: 'SERVICE_UNAVAILABLE' } });
    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });
});

describe('a process that may have missed the events of another', () => {
  it('makes its sockets reconnect once it receives events again', async () => {
    const secondProcess = await startSecondProcess(server);
    const { family, session, sendAbsence } = await createFaultFixture(server);
    const connection = await connectSocket(secondProcess, family.token);

    await terminateConnections(server);
    await expect.poll(() => connection.disconnectReason).toBe('transport close');
    const { events } = await connectSocket(secondProcess, family.token);
    await sendAbsence(server);

    await expect
      .poll(() => events)
      .toContainEqual({ name: 'attendance.changed', payload: { session_id: session.id } });
  });
});

describe('SIGTERM', () => {
  const RETURN_JOBS_QUERY_TEXT = 'attempts - 1';

  async function startProxiedProcess() {
    const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
    const settings = { ...server.settings, DATABASE_URL: proxy.url };
    return { proxy, secondProcess: await startSecondProcess({ settings }) };
  }

  /** Lists the pools that have locked more than the 4 mails that they are sending. */
  function listPoolsWithBacklog() {
    return queryAsOwner(
      server,
      `SELECT locked_by FROM graphile_worker.jobs
      WHERE task_identifier = 'sendActivationMail' AND locked_at IS NOT NULL
      GROUP BY locked_by HAVING count(*) > 4`,
    );
  }

  it('exits with status 0 during a database outage', async () => {
    const { proxy, secondProcess } = await startProxiedProcess();
    proxy.setDown(true);
    await expect.poll(() => secondProcess.output.stdout).toContain('Socket adapter failed');

    expect(await secondProcess.stop()).toMatchObject({ exitCode: 0 });
  });

  it('exits with status 0 and loses no mail when returning the locked jobs fails', async () => {
    const { admin } = await createFaultFixture(server);
    const { proxy, secondProcess } = await startProxiedProcess();
    server.mailer.onMail = createBlockingHandler();
    const invitees = await Promise.all(Array.from({ length: 16 }, () => getData(postAccount(admin))));
    await expect.poll(listPoolsWithBacklog).toHaveLength(2);

    const exitPromise = secondProcess.stop();
    await proxy.interruptQuery(RETURN_JOBS_QUERY_TEXT);
    server.mailer.onMail.resume();

    expect(await exitPromise).toMatchObject({ exitCode: 0 });
    await simulateMissedHeartbeats(server);
    await retryFailedJobs(server);
    expect(invitees.filter(({ email }) => server.mailer.listMailsTo(email).length === 0)).toEqual([]);
  });
});
