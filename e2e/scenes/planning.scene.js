import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { pickDateTime, pressButton } from '../support/actions.js';
import { goOffline } from '../support/network.js';
import { checkPlayers, selectOption } from '../support/planning.js';
import { scene } from '../support/scenes.js';

async function openSessions(page, t) {
  await pressButton(page, t('sessions:manage'));
  await expect(page.getByRole('radio', { name: t('sessions:views.dates') })).toBeVisible();
}

async function chooseAction(page, name) {
  await pressButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function discardForm(page, t) {
  await pressButton(page, t('common:back'));
  await pressButton(page.getByRole('alertdialog'), t('common:form.discard'));
}

scene('session management', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await page.getByRole('tab', { name: t('tabs:admin') }).click();
  await page.getByRole('tab', { name: t('admin:segments.sessions'), exact: true }).click();
  await captureScreen(page, 'sessions-admin-segment');
  await pressButton(page, t('sessions:plan.title'));
  await captureScreen(page, 'sessions-plan-sheet');

  await chooseAction(page, t('sessions:plan.session'));
  await captureScreen(page, 'session-new');
  await pressButton(page, t('sessions:new.submit'));
  await captureScreen(page, 'session-new-invalid');
});

scene('sessions by date', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await page.getByRole('button', { name: t('sessions:manage') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sessions-entry-on-today');
  await openSessions(page, t);
  await captureScreen(page, 'sessions-classes');
  await page.getByRole('searchbox').fill('Padel');
  await expect(page.getByText(t('common:search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'sessions-classes-no-match');

  await page.getByRole('radio', { name: t('sessions:views.dates') }).click();
  await captureScreen(page, 'sessions-by-date');
  await pressButton(page, 'Physique U18');
  await captureScreen(page, 'session-actions-manager');
  await chooseAction(page, t('sessions:delete.action'));
  await captureScreen(page, 'session-delete-dialog');
  await pressButton(page, t('sessions:cancel.keep'));
  await pressButton(page, 'Physique U18');
  await chooseAction(page, t('sessions:actions.editOnlyThis'));
  await pickDateTime(page, t('common:form.startTime'), '18:30');
  await captureScreen(page, 'session-edit');
  await goOffline(page);
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'session-edit-offline');
});

scene('new class', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await openSessions(page, t);
  await pressButton(page, t('sessions:plan.title'));
  await chooseAction(page, t('sessions:plan.series'));
  await captureScreen(page, 'class-new');
  const weekday = page
    .getByRole('radiogroup', { name: t('series:fields.weekday') })
    .getByRole('radio')
    .first();
  expect((await weekday.boundingBox()).width).toBeGreaterThanOrEqual(44);

  await page.getByRole('textbox', { name: t('series:fields.title') }).fill('U10 Compétition');
  await page.getByRole('radio').nth(2).click();
  await pickDateTime(page, t('common:form.startTime'), '14:00');
  await page.getByRole('textbox', { name: t('sessions:fields.court'), exact: true }).fill('2');
  await selectOption(page, t('sessions:fields.coach'), 'Julien Roche');
  await pressButton(page, t('sessions:fields.players'));
  await page.getByRole('checkbox', { name: 'Adam' }).click();
  await captureScreen(page, 'class-new-player-sheet');
  await checkPlayers(page, ['Alice', 'Arthur', 'Camille']);
  await captureScreen(page, 'class-new-filled');

  await page.getByRole('checkbox').last().click();
  await page.getByText(t('series:holidays.hint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'class-new-holidays');
  await pressButton(page, t('series:holidays.add'));
  await captureScreen(page, 'class-new-holiday-sheet');
});

scene('class players', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await openSessions(page, t);
  await page.getByRole('searchbox').fill('U12 Comp');
  await pressButton(page, 'U12 Compétition');
  await captureScreen(page, 'class-players');
  await pressButton(page, t('series:roster.add'));
  await pressButton(page, t('playerPicker:remove', { name: 'Léa Martin' }));
  await captureScreen(page, 'class-edit-players');
  await discardForm(page, t);

  await pressButton(page, t('series:roster.playerActions', { name: 'Léa Martin' }));
  await captureScreen(page, 'class-player-actions');
  await chooseAction(page, t('series:transfer.title'));
  await pressButton(page, t('series:transfer.targetSeries'));
  await captureScreen(page, 'class-transfer-sheet');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'class-transfer');
});

scene('class sessions', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await openSessions(page, t);
  await page.getByRole('searchbox').fill('U12 Comp');
  await pressButton(page, 'U12 Compétition');
  await page.getByRole('tab', { name: t('series:detail.segments.upcoming') }).click();
  await captureScreen(page, 'class-upcoming');
  await page.getByRole('tab', { name: t('series:detail.segments.past') }).click();
  await captureScreen(page, 'class-past');
  await pressButton(page, '18:30');
  await chooseAction(page, t('sessions:actions.editOnlyThis'));
  await captureScreen(page, 'session-edit-past');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('series:edit.title'));
  await pickDateTime(page, t('common:form.startTime'), '18:00');
  await captureScreen(page, 'class-edit');
  await discardForm(page, t);
  await pressButton(page, t('series:detail.actions'));
  await captureScreen(page, 'class-actions');
  await chooseAction(page, t('series:end.title'));
  await captureScreen(page, 'class-end');

  await pressButton(page, t('series:end.title'));
  await page.getByRole('radio', { name: t('sessions:views.dates') }).click();
  await pickDateTime(page, t('sessions:byDate.fromToday'), getDateInDays(-7));
  await pressButton(page, 'U12 Compétition');
  await chooseAction(page, t('sessions:actions.openSeries'));
  await page.getByRole('tab', { name: t('series:detail.segments.upcoming') }).click();
  await captureScreen(page, 'class-ended');
});

