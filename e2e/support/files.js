import { randomBytes } from 'node:crypto';
import { createPdfSample } from '@tamis/dev/testing/sampleFiles.js';

/**
 * Presses the control `locator`, which opens a picker, and chooses `files` there: one or several paths or
 * `{ name, mimeType, buffer }`.
 */
export async function chooseFiles(locator, files) {
  const chooserPromise = locator.page().waitForEvent('filechooser');
  await locator.click();
  await (await chooserPromise).setFiles(files);
}

/** Converts a sample of `dev/testing/sampleFiles.js` for `chooseFiles`. */
export function toChosenFile({ file_name, mime, content }, name = file_name) {
  return { name, mimeType: mime, buffer: content };
}

/** Returns a PDF of about 1 MB for `chooseFiles`, which the app sends in three chunks. */
export async function createLargePdf(name) {
  const info = { Keywords: randomBytes(500_000).toString('hex') };
  return toChosenFile(await createPdfSample(name, { info }), name);
}

/** Each of `names` is `camera`, `microphone` or `photos`. "Open settings" grants them again. */
export function denyPermissions(page, names) {
  return page.evaluate((value) => localStorage.setItem('deniedPermissions', value), names.join(','));
}
