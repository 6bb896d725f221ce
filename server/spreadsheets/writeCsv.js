import { stringify } from 'csv-stringify/sync';

// Excel splits a CSV file by the list separator of the computer's region.
const SEPARATORS_BY_LOCALE = {
  fr: { delimiter: ';', decimalMark: ',' },
  en: { delimiter: ',', decimalMark: '.' },
};

/**
 * Returns `rows`, arrays of strings, numbers and nulls, as CSV text that Excel opens in `locale`. A string
 * that Excel would evaluate as a formula gets a leading apostrophe.
 */
export function writeCsv(rows, locale = 'fr') {
  const { delimiter, decimalMark } = SEPARATORS_BY_LOCALE[locale];
  return stringify(rows, {
    delimiter,
    // Without a byte order mark, Excel decodes the file as Windows-1252.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Keeps a cell whole in a program that splits on another delimiter.
    quoted_match: /[,;\t\r\n]/,
    cast: { number: (number) => String(number).replace('.', decimalMark) },
  });
}
