import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { vi } from 'vitest';

/** Returns the arguments of each `emitToAccounts` call that `action`, or a job that it queues, makes. */
async function recordEmissions(server, action) {
  await waitForJobs(server);
  const spy = vi.spyOn(server.realtime, 'emitToAccounts');
  try {
    await action();
    await waitForJobs(server);
    return [...spy.mock.calls];
  } finally {
    spy.mockRestore();
  }
}

/**
 * Runs `action`, and returns the payloads of `eventName` that are emitted to each of `accountsByName`. A request
 * emits before it answers, so the result is complete. realtime/sockets.test.js covers the delivery to sockets.
 */
export async function collectEvents(server, eventName, accountsByName, action) {
  const emissions = await recordEmissions(server, action);
  const listPayloads = (account) =>
    emissions
      .filter(([accountIds, name]) => name === eventName && accountIds.includes(account.id))
      .map(([, , payload]) => payload);
  return Object.fromEntries(
    Object.entries(accountsByName).map(([name, account]) => [name, listPayloads(account)]),
  );
}
