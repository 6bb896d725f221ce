import { findMailLink } from '@tamis/dev/fakeMailer.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';

/** Returns the link of the latest mail to `email`, once the queued mail is sent. */
export async function waitForMailLink(server, email) {
  await waitForJobs(server);
  return findMailLink(server.mailer.listMailsTo(email).at(-1));
}

/** Follows a mailed link as its reader does: to the server's page, then into the app. */
export async function openMailLink(page, server, { pathname, search }) {
  await page.goto(`${server.url}${pathname}${search}`);
  await page.locator(`a[href^="${process.env.PREVIEW_URL}"]`).click();
}
