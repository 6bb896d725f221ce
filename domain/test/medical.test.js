import { expect, it } from 'vitest';
import { getValidityStatus } from '../medical.js';

it.each([
  [null, null],
  ['2027-04-01', 'valid'],
  ['2027-03-31', 'expiring'],
  ['2027-03-01', 'expiring'],
  ['2027-02-28', 'expired'],
])('on 1 March 2027, gives a document valid until %s the status %s', (validUntil, expectedStatus) => {
  expect(getValidityStatus(validUntil, '2027-03-01')).toBe(expectedStatus);
});
