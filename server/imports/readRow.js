import { parseBirthDate } from './cells/birthDates.js';
import { CellError } from './cells/CellError.js';
import { combineGuardians, parseEmails } from './cells/guardians.js';
import { parseDisplayName, parseFullName, parseName, parsePlayerFirstName } from './cells/names.js';
import { parsePhoneNumber } from './cells/phoneNumbers.js';
import { isPlaceholder } from './cells/placeholders.js';
import { parseRankingCell } from './cells/rankings.js';

const MAX_CELL_LENGTH = 600;
const MAX_QUOTED_LENGTH = 100;

const REQUIRED_FIELDS = ['last_name', 'first_name', 'full_name', 'birth_date'];

/** Returns the `errors` found so far, and functions that parse the cells of a field. */
function createCellReader(cells, columns) {
  const errors = [];

  function parseCell(text, field, parseText) {
    const isRequired = REQUIRED_FIELDS.includes(field);
    if (isRequired && text === '') {
      throw new CellError('VALUE_MISSING');
    }
    if (text.length > MAX_CELL_LENGTH) {
      throw new CellError('VALUE_TOO_LONG');
    }
    return isRequired || (text !== '' && !isPlaceholder(text, field)) ? [parseText(text)] : [];
  }

  function readColumn({ index, name, letter, field }, parseText) {
    const text = cells[index];
    try {
      return parseCell(text, field, parseText);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      errors.push({
        code: error.code,
        field,
        column_name: name || letter,
        value: text.slice(0, MAX_QUOTED_LENGTH),
      });
      return [];
    }
  }

  function readValues(field, parseText) {
    return columns
      .filter((column) => column.field === field)
      .flatMap((column) => readColumn(column, parseText));
  }

  return { errors, readValues, readValue: (field, parseText) => readValues(field, parseText)[0] ?? null };
}

function readPlayerName({ readValue }, columns, nameOrder) {
  const hasField = (field) => columns.some((column) => column.field === field);
  if (hasField('last_name') && hasField('first_name')) {
    return {
      last_name: readValue('last_name', parseName),
      first_name: readValue('first_name', parsePlayerFirstName),
    };
  }
  return readValue('full_name', (text) => parseFullName(text, nameOrder));
}

function readGuardian({ readValue }, prefix) {
  const firstName = readValue(`${prefix}_first_name`, parseName);
  const name = readValue(`${prefix}_name`, firstName ? parseName : parseDisplayName);
  return {
    name: [firstName, name].filter(Boolean).join(' ') || null,
    emails: readValue(`${prefix}_email`, parseEmails) ?? [],
    field: `${prefix}_email`,
  };
}

function findShapeError({ sourceCells, isMisaligned }) {
  const texts = sourceCells.filter(Boolean);
  if (isMisaligned) {
    return { code: 'ROW_MISALIGNED', value: texts.at(-1).slice(0, MAX_QUOTED_LENGTH) };
  }
  return texts.length === 1 ? { code: 'ROW_INCOMPLETE', value: texts[0].slice(0, MAX_QUOTED_LENGTH) } : null;
}

/**
 * Returns the player that a table `row` describes, with its `errors` and `warnings`, each
 * `{ code, field?, column_name?, value?, other_value? }`. An empty cell gives null.
 */
export function readRow(row, columns, settings) {
  const position = { sheet_name: row.sheetName, row_number: row.number };
  const shapeError = findShapeError(row);
  if (shapeError) {
    return { ...position, errors: [shapeError] };
  }

  const reader = createCellReader(row.cells, columns);
  const name = readPlayerName(reader, columns, settings.nameOrder);
  const birthDate = reader.readValue('birth_date', (text) => parseBirthDate(text, settings));
  const family = combineGuardians(readGuardian(reader, 'guardian_1'), readGuardian(reader, 'guardian_2'));
  const fields = {
    ...name,
    birth_date: birthDate,
    guardians: family.guardians,
    emergency_name: reader.readValue('emergency_name', parseDisplayName),
    emergency_phone: reader.readValue('emergency_phone', parsePhoneNumber),
    ranking: reader.readValue('ranking', parseRankingCell),
    classCells: reader.readValues('class', String),
  };
  return { ...position, ...fields, errors: [...reader.errors, ...family.errors], warnings: family.warnings };
}
