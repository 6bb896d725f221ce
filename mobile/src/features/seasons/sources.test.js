import { buildSeries } from '../../../test/records';
import { getDefaultCopyDates, getDefaultSourceSeason, listSources } from './sources';

it('lists a class that was planned term by term once', () => {
  const autumnTerm = buildSeries({ start_date: '2026-09-07', end_date: '2026-12-20' });
  const springTerm = buildSeries({ start_date: '2027-01-04', end_date: '2027-06-27' });

  expect(listSources([autumnTerm, springTerm], 2026)).toEqual([springTerm]);
});

it('counts a class that starts in late August in the season that follows', () => {
  const series = buildSeries({ start_date: '2026-08-24', end_date: '2027-06-27' });

  expect(listSources([series], 2026)).toEqual([series]);
});

it.each([
  ['2026-09-10', [2025, 2026], 2025],
  ['2027-06-10', [2025, 2026], 2026],
  ['2027-01-10', [2025], 2025],
])('on %s, chooses among %j the season %i', (todayDate, seasons, expectedSeason) => {
  expect(getDefaultSourceSeason(seasons, todayDate)).toBe(expectedSeason);
});

it.each([
  ['2027-06-10', '2027-09-01', '2028-06-25'],
  ['2027-09-20', '2027-09-20', '2028-06-25'],
  ['2028-07-03', '2028-07-03', '2028-08-31'],
])('on %s, proposes copies from %s to %s', (todayDate, start_date, end_date) => {
  const source = buildSeries({ start_date: '2026-09-01', end_date: '2027-06-27' });

  expect(getDefaultCopyDates([source], 2026, todayDate)).toEqual({ start_date, end_date });
});
