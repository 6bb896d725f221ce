import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { answerDialog, pickDateTime, pressButton, selectTab } from '../support/actions.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';

// A segment has the same role as a tab of the tab bar, and comes before it.

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

scene('admin account list', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await selectTab(page, t('tabs:admin'));
  await expect(page.getByRole('button', { name: 'Aurélie Bernard' })).toBeVisible();
  await captureScreen(page, 'admin-accounts');

  await pressButton(page, t('accounts:filters.title'));
  await page.getByRole('radio', { name: t('accounts:statuses.not_invited') }).click();
  await captureScreen(page, 'admin-accounts-filter-sheet');
  await pressButton(page, t('accounts:filters.apply'));
  await captureScreen(page, 'admin-accounts-filtered');
  await page.getByRole('searchbox').fill('Zidane');
  await expect(page.getByText(t('common:search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'admin-accounts-no-match');

  await pressButton(page, t('accounts:add'));
  await captureScreen(page, 'admin-new-account');
  await fillField(page, t('accounts:fields.displayName'), 'Claire Martin');
  await fillField(page, t('accounts:fields.email'), TEST_LOGINS.family.email);
  await pressButton(page, t('accounts:children.title'));
  await page.getByRole('checkbox', { name: 'Adam Diallo' }).click();
  await pressButton(page, t('common:done'));
  await pressButton(page, t('accounts:create.submit'));
  await expect(page.getByText(t('errors:EMAIL_TAKEN'))).toBeVisible();
  await captureScreen(page, 'admin-new-account-email-taken');
});

scene('admin handover', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await selectTab(page, t('tabs:admin'));
  await page.getByRole('searchbox').fill('Roche');
  await pressButton(page, 'Julien Roche');
  await expect(page.getByText(t('handover:action'))).toBeVisible();
  await captureScreen(page, 'admin-coach');
  await pressButton(page, t('handover:action'));
  await pressButton(page, t('handover:coach'));
  await page.getByRole('radio', { name: 'Karim Haddad' }).click();
  await captureScreen(page, 'admin-handover');
});

scene('admin account statuses', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(
    "UPDATE accounts SET invited_at = now() - interval '20 days' WHERE display_name = 'Delphine Mercier'",
  );
  const page = await launchApp(TEST_LOGINS.admin);
  await selectTab(page, t('tabs:admin'));

  async function openAccount(name) {
    await page.getByRole('searchbox').fill(name);
    await expect(page.getByRole('button', { name: 'Aurélie Bernard' })).toBeHidden();
    await pressButton(page, name);
  }

  await openAccount('Moussa Diallo');
  await captureScreen(page, 'admin-account-invited');
  await pressButton(page, t('accounts:fields.email'));
  await captureScreen(page, 'admin-correct-email-invited');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));

  await openAccount('Delphine Mercier');
  await captureScreen(page, 'admin-account-link-expired');
  await pressButton(page, t('accounts:edit.title'));
  await captureScreen(page, 'admin-edit-account');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));

  await openAccount('Paul Fabre');
  await captureScreen(page, 'admin-account-suspended');
  await pressButton(page, t('common:back'));

  await openAccount('Marie-Charlotte');
  await captureScreen(page, 'admin-account-active');
  await pressButton(page, t('accounts:suspend.action'));
  await captureScreen(page, 'admin-account-suspend-dialog');
  await answerDialog(page, t('common:cancel'));
  await pressButton(page, t('accounts:fields.email'));
  await fillField(page, t('accounts:fields.email'), 'mc.swiatek@example.org');
  await captureScreen(page, 'admin-correct-email-active');
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('accounts:emailUnconfirmed'))).toBeVisible();
  await captureScreen(page, 'admin-account-email-unconfirmed');
  await pressButton(page, t('common:back'));

  await openAccount('Marc Girard');
  await captureScreen(page, 'admin-account-own');
  await pressButton(page, t('accounts:edit.title'));
  await page.getByRole('radio', { name: t('common:roles.coach') }).click();
  await pressButton(page, t('common:save'));
  await answerDialog(page, t('accounts:demotion.confirm'));
  await expect(page.getByText(t('errors:LAST_ADMIN'))).toBeVisible();
  await captureScreen(page, 'admin-edit-account-last-admin');
});

scene('admin players', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await selectTab(page, t('tabs:admin'));
  await selectTab(page, t('admin:segments.players'));
  await pressButton(page, t('playerAdmin:add'));
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'admin-new-player-invalid');
  await fillField(page, t('playerAdmin:fields.firstName'), 'Agathe');
  await fillField(page, t('playerAdmin:fields.lastName'), 'Bernard');
  await pickDateTime(page, t('playerAdmin:fields.birthDate'), '2016-03-01');
  await pressButton(page, t('playerAdmin:create.submitAndContinue'));
  await expect(page.getByText(t('playerAdmin:create.addedCount', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'admin-new-player-next');
  await fillField(page, t('playerAdmin:fields.firstName'), 'Agathe');
  await fillField(page, t('playerAdmin:fields.lastName'), 'BERNARD');
  await pickDateTime(page, t('playerAdmin:fields.birthDate'), '2016-03-01');
  await captureScreen(page, 'admin-new-player-duplicate');
  await pressButton(page, t('common:back'));
  await answerDialog(page, t('common:form.discard'));
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'admin-players');

  await pressButton(page, 'Agathe Bernard');
  await captureScreen(page, 'admin-player-no-family');
  await pressButton(page, t('accounts:guardians.link'));
  await captureScreen(page, 'admin-player-link-sheet');
  await page.getByRole('radio', { name: 'Aurélie Bernard' }).click();
  await captureScreen(page, 'admin-player-link-dialog');
  await answerDialog(page, t('accounts:link.confirm'));
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'admin-player');
  await pressButton(page, t('common:back'));

  await pressButton(page, 'Adam Diallo');
  await pressButton(page, t('playerAdmin:edit.title'));
  await captureScreen(page, 'admin-edit-player');
});

scene('admin of an empty club', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.emptyClubAdmin);
  await selectTab(page, t('tabs:admin'));
  await expect(page.getByText(t('setup:title'))).toBeVisible();
  await captureScreen(page, 'admin-empty-club');
  await selectTab(page, t('admin:segments.players'));
  await expect(page.getByText(t('playerAdmin:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'admin-players-empty');
  await selectTab(page, t('admin:segments.sessions'));
  await expect(page.getByText(t('series:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'admin-sessions-empty');
});

scene('admin of a league', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.leagueAdmin);
  await selectTab(page, t('tabs:admin'));
  await selectTab(page, t('admin:segments.players'));
  await expect(page.getByText(t('playerAdmin:list.sharedOnlyTitle'))).toBeVisible();
  await captureScreen(page, 'admin-league');
});

scene('admin without the server', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  const pendingRoutes = [];
  await page.route(`${server.url}/accounts`, (route) => pendingRoutes.push(route));
  await selectTab(page, t('tabs:admin'));
  await captureScreen(page, 'admin-loading');

  await page.route(`${server.url}/accounts`, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'admin-error');

  await goOffline(page);
  await page.getByRole('searchbox').fill('Martin');
  await expect(page.getByText(t('common:query.offlineTitle'))).toBeVisible();
  await captureScreen(page, 'admin-offline');
});
