import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { postCancellation } from '@tamis/dev/testing/announcementFixtures.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createAttachment } from '@tamis/dev/testing/attachmentFixtures.js';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries, createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { createGroup } from '@tamis/dev/testing/sharingFixtures.js';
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

scene(
  'the notifications of a player who left the roster',
  async ({ launchApp, captureScreen, server, t }) => {
    const club = await createClubFixture(server);
    const specialist = await createActiveAccount(server, club.organisation, { role: 'specialist' });
    const group = await createGroup(club.admin, club.player, { members: [specialist] });
    const session = await createSession(club);
    const attachment = await createAttachment(club.admin, session, { group_id: group.id });
    await getData(club.admin.client.patch(`/sessions/${session.id}`, { player_ids: [] }));

    const familyPage = await launchApp(club.family);
    await openLatestNotification(familyPage, t);
    await expect(familyPage.getByText(t('schedule:removed.message'))).toBeVisible();
    await captureScreen(familyPage, 'inbox-left-roster-family');

    const page = await launchApp(specialist);
    await openLatestNotification(page, t);
    await expect(page.getByRole('button', { name: attachment.file.file_name })).toBeVisible();
    await captureScreen(page, 'inbox-left-roster-specialist');
    await getData(club.admin.client.delete(`/sessions/${session.id}`));
    await expect(page.getByText(t('errors:NOT_FOUND'))).toBeVisible();
    await captureScreen(page, 'inbox-left-roster-no-file');
  },
);

scene(
  'the notification of a coach who became a specialist',
  async ({ launchApp, captureScreen, server, t }) => {
    const club = await createClubFixture(server);
    const announcement = await getData(postCancellation(club.admin, [await createSession(club)]));
    await getData(club.admin.client.delete(`/announcements/${announcement.id}`));
    await getData(club.admin.client.patch(`/accounts/${club.coach.id}`, { role: 'specialist' }));
    const page = await launchApp(club.coach);
    await openLatestNotification(page, t);
    await expect(page.getByText(t('errors:NOT_FOUND'))).toBeVisible();
    await captureScreen(page, 'inbox-former-coach');
  },
);

scene('a notification from a newer server', async ({ launchApp, captureScreen, server, t }) => {
  await server.database.owner.query(
    "UPDATE notifications SET type = 'racket_restrung' WHERE read_at IS NULL",
  );
  const page = await launchApp(TEST_LOGINS.family);
  await pressButton(page, t('notifications:title'));
  await expect(page.getByText(t('notifications:unknownType.title')).first()).toBeVisible();
  await captureScreen(page, 'inbox-unknown-type');
});
