import { defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './dev/testing/concurrency.js';

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.js'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['{server,dev,benchmarks}/test/**/*.test.js'],
          globalSetup: 'server/test/support/globalSetup.js',
          // Each file has its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
