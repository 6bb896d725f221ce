import { once } from 'node:events';
import { createServer } from 'node:http';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRealtime } from '../../realtime/index.js';
import { connectThroughProxy } from '../support/databaseProxy.js';
import { setUpSilentServer } from '../support/server.js';
import { connectSocket } from '../support/socketClient.js';

const server = setUpSilentServer();

/** Starts a socket server that loses its connections, then its next LISTEN, and waits for its recovery. */
async function startRecoveredSocketServer(account) {
  const { proxy, database } = await connectThroughProxy(server);
  const realtime = createRealtime({ ...server, database });
  const httpServer = createServer();
  realtime.attach(httpServer);
  onTestFinished(realtime.close);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const connection = await connectSocket({ url }, account.token);

  // Without jitter, a duplicate reconnection would complete together with the first.
  const randomSpy = vi.spyOn(Math, 'random').mockReturnValue(0);
  onTestFinished(() => randomSpy.mockRestore());
  proxy.closeConnections();
  await proxy.interruptQuery('LISTEN');
  await expect.poll(() => connection.disconnectReason).toBe('transport close');
  return { url, realtime, database };
}

describe('a socket server whose LISTEN was interrupted', () => {
  it("relays each of another server's events once", async () => {
    const { family } = await createClubFixture(server);
    const { events } = await connectSocket(await startRecoveredSocketServer(family), family.token);

    for (const name of ['session.changed', 'callup.changed']) {
      server.realtime.emitToAccounts([family.id], name, {});
      await expect.poll(() => events).toContainEqual({ name, payload: {} });
    }

    expect(events).toHaveLength(2);
  });

  it('holds no connection once it is closed', async () => {
    const { family } = await createClubFixture(server);
    const { realtime, database } = await startRecoveredSocketServer(family);
    const { listenerPool } = database;

    await realtime.close();

    await expect.poll(() => listenerPool.totalCount - listenerPool.idleCount).toBe(0);
  });
});
