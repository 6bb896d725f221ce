import { Piscina } from 'piscina';
import { HttpError } from '../utils/errors.js';

// Each waiting request holds a database connection.
const MAX_QUEUE_SIZE = 4;

// Text layout is synchronous, and would delay every other request on the main thread.
const pool = new Piscina({
  filename: new URL('review.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * 60_000,
});

/** Resolves to the bytes of a review's PDF. `review.js` documents the argument. */
export async function renderReviewPdf(review) {
  if (pool.queueSize >= MAX_QUEUE_SIZE) {
    throw new HttpError(503, 'SERVICE_UNAVAILABLE', `${MAX_QUEUE_SIZE} PDFs are already queued`);
  }
  return pool.run(review);
}
