import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { pressButton } from '../support/actions.js';
import { scene } from '../support/scenes.js';

// The inbox throws when it renders a null notification.
async function replyWithNullRecord(route) {
  const response = await route.fetch();
  await route.fulfill({ response, json: { ...(await response.json()), data: [null] } });
}

scene('render error', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await page.route(({ pathname }) => pathname === '/notifications', replyWithNullRecord);
  await pressButton(page, t('notifications:title'));
  await expect(page.getByText(t('recovery:title'))).toBeVisible();
  await captureScreen(page, 'recovery');
});
