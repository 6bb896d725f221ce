import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { test } from '../support/fixtures.js';

test('acceptance 1: the sign-in screen offers no sign-up', async ({ launchApp }) => {
  const page = await launchApp();

  await expect(page.getByRole('button').filter({ hasText: /./ })).toHaveText([
    'Forgot your password?',
    'Sign in',
  ]);
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('the app launches signed in without a network', async ({ launchApp, server }) => {
  const { coach } = await createClubFixture(server);
  const page = await launchApp(coach);

  await page.context().setOffline(true);
  await page.goto('/');

  await expect(page.getByText('Offline — changes will sync')).toBeVisible();
});
