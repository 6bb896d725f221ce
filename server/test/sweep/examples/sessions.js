import { getData } from '@tamis/dev/testing/apiClient.js';
import { createCalendarUrl } from '@tamis/dev/testing/calendarFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { buildAttendanceUpdate, createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { buildRecordRequest } from './builders.js';

function buildPeriodRequest({ sectionHead }) {
  return { caller: sectionHead, query: { from: getDateInDays(-7), to: getDateInDays(7) } };
}

function buildSessionTimes() {
  const startTime = dayjs().add(1, 'day');
  return { starts_at: startTime.toISOString(), ends_at: startTime.add(1, 'hour').toISOString() };
}

/** Returns two weeks that start in `dayCount` days, with their first day skipped. */
function buildSeriesDates(dayCount) {
  const start_date = getDateInDays(dayCount);
  return {
    start_date,
    end_date: getDateInDays(dayCount + 13),
    skipped_ranges: [{ start_date, end_date: start_date }],
  };
}

const WEEKLY_SLOT = { weekday_index: 1, start_time: '17:00', end_time: '18:00' };

export const SESSION_EXAMPLES = {
  'GET /sessions': ({ family }) => ({ caller: family }),
  'POST /sessions': ({ sectionHead, coach, player }) => ({
    caller: sectionHead,
    body: { ...buildSessionTimes(), court: '1', coach_id: coach.id, player_ids: [player.id] },
  }),
  'GET /sessions/{id}': ({ family, session }) => buildRecordRequest(family, session),
  'PATCH /sessions/{id}': async (party) => ({
    // A coach may move a session, but only a manager may set every field.
    ...buildRecordRequest(party.sectionHead, await createSession(party), buildSessionTimes()),
    refusedRoles: ['family', 'specialist'],
  }),
  'DELETE /sessions/{id}': async (party) => buildRecordRequest(party.sectionHead, await createSession(party)),
  'POST /sessions/{id}/cancel': async (party) => buildRecordRequest(party.coach, await createSession(party)),
  'POST /sessions/{id}/restore': async (party) => {
    const { id } = await createSession(party);
    return buildRecordRequest(party.coach, await getData(party.coach.client.post(`/sessions/${id}/cancel`)));
  },

  'GET /session-series': ({ coach }) => ({ caller: coach }),
  'POST /session-series': ({ sectionHead, coach, player }) => ({
    caller: sectionHead,
    body: {
      ...WEEKLY_SLOT,
      ...buildSeriesDates(2),
      title: 'U10',
      court: '1',
      coach_id: coach.id,
      player_ids: [player.id],
    },
  }),
  'POST /session-series/copies': ({ sectionHead, series }) => ({
    caller: sectionHead,
    body: { ...buildSeriesDates(60), series: [{ id: series.id }], include_players: true },
  }),
  'GET /session-series/{id}': ({ coach, series }) => buildRecordRequest(coach, series),
  'PATCH /session-series/{id}': async (party) => {
    // The body repeats the stored ranges, because removing a player who is not in the series succeeds.
    const series = await createSeries(party, buildSeriesDates(2));
    return buildRecordRequest(party.sectionHead, series, { skipped_ranges: series.skipped_ranges });
  },
  'DELETE /session-series/{id}': async (party) =>
    buildRecordRequest(party.sectionHead, await createSeries(party)),
  'POST /session-series/{id}/transfers': async (party) => {
    const target = await createSeries(party, { ...buildSeriesDates(2), player_ids: [] });
    const body = { player_id: party.player.id, target_series_id: target.id };
    return buildRecordRequest(party.sectionHead, await createSeries(party, buildSeriesDates(2)), body);
  },

  'GET /attendance': ({ family, session }) => ({ caller: family, query: { session_id: session.id } }),
  'POST /attendance': async (party) => {
    const session = await createSession(party);
    const update = buildAttendanceUpdate({
      session,
      player: party.player,
      status: 'excused',
      reason: 'school',
    });
    return { caller: party.family, body: { attendance_updates: [update] } };
  },

  'GET /attendance/export': buildPeriodRequest,
  'GET /overview': buildPeriodRequest,
  'GET /overview/players': buildPeriodRequest,
  'GET /overview/unmarked-sessions': buildPeriodRequest,
  'GET /overview/certificates': ({ sectionHead }) => ({ caller: sectionHead }),

  'GET /me/calendars': ({ family }) => ({ caller: family }),
  'POST /me/calendars': ({ family }) => ({ caller: family, body: { audience: 'family' } }),
  'DELETE /me/calendars/{audience}': async ({ family }) => {
    await createCalendarUrl(family);
    return { caller: family, params: { audience: 'family' } };
  },
  'GET /calendar.ics': async ({ family }) => {
    const { searchParams } = new URL(await createCalendarUrl(family));
    return { query: Object.fromEntries(searchParams) };
  },
};
