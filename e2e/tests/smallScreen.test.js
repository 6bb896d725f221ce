import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { pressButton, selectTab } from '../support/actions.js';
import { test } from '../support/fixtures.js';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

test('a form scrolls to its first error', async ({ launchApp, server }) => {
  const { family } = await createClubFixture(server);
  const page = await launchApp(family, SMALL_PHONE);
  await page.getByText('None this week').click();
  await pressButton(page, 'Log a workout');

  await pressButton(page, 'Save');

  await expect(page.getByText('Make a choice to continue.')).toBeInViewport({ ratio: 1 });
});

test('a list that fails under a tall header scrolls to Retry', async ({ launchApp, server }) => {
  const { admin } = await createClubFixture(server);
  const page = await launchApp(admin, SMALL_PHONE);
  await page.route(/\/accounts(\?|$)/, (route) => route.abort());

  await selectTab(page, 'Admin');

  await expect(page.getByRole('heading', { name: 'This didn’t load' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 });
});
