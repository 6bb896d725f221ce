import { setLanguage } from '../../i18n';
import { formatFrameTime } from './formatters';

it.each([
  ['en', 33, '0.033 s'],
  ['en', 59_983, '59.983 s'],
  ['en', 61_200, '1:01.200'],
  ['fr', 1200, '1,200\u00a0s'],
])('formats in %s %i ms as %s', async (locale, timeMs, expectedText) => {
  await setLanguage(locale);

  expect(formatFrameTime(timeMs)).toBe(expectedText);
});
