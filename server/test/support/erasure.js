import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { foldText } from '@tamis/domain';
import { queryAsOwner } from './ownerQueries.js';

/** Lists the tables, the job queue's included, with a row that contains one of `texts` in any case or accents. */
export async function listTablesContaining(server, texts) {
  const tables = await queryAsOwner(
    server,
    "SELECT schemaname, tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  );
  const selects = tables.map(
    ({ schemaname, tablename }) =>
      `SELECT '${tablename}' AS name, coalesce(json_agg(record)::text, '') AS content
        FROM ${schemaname}.${tablename} AS record`,
  );
  const contents = await queryAsOwner(server, selects.join(' UNION ALL '));
  const pattern = new RegExp(texts.map(foldText).join('|'));
  return contents
    .filter(({ content }) => pattern.test(foldText(content)))
    .map(({ name }) => name)
    .sort();
}

/** Lists every file of the storage directory once the due jobs have run. */
export async function listStoredPaths(server) {
  await waitForJobs(server);
  const entries = await readdir(server.config.STORAGE_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
