import { runInThisContext } from 'node:vm';
import { setServerTime } from '../../test/clock';
import { setLanguage } from '../i18n';
import {
  formatAge,
  formatClockTime,
  formatCompactDateRange,
  formatDate,
  formatDateRange,
  formatDayTitle,
  formatPastTime,
  formatRelativeDay,
  formatRelativeTime,
  formatShortWeekday,
  formatTimeRange,
  toTimestamp,
} from './dates';

// Jest gives each test file a copy of process.env; only the original changes Node's time zone.
const hostEnvironment = runInThisContext('process.env');
const hostTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}

beforeEach(async () => {
  setTimeZone('Europe/Paris');
  await setLanguage('en');
});

afterAll(() => setTimeZone(hostTimeZone));

it.each(['America/Martinique', 'Pacific/Noumea'])('does not shift a calendar date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2015-01-01')).toBe('1 January 2015');
});

it('shows timestamps in the time zone of the device', () => {
  setTimeZone('America/Martinique');

  expect(formatTimeRange('2027-01-13T13:30:00Z', '2027-01-13T15:00:00Z')).toBe('9:30 – 11:00');
});

it.each([
  ['2027-03-24', '2027-03-24T16:00:00.000Z'],
  ['2027-03-31', '2027-03-31T15:00:00.000Z'],
])('converts 17:00 on %s with the UTC offset of that day', (date, expectedTimestamp) => {
  expect(toTimestamp(date, '17:00')).toBe(expectedTimestamp);
});

it.each([
  ['2027-02-01', 'Lundi 1er\u00a0février'],
  ['2027-02-21', 'Dimanche 21\u00a0février'],
])('writes %s as "%s" in French', async (date, expectedText) => {
  await setLanguage('fr');

  expect(formatDayTitle(date)).toBe(expectedText);
});

it.each([
  ['2027-03-27', 'Yesterday'],
  ['2027-03-28', 'Today'],
  ['2027-03-29', 'Tomorrow'],
  ['2027-03-30', 'Tuesday 30\u00a0March'],
])('names %s "%s" on a day of 23 hours', (date, expectedText) => {
  expect(formatRelativeDay(date, '2027-03-28T21:30:00Z')).toBe(expectedText);
});

it.each([
  ['2026-12-31', '11 years'],
  ['2027-01-01', '12 years'],
])('counts completed years on %s', (now, expectedText) => {
  expect(formatAge('2015-01-01', now)).toBe(expectedText);
});

it("counts an age by the server's clock", () => {
  setServerTime('2040-06-01T10:00');

  expect(formatAge('2030-01-01')).toMatch(/^10\syears$/);
});

it('formats a relative time with non-breaking spaces', () => {
  expect(formatRelativeTime('2027-01-13T16:00:00Z', '2027-01-13T09:00:00Z')).toBe('in\u00a07\u00a0hours');
});

it('writes a one-day range as one date', () => {
  expect(formatDateRange('2027-02-20', '2027-02-20')).toBe('20 Feb');
});

it('keeps the hour of a clock time after midnight', () => {
  expect(formatClockTime('00:05')).toBe('0:05');
});

it('reads weekday index 0 as Sunday', () => {
  expect(formatShortWeekday(0)).toBe('Sun');
});

it.each([
  ['2027-01-13T09:30', '9:30'],
  ['2027-01-12T23:59', 'Yesterday'],
  ['2027-01-07T08:00', 'Thursday'],
  ['2027-01-06T12:00', '6\u00a0Jan'],
  ['2026-12-20T12:00', '20\u00a0Dec\u00a02026'],
])('formats the past time %s as %s on 13 January 2027', async (value, expectedText) => {
  await setLanguage('en');

  expect(formatPastTime(value, '2027-01-13T10:00')).toBe(expectedText);
});

it.each([
  ['2027-01-30', '2027-01-30', '30 January'],
  ['2027-01-30', '2027-01-31', '30 – 31 January'],
  ['2027-01-30', '2027-02-02', '30 January – 2 February'],
  ['2027-12-30', '2028-01-02', '30 December – 2 January 2028'],
])('writes %s to %s as %s in January 2027', (start_date, end_date, expectedText) => {
  expect(formatCompactDateRange({ start_date, end_date }, { todayDate: '2027-01-13' })).toBe(expectedText);
});
