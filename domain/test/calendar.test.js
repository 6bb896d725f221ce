import { describe, expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getDateInSameWeek,
  getSeasonRange,
  getWeekStartDate,
  isCalendarDate,
} from '../calendar.js';

describe('calendar dates', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-24', 7, '2027-03-31'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  it('accepts a leap day', () => {
    expect(isCalendarDate('2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-1', '01/01/2027', '2027-01-01T00:00:00Z', ''])(
    'rejects %j',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-24', '2027-03-31')).toBe(7);
  });

  it('starts the week of a Sunday on the previous Monday', () => {
    expect(getWeekStartDate('2027-03-28')).toBe('2027-03-22');
  });

  it('puts weekday index 0 at the end of the week', () => {
    expect(getDateInSameWeek('2027-03-24', 0)).toBe('2027-03-28');
  });

  it.each([
    ['2027-08-31', '2026-09-01', '2027-08-31'],
    ['2027-09-01', '2027-09-01', '2028-08-31'],
  ])('puts %s in the season from %s to %s', (date, start_date, end_date) => {
    expect(getSeasonRange(date)).toEqual({ start_date, end_date });
  });
});
