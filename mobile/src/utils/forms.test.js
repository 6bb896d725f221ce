import { pickChangedFields } from './forms';

const INITIAL_FIELDS = { court: '3', start_time: '17:00', end_time: '18:00', player_ids: ['a'] };

it('leaves out the fields that are equal by value', () => {
  const fields = { ...INITIAL_FIELDS, court: '5', player_ids: ['a'] };

  expect(pickChangedFields(INITIAL_FIELDS, fields)).toEqual({ court: '5' });
});

it('returns every linked field when one of them changes', () => {
  const fields = { ...INITIAL_FIELDS, end_time: '18:30' };

  expect(pickChangedFields(INITIAL_FIELDS, fields, ['start_time', 'end_time'])).toEqual({
    start_time: '17:00',
    end_time: '18:30',
  });
});
