import { createAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { saveImport } from '@tamis/dev/testing/importFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup, createLeagueFixture, postShare } from '@tamis/dev/testing/sharingFixtures.js';
import {
  createCallUp,
  createProgrammeEntry,
  createTournament,
} from '@tamis/dev/testing/tournamentFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createArchivedFixture } from '../support/archive.js';
import { buildCsv, listCodes } from '../support/imports.js';
import { listPlayerNames } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

describe('an archived player', () => {
  it('is listed by default only for the family', async () => {
    const { admin, family } = await createArchivedFixture(server);

    expect(await listPlayerNames(admin)).toEqual([]);
    expect(await listPlayerNames(family)).toEqual(['Léa']);
  });

  it('is listed by status', async () => {
    const { admin } = await createArchivedFixture(server);
    await createPlayer(admin, { first_name: 'Hugo' });

    expect(await listPlayerNames(admin, { status: 'archived' })).toEqual(['Léa']);
    expect(await listPlayerNames(admin, { status: 'all' })).toEqual(['Hugo', 'Léa']);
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
    const { admin, family } = await createArchivedFixture(server);
    await createPlayer(admin, { first_name: 'Zoé', guardians: [family] });

    const { players } = await getData(family.client.get('/me'));

    expect(players.map((player) => player.first_name)).toEqual(['Zoé', 'Léa']);
  });

  it('is counted apart in the set-up progress', async () => {
    const { admin } = await createArchivedFixture(server);

    expect(await getData(admin.client.get('/organisation/setup'))).toMatchObject({
      player_count: 0,
      archived_player_count: 1,
    });
  });

  it('has no review due', async () => {
    const { admin } = await createArchivedFixture(server);

    expect(await getData(admin.client.get('/reviews/worklist', { quarter: '2027-Q1' }))).toEqual([]);
  });

  it('causes no announcement to the family', async () => {
    const { admin, family } = await createArchivedFixture(server);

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
    const { admin, player } = await createArchivedFixture(server);

    const { row_errors } = await saveImport(admin, buildCsv({ Classement: '30/1' }));

    expect(listCodes(row_errors)).toEqual(['PLAYER_ARCHIVED']);
    expect(await getData(admin.client.get('/players', { status: 'all' }))).toMatchObject([
      { id: player.id, ranking: null },
    ]);
  });

  it.each([
    ['a session', (club) => createSession(club)],
    ['a class', (club) => createSeries(club)],
    ['a sharing group', ({ admin, player }) => createGroup(admin, player)],
    ['a call-up', ({ admin, player, tournament }) => createCallUp(admin, { player, tournament })],
    ['a tournament', ({ admin, player, tournament }) => createProgrammeEntry(admin, { player, tournament })],
  ])('is refused for %s', async (_description, createRecord) => {
    const club = await createArchivedFixture(server);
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
