import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import {
  answerDialog,
  pickDateTime,
  pressButton,
  pressExactButton,
  scrollToHeading,
  selectTab,
} from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { goOffline, goOnline } from '../support/network.js';
import { checkPlayers } from '../support/planning.js';
import { scene } from '../support/scenes.js';

function selectRadio(page, name) {
  return page.getByRole('radio', { name }).first().click();
}

scene('tournaments, family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await captureScreen(page, 'tournaments-tile');
  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'tournaments-call-up-note');
  await pressButton(page, t('callUps:decline'));
  await captureScreen(page, 'tournaments-call-up-declined');
  await pressButton(page, t('common:back'));
  await switchPlayer(page, 'Léa Martin');
  await scrollToHeading(page, t('schedule:weeks.nextWeek'));
  await captureScreen(page, 'tournaments-schedule');

  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'tournaments-call-ups');
  await scrollToHeading(page, t('callUps:sections.answered'));
  await captureScreen(page, 'tournaments-call-ups-answered');
  await scrollToHeading(page, t('callUps:sections.closed'));
  await captureScreen(page, 'tournaments-call-ups-earlier');
  await pressButton(page, 'Challenge de double');
  await captureScreen(page, 'tournament-expired');
  await pressButton(page, t('common:back'));

  await selectTab(page, t('tournaments:segments.programme'));
  await captureScreen(page, 'tournaments-programme');
  await pressButton(page, 'Open des Tilleuls');
  await captureScreen(page, 'tournament-results');
  await pressButton(page, t('results:add'));
  await pressButton(page, t('common:form.clearField', { label: t('results:form.event') }));
  await page.getByText(t('tournaments:picker.open')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournament-result-form');
});

scene('tournaments, catalogue and failures', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(`
    DELETE FROM call_ups;
    UPDATE tournaments SET archived_at = now(), is_cancelled = true WHERE name = 'Plateau vert';
  `);
  const page = await launchApp(TEST_LOGINS.family);
  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'tournaments-call-ups-empty');
  await selectTab(page, t('tournaments:segments.programme'));
  await captureScreen(page, 'tournaments-programme-cancelled');
  await pressButton(page, 'Plateau vert');
  await captureScreen(page, 'tournament-cancelled');
  await pressButton(page, t('common:back'));

  const isCatalogueUrl = (url) => url.pathname === '/tournaments';
  await page.route(isCatalogueUrl, (route) => route.abort());
  await selectTab(page, t('tournaments:segments.catalogue'));
  await captureScreen(page, 'tournaments-catalogue-loading');
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'tournaments-catalogue-error');
  await page.unroute(isCatalogueUrl);
  await pressButton(page, t('common:retry'));
  await captureScreen(page, 'tournaments-catalogue');

  await goOffline(page);
  await pressButton(page, 'Circuit départemental');
  await captureScreen(page, 'tournament-offline');
  await goOnline(page);
  await pressButton(page, t('common:back'));

  await pressButton(page, t('tournaments:filters.title'));
  await selectRadio(page, 'U10');
  await selectRadio(page, t('tournaments:levels.international'));
  await pickDateTime(page, new RegExp(`^${t('tournaments:filters.from')}$`), '2025-09-01');
  await captureScreen(page, 'tournaments-filters');
  await pressButton(page, t('tournaments:filters.apply'));
  await captureScreen(page, 'tournaments-filters-no-match');

  await pressButton(page, t('tournaments:filters.title'));
  await pickDateTime(page, new RegExp(`^${t('tournaments:filters.to')}$`), '2025-10-01');
  await pickDateTime(page, new RegExp(`^${t('tournaments:filters.from')}$`), '2025-11-01');
  await captureScreen(page, 'tournaments-filters-invalid');
});

