import path from 'node:path';
import { createDiskFileStorage } from '@tamis/server/adapters/diskFileStorage.js';
import { loadConfig } from '@tamis/server/config/index.js';
import { connectDatabase } from '@tamis/server/database/connection.js';
import { migrateDatabase } from '@tamis/server/database/migrator.js';
import { startRuntime } from '@tamis/server/runtime.js';
import { createLogger } from '@tamis/server/utils/logger.js';
import { DEV_DATABASE_URL } from './databases.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakePushSender } from './fakePush.js';

export const DEV_SETTINGS = {
  DATABASE_URL: DEV_DATABASE_URL,
  PUBLIC_URL: 'http://localhost:3000',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Tamis <tamis@example.org>',
  STORAGE_DIRECTORY: path.join(import.meta.dirname, 'storage'),
  URL_SIGNING_SECRET: 'development-only-url-signing-secret',
  LOG_LEVEL: 'error',
};

// A phone, the preview and the tests each reach the server at a different address.
function getBaseUrl(request) {
  return `${request.protocol}://${request.host}`;
}

/** Migrates the database and starts the real server with stand-ins for mail and push. */
export async function startDevServer({
  settings,
  mailer = createFakeMailer(),
  pushSender = createFakePushSender(),
}) {
  const config = loadConfig({ ...DEV_SETTINGS, ...settings });
  const logger = createLogger(config.LOG_LEVEL, process.stderr);
  const database = await connectDatabase(config, logger);
  await migrateDatabase(database);
  const fileStorage = await createDiskFileStorage(config);
  const runtime = await startRuntime({
    config,
    logger,
    database,
    mailer,
    pushSender,
    fileStorage,
    getBaseUrl,
  });

  async function stop() {
    await runtime.stop();
    await database.close();
  }

  return { ...runtime.dependencies, url: `http://127.0.0.1:${runtime.port}`, stop };
}