scene('correcting a mistaken class', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  const series = await createSeries(club, { start_date: getDateInDays(-60) });
  const page = await launchApp(club.admin);
  await openSessions(page, t);
  await pressButton(page, series.title);
  await pressButton(page, t('series:detail.actions'));
  await chooseAction(page, t('series:start.action'));
  await pickDateTime(page, t('series:fields.startDate'), getDateInDays(-74));
  await captureScreen(page, 'class-start-earlier');
  await pickDateTime(page, t('series:fields.startDate'), getDateInDays(0));
  await captureScreen(page, 'class-start-later');
  await pressButton(page, t('common:save'));
  await page.getByRole('tab', { name: t('series:detail.segments.past') }).click();
  await expect(page.getByText(t('series:detail.noPastTitle'))).toBeVisible();

  await pressButton(page, t('series:detail.actions'));
  await chooseAction(page, t('series:delete.action'));
  await captureScreen(page, 'class-delete-dialog');
  await pressButton(page.getByRole('alertdialog'), t('common:delete'));
  await expect(page.getByText(t('series:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'class-deleted');
});

scene('correcting a class that has attendance', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await openSessions(page, t);
  await page.getByRole('searchbox').fill('U12 Comp');
  await pressButton(page, 'U12 Compétition');
  await pressButton(page, t('series:detail.actions'));
  await chooseAction(page, t('series:start.action'));
  await pickDateTime(page, t('series:fields.startDate'), getDateInDays(0));
  await pressButton(page, t('common:save'));
  await expect(page.getByText(t('errors:SERIES_STARTED_EARLIER'))).toBeVisible();
  await captureScreen(page, 'class-start-refused');
  await discardForm(page, t);

  await pressButton(page, t('series:detail.actions'));
  await chooseAction(page, t('series:delete.action'));
  await pressButton(page.getByRole('alertdialog'), t('common:delete'));
  await expect(page.getByText(t('errors:SERIES_HAS_HISTORY'))).toBeVisible();
  await captureScreen(page, 'class-delete-refused');
});

scene('classes that do not load', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  const seriesRoute = new Promise((resolve) => page.route('**/session-series?*', resolve, { times: 1 }));
  await openSessions(page, t);
  await captureScreen(page, 'sessions-classes-loading');
  await page.route('**/session-series?*', (route) => route.abort());
  await (await seriesRoute).abort();
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'sessions-classes-error');
  await goOffline(page);
  await page.getByRole('radio', { name: t('sessions:views.dates') }).click();
  await captureScreen(page, 'sessions-by-date-offline');
});

scene('planning from another time zone', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead, { timezoneId: 'America/Martinique' });
  await openSessions(page, t);
  await captureScreen(page, 'sessions-classes-other-zone');
  await pressButton(page, 'Julien Roche');
  await page.getByRole('tab', { name: t('series:detail.segments.upcoming') }).click();
  await captureScreen(page, 'class-other-zone');
});

scene('planning in an empty club', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.emptyClubAdmin);
  await openSessions(page, t);
  await captureScreen(page, 'sessions-classes-empty');
  await page.getByRole('radio', { name: t('sessions:views.dates') }).click();
  await captureScreen(page, 'sessions-by-date-empty');

  await pressButton(page, t('sessions:plan.title'));
  await chooseAction(page, t('sessions:plan.series'));
  await page
    .getByRole('textbox', { name: t('series:fields.title') })
    .fill('École de tennis du mercredi après-midi');
  await page.getByRole('radio').nth(2).click();
  await pickDateTime(page, t('common:form.startTime'), '14:00');
  await page.getByRole('textbox', { name: t('sessions:fields.court'), exact: true }).fill('1');
  await selectOption(page, t('sessions:fields.coach'), 'Isabelle Rey');
  const pendingRoutes = [];
  await page.route('**/session-series?*', (route) => pendingRoutes.push(route));
  await pressButton(page, t('series:new.submit'));
  await expect(page.getByText(t('series:new.done'))).toBeVisible();
  await captureScreen(page, 'sessions-classes-refetching');
  await page.route('**/session-series?*', (route) => route.continue());
  await Promise.all(pendingRoutes.map((route) => route.continue()));
  await expect(page.getByRole('button', { name: 'École de tennis' })).toBeVisible();
  await captureScreen(page, 'sessions-classes-created');
  await pressButton(page, 'École de tennis');
  await captureScreen(page, 'class-no-players');
});

scene('a coach’s own session', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await pressButton(page, t('today:week.next'));
  await pressButton(page, /^\d+:\d\d/);
  await captureScreen(page, 'session-actions-button');
  await pressButton(page, t('sessions:actions.label'));
  await captureScreen(page, 'session-actions-coach');
  await chooseAction(page, t('sessions:actions.reschedule'));
  await page.getByRole('textbox', { name: t('sessions:fields.court') }).fill('Court couvert');
  await captureScreen(page, 'session-edit-coach');
  await discardForm(page, t);
  await pressButton(page, t('sessions:actions.label'));
  await chooseAction(page, t('sessions:actions.openSeries'));
  await captureScreen(page, 'class-coach');
});
