import { randomBytes } from 'node:crypto';
import { cp, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabase,
  disableSynchronousCommit,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from '../databases.js';
import { startDevServer } from '../server.js';
import { TEST_POOL_SIZE } from './concurrency.js';

/** Returns the temporary directory that holds the files of a test database. */
export function getStorageDirectory(databaseUrl) {
  return path.join(tmpdir(), getDatabaseName(databaseUrl));
}

function createTestSettings(databaseUrl) {
  return {
    HOST: '127.0.0.1',
    PORT: 0,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: TEST_POOL_SIZE,
    STORAGE_DIRECTORY: getStorageDirectory(databaseUrl),
  };
}

/**
 * Creates a database with a random name and its storage directory, both empty or copied from
 * `templateUrl`, and returns its address.
 */
export async function createTestDatabase(templateUrl) {
  const databaseUrl = getDatabaseUrl(`tamis_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl);
  await mkdir(getStorageDirectory(databaseUrl));
  if (templateUrl) {
    await cp(getStorageDirectory(templateUrl), getStorageDirectory(databaseUrl), { recursive: true });
  }
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl) {
  await dropDatabase(databaseUrl);
  await rm(getStorageDirectory(databaseUrl), { recursive: true, force: true });
}

/** Creates a migrated database for test servers to copy, filled by `seedData(server)` if given. */
export async function createTemplateDatabase(seedData) {
  const databaseUrl = await createTestDatabase();
  const server = await startDevServer({ settings: createTestSettings(databaseUrl) });
  await seedData?.(server);
  await server.stop();
  return databaseUrl;
}

/** Starts a server on a free port, with a database of its own that `stop` drops. */
export async function startTestServer({ templateUrl, settings } = {}) {
  const databaseUrl = await createTestDatabase(templateUrl);
  await disableSynchronousCommit(databaseUrl);
  const server = await startDevServer({
    settings: { ...createTestSettings(databaseUrl), ...settings },
  });

  async function stop() {
    await server.stop();
    await dropTestDatabase(databaseUrl);
  }

  return { ...server, stop };
}
