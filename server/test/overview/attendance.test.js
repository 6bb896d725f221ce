import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createSession, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { createMarkedClass, getOverview, listByCursor, PERIOD } from '../support/overview.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const CURRENT_PERIOD = {
  from: getDateInDays(-3),
  to: getDateInDays(3),
};

async function createMarkedSession(club, status, starts_at) {
  const session = await createSession(club, { starts_at });
  await sendAttendanceUpdate(club.coach, { session, player: club.player, status });
}

/** Creates a past session of `player_ids`, from which the family had excused the club fixture's player. */
async function createReportedSession(club, player_ids) {
  const session = await createSession(club, { player_ids });
  await sendAttendanceUpdate(club.family, {
    session,
    player: club.player,
    status: 'excused',
    reason: 'school',
  });
  await queryAsOwner(
    server,
    "UPDATE sessions SET starts_at = '2025-03-01 10:00Z', ends_at = '2025-03-01 11:00Z' WHERE id = $1",
    [session.id],
  );
}

describe('attendance', () => {
  it('is the share of marks that are present or late', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present', 'late', 'absent', 'excused', 'present', 'expected']);

    expect(await getOverview(club)).toMatchObject({
      session_count: 5,
      attendance_rate: 60,
      attendance_counts: { present: 2, late: 1, absent: 1, excused: 1 },
    });
  });

  it('is given by class, the lowest rate first', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present'], { title: 'Fitness' });
    await createMarkedClass(club, ['present', 'absent'], { title: 'Match play' });

    expect((await getOverview(club)).classes).toMatchObject([
      { title: 'Match play', weekday_index: 3, start_time: '17:00', attendance_rate: 50 },
      { title: 'Fitness', attendance_rate: 100 },
    ]);
  });

  it('groups one-off sessions as one class', async () => {
    const club = await createClubFixture(server);
    await createMarkedSession(club, 'present', '2025-03-01T10:00Z');
    await createMarkedSession(club, 'absent', '2025-03-02T10:00Z');

    expect((await getOverview(club)).classes).toMatchObject([{ id: 'one_off', attendance_rate: 50 }]);
  });

  it("starts weeks on Monday in the organisation's time zone", async () => {
    const club = await createClubFixture(server);
    await createMarkedSession(club, 'present', '2025-03-02T23:30+01:00');
    await createMarkedSession(club, 'absent', '2025-03-03T00:30+01:00');

    expect((await getOverview(club)).weeks).toMatchObject([
      { start_date: '2025-02-24', attendance_rate: 100 },
      { start_date: '2025-03-03', attendance_rate: 0 },
    ]);
  });

  it("covers both bounds of the period in the organisation's time zone", async () => {
    const club = await createClubFixture(server);
    await createMarkedSession(club, 'absent', '2024-12-31T23:59+01:00');
    await createMarkedSession(club, 'present', '2025-01-01T00:00+01:00');
    await createMarkedSession(club, 'present', '2025-06-30T23:59+02:00');
    await createMarkedSession(club, 'absent', '2025-07-01T00:00+02:00');

    expect(await getOverview(club)).toMatchObject({ session_count: 2, attendance_rate: 100 });
  });

  it('ignores a session that has not started', async () => {
    const club = await createClubFixture(server);
    await createMarkedSession(club, 'excused', dayjs().add(2, 'hour'));

    expect(await getOverview(club, CURRENT_PERIOD)).toMatchObject({ attendance_rate: null });
  });

  it('ignores cancelled sessions', async () => {
    const club = await createClubFixture(server);
    const series = await createMarkedClass(club, ['absent', 'expected']);

    await queryAsOwner(server, 'UPDATE sessions SET cancelled_at = now() WHERE series_id = $1', [series.id]);

    expect(await getOverview(club)).toMatchObject({ attendance_rate: null, unmarked_session_count: 0 });
  });
});

