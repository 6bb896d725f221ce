import { Piscina } from 'piscina';
// The main thread must load sharp first, or its native libraries are unloaded when a worker thread exits.
import 'sharp';
import { HttpError } from '../utils/errors.js';
import { createDamagedFileError } from './refusals.js';

const CONVERSION_TIMEOUT_MS = 5 * 60_000;

// Few threads bound the memory of simultaneous conversions, and an idle thread gives its memory back.
const pool = new Piscina({
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  // By default an idle thread blocks, before mediabunny has closed its files.
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

async function runInPool(task) {
  try {
    return await pool.run(task, { signal: AbortSignal.timeout(CONVERSION_TIMEOUT_MS) });
  } catch (error) {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createDamagedFileError(error.message) : error;
  }
}

/**
 * Checks the file at `sourcePath` in a worker thread, and writes its `content`, and the `thumbnail` of an
 * image, to `outputDirectory`. Returns the columns of `files` that describe it. Every HttpError that it
 * throws is a refusal of the content; any other error is worth a retry.
 */
export async function convertFile(sourcePath, outputDirectory) {
  const { properties, failure } = await runInPool({ sourcePath, outputDirectory });
  if (failure?.status) {
    throw new HttpError(failure.status, failure.code, failure.message, failure.details);
  }
  if (failure) {
    throw Object.assign(new Error(failure.message), failure);
  }
  return properties;
}
