import dayjs from 'dayjs';
import { buildPlayer, buildSession } from '../../../test/records';
import { getSessionChanges, sessionSchema, toSessionValues } from './sessionValues';

const LEA = buildPlayer();
const ADAM = buildPlayer({ first_name: 'Adam' });
const SESSION = buildSession({ starts_at: dayjs('2027-01-13T17:00:30').toISOString(), players: [ADAM, LEA] });
const VALUES = toSessionValues(SESSION);

it('finds no change in an untouched form', () => {
  expect(getSessionChanges(SESSION, sessionSchema.cast(VALUES))).toEqual({});
});

it('ignores the order of the players', () => {
  expect(getSessionChanges(SESSION, { ...VALUES, players: [LEA, ADAM] })).toEqual({});
});

it('leaves out a player who left the roster with recorded attendance', () => {
  const { players } = toSessionValues({ ...SESSION, player_ids: [LEA.id] });

  expect(players.map((player) => player.first_name)).toEqual(['Léa']);
});

it('ends a session that crosses midnight on the next day', () => {
  expect(getSessionChanges(SESSION, { ...VALUES, start_time: '23:00', end_time: '00:30' })).toEqual({
    starts_at: dayjs('2027-01-13T23:00').toISOString(),
    ends_at: dayjs('2027-01-14T00:30').toISOString(),
  });
});

it.each(['16:00', '17:00'])('rejects a session from 17:00 to %s', (endTime) => {
  expect(() => sessionSchema.validateSync({ ...VALUES, end_time: endTime })).toThrow(
    'Choose a time after the start.',
  );
});

it('accepts a 14-hour session within one day', () => {
  expect(sessionSchema.isValidSync({ ...VALUES, start_time: '07:00', end_time: '21:00' })).toBe(true);
});

it.each(['11:00', '17:00'])('moves a saved session that lasts from 17:00 to %s the next day', (endTime) => {
  const session = { ...SESSION, ends_at: dayjs(`2027-01-14T${endTime}`).toISOString() };

  const values = sessionSchema.validateSync({ ...toSessionValues(session), date: '2027-01-20' });

  expect(getSessionChanges(session, values).ends_at).toBe(dayjs(`2027-01-21T${endTime}`).toISOString());
});
