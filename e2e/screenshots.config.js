import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.js';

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
  ],
});
