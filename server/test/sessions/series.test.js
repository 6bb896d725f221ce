import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, sendAttendanceUpdate } from '@tamis/dev/testing/sessionFixtures.js';
import { describe, expect, it } from 'vitest';
import { listPages, listSessions } from '../support/records.js';
import { createSeriesFixture, getSeriesDate } from '../support/series.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

async function listStartTimes(account) {
  const sessions = await listSessions(account);
  return sessions.map((session) => session.starts_at);
}

describe('creating a series', () => {
  it('stays at 17:00 in Paris across the daylight-saving change', async () => {
    const club = await createClubFixture(server);

    await createSeries(club, { start_date: '2027-03-24', end_date: '2027-03-31' });

    expect(await listStartTimes(club.family)).toEqual([
      '2027-03-24T16:00:00.000Z',
      '2027-03-31T15:00:00.000Z',
    ]);
  });

  it("uses the organisation's time zone", async () => {
    const club = await createClubFixture(server, { time_zone: 'America/Martinique' });

    await createSeries(club, { start_date: '2027-03-24', end_date: '2027-03-31' });

    expect(await listStartTimes(club.family)).toEqual([
      '2027-03-24T21:00:00.000Z',
      '2027-03-31T21:00:00.000Z',
    ]);
  });

  it('keeps the duration of a session that starts in the hour that the clocks skip', async () => {
    const club = await createClubFixture(server);

    await createSeries(club, {
      weekday_index: 0,
      start_time: '02:30',
      end_time: '03:00',
      start_date: '2027-03-28',
      end_date: '2027-03-28',
    });

    expect(await listSessions(club.family)).toMatchObject([
      { starts_at: '2027-03-28T01:30:00.000Z', ends_at: '2027-03-28T02:00:00.000Z' },
    ]);
  });

  it('skips holidays', async () => {
    const club = await createClubFixture(server);
    const skipped_ranges = [{ start_date: '2027-02-06', end_date: '2027-02-21' }];

    await createSeries(club, { start_date: '2027-02-01', end_date: '2027-02-28', skipped_ranges });

    expect(await listSessions(club.family)).toMatchObject([
      { series_date: '2027-02-03' },
      { series_date: '2027-02-24' },
    ]);
  });

  it.each([
    ['409 SERIES_EMPTY', { start_date: '2027-03-25', end_date: '2027-03-30' }],
    ['409 SERIES_TOO_LONG', { start_date: '2027-01-01', end_date: '2028-02-06' }],
    ['422 VALIDATION_FAILED', { start_date: '2027-03-31', end_date: '2027-03-24' }],
    ['422 VALIDATION_FAILED', { end_time: '17:00' }],
    ['422 VALIDATION_FAILED', { weekday_index: 7 }],
    ['422 VALIDATION_FAILED', { skipped_ranges: [{ start_date: '2027-03-31', end_date: '2027-03-24' }] }],
  ])('answers %s to %j', async (expectedError, fields) => {
    const club = await createClubFixture(server);

    await expect(createSeries(club, fields)).rejects.toThrow(expectedError);
  });
});

describe('listing series', () => {
  it('pages from Monday to Sunday, then by time', async () => {
    const club = await createClubFixture(server);
    await createSeries(club, { title: 'Sunday', weekday_index: 0 });
    await createSeries(club, { title: 'Monday evening', weekday_index: 1 });
    await createSeries(club, { title: 'Monday morning', weekday_index: 1, start_time: '09:00' });

    const pages = await listPages(club.coach, '/session-series', { limit: 1 });

    expect(pages.map(([series]) => series.title)).toEqual(['Monday morning', 'Monday evening', 'Sunday']);
  });

  it.each(['search', 'coach_id', 'from_date'])('filters by %s', async (filterName) => {
    const club = await createClubFixture(server);
    await createSeries(club, { start_date: '2027-03-01', end_date: '2027-03-30' });
    await createSeries(club, {
      title: 'École',
      coach_id: club.admin.id,
      start_date: '2027-03-01',
      end_date: '2027-03-31',
    });
    const filters = { search: 'ecole', coach_id: club.admin.id, from_date: '2027-03-31' };

    const response = await club.coach.client.get('/session-series', { [filterName]: filters[filterName] });

    expect(response.body.data).toMatchObject([{ title: 'École' }]);
  });

  it('leaves cancelled sessions out of upcoming_session_count', async () => {
    const { coach, series, sessions } = await createSeriesFixture(server);
    await coach.client.post(`/sessions/${sessions[0].id}/cancel`);

    const response = await coach.client.get(`/session-series/${series.id}`);

    expect(response.body.data.upcoming_session_count).toBe(3);
  });
});

describe('ending a series', () => {
  it('deletes the sessions from from_date', async () => {
    const { admin, series, sessions } = await createSeriesFixture(server);

    await admin.client.delete(`/session-series/${series.id}?from_date=${getSeriesDate(2)}`);

    expect(await listSessions(admin)).toEqual(sessions.slice(0, 2));
  });

  it('sets end_date to the day before from_date', async () => {
    const { admin, series } = await createSeriesFixture(server);

    await admin.client.delete(`/session-series/${series.id}?from_date=${getSeriesDate(2, 3)}`);

    expect(await getData(admin.client.get('/session-series'))).toMatchObject([
      { end_date: getSeriesDate(2, 2) },
    ]);
  });

  it('deletes a series that has no session left', async () => {
    const { admin, series } = await createSeriesFixture(server);

    await admin.client.delete(`/session-series/${series.id}`);

    expect(await getData(admin.client.get('/session-series'))).toEqual([]);
  });

  it('keeps past sessions, whatever from_date', async () => {
    const { admin, series, sessions } = await createSeriesFixture(server, {
      start_date: '2020-01-01',
      end_date: '2020-01-08',
    });

    await getData(admin.client.delete(`/session-series/${series.id}?from_date=2020-01-01`));

    expect(await listSessions(admin)).toEqual(sessions);
  });

  it('sets end_date no earlier than its last started session', async () => {
    const { admin, series } = await createSeriesFixture(server, {
      start_date: '2020-01-01',
      end_date: '2020-01-12',
    });

    await admin.client.delete(`/session-series/${series.id}?from_date=2020-01-08`);

    expect(await getData(admin.client.get('/session-series'))).toMatchObject([{ end_date: '2020-01-08' }]);
  });

  it('cancels a session with attendance instead of deleting it', async () => {
    const { admin, family, player, series, sessions } = await createSeriesFixture(server);
    await sendAttendanceUpdate(family, { session: sessions[1], player, status: 'excused' });

    await admin.client.delete(`/session-series/${series.id}`);

    expect(await listSessions(admin)).toMatchObject([
      { id: sessions[1].id, cancelled_at: expect.any(String) },
    ]);
  });
});
