import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { openThread, sendText } from '@tamis/dev/testing/messageFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { createResult } from '@tamis/dev/testing/resultFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { selectTab, signIn } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

const IDLE_TIME_MS = 700;
const OUTAGE_DURATION_MS = 60_000;

// Each tab, with a text that only the server can have provided.
const FAMILY_TABS = {
  Schedule: 'U12 Competition',
  Progress: '100%',
  Media: 'Much better leg drive',
  Messages: 'See you on Wednesday',
  Profile: 'Paul Martin',
};
const COACH_TABS = {
  Today: 'U12 Competition',
  Players: 'Hugo Bernard',
  Media: 'Much better leg drive',
  Messages: 'See you on Wednesday',
};
const TABS_BY_ROLE = {
  family: FAMILY_TABS,
  coach: COACH_TABS,
  admin: { ...COACH_TABS, Admin: 'Anne Perrin' },
};

/** Returns an account of `role` that has content in every tab. */
async function createAccountWithContent(server, role) {
  const club = await createClubFixture(server);
  const { admin, coach, player } = club;
  const author = role === 'admin' ? admin : coach;
  const contacts = { club_coach_id: coach.id, emergency_name: 'Paul Martin', emergency_phone: '0639981234' };
  await getData(admin.client.patch(`/players/${player.id}`, contacts));
  await createPlayer(admin, { first_name: 'Hugo', last_name: 'Bernard' });
  await createActiveAccount(server, club.organisation, { role: 'section_head', display_name: 'Anne Perrin' });
  await createSession(club);
  await createResult(coach, player);
  await createPost(author, player, { caption: 'Much better leg drive' });
  await sendText(author, await openThread(author, player), 'See you on Wednesday');
  return club[role];
}

async function expectTabContents(page, tabs, skeletonCounts = {}) {
  for (const [tabName, text] of Object.entries(tabs)) {
    await selectTab(page, tabName);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
      skeletonCounts[tabName] ?? 0,
    );
  }
}

/** No response ever arrives, which covers a delay of any length without timing the app. */
function holdRequests(page, server) {
  return page.route(`${server.url}/**`, () => {});
}

/** A phone moves an app to the background before it ends it. */
async function restartApp(page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.goto('/');
}

/** Returns the API paths that the app requests from the start of `action` until it is idle. */
async function recordRequests(page, server, action) {
  const paths = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') paths.push(request.url().replace(server.url, ''));
  });
  await action();
  await expect.poll(() => paths).toContain('/me');
  let requestCount;
  while (requestCount !== paths.length) {
    requestCount = paths.length;
    await page.waitForTimeout(IDLE_TIME_MS);
  }
  return [...paths];
}

function listDuplicates(paths) {
  return paths.filter((path, index) => paths.indexOf(path) !== index);
}

for (const [role, tabs] of Object.entries(TABS_BY_ROLE)) {
  test(`${role}: visited tabs open from the cache, also after a restart`, async ({ launchApp, server }) => {
    const account = await createAccountWithContent(server, role);
    const page = await launchApp(account, { timezoneId: getMiddayTimeZone() });
    await expectTabContents(page, tabs);

    await holdRequests(page, server);
    await expectTabContents(page, tabs);

    await restartApp(page);
    // The profile's medical documents are never stored on the phone.
    await expectTabContents(page, tabs, { Profile: 1 });
  });
}

for (const role of ['family', 'coach']) {
  test(`${role}: a launch and a reconnection send each request once`, async ({ launchApp, server }) => {
    const account = await createAccountWithContent(server, role);
    const page = await launchApp();
    // Fills the cache.
    await recordRequests(page, server, () => signIn(page, account));
    let socket;
    await page.routeWebSocket(/socket\.io/, (socketRoute) => {
      socket = socketRoute;
      socket.connectToServer();
    });

    const launchPaths = await recordRequests(page, server, () => restartApp(page));
    const reconnectionPaths = await recordRequests(page, server, async () => {
      await page.context().setOffline(true);
      await page.clock.setSystemTime(Date.now() + OUTAGE_DURATION_MS);
      await socket.close();
      await page.context().setOffline(false);
    });

    expect(listDuplicates(launchPaths)).toEqual([]);
    expect(listDuplicates(reconnectionPaths)).toEqual([]);
  });
}
