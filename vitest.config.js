import { defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './dev/testing/concurrency.js';

const SHARED_OPTIONS = {
  // The code is plain JavaScript and no test mocks a module, so Node loads each as it is, once per worker.
  isolate: false,
  experimental: { viteModuleRunner: false, nodeLoader: false },
  testTimeout: 30_000,
};

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      { test: { ...SHARED_OPTIONS, name: 'domain', include: ['domain/test/**/*.test.js'] } },
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'server',
          include: ['{server,dev,benchmarks}/test/**/*.test.js'],
          globalSetup: 'server/test/support/globalSetup.js',
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
    ],
  },
});
