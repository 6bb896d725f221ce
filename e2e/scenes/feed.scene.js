import { expect } from '@playwright/test';
import { readDemoMedia } from '@tamis/dev/seed/demoMedia.js';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { uploadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { pressButton, scrollToHeading } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { openMediaTab, openPlayerFeed } from '../support/media.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

scene('feed of a family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await openMediaTab(page);
  await expect(page.getByText('Sofia Benali').first()).toBeVisible();
  await captureScreen(page, 'feed');

  const waveform = page.getByRole('slider');
  await waveform.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waveform.click({ position: { x: 60, y: 20 } });
  await pressButton(page, t('media:voice.play'));
  await captureScreen(page, 'feed-voice-note');

  await page.getByRole('tab', { name: t('media:filters.video') }).click();
  await pressButton(page, t('comments:count', { count: 3 }));
  await captureScreen(page, 'post');
  await page.getByRole('textbox').fill('Nous essaierons dès ce soir, merci pour le conseil !');
  await pressButton(page, t('common:send'));
  await expect(page.getByRole('textbox')).toBeEmpty();
  await captureScreen(page, 'post-comments');
  await pressButton(page, t('comments:actions', { name: 'Claire Martin' }));
  await captureScreen(page, 'post-comment-actions');
  await pressButton(page, t('comments:edit'));
  await captureScreen(page, 'post-comment-edit');
});

scene('feed of the staff', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openMediaTab(page);
  await expect(page.getByText('Hugo Martin').first()).toBeVisible();
  await captureScreen(page, 'feed-staff');
  await openPlayerFeed(page, 'Léa Martin');
  await captureScreen(page, 'feed-player');
  await pressButton(page, t('media:actions'));
  await captureScreen(page, 'post-actions');
  await pressButton(page, t('media:caption.edit'));
  await captureScreen(page, 'post-caption-edit');

  const specialistPage = await launchApp(TEST_LOGINS.specialist);
  await pressButton(specialistPage, 'Équipe Léa');
  await scrollToHeading(specialistPage, t('media:title'));
  await captureScreen(specialistPage, 'feed-group-section');
  await pressButton(specialistPage, t('media:group.seeAllLabel'));
  await captureScreen(specialistPage, 'feed-group');
});

scene('feed states', async ({ launchApp, server, captureScreen, t }) => {
  const { admin, coach, family, player } = await createClubFixture(server);
  const page = await launchApp(family);
  const heldRoutes = [];
  await page.route('**/media/posts?*', (route) => heldRoutes.push(route));
  await openMediaTab(page);
  await captureScreen(page, 'feed-loading');
  await page.route('**/media/posts?*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'feed-error');
  await page.unroute('**/media/posts?*');
  await pressButton(page, t('common:retry'));
  await captureScreen(page, 'feed-empty');

  const post = await createPost(admin, player, { kind: 'voice' });
  await pressButton(page, t('comments:add'));
  await expect(page.getByText(t('comments:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'post-without-comments');
  await goOffline(page);
  await pressButton(page, t('media:voice.play'));
  await page.getByRole('textbox').fill('Merci !');
  await pressButton(page, t('common:send'));
  await captureScreen(page, 'post-offline');
  await admin.client.delete(`/media/posts/${post.id}`);
  await goOnline(page);
  await expect(page.getByText(t('media:removedTitle'))).toBeVisible();
  await captureScreen(page, 'post-removed');

  const clip = { ...(await readDemoMedia('serve-landscape.mp4')), mime: 'video/mp4', poster: undefined };
  await createPost(admin, player, { kind: 'video', file_key: await uploadFile(admin, clip) });
  await pressButton(page, t('common:back'));
  await captureScreen(page, 'feed-video-without-poster');
  await pressButton(page, t('media:playVideo', { duration: '0:03' }));
  await captureScreen(page, 'feed-video-playing');

  const coachPage = await launchApp(coach);
  await openMediaTab(coachPage);
  await captureScreen(coachPage, 'feed-staff-empty');
  await pressButton(coachPage, t('media:choosePlayer'));
  await captureScreen(coachPage, 'feed-players');
  await pressButton(coachPage, 'Léa Martin');
  await captureScreen(coachPage, 'feed-restricted');
});
