import { test as baseTest, expect } from '@playwright/test';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { startTestServer } from '@tamis/dev/testing/testServer.js';
import { PREVIEW_URL, servePreview } from './preview.js';

function preparePage(apiUrl) {
  globalThis.TAMIS_API_URL = apiUrl;
  // Without this API, NetInfo follows the online and offline events that Playwright emulates.
  delete Navigator.prototype.connection;
}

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

// Playwright's `storageState` would open one more page for each device.
function fillStorageOnce({ origin, items }) {
  if (location.origin === origin && !localStorage.isFilled) {
    Object.assign(localStorage, items, { isFilled: true });
  }
}

async function provideServer(provide) {
  const server = await startTestServer({
    templateUrl: process.env.TEMPLATE_DATABASE_URL,
    settings: { CORS_ORIGIN: PREVIEW_URL, APP_LINK_PREFIX: `${PREVIEW_URL}/` },
  });
  await provide(server);
  await server.stop();
}

export const test = baseTest.extend({
  /** Each test creates its own club, so a worker's tests share a server. Scenes change the demo data, so cannot. */
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
    ({}, provide, { config }) => (config.metadata.hasDemoData ? provide(null) : provideServer(provide)),
    { scope: 'worker' },
  ],

  /** The real server. */
  server: ({ workerServer }, provide) => (workerServer ? provide(workerServer) : provideServer(provide)),

  /** Launches the app on a new device, signed in as `account` if given, and returns its page. */
  launchApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (account, contextOptions) => {
      const context = await browser.newContext({
        baseURL: PREVIEW_URL,
        permissions: ['local-network-access'],
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      await servePreview(context);
      await context.addInitScript(preparePage, server.url);
      if (account) {
        const items = await createSignedInStorage(server, account);
        await context.addInitScript(fillStorageOnce, { origin: PREVIEW_URL, items });
      }
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      if (account) {
        await page.getByRole('tablist').first().waitFor();
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
