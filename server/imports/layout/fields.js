import { IMPORT_FIELDS, REPEATABLE_IMPORT_FIELDS } from '@tamis/domain';
import { groupBy, removeDuplicates } from '../../utils/collections.js';
import { isPlaceholder } from '../cells/placeholders.js';
import { NAME_SUBJECTS } from './headers.js';

const PARENT_OWNERS = ['mother', 'father'];
const GUARDIAN_OWNERS = ['guardian', ...PARENT_OWNERS];

const GUARDIAN_FIELD_SUFFIXES = {
  email: 'email',
  first_name: 'first_name',
  last_name: 'name',
  full_name: 'name',
  name: 'name',
};

const MAX_CATEGORY_COUNT = 5;
const NAME_CELL_PATTERN = /^(?!(oui|non|yes|no)$)\p{L}\D+$/iu;
const RELATIONSHIP_PATTERN = /^([mp][eè]re|maman|papa|parents|mother|father|mum|dad)$/i;

function omitPlaceholders(column) {
  return { ...column, values: column.values.filter((value) => !isPlaceholder(value)) };
}

function matchesMostValues({ values }, pattern) {
  return values.filter((value) => pattern.test(value)).length > values.length / 2;
}

function getSubject(column) {
  if (column.header.subject !== 'unspecified') {
    return column.header.subject;
  }
  if (matchesMostValues(column, /@/)) {
    return 'email';
  }
  return matchesMostValues(column, /(\d\D?){6}/) ? 'phone' : 'full_name';
}

// A header such as "Adhérent" also stands above numbers, answers and categories.
function containsPlayerNames(column) {
  const isVaried = new Set(column.values).size > Math.min(column.values.length / 2, MAX_CATEGORY_COUNT);
  return isVaried && matchesMostValues(column, NAME_CELL_PATTERN);
}

// "Adresse des parents" stands above postal addresses, and "Responsable légal" can stand above "Mère".
function containsGuardianNames(column) {
  return matchesMostValues(column, NAME_CELL_PATTERN) && !matchesMostValues(column, RELATIONSHIP_PATTERN);
}

/** Omits each header that names only a person, if its cells hold something else than that person's name. */
function omitUnrelatedHeaders(headers, columns) {
  const playerNameCount = headers.filter(
    ({ subject, owner = 'player' }) => NAME_SUBJECTS.includes(subject) && owner === 'player',
  ).length;
  return headers.filter(({ subject, owner, index }) => {
    const column = columns[index];
    if (column.header.subject !== 'unspecified' || subject !== 'full_name' || owner === 'emergency') {
      return true;
    }
    return owner === 'player'
      ? playerNameCount === 1 || containsPlayerNames(column)
      : column.values.length === 0 || containsGuardianNames(column);
  });
}

// In the export of a registration form, "Nom" and "Prénom" beside "Enfant" name the adult who filled it in.
function omitRespondentNames(headers) {
  const nameHeaders = headers.filter(({ subject }) => NAME_SUBJECTS.includes(subject));
  const unownedHeaders = nameHeaders.filter(({ owner }) => !owner);
  const unownedSubjects = new Set(unownedHeaders.map(({ subject }) => subject));
  const isCompleteName = unownedSubjects.has('full_name') || unownedSubjects.size > 1;
  const hasPlayerName = nameHeaders.some(({ owner }) => owner === 'player');
  return isCompleteName && hasPlayerName
    ? headers.filter((header) => !unownedHeaders.includes(header))
    : headers;
}

// Guardians without a number are numbered in column order. Of three such columns, none is chosen.
function getGuardianNumber(header, headers) {
  if (PARENT_OWNERS.includes(header.owner)) {
    const parents = headers.map(({ owner }) => owner).filter((owner) => PARENT_OWNERS.includes(owner));
    return removeDuplicates(parents).indexOf(header.owner) + 1;
  }
  if (header.position) {
    return header.position;
  }
  const equalHeaders = headers.filter(
    ({ subject, owner, position }) => subject === header.subject && owner === header.owner && !position,
  );
  return equalHeaders.length <= 2 ? equalHeaders.indexOf(header) + 1 : null;
}

function getCandidateField(header, headers) {
  const { subject, owner } = header;
  // A child's own address must not become a guardian's account, nor its phone the emergency number.
  if (owner === 'player' && ['email', 'phone'].includes(subject)) {
    return null;
  }
  if (subject === 'phone') {
    return 'emergency_phone';
  }
  if (owner === 'emergency') {
    return GUARDIAN_FIELD_SUFFIXES[subject] === 'name' ? 'emergency_name' : null;
  }
  if (subject === 'email' || GUARDIAN_OWNERS.includes(owner)) {
    const field = `guardian_${getGuardianNumber(header, headers)}_${GUARDIAN_FIELD_SUFFIXES[subject]}`;
    return IMPORT_FIELDS.includes(field) ? field : null;
  }
  return subject;
}

function getOwnerRank({ owner }) {
  if (owner === 'emergency') {
    return 0;
  }
  return owner ? 1 : 2;
}

// A header without a year describes the current season.
function compareHeaders(first, second) {
  const getYear = (header) => Number(header.year ?? 100);
  return (
    getOwnerRank(first) - getOwnerRank(second) || first.rank - second.rank || getYear(second) - getYear(first)
  );
}

// Between two equally good columns for a single value, the admin chooses.
function selectBestHeaders(field, headers) {
  const [bestHeader] = headers.toSorted(compareHeaders);
  const bestHeaders = headers.filter((header) => compareHeaders(header, bestHeader) === 0);
  return bestHeaders.length === 1 || REPEATABLE_IMPORT_FIELDS.includes(field) ? bestHeaders : [];
}

// "Name" and "Nom" mean whichever part of the name the other columns lack.
function resolveNameField(field, column, candidateFields) {
  const hasFirstName = candidateFields.includes('first_name');
  const hasLastName = candidateFields.includes('last_name');
  if (['name', 'full_name'].includes(field) && hasFirstName && hasLastName) {
    return null;
  }
  if (field === 'name' && (hasFirstName || hasLastName)) {
    return hasFirstName ? 'last_name' : 'first_name';
  }
  const isOnlyName = !['first_name', 'full_name', 'name'].some(
    (otherField) => otherField !== field && candidateFields.includes(otherField),
  );
  if (field === 'name') {
    return isOnlyName ? 'full_name' : null;
  }
  return field === 'last_name' && isOnlyName && matchesMostValues(column, /[\s,]/) ? 'full_name' : field;
}

/** Returns the member of `IMPORT_FIELDS`, or null, for each of `tableColumns`: `{ header, values }`. */
export function guessFields(tableColumns) {
  const columns = tableColumns.map((column) =>
    column.header?.subject === 'unspecified' ? omitPlaceholders(column) : column,
  );
  const allHeaders = columns.flatMap((column, index) =>
    column.header ? { ...column.header, subject: getSubject(column), index } : [],
  );
  const headers = omitRespondentNames(omitUnrelatedHeaders(allHeaders, columns));
  const headersByField = groupBy(headers, (header) => getCandidateField(header, headers));
  const fields = columns.map(() => null);
  for (const [field, candidates] of headersByField) {
    for (const { index } of selectBestHeaders(field, candidates)) {
      fields[index] = resolveNameField(field, columns[index], [...headersByField.keys()]);
    }
  }
  return fields;
}
