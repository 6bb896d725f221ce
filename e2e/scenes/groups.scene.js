import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createActiveAccount, createOrganisation } from '@tamis/dev/testing/clubFixtures.js';
import { answerDialog, pressButton, scrollToHeading } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { scene } from '../support/scenes.js';

scene('forming a group', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await pressButton(page, t('players:filter.title'));
  await scrollToHeading(page, t('groups:sectionTitle'));
  await captureScreen(page, 'players-filter-groups');
  await page.getByRole('radio', { name: t('players:filter.anyGroup') }).click();
  await captureScreen(page, 'players-with-groups');
  await pressButton(page, t('players:filter.anyGroup'));

  await page.getByRole('searchbox').fill('eloise');
  await pressButton(page, 'Éloïse Świątek');
  await pressButton(page, t('groups:create.title'));
  await captureScreen(page, 'group-new');
  await pressButton(page, t('groups:create.submit'));

  await pressButton(page, t('groups:addMember.title'));
  await pressButton(page, t('groups:addMember.submit'));
  await captureScreen(page, 'group-new-member-invalid');
  await pressButton(page, t('groups:fields.person'));
  await captureScreen(page, 'group-candidates');
  await page.getByRole('radio', { name: 'Vincent Aubert' }).click();
  await page.getByRole('radio', { name: t('groups:suggestedRoles.osteopath') }).click();
  await captureScreen(page, 'group-new-member');
  await pressButton(page, t('groups:addMember.submit'));
  await expect(page.getByRole('heading', { name: t('groups:members') })).toBeVisible();
  await captureScreen(page, 'group');

  await pressButton(page, t('groups:rename'));
  await captureScreen(page, 'group-rename');
  await pressButton(page, t('common:back'));
  await pressButton(page, 'Vincent Aubert');
  await captureScreen(page, 'group-member');
  await pressButton(page, t('groups:remove.action'));
  await captureScreen(page, 'group-member-removal');
  await answerDialog(page, t('groups:remove.confirm'));
  await pressButton(page, t('groups:delete.action'));
  await captureScreen(page, 'group-deletion');
});

scene("a child's groups", async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  await pressButton(page, 'Équipe Léa');
  await captureScreen(page, 'group-family');

  await server.database.owner.query('UPDATE sharing_groups SET archived_at = now()');
  await page.goto('/');
  await page.getByRole('tab', { name: t('tabs:profile') }).click();
  await pressButton(page, t('groups:archived'));
  await captureScreen(page, 'group-archived');
});

scene("specialist's home", async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.specialist);
  await expect(page.getByText(t('groups:home.players'))).toBeVisible();
  await captureScreen(page, 'specialist-home');

  await server.database.owner.query("DELETE FROM sharing_groups WHERE name = 'Équipe Fatou'");
  await pressButton(page, 'Équipe Fatou');
  await expect(page.getByText(t('errors:NOT_FOUND'))).toBeVisible();
  await captureScreen(page, 'group-removed');

  const newSpecialist = await createActiveAccount(server, await createOrganisation(server), {
    role: 'specialist',
  });
  const newSpecialistPage = await launchApp(newSpecialist);
  await expect(newSpecialistPage.getByText(t('players:empty.title'))).toBeVisible();
  await captureScreen(newSpecialistPage, 'specialist-home-empty');
});
