/**
 * Calls `work(signal)` now, and again `delayMs` after each call ends. Returns a stop function, which aborts
 * `signal` and waits for the call in progress.
 */
export function startLoop(work, { delayMs, onError }) {
  let abortController;
  let workPromise;
  let timer;

  async function runIteration() {
    abortController = new AbortController();
    workPromise = work(abortController.signal).catch(onError);
    await workPromise;
    if (!abortController.signal.aborted) {
      timer = setTimeout(runIteration, delayMs);
    }
  }

  runIteration();
  return () => {
    clearTimeout(timer);
    abortController.abort();
    return workPromise;
  };
}
