import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { pressButton } from '../support/actions.js';
import { launchFromPush } from '../support/pushes.js';
import { scene } from '../support/scenes.js';

async function openLatestNotification(page, t) {
  await pressButton(page, t('notifications:title'));
  // A row's name includes the time at which it was sent.
  await page
    .getByRole('button', { name: /\d:\d\d/ })
    .first()
    .click();
}

scene('inbox', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await pressButton(page, t('notifications:title'));
  await expect(page.getByRole('heading', { name: t('notifications:title') })).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.evaluate(() => localStorage.setItem('pushPermission', 'denied'));
  await page.goto('/');
  await pressButton(page, t('notifications:title'));
  await expect(page.getByText(t('notifications:permission.denied.title'))).toBeVisible();
  await captureScreen(page, 'inbox-permission-denied');
});

scene('the notification of a deleted session', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  const session = await createSession(club);
  await getData(club.admin.client.delete(`/sessions/${session.id}`));
  const page = await launchApp(club.family);
  await openLatestNotification(page, t);
  await expect(page.getByText(t('notifications:deletedSession.title', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'inbox-deleted-session');
});

scene('the push of a deleted session, without the inbox', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  const session = await createSession(club);
  await getData(club.admin.client.delete(`/sessions/${session.id}`));
  const findPush = () =>
    server.pushSender.listPushesTo(club.family).find(({ data }) => data.type === 'session_cancelled');
  await expect.poll(findPush).toBeDefined();
  const page = await launchApp(club.family);
  await server.database.owner.query('DELETE FROM notifications');
  await launchFromPush(page, findPush().data);
  await expect(page.getByText(t('notifications:deletedSession.undatedMessage'))).toBeVisible();
  await captureScreen(page, 'inbox-deleted-session-undated');
});

scene('the notification of an ended class', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  const { id, start_date } = await createSeries(club);
  await getData(club.admin.client.delete(`/session-series/${id}?from_date=${start_date}`));
  const page = await launchApp(club.coach);
  await openLatestNotification(page, t);
  await expect(page.getByText(t('notifications:deletedSession.title', { count: 4 }))).toBeVisible();
  await captureScreen(page, 'inbox-ended-class');
  await pressButton(page, t('notifications:deletedSession.action'));
  await captureScreen(page, 'inbox-ended-class-day');
});

scene('a notification from a newer server', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(
    "UPDATE notifications SET type = 'racket_restrung' WHERE read_at IS NULL",
  );
  const page = await launchApp(TEST_LOGINS.family);
  await pressButton(page, t('notifications:title'));
  await expect(page.getByText(t('notifications:unknownType.title')).first()).toBeVisible();
  await captureScreen(page, 'inbox-unknown-type');
});
