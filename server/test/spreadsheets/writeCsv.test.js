import { expect, it } from 'vitest';
import { writeCsv } from '../../spreadsheets/writeCsv.js';

it('writes a byte order mark, semicolons and CRLF for French Excel', () => {
  expect(writeCsv([['Zoé', null, 3]])).toBe('\uFEFFZoé;;3\r\n');
});

it('writes a decimal comma for French Excel', () => {
  expect(writeCsv([[-87.5]])).toBe('\uFEFF"-87,5"\r\n');
});

it('writes commas and a decimal point for English Excel', () => {
  expect(writeCsv([['Zoé', 87.5]], 'en')).toBe('\uFEFFZoé,87.5\r\n');
});

it.each(['=1+1', '+1', '-2/6', '@SUM(A1)'])('keeps %s as text', (text) => {
  expect(writeCsv([[text]])).toBe(`\uFEFF'${text}\r\n`);
});

it('keeps a formula as text for English Excel too', () => {
  expect(writeCsv([['=1+1']], 'en')).toBe("\uFEFF'=1+1\r\n");
});

it.each(['a,=1+1', 'a;=1+1', 'a\n=1+1'])('quotes %j, so that no formula starts a cell', (text) => {
  expect(writeCsv([[text]])).toBe(`\uFEFF"${text}"\r\n`);
});
