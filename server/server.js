import { createDiskFileStorage } from './adapters/diskFileStorage.js';
import { createGatewayPushSender } from './adapters/gatewayPushSender.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { loadConfig } from './config/index.js';
import { connectDatabase } from './database/connection.js';
import { startRuntime } from './runtime.js';
import { createLogger } from './utils/logger.js';
import { runMain, waitForShutdownSignal } from './utils/process.js';

await runMain(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  // graphile-worker does not await the query that returns a stopping pool's jobs, so a lost connection would
  // end the process. The heartbeat unlocks those jobs.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
  const database = await connectDatabase(config, logger);
  const runtime = await startRuntime({
    config,
    logger,
    database,
    mailer: createSmtpMailer(config, logger),
    pushSender: createGatewayPushSender({ config, database }),
    fileStorage: await createDiskFileStorage(config),
  });
  logger.info({ port: runtime.port }, 'Server started');

  await waitForShutdownSignal();
  await runtime.stop();
  await database.close();
  logger.info('Server stopped');
});
