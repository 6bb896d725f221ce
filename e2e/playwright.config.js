import { defineConfig } from '@playwright/test';
import { TEST_WORKER_COUNT } from '@tamis/dev/testing/concurrency.js';
import which from 'which';

// The headless shell comes first because it opens a page faster.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

// Voice notes record Chromium's test tone, without a permission prompt.
const FAKE_MICROPHONE_ARGS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

// A page runs for a few seconds, so an emulated GPU and V8's optimising compilers cost more than they save.
const SHORT_LIVED_PAGE_ARGS = ['--disable-gpu', '--js-flags=--max-optimized-bytecode-size=0,--no-maglev'];

// The first three start renderers that no test uses, for each new context. The switch replaces Playwright's
// own, so the rest of the list repeats what Playwright disables.
const DISABLED_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.js',
  // The code is plain JavaScript. Playwright would otherwise compile it, the whole server included.
  build: { external: ['**/*.js'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: TEST_WORKER_COUNT,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [
        ...FAKE_MICROPHONE_ARGS,
        ...SHORT_LIVED_PAGE_ARGS,
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ],
    },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
  },
});
