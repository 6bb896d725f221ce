import { describe, expect, it } from 'vitest';
import { addQuarters, formatQuarter, getQuarter, getQuarterRange } from '../index.js';

describe('quarters', () => {
  it.each([
    ['2027-01-01', '2027-Q1'],
    ['2027-03-31', '2027-Q1'],
    ['2027-04-01', '2027-Q2'],
    ['2027-12-31', '2027-Q4'],
  ])('puts %s in %s', (date, expectedQuarter) => {
    expect(getQuarter(date)).toBe(expectedQuarter);
  });

  it.each([
    [1, '2026-Q4', '2027-Q1'],
    [-1, '2027-Q1', '2026-Q4'],
    [-6, '2027-Q2', '2025-Q4'],
  ])('adds %i to %s', (quarterCount, quarter, expectedQuarter) => {
    expect(addQuarters(quarter, quarterCount)).toBe(expectedQuarter);
  });

  it.each([
    ['2027-Q2', '2027-04-01', '2027-06-30'],
    ['2026-Q4', '2026-10-01', '2026-12-31'],
  ])('runs %s from %s to %s', (quarter, start_date, end_date) => {
    expect(getQuarterRange(quarter)).toEqual({ start_date, end_date });
  });

  it.each([
    ['en', 'July – September 2025'],
    ['fr', 'Juillet – septembre 2025'],
  ])('names the months in %s', (locale, expectedText) => {
    expect(formatQuarter('2025-Q3', locale)).toBe(expectedText);
  });
});
