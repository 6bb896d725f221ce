import { describe, expect, it } from 'vitest';
import { planSeriesEdit, planSessions } from '../../services/seriesPlan.service.js';

const timeZone = 'Europe/Paris';

const SERIES = {
  weekday_index: 3,
  start_time: '17:00',
  end_time: '18:00',
  start_date: '2027-03-15',
  end_date: '2027-04-04',
  skipped_ranges: [],
  court: '3',
};

const SERIES_WITH_HOLIDAY = {
  ...SERIES,
  skipped_ranges: [{ start_date: '2027-03-24', end_date: '2027-03-24' }],
};

/** Plans an edit made at noon on Tuesday 16 March, the day before the first session. */
function planEdit({ series = SERIES, sessions = planSessions(series, timeZone), ...options }) {
  return planSeriesEdit({
    series,
    sessions,
    timeZone,
    fromDate: '2027-03-16',
    now: new Date('2027-03-16T11:00:00Z'),
    ...options,
  });
}

function listDates(sessions) {
  return sessions.map((session) => session.series_date);
}

describe('planSeriesEdit', () => {
  it('keeps a new wall-clock time across the daylight-saving change', () => {
    const plan = planEdit({ changes: { weekday_index: 3, start_time: '18:00', end_time: '19:00' } });

    expect(plan.keptSessions.map((session) => session.starts_at.toISOString())).toEqual([
      '2027-03-17T17:00:00.000Z',
      '2027-03-24T17:00:00.000Z',
      '2027-03-31T16:00:00.000Z',
    ]);
  });

  it('leaves out a session that has started', () => {
    const plan = planEdit({ changes: { court: '5' }, now: new Date('2027-03-17T16:00:00Z') });

    expect(listDates(plan.keptSessions)).toEqual(['2027-03-24', '2027-03-31']);
  });

  it("keeps this week's time when the new weekday has passed", () => {
    const plan = planEdit({ changes: { weekday_index: 1, start_time: '17:00', end_time: '18:00' } });

    expect(listDates(plan.keptSessions)).toEqual(['2027-03-17', '2027-03-22', '2027-03-29']);
  });

  it('adds no session on the new weekday before fromDate', () => {
    const plan = planEdit({
      series: SERIES_WITH_HOLIDAY,
      fromDate: '2027-03-31',
      changes: { weekday_index: 4, start_time: '17:00', end_time: '18:00' },
    });

    expect(plan).toMatchObject({ addedEarlierSessions: [], addedFollowingSessions: [] });
  });

  it('gives the previous court to a session added before fromDate', () => {
    const plan = planEdit({
      series: SERIES_WITH_HOLIDAY,
      fromDate: '2027-03-31',
      changes: { court: '5', skipped_ranges: [] },
    });

    expect(plan.addedEarlierSessions).toMatchObject([{ series_date: '2027-03-24', court: '3' }]);
  });

  it('does not restore a session that was deleted manually', () => {
    const plan = planEdit({
      sessions: planSessions(SERIES, timeZone).slice(1),
      changes: { end_date: '2027-04-07' },
    });

    expect(listDates(plan.addedFollowingSessions)).toEqual(['2027-04-07']);
  });

  it('does not restore a session that was cancelled manually', () => {
    const [session] = planSessions(SERIES, timeZone);
    const cancelled_at = new Date('2027-03-15T08:00:00Z');

    const plan = planEdit({ sessions: [{ ...session, cancelled_at }], changes: { court: '5' } });

    expect(plan.keptSessions).toMatchObject([{ cancelled_at }]);
  });

  it('keeps a session that was restored manually on a skipped date', () => {
    const plan = planEdit({
      series: SERIES_WITH_HOLIDAY,
      sessions: planSessions(SERIES, timeZone),
      changes: { court: '5' },
    });

    expect(plan.droppedSessions).toEqual([]);
  });

  it('drops every session after an earlier end_date', () => {
    const plan = planEdit({
      series: SERIES_WITH_HOLIDAY,
      sessions: planSessions(SERIES, timeZone),
      changes: { end_date: '2027-03-17' },
    });

    expect(listDates(plan.droppedSessions)).toEqual(['2027-03-24', '2027-03-31']);
  });
});
