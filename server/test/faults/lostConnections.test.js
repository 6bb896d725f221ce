import { describe, expect, it } from 'vitest';
import {
  createBlockingHandler,
  createFaultFixture,
  DELIVERED_ONCE,
  interruptRequest,
  terminateConnections,
} from '../support/faults.js';
import { countLockWaiters } from '../support/ownerQueries.js';
import {
  setUpProductionServer,
  startSecondProcess,
  startServerForTest,
} from '../support/productionServer.js';
import { connectSocket } from '../support/socketClient.js';

describe('terminating the database connections', () => {
  const server = setUpProductionServer();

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

describe('a worker that loses its connection while recording a result', () => {
  it('goes on to deliver later pushes', async () => {
    const server = await startServerForTest();
    const { owner } = server.database;
    const [firstClub, secondClub] = await Promise.all([
      createFaultFixture(server),
      createFaultFixture(server),
    ]);
    server.gateway.onRequest = createBlockingHandler();
    await firstClub.sendAbsence();
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();

    await owner.transaction(async (transaction) => {
      await owner.query('SELECT FROM graphile_worker._private_jobs FOR UPDATE', { transaction });
      server.gateway.onRequest.resume();
      await expect.poll(() => countLockWaiters(server)).toBeGreaterThan(0);
      await terminateConnections(server);
      await expect.poll(() => server.output.stdout).toContain('Failed to complete jobs');
    });
    await expect.poll(secondClub.sendAbsence).toMatchObject({ status: 200 });

    await expect.poll(secondClub.listPushTitles).toEqual(['Léa was marked absent']);
  });
});

describe('a process that may have missed the events of another', () => {
  it('makes its sockets reconnect once it receives events again', async () => {
    const server = await startServerForTest();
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
