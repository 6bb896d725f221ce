import { once } from 'node:events';
import { createApp } from './app.js';
import { assertDatabaseMigrated } from './database/migrator.js';
import { createHttpServer } from './httpServer.js';
import { startWorker } from './jobs/worker.js';
import { createRealtime } from './realtime/index.js';
import { createRateLimiters } from './services/rateLimits.service.js';
import { OperatorError } from './utils/errors.js';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

async function startListening(httpServer, { HOST, PORT }) {
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${error.code}); check HOST and PORT`);
  }
}

/**
 * Starts the API, the sockets and the job worker with the `adapters` that the entry point chose: `mailer`,
 * `pushSender`, `fileStorage`, and `getBaseUrl(request)` if signed URLs should not start with PUBLIC_URL.
 */
export async function startRuntime({ config, logger, database, ...adapters }) {
  await assertDatabaseMigrated(database);
  const realtime = createRealtime({ database, logger });
  const rateLimiters = createRateLimiters(database);
  const dependencies = { config, logger, database, ...adapters, realtime, rateLimiters };

  const worker = startWorker(dependencies);
  const httpServer = createHttpServer(createApp(dependencies));
  realtime.attach(httpServer);
  await startListening(httpServer, config);

  /** Refuses new connections and waits for the requests and jobs in progress. */
  async function stop() {
    // Node leaves a keep-alive connection open if its request ends after close().
    const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await Promise.all([realtime.close(), worker.stop()]);
    clearInterval(timer);
  }

  return { port: httpServer.address().port, dependencies, stop };
}
