import { rm } from 'node:fs/promises';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { startTestServer } from '@tamis/dev/testing/testServer.js';
import { afterAll, test as baseTest, beforeAll, inject, vi } from 'vitest';
import { createDiskFileStorage } from '../../adapters/diskFileStorage.js';
import { discardWaitingJobs } from './jobQueue.js';
import { queryAsOwner } from './ownerQueries.js';

async function listTableNames(server) {
  const tables = await queryAsOwner(server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  return tables.map((table) => table.tablename).filter((name) => name !== 'schema_migrations');
}

/** Autovacuum would make query plans, and the order of tied rows, depend on the files that ran before. */
async function disableAutovacuum(server) {
  for (const tableName of server.tableNames) {
    await queryAsOwner(server, `ALTER TABLE ${tableName} SET (autovacuum_enabled = off)`);
  }
}

/** Unlike TRUNCATE, DELETE keeps the prepared plans. The `replica` role skips foreign keys and triggers. */
async function deleteAllRows(server) {
  const tableNames = [...server.tableNames, 'graphile_worker._private_jobs'];
  const statements = tableNames.map((name) => `DELETE FROM ${name}`);
  await queryAsOwner(server, ['SET LOCAL session_replication_role = replica', ...statements].join(';'));
}

async function dropAddedTables(server) {
  const addedNames = (await listTableNames(server)).filter((name) => !server.tableNames.includes(name));
  for (const tableName of addedNames) {
    await queryAsOwner(server, `DROP TABLE ${tableName} CASCADE`);
  }
}

async function resetServer(server) {
  await discardWaitingJobs(server);
  await waitForJobs(server);
  await dropAddedTables(server);
  await deleteAllRows(server);
  await rm(server.config.STORAGE_DIRECTORY, { recursive: true });
  // Creates the storage's directories again.
  await createDiskFileStorage(server.config);
  vi.restoreAllMocks();
  server.mailer.clearMails();
  server.pushSender.clearPushes();
  server.logger.level = server.config.LOG_LEVEL;
}

async function countSchemaDependencies(server) {
  const [{ count }] = await queryAsOwner(server, 'SELECT count(*) FROM pg_depend');
  return count;
}

const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from the pattern.
    async ({}, provide) => {
      const server = await startTestServer({ templateUrl: inject('templateUrl') });
      server.tableNames = await listTableNames(server);
      await disableAutovacuum(server);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

// Copying a database, connecting to it and planning its queries take longer than the tests of most files.
function setUpWorkerServer() {
  const server = {};
  let dependencyCount;
  test.beforeAll(async ({ workerServer }) => {
    Object.assign(server, workerServer);
    dependencyCount = await countSchemaDependencies(server);
  });
  test.afterAll(async ({ workerServer }) => {
    await resetServer(workerServer);
    if ((await countSchemaDependencies(server)) !== dependencyCount) {
      throw new Error('These tests changed the migrated schema; call setUpServer({ isDedicated: true })');
    }
  });
  return server;
}

function setUpDedicatedServer(settings) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ settings, templateUrl: inject('templateUrl') }));
  });
  afterAll(() => server.stop());
  return server;
}

/**
 * Gives the calling file or `describe` block a server without data. The returned object is filled in before the
 * first test. A worker reuses one server, unless the caller passes `settings` or `isDedicated`.
 */
export function setUpServer({ settings, isDedicated } = {}) {
  return settings || isDedicated ? setUpDedicatedServer(settings) : setUpWorkerServer();
}

/** As `setUpServer()`, for tests that cause errors which the server would log. */
export function setUpSilentServer() {
  const server = setUpWorkerServer();
  beforeAll(() => {
    server.logger.level = 'silent';
  });
  return server;
}
