import { suggestDeadlineDate } from './callUpValues';

it.each([
  ['2027-03-06', '2027-01-20'],
  ['2027-01-18', '2027-01-16'],
  ['2027-01-14', '2027-01-13'],
])('on 13 January, suggests for a tournament on %s the deadline %s', (start_date, expectedDate) => {
  expect(suggestDeadlineDate({ start_date }, '2027-01-13')).toBe(expectedDate);
});
