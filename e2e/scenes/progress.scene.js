import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { answerDialog, openPlayer, pressButton, scrollToHeading } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

async function launchOnProgress(launchApp, login, t) {
  const page = await launchApp(login);
  await page.getByRole('tab', { name: t('tabs:progress') }).click();
  return page;
}

async function pickOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

scene('progress, family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnProgress(launchApp, TEST_LOGINS.family, t);
  await captureScreen(page, 'progress-colour-levels');
  await switchPlayer(page, 'Léa Martin');
  await captureScreen(page, 'progress');
  await page.getByTestId('chart-plot').click();
  await captureScreen(page, 'progress-chart-touch');
  const { width } = await page.getByTestId('chart-plot').boundingBox();
  await page.getByTestId('chart-plot').click({ position: { x: width - 10, y: 10 } });
  await captureScreen(page, 'progress-chart-touch-highest');
  await scrollToHeading(page, t('results:latest'));
  await captureScreen(page, 'progress-latest-results');

  await pressButton(page, t('statistics:title'));
  await captureScreen(page, 'statistics');
  await scrollToHeading(page, t('statistics:against.title'));
  await captureScreen(page, 'statistics-records');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'statistics-season');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('results:seeAll'));
  await captureScreen(page, 'results');
  await pressButton(page, 'Coupe du comité');
  await captureScreen(page, 'result-sheet-read-only');
  await pressButton(page, t('common:close'));
  await pressButton(page, 'Open des Tilleuls');
  await captureScreen(page, 'result-sheet');
  await pressButton(page, t('common:delete'));
  await captureScreen(page, 'result-delete');
  await answerDialog(page, t('common:cancel'));
  await pressButton(page, t('common:edit'));
  await captureScreen(page, 'result-edit');
});

scene('progress, result form', async ({ launchApp, captureScreen, t }) => {
  const page = await launchOnProgress(launchApp, TEST_LOGINS.twinsFamily, t);
  await captureScreen(page, 'progress-chart-1-entry');
  await switchPlayer(page, 'Zoé Petit');
  await captureScreen(page, 'progress-chart-0-entries');

  await pressButton(page, t('results:add'));
  await captureScreen(page, 'result-form');
  const scoreField = page.getByRole('textbox', { name: t('results:form.score') });
  await scoreField.fill('6-4 6');
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'result-form-unreadable');
  await scoreField.fill('7/2 6/1');
  await captureScreen(page, 'result-form-unusual');
  await scoreField.fill('6-4 2-3 ab.');
  await captureScreen(page, 'result-form-retirement');
  await scoreField.fill('46 76(5) 108');

  await pressButton(page, t('results:form.opponentRanking'));
  await pickOption(page, '30/4');
  await page.getByRole('button', { name: t('results:form.round'), exact: true }).click();
  await captureScreen(page, 'result-form-rounds');
  await pickOption(page, /^Final/);
  await goOffline(page);
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'result-form-failed');
  await goOnline(page);
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('results:added'))).toBeVisible();
  await captureScreen(page, 'result-added');
});

scene('progress, staff', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(`
    DELETE FROM ranking_entries WHERE player_id = (SELECT id FROM players WHERE first_name = 'Fatou');
    INSERT INTO ranking_entries (player_id, org_id, author_id, date, ranking)
    SELECT id, players.org_id, club_coach_id, current_date - make_interval(months => 100 - month_number),
      (enum_range('NC'::ranking, NULL))[1 + month_number / 6 + (month_number % 17 < 4)::int]
    FROM players JOIN player_profiles ON player_id = id, generate_series(1, 100) AS month_number
    WHERE first_name = 'Fatou';
  `);
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await captureScreen(page, 'ranking-badges');
  await openPlayer(page, 'Fatou Traoré');
  await captureScreen(page, 'ranking-badge');
  await pressButton(page, t('tabs:progress'));
  await captureScreen(page, 'progress-chart-100-entries');

  await pressButton(page, t('rankings:history.link'));
  await captureScreen(page, 'ranking-history');
  await pressButton(page, t('rankings:history.actions', { date: '' }));
  await captureScreen(page, 'ranking-actions');
  await pressButton(page, t('rankings:edit'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'ranking-edit');
  await pressButton(page, t('rankings:title'));
  await captureScreen(page, 'ranking-picker');
  await pressButton(page, t('rankings:showNationalNumbers'));
  await page.getByRole('radio', { name: 'N80' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ranking-picker-national');
  await pressButton(page, t('common:close'));
  await pressButton(page, t('common:back'));

  await pressButton(page, t('rankings:add'));
  await pressButton(page, t('rankings:title'));
  await pickOption(page, '3/6');
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'ranking-form-date-taken');
});

scene('progress, new player and specialist', async ({ launchApp, captureScreen, t }) => {
  const coachPage = await launchApp(TEST_LOGINS.coach);
  await openPlayer(coachPage, 'Emma Bernard');
  await pressButton(coachPage, t('tabs:progress'));
  await captureScreen(coachPage, 'progress-staff-empty');
  await pressButton(coachPage, t('common:back'));
  await pressButton(coachPage, t('common:back'));
  await openPlayer(coachPage, 'Éloïse');
  await pressButton(coachPage, t('tabs:progress'));
  await scrollToHeading(coachPage, t('results:latest'));
  await captureScreen(coachPage, 'progress-long-names');

  const specialistPage = await launchApp(TEST_LOGINS.specialist);
  await openPlayer(specialistPage, 'Léa Martin');
  await pressButton(specialistPage, t('tabs:progress'));
  await captureScreen(specialistPage, 'progress-specialist');
});

scene('progress, connection', async ({ launchApp, captureScreen, t }) => {
  const progressUrl = /\/(rankings|results)/;
  const page = await launchApp(TEST_LOGINS.family);
  const heldRoutes = [];
  await page.route(progressUrl, (route) => heldRoutes.push(route));
  await page.getByRole('tab', { name: t('tabs:progress') }).click();
  await captureScreen(page, 'progress-loading');

  await page.route(progressUrl, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'progress-error');

  await page.unroute(progressUrl);
  await pressButton(page, t('common:retry'));
  await expect(page.getByText('Plateau orange').first()).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'progress-offline');
  await switchPlayer(page, 'Léa Martin');
  await captureScreen(page, 'progress-offline-uncached');
});
