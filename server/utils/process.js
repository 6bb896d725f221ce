import { OperatorError } from './errors.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point, and exits with status 1 if it fails. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Logs each unhandled rejection, and exits with status 1 unless `isRecoverable(error)`. */
export function exitOnUnhandledRejection(logger, { isRecoverable }) {
  process.on('unhandledRejection', (error) => {
    logger.error({ err: error }, 'Unhandled rejection');
    if (!isRecoverable(error)) {
      process.exit(1);
    }
  });
}

/** Resolves at the first SIGINT or SIGTERM, and ends the process if it outlives the shutdown timeout. */
export async function waitForShutdownSignal() {
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => {
    console.error(`The shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
