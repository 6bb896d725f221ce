import { defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './dev/testing/concurrency.js';

// The code is plain JavaScript and no test mocks a module, so Node loads each module as it is, once per worker.
const MODULE_OPTIONS = { isolate: false, experimental: { viteModuleRunner: false, nodeLoader: false } };

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      { test: { ...MODULE_OPTIONS, name: 'domain', include: ['domain/test/**/*.test.js'] } },
      {
        test: {
          ...MODULE_OPTIONS,
          name: 'server',
          include: ['{server,dev,benchmarks}/test/**/*.test.js'],
          globalSetup: 'server/test/support/globalSetup.js',
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
    ],
  },
});
