import { startTestServer } from '@tamis/dev/testing/testServer.js';
import { afterAll, beforeAll, inject } from 'vitest';

/** Runs a server for the calling test file. The returned object is filled in before the first test. */
export function setUpServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ ...options, templateUrl: inject('templateUrl') }));
  });
  afterAll(() => server.stop());
  return server;
}
