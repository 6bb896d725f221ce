import { sendPreviewFile } from './preview.js';

/** Disconnects the device of `page`. The app's own files still load, as they do on a phone. */
export async function goOffline(page) {
  await page.route(`${process.env.PREVIEW_URL}/**`, sendPreviewFile);
  await page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}
