import { describe, expect, it } from 'vitest';
import { listCodes, readRows, readSingleRow } from '../support/imports.js';

describe('a last name', () => {
  it.each([
    ['LEFÈVRE', 'Lefèvre'],
    ['LE  GOFF', 'Le Goff'],
    ["N'DIAYE-ROY", "N'Diaye-Roy"],
    ['martin', 'Martin'],
    ['MARTIN.', 'Martin'],
    ['Martin Jr.', 'Martin Jr.'],
    ['Ｍａｒｔｉｎ', 'Martin'],
    ['McEnroe', 'McEnroe'],
    ['BOŽIĆ Šarić', 'Božić Šarić'],
    ['de VILLIERS', 'de Villiers'],
    ['Mar\u200Btin', 'Martin'],
    ['Roux 👩\u200D🎨', 'Roux 👩\u200D🎨'],
    ['3 µm', '3 µm'],
    ['=1+1', '=1+1'],
    ["'=1+1", '=1+1'],
    ['<b>Zoé</b>', '<b>Zoé</b>'],
  ])('reads %s as %s', async (text, expectedName) => {
    expect((await readSingleRow({ Nom: text })).last_name).toBe(expectedName);
  });

  it.each([
    ['', 'VALUE_MISSING'],
    ['idem', 'NAME_INVALID'],
    ['#REF!', 'NAME_INVALID'],
    ['claire@example.org', 'NAME_INVALID'],
    ['LefÃ¨vre', 'NAME_GARBLED'],
    ['Lef?vre', 'NAME_GARBLED'],
    ['a'.repeat(81), 'VALUE_TOO_LONG'],
  ])('refuses "%s" with %s', async (text, code) => {
    expect(listCodes((await readSingleRow({ Nom: text })).errors)).toEqual([code]);
  });
});

it.each(['Léa et Hugo', 'Léa/Hugo'])('refuses the first name "%s"', async (text) => {
  expect(listCodes((await readSingleRow({ Prénom: text })).errors)).toEqual(['NAME_MULTIPLE']);
});

describe('a full name', () => {
  it.each([
    ['Joueur', 'LE GOFF Jean Noé', 'Jean Noé', 'Le Goff'],
    ['Joueur', 'Léa de VILLIERS', 'Léa', 'de Villiers'],
    ['Nom', 'Martin, Léa', 'Léa', 'Martin'],
    ['Nom Prénom', 'Le Goff Maël', 'Maël', 'Le Goff'],
    ['Prénom et nom', 'LÉA MARTIN', 'Léa', 'Martin'],
  ])('is split under "%s": %s', async (header, text, first_name, last_name) => {
    expect(await readRows(`${header};Né le\n${text};12/04/2015`)).toMatchObject([{ first_name, last_name }]);
  });

  it.each([
    ['Joueur', 'Thomas Martin', 'NAME_ORDER_UNKNOWN'],
    ['Joueur', 'Léa', 'NAME_INCOMPLETE'],
    ['Prénom Nom', 'Jean Pierre Martin', 'NAME_SPLIT_UNKNOWN'],
  ])('is refused under "%s": %s', async (header, text, code) => {
    expect(await readRows(`${header};Né le\n${text};12/04/2015`)).toMatchObject([{ errors: [{ code }] }]);
  });

  it('follows name_order', async () => {
    const rows = await readRows('Player;DOB\nThomas Martin;12/04/2015', { name_order: 'last_name_first' });

    expect(rows).toMatchObject([{ first_name: 'Martin', last_name: 'Thomas' }]);
  });
});

