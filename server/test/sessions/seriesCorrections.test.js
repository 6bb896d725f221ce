import { createAnnouncement } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { describe, expect, it } from 'vitest';
import { listNotifications, listSessions } from '../support/records.js';
import { buildSkippedWeeks, createSeriesFixture, getSeriesDate } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

// Three Wednesdays: 8, 15 and 22 January.
const PAST_DATES = { start_date: '2020-01-06', end_date: '2020-01-26' };

function addAttendance({ coach, player }, session) {
  return sendAttendanceUpdate(coach, { session, player, status: 'present' });
}

function addAttachment({ coach }, session) {
  return createAttachment(coach, session);
}

async function addGroupAttachment(club, session) {
  await setClubCoach(club, club.coach);
  const group = await createGroup(club.coach, club.player);
  await createAttachment(club.coach, session, { group_id: group.id });
}

function addAnnouncement({ admin }, session) {
  return createAnnouncement(admin, { scope: 'sessions', session_ids: [session.id] });
}

describe('a later start_date', () => {
  it('is stored', async () => {
    const { editSeries } = await createSeriesFixture(server, PAST_DATES);

    expect(await editSeries({ start_date: '2020-01-15' })).toMatchObject({ start_date: '2020-01-15' });
  });

  it.each([
    ['past', PAST_DATES, '2020-01-15'],
    ['upcoming', {}, getSeriesDate(1)],
  ])('deletes only the %s sessions before it', async (_, dates, start_date) => {
    const { admin, sessions, editSeries } = await createSeriesFixture(server, dates);

    await editSeries({ start_date });

    expect(await listSessions(admin)).toEqual(sessions.slice(1));
  });

  it.each([
    ['attendance', addAttendance],
    ['an attachment', addAttachment],
    ['an attachment that the manager cannot read', addGroupAttachment],
    ['an announcement', addAnnouncement],
  ])('is refused after a past session with %s', async (_, addHistory) => {
    const club = await createSeriesFixture(server, PAST_DATES);
    await addHistory(club, club.sessions[1]);

    const response = await club.admin.client.patch(`/session-series/${club.series.id}`, {
      start_date: '2020-01-16',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'SERIES_STARTED_EARLIER' } });
    expect(await listSessions(club.admin)).toHaveLength(3);
  });

  it('cancels an upcoming session with an attachment instead of deleting it', async () => {
    const club = await createSeriesFixture(server);
    await addAttachment(club, club.sessions[0]);

    await club.editSeries({ start_date: getSeriesDate(3) });

    expect(await listSessions(club.admin)).toMatchObject([
      { id: club.sessions[0].id, cancelled_at: expect.any(String) },
      { id: club.sessions[3].id, cancelled_at: null },
    ]);
  });

  it('cancels a session that was restored on a skipped date', async () => {
    const club = await createSeriesFixture(server);
    const path = `/sessions/${club.sessions[0].id}`;
    await addAttendance(club, club.sessions[0]);
    await club.editSeries({ skipped_ranges: buildSkippedWeeks(0) });
    await getData(club.admin.client.post(`${path}/restore`));

    await club.editSeries({ start_date: getSeriesDate(1) });

    expect(await getData(club.admin.client.get(path))).toMatchObject({ cancelled_at: expect.any(String) });
  });
});

describe('an earlier start_date', () => {
  it.each([
    ['past', PAST_DATES, '2020-01-01'],
    ['upcoming', {}, getSeriesDate(-1)],
  ])('adds the missing %s session with the roster', async (_, dates, start_date) => {
    const { admin, player, sessions, editSeries } = await createSeriesFixture(server, dates);

    await editSeries({ start_date });

    expect(await listSessions(admin)).toMatchObject([
      { series_date: start_date, player_ids: [player.id] },
      ...sessions,
    ]);
  });

  it('does not restore a session that was deleted manually', async () => {
    const { admin, sessions, editSeries } = await createSeriesFixture(server, PAST_DATES);
    await getData(admin.client.delete(`/sessions/${sessions[0].id}`));

    await editSeries({ start_date: '2020-01-01' });

    const dates = (await listSessions(admin)).map((session) => session.series_date);
    expect(dates).toEqual(['2020-01-01', '2020-01-15', '2020-01-22']);
  });
});

describe('any start_date', () => {
  it.each([
    ['2020-01-23', 'SERIES_EMPTY'],
    ['2018-01-01', 'SERIES_TOO_LONG'],
  ])('answers %s with %s', async (start_date, expectedCode) => {
    const { admin, series } = await createSeriesFixture(server, PAST_DATES);

    const response = await admin.client.patch(`/session-series/${series.id}`, { start_date });

    expect(response).toMatchObject({ status: 409, body: { code: expectedCode } });
  });

  it.each(['2020-01-01', '2020-01-15'])(
    'notifies no family of past sessions, given %s',
    async (start_date) => {
      const { family, editSeries } = await createSeriesFixture(server, PAST_DATES);

      await editSeries({ start_date });

      expect(await listNotifications(family)).toEqual([]);
    },
  );
});

describe('deleting a whole series', () => {
  function deleteSeries({ admin, series }) {
    return admin.client.delete(`/session-series/${series.id}?scope=all`);
  }

  it('deletes it with its past and upcoming sessions', async () => {
    const club = await createSeriesFixture(server, { start_date: getSeriesDate(-5) });

    await getData(deleteSeries(club));

    expect(await listSessions(club.admin)).toEqual([]);
    expect(await getData(club.admin.client.get('/session-series'))).toEqual([]);
  });

  it('notifies the family of the upcoming sessions', async () => {
    const club = await createSeriesFixture(server);

    await getData(deleteSeries(club));

    expect(await listNotifications(club.family)).toMatchObject([
      { type: 'session_cancelled', data: { session_count: 4 } },
    ]);
  });

  it('is refused if a session has history', async () => {
    const club = await createSeriesFixture(server, PAST_DATES);
    await addAttendance(club, club.sessions[2]);

    expect(await deleteSeries(club)).toMatchObject({ status: 409, body: { code: 'SERIES_HAS_HISTORY' } });
    expect(await listSessions(club.admin)).toHaveLength(3);
  });

  it('is refused together with from_date', async () => {
    const { admin, series } = await createSeriesFixture(server, PAST_DATES);

    const response = await admin.client.delete(`/session-series/${series.id}?scope=all&from_date=2020-01-15`);

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});
