import { rm } from 'node:fs/promises';
import { createFakeMailer } from '@tamis/dev/fakeMailer.js';
import { createFakePushSender } from '@tamis/dev/fakePush.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { startTestServer } from '@tamis/dev/testing/testServer.js';
import { afterAll, test as baseTest, beforeAll, inject } from 'vitest';
import { createDiskFileStorage } from '../../adapters/diskFileStorage.js';
import { queryAsOwner } from './ownerQueries.js';

async function listTableNames(server) {
  const tables = await queryAsOwner(server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  return tables.map((table) => table.tablename).filter((name) => name !== 'schema_migrations');
}

/** Autovacuum would make query plans, and the order of tied rows, depend on the files that ran before. */
async function disableAutovacuum(server) {
  for (const tableName of await listTableNames(server)) {
    await queryAsOwner(server, `ALTER TABLE ${tableName} SET (autovacuum_enabled = off)`);
  }
}

/** Unlike TRUNCATE, DELETE keeps the prepared plans. The `replica` role skips foreign keys and triggers. */
async function deleteAllRows(server) {
  const tableNames = [...(await listTableNames(server)), 'graphile_worker._private_jobs'];
  const statements = tableNames.map((name) => `DELETE FROM ${name}`);
  await queryAsOwner(server, ['SET LOCAL session_replication_role = replica', ...statements].join(';'));
}

async function resetServer(server) {
  // Discards the waiting jobs, and lets the running ones finish.
  await queryAsOwner(
    server,
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
  await waitForJobs(server);
  await deleteAllRows(server);
  await rm(server.config.STORAGE_DIRECTORY, { recursive: true });
  Object.assign(server.fileStorage, await createDiskFileStorage(server.config));
  Object.assign(server.mailer, createFakeMailer());
  Object.assign(server.pushSender, createFakePushSender());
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
  afterAll(async () => {
    await resetServer(server);
    if ((await countSchemaDependencies(server)) !== dependencyCount) {
      throw new Error('These tests changed the schema; call setUpServer({ isDedicated: true })');
    }
  });
  return server;
}

function setUpDedicatedServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ ...options, templateUrl: inject('templateUrl') }));
  });
  afterAll(() => server.stop());
  return server;
}

/**
 * Gives the calling file or `describe` block a server without data. The returned object is filled in before the
 * first test. A worker reuses one server, unless the caller passes `settings`, an adapter or `isDedicated`.
 */
export function setUpServer({ isDedicated, ...options } = {}) {
  return isDedicated || Object.keys(options).length > 0 ? setUpDedicatedServer(options) : setUpWorkerServer();
}
