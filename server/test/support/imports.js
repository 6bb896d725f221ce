import { createActiveAccount, createOrganisation } from '@tamis/dev/testing/clubFixtures.js';
import { readPlayerFile } from '../../imports/readPlayerFile.js';

const LEA = { Nom: 'Martin', Prénom: 'Léa', 'Date de naissance': '12/04/2015' };

/** Returns CSV text with one row per argument: the club fixture's player, overridden by header. */
export function buildCsv(...overrides) {
  const records = overrides.map((fields) => ({ ...LEA, ...fields }));
  const headers = [...new Set(records.flatMap(Object.keys))];
  const rows = [headers, ...records.map((record) => headers.map((header) => record[header] ?? ''))];
  return rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(';')).join('\n');
}

/** Reads `content`, text or bytes, in this thread and on a fixed date. */
export function readFile(content, options) {
  return readPlayerFile(Buffer.from(content), { todayDate: '2026-09-01', ...options });
}

export async function readRows(content, options) {
  return (await readFile(content, options)).rows;
}

export async function readSingleRow(fields, options) {
  return (await readRows(buildCsv(fields), options))[0];
}

export function listCodes(issues) {
  return issues.map((issue) => issue.code);
}

export async function createEmptyClubAdmin(server, fields) {
  return createActiveAccount(server, await createOrganisation(server), { role: 'admin', ...fields });
}

export async function listFields(...lines) {
  const { layout } = await readFile(lines.join('\n'));
  return layout.columns.map((column) => column.field);
}
