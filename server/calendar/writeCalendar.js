import { addDays, formatCourt } from '@tamis/domain';
import createCalendar from 'ical-generator';
import { getTranslator } from '../i18n/index.js';
import { toCalendarDate } from '../utils/timeZones.js';

const REFRESH_INTERVAL_S = 60 * 60;

// ical-generator does not escape `name`, so it must hold no user input.
function serializeCalendar(name, events, now) {
  return createCalendar({
    prodId: '//Tamis//Calendar//EN',
    name,
    ttl: REFRESH_INTERVAL_S,
    // In a published calendar, the latest DTSTAMP tells which copy of a UID is current.
    method: 'PUBLISH',
    events: events.map((event) => ({ ...event, stamp: now })),
  }).toString();
}

// ical-generator parses and writes a date in UTC, so it never shifts. DTEND is exclusive.
function toAllDayFields({ start_date, end_date }) {
  return { allDay: true, start: start_date, end: addDays(end_date, 1), transparency: 'TRANSPARENT' };
}

// The summary repeats a cancellation for the clients that ignore STATUS.
function toSummaryFields(t, title, { first_names, is_cancelled }) {
  const summary = [first_names.join(', '), title].filter(Boolean).join(' · ');
  return is_cancelled
    ? { summary: `${t('calendar.cancelled')} · ${summary}`, status: 'CANCELLED' }
    : { summary, status: 'CONFIRMED' };
}

/** Returns `sessions` and `tournaments` as iCalendar text. */
export function writeCalendar({ audience, locale, sessions, tournaments, now }) {
  const t = getTranslator(locale);
  // With the audience, a session that is in both of an account's calendars has two UIDs.
  const toUid = ({ id }) => `${id}@${audience}.tamis`;
  const sessionEvents = sessions.map((session) => ({
    id: toUid(session),
    start: session.starts_at,
    end: session.ends_at,
    location: `${session.organisation_name}, ${formatCourt(session.court)}`,
    ...toSummaryFields(t, session.title ?? t('calendar.untitledSession'), session),
  }));
  const tournamentEvents = tournaments.map((tournament) => ({
    id: toUid(tournament),
    location: tournament.location,
    ...toAllDayFields(tournament),
    ...toSummaryFields(t, tournament.name, tournament),
  }));
  return serializeCalendar(t(`calendar.names.${audience}`), [...sessionEvents, ...tournamentEvents], now);
}

/** Returns a calendar whose only event, today, says that its address is revoked. */
export function writeRevokedCalendar({ locale, now }) {
  const t = getTranslator(locale);
  const todayDate = toCalendarDate(now, 'UTC');
  const notice = {
    id: 'revoked@tamis',
    summary: t('calendar.revoked.summary'),
    description: t('calendar.revoked.description'),
    ...toAllDayFields({ start_date: todayDate, end_date: todayDate }),
  };
  return serializeCalendar('Tamis', [notice], now);
}
