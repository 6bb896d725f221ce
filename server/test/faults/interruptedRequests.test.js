import { once } from 'node:events';
import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../app.js';
import { CONNECTION_FAULTS, connectThroughProxy } from '../support/databaseProxy.js';
import { createFaultFixture } from '../support/faults.js';
import { setUpSilentServer } from '../support/server.js';

const server = setUpSilentServer();

/** Starts the API without a worker, so that only requests send queries through the `proxy`. */
async function startProxiedApi() {
  const { proxy, database } = await connectThroughProxy(server);
  const httpServer = createApp({ ...server, database }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  // Sequelize prints a warning when a COMMIT or a ROLLBACK fails.
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => {
    warningSpy.mockRestore();
    httpServer.close();
  });
  return { proxy, url: `http://127.0.0.1:${httpServer.address().port}` };
}

describe('a sync that loses its connection', () => {
  it.each([
    // The client sends "client_encoding" in the connection handshake.
    ['terminatedAfterResponse', 'client_encoding'],
    ['closed', 'SET ROLE'],
    ['closed', 'attendance_updates'],
    ['reset', 'attendance_updates'],
    ['terminated', 'attendance_updates'],
    ['terminatedAfterResponse', 'attendance_updates'],
    ['closed', 'COMMIT'],
    ['closedBeforeResponse', 'COMMIT'],
  ])('answers 503 if %s at "%s", and its replay notifies once', async (faultName, text) => {
    const { family, sendAbsence } = await createFaultFixture(server);
    const api = await startProxiedApi();
    api.proxy.interruptQuery(text, CONNECTION_FAULTS[faultName]);

    const responses = [await sendAbsence(api), await sendAbsence(api)];

    await waitForJobs(server);
    expect(responses).toMatchObject([
      { status: 503, body: { code: 'SERVICE_UNAVAILABLE' } },
      { status: 200 },
    ]);
    expect(server.pushSender.listPushesTo(family)).toMatchObject([{ title: 'Léa was marked absent' }]);
  });
});

describe('GET /health', () => {
  it('answers 503 only while the database is down', async () => {
    const { proxy, url } = await startProxiedApi();
    const client = createApiClient(url);
    await client.get('/health');

    proxy.setDown(true);
    const outageResponse = await client.get('/health');
    proxy.setDown(false);

    expect([outageResponse, await client.get('/health')]).toMatchObject([{ status: 503 }, { status: 200 }]);
  });
});
