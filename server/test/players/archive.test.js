import { createAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  archivePlayer,
  createActiveAccount,
  createClubFixture,
  createPlayer,
} from '@tamis/dev/testing/clubFixtures.js';
import { downloadExport } from '@tamis/dev/testing/dataRightsFixtures.js';
import { saveImport } from '@tamis/dev/testing/importFixtures.js';
import { createSeries, createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import {
  createLeagueFixture,
  createSharedPlayerFixture,
  formGroup,
  postShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import {
  createCallUp,
  createProgrammeEntry,
  createTournament,
} from '@tamis/dev/testing/tournamentFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { buildCsv, listCodes } from '../support/imports.js';
import { listAuditEntries } from '../support/ownerQueries.js';
import { MISSING_GRANT, queryAs } from '../support/policies.js';
import { listNotificationTypes, listPlayerNames, listSessions } from '../support/records.js';
import { createSeriesFixture } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function restorePlayer({ admin, player }) {
  return getData(admin.client.post(`/players/${player.id}/restore`));
}

async function createArchivedFixture() {
  const club = await createClubFixture(server);
  await archivePlayer(club);
  return club;
}

async function getPlayerStatusCode(account, player) {
  return (await account.client.get(`/players/${player.id}`)).status;
}

describe('archiving', () => {
  it('removes the player from classes and future sessions', async () => {
    const club = await createSeriesFixture(server);

    const { classes } = await archivePlayer(club);

    expect(classes).toEqual([]);
    expect(await listSessions(club.family)).toEqual([]);
  });

  it('leaves past attendance to the family', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: dayjs().subtract(1, 'day') });
    await sendAttendanceUpdate(club.coach, { session, player: club.player, status: 'late' });

    await archivePlayer(club);

    expect(await listSessions(club.family)).toMatchObject([{ players: [{ status: 'late' }] }]);
  });

  it("leaves the history in the family's export", async () => {
    const club = await createClubFixture(server);
    await getData(club.admin.client.post('/remarks', { player_ids: [club.player.id], body: 'Good serve' }));

    await archivePlayer(club);

    const entries = await downloadExport(club.family, club.player);
    expect(JSON.parse(entries['remarks.json'])).toMatchObject([{ body: 'Good serve' }]);
  });

  it('expires a pending call-up', async () => {
    const club = await createClubFixture(server);
    const { admin, family, player } = club;
    await createCallUp(admin, { player, tournament: await createTournament(admin) });

    await archivePlayer(club);

    expect(await getData(family.client.get('/callups', { player_id: player.id }))).toMatchObject([
      { status: 'expired' },
    ]);
  });

  it('withdraws the player from future tournaments', async () => {
    const club = await createClubFixture(server);
    const { admin, family, player } = club;
    await createProgrammeEntry(admin, { player, tournament: await createTournament(admin) });

    await archivePlayer(club);

    expect(await getData(family.client.get('/programme', { player_id: player.id }))).toMatchObject([
      { status: 'withdrawn' },
    ]);
  });

  it('notifies the family once, however often it is repeated', async () => {
    const club = await createClubFixture(server);

    await Promise.all([archivePlayer(club), archivePlayer(club)]);

    expect(await listNotificationTypes(club.family)).toEqual(['player_archived']);
  });
});

