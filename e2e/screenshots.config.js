import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.js';

export default defineConfig(testConfig, {
  testDir: 'scenes',
  testMatch: '*.scene.js',
  metadata: { hasDemoData: true },
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en-light-390' },
    {
      name: 'fr-dark-320',
      use: { locale: 'fr-FR', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
    },
  ],
});