scene('tournaments, section head', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await captureScreen(page, 'tournaments-today');
  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'tournaments-overview');
  await pressButton(page, 'Coupe des écoles');
  await captureScreen(page, 'tournament-call-ups');
  await scrollToHeading(page, t('callUps:groups.unanswered'));
  await captureScreen(page, 'tournament-answers');
  await pressButton(page, t('callUps:edit.action_other'));
  await captureScreen(page, 'tournament-call-ups-edit');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('callUps:withdraw.action_other'));
  await captureScreen(page, 'tournament-call-ups-withdraw');
  await answerDialog(page, t('common:cancel'));

  await pressButton(page, t('callUps:issue.action'));
  await pressExactButton(page, t('tournaments:fields.players'));
  await checkPlayers(page, ['Adam Diallo', 'Alice Lambert', 'Amelia Carter']);
  await captureScreen(page, 'tournament-call-up-form-skipped');
});

scene('tournaments, committee', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.committeeHead);
  await pressButton(page, t('tournaments:title'));
  await pressButton(page, 'Championnat régional U12');
  await scrollToHeading(page, t('callUps:groups.unanswered'));
  await captureScreen(page, 'tournament-answers-committee');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('callUps:issue.action'));
  await pressButton(page, t('callUps:issue.submit_one'));
  await captureScreen(page, 'tournament-call-up-form-invalid');
  await pressExactButton(page, t('tournaments:tournament'));
  await captureScreen(page, 'tournament-picker');
  await selectRadio(page, 'Circuit départemental');
  await pressExactButton(page, t('tournaments:fields.players'));
  await checkPlayers(page, ['Clément Blanc', 'Léa Martin']);
  await captureScreen(page, 'tournament-call-up-form');
});

scene('tournaments, coach', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await selectTab(page, t('tabs:players'));
  await page.getByRole('searchbox').fill('lea');
  await pressButton(page, 'Léa Martin');
  await captureScreen(page, 'tournaments-shortcut');
  await pressButton(page, t('tournaments:title'));
  await captureScreen(page, 'tournaments-call-ups-staff');
  await selectTab(page, t('tournaments:segments.catalogue'));
  await pressButton(page, 'Plateau vert');
  await captureScreen(page, 'tournament-unplanned');
  await pressButton(page, t('programme:add.submit'));
  await captureScreen(page, 'tournament-entry-form');
  await pressButton(page, t('programme:add.submit'));
  await captureScreen(page, 'tournament-entry-overlap');

  await page.goto('/');
  await pressButton(page, t('tournaments:title'));
  await selectTab(page, t('tournaments:segments.catalogue'));
  await pressButton(page, 'Circuit départemental');
  await captureScreen(page, 'tournament-call-ups-empty');
  await selectTab(page, t('tournaments:segments.programme'));
  await captureScreen(page, 'tournament-entries');
  await pressButton(page, 'Éloïse');
  await captureScreen(page, 'tournament-entry-sheet');

  await page.goto('/');
  await selectTab(page, t('tabs:players'));
  await pressButton(page, 'Adam Diallo');
  await pressButton(page, t('tournaments:title'));
  await selectTab(page, t('tournaments:segments.programme'));
  await captureScreen(page, 'tournaments-programme-empty');
});

scene('tournaments, admin', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await selectTab(page, t('tabs:admin'));
  await selectTab(page, t('admin:segments.catalogue'));
  await captureScreen(page, 'tournaments-admin');
  await pressButton(page, t('tournaments:create.title'));
  await captureScreen(page, 'tournament-form');
  await pressButton(page, t('common:back'));

  await pressButton(page, 'Plateau vert');
  await pressButton(page, t('tournaments:actions'));
  await captureScreen(page, 'tournament-actions');
  await pressButton(page, t('tournaments:edit.title'));
  await selectRadio(page, t('tournaments:fields.other'));
  await page.getByLabel(t('tournaments:fields.otherLabels.categories')).fill('9-10 ans');
  await captureScreen(page, 'tournament-edit');
  await pressButton(page, t('common:save'));

  await server.database.owner.query(
    "UPDATE tournaments SET archived_at = now() WHERE name <> 'Plateau vert'",
  );
  await pressButton(page, t('tournaments:actions'));
  await pressButton(page, t('tournaments:delete.action'));
  await captureScreen(page, 'tournament-delete');
  await answerDialog(page, t('common:delete'));
  await captureScreen(page, 'tournaments-catalogue-empty');
});
