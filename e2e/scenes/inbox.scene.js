import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { pressButton } from '../support/actions.js';
import { scene } from '../support/scenes.js';

scene('inbox', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await pressButton(page, t('notifications:title'));
  await expect(page.getByRole('heading', { name: t('notifications:title') })).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.evaluate(() => localStorage.setItem('pushPermission', 'denied'));
  await page.goto('/');
  await pressButton(page, t('notifications:title'));
  await expect(page.getByText(t('notifications:permission.denied.title'))).toBeVisible();
  await captureScreen(page, 'inbox-permission-denied');
});
