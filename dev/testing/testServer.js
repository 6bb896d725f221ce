import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../databases.js';
import { startDevServer } from '../server.js';

const LOOPBACK_SETTINGS = { HOST: '127.0.0.1', PORT: 0 };

/** Creates a database with a random name, empty or copied from `templateUrl`, and returns its address. */
export async function createTestDatabase(templateUrl) {
  const databaseUrl = getDatabaseUrl(`tamis_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

/** Creates a migrated database for test servers to copy, filled by `seedData(server)` if given. */
export async function createTemplateDatabase(seedData) {
  const databaseUrl = await createTestDatabase();
  const server = await startDevServer({ settings: { ...LOOPBACK_SETTINGS, DATABASE_URL: databaseUrl } });
  await seedData?.(server);
  await server.stop();
  return databaseUrl;
}

/** Starts a server on a free port, with a database of its own that `stop` drops. */
export async function startTestServer({ templateUrl, settings, ...adapters } = {}) {
  const databaseUrl = await createTestDatabase(templateUrl);
  const server = await startDevServer({
    ...adapters,
    settings: { ...LOOPBACK_SETTINGS, DATABASE_URL: databaseUrl, ...settings },
  });

  async function stop() {
    await server.stop();
    await dropDatabase(databaseUrl);
  }

  return { ...server, stop };
}
