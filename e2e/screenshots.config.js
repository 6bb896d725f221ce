import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.js';

const { launchOptions } = testConfig.use;

// The preview takes its font scale from the browser's font size: 24 pixels are a scale of 1.5.
const LARGE_TEXT_ARG = '--blink-settings=defaultFontSize=24';

export default defineConfig(testConfig, {
  testDir: 'scenes',
  testMatch: '*.scene.js',
  metadata: { hasDemoData: true },
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en-light-430', use: { viewport: { width: 430, height: 932 } } },
    {
      name: 'fr-dark-320',
      use: { locale: 'fr-FR', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
    },
    {
      name: 'fr-large-360',
      use: {
        locale: 'fr-FR',
        viewport: { width: 360, height: 720 },
        launchOptions: { ...launchOptions, args: [...launchOptions.args, LARGE_TEXT_ARG] },
      },
    },
  ],
});
