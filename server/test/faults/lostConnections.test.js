import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  createBlockingHandler,
  createFaultFixture,
  DELIVERED_ONCE,
  interruptRequest,
  terminateConnections,
} from '../support/faults.js';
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

describe('SIGTERM during a database outage', () => {
  it('exits with status 0', async () => {
    const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
    const secondProcess = await startSecondProcess({
      settings: { ...server.settings, DATABASE_URL: proxy.url },
    });
    proxy.setDown(true);
    await expect.poll(() => secondProcess.output.stdout).toContain('Socket adapter failed');

    expect(await secondProcess.stop()).toMatchObject({ exitCode: 0 });
  });
});
