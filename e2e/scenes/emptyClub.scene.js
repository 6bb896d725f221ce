import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { pressButton, selectTab } from '../support/actions.js';
import { scene } from '../support/scenes.js';

scene('lists and pickers of an empty club', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.emptyClubAdmin);
  await pressButton(page, t('notifications:title'));
  await expect(page.getByText(t('notifications:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'inbox-empty');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('tournaments:title'));
  await expect(page.getByText(t('callUps:empty.title'))).toBeVisible();
  await captureScreen(page, 'tournaments-overview-empty');
  await pressButton(page, t('common:back'));

  await selectTab(page, t('tabs:messages'));
  await expect(page.getByText(t('threads:empty.title'))).toBeVisible();
  await captureScreen(page, 'threads-staff-empty');
  await pressButton(page, t('threads:new.title'));
  await captureScreen(page, 'threads-families-empty');
});
