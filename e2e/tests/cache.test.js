import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { openThread, sendText } from '@tamis/dev/testing/messageFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { createResult } from '@tamis/dev/testing/resultFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { selectTab, signIn } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

// Shorter than the time for which the app defers its refetches.
const CONNECTION_DELAY_MS = 1000;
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
async function closeApp(page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.goto('about:blank');
}

/** Holds each socket that the app opens. Returns a function that connects the latest one and returns its route. */
async function holdSockets(page) {
  const socketRoutes = [];
  await page.routeWebSocket(/socket\.io/, (socketRoute) => socketRoutes.push(socketRoute));
  return async () => {
    await expect.poll(() => socketRoutes.length).toBeGreaterThan(0);
    const socketRoute = socketRoutes.splice(0).at(-1);
    socketRoute.connectToServer();
    return socketRoute;
  };
}

/** Records the `paths` of the API requests from now on. */
function recordRequests(page) {
  const paths = [];
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') {
      const { pathname, search } = new URL(request.url());
      paths.push(pathname + search);
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function waitUntilIdle() {
    let requestCount;
    while (requestCount !== paths.length) {
      await expect.poll(() => pendingRequests.size).toBe(0);
      requestCount = paths.length;
      await page.waitForTimeout(IDLE_TIME_MS);
    }
  }

  return { paths, waitUntilIdle };
}

/**
 * Ends an outage with `resumeApp`, and returns the new `socket` and the API `paths` requested until the app is
 * idle. The app's clock is paused meanwhile, so the socket takes CONNECTION_DELAY_MS on a machine of any speed.
 */
async function recordRecovery(page, connectSocket, resumeApp) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + OUTAGE_DURATION_MS);
  const { paths, waitUntilIdle } = recordRequests(page);
  await resumeApp();
  await page.clock.runFor(CONNECTION_DELAY_MS);
  const socket = await connectSocket();
  await expect.poll(() => paths).toContain('/me');
  await page.clock.resume();
  await waitUntilIdle();
  return { socket, paths: [...paths] };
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

    await closeApp(page);
    await page.goto('/');
    // The profile's medical documents are never stored on the phone.
    await expectTabContents(page, tabs, { Profile: 1 });
  });
}

for (const role of ['family', 'coach']) {
  test(`${role}: a launch and a reconnection send each request once`, async ({ launchApp, server }) => {
    const account = await createAccountWithContent(server, role);
    const page = await launchApp(null, { timezoneId: getMiddayTimeZone() });
    const sessionTitle = page.getByText('U12 Competition').first();
    // Fills the cache.
    const { waitUntilIdle } = recordRequests(page);
    await signIn(page, account);
    await expect(sessionTitle).toBeVisible();
    await waitUntilIdle();
    await closeApp(page);
    await page.clock.install();
    const connectSocket = await holdSockets(page);

    const launch = await recordRecovery(page, connectSocket, async () => {
      await page.goto('/');
      await expect(sessionTitle).toBeVisible();
    });
    await goOffline(page);
    await launch.socket.close();
    const offlineBanner = page.getByText('Offline — changes will sync');
    await expect(offlineBanner).toBeVisible();
    const reconnection = await recordRecovery(page, connectSocket, async () => {
      await goOnline(page);
      await expect(offlineBanner).toBeHidden();
    });

    expect(listDuplicates(launch.paths)).toEqual([]);
    expect(listDuplicates(reconnection.paths)).toEqual([]);
  });
}
