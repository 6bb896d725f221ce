import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createApiClient, getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { pressButton, signIn } from '../support/actions.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';
import { launchDuringClass } from '../support/today.js';

/** Opens the roster of the hero card. Returns its API path, and a section head's client to change it. */
async function openCurrentRoster(page, server, t) {
  const request = page.waitForRequest(/\/sessions\/[\w-]+$/);
  await pressButton(page, t('today:hero.takeAttendance'));
  const { email, password } = TEST_LOGINS.sectionHead;
  const { token } = await getData(createApiClient(server.url).post('/auth/login', { email, password }));
  return { sessionPath: new URL((await request).url()).pathname, client: createApiClient(server.url, token) };
}

function markPlayer(page, t, name, status) {
  return page.getByRole('radio', { name: `${t(`attendance:shortStatuses.${status}`)}, ${name}` }).click();
}

function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

scene('today', async ({ launchApp, captureScreen, t }) => {
  const page = await launchDuringClass(launchApp, TEST_LOGINS.coach);
  await waitForText(page, t('today:hero.now'));
  await captureScreen(page, 'today');

  await pressButton(page, 'Mini-tennis');
  await markPlayer(page, t, 'Jules', 'absent');
  await pressButton(page, t('attendance:roster.markRestPresent'));
  await pressButton(page, t('attendance:roster.save'));
  await waitForText(page, t('attendance:roster.saved'));
  await captureScreen(page, 'roster-saved');

  await pressButton(page, t('common:back'));
  await page.getByRole('tab', { name: t('today:scopes.club') }).click();
  await page.getByText('U8 Orange').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-whole-club');

  const days = page.getByRole('radio');
  await days.first().dragTo(days.last(), { steps: 5 });
  await waitForText(page, t('common:session.cancelled'));
  await captureScreen(page, 'today-other-day');
});

scene('today, first load and empty', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp();
  const pendingRoutes = [];
  await page.route('**/sessions?*', (route) => pendingRoutes.push(route));
  await signIn(page, TEST_LOGINS.leagueAdmin);
  await captureScreen(page, 'today-loading');

  await page.route('**/sessions?*', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await waitForText(page, t('common:query.errorTitle'));
  await captureScreen(page, 'today-error');

  await page.unroute('**/sessions?*');
  await pressButton(page, t('common:retry'));
  await waitForText(page, t('today:empty.managerMessage'));
  await captureScreen(page, 'today-empty');
  await expect(page.getByRole('button', { name: t('today:empty.plan') })).toBeInViewport({ ratio: 1 });

  await goOffline(page);
  await pressButton(page, t('today:week.previous'));
  await expect(page.getByText(t('common:query.offlineMessage'))).toBeInViewport();
  await captureScreen(page, 'today-not-cached');
});

scene('today, day off', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.committeeHead);
  await waitForText(page, t('today:hero.open'));
  await captureScreen(page, 'today-day-off');
});

scene('roster', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchDuringClass(launchApp, TEST_LOGINS.coach);
  const { sessionPath, client } = await openCurrentRoster(page, server, t);
  await captureScreen(page, 'roster');

  await goOffline(page);
  await pressButton(page, 'Chloé Fabre');
  await captureScreen(page, 'roster-emergency-contact');
  await pressButton(page, t('common:close'));

  await markPlayer(page, t, 'Hugo', 'late');
  await markPlayer(page, t, 'Chloé', 'present');
  await markPlayer(page, t, 'Adam', 'absent');
  await captureScreen(page, 'roster-offline');

  await pressButton(page, t('common:back'));
  await captureScreen(page, 'roster-discard');
  await pressButton(page, t('common:form.keepEditing'));

  await pressButton(page, t('attendance:roster.save'));
  await page.getByRole('radiogroup', { name: 'Zoé Petit' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster-pending');
  await pressButton(page, t('common:back'));
  await captureScreen(page, 'today-offline');

  await getData(client.post(`${sessionPath}/cancel`));
  await pressButton(page, t('today:hero.takeAttendance'));
  await goOnline(page);
  await waitForText(page, t('attendance:roster.cancelled'));
  await pressButton(page, t('sync:details'));
  await captureScreen(page, 'roster-refused-marks');
  await pressButton(page, t('sync:acknowledge'));
  await captureScreen(page, 'roster-cancelled');
  await pressButton(page, t('common:back'));
  await page.getByText('U14 Club').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-cancelled');
});

scene('roster, changed meanwhile', async ({ launchApp, captureScreen, server, t }) => {
  const page = await launchDuringClass(launchApp, TEST_LOGINS.parentCoach);
  const { sessionPath, client } = await openCurrentRoster(page, server, t);

  await page.route('**/attendance', (route) => route.abort());
  await markPlayer(page, t, 'Alice', 'late');
  await pressButton(page, t('attendance:roster.save'));
  await waitForText(page, t('sync:degraded'));
  await captureScreen(page, 'roster-slow-server');

  await getData(client.patch(sessionPath, { player_ids: [] }));
  await page.unroute('**/attendance');
  await waitForText(page, t('errors:PLAYER_NOT_ON_ROSTER'));
  await captureScreen(page, 'roster-refused-mark');
  await pressButton(page, t('common:dismiss'));
  await waitForText(page, t('attendance:roster.emptyTitle'));
  await captureScreen(page, 'roster-empty');

  await getData(client.delete(sessionPath));
  await waitForText(page, t('attendance:roster.deletedTitle'));
  await captureScreen(page, 'roster-deleted');
});

scene('a roster that was left unsaved', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  await createSession(club, { starts_at: new Date() });
  const page = await launchApp(club.coach);
  await pressButton(page, t('today:hero.takeAttendance'));
  await waitForText(page, t('attendance:roster.markAllPresent'));
  await captureScreen(page, 'roster-unmarked');
  await pressButton(page, t('attendance:roster.markAllPresent'));
  await page.reload();
  await waitForText(page, t('attendance:unsaved.action'));
  await captureScreen(page, 'today-unsaved-roster');
});