describe('the players', () => {
  it('are paged by missed sessions, then by name', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['present']);
    await createMarkedClass({ ...club, player: await createPlayer(club.admin, { first_name: 'Zoé' }) }, [
      'absent',
    ]);
    await createMarkedClass({ ...club, player: await createPlayer(club.admin, { first_name: 'Adam' }) }, [
      'late',
    ]);

    expect(await listByCursor(club.admin, '/overview/players', PERIOD)).toMatchObject([
      { first_name: 'Zoé', missed_count: 1, attendance_rate: 0 },
      { first_name: 'Adam', missed_count: 0, attendance_rate: 100 },
      { first_name: 'Léa', missed_count: 0, attendance_rate: 100 },
    ]);
  });

  it('of a class count only its sessions', async () => {
    const club = await createClubFixture(server);
    const series = await createMarkedClass(club, ['present']);
    await createMarkedClass(club, ['absent']);

    const players = await getData(
      club.admin.client.get('/overview/players', { ...PERIOD, class_id: series.id }),
    );

    expect(players).toMatchObject([{ first_name: 'Léa', attendance_rate: 100 }]);
  });
});

describe('repeated absences', () => {
  it.each([
    [['absent', 'absent'], 0, 0],
    [['absent', 'excused', 'absent'], 9, 1],
    [['absent', 'absent', 'absent'], 10, 0],
  ])('with %j and %i present marks, total %i', async (missedStatuses, presentCount, expectedCount) => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, [...missedStatuses, ...Array(presentCount).fill('present')]);
    const query = { ...PERIOD, has_repeated_absences: true };

    expect(await getOverview(club)).toMatchObject({ repeatedly_absent_count: expectedCount });
    expect(await getData(club.admin.client.get('/overview/players', query))).toHaveLength(expectedCount);
  });

  it('count nobody after three players miss the same session', async () => {
    const club = await createClubFixture(server);
    const players = [club.player, await createPlayer(club.admin), await createPlayer(club.admin)];
    const player_ids = players.map(({ id }) => id);
    const session = await createSession(club, { starts_at: '2025-03-01T10:00Z', player_ids });
    for (const player of players) {
      await sendAttendanceUpdate(club.coach, { session, player, status: 'absent' });
    }

    expect(await getOverview(club)).toMatchObject({
      attendance_counts: { absent: 3 },
      repeatedly_absent_count: 0,
    });
  });
});

describe('unmarked sessions', () => {
  it('are paged, the latest first', async () => {
    const club = await createClubFixture(server);
    await createMarkedClass(club, ['expected', 'present', 'expected']);

    expect(await listByCursor(club.admin, '/overview/unmarked-sessions', PERIOD)).toMatchObject([
      { starts_at: '2025-01-15T16:00:00.000Z', coach_name: 'Julien Roche' },
      { starts_at: '2025-01-01T16:00:00.000Z' },
    ]);
  });

  it("include a session that has only a family's report", async () => {
    const club = await createClubFixture(server);
    const otherPlayer = await createPlayer(club.admin, { first_name: 'Adam' });
    await createReportedSession(club, [club.player.id, otherPlayer.id]);

    expect(await getOverview(club)).toMatchObject({ unmarked_session_count: 1 });
  });

  it('leave out a session whose whole roster is excused', async () => {
    const club = await createClubFixture(server);
    await createReportedSession(club, [club.player.id]);

    expect(await getOverview(club)).toMatchObject({ unmarked_session_count: 0 });
  });

  it('leave out a session whose roll call is incomplete', async () => {
    const club = await createClubFixture(server);
    const otherPlayer = await createPlayer(club.admin, { first_name: 'Adam' });
    await createMarkedClass(club, ['present'], { player_ids: [club.player.id, otherPlayer.id] });

    expect(await getOverview(club)).toMatchObject({ unmarked_session_count: 0 });
  });

  it('leave out a session in progress', async () => {
    const club = await createClubFixture(server);
    await createSession(club, { starts_at: dayjs().subtract(10, 'minute') });

    expect(await getOverview(club, CURRENT_PERIOD)).toMatchObject({ unmarked_session_count: 0 });
  });
});
