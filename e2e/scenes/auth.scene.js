import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { submitSignInForm } from '../support/actions.js';
import { openMailLink, waitForMailLink } from '../support/mail.js';
import { scene } from '../support/scenes.js';

scene('sign-in', async ({ launchApp, captureScreen, server, t }) => {
  const { coach } = await createClubFixture(server);
  const committee = await createOrganisation(server, { name: 'Comité du Rhône', type: 'committee' });
  await createActiveAccount(server, committee, { role: 'coach', email: coach.email });
  const page = await launchApp();
  await expect(page.getByText(t('auth:signIn.invitationNote'))).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitSignInForm(page, { ...TEST_LOGINS.family, password: 'a wrong password' });
  await expect(page.getByText(t('errors:INVALID_CREDENTIALS'))).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await submitSignInForm(page, coach);
  await expect(page.getByText(t('auth:organisation.title'))).toBeVisible();
  await captureScreen(page, 'sign-in-organisations');
});

scene('suspended account', async ({ launchApp, captureScreen, server, t }) => {
  const { admin, coach } = await createClubFixture(server);
  const page = await launchApp(coach);
  await getData(admin.client.post(`/accounts/${coach.id}/suspend`));
  await page.reload();
  await submitSignInForm(page, coach);
  await expect(page.getByText(t('auth:signIn.suspendedNote'))).toBeVisible();
  await captureScreen(page, 'sign-in-suspended');
});

scene('password reset', async ({ launchApp, captureScreen, server, t }) => {
  const { email } = TEST_LOGINS.family;
  const page = await launchApp();
  await page.getByLabel(t('auth:email')).fill(email);
  await page.getByRole('button', { name: t('auth:signIn.forgotPassword') }).click();
  await captureScreen(page, 'password-forgotten');

  await page.getByRole('button', { name: t('auth:forgotPassword.submit') }).click();
  await expect(page.getByText(t('auth:forgotPassword.sentTitle'))).toBeVisible();
  await captureScreen(page, 'password-link-sent');

  await openMailLink(page, server, await waitForMailLink(server, email));
  await expect(page.getByText(t('auth:otherDevicesNote'))).toBeVisible();
  await captureScreen(page, 'password-reset');
});

scene('activation', async ({ launchApp, captureScreen, server, t }) => {
  const { admin } = await createClubFixture(server);
  const email = 'sarah.lambert@example.org';
  await getData(
    admin.client.post('/accounts', { email, display_name: 'Sarah Lambert', role: 'family', locale: 'fr' }),
  );
  const page = await launchApp();
  await openMailLink(page, server, await waitForMailLink(server, email));
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureScreen(page, 'activation');

  await page.getByRole('button', { name: t('auth:activation.submit') }).click();
  await captureScreen(page, 'activation-invalid');

  await page.getByText(t('dataNotice:summary')).click();
  await captureScreen(page, 'activation-data-notice');

  await page.goto('/activate?token=expired');
  await expect(page.getByText(t('auth:link.expiredTitle'))).toBeVisible();
  await captureScreen(page, 'activation-expired');
});

scene('own account', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.parentCoach);
  await page.getByRole('button', { name: t('me:title') }).click();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: t('auth:signOut.action') }).click();
  await captureScreen(page, 'account-sign-out');

  await page.getByRole('button', { name: t('common:cancel'), exact: true }).click();
  await page.getByRole('button', { name: t('me:changePassword.title') }).click();
  await captureScreen(page, 'account-password');
});

scene('corrected address', async ({ launchApp, captureScreen, server, t }) => {
  const { admin, family } = await createClubFixture(server);
  const email = 'claire@example.org';
  await getData(admin.client.patch(`/accounts/${family.id}`, { email }));
  const page = await launchApp({ ...family, email });
  await page.getByRole('button', { name: t('me:confirmEmail.bannerAction') }).click();
  await captureScreen(page, 'account-confirm-email');
});
