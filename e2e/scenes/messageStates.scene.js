import { expect } from '@playwright/test';
import { createClubFixture, setClubCoach } from '@tamis/dev/testing/clubFixtures.js';
import { createThreadFixture, sendText } from '@tamis/dev/testing/messageFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { pressButton } from '../support/actions.js';
import { getBubble, getComposer, openMessagesTab, writeMessage } from '../support/messages.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

scene('thread states', async ({ launchApp, server, captureScreen, t }) => {
  const club = await createThreadFixture(server);
  const page = await launchApp(club.family);
  await captureScreen(page, 'thread-from-empty-schedule');
  await openMessagesTab(page);
  await captureScreen(page, 'threads-empty');

  const heldRoutes = [];
  await page.route('**/messages?*', (route) => heldRoutes.push(route));
  await pressButton(page, t('threads:empty.action'));
  await pressButton(page, 'Julien Roche');
  await captureScreen(page, 'thread-loading');
  await page.route('**/messages?*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'thread-error');
  await page.unroute('**/messages?*');
  await pressButton(page, t('common:retry'));
  await captureScreen(page, 'thread-empty');

  await sendText(club.coach, club.thread, 'Bienvenue au club, Léa !');
  await expect(getBubble(page, 'Bienvenue')).toBeVisible();
  await getComposer(page).fill('Un très long message. '.repeat(185));
  await captureScreen(page, 'thread-too-long');
  await goOffline(page);
  await writeMessage(page, 'Merci ! À quelle heure commence le cours ?');
  await captureScreen(page, 'thread-sending');
  await setClubCoach(club, null);
  await goOnline(page);
  await expect(page.getByTestId('message-list').getByText(t('messages:status.failed'))).toBeVisible();
  await captureScreen(page, 'thread-closed');

  await club.admin.client.delete(`/players/${club.player.id}/family-links/${club.family.id}`);
  await expect(page.getByText(t('threads:removed.title'))).toBeVisible();
  await captureScreen(page, 'thread-removed');
});

scene('writing to the coach about a session', async ({ launchApp, server, captureScreen, t }) => {
  const club = await createClubFixture(server);
  const session = await createSession(club);
  const page = await launchApp(club.family);
  await pressButton(page, session.title);
  await captureScreen(page, 'thread-from-session');

  await goOffline(page);
  await pressButton(page, t('attendance:reasons.illness'));
  const times = { starts_at: dayjs().subtract(5, 'minute'), ends_at: dayjs().add(55, 'minute') };
  await club.admin.client.patch(`/sessions/${session.id}`, times);
  await goOnline(page);
  await expect(page.getByRole('button', { name: t('common:dismiss') })).toBeVisible();
  await captureScreen(page, 'thread-from-refusal');
  await pressButton(page, t('common:dismiss'));
  await pressButton(page, session.title);
  await captureScreen(page, 'thread-from-started-session');

  await club.admin.client.post(`/accounts/${club.coach.id}/suspend`);
  await pressButton(page.getByRole('dialog'), t('threads:messageCoach'));
  await captureScreen(page, 'thread-unreachable');
  await pressButton(page, t('threads:unreachable.action'));
  await captureScreen(page, 'threads-no-recipient');
});
