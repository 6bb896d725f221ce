/**
 * Presses the control `locator`, which opens a picker, and chooses `files` there: one or several paths or
 * `{ name, mimeType, buffer }`.
 */
export async function chooseFiles(locator, files) {
  const chooserPromise = locator.page().waitForEvent('filechooser');
  await locator.click();
  await (await chooserPromise).setFiles(files);
}

/** Each of `names` is `camera`, `microphone` or `photos`. "Open settings" grants them again. */
export function denyPermissions(page, names) {
  return page.evaluate((value) => localStorage.setItem('deniedPermissions', value), names.join(','));
}
