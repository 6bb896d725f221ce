import { addDays } from '@tamis/domain';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { parseBirthDate } from '../../imports/cells/birthDates.js';
import { buildCsv, readRows } from '../support/imports.js';

/** Resolves to the date, or else the error code, of each of `texts`, read as one column. */
async function readDates(texts, options) {
  const rows = await readRows(buildCsv(...texts.map((text) => ({ 'Date de naissance': text }))), options);
  return rows.map((row) => row.birth_date ?? row.errors[0].code);
}

describe('one birth date', () => {
  it.each([
    '01/04/2015',
    '1/4/15',
    '01.04.2015',
    '01 04 2015',
    '01042015',
    '20150401',
    '2015-04-01',
    '2015-04-01T00:00:00.000Z',
    '01/04/2015 00:00',
    '1er avril 2015',
    '01-avr.-15',
    'mercredi 1 avril 2015',
    'April 1st, 2015',
    '42095',
  ])('reads %s', async (text) => {
    expect(await readDates([text])).toEqual(['2015-04-01']);
  });

  it('puts a two-digit year in the past', async () => {
    expect(await readDates(['01/04/85'])).toEqual(['1985-04-01']);
  });

  it.each([
    ['', 'VALUE_MISSING'],
    ['2015', 'DATE_YEAR_ONLY'],
    ['07/07/1905', 'DATE_YEAR_ONLY'],
    ['31/02/2015', 'DATE_INVALID'],
    ['avril 2015', 'DATE_INVALID'],
    ['12 jui 2015', 'DATE_INVALID'],
    ['2015-04-11T22:00:00Z', 'DATE_INVALID'],
    ['12/04/2026', 'DATE_OUT_OF_RANGE'],
    ['12/04/2051', 'DATE_OUT_OF_RANGE'],
    ['15-04-28', 'DATE_OUT_OF_RANGE'],
  ])('refuses "%s" with %s', async (text, code) => {
    expect(await readDates([text])).toEqual([code]);
  });

  it('reads any date as French and English calendars spell it', () => {
    const formats = fc.constantFrom('dd/MM/yy', 'd MMM yyyy', 'cccc d MMMM yyyy', 'MMMM d, yyyy');
    const property = fc.property(
      fc.nat(9000),
      formats,
      fc.constantFrom('fr', 'en-GB'),
      (dayCount, format, locale) => {
        const date = addDays('1999-01-01', dayCount);
        const text = DateTime.fromISO(date, { locale }).toFormat(format);

        expect(parseBirthDate(text, { todayDate: '2026-09-01', dateOrder: 'day_first' })).toBe(date);
      },
    );

    fc.assert(property, { seed: 8, numRuns: 500 });
  });
});

describe('a column of birth dates', () => {
  it('is month-first when several dates prove it', async () => {
    expect(await readDates(['04/03/2015', '04/25/2015', '12/31/2014'])).toEqual([
      '2015-04-03',
      '2015-04-25',
      '2014-12-31',
    ]);
  });

  it('is not reversed by one month-first date', async () => {
    expect(await readDates(['04/03/2015', '04/25/2015'])).toEqual(['DATE_ORDER_UNKNOWN', '2015-04-25']);
  });

  it('refuses the ambiguous dates when it has both orders', async () => {
    expect(await readDates(['04/03/2015', '04/25/2015', '31/12/2014'])).toEqual([
      'DATE_ORDER_UNKNOWN',
      '2015-04-25',
      '2014-12-31',
    ]);
  });

  it('treats a rare month-first date as a typing error', async () => {
    const dates = await readDates(['04/03/2015', '04/25/2015', ...Array(10).fill('31/12/2014')]);

    expect(dates.slice(0, 2)).toEqual(['2015-03-04', 'DATE_INVALID']);
  });

  it('does not read a six-digit date that lost its leading zero as a serial number', async () => {
    expect(await readDates(['120415', '31215'])).toEqual(['DATE_INVALID', 'DATE_INVALID']);
  });

  it('follows date_order', async () => {
    expect(await readDates(['04/03/2015'], { date_order: 'month_first' })).toEqual(['2015-04-03']);
  });

  it('refuses the dates that a spreadsheet converted while it left days above 12 as text', async () => {
    const dates = await readDates(['25/04/2015', ...Array(5).fill('2015-04-03')]);

    expect(dates.slice(0, 2)).toEqual(['2015-04-25', 'DATE_POSSIBLY_SWAPPED']);
  });
});
