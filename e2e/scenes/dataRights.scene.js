import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { answerDialog, pressButton, scrollToHeading } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function openProfile(launchApp, t) {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  return page;
}

scene('export and data notice', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query('DELETE FROM medical_readers WHERE NOT is_uploader');
  const page = await openProfile(launchApp, t);
  await pressButton(page, t('dataExport:title'));
  await expect(page.getByText(t('dataExport:format'))).toBeVisible();
  await captureScreen(page, 'data-export');
  await page.getByRole('checkbox').click();
  await scrollToText(page, t('dataExport:sections.medical.detail'));
  await captureScreen(page, 'data-export-contents');
  await pressButton(page, t('common:back'));

  await scrollToHeading(page, /Léa’s data|Données de Léa/);
  await captureScreen(page, 'data-profile');
  await pressButton(page, t('dataNotice:title'));
  await captureScreen(page, 'data-notice');
});

scene('deletion request', async ({ launchApp, captureScreen, server, t }) => {
  const page = await openProfile(launchApp, t);

  async function changeData(statement) {
    await server.database.owner.query(statement);
    const [accounts] = await server.database.owner.query(
      "SELECT id FROM accounts WHERE display_name = 'Claire Martin'",
    );
    server.realtime.emitToAccounts([accounts[0].id], 'account.changed', {});
  }

  await pressButton(page, t('erasure:account.request'));
  await captureScreen(page, 'data-request-account');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('erasure:player.request'));
  await captureScreen(page, 'data-request-player');
  await pressButton(page, t('erasure:request.send'));
  await captureScreen(page, 'data-request-dialog');
  await answerDialog(page, t('common:send'));
  await expect(page.getByText(t('erasure:request.pending'))).toBeVisible();
  await captureScreen(page, 'data-request-pending');

  await changeData(
    "UPDATE deletion_requests SET requester_id = (SELECT id FROM accounts WHERE display_name = 'Thomas Martin')",
  );
  await expect(page.getByText(t('erasure:request.otherGuardian'))).toBeVisible();
  await captureScreen(page, 'data-request-other-guardian');
  await changeData("DELETE FROM players WHERE first_name = 'Léa'");
  await expect(page.getByText(t('common:query.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'data-request-erased');
});

scene('erasure', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(
    "UPDATE deletion_requests SET created_at = now() - interval '35 days' WHERE player_id IS NOT NULL",
  );
  const page = await launchApp(TEST_LOGINS.admin);
  await page.getByRole('tab', { name: t('tabs:admin') }).click();
  await expect(page.getByText(t('erasure:requests.count', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'data-admin');
  await pressButton(page, t('erasure:requests.count', { count: 2 }));
  await captureScreen(page, 'data-admin-requests');

  await pressButton(page, t('erasure:requests.erase'));
  await expect(page.getByText(t('erasure:keptTitle'))).toBeVisible();
  await captureScreen(page, 'data-erase-player');
  await page.getByRole('textbox').fill('Tiago');
  await pressButton(page, t('erasure:form.submit'));
  await scrollToText(page, t('erasure:form.mismatch'));
  await captureScreen(page, 'data-erase-player-mismatch');
  await page.getByRole('textbox').fill('Tiago Da Silva');
  await pressButton(page, t('erasure:form.submit'));

  await pressButton(page, t('erasure:requests.count', { count: 1 }));
  await pressButton(page, t('erasure:decline.action'));
  await captureScreen(page, 'data-admin-decline-dialog');
  await answerDialog(page, t('erasure:decline.action'));
  await expect(page.getByText(t('erasure:requests.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'data-admin-requests-empty');
  await pressButton(page, t('common:back'));

  await page.getByRole('searchbox').fill('Karim');
  await pressButton(page, 'Karim Haddad');
  await scrollToText(page, t('erasure:account.erase'));
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'data-admin-account');
  await pressButton(page, t('erasure:account.erase'));
  await captureScreen(page, 'data-erase-account');
});

scene('audit log', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await page.getByRole('tab', { name: t('tabs:admin') }).click();
  await pressButton(page, t('audit:title'));
  await expect(page.getByText('Tiago Da Silva').last()).toBeVisible();
  await captureScreen(page, 'data-audit');
  await page.getByRole('tab', { name: t('audit:segments.access') }).click();
  await captureScreen(page, 'data-audit-access');

  await server.database.owner.query('DELETE FROM audit_entries');
  await page.getByRole('tab', { name: t('audit:segments.data') }).click();
  await expect(page.getByText(t('audit:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'data-audit-empty');
  await goOffline(page);
  await page.getByRole('searchbox').fill('Martin');
  await expect(page.getByText(t('common:query.offlineTitle'))).toBeVisible();
  await captureScreen(page, 'data-audit-offline');
});
