/** Launches the app again, as a tap on a push with `data` does when the app is not running. */
export async function launchFromPush(page, data) {
  await page.goto(`/?${new URLSearchParams({ push: JSON.stringify(data) })}`);
}
