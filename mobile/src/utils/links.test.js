import { splitLinks } from './links';

it.each([
  ['The draw: https://example.org/draw?id=3.', ['https://example.org/draw?id=3']],
  ['(see www.example.fr)', ['http://www.example.fr']],
  ['Write to club@example.org !', ['mailto:club@example.org']],
  ['She won 6/4 6.3 at 9:30', []],
  ['tamis://activate?token=1 javascript:alert(1) file:///notes', []],
])('finds in %j the links %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps the text around and between links', () => {
  const segments = splitLinks('🎾 example.org\nor example.com?');

  expect(segments.map(({ text }) => text)).toEqual(['🎾 ', 'example.org', '\nor ', 'example.com', '?']);
});
