import { describe, expect, it } from 'vitest';
import {
  createBlockingHandler,
  createFaultFixture,
  DELIVERED_ONCE,
  interruptRequest,
  simulateMissedHeartbeats,
} from '../support/faults.js';
import { startSecondProcess, startServerForTest } from '../support/productionServer.js';

describe('SIGKILL', () => {
  it('during a sync leaves nothing, so the replay is stored and notified once', async () => {
    const server = await startServerForTest();
    const { sendAbsence, getOutcome } = await createFaultFixture(server);

    const lostResponse = await interruptRequest(server, sendAbsence, server.kill);
    await sendAbsence(await startSecondProcess(server));

    expect(lostResponse).toBeNull();
    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });

  it('during a push leaves a job that the next process runs after a minute', async () => {
    const server = await startServerForTest();
    const { sendAbsence, getOutcome } = await createFaultFixture(server);
    server.gateway.onRequest = createBlockingHandler();
    await sendAbsence();
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();

    await server.kill();
    server.gateway.onRequest = null;
    await startSecondProcess(server);
    await simulateMissedHeartbeats(server);

    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });
});
