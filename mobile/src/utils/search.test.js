import { matchesSearch } from './search';

it.each([
  ["Éloïse Świątek-N'Diaye", 'eloise'],
  ["Éloïse Świątek-N'Diaye", 'n’diaye SWIATEK'],
  ['Jean Baptiste Roy', 'jean-baptiste'],
  ['Łukasz Lebœuf', 'leboeuf lukasz'],
  ['Lea Martin', 'léa'],
  ['Léa Martin', 'Martin, L.'],
  ['Léa Martin', ''],
])('finds %s with %j', (text, search) => {
  expect(matchesSearch(text, search)).toBe(true);
});

it('requires every word', () => {
  expect(matchesSearch('Léa Martin', 'lea petit')).toBe(false);
});
