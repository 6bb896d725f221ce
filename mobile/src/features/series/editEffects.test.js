import { buildSeries, buildSession } from '../../../test/records';
import { getEditEffects } from './editEffects';

const SERIES = buildSeries({ start_date: '2026-09-07', end_date: '2027-02-03' });
const SESSIONS = ['2027-01-13', '2027-01-20', '2027-01-27', '2027-02-03'].map((date) =>
  buildSession({ series_date: date, starts_at: `${date}T16:00:00.000Z` }),
);
const EDIT = {
  series: SERIES,
  sessions: SESSIONS,
  fromDate: '2027-01-20',
  todayDate: '2027-01-11',
  now: new Date('2027-01-11T10:00:00Z'),
};
const NO_EFFECTS = { changedCount: 0, cancelledCount: 0, addedCount: 0, isNotable: false };

it.each([
  ['a new court', { court: '5' }, { changedCount: 3, isNotable: true }],
  ['a new title', { title: 'U14' }, { changedCount: 3 }],
  ['an earlier end', { end_date: '2027-01-26' }, { cancelledCount: 2, isNotable: true }],
  ['a later end', { end_date: '2027-02-17' }, { addedCount: 2, isNotable: true }],
  [
    'a holiday before fromDate',
    { skipped_ranges: [{ start_date: '2027-01-13', end_date: '2027-01-13' }] },
    { cancelledCount: 1, isNotable: true },
  ],
  [
    'a weekday that puts the last session after the end',
    { weekday_index: 5, start_time: '17:00', end_time: '18:30' },
    { changedCount: 2, cancelledCount: 1, isNotable: true },
  ],
])('predicts the effects of %s', (_description, changes, expectedEffects) => {
  expect(getEditEffects({ ...EDIT, changes })).toEqual({ ...NO_EFFECTS, ...expectedEffects });
});

it('does not count cancelled sessions', () => {
  const sessions = SESSIONS.map((session) => ({ ...session, cancelled_at: '2027-01-10T10:00:00.000Z' }));

  expect(getEditEffects({ ...EDIT, sessions, changes: { court: '5' } })).toEqual(NO_EFFECTS);
});
