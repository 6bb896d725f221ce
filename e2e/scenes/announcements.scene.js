import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { answerDialog, pressButton } from '../support/actions.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';
import { launchDuringClass } from '../support/today.js';

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

scene('announcements, family', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await pressButton(page, 'Fête de l’école de tennis');
  await captureScreen(page, 'announcement');
  await pressButton(page, t('common:back'));
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'announcements-inbox');
  await page.getByRole('button', { name: t('announcements:title'), exact: true }).click();
  await captureScreen(page, 'announcements-received');

  await server.database.owner.query('DELETE FROM announcements');
  await pressButton(page, 'Corde à sauter');
  await captureScreen(page, 'announcement-removed');
});

scene('announcements, author', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await page.getByRole('button', { name: t('announcements:title'), exact: true }).click();
  await captureScreen(page, 'announcements-sent');
  await pressButton(page, 'Fête de l’école de tennis');
  await captureScreen(page, 'announcement-author');
  await page.getByRole('tab').last().click();
  await page
    .getByRole('heading')
    .last()
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'announcement-receipts');
  await pressButton(page, t('announcements:actions'));
  await captureScreen(page, 'announcement-actions');
  await pressButton(page, t('announcements:edit.action'));
  await captureScreen(page, 'announcement-edit');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));

  await pressButton(page, t('announcements:form.title'));
  await pressButton(page, t('common:send'));
  await captureScreen(page, 'announcement-form-invalid');
  await page.getByRole('textbox', { name: t('announcements:form.subject') }).fill('Tournoi interne');
  await page
    .getByRole('textbox', { name: t('announcements:form.body') })
    .fill('Les inscriptions sont ouvertes.');
  await selectOption(page, t('announcements:scopes.organisation'));
  await captureScreen(page, 'announcement-form');
  await selectOption(page, t('announcements:scopes.classes'));
  await pressButton(page, t('announcements:form.classes'));
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'announcement-form-classes');
  await pressButton(page, t('common:done'));
  await selectOption(page, t('announcements:scopes.sessions'));
  await pressButton(page, t('announcements:form.sessions'));
  await captureScreen(page, 'announcement-form-sessions');
  await pressButton(page, t('common:done'));

  await goOffline(page);
  await selectOption(page, t('announcements:scopes.staff'));
  await pressButton(page, t('common:send'));
  await captureScreen(page, 'announcement-form-offline');
});

scene('announcements, states', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.otherClubCoach);
  const heldRoutes = [];
  await page.route('**/announcements/sent?*', (route) => heldRoutes.push(route));
  await pressButton(page, t('announcements:title'));
  await captureScreen(page, 'announcements-loading');
  await page.route('**/announcements/sent?*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'announcements-error');
  await page.unroute('**/announcements/sent?*');
  await pressButton(page, t('common:retry'));
  await expect(page.getByText(t('announcements:empty.title'))).toBeVisible();
  await captureScreen(page, 'announcements-empty');
});

scene('announcements, rain', async ({ launchApp, captureScreen, t }) => {
  const page = await launchDuringClass(launchApp, TEST_LOGINS.coach);
  await captureScreen(page, 'rain-today');
  await pressButton(page, t('announcements:cancel.shortcut'));
  await captureScreen(page, 'rain-form');
  await pressButton(page, t('announcements:cancel.submit', { count: 0 }));
  await captureScreen(page, 'rain-form-invalid');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('announcements:cancel.shortcut'));
  await page.getByRole('checkbox', { name: 'U10' }).click();
  await page.getByRole('checkbox', { name: 'U12' }).click();
  await selectOption(page, t('announcements:cancel.templates.rain.label'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rain-form-filled');
  await pressButton(page, t('announcements:cancel.submit', { count: 2 }));
  await captureScreen(page, 'rain-confirmation');
  await answerDialog(page, t('announcements:cancel.confirm'));
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'rain-sent');

  const familyPage = await launchDuringClass(launchApp, TEST_LOGINS.family);
  await familyPage.getByText(t('announcements:more', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen(familyPage, 'rain-schedule');
  await pressButton(familyPage, new RegExp(`U10 Vert.*${t('common:session.cancelled')}`));
  await captureScreen(familyPage, 'rain-session');
  await pressButton(familyPage.getByRole('dialog'), t('announcements:cancel.templates.rain.body'));
  await captureScreen(familyPage, 'rain-announcement');
});
