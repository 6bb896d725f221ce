import { expect } from 'vitest';
import { createOwnerContext, runAsAccount } from '../../database/context.js';
import { countLockWaiters } from './ownerQueries.js';

/** Sends a request while the transaction of `work` is open, commits once it blocks, and returns its result. */
export async function raceTransaction(server, account, work, sendRequest) {
  const { resultPromise } = await runAsAccount(createOwnerContext(server), account, async (context) => {
    await work(context);
    const request = { resultPromise: sendRequest() };
    await expect.poll(() => countLockWaiters(server)).toBe(1);
    return request;
  });
  return resultPromise;
}
