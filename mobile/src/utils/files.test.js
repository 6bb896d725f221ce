import { setLanguage } from '../i18n';
import { formatFileDetails, formatFileSize, formatPlaybackTime } from './files';

it.each([
  ['en', 1, '1\u00a0KB'],
  ['en', 245_760, '240\u00a0KB'],
  ['en', 1_048_000, '1\u00a0MB'],
  ['en', 3_355_443, '3.2\u00a0MB'],
  ['fr', 3_355_443, '3,2\u00a0Mo'],
  ['fr', 503_400_000, '480\u00a0Mo'],
  ['fr', 2_577_000_000, '2,4\u00a0Go'],
])('formats a size in %s: %i bytes as %s', async (locale, sizeBytes, expectedText) => {
  await setLanguage(locale);

  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  [8_000, '0:08'],
  [59_600, '1:00'],
  [600_000, '10:00'],
])('formats %i ms as %s', (timeMs, expectedText) => {
  expect(formatPlaybackTime(timeMs)).toBe(expectedText);
});

it('gives a very short clip a duration of one second', () => {
  expect(formatFileDetails({ size_bytes: 1, duration_ms: 400 })).toMatch(/^0:01 · /);
});
