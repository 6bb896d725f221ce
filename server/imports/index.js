import { Piscina } from 'piscina';
import { createTooLargeError } from '../spreadsheets/refusals.js';
import { HttpError } from '../utils/errors.js';

const READ_TIMEOUT_MS = 30_000;
const MAX_HEAP_SIZE_MB = 256;

// A large file would block every other request for seconds, and a malformed sheet can fill the heap.
const pool = new Piscina({
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 5 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_SIZE_MB },
});

async function runInPool(task) {
  try {
    return await pool.run(task, { signal: AbortSignal.timeout(READ_TIMEOUT_MS) });
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError') {
      throw createTooLargeError(`reading it takes more than ${MAX_HEAP_SIZE_MB} MB or ${READ_TIMEOUT_MS} ms`);
    }
    throw error;
  }
}

/** Runs `readPlayerFile` in a worker thread. */
export async function readPlayerFileInWorker(bytes, options) {
  const { playerFile, refusal } = await runInPool({ bytes, options });
  if (refusal) {
    throw new HttpError(refusal.status, refusal.code, refusal.message, refusal.details);
  }
  return playerFile;
}
