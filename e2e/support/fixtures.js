import { test as baseTest, expect } from '@playwright/test';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { startTestServer } from '@tamis/dev/testing/testServer.js';
import { createDevicePool } from './devicePool.js';

const { PREVIEW_URL, TEMPLATE_DATABASE_URL } = process.env;

/** Signs in through the API, and returns the storage of a device that has signed in through the form. */
async function createSignedInStorage(server, { email, password }) {
  const { token, account } = await getData(
    createApiClient(server.url).post('/auth/login', { email, password }),
  );
  return {
    'secureStore:credentials': JSON.stringify({ token, accountId: account.id }),
    [`account:${account.id}`]: JSON.stringify({ account }),
    pushPermission: 'granted',
  };
}

async function startApp(page, server, account) {
  const items = { apiUrl: server.url, ...(account && (await createSignedInStorage(server, account))) };
  await page.evaluate((storedItems) => Object.assign(localStorage, storedItems), items);
  await page.goto('/');
  if (account) {
    await page.getByRole('tablist').first().waitFor();
  }
}

async function provideServer(provide) {
  const server = await startTestServer({
    templateUrl: TEMPLATE_DATABASE_URL,
    settings: { CORS_ORIGIN: PREVIEW_URL, APP_LINK_PREFIX: `${PREVIEW_URL}/` },
  });
  await provide(server);
  await server.stop();
}

export const test = baseTest.extend({
  /** Shared by a worker's tests, which each create a club. Null for scenes, which change the demo data. */
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
    ({}, provide, { config }) => (config.metadata.hasDemoData ? provide(null) : provideServer(provide)),
    { scope: 'worker' },
  ],

  /** The real server. */
  server: ({ workerServer }, provide) => (workerServer ? provide(workerServer) : provideServer(provide)),

  devicePool: [({ browser }, provide) => provide(createDevicePool(browser)), { scope: 'worker' }],

  /**
   * Launches the app on a device with an empty storage, signed in as `account` if given, and returns its page.
   * `options` may override the `timezoneId` and the `viewport`.
   */
  launchApp: async ({ devicePool, server, timezoneId, viewport }, provide) => {
    const devices = [];
    const pageErrors = [];

    await provide(async (account, options = {}) => {
      const device = await devicePool.acquireDevice(options.timezoneId ?? timezoneId);
      devices.push(device);
      const { page } = device;
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.setViewportSize(options.viewport ?? viewport);
      await startApp(page, server, account);
      return page;
    });

    // The first device has compiled the most screens, so the next test should get it.
    for (const device of devices.toReversed()) {
      await devicePool.releaseDevice(device);
    }
    expect(pageErrors).toEqual([]);
  },
});
