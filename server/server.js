import { createDiskFileStorage } from './adapters/diskFileStorage.js';
import { createGatewayPushSender } from './adapters/gatewayPushSender.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { loadConfig } from './config/index.js';
import { connectDatabase } from './database/connection.js';
import { isJobReturnError } from './jobs/pool.js';
import { startRuntime } from './runtime.js';
import { createLogger } from './utils/logger.js';
import { exitOnUnhandledRejection, runMain, waitForShutdownSignal } from './utils/process.js';

await runMain(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  exitOnUnhandledRejection(logger, { isRecoverable: isJobReturnError });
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
