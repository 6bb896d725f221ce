import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { test } from '../support/fixtures.js';
import { openMailLink, waitForMailLink } from '../support/mail.js';

const EMAIL = 'sophie.bernard@example.org';

test('acceptance 9: a resent activation link replaces the previous one', async ({ launchApp, server }) => {
  const { admin } = await createClubFixture(server);
  const [adminPage, familyPage] = await Promise.all([launchApp(admin), launchApp()]);
  await adminPage.getByRole('tab', { name: 'Admin' }).click();
  await adminPage.getByRole('button', { name: 'Add an account' }).click();
  await adminPage.getByRole('textbox', { name: 'Full name' }).fill('Sophie Bernard');
  await adminPage.getByRole('textbox', { name: 'E-mail address' }).fill(EMAIL);
  await adminPage.getByRole('button', { name: 'Send invitation' }).click();
  await adminPage.getByRole('button', { name: 'Sophie Bernard' }).click();
  const oldLink = await waitForMailLink(server, EMAIL);

  await adminPage.getByRole('button', { name: 'Resend activation link' }).click();
  await expect(adminPage.getByText(`New link sent to ${EMAIL}`)).toBeVisible();
  const newLink = await waitForMailLink(server, EMAIL);

  await familyPage.goto(`${server.url}${oldLink.pathname}${oldLink.search}`);
  await expect(familyPage.getByText('This link no longer works')).toBeVisible();

  await openMailLink(familyPage, server, newLink);
  await familyPage.locator('[autocomplete=new-password]').fill(randomUUID());
  await familyPage.getByRole('checkbox').click();
  await familyPage.getByRole('button', { name: 'Activate my account' }).click();
  await expect(familyPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('acceptance 10: a suspended family is returned to sign-in', async ({ launchApp, server }) => {
  const { admin, family } = await createClubFixture(server);
  const [adminPage, familyPage] = await Promise.all([launchApp(admin), launchApp(family)]);
  await adminPage.getByRole('tab', { name: 'Admin' }).click();
  await adminPage.getByRole('button', { name: 'Claire Martin' }).click();

  await adminPage.getByRole('button', { name: 'Suspend account' }).click();
  await adminPage.getByRole('alertdialog').getByRole('button', { name: 'Suspend' }).click();

  // The server closes the family's socket, which triggers the app's next request.
  await expect(familyPage.getByText('Account suspended')).toBeVisible();
  await expect(familyPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
