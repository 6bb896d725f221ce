import { signIn } from './actions.js';

// The app takes its clock from the Date header.
function overrideDateHeader() {
  const time = new Date();
  time.setDate(time.getDate() + 7);
  time.setHours(17, 45);
  const { getAllResponseHeaders } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.getAllResponseHeaders = function () {
    return getAllResponseHeaders.call(this).replace(/^date: .*/m, `date: ${time.toUTCString()}`);
  };
}

/** Launches the app in a week's time at 17:45: the U10 class is on court, and the demo has no marks yet. */
export async function launchDuringClass(launchApp, login) {
  const page = await launchApp();
  await page.evaluate(overrideDateHeader);
  await signIn(page, login);
  return page;
}
