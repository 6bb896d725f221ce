import { describe, expect, it } from 'vitest';
import { PHONE_NUMBER_PATTERN } from '../phoneNumbers.js';

describe('PHONE_NUMBER_PATTERN', () => {
  it.each(['0612345678', '06 12 34 56 78', '06.12.34.56.78', '+33 (0)6 12 34 56 78', '(+596) 696-12-34-56'])(
    'accepts %s',
    (text) => {
      expect(text).toMatch(PHONE_NUMBER_PATTERN);
    },
  );

  it.each(['12345', 'call me', '06 12 34 56 78 (mum)', '123456789012345678'])('rejects %s', (text) => {
    expect(text).not.toMatch(PHONE_NUMBER_PATTERN);
  });
});
