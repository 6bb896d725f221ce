import { randomUUID } from 'node:crypto';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { listRoster, listSessions } from '../support/records.js';
import { buildSkippedWeeks, createSeriesFixture, getSeriesDate } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listSessionValues(account, field) {
  const sessions = await listSessions(account);
  return sessions.map((session) => session[field]);
}

describe('"this and following" edits', () => {
  it('changes the sessions from from_date', async () => {
    const { admin, editSeries } = await createSeriesFixture(server);

    await editSeries({ from_date: getSeriesDate(2), court: '5' });

    expect(await listSessionValues(admin, 'court')).toEqual(['3', '3', '5', '5']);
  });

  it('changes every upcoming session without from_date', async () => {
    const { admin, editSeries } = await createSeriesFixture(server);

    await editSeries({ court: '5' });

    expect(await listSessionValues(admin, 'court')).toEqual(['5', '5', '5', '5']);
  });

  it('moves each session within its week', async () => {
    const { admin, editSeries } = await createSeriesFixture(server);

    await editSeries({
      from_date: getSeriesDate(2),
      weekday_index: 1,
      start_time: '18:00',
      end_time: '19:00',
    });

    expect(await listSessionValues(admin, 'series_date')).toEqual([
      getSeriesDate(0),
      getSeriesDate(1),
      getSeriesDate(2, 1),
      getSeriesDate(3, 1),
    ]);
  });

  it('keeps a one-off substitute and guest', async () => {
    const { admin, sessions, editSeries } = await createSeriesFixture(server);
    const guest = await createPlayer(admin, { first_name: 'Hugo' });
    const oneOffChanges = { coach_id: admin.id, player_ids: [guest.id] };
    await admin.client.patch(`/sessions/${sessions[1].id}`, oneOffChanges);

    await editSeries({ court: '5' });

    expect(await getData(admin.client.get(`/sessions/${sessions[1].id}`))).toMatchObject({
      ...oneOffChanges,
      court: '5',
    });
  });

  it('changes nothing when the edit is refused', async () => {
    const { admin, series, editSeries } = await createSeriesFixture(server);

    await expect(editSeries({ court: '5', added_player_ids: [randomUUID()] })).rejects.toThrow(
      '404 NOT_FOUND',
    );

    expect(await getData(admin.client.get('/session-series'))).toEqual([series]);
  });

  it('refuses an ineligible coach', async () => {
    const { family, editSeries } = await createSeriesFixture(server);

    await expect(editSeries({ coach_id: family.id })).rejects.toThrow('409 COACH_NOT_ELIGIBLE');
  });
});

describe('series dates', () => {
  it('deletes the sessions of a new holiday, even before from_date', async () => {
    const { admin, editSeries } = await createSeriesFixture(server);

    await editSeries({ from_date: getSeriesDate(3), skipped_ranges: buildSkippedWeeks(1, 2) });

    expect(await listSessionValues(admin, 'series_date')).toEqual([getSeriesDate(0), getSeriesDate(3)]);
  });

  it('restores the sessions of a removed holiday, with their attendance', async () => {
    const { family, player, sessions, editSeries } = await createSeriesFixture(server);
    await sendAttendanceUpdate(family, { session: sessions[1], player, status: 'excused' });
    await editSeries({ skipped_ranges: buildSkippedWeeks(1, 2) });

    await editSeries({ skipped_ranges: [] });

    expect(await listSessionValues(family, 'cancelled_at')).toEqual([null, null, null, null]);
    expect(await listRoster(family, sessions[1])).toMatchObject([{ status: 'excused' }]);
  });

  it('adds sessions with the roster up to a later end_date', async () => {
    const { family, editSeries } = await createSeriesFixture(server);

    await editSeries({ end_date: getSeriesDate(5) });

    expect(await listSessions(family)).toHaveLength(6);
  });

  it.each([
    [-1, '409 SERIES_EMPTY'],
    [60, '409 SERIES_TOO_LONG'],
  ])('answers an end_date in week %i with %s', async (weekIndex, expectedError) => {
    const { editSeries } = await createSeriesFixture(server);

    await expect(editSeries({ end_date: getSeriesDate(weekIndex) })).rejects.toThrow(expectedError);
  });
});

describe('series roster', () => {
  it('changes from from_date, in added sessions too', async () => {
    const { admin, player, editSeries } = await createSeriesFixture(server, {
      skipped_ranges: buildSkippedWeeks(1, 3),
    });
    const hugo = await createPlayer(admin, { first_name: 'Hugo' });

    await editSeries({
      from_date: getSeriesDate(2),
      skipped_ranges: [],
      added_player_ids: [hugo.id],
      removed_player_ids: [player.id],
    });

    expect(await listSessionValues(admin, 'player_ids')).toEqual([
      [player.id],
      [player.id],
      [hugo.id],
      [hugo.id],
    ]);
  });

  it('keeps the past attendance of a player who moves to another class', async () => {
    const club = await createSeriesFixture(server, { start_date: getSeriesDate(-5) });
    const { admin, coach, family, player, sessions } = club;
    const newSeries = await createSeries(club, { title: 'U14', player_ids: [] });
    await sendAttendanceUpdate(coach, { session: sessions[0], player, status: 'late' });

    await club.editSeries({ removed_player_ids: [player.id] });
    await admin.client.patch(`/session-series/${newSeries.id}`, { added_player_ids: [player.id] });

    expect(await listSessions(family, { limit: 2 })).toMatchObject([
      { players: [{ status: 'late' }] },
      { id: sessions[1].id },
    ]);
    const upcomingSessions = await listSessions(family, { from: new Date().toISOString() });
    expect(upcomingSessions.map((session) => session.title)).toEqual(['U14', 'U14', 'U14', 'U14']);
  });

  it('refuses to grow beyond 200 players', async () => {
    const { editSeries } = await createSeriesFixture(server);
    const added_player_ids = Array.from({ length: 200 }, () => randomUUID());

    await expect(editSeries({ added_player_ids })).rejects.toThrow(/422 .* 201 players/);
  });
});
