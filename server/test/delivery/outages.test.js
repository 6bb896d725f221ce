import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { describe, expect, it } from 'vitest';
import { CRONTAB } from '../../jobs/worker.js';
import {
  activateAccount,
  generateEmail,
  getLatestLinkToken,
  listMails,
  postAccount,
  postAnonymously,
  registerDevice,
} from '../support/accounts.js';
import { createDeliveryFixture } from '../support/deliveryFixture.js';
import { setUpDeliveryServer } from '../support/deliveryServer.js';
import { listQueuedJobs, retryFailedJobs, simulateLongOutage } from '../support/jobQueue.js';
import { queryAsOwner } from '../support/ownerQueries.js';

const server = setUpDeliveryServer();

function listPushTitles(token) {
  return server.gateway.listPushesTo(token).map(({ title }) => title);
}

async function endOutage() {
  await simulateLongOutage(server);
  server.gateway.isDown = false;
  server.mailer.isDown = false;
  await retryFailedJobs(server);
}

describe('with the push gateway down', () => {
  async function createOutageFixture() {
    const fixture = await createDeliveryFixture(server);
    server.gateway.isDown = true;
    return { ...fixture, token: await registerDevice(fixture.family) };
  }

  it('saves the mark', async () => {
    const { markPlayer } = await createOutageFixture();

    expect(await markPlayer('absent')).toMatchObject({ status: 'absent' });
  });

  it('delivers the push once after a day-long outage', async () => {
    const { markPlayer, token } = await createOutageFixture();
    await markPlayer('absent');

    await endOutage();

    expect(listPushTitles(token)).toEqual(['Léa was marked absent']);
  });

  it('drops a mark that was corrected meanwhile', async () => {
    const { markPlayer, token } = await createOutageFixture();
    await markPlayer('absent');
    await markPlayer('present');

    await endOutage();

    expect(listPushTitles(token)).toEqual(['Attendance corrected for Léa']);
  });

  it.each([
    ['cancelled', (admin, session) => admin.client.post(`/sessions/${session.id}/cancel`)],
    ['cancelled with an announcement', (admin, session) => postCancellation(admin, [session])],
    ['deleted', (admin, session) => admin.client.delete(`/sessions/${session.id}`)],
  ])('drops a change to a session that was %s meanwhile', async (_name, removeSession) => {
    const { admin, session, token } = await createOutageFixture();
    await getData(admin.client.patch(`/sessions/${session.id}`, { court: '5' }));
    await removeSession(admin, session);

    await endOutage();

    expect(listPushTitles(token)).toEqual(['Session cancelled for Léa']);
  });

  it('drops a change of coach that was reverted meanwhile', async () => {
    const { admin, coach, session } = await createOutageFixture();
    const token = await registerDevice(coach);
    await getData(admin.client.patch(`/sessions/${session.id}`, { coach_id: admin.id }));
    await getData(admin.client.patch(`/sessions/${session.id}`, { coach_id: coach.id }));

    await endOutage();

    expect(listPushTitles(token)).toEqual(['A session has been assigned to you']);
  });

  it('sends nothing to a guardian who was unlinked meanwhile', async () => {
    const { admin, family, player, markPlayer, token } = await createOutageFixture();
    await markPlayer('absent');
    await admin.client.delete(`/players/${player.id}/family-links/${family.id}`);

    await endOutage();

    expect(listPushTitles(token)).toEqual([]);
  });

  it('sends nothing to a phone on which another account signed in meanwhile', async () => {
    const { coach, markPlayer, token } = await createOutageFixture();
    await markPlayer('absent');
    await registerDevice(coach, { token });

    await endOutage();

    expect(listPushTitles(token)).toEqual([]);
  });
});

describe('with the SMTP server down', () => {
  it('delivers a valid activation link after a day-long outage', async () => {
    const { admin } = await createClubFixture(server);
    server.mailer.isDown = true;
    const { email } = await getData(postAccount(admin));

    await endOutage();

    const token = await getLatestLinkToken(server, email);
    expect(await activateAccount(server, token)).toMatchObject({ status: 200 });
  });

  it('delivers the e-mail fallback after a day-long outage', async () => {
    const { family, markPlayer } = await createDeliveryFixture(server);
    server.mailer.isDown = true;
    await markPlayer('late');

    await endOutage();

    expect(await listMails(server, family.email)).toMatchObject([{ subject: 'Léa was marked late' }]);
  });

  it('keeps no token in the payloads of queued mails', async () => {
    const { admin, family } = await createClubFixture(server);
    server.mailer.isDown = true;

    const invitee = await getData(postAccount(admin));
    await postAnonymously(server, '/auth/forgot-password', { email: family.email });

    await waitForJobs(server);
    // The public view of the jobs has no payload column.
    const jobs = await queryAsOwner(
      server,
      "SELECT payload FROM graphile_worker._private_jobs WHERE payload->>'account_id' IN ($1, $2) ORDER BY id",
      [invitee.id, family.id],
    );
    expect(jobs).toEqual([{ payload: { account_id: invitee.id } }, { payload: { account_id: family.id } }]);
  });
});

describe('retries', () => {
  it.each([
    [451, 1],
    [550, 0],
  ])('after the recipient reply %i leave %i job queued', async (replyCode, expectedJobCount) => {
    const { admin } = await createClubFixture(server);
    const email = generateEmail();
    server.mailer.rejectionCodes.set(email, replyCode);

    await postAccount(admin, { email });

    await waitForJobs(server);
    expect(await listQueuedJobs(server)).toHaveLength(expectedJobCount);
  });

  it('are scheduled every minute', () => {
    expect(CRONTAB).toContain('* * * * * rescheduleFailedJobs');
  });
});
