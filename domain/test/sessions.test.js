import { describe, expect, it } from 'vitest';
import { formatCourt, hasSessionEnded, hasSessionStarted, listSeriesDates } from '../sessions.js';

describe('session times', () => {
  const session = { starts_at: '2027-03-24T17:00:00+01:00', ends_at: '2027-03-24T18:00:00+01:00' };

  it('has not started one millisecond before starts_at', () => {
    expect(hasSessionStarted(session, '2027-03-24T15:59:59.999Z')).toBe(false);
  });

  it('has started at starts_at', () => {
    expect(hasSessionStarted(session, '2027-03-24T16:00:00Z')).toBe(true);
  });

  it('has not ended one millisecond before ends_at', () => {
    expect(hasSessionEnded(session, '2027-03-24T16:59:59.999Z')).toBe(false);
  });

  it('has ended at ends_at', () => {
    expect(hasSessionEnded(session, '2027-03-24T17:00:00Z')).toBe(true);
  });
});

describe('formatCourt', () => {
  it.each([
    ['3', 'Court 3'],
    ['B', 'Court B'],
    ['Court 3', 'Court 3'],
    ['Gymnase', 'Gymnase'],
  ])('formats %s as %s', (court, expectedText) => {
    expect(formatCourt(court)).toBe(expectedText);
  });
});

describe('listSeriesDates', () => {
  const series = { weekday_index: 3, start_date: '2027-03-10', end_date: '2027-03-24', skipped_ranges: [] };

  it('includes start_date and end_date', () => {
    expect(listSeriesDates(series)).toEqual(['2027-03-10', '2027-03-17', '2027-03-24']);
  });

  it('starts the next week when start_date is after the weekday', () => {
    expect(listSeriesDates({ ...series, start_date: '2027-03-11' })).toEqual(['2027-03-17', '2027-03-24']);
  });

  it('reads weekday_index 0 as Sunday', () => {
    expect(listSeriesDates({ ...series, weekday_index: 0 })).toEqual(['2027-03-14', '2027-03-21']);
  });

  it('skips both bounds of a skipped range', () => {
    const skipped_ranges = [{ start_date: '2027-03-10', end_date: '2027-03-17' }];

    expect(listSeriesDates({ ...series, skipped_ranges })).toEqual(['2027-03-24']);
  });
});
