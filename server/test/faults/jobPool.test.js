import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createPoolOptions, startPool } from '../../jobs/pool.js';
import { connectThroughProxy } from '../support/databaseProxy.js';
import { createBlockingHandler } from '../support/faults.js';
import { queryAsOwner } from '../support/ownerQueries.js';
import { setUpServer } from '../support/server.js';

const FIRST_QUERY_TEXT = '_private_tasks as tasks (identifier)';
const RESULT_QUERY_TEXT = 'delete from "graphile_worker"._private_jobs';

// These tests leave locked jobs, so they cannot share a database.
const server = setUpServer({ settings: { LOG_LEVEL: 'silent' } });

/** Returns a pool with a task of its own, which the server's worker does not run. */
async function createPoolFixture() {
  const { proxy, database } = await connectThroughProxy(server);
  const taskName = randomUUID();
  const handlers = [];
  const jobs = { [taskName]: (_context, { index }) => handlers[index]() };
  const options = {
    ...createPoolOptions({ ...server, database }, jobs),
    concurrency: 5,
    parsedCronItems: [],
  };

  function startTestPool(onError = vi.fn()) {
    const stopPool = startPool(options, onError);
    onTestFinished(stopPool);
    return stopPool;
  }

  async function addJob(handler = vi.fn()) {
    const payload = JSON.stringify({ index: handlers.length });
    handlers.push(handler);
    await queryAsOwner(server, 'SELECT graphile_worker.add_job($1, $2)', [taskName, payload]);
    return handler;
  }

  function listJobs() {
    return queryAsOwner(server, 'SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1', [taskName]);
  }

  return { proxy, startTestPool, addJob, listJobs };
}

async function startBlockedJobs({ addJob }, jobCount) {
  const handlers = Array.from({ length: jobCount }, createBlockingHandler);
  for (const handler of handlers) {
    await addJob(handler);
    await expect.poll(() => handler).toHaveBeenCalled();
  }
  return handlers;
}

/** Ends the jobs of `handlers` one at a time, and loses the result of the first. */
async function loseFirstResult({ proxy, listJobs }, [firstHandler, ...otherHandlers]) {
  const interruptionPromise = proxy.interruptQuery(RESULT_QUERY_TEXT);
  firstHandler.resume();
  await interruptionPromise;
  for (const [index, handler] of otherHandlers.entries()) {
    handler.resume();
    await expect.poll(listJobs).toHaveLength(otherHandlers.length - index);
  }
}

describe('a pool that loses a result while other jobs are running', () => {
  it('runs later jobs', async () => {
    const fixture = await createPoolFixture();
    fixture.startTestPool();
    await loseFirstResult(fixture, await startBlockedJobs(fixture, 5));

    const laterHandler = await fixture.addJob();

    await expect.poll(() => laterHandler).toHaveBeenCalledOnce();
  });

  it('finishes a shutdown that has begun', async () => {
    const fixture = await createPoolFixture();
    const stopPool = fixture.startTestPool();
    const handlers = await startBlockedJobs(fixture, 5);
    const onStopped = vi.fn();
    stopPool().then(onStopped);

    await loseFirstResult(fixture, handlers);

    await expect.poll(() => onStopped).toHaveBeenCalled();
  });
});

describe('a pool that is starting', () => {
  it('runs jobs although its first query was interrupted', async () => {
    const { proxy, startTestPool, addJob } = await createPoolFixture();
    const interruptionPromise = proxy.interruptQuery(FIRST_QUERY_TEXT);
    startTestPool();
    await interruptionPromise;

    const handler = await addJob();

    await expect.poll(() => handler).toHaveBeenCalledOnce();
  });

  it('runs jobs once a database outage ends', async () => {
    const { proxy, startTestPool, addJob } = await createPoolFixture();
    const onError = vi.fn();
    proxy.setDown(true);
    startTestPool(onError);
    const handler = await addJob();
    await expect.poll(() => onError).toHaveBeenCalled();

    proxy.setDown(false);

    await expect.poll(() => handler).toHaveBeenCalledOnce();
  });
});
