import { createConnectionError } from '@tamis/server/database/connection.js';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/tamis_dev';

/** Returns the address of the database `name` on the server of `DEV_DATABASE_URL`. */
export function getDatabaseUrl(name) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(DEV_DATABASE_URL, error);
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, as a copy of the one at `templateUrl` if given. */
export async function createDatabase(databaseUrl, templateUrl) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

/** Lets commits return before their flush to disk. Only a crash of PostgreSQL itself can lose one. */
export async function disableSynchronousCommit(databaseUrl) {
  await runMaintenanceQuery(
    `ALTER DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} SET synchronous_commit = off`,
  );
}

export async function dropDatabase(databaseUrl) {
  await runMaintenanceQuery(
    `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