describe('an archived player', () => {
  it('is listed by status, and by default only for the family', async () => {
    const { admin, family } = await createArchivedFixture();
    await createPlayer(admin, { first_name: 'Hugo' });

    expect(await listPlayerNames(admin)).toEqual(['Hugo']);
    expect(await listPlayerNames(admin, { status: 'archived' })).toEqual(['Léa']);
    expect(await listPlayerNames(admin, { status: 'all' })).toEqual(['Hugo', 'Léa']);
    expect(await listPlayerNames(family)).toEqual(['Léa']);
  });

  it('cannot have a withdrawn programme entry reinstated', async () => {
    const club = await createClubFixture(server);
    const { admin, player } = club;
    const entry = await createProgrammeEntry(admin, { player, tournament: await createTournament(admin) });
    await archivePlayer(club);

    const response = await admin.client.patch(`/programme/${entry.id}`, { status: 'planned' });

    expect(response.body.code).toBe('PLAYER_ARCHIVED');
  });

  it("comes after the family's other children", async () => {
    const { admin, family } = await createArchivedFixture();
    await createPlayer(admin, { first_name: 'Zoé', guardians: [family] });

    const { players } = await getData(family.client.get('/me'));

    expect(players.map((player) => player.first_name)).toEqual(['Zoé', 'Léa']);
  });

  it('is counted apart in the set-up progress', async () => {
    const { admin } = await createArchivedFixture();

    expect(await getData(admin.client.get('/organisation/setup'))).toMatchObject({
      player_count: 0,
      archived_player_count: 1,
    });
  });

  it('has no review due', async () => {
    const { admin } = await createArchivedFixture();

    expect(await getData(admin.client.get('/reviews/worklist', { quarter: '2027-Q1' }))).toEqual([]);
  });

  it('causes no announcement to the family', async () => {
    const { admin, family } = await createArchivedFixture();

    await createAnnouncement(admin);

    expect(await getData(family.client.get('/announcements'))).toEqual([]);
  });

  it('causes no invitation reminder to a family without another child', async () => {
    const club = await createClubFixture(server);
    const { admin, player } = club;
    const sibling = await createPlayer(admin, { first_name: 'Hugo' });
    const guardian = { display_name: 'Paul Martin', role: 'family', locale: 'fr' };
    await admin.client.post('/accounts', { ...guardian, email: 'a@example.org', player_ids: [player.id] });
    await admin.client.post('/accounts', {
      ...guardian,
      email: 'b@example.org',
      player_ids: [player.id, sibling.id],
    });
    await archivePlayer(club);

    const result = await getData(admin.client.post('/invitations', { recipients: 'not_activated' }));

    expect(result.resent_count).toBe(1);
    expect(
      await getData(admin.client.get('/accounts', { status: 'invited', is_former_family: false })),
    ).toMatchObject([{ email: 'b@example.org' }]);
  });

  it('is named by an import, which changes nothing', async () => {
    const { admin, player } = await createArchivedFixture();

    const { row_errors } = await saveImport(admin, buildCsv({ Classement: '30/1' }));

    expect(listCodes(row_errors)).toEqual(['PLAYER_ARCHIVED']);
    expect(await getData(admin.client.get('/players', { status: 'all' }))).toMatchObject([
      { id: player.id, ranking: null },
    ]);
  });

  it.each([
    ['a session', (club) => createSession(club)],
    ['a class', (club) => createSeries(club)],
    ['a sharing group', ({ admin, player }) => formGroup(admin, player)],
    ['a call-up', ({ admin, player, tournament }) => createCallUp(admin, { player, tournament })],
    ['a tournament', ({ admin, player, tournament }) => createProgrammeEntry(admin, { player, tournament })],
  ])('is refused for %s', async (_description, createRecord) => {
    const club = await createArchivedFixture();
    const tournament = await createTournament(club.admin);

    await expect(createRecord({ ...club, tournament })).rejects.toThrow('are archived');
  });

  it('cannot be shared', async () => {
    const { club, committee } = await createLeagueFixture(server);
    await archivePlayer(club);

    const response = await postShare(club.admin, club.player, committee.organisation);

    expect(response.body.code).toBe('PLAYER_ARCHIVED');
  });

  it('stays in a past session whose roster is corrected', async () => {
    const club = await createClubFixture(server);
    const session = await createSession(club, { starts_at: dayjs().subtract(1, 'day') });
    const guest = await createPlayer(club.admin, { first_name: 'Zoé' });
    await archivePlayer(club);
    const player_ids = [club.player.id, guest.id];

    const { players } = await getData(club.admin.client.patch(`/sessions/${session.id}`, { player_ids }));

    expect(players.map((player) => player.first_name)).toEqual(['Léa', 'Zoé']);
  });
});

describe('restoring', () => {
  it('lists the player again', async () => {
    const club = await createArchivedFixture();

    await restorePlayer(club);

    expect(await listPlayerNames(club.coach)).toEqual(['Léa']);
  });

  it('lets the player rejoin a class', async () => {
    const club = await createSeriesFixture(server);
    await archivePlayer(club);
    await restorePlayer(club);

    await club.editSeries({ added_player_ids: [club.player.id] });

    expect(await listSessions(club.family)).toHaveLength(4);
  });

  it('gives no access back to a committee', async () => {
    const { club, committee } = await createSharedPlayerFixture(server);
    await archivePlayer(club);

    await restorePlayer(club);

    expect(await getPlayerStatusCode(committee.admin, club.player)).toBe(404);
  });

  it("gives no access back to a sharing group's members", async () => {
    const club = await createClubFixture(server);
    const specialist = await createActiveAccount(server, club.organisation, { role: 'specialist' });
    await formGroup(club.admin, club.player, { members: [specialist] });
    await archivePlayer(club);

    await restorePlayer(club);

    expect(await getPlayerStatusCode(specialist, club.player)).toBe(404);
  });

  it('is audited once, like the archiving', async () => {
    const club = await createArchivedFixture();

    await Promise.all([restorePlayer(club), restorePlayer(club)]);

    expect(await listAuditEntries(server, club.player, 'player_')).toMatchObject([
      { action: 'player_archived', actor_id: club.admin.id },
      { action: 'player_restored', actor_id: club.admin.id },
    ]);
  });
});

describe('permissions', () => {
  it.each(['archive', 'restore'])("let only the club's admins %s", async (action) => {
    const { club, committee, league } = await createLeagueFixture(server);
    const sectionHead = await createActiveAccount(server, club.organisation, { role: 'section_head' });
    await sharePlayer(club, committee.organisation);
    const callers = [club.family, sectionHead, committee.admin, league.admin];

    const responses = await Promise.all(
      callers.map(({ client }) => client.post(`/players/${club.player.id}/${action}`)),
    );

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 404]);
  });

  it.each(['UPDATE players SET archived_at = now()', 'SELECT set_player_archived(id, true) FROM players'])(
    'deny a guardian: %s',
    async (statement) => {
      const { family } = await createClubFixture(server);

      await expect(queryAs(server, family, statement)).rejects.toThrow(MISSING_GRANT);
    },
  );
});
