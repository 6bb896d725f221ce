import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
  createPlayer,
} from '@tamis/dev/testing/clubFixtures.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import {
  createLeagueFixture,
  insertGroup,
  revokeShare,
  sharePlayer,
} from '@tamis/dev/testing/sharingFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { countVisibleRows, POLICY_VIOLATION, queryAs } from '../support/policies.js';
import { listNotificationTypes, listPlayerNames, listRoster, listSessions } from '../support/records.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const PLAYER_TABLES = ['players', 'player_profiles', 'attendance', 'attendance_updates'];

const INSERT_SHARE = 'INSERT INTO player_organisations (player_id, org_id, home_org_id) VALUES ($1, $2, $3)';

/** The player is shared with the committee, and has one session at the club and one at the committee. */
async function createShareFixture() {
  const { club, committee, league } = await createLeagueFixture(server);
  const { player } = club;
  await sharePlayer(club, committee.organisation);
  const clubSession = await createSession(club);
  const committeeSession = await createSession(committee, {
    starts_at: dayjs().add(1, 'day'),
    coach_id: committee.admin.id,
  });
  return { club, committee, league, player, clubSession, committeeSession };
}

async function listOrganisers(account, player) {
  const sessions = await listSessions(account, { player_id: player.id });
  return sessions.map((session) => session.organisation_name);
}

describe('a shared player', () => {
  it('is the only player of the club that the committee sees', async () => {
    const { club, committee, player } = await createShareFixture();
    const hugo = await createPlayer(club.admin, { first_name: 'Hugo' });
    const session = await createSession(club, { player_ids: [player.id, hugo.id] });

    expect(await listPlayerNames(committee.admin)).toEqual(['Léa']);
    expect(await listRoster(committee.admin, session)).toMatchObject([{ first_name: 'Léa' }]);
  });

  it('stays hidden from the league above the committee', async () => {
    const { league } = await createShareFixture();

    expect(await countVisibleRows(server, league.admin, [...PLAYER_TABLES, 'sessions'])).toEqual({
      players: 0,
      player_profiles: 0,
      attendance: 0,
      attendance_updates: 0,
      sessions: 0,
    });
  });

  it('has sessions that the committee and the league never read of each other', async () => {
    const { club, committee, league, player } = await createShareFixture();
    await sharePlayer(club, league.organisation);
    await createSession(league, { starts_at: dayjs().add(2, 'day') });

    expect(await listOrganisers(committee.admin, player)).toEqual(['TC des Tilleuls', 'Comité du Finistère']);
    expect(await listOrganisers(league.admin, player)).toEqual(['TC des Tilleuls', 'Ligue de Bretagne']);
  });

  it.each(['family', 'admin'])("has one schedule across organisations for the club's %s", async (caller) => {
    const { club, player } = await createShareFixture();

    expect(await listOrganisers(club[caller], player)).toEqual(['TC des Tilleuls', 'Comité du Finistère']);
  });

  it('shows only a name and their own roster to committee coaches who do not teach the player', async () => {
    const { committee } = await createShareFixture();

    expect(
      await countVisibleRows(server, committee.coach, ['players', 'player_profiles', 'sessions']),
    ).toEqual({ players: 1, player_profiles: 0, sessions: 1 });
  });

  it("shows the club's record to the committee coach who teaches the player", async () => {
    const { committee } = await createShareFixture();
    await createSession(committee, { starts_at: dayjs() });

    expect(await countVisibleRows(server, committee.coach, ['player_profiles', 'sessions'])).toEqual({
      player_profiles: 1,
      sessions: 3,
    });
  });

  it("shows the club's schedule to a specialist in a committee group", async () => {
    const { committee, player } = await createShareFixture();
    const specialist = await createActiveAccount(server, committee.organisation, { role: 'specialist' });
    await insertGroup(server, player, specialist);

    expect(await listOrganisers(specialist, player)).toEqual(['TC des Tilleuls', 'Comité du Finistère']);
  });

  it("keeps the club's sharing groups from the committee", async () => {
    const { club, committee, player } = await createShareFixture();
    await insertGroup(server, player, club.coach);

    expect(await countVisibleRows(server, committee.admin, ['sharing_groups', 'group_members'])).toEqual({
      sharing_groups: 0,
      group_members: 0,
    });
  });

  it('keeps the reason for an absence at the club from the committee', async () => {
    const { club, committee, player, clubSession } = await createShareFixture();
    await sendAttendanceUpdate(club.family, {
      session: clubSession,
      player,
      status: 'excused',
      reason: 'injury',
    });

    expect(await listRoster(committee.admin, clubSession)).toMatchObject([
      { status: 'excused', reason: null },
    ]);
  });

  it("can be excused by the family, which notifies the committee's coach", async () => {
    const { club, committee, player } = await createShareFixture();
    const session = await createSession(committee);

    await sendAttendanceUpdate(club.family, { session, player, status: 'excused' });

    expect(await listNotificationTypes(committee.coach)).toEqual(['absence_reported']);
  });

  it("can be marked absent at the committee's session, which notifies the family", async () => {
    const { club, committee, player, committeeSession } = await createShareFixture();

    await sendAttendanceUpdate(committee.coach, { session: committeeSession, player, status: 'absent' });

    expect(await listNotificationTypes(club.family)).toEqual(['attendance_absent', 'share_created']);
  });
});

