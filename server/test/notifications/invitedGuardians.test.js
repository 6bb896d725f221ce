import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { saveImport } from '@tamis/dev/testing/importFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { activateAccount, getLatestLinkToken, postAccount } from '../support/accounts.js';
import { collectEvents } from '../support/events.js';
import { buildCsv } from '../support/imports.js';
import { listNotifications } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

/** A club fixture with a `session` of Hugo, whose only `guardian` was imported and not invited. */
async function createImportedFixture() {
  const club = await createClubFixture(server);
  const player = await createPlayer(club.admin, { first_name: 'Hugo' });
  await saveImport(club.admin, buildCsv({ Prénom: 'Hugo', 'E-mail': `${player.id}@example.org` }));
  const [guardian] = await getData(club.admin.client.get('/accounts', { player_id: player.id }));
  return { ...club, player, guardian, session: await createSession({ ...club, player }) };
}

async function createInvitedFixture() {
  const club = await createImportedFixture();
  await getData(club.admin.client.post('/invitations', { recipients: 'not_invited' }));
  await waitForJobs(server);
  return club;
}

function markAbsent({ coach, session, player }) {
  return sendAttendanceUpdate(coach, { session, player, status: 'absent' });
}

async function listNotificationMails({ guardian }) {
  await waitForJobs(server);
  return server.mailer.listMailsTo(guardian.email).filter((mail) => !mail.text.includes('/activate?token='));
}

async function getFamilyKey({ coach, session }) {
  const { players } = await getData(coach.client.get(`/sessions/${session.id}`));
  return players[0].family_key;
}

describe('an invited guardian', () => {
  it('is told of an absence by e-mail', async () => {
    const club = await createInvitedFixture();

    await markAbsent(club);

    expect(await listNotificationMails(club)).toMatchObject([
      { subject: 'Hugo was marked absent', text: expect.stringContaining('not activated yet') },
    ]);
  });

  it('is told of an announced cancellation', async () => {
    const club = await createInvitedFixture();

    await getData(postCancellation(club.admin, [club.session]));

    expect(await listNotificationMails(club)).toMatchObject([
      { subject: expect.stringContaining('cancelled') },
    ]);
  });

  it('is referred to the cancelled session, not to an announcement that they never received', async () => {
    const { admin, guardian, session } = await createInvitedFixture();
    const linkToken = await getLatestLinkToken(server, guardian.email);
    await getData(postCancellation(admin, [session]));

    const { token } = await getData(activateAccount(server, linkToken));

    expect(await listNotifications({ client: createApiClient(server.url, token) })).toMatchObject([
      { type: 'cancellation_announced', session_id: session.id, subject_id: null },
    ]);
  });

  it('is not told of a remark', async () => {
    const club = await createInvitedFixture();

    await getData(club.admin.client.post('/remarks', { player_ids: [club.player.id], body: 'Good serve' }));

    expect(await listNotificationMails(club)).toEqual([]);
  });

  it('is told nothing once suspended', async () => {
    const club = await createInvitedFixture();
    await getData(club.admin.client.post(`/accounts/${club.guardian.id}/suspend`));

    await markAbsent(club);

    expect(await listNotificationMails(club)).toEqual([]);
  });

  it('counts as a notified family on the roster', async () => {
    expect(await getFamilyKey(await createInvitedFixture())).toHaveLength(12);
  });
});

describe('an event for many families', () => {
  it.each([
    ['attendance.changed', async (club) => markAbsent({ ...club, session: await createSession(club) })],
    ['import.saved', ({ admin }) => saveImport(admin, buildCsv({ Classement: '30/1' }))],
  ])('%s is not addressed to an invited guardian', async (eventName, sendRequests) => {
    const club = await createClubFixture(server);
    const invitee = await getData(postAccount(club.admin, { player_ids: [club.player.id] }));

    const events = await collectEvents(server, eventName, { family: club.family, invitee }, () =>
      sendRequests(club),
    );

    expect(events).toEqual({ family: [expect.any(Object)], invitee: [] });
  });
});

describe('a guardian who was not invited', () => {
  it('is told nothing', async () => {
    const club = await createImportedFixture();

    await markAbsent(club);

    expect(await listNotificationMails(club)).toEqual([]);
  });

  it('does not count on the roster', async () => {
    expect(await getFamilyKey(await createImportedFixture())).toBeNull();
  });
});
