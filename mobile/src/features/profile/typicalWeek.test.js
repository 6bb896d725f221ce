import { formatWeeklyDuration, listAxisHours } from './typicalWeek';

it.each([
  ['17:00', '18:30', [8, 12, 16, 20]],
  ['07:30', '09:00', [4, 8, 12, 16, 20]],
  ['19:00', '20:01', [8, 12, 16, 20, 24]],
])('covers a slot from %s to %s with the axis %j', (start, end, expectedHours) => {
  expect(listAxisHours([{ day: 1, start, end }])).toEqual(expectedHours);
});

it.each([
  ['17:20', '40 min a week'],
  ['18:00', '2 h a week'],
  ['18:02', '2 h 04 a week'],
])('totals two slots from 17:00 to %s as %s', (end, expectedText) => {
  const slots = [1, 3].map((day) => ({ day, start: '17:00', end }));

  expect(formatWeeklyDuration(slots)).toBe(expectedText);
});
