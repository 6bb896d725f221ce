import { createScheduleItems } from './scheduleItems';

const SESSIONS = [
  { id: 'thursday', starts_at: '2027-01-14T17:00' },
  { id: 'saturday', starts_at: '2027-01-16T10:00' },
];

it.each([
  ['before the sessions of its first day', '2027-01-16', false, ['thursday', 'tournament', 'saturday']],
  ['after the last session', '2027-03-06', false, ['thursday', 'saturday', 'tournament']],
  ['nowhere until the sessions before it have loaded', '2027-03-06', true, ['thursday', 'saturday']],
])('puts a tournament %s', (_description, start_date, hasNextPage, expectedIds) => {
  const entries = [{ id: 'tournament', tournament: { start_date } }];

  const items = createScheduleItems({ sessions: SESSIONS, entries, hasNextPage, now: '2027-01-13T10:00' });

  expect(items.map((item) => item.id)).toEqual(expectedIds);
});

it('dates a tournament in progress today', () => {
  const entries = [{ id: 'tournament', tournament: { start_date: '2027-01-04' } }];

  const [item] = createScheduleItems({ sessions: SESSIONS, entries, now: '2027-01-13T10:00' });

  expect(item).toMatchObject({ id: 'tournament', date: '2027-01-13' });
});
