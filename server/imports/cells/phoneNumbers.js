import { CellError } from './CellError.js';

const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]\d+e\+?\d+$/i;

// A spreadsheet drops the leading 0 or + of a number.
const FRENCH_NUMBER_PATTERN = /^(?:0|(?:\+|00)?330?)?([1-9]\d{8})$/;
const OTHER_NUMBER_PATTERN = /^((\+|00)[1-9]\d{7,14}|0[1-9]\d{9})$/;

// What separates two numbers, or a number from its label: "06… (mère) / 07… (père)". A space alone
// separates only after ten digits from a leading 0.
const SEPARATOR_PATTERN = /[\p{L}/;,|:&\n]+| [-–—] |(?<=^0[1-9](?:[ .-]?\d){8}) (?=[0+])/u;

/** Returns the canonical spelling of one phone number, or null if `text` is not one. */
export function formatPhoneNumber(text) {
  const digits = text.replace(/(?<=^\d{9,})[.,]0+$/, '').replace(/\(0\)|[\s.,()/‑–-]/g, '');
  const frenchMatch = digits.match(FRENCH_NUMBER_PATTERN);
  if (frenchMatch) {
    return `0${frenchMatch[1]}`.match(/\d\d/g).join(' ');
  }
  const number = digits.replace(/^00/, '+');
  return OTHER_NUMBER_PATTERN.test(digits) && !number.startsWith('+33') ? number : null;
}

/** Returns the cell's phone number, or the first of several. A French one becomes "06 39 98 12 34". */
export function parsePhoneNumber(text) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError('PHONE_ROUNDED');
  }
  const wholeNumber = formatPhoneNumber(text);
  if (wholeNumber) {
    return wholeNumber;
  }
  const numbers = text
    .split(SEPARATOR_PATTERN)
    .filter((part) => /\d/.test(part))
    .map(formatPhoneNumber);
  if (numbers.length === 0 || numbers.includes(null)) {
    throw new CellError('PHONE_INVALID');
  }
  return numbers[0];
}
