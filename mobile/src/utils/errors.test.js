import { getErrorMessage } from './errors';

it('translates the error code', () => {
  expect(getErrorMessage({ code: 'ACCOUNT_SUSPENDED' })).toBe('Account suspended');
});

it.each([{ code: 'ADDED_BY_A_NEWER_SERVER' }, new TypeError('value is undefined'), null])(
  'falls back to a general message for %p',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
