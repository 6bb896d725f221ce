import { expect } from '@playwright/test';
import { readDemoMedia } from '@tamis/dev/seed/demoMedia.js';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { uploadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { answerDialog, pressButton } from '../support/actions.js';
import { dragPointer, getPagePoint } from '../support/analysis.js';
import { switchPlayer } from '../support/family.js';
import { openMediaTab } from '../support/media.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

function waitForFilmstrip(page) {
  return expect(page.getByRole('slider').locator('img')).toHaveCount(8);
}

async function postServe({ admin, player }) {
  const { poster, ...video } = await readDemoMedia('serve-portrait.mp4');
  const poster_key = await uploadFile(admin, {
    file_name: 'poster.jpg',
    mime: 'image/jpeg',
    content: poster,
  });
  const file_key = await uploadFile(admin, { ...video, mime: 'video/mp4', poster_key });
  return createPost(admin, player, { kind: 'video', file_key });
}

scene('annotating', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  const video = page.locator('video');
  await openMediaTab(page);
  await pressButton(page, t('analysis:count', { count: 2 }));
  await waitForFilmstrip(page);
  const knee = await getPagePoint(video, 0.519, 0.746);
  await page.mouse.click(knee.x, knee.y);
  await captureScreen(page, 'analysis-editor');

  await pressButton(page, t('analysis:count', { count: 2 }));
  await captureScreen(page, 'analysis-annotations');
  await pressButton(page.getByRole('dialog'), t('analysis:deletion.label', { time: '' }));
  await captureScreen(page, 'analysis-deletion');
  await answerDialog(page, t('common:cancel'));
  await pressButton(page, t('common:close'));

  await pressButton(page, t('analysis:transport.nextFrame'));
  await captureScreen(page, 'analysis-blank-frame');
  await pressButton(page, t('analysis:stage.zoomIn'));
  await dragPointer(page, await getPagePoint(video, 0.256, 0.587), await getPagePoint(video, 0.23, 0.5));
  await pressButton(page, t('analysis:tools.color'));
  await captureScreen(page, 'analysis-palette');
  await page.getByRole('radio', { name: t('analysis:colors.blue') }).click();

  await goOffline(page);
  await pressButton(page, t('common:save'));
  await captureScreen(page, 'analysis-save-failed');
  await pressButton(page, t('common:back'));
  await captureScreen(page, 'analysis-discard');
});

scene('watching and comparing', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await openMediaTab(page);
  await expect(page.getByText(t('analysis:count', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'analysis-card');
  await pressButton(page, t('analysis:count', { count: 2 }));
  await waitForFilmstrip(page);
  await captureScreen(page, 'analysis-family');

  await pressButton(page, t('analysis:transport.play'));
  await expect(page.getByText(t('analysis:position', { frameIndex: 100, time: '' }))).toBeVisible();
  for (const rate of [1, 0.5, 0.25]) {
    await pressButton(page, t('analysis:transport.speed', { rate }));
  }
  await captureScreen(page, 'analysis-family-second-note');

  await pressButton(page, 'Belle flexion');
  await pressButton(page, t('analysis:comparison.open'));
  await captureScreen(page, 'comparison-picker');
  await pressButton(page.getByRole('dialog'), 'Point de départ');
  await expect(page.getByRole('dialog')).toBeHidden();
  await waitForFilmstrip(page);
  await captureScreen(page, 'comparison-sync');
  await pressButton(page, t('analysis:comparison.link'));
  const position = await getPagePoint(page.getByRole('slider'), 0.56, 0.6);
  await page.mouse.click(position.x, position.y);
  await captureScreen(page, 'comparison-linked');

  await goOffline(page);
  await page.goto('/');
  await openMediaTab(page);
  await pressButton(page, t('analysis:count', { count: 2 }));
  await captureScreen(page, 'analysis-offline-notes');
});

scene('analysis states', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  const post = await postServe(club);
  const page = await launchApp(club.family);
  const isVideoUrl = (url) =>
    url.pathname.endsWith('/content') && url.searchParams.get('variant') !== 'thumbnail';
  await openMediaTab(page);
  await expect(page.getByText(t('analysis:frameByFrame'))).toBeVisible();
  await captureScreen(page, 'analysis-card-unannotated');

  await goOffline(page);
  await pressButton(page, t('analysis:frameByFrame'));
  await captureScreen(page, 'analysis-offline');

  const pendingRoutes = [];
  await page.route(isVideoUrl, (route) => route.abort());
  await page.route(isVideoUrl, (route) => pendingRoutes.push(route), { times: 1 });
  await goOnline(page);
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen(page, 'analysis-loading');
  await pendingRoutes[0].abort();
  await expect(page.getByRole('button', { name: t('common:retry') })).toBeVisible();
  await captureScreen(page, 'analysis-video-error');

  await page.unroute(isVideoUrl);
  await pressButton(page, t('common:retry'));
  await waitForFilmstrip(page);
  await pressButton(page, t('analysis:comparison.open'));
  await captureScreen(page, 'comparison-picker-empty');
  await postServe(club);
  await pressButton(page.getByRole('dialog'), '0:03');
  await expect(page.getByRole('dialog')).toBeHidden();
  await waitForFilmstrip(page);
  await captureScreen(page, 'comparison-side-by-side');

  await club.admin.client.delete(`/media/posts/${post.id}`);
  await expect(page.getByText(t('errors:NOT_FOUND')).last()).toBeVisible();
  await captureScreen(page, 'comparison-deleted');
});
