import {
  ERROR_CODES,
  IMPORT_ERROR_CODES,
  IMPORT_WARNING_CODES,
  NOTIFICATION_TEXTS,
  ROLES,
} from '@tamis/domain';
import { getLocales } from 'expo-localization';
import { en } from './en';
import { fr } from './fr';
import { getDeviceLocale, i18n } from '.';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

function listKeys(resources, prefix = '') {
  return Object.entries(resources)
    .flatMap(([key, value]) =>
      typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
    )
    .sort();
}

function listTexts(resources) {
  return Object.values(resources).flatMap((value) => (typeof value === 'string' ? value : listTexts(value)));
}

it('has the same keys in French and English', () => {
  expect(listKeys(fr)).toEqual(listKeys(en));
});

it('translates every error code', () => {
  const codes = [...ERROR_CODES, 'NETWORK_ERROR', 'QUEUE_FULL', 'STORAGE_FAILED', 'TIMEOUT'];

  expect(codes.filter((code) => !en.errors[code])).toEqual([]);
});

it('translates every import issue', () => {
  expect(Object.keys(en.importIssues)).toEqual([...IMPORT_ERROR_CODES, ...IMPORT_WARNING_CODES]);
});

it('translates every role', () => {
  expect(Object.keys(en.common.roles)).toEqual(ROLES);
});

it.each([
  ['straight apostrophe', /'/],
  ['colon, semicolon or closing mark without a non-breaking space', /[^\u00a0]([;?!%»]|:(?!{{))/],
  ['opening guillemet without a non-breaking space', /«[^\u00a0]/],
  ['"de" or "que" that a name would elide', /\b(de|que) {{\w*(name|value)s?}}/i],
])('has no %s in French', (_description, pattern) => {
  expect(listTexts([fr, NOTIFICATION_TEXTS.fr]).filter((text) => pattern.test(text))).toEqual([]);
});

it('formats every count and limit as a number', () => {
  const unformattedCountPattern = /{{(count|\w+Count|\w+_count|total|max)}}/;

  expect(
    listTexts([en, fr, NOTIFICATION_TEXTS]).filter((text) => unformattedCountPattern.test(text)),
  ).toEqual([]);
});

it.each([
  ['en', '5,000'],
  ['fr', '5\u202f000'],
])('separates thousands in %s', (lng, expectedNumber) => {
  expect(i18n.t('validation:maxLength', { max: 5000, lng })).toContain(expectedNumber);
});

it('uses the singular for a count of 0 in French', () => {
  expect(i18n.t('dates.age', { count: 0, lng: 'fr' })).toBe('0 an');
});

it.each([
  ['Léa', 'la famille de Léa'],
  ['Éloïse', 'la famille d’Éloïse'],
  ['Hugo', 'la famille d’Hugo'],
  ['Yves', 'la famille d’Yves'],
  ['Yanis', 'la famille de Yanis'],
])('writes the French possessive of %s', (name, expectedText) => {
  expect(i18n.t('attachments:audiences.group.family', { name, lng: 'fr' })).toBe(expectedText);
});

it('takes the first supported language of the device', () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'de' }, { languageCode: 'fr' }, { languageCode: 'en' }]);

  expect(getDeviceLocale()).toBe('fr');
});

it('falls back to English when no device language is supported', () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'de' }]);

  expect(getDeviceLocale()).toBe('en');
});
