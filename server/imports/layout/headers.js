import { foldText } from '@tamis/domain';
import { parseDateParts } from '../cells/dates.js';

const MAX_HEADER_LENGTH = 80;

const IGNORED_WORDS = new Set(
  `a address adresse and au cas d de des du e en er et l la le legal legale legaux n no num number numero of ou s the
  aa aaaa dd jj mm yy yyyy facultatif obligatoire optional required main primary principal`.split(/\s+/),
);

// Whom a column is about. The first match wins: "parent de l'enfant" is a guardian.
const OWNER_PATTERNS = {
  emergency: /^(urgences?|prevenir|emergency)$/,
  mother: /^(mere|maman|mother|mum)$/,
  father: /^(pere|papa|father|dad)$/,
  guardian: /^(parents?|responsables?|resp|representants?|tuteurs?|guardians?|contacts?|personne)$/,
  player:
    /^(joueurs?|joueuses?|enfants?|eleves?|adherente?s?|licenciee?s?|players?|child|pupil|student|member)$/,
};

// What a column holds, from its other words joined. Of two columns with one subject, the earlier pattern wins.
const SUBJECTS = [
  { subject: 'last_name', pattern: /^(noms?(famille)?|patronyme|lastname|surname|familyname)$/ },
  { subject: 'first_name', pattern: /^(prenoms?|firstnames?|givennames?|forenames?)$/ },
  {
    subject: 'full_name',
    pattern: /^(noms?prenoms?|(last|sur)namefirstname)$/,
    nameOrder: 'last_name_first',
  },
  {
    subject: 'full_name',
    pattern: /^(prenoms?noms?|first(name)?(last|sur)name)$/,
    nameOrder: 'first_name_first',
  },
  { subject: 'full_name', pattern: /^(nomcomplet|identite|fullname)$/ },
  { subject: 'name', pattern: /^names?$/ },
  {
    subject: 'birth_date',
    pattern: /^((date|dt)?naiss(ance)?|nee?|dd?n|dob|datebirth|birth(date|day)|born(on)?)$/,
  },
  { subject: 'birth_date', pattern: /^(annee(naiss(ance)?)?|birthyear|yearbirth)$/ },
  { subject: 'email', pattern: /^(family)?(e?mails?|courriels?|mel|electronique)(famille)?$/ },
  { subject: 'phone', pattern: /^(tel|telephone|phone)?(portable|port|mobile|gsm|cell)(phone)?$/ },
  { subject: 'phone', pattern: /^(tel|telephones?|phones?)$/ },
  { subject: 'phone', pattern: /^((tel|telephone)?(fixe|domicile)|homephone)$/ },
  { subject: 'ranking', pattern: /^(current|fft)?(classement|clt|ranking|rank)(actuel|fft|simple|tennis)*$/ },
  {
    subject: 'class',
    pattern: /^(nom)?(groupes?|cours|creneaux?|groups?|lessons?)(entrainement|tennis|name)?$/,
  },
  { subject: 'class', pattern: /^(weekly)?(class|classes?)(name)?$/ },
  // For "Parent 1" or "Contact d'urgence", the subject is inferred from the column's cells.
  { subject: 'unspecified', pattern: /^$/ },
];

export const NAME_SUBJECTS = ['last_name', 'first_name', 'full_name', 'name'];

function listWords(text) {
  const foldedText = foldText(text)
    .replace(/\bd\.([od])\.([bn])\b/, 'd$1$2')
    .replace(/\b(second(e|aire|ary)?|deuxieme|2(eme|nd))\b/, '2');
  return (foldedText.match(/[a-z]+|\d+/g) ?? []).filter((word) => !IGNORED_WORDS.has(word));
}

function findOwner(words) {
  return Object.keys(OWNER_PATTERNS).find((owner) => words.some((word) => OWNER_PATTERNS[owner].test(word)));
}

/**
 * Returns `{ subject, rank, owner?, position?, year?, nameOrder? }` for a header, or null if it has any unknown
 * word, so that "E-mail entraîneur" and "Meilleur classement" are never taken for the player's.
 */
export function parseHeader(text) {
  if (text === '' || text.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const words = listWords(text);
  const subjectText = words.filter((word) => !/\d/.test(word) && !findOwner([word])).join('');
  const rank = SUBJECTS.findIndex(({ pattern }) => pattern.test(subjectText));
  const owner = findOwner(words);
  if (rank === -1 || (subjectText === '' && !owner)) {
    return null;
  }
  const { subject, nameOrder } = SUBJECTS[rank];
  const position = words.find((word) => /^\d$/.test(word));
  const year = words.findLast((word) => /^\d\d+$/.test(word))?.slice(-2);
  return { subject, rank, owner, position, year, nameOrder };
}

function identifiesPlayer({ subject, owner }) {
  if (owner && owner !== 'player') {
    return false;
  }
  return [...NAME_SUBJECTS, 'unspecified', 'birth_date'].includes(subject);
}

/** Tells whether `cells` name two fields that identify a player, such as a last name and a birth date. */
export function isHeaderRow(cells) {
  const headers = cells.map(parseHeader).filter((header) => header && identifiesPlayer(header));
  return new Set(headers.map((header) => header.subject)).size >= 2;
}

/** The weaker test for a sheet that has no such row. It excludes a player's row, which has a birth date. */
export function isPartialHeaderRow(cells) {
  return cells.filter(parseHeader).length >= 2 && !cells.some(parseDateParts);
}

export function isBirthDateHeader(text) {
  return parseHeader(text)?.subject === 'birth_date';
}
