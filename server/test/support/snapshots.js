import { createOwnerContext, runAsAccount } from '../../database/context.js';
import { findRow, runQuery } from '../../database/query.js';
import { removeDuplicates } from '../../utils/collections.js';

// A snapshot is an array of `{ table_name, content }`, where `content` is one row as JSON text. The tables come
// from PostgreSQL's catalogue.

/** The tables and views that the current role may select from, each with the columns that it may select. */
const SELECT_READABLE_TABLES = `
  SELECT relname AS name, string_agg(quote_ident(attname), ', ' ORDER BY attnum) AS columns
  FROM pg_class
  JOIN pg_attribute ON attrelid = pg_class.oid AND attnum > 0
  WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
    AND has_column_privilege(pg_class.oid, attnum, 'SELECT')
  GROUP BY relname
  ORDER BY relname
`;

async function readAllRows(context) {
  const tables = await runQuery(context, { text: SELECT_READABLE_TABLES });
  const selects = tables.map(
    ({ name, columns }) =>
      `SELECT '${name}' AS table_name, to_json(record)::text AS content FROM (SELECT ${columns} FROM ${name}) AS record`,
  );
  return runQuery(context, { text: selects.join(' UNION ALL ') });
}

/** `sequelize` is the owner's instance or the request role's. */
export async function listReadableTableNames(sequelize) {
  const [tables] = await sequelize.query(SELECT_READABLE_TABLES);
  return tables.map((table) => table.name);
}

export function takeOwnerSnapshot(server) {
  return readAllRows(createOwnerContext(server));
}

/** Returns a checksum of each table's rows, by table name. It is much cheaper than a snapshot. */
export function getTableChecksums(server, tableNames) {
  const checksums = tableNames.map(
    (name) => `(SELECT sum(hashtextextended(record::text, 0)) FROM ${name} AS record) AS ${name}`,
  );
  return findRow(createOwnerContext(server), { text: `SELECT ${checksums.join(', ')}` });
}

/** Returns every row that SQL run as the request role gives `account`. */
export function takeSnapshot(server, account) {
  return runAsAccount(createOwnerContext(server), account, readAllRows);
}

/** Returns the rows of `snapshot` that are new or different since `earlierSnapshot`. */
export function listChangedRows(snapshot, earlierSnapshot) {
  const earlierRows = new Set(earlierSnapshot.map((row) => JSON.stringify(row)));
  return snapshot.filter((row) => !earlierRows.has(JSON.stringify(row)));
}

export function listTableNames(rows) {
  return removeDuplicates(rows.map((row) => row.table_name)).sort();
}
