import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { scene } from '../support/scenes.js';

scene('inbox', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await page
    .getByRole('button', { name: t('notifications:title') })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: t('notifications:title') })).toBeVisible();
  await captureScreen(page, 'inbox');
});
