import { guessClassSlot } from './classSlot';

it.each([
  ['U10 Mercredi 14h-15h30', 3, '14:00', '15:30'],
  ['Sunday 9:30', 0, '09:30', '10:30'],
  ['U12 loisir 1h30', null, null, null],
])('guesses the slot of "%s"', (title, weekday_index, start_time, end_time) => {
  expect(guessClassSlot(title)).toEqual({ weekday_index, start_time, end_time });
});
