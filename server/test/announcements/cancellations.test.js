import { randomUUID } from 'node:crypto';
import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { listNotifications, listNotificationTypes, listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// No account can receive a push, so each cancellation goes by e-mail.
beforeAll(() => {
  vi.spyOn(server.pushSender, 'send').mockResolvedValue(false);
});

/** Léa has a session at 14:00 in Paris, and shares one at 17:00 with her twin Zoé. */
async function createRainFixture() {
  const club = await createClubFixture(server);
  const twin = await createPlayer(club.admin, { first_name: 'Zoé', guardians: [club.family] });
  const sessions = [
    await createSession(club, { starts_at: '2099-01-14T13:00:00Z' }),
    await createSession(club, { starts_at: '2099-01-14T16:00:00Z', player_ids: [club.player.id, twin.id] }),
  ];
  return { ...club, sessions };
}

async function listCancelledFlags(account) {
  return (await listSessions(account)).map((session) => Boolean(session.cancelled_at));
}

describe('cancelling several sessions', () => {
  it('cancels each of them', async () => {
    const { coach, family, sessions } = await createRainFixture();

    await postCancellation(coach, sessions);

    expect(await listCancelledFlags(family)).toEqual([true, true]);
  });

  it('gives the family the message with its sessions', async () => {
    const { coach, family, sessions } = await createRainFixture();

    await postCancellation(coach, sessions);

    expect(await getData(family.client.get('/announcements'))).toMatchObject([
      {
        is_cancellation: true,
        title: null,
        body: 'The courts are flooded.',
        sessions: [{ id: sessions[0].id }, { id: sessions[1].id }],
      },
    ]);
  });

  it('notifies each account once, even with twins in two sessions', async () => {
    const { admin, coach, family, sessions } = await createRainFixture();

    await postCancellation(admin, sessions);

    expect(await listNotificationTypes(family)).toEqual(['cancellation_announced']);
    expect(await listNotificationTypes(coach)).toEqual(['cancellation_announced']);
  });

  it('falls back on one e-mail that names the children and times, but not the message', async () => {
    const { coach, family, sessions } = await createRainFixture();

    await postCancellation(coach, sessions);
    await waitForJobs(server);

    const mails = server.mailer.listMailsTo(family.email);
    expect(mails).toMatchObject([{ subject: 'Sessions cancelled for Léa and Zoé' }]);
    expect(mails[0].text).toContain(
      'The sessions on Wednesday 14 January at 14:00 and 17:00 will not take place.',
    );
    expect(mails[0].text).not.toContain('flooded');
  });

  it('tells each family about its own children only', async () => {
    const club = await createRainFixture();
    const otherFamily = await createActiveAccount(server, club.organisation, { role: 'family' });
    const player = await createPlayer(club.admin, { first_name: 'Tom', guardians: [otherFamily] });
    const session = await createSession({ ...club, player }, { starts_at: '2099-01-14T18:00:00Z' });

    await postCancellation(club.coach, [...club.sessions, session]);

    expect(await listNotifications(otherFamily)).toMatchObject([
      { session_id: session.id, data: { player_names: ['Tom'], session_count: 1 } },
    ]);
  });

  it('applies a retry once, even after a session was restored', async () => {
    const { coach, family, sessions } = await createRainFixture();
    const id = randomUUID();
    await postCancellation(coach, sessions, { id });
    await coach.client.post(`/sessions/${sessions[0].id}/restore`);

    await getData(postCancellation(coach, sessions, { id }));

    expect(await listCancelledFlags(family)).toEqual([false, true]);
  });

  it('notifies once when two people cancel at the same time', async () => {
    const { admin, coach, family, sessions } = await createRainFixture();

    const responses = await Promise.all([
      postCancellation(admin, sessions),
      postCancellation(coach, sessions),
    ]);

    expect(responses.map((response) => response.body.code).sort()).toEqual([
      'NO_SESSION_TO_CANCEL',
      undefined,
    ]);
    expect(await listNotificationTypes(family)).toEqual(['cancellation_announced']);
  });

  it('cancels nothing if one session is another coach’s', async () => {
    const club = await createRainFixture();
    const otherSession = await createSession(club, {
      starts_at: '2099-01-14T18:00:00Z',
      coach_id: club.admin.id,
    });

    const response = await postCancellation(club.coach, [...club.sessions, otherSession]);

    expect(response.status).toBe(403);
    expect(await listCancelledFlags(club.family)).toEqual([false, false, false]);
  });

  it('cancels only the sessions that have not ended', async () => {
    const club = await createClubFixture(server);
    const sessions = [
      await createSession(club, { starts_at: dayjs().subtract(2, 'hour') }),
      await createSession(club, { starts_at: dayjs().subtract(10, 'minute') }),
    ];

    await postCancellation(club.coach, sessions);

    expect(await listCancelledFlags(club.family)).toEqual([false, true]);
  });

  it('cancels a session without players', async () => {
    const club = await createClubFixture(server);

    await postCancellation(club.coach, [await createSession(club, { player_ids: [] })]);

    expect(await listCancelledFlags(club.coach)).toEqual([true]);
  });

  it('refuses sessions of different days', async () => {
    const club = await createRainFixture();
    const laterSession = await createSession(club, { starts_at: '2099-01-16T13:00:00Z' });

    expect((await postCancellation(club.coach, [...club.sessions, laterSession])).status).toBe(422);
  });

  it('refuses a title in a correction', async () => {
    const { coach, sessions } = await createRainFixture();
    const { id } = await getData(postCancellation(coach, sessions));

    expect((await coach.client.patch(`/announcements/${id}`, { title: 'Rain' })).status).toBe(422);
  });

  it('keeps the notification when the message is deleted', async () => {
    const { coach, family, sessions } = await createRainFixture();
    const { id } = await getData(postCancellation(coach, sessions));

    await getData(coach.client.delete(`/announcements/${id}`));

    expect(await listNotifications(family)).toMatchObject([
      { type: 'cancellation_announced', subject_id: null },
    ]);
  });
});