describe('a phone number', () => {
  it.each([
    '639981234',
    '639981234.0',
    '639 981 234',
    '06.39.98.12.34',
    '33639981234',
    '+33 (0)6 39 98 12 34',
    '="0639981234"',
    '06 39 98 12 34 (mère) / 06 39 98 00 00 (père)',
    '0639981234 0639980000',
    '06 39 98 12 34 – 06 39 98 00 00',
  ])('reads %s', async (text) => {
    expect((await readSingleRow({ Portable: text })).emergency_phone).toBe('06 39 98 12 34');
  });

  it('keeps a foreign prefix', async () => {
    expect((await readSingleRow({ Portable: '0044 7700 900123' })).emergency_phone).toBe('+447700900123');
  });

  it.each([
    ['6,39981E+08', 'PHONE_ROUNDED'],
    ['06 39 98 12', 'PHONE_INVALID'],
    ['7700900123', 'PHONE_INVALID'],
    ['voir la mère', 'PHONE_INVALID'],
  ])('refuses %s with %s', async (text, code) => {
    expect(listCodes((await readSingleRow({ Portable: text })).errors)).toEqual([code]);
  });

  it.each(['-', 'N/A', 'NC', '0'])('treats %s as empty', async (text) => {
    expect(await readSingleRow({ Portable: text })).toMatchObject({ emergency_phone: null, errors: [] });
  });
});

describe('a ranking', () => {
  it.each([
    ['15/4 (ex 15)', '15/4'],
    ['NC (2024)', 'NC'],
    ['Orange', 'orange'],
    ['15-janv', '15/1'],
    ['30-mars', '30/3'],
    ['févr-30', '30/2'],
    ['janv.-40', '40/1'],
    ['05-juin', '5/6'],
    ['6-May', '5/6'],
    ['30/01/2025', '30/1'],
    ['01/02/1930', '30/2'],
    ['45672', '15/1'],
    ['30,00', '30'],
    ['-0,333333333', '-2/6'],
    ['-0.666666667', '-4/6'],
  ])('reads %s as %s', async (text, ranking) => {
    expect((await readSingleRow({ Classement: text })).ranking).toBe(ranking);
  });

  it.each([
    ['12/04/2015', 'RANKING_IS_DATE'],
    ['15/6', 'RANKING_INVALID'],
    ['ex 15', 'RANKING_INVALID'],
    ['30/1 ou 30', 'RANKING_INVALID'],
  ])('refuses %s with %s', async (text, code) => {
    expect(listCodes((await readSingleRow({ Classement: text })).errors)).toEqual([code]);
  });
});

describe('the guardians of a row', () => {
  it.each([
    'Claire@Example.org; paul@example.org',
    'claire@example.org et paul@example.org',
    'claire@example.org\nmailto:paul@example.org',
    'Claire Martin <claire@example.org>, Paul <paul@example.org>',
  ])('are both addresses of %j', async (text) => {
    const { guardians } = await readSingleRow({ 'E-mail': text });

    expect(guardians).toMatchObject([{ email: 'claire@example.org' }, { email: 'paul@example.org' }]);
  });

  it.each(['claire martin@example.org', 'claire,martin@example.org', 'claire@example'])(
    'never come from a part of %s',
    async (text) => {
      expect(await readSingleRow({ 'E-mail': text })).toMatchObject({
        guardians: [],
        errors: [{ code: 'EMAIL_INVALID' }],
      });
    },
  );

  it('are at most two', async () => {
    const { errors } = await readSingleRow({ 'E-mail': 'a@example.org b@example.org c@example.org' });

    expect(listCodes(errors)).toEqual(['TOO_MANY_EMAILS']);
  });

  it('are one when they share an address', async () => {
    const email = 'martin@example.org';

    const row = await readSingleRow({
      Mère: 'MARTIN Claire',
      'Mail mère': email,
      Père: 'Paul',
      'Mail père': email,
    });

    expect(row).toMatchObject({
      guardians: [{ email, name: 'Claire Martin' }],
      warnings: [{ code: 'EMAIL_SHARED' }],
    });
  });

  it('leave out a name without an address', async () => {
    const row = await readSingleRow({ Responsable: 'Claire Martin' });

    expect(row).toMatchObject({
      guardians: [],
      warnings: [{ code: 'EMAIL_MISSING', value: 'Claire Martin' }],
    });
  });

  it('join a first and a last name', async () => {
    const row = await readSingleRow({
      'Nom du parent': 'MARTIN',
      'Prénom du parent': 'Claire',
      Mail: 'c@example.org',
    });

    expect(row.guardians).toMatchObject([{ name: 'Claire Martin' }]);
  });
});
