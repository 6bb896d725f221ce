import { createHash } from 'node:crypto';
import { matchClasses } from './classes.js';
import { mergeDuplicateRows } from './duplicates.js';
import { formatErrorMessage } from './errorMessages.js';
import { matchGuardians } from './guardians.js';
import { matchPlayers } from './players.js';
import { isValidRow } from './rows.js';

function getStatus({ player, changes, guardians, classes }) {
  if (!player) {
    return 'new';
  }
  const hasAddition = guardians.some(({ isNewLink }) => isNewLink) || classes.some(({ is_new }) => is_new);
  return hasAddition || changes.length > 0 ? 'changed' : 'unchanged';
}

function toGuardianResult({ email, display_name, account, isNewLink }) {
  return { email, display_name, account_id: account?.id ?? null, is_new_link: isNewLink };
}

function toRowResult(row) {
  const { player, guardians, classCells, errors, ...fields } = row;
  return {
    status: getStatus(row),
    player_id: player?.id ?? null,
    ...fields,
    guardians: guardians.map(toGuardianResult),
  };
}

function toRowErrors({ sheet_name, row_number, first_name, last_name, errors }, columns) {
  const player_name = [first_name, last_name].filter(Boolean).join(' ') || null;
  return errors.map((issue) => {
    const column = columns.find(({ field }) => field === issue.field);
    const error = {
      sheet_name,
      row_number,
      player_name,
      column_name: column && (column.name || column.letter),
      ...issue,
    };
    return { ...error, message: formatErrorMessage(error) };
  });
}

function summarizeResults(results, invalidRowCount) {
  const countStatus = (status) => results.filter((result) => result.status === status).length;
  const newLinks = results.flatMap(({ guardians }) => guardians.filter(({ is_new_link }) => is_new_link));
  const newEmails = newLinks.filter(({ account_id }) => !account_id).map(({ email }) => email);
  return {
    new_count: countStatus('new'),
    changed_count: countStatus('changed'),
    unchanged_count: countStatus('unchanged'),
    invalid_count: invalidRowCount,
    warning_count: results.filter(({ warnings }) => warnings.length > 0).length,
    new_account_count: new Set(newEmails).size,
    new_link_count: newLinks.length,
    new_enrolment_count: results.flatMap(({ classes }) => classes.filter(({ is_new }) => is_new)).length,
  };
}

/**
 * Compares a result of `readPlayerFile` with the `records` of `loadImportRecords`, without touching the database.
 * Returns the preview, whose `row_results` are exactly what saving writes.
 */
export function planImport({ layout, rows: fileRows }, records, { classChoices, formatFamilyName }) {
  const playerRows = matchPlayers(mergeDuplicateRows(fileRows), records);
  const familyRows = matchGuardians(playerRows, records, formatFamilyName);
  const { rows, classes } = matchClasses(familyRows, records.seriesList, classChoices);

  const results = rows.filter(isValidRow).map(toRowResult);
  return {
    ...layout,
    classes,
    summary: summarizeResults(results, rows.length - results.length),
    row_results: results,
    row_errors: rows.flatMap((row) => toRowErrors(row, layout.columns)),
    checksum: createHash('sha256').update(JSON.stringify(results)).digest('hex'),
  };
}
