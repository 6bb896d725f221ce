import { foldText, MAX_NAME_LENGTH } from '@tamis/domain';
import { CellError } from './CellError.js';

/** Words that begin a last name. */
export const NAME_PARTICLES = 'al ben d da das de del der des di do dos du el la le saint van von'.split(' ');

const GARBLED_PATTERNS = [
  // The replacement character, or a question mark for a lost accent.
  /\uFFFD|\p{L}\?|\?\p{L}/u,
  // UTF-8 once saved as Windows-1252: "LÃ©a".
  /Ã[\u00A1-\u00BF‰€‡ˆ]/u,
  // Excel's Macintosh and MS-DOS CSV formats: "L‚a", "ZoŽ", "LŽa", "Ma‘l".
  /[‚ƒˆ‰‹‡•™]|\p{Ll}[ŽŠŸŒ]|\p{L}[ŽŠŸŒ“”]\p{Ll}|[ao]‘[lt]/u,
];

// An address, a formula's error, a ditto mark, or no more than a number or a date.
const NOT_A_NAME_PATTERN = /\S@\S|^#|^idem$|^[\d\s.,/?:_"”–—-]+$/i;

const SEVERAL_NAMES_PATTERN = /\s(et|and|[&+/])\s|\p{L}[&+/]\p{L}/iu;

// After one or two letters, a full stop marks an abbreviation: "J.", "Jr.".
const TRAILING_FULL_STOP_PATTERN = /(?<=\p{L}{3})\.$/u;

function isUpperCase(word) {
  return /\p{Lu}.*\p{Lu}/u.test(word) && word === word.toUpperCase();
}

function capitalizeWord(word) {
  return word.toLowerCase().replace(/(?<=^|[-'’.(])\p{L}/gu, (letter) => letter.toUpperCase());
}

function isParticle(word) {
  return NAME_PARTICLES.includes(foldText(word));
}

function assertName(text) {
  if (text.length > MAX_NAME_LENGTH) {
    throw new CellError('VALUE_TOO_LONG');
  }
  if (NOT_A_NAME_PATTERN.test(text)) {
    throw new CellError('NAME_INVALID');
  }
  if (GARBLED_PATTERNS.some((pattern) => pattern.test(text))) {
    throw new CellError('NAME_GARBLED');
  }
}

/** Returns "Le Goff" for "LE GOFF" and "le goff". Mixed case, as in "McEnroe" and "de Villiers", is kept. */
export function parseName(text) {
  assertName(text);
  const isLowerCase = /^[\p{Ll}\s'’.-]+$/u.test(text);
  return text
    .replace(TRAILING_FULL_STOP_PATTERN, '')
    .split(/\s/)
    .map((word) => (isLowerCase || isUpperCase(word) ? capitalizeWord(word) : word))
    .join(' ');
}

export function parsePlayerFirstName(text) {
  if (SEVERAL_NAMES_PATTERN.test(text)) {
    throw new CellError('NAME_MULTIPLE');
  }
  return parseName(text);
}

/** Returns `[firstName, lastName]` if capitals mark the last name: "LE GOFF Maël", "Léa de VILLIERS". */
function splitAtCapitals(text) {
  const words = text.split(/\s/);
  const isLastNameWord = (word) => isUpperCase(word) || NAME_PARTICLES.includes(word);
  const firstName = words.filter((word) => !isLastNameWord(word)).join(' ');
  const lastName = words.filter(isLastNameWord).join(' ');
  const isContiguous = [`${firstName} ${lastName}`, `${lastName} ${firstName}`].includes(words.join(' '));
  return isContiguous && words.some(isUpperCase) ? [firstName, lastName] : null;
}

function splitAtComma(text) {
  const match = text.match(/^([^,]+?) ?, ?([^,]+)$/);
  return match && [match[2], match[1]];
}

// Beyond two words, only particles say where the last name ends: "Jean Pierre Martin" has two readings.
function splitByOrder(text, nameOrder) {
  const words = text.split(/\s/);
  if (words.length === 1) {
    throw new CellError('NAME_INCOMPLETE');
  }
  if (!nameOrder) {
    throw new CellError('NAME_ORDER_UNKNOWN');
  }
  const isFirstNameFirst = nameOrder === 'first_name_first';
  const lastNameWords = isFirstNameFirst ? words.slice(1) : words.slice(0, -1);
  if (!lastNameWords.slice(0, -1).every(isParticle)) {
    throw new CellError('NAME_SPLIT_UNKNOWN');
  }
  return [isFirstNameFirst ? words[0] : words.at(-1), lastNameWords.join(' ')];
}

/** Tells whether reading the full name `text` depends on the order of first and last names. */
export function needsNameOrder(text) {
  return text.length <= MAX_NAME_LENGTH && /\s/.test(text) && !splitAtComma(text) && !splitAtCapitals(text);
}

export function parseFullName(text, nameOrder) {
  assertName(text);
  const [firstName, lastName] = splitAtComma(text) ?? splitAtCapitals(text) ?? splitByOrder(text, nameOrder);
  return { first_name: parsePlayerFirstName(firstName), last_name: parseName(lastName) };
}

/** Returns an adult's name on one line, the first name first when capitals identify the last name. */
export function parseDisplayName(text) {
  return parseName(splitAtCapitals(text)?.join(' ') ?? text);
}
