import { expect } from '@playwright/test';
import { createClubFixture, createCoachedClub } from '@tamis/dev/testing/clubFixtures.js';
import { createPost, listPosts } from '@tamis/dev/testing/postFixtures.js';
import { pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { openMediaTab, openPlayerFeed } from '../support/media.js';
import { goOffline, goOnline } from '../support/network.js';
import { launchFromPush } from '../support/pushes.js';

function scrollToText(page, text) {
  return expect(async () => {
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('a coach films offline, and the notified family opens the post and comments', async ({
  launchApp,
  server,
}) => {
  const { coach, family } = await createCoachedClub(server);
  const findPush = () =>
    server.pushSender.listPushesTo(family).find(({ data }) => data.type === 'post_added');
  const [coachPage, familyPage] = await Promise.all([launchApp(coach), launchApp(family)]);
  await openPlayerFeed(coachPage, 'Léa Martin');
  await goOffline(coachPage);

  await pressButton(coachPage, 'Film');
  await pressButton(coachPage, 'Start filming');
  await pressButton(coachPage, 'Stop filming');
  await coachPage.getByLabel('Caption').fill('Much better leg drive');
  await pressButton(coachPage, /^Post$/);
  await expect(coachPage.getByText('Waiting for a connection').last()).toBeVisible();
  await goOnline(coachPage);

  await expect.poll(findPush).toMatchObject({ title: 'New video of Léa' });
  await launchFromPush(familyPage, findPush().data);
  await expect(familyPage.getByText('Much better leg drive')).toBeVisible();
  await familyPage.getByLabel('Add a comment').fill('She is delighted!');
  await pressButton(familyPage, 'Send');

  await pressButton(coachPage, '1 comment');
  await expect(coachPage.getByText('She is delighted!')).toBeVisible();
});

test('a recorded voice note keeps its levels, and plays from the feed', async ({ launchApp, server }) => {
  const { coach, player } = await createCoachedClub(server);
  const page = await launchApp(coach);
  await openPlayerFeed(page, 'Léa Martin');

  await pressButton(page, 'Record a voice note');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await pressButton(page, 'Stop recording');
  await pressButton(page, /^Post$/);
  await expect(page.getByRole('button', { name: 'Add a comment' })).toBeVisible();

  const [{ waveform }] = await listPosts(coach, player);
  expect(new Set(waveform).size).toBeGreaterThan(1);
  await pressButton(page, 'Play the voice note');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', '0:00');
});

test('the feed scrolls through its pages and requests only thumbnails', async ({ launchApp, server }) => {
  const { admin, family, player } = await createClubFixture(server);
  await createPost(admin, player, { kind: 'video', caption: 'The oldest post' });
  await Promise.all(
    ['photo', 'video', 'voice'].flatMap((kind) =>
      Array.from({ length: 4 }, () => createPost(admin, player, { kind })),
    ),
  );
  const page = await launchApp(family);
  const requestedVariants = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.startsWith('/files/')) requestedVariants.add(searchParams.get('variant'));
  });

  await openMediaTab(page);
  await scrollToText(page, 'The oldest post');

  expect([...requestedVariants]).toEqual(['thumbnail']);
});

test('a video stops when it is scrolled away', async ({ launchApp, server }) => {
  const { admin, family, player } = await createClubFixture(server);
  for (const caption of ['The oldest post', 'Forehand', 'Backhand']) {
    await createPost(admin, player, { caption });
  }
  await createPost(admin, player, { kind: 'video' });
  const page = await launchApp(family);
  await openMediaTab(page);
  await pressButton(page, 'Play the video');
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);

  await scrollToText(page, 'The oldest post');

  await expect(page.locator('video')).toHaveCount(0);
});
