import { expect } from '@playwright/test';
import { readDemoMedia } from '@tamis/dev/seed/demoMedia.js';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { pressButton } from '../support/actions.js';
import { chooseFiles, denyPermissions, toChosenFile } from '../support/files.js';
import { openMediaTab, openPlayerFeed } from '../support/media.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

const LIBRARY_FILE_NAMES = ['forehand.jpg', 'serve-landscape.mp4', 'footwork.jpg', 'racket.jpg'];

async function readLibraryFile(fileName) {
  const mime = fileName.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
  return toChosenFile({ ...(await readDemoMedia(fileName)), mime });
}

scene('posting from the camera', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await page.getByLabel(t('players:search')).fill('Léa Martin');
  await pressButton(page, 'Léa Martin');
  await captureScreen(page, 'posting-player');
  await pressButton(page, t('posting:film'));
  await captureScreen(page, 'camera');
  await pressButton(page, t('posting:camera.shutter.record'));
  await captureScreen(page, 'camera-recording');
  await pressButton(page, t('posting:camera.shutter.stop'));
  await page.getByRole('textbox').fill('Le lancer est plus régulier.');
  await captureScreen(page, 'posting-video');

  await goOffline(page);
  await page.getByRole('radio', { name: 'Équipe Léa' }).click();
  await captureScreen(page, 'posting-offline');
  await pressButton(page, t('posting:submit'));
  await captureScreen(page, 'feed-pending');

  await page.route('**/media/posts', (route) =>
    route.fulfill({ status: 409, json: { code: 'GROUP_ARCHIVED' } }),
  );
  await goOnline(page);
  await expect(page.getByRole('button', { name: t('files:upload.retry') })).toBeVisible();
  await captureScreen(page, 'feed-failed');
});

scene('posting a draft after a restart', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openPlayerFeed(page, 'Léa Martin');
  await pressButton(page, t('posting:film'));
  await pressButton(page, t('posting:camera.shutter.record'));
  await pressButton(page, t('posting:camera.shutter.stop'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: t('media:tabLabel', { count: 1 }) }).click();
  await captureScreen(page, 'feed-draft');
  await pressButton(page, t('files:upload.finishDraft'));
  await captureScreen(page, 'posting-draft');
});

scene('posting from the library and the microphone', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openPlayerFeed(page, 'Léa Martin');
  await pressButton(page, t('posting:recordVoiceNote'));
  await captureScreen(page, 'voice-note');
  await pressButton(page, t('posting:voice.start'));
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await captureScreen(page, 'voice-note-recording');
  await pressButton(page, t('posting:voice.stop'));
  await captureScreen(page, 'voice-note-recorded');
  await page.route('**/media/uploads', () => {});
  await pressButton(page, t('posting:submit'));
  await captureScreen(page, 'feed-pending-voice-note');

  const files = await Promise.all(LIBRARY_FILE_NAMES.map(readLibraryFile));
  await chooseFiles(page.getByRole('button', { name: t('files:sources.library.title') }), files);
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'posting-several');
});

scene('posting without permission or consent', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.coach);
  await openPlayerFeed(page, 'Léa Martin');
  await denyPermissions(page, ['camera']);
  await pressButton(page, t('posting:film'));
  await captureScreen(page, 'camera-denied');
  await pressButton(page, t('common:back'));

  await denyPermissions(page, ['microphone']);
  await pressButton(page, t('posting:recordVoiceNote'));
  await captureScreen(page, 'voice-note-denied');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('posting:film'));
  await captureScreen(page, 'camera-muted');
  await page.getByRole('tab', { name: t('media:kinds.photo') }).click();
  await captureScreen(page, 'camera-photo');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await captureScreen(page, 'camera-landscape');
  await page.setViewportSize({ width, height });
  await page.locator('video').dispatchEvent('error', { bubbles: false });
  await captureScreen(page, 'camera-failed');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));

  await openMediaTab(page);
  await pressButton(page, t('media:choosePlayer'));
  await pressButton(page, 'Chloé');
  await captureScreen(page, 'feed-consent-refused');
  await pressButton(page, t('common:back'));
  await pressButton(page, t('common:back'));
  await page.getByRole('tab', { name: t('tabs:players') }).click();
  await pressButton(page, 'Chloé');
  await pressButton(page, t('posting:film'));
  await captureScreen(page, 'camera-consent-refused');
});
