import { getData } from '@tamis/dev/testing/apiClient.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { sendHeartbeat } from '../../jobs/heartbeat.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { setUpDeliveryServer } from '../support/deliveryServer.js';
import { backdateJobLocks, createBlockingHandler, createFaultFixture } from '../support/faults.js';
import { discardWaitingJobs } from '../support/jobQueue.js';
import { queryAsOwner } from '../support/ownerQueries.js';

const server = setUpDeliveryServer();

async function insertInvitees(organisation, accountCount) {
  await queryAsOwner(
    server,
    `WITH invitees AS (
      INSERT INTO accounts (org_id, display_name, role, locale)
      SELECT $1, 'Sophie Bernard', 'family', 'en' FROM generate_series(1, $2)
      RETURNING id, org_id
    )
    INSERT INTO account_emails (account_id, org_id, email) SELECT id, org_id, id || '@example.org' FROM invitees`,
    [organisation.id, accountCount],
  );
}

function listRunningJobs() {
  return queryAsOwner(
    server,
    'SELECT task_identifier, locked_by, attempts FROM graphile_worker.jobs WHERE locked_at IS NOT NULL AND max_attempts > 1',
  );
}

describe('with a slow SMTP server', () => {
  it('400 invitations do not delay a push', async () => {
    const { admin, organisation, sendAbsence, listPushTitles } = await createFaultFixture(server);
    await insertInvitees(organisation, 400);
    server.mailer.onMail = createBlockingHandler();
    await getData(admin.client.post('/invitations', { recipients: 'not_activated' }));
    await expect.poll(() => server.mailer.onMail).toHaveBeenCalledTimes(4);

    await sendAbsence();

    await expect.poll(listPushTitles).toEqual(['Léa was marked absent']);
    expect(server.mailer.onMail).toHaveBeenCalledTimes(4);
    await discardWaitingJobs(server);
    server.mailer.onMail.resume();
  });

  it('an e-mail fallback does not occupy a push worker', async () => {
    const { markPlayer } = await createDeliveryFixture(server);
    server.mailer.onMail = createBlockingHandler();

    const markPromise = markPlayer('absent');

    await expect.poll(listRunningJobs).toMatchObject([{ task_identifier: 'sendNotificationMail' }]);
    server.mailer.onMail.resume();
    await markPromise;
  });
});

describe('with a slow push gateway', () => {
  it('more pushes are in flight than the pool has connections', async () => {
    const clubs = await Promise.all(Array.from({ length: 5 }, () => createFaultFixture(server)));
    server.gateway.onRequest = createBlockingHandler();

    await Promise.all(clubs.map((club) => club.sendAbsence()));

    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalledTimes(5);
    expect(await listRunningJobs()).toMatchObject(Array(5).fill({ attempts: 1 }));
    server.gateway.onRequest.resume();
  });

  it("a job that stays locked stops holding its recipient's later pushes", async () => {
    const { coach, player, session, sendAbsence, listPushTitles } = await createFaultFixture(server);
    const blockingHandler = createBlockingHandler();
    server.gateway.onRequest = blockingHandler;
    await sendAbsence();
    await expect.poll(() => blockingHandler).toHaveBeenCalled();
    server.gateway.onRequest = null;
    await backdateJobLocks(server);

    await sendAttendanceUpdate(coach, { session, player, status: 'present' });

    // The timeout is shorter than the gateway's, which would end the first job.
    await expect.poll(listPushTitles, { timeout: 8000 }).toEqual(['Attendance corrected for Léa']);
    blockingHandler.resume();
  });

  it('a job that its process reports as running is not started again', async () => {
    const { sendAbsence } = await createFaultFixture(server);
    server.gateway.onRequest = createBlockingHandler();
    await sendAbsence();
    await expect.poll(() => server.gateway.onRequest).toHaveBeenCalled();
    const runningJobs = await listRunningJobs();
    await sendHeartbeat(server, runningJobs);
    await backdateJobLocks(server);

    await sendHeartbeat(server, []);

    expect(await listRunningJobs()).toEqual(runningJobs);
    server.gateway.onRequest.resume();
    await waitForJobs(server);
  });
});
