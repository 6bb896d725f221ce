import { formatNameList, getInitials, shortenName } from './names';

it.each([
  ['Léa Martin', 'LM'],
  ['  élodie de la Tour ', 'ÉT'],
  ['Noé', 'N'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  [[], ''],
  [['Adam'], 'Adam'],
  [['Adam', "N'Golo"], "Adam and N'Golo"],
  [['Adam', 'Chloé', 'Hugo'], 'Adam, Chloé and Hugo'],
  [['Adam', 'Chloé', 'Hugo', 'Inès', 'Noé'], 'Adam, Chloé and 3 more'],
])('lists %j as "%s"', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});

it.each([
  ['Vincent Aubert', 'Vincent Aubert'],
  ['Marie-Charlotte de La Rochefoucauld', 'Marie-Charlotte'],
])('shortens %s to %s', (name, expectedName) => {
  expect(shortenName(name)).toBe(expectedName);
});
