import { once } from 'node:events';
import { connect } from 'node:net';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { ConnectionRefusedError } from 'sequelize';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOwnerContext, runInTransaction } from '../../database/context.js';
import { lockAccount } from '../../repos/accounts.repo.js';
import { registerDevice } from '../support/accounts.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { listQueuedJobs } from '../support/jobQueue.js';
import { countLockWaiters, queryAsOwner } from '../support/ownerQueries.js';
import { startServerForTest } from '../support/productionServer.js';
import { setUpSilentServer } from '../support/server.js';
import { connectSocket } from '../support/socketClient.js';

describe('SIGTERM', () => {
  it('lets a request in flight finish, then exits with status 0', async () => {
    const server = await startServerForTest();
    const { admin, family } = await createClubFixture(server);
    const connection = await connectSocket(server, admin.token);
    let responsePromise;
    let exitPromise;

    // The lock holds the request until the closed socket shows that the shutdown has begun.
    await runInTransaction(createOwnerContext(server), async (context) => {
      await lockAccount(context, family.id);
      responsePromise = admin.client.patch(`/accounts/${family.id}`, { display_name: 'Claire Petit' });
      await expect.poll(() => countLockWaiters(server)).toBe(1);
      exitPromise = server.stop();
      await expect.poll(() => connection.disconnectReason).toBe('transport close');
    });

    expect(await getData(responsePromise)).toMatchObject({ display_name: 'Claire Petit' });
    expect(await exitPromise).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Server stopped'),
      stderr: '',
    });
  });

  it('exits with status 0 despite a connection that has sent no request', async () => {
    const server = await startServerForTest();
    const { hostname, port } = new URL(server.url);
    await once(connect(port, hostname), 'connect');
    // The server accepts connections in order, so it now holds the unused one.
    await createApiClient(server.url).get('/health');

    expect(await server.stop()).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it('lets a delivery in flight finish', async () => {
    const server = await startServerForTest();
    const { coach, family, player, session } = await createDeliveryFixture(server);
    const token = await registerDevice(family);
    const connection = await connectSocket(server, coach.token);
    server.gateway.onRequest = vi.fn(() =>
      vi.waitUntil(() => connection.disconnectReason, { timeout: 9000 }),
    );
    await sendAttendanceUpdate(coach, { session, player, status: 'absent' });
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();

    await server.stop();

    expect(server.gateway.listPushesTo(token)).toHaveLength(1);
    expect(await listQueuedJobs(server)).toEqual([]);
  });
});

describe('an unhandled rejection', () => {
  it('ends the process with status 1 after logging its cause', async () => {
    const NODE_OPTIONS = '--import=./server/test/support/rejectOnSigterm.js';
    const server = await startServerForTest({ NODE_OPTIONS });

    const result = await server.stop();

    expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('Simulated fault') });
  });
});

describe('after losing its LISTEN connections', () => {
  const LISTENERS = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";

  async function startReconnectedServer() {
    const server = await startServerForTest();
    await expect.poll(() => queryAsOwner(server, `SELECT pid FROM ${LISTENERS}`)).toHaveLength(3);
    const terminatedRows = await queryAsOwner(
      server,
      `SELECT pid, pg_terminate_backend(pid) FROM ${LISTENERS}`,
    );
    const terminatedIds = terminatedRows.map(({ pid }) => pid);
    await expect
      .poll(() => queryAsOwner(server, `SELECT pid FROM ${LISTENERS} AND pid <> ALL ($1)`, [terminatedIds]))
      .toHaveLength(3);
    return server;
  }

  it('leaks no connection that would block the shutdown', async () => {
    const server = await startReconnectedServer();

    expect(await server.stop()).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Server stopped'),
    });
  });
});

describe('GET /health', () => {
  const server = setUpSilentServer();

  function failNextHealthCheck(error) {
    const spy = vi.spyOn(server.database.request, 'authenticate').mockRejectedValueOnce(error);
    onTestFinished(() => spy.mockRestore());
  }

  it('answers 200 when ready', async () => {
    expect(await createApiClient(server.url).get('/health')).toMatchObject({ status: 200 });
  });

  it('answers 503 when the database is unreachable', async () => {
    failNextHealthCheck(new ConnectionRefusedError(new Error('ECONNREFUSED')));

    expect(await createApiClient(server.url).get('/health')).toMatchObject({
      status: 503,
      body: { code: 'SERVICE_UNAVAILABLE' },
    });
  });

  it('hides the cause of an unexpected error', async () => {
    failNextHealthCheck(new Error('relation "accounts" does not exist'));

    const { body } = await createApiClient(server.url).get('/health');

    expect(body).toEqual({ code: 'INTERNAL_ERROR', message: 'Internal server error' });
  });
});
