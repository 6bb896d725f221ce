import { once } from 'node:events';
import { createApp } from './app.js';
import { assertDatabaseMigrated } from './database/migrator.js';
import { trackConnections } from './httpConnections.js';
import { createHttpServer } from './httpServer.js';
import { startWorker } from './jobs/worker.js';
import { createRealtime } from './realtime/index.js';
import { createRateLimiters } from './services/rateLimits.service.js';
import { OperatorError } from './utils/errors.js';

// Shorter than the process's shutdown timeout, so that a phone without signal does not fail the shutdown.
const DRAIN_TIMEOUT_MS = 20_000;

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
  const drainConnections = trackConnections(httpServer);
  realtime.attach(httpServer);
  await startListening(httpServer, config);

  /** Refuses new connections and waits for the requests and jobs in progress. */
  async function stop() {
    drainConnections(DRAIN_TIMEOUT_MS);
    await Promise.all([realtime.close(), worker.stop()]);
  }

  return { port: httpServer.address().port, dependencies, stop };
}
