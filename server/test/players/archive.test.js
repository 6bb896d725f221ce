import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { downloadExport } from '@tamis/dev/testing/dataRightsFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import {
  createGroup,
  createLeagueFixture,
  createSharedPlayerFixture,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import {
  createCallUp,
  createProgrammeEntry,
  createTournament,
} from '@tamis/dev/testing/tournamentFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createArchivedFixture } from '../support/archive.js';
import { listAuditEntries } from '../support/ownerQueries.js';
import { MISSING_GRANT, queryAs } from '../support/policies.js';
import { listNotificationTypes, listPlayerNames, listSessions } from '../support/records.js';
import { createSeriesFixture } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

function restorePlayer({ admin, player }) {
  return getData(admin.client.post(`/players/${player.id}/restore`));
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

describe('restoring', () => {
  it('lists the player again', async () => {
    const club = await createArchivedFixture(server);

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
    await createGroup(club.admin, club.player, { members: [specialist] });
    await archivePlayer(club);

    await restorePlayer(club);

    expect(await getPlayerStatusCode(specialist, club.player)).toBe(404);
  });

  it('is audited once, like the archiving', async () => {
    const club = await createArchivedFixture(server);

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
