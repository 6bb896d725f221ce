import { toDialString } from './phone';

it.each([
  ['06 39 98 12 34', '0639981234'],
  ['06.39.98.12.34', '0639981234'],
  ['+33 (0)6 39 98 12 34', '+33639981234'],
  ['(+596) 696-12-34-56', '+596696123456'],
  ['(0)6 39 98 12 34', '0639981234'],
])('dials %s as %s', (phoneNumber, expectedDialString) => {
  expect(toDialString(phoneNumber)).toBe(expectedDialString);
});
