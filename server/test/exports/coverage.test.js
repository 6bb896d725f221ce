import { expect, it } from 'vitest';
import { EXPORT_QUERIES } from '../../repos/exports.repo.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();

const EXCLUSION_REASONS = {
  assessments: 'Drafts, which no family reads; the published review is exported',
  audit_entries: 'Read only by admins',
  coached_players: 'Derived from attendance',
  notifications: 'They repeat exported records, and one can name a sibling',
  read_positions: 'About each reader, not about the player',
  series_players: 'Read only by staff; the sessions of a series are exported',
};

/** The tables that have a `player_id`, or whose foreign keys lead to `players`. */
async function listPlayerTables() {
  const tables = await queryAsOwner(
    server,
    `
      WITH RECURSIVE player_tables (table_id) AS (
        SELECT attrelid FROM pg_attribute WHERE attname = 'player_id' OR attrelid = 'players'::regclass
        UNION
        SELECT conrelid FROM pg_constraint JOIN player_tables ON confrelid = table_id
      )
      SELECT relname FROM pg_class JOIN player_tables ON oid = table_id WHERE relkind = 'r'
    `,
  );
  return tables.map((table) => table.relname).sort();
}

function isExported(tableName) {
  const pattern = new RegExp(`(FROM|JOIN) ${tableName}\\b`);
  return Object.values(EXPORT_QUERIES).some((createQuery) => pattern.test(createQuery(null).text));
}

it('exports every table about players, or excludes it with a reason', async () => {
  const tableNames = await listPlayerTables();

  expect(tableNames.filter((name) => !isExported(name))).toEqual(Object.keys(EXCLUSION_REASONS).sort());
});
