import { expect } from '@playwright/test';
import { uploadFile } from '@tamis/dev/testing/fileFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { readFrameIndex, readSample } from '@tamis/dev/testing/sampleFiles.js';

const MOVE_STEP_COUNT = 3;

/** Posts a 30 fps clip whose frames display their index. `orientation` is `landscape` or `portrait`. */
export async function postIndexedVideo(account, player, orientation = 'landscape') {
  const file_key = await uploadFile(account, readSample(`indexed-${orientation}.mp4`));
  return createPost(account, player, { kind: 'video', file_key });
}

/** Waits until the pixels that the `video` locator displays are those of frame `expectedIndex`. */
export function expectDisplayedFrame(video, expectedIndex) {
  return expect.poll(async () => readFrameIndex(await video.screenshot())).toBe(expectedIndex);
}

/** Returns the page position of the frame point (`x`, `y`) of the `video` locator. */
export async function getPagePoint(video, x, y) {
  const box = await video.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}

/** Spreads two fingers around `center`. */
export async function pinchToZoom(page, center) {
  const session = await page.context().newCDPSession(page);

  function sendTouches(type, radius) {
    const touchPoints = [-radius, radius].map((offset, id) => ({ id, x: center.x + offset, y: center.y }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await sendTouches('touchStart', 30);
  for (const radius of [40, 50, 70, 90]) {
    await sendTouches('touchMove', radius);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  // With a second session attached, a page that is launched offline believes that it is online.
  await session.detach();
}