describe('the recipient of a share', () => {
  it('cannot edit the player', async () => {
    const { committee, player } = await createShareFixture();

    const response = await committee.admin.client.patch(`/players/${player.id}`, { first_name: 'Léna' });

    expect(response.status).toBe(403);
  });

  it('cannot link a guardian', async () => {
    const { committee, player } = await createShareFixture();

    const response = await committee.admin.client.post(`/players/${player.id}/family-links`, {
      account_id: committee.coach.id,
    });

    expect(response.status).toBe(403);
  });

  it("cannot cancel the club's session", async () => {
    const { committee, clubSession } = await createShareFixture();

    const response = await committee.admin.client.post(`/sessions/${clubSession.id}/cancel`);

    expect(response.status).toBe(403);
  });

  it("cannot mark attendance at the club's session", async () => {
    const { club, committee, player, clubSession } = await createShareFixture();

    await sendAttendanceUpdate(committee.admin, { session: clubSession, player, status: 'absent' });

    expect(await listRoster(club.admin, clubSession)).toMatchObject([{ status: 'expected' }]);
  });

  it('cannot pass the share on', async () => {
    const { committee, league, player } = await createShareFixture();

    await expect(
      queryAs(server, committee.admin, INSERT_SHARE, [player.id, league.organisation.id, player.org_id]),
    ).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe('creating a share', () => {
  it("is allowed for a club's manager, with its league", async () => {
    const { club, league } = await createLeagueFixture(server);

    await queryAs(server, club.admin, INSERT_SHARE, [
      club.player.id,
      league.organisation.id,
      club.organisation.id,
    ]);

    expect(await listPlayerNames(league.admin)).toEqual(['Léa']);
  });

  it('is denied to a coach', async () => {
    const { club, league } = await createLeagueFixture(server);

    await expect(
      queryAs(server, club.coach, INSERT_SHARE, [
        club.player.id,
        league.organisation.id,
        club.organisation.id,
      ]),
    ).rejects.toThrow(POLICY_VIOLATION);
  });

  it('is denied with an unrelated organisation', async () => {
    const { admin, player } = await createClubFixture(server);
    const otherLeague = await createOrganisation(server, { type: 'league' });

    await expect(
      queryAs(server, admin, INSERT_SHARE, [player.id, otherLeague.id, player.org_id]),
    ).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe('revoking a share', () => {
  it("removes the recipient's access, to its own records too", async () => {
    const { club, committee, player, committeeSession } = await createShareFixture();
    await sendAttendanceUpdate(committee.coach, { session: committeeSession, player, status: 'present' });
    await insertGroup(server, player, committee.admin);

    await revokeShare(club, committee.organisation);

    expect(await countVisibleRows(server, committee.admin, [...PLAYER_TABLES, 'sharing_groups'])).toEqual({
      players: 0,
      player_profiles: 0,
      attendance: 0,
      attendance_updates: 0,
      sharing_groups: 0,
    });
  });

  it("hides the recipient's notifications about the player", async () => {
    const { club, committee, player, committeeSession } = await createShareFixture();
    await sendAttendanceUpdate(club.family, { session: committeeSession, player, status: 'excused' });

    await revokeShare(club, committee.organisation);

    expect(await listNotificationTypes(committee.admin)).toEqual(['shared_player_removed']);
  });

  it("leaves the family the recipient's past sessions, but not its future ones", async () => {
    const { club, committee, clubSession } = await createShareFixture();
    const pastSession = await createSession(committee, { starts_at: dayjs().subtract(1, 'day') });

    await revokeShare(club, committee.organisation);

    expect(await listSessions(club.family)).toMatchObject([
      { id: pastSession.id, coach_name: 'Nadia Perrin' },
      { id: clubSession.id },
    ]);
  });

  it('cannot be undone by the recipient', async () => {
    const { club, committee } = await createShareFixture();
    await revokeShare(club, committee.organisation);

    const { rowCount } = await queryAs(
      server,
      committee.admin,
      'UPDATE player_organisations SET revoked_at = NULL',
    );

    expect(rowCount).toBe(0);
  });
});
