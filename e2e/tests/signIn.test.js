import { expect } from '@playwright/test';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { signIn } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';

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
  const page = await launchApp();
  await signIn(page, coach);

  await goOffline(page);
  await page.goto('/');

  await expect(page.getByText('Offline — changes will sync')).toBeVisible();
});

test('after a sign-out, the next account on the phone gets nothing of the previous one', async ({
  launchApp,
  server,
}) => {
  const club = await createClubFixture(server);
  const nextFamily = await createActiveAccount(server, club.organisation, { role: 'family' });
  await createPlayer(club.admin, { first_name: 'Tom', last_name: 'Durand', guardians: [nextFamily] });
  await createSession(club);
  const { DeviceToken } = server.database.owner.models;
  const where = { org_id: club.organisation.id };
  const listDeviceOwnerIds = async () =>
    (await DeviceToken.findAll({ where })).map((device) => device.account_id);
  const page = await launchApp(club.family);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('U12 Competition');
  await expect.poll(listDeviceOwnerIds).toEqual([club.family.id]);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, nextFamily);

  await expect(page.getByText('No sessions scheduled yet')).toBeVisible();
  await expect.poll(listDeviceOwnerIds).toEqual([nextFamily.id]);
  expect(await readStorage()).not.toMatch(/Léa|Martin|U12 Competition/);
});
