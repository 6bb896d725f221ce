import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '@tamis/dev/testing/testServer.js';
import { signIn } from './actions.js';
import { PREVIEW_URL, servePreview } from './preview.js';

function preparePage(apiUrl) {
  globalThis.TAMIS_API_URL = apiUrl;
  // Without this API, NetInfo follows the online and offline events that Playwright emulates.
  delete Navigator.prototype.connection;
}

export const test = baseTest.extend({
  /** The real server, on a database of its own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
  server: async ({}, provide) => {
    const server = await startTestServer({
      templateUrl: process.env.TEMPLATE_DATABASE_URL,
      settings: { CORS_ORIGIN: PREVIEW_URL, APP_LINK_PREFIX: `${PREVIEW_URL}/` },
    });
    await provide(server);
    await server.stop();
  },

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
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      if (account) {
        await signIn(page, account);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
