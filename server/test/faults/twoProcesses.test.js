import { createApiClient } from '@tamis/dev/testing/apiClient.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createCallUp, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createBlockingHandler, createFaultFixture, DELIVERED_ONCE } from '../support/faults.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { startServerProcess } from '../support/processes.js';
import { setUpProductionServer } from '../support/productionServer.js';

const server = setUpProductionServer();

describe('two processes', () => {
  let secondProcess;

  beforeAll(async () => {
    secondProcess = await startServerProcess(server.settings);
  });
  afterAll(() => secondProcess.stop());

  it('store and notify once a mark that both receive', async () => {
    const { sendAbsence, getOutcome } = await createFaultFixture(server);

    const responses = await Promise.all([sendAbsence(server), sendAbsence(secondProcess)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await getOutcome()).toEqual(DELIVERED_ONCE);
  });

  it('send a reminder once, however many reminder jobs run', async () => {
    const { admin, player, listPushTitles } = await createFaultFixture(server);
    await createCallUp(admin, { player, tournament: await createTournament(admin) });
    await queryAsOwner(server, "UPDATE call_ups SET remind_at = now() - interval '1 minute'");

    await queryAsOwner(
      server,
      "SELECT graphile_worker.add_job('sendCallUpReminders') FROM generate_series(1, 120)",
    );

    await waitForJobs(server);
    expect(listPushTitles().filter((title) => title.startsWith('Reminder'))).toEqual([
      'Reminder: call-up for Léa',
    ]);
  });

  it('hold a correction until the push in flight is delivered', async () => {
    const { coach, player, session, sendAbsence, listPushTitles } = await createFaultFixture(server);
    const otherClub = await createFaultFixture(server);
    const blockingHandler = createBlockingHandler();
    server.gateway.onRequest = vi.fn().mockImplementationOnce(blockingHandler);
    await sendAbsence();
    await expect.poll(() => blockingHandler).toHaveBeenCalled();

    const client = createApiClient(secondProcess.url, coach.token);
    await sendAttendanceUpdate({ client }, { session, player, status: 'present' });
    // The delivery of a later job shows that the correction has had its turn.
    await otherClub.sendAbsence();
    await expect.poll(otherClub.listPushTitles).toHaveLength(1);
    blockingHandler.resume();

    await waitForJobs(server);
    expect(listPushTitles()).toEqual(['Léa was marked absent', 'Attendance corrected for Léa']);
  });
});
