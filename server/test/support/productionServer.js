import { startDevServer } from '@tamis/dev/server.js';
import { createTestDatabase, dropTestDatabase } from '@tamis/dev/testing/testServer.js';
import { afterAll, afterEach, beforeAll, inject, onTestFinished } from 'vitest';
import { loadConfig } from '../../config/index.js';
import { connectDatabase } from '../../database/connection.js';
import { createLogger } from '../../utils/logger.js';
import { createDeliveryAdapters, resetDelivery } from './deliveryServer.js';
import { startMockGateway } from './mockGateway.js';
import { createProductionSettings, startServerProcess } from './processes.js';
import { startSmtpServer } from './smtpServer.js';

/** Starts the production entry with its own database, SMTP server (`mailer`) and push `gateway`. */
async function startProductionServer(extraSettings) {
  const databaseUrl = await createTestDatabase(inject('templateUrl'));
  const [smtpServer, gateway] = await Promise.all([startSmtpServer(), startMockGateway()]);
  const settings = {
    ...createProductionSettings({ databaseUrl, smtpServer }),
    PUSH_GATEWAY_URL: gateway.url,
    ...extraSettings,
  };
  const config = loadConfig(settings);
  const logger = createLogger('silent');
  const database = await connectDatabase(config, logger);
  const serverProcess = await startServerProcess(settings);

  async function tearDown() {
    await serverProcess.stop();
    await Promise.all([smtpServer.stop(), gateway.stop(), database.close()]);
    await dropTestDatabase(databaseUrl);
  }

  return { ...serverProcess, settings, config, logger, database, mailer: smtpServer, gateway, tearDown };
}

/** Runs the production entry for the current test. */
export async function startServerForTest(extraSettings) {
  const server = await startProductionServer(extraSettings);
  onTestFinished(server.tearDown);
  return server;
}

/** Runs another process on the database, storage, SMTP server and gateway of `server`, for the current test. */
export async function startSecondProcess(server) {
  const serverProcess = await startServerProcess(server.settings);
  onTestFinished(serverProcess.stop);
  return { ...server, ...serverProcess };
}

/** As `startSecondProcess`, but in the test's own process, which has already loaded the code. */
export async function startSecondServer(server) {
  const secondServer = await startDevServer({ settings: server.settings, ...createDeliveryAdapters(server) });
  onTestFinished(secondServer.stop);
  return secondServer;
}

/** Runs the production entry for the calling test file, and empties its job queue after each test. */
export function setUpProductionServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startProductionServer());
  });
  afterEach(() => resetDelivery(server));
  afterAll(() => server.tearDown());
  return server;
}
