import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  archivePlayer,
  createClubFixture,
  createOrganisation,
  createPlayer,
} from '@tamis/dev/testing/clubFixtures.js';
import { saveImport } from '@tamis/dev/testing/importFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { sharePlayer } from '@tamis/dev/testing/sharingFixtures.js';
import { createProgrammeEntry, createTournament } from '@tamis/dev/testing/tournamentFixtures.js';
import { describe, expect, it } from 'vitest';
import { postAccount } from '../support/accounts.js';
import { collectEvents } from '../support/events.js';
import { buildCsv } from '../support/imports.js';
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

describe('an event for a family with an invited guardian', () => {
  async function markNewSession(club) {
    await markAbsent({ ...club, session: await createSession(club) });
  }

  async function cancelNewSession(club) {
    await postCancellation(club.admin, [await createSession(club)]);
  }

  async function movePlannedTournament({ admin, player }) {
    const tournament = await createTournament(admin);
    await createProgrammeEntry(admin, { player, tournament });
    await admin.client.patch(`/tournaments/${tournament.id}`, { location: 'Écully' });
  }

  function renamePlayer({ admin, player }) {
    return admin.client.patch(`/players/${player.id}`, { first_name: 'Léna' });
  }

  function requestDeletion({ family, player }) {
    return family.client.post('/deletion-requests', { player_id: player.id });
  }

  function linkSibling({ admin, family, invitee }) {
    return createPlayer(admin, { first_name: 'Hugo', guardians: [family, invitee] });
  }

  it.each([
    ['attendance.changed', 'a mark', markNewSession],
    ['notification.new', 'a mark', markNewSession],
    ['notification.new', 'a cancellation', cancelNewSession],
    ['tournament.changed', 'a move', movePlannedTournament],
    ['player.changed', 'an edit', renamePlayer],
    ['archive.changed', 'an archiving', archivePlayer],
    ['share.changed', 'a share', (club) => sharePlayer(club, club.committee)],
    ['import.saved', 'an import', ({ admin }) => saveImport(admin, buildCsv({ Classement: '30/1' }))],
    ['deletion-request.changed', 'a request', requestDeletion],
    ['account.changed', 'a new link', linkSibling],
    ['account.changed', 'an erasure', ({ admin, player }) => admin.client.delete(`/players/${player.id}`)],
  ])('%s after %s reaches only the active guardian', async (eventName, _description, sendRequests) => {
    const committee = await createOrganisation(server, { type: 'committee' });
    const club = await createClubFixture(server, { parent_id: committee.id });
    const invitee = await getData(postAccount(club.admin, { player_ids: [club.player.id] }));

    const events = await collectEvents(server, eventName, { family: club.family, invitee }, () =>
      sendRequests({ ...club, committee, invitee }),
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
