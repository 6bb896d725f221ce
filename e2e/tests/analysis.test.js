import { expect } from '@playwright/test';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { pressButton } from '../support/actions.js';
import {
  dragPointer,
  expectDisplayedFrame,
  getPagePoint,
  pinchToZoom,
  postIndexedVideo,
} from '../support/analysis.js';
import { test } from '../support/fixtures.js';
import { openMediaTab } from '../support/media.js';

const SMALL_SCREEN = { width: 320, height: 640 };
const LARGE_SCREEN = { width: 430, height: 932 };

async function openLatestVideo(page) {
  await openMediaTab(page);
  await pressButton(page, 'Analyse');
  await expect(page.getByRole('button', { name: 'Next frame' })).toBeEnabled();
}

async function stepFrames(page, buttonName, stepCount) {
  await page.getByRole('button', { name: buttonName }).focus();
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await page.keyboard.press('Enter');
  }
}

/** Draws a right angle at the frame point (0.5, 0.6). Its arms are oblique, so any distortion would change it. */
async function drawRightAngle(page) {
  const vertex = await getPagePoint(page.locator('video'), 0.5, 0.6);
  await dragPointer(page, vertex, { x: vertex.x + 48, y: vertex.y + 36 });
  const handle = await getPagePoint(page.getByTestId('shape-handle').last(), 0.5, 0.5);
  await dragPointer(page, handle, { x: vertex.x + 30, y: vertex.y - 40 });
}

/** Returns the frame point at which the page draws the vertex of its only angle. */
async function readVertex(page) {
  const frameBox = await page.locator('video').boundingBox();
  const vertex = await page.getByTestId('shape-angle').evaluate((path) => {
    const [x, y] = path.getAttribute('d').split('L')[1].split(' ').map(Number);
    return new DOMPoint(x, y).matrixTransform(path.getScreenCTM()).toJSON();
  });
  return { x: (vertex.x - frameBox.x) / frameBox.width, y: (vertex.y - frameBox.y) / frameBox.height };
}

async function expectRightAngle(page) {
  await expect.poll(() => readVertex(page)).toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(0.6) });
  await expect(page.getByText(/°$/)).toHaveText('90°');
}

test('acceptance 7: the family sees the angle on the frame at 1200 ms', async ({ launchApp, server }) => {
  const { admin, coach, family } = await createClubFixture(server);
  const player = await createPlayer(admin, {
    first_name: 'Hugo',
    club_coach_id: coach.id,
    guardians: [family],
  });
  await postIndexedVideo(coach, player);
  const coachPage = await launchApp(coach);
  await openLatestVideo(coachPage);

  await test.step('1167, 1200 and 1233 ms are three different frames', async () => {
    await stepFrames(coachPage, 'Next frame', 34);
    for (const [expectedIndex, expectedTime] of [
      [35, '1.167'],
      [36, '1.200'],
      [37, '1.233'],
    ]) {
      await pressButton(coachPage, 'Next frame');
      await expect(coachPage.getByText(`Frame ${expectedIndex} · ${expectedTime} s`)).toBeVisible();
      await expectDisplayedFrame(coachPage.locator('video'), expectedIndex);
    }
  });

  await test.step('the coach draws an angle at 1200 ms', async () => {
    await pressButton(coachPage, 'Previous frame');
    await drawRightAngle(coachPage);
    await expectDisplayedFrame(coachPage.locator('video'), 36);
    await coachPage.getByRole('textbox', { name: 'Note' }).fill('Bend a little more.');
    await pressButton(coachPage, 'Save');
    await expect(coachPage.getByText('Changes saved')).toBeVisible();
  });

  const page = await launchApp(family, { viewport: SMALL_SCREEN });

  await test.step("the family's notification opens that frame", async () => {
    await pressButton(page, /^Notifications/);
    await pressButton(page, 'New posture analysis for Hugo');
    await expectRightAngle(page);
    await expectDisplayedFrame(page.locator('video'), 36);
    await expect(page.getByText('Bend a little more.')).toBeVisible();
  });

  await test.step('playback from the feed pauses on that frame', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openMediaTab(page);
    await expect(page.getByRole('button', { name: '1 annotation' })).toBeVisible();
    await pressButton(page, /^Play/);
    await expectRightAngle(page);
    await expectDisplayedFrame(page.locator('video'), 36);
  });
});

for (const orientation of ['landscape', 'portrait']) {
  test(`a right angle reads 90° on a ${orientation} video`, async ({ launchApp, server }) => {
    const { admin, player } = await createClubFixture(server);
    await postIndexedVideo(admin, player, orientation);
    const page = await launchApp(admin, { viewport: SMALL_SCREEN });
    await openLatestVideo(page);

    await test.step('drawn on a small screen, and shown zoomed and on a large screen', async () => {
      await drawRightAngle(page);
      await expectRightAngle(page);
      await pressButton(page, 'Zoom in');
      await expectRightAngle(page);
      await pressButton(page, 'Zoom out');
      await page.setViewportSize(LARGE_SCREEN);
      await expectRightAngle(page);
    });

    await test.step('drawn after a pinch on a large screen, and shown unzoomed', async () => {
      await pressButton(page, 'Delete the selected drawing');
      await pinchToZoom(page, await getPagePoint(page.locator('video'), 0.55, 0.65));
      await drawRightAngle(page);
      await expectRightAngle(page);
      await pressButton(page, 'Zoom out');
      await expectRightAngle(page);
    });
  });
}

test('two videos step and play as one from their sync frames', async ({ launchApp, server }) => {
  const { admin, player } = await createClubFixture(server);
  await postIndexedVideo(admin, player, 'portrait');
  await postIndexedVideo(admin, player, 'portrait');
  const page = await launchApp(admin);
  await openLatestVideo(page);

  async function expectDisplayedFrames(firstIndex, secondIndex) {
    const videos = page.locator('video');
    await expectDisplayedFrame(videos.first(), firstIndex);
    await expectDisplayedFrame(videos.last(), secondIndex);
  }

  await stepFrames(page, 'Next frame', 22);
  await pressButton(page, 'Compare with another video');
  await pressButton(page.getByRole('dialog'), '0:02');
  await page.getByRole('tab', { name: 'Video 2' }).click();
  await pressButton(page, 'Next frame');
  await pressButton(page, 'Sync on these frames');

  await stepFrames(page, 'Next frame', 3);
  await expectDisplayedFrames(25, 4);

  await pressButton(page, /^Play$/);
  await expectDisplayedFrames(59, 38);

  await pressButton(page, 'Back');
  await expect(page.locator('video')).toHaveCount(1);
  await expectDisplayedFrame(page.locator('video'), 22);
});
