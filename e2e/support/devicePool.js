import { goOnline } from './network.js';
import { BLANK_PAGE_PATH } from './preview.js';

// Each idle device keeps a renderer process in memory.
const MAX_IDLE_DEVICE_COUNT = 4;

function preparePage() {
  // Without this API, NetInfo follows the online and offline events that Playwright emulates.
  delete Navigator.prototype.connection;
}

async function openDevice(browser, timezoneId) {
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    // A page that was launched offline needs this to reach the server later.
    permissions: ['local-network-access'],
    reducedMotion: 'reduce',
    timezoneId,
  });
  await context.addInitScript(preparePage);
  const page = await context.newPage();
  await page.goto(BLANK_PAGE_PATH);
  return { page, timezoneId };
}

async function clearStorage() {
  localStorage.clear();
  for (const cacheName of await caches.keys()) {
    await caches.delete(cacheName);
  }
}

/** Ends the app, and discards the listeners, routes and storage of the test that used `page`. */
async function resetPage(page) {
  page.removeAllListeners();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await goOnline(page);
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(clearStorage);
}

/** Playwright cannot undo `page.clock` or `page.routeWebSocket`, which replace these globals. */
function hasReplacedGlobals(page) {
  return page.evaluate(() => [Date.now, WebSocket].some((value) => !String(value).includes('[native code]')));
}

/**
 * A device is `{ page, timezoneId }`, where `page` is the only page of a browser context. The pool reuses
 * devices, because a page that has already compiled the app launches it in half the time.
 */
export function createDevicePool(browser) {
  // The most recently used comes first.
  const idleDevices = [];

  /** Returns a device on the blank page, with an empty storage. */
  async function acquireDevice(timezoneId) {
    const index = idleDevices.findIndex((device) => device.timezoneId === timezoneId);
    return index >= 0 ? idleDevices.splice(index, 1)[0] : openDevice(browser, timezoneId);
  }

  async function releaseDevice(device) {
    await resetPage(device.page);
    if (await hasReplacedGlobals(device.page)) {
      await device.page.context().close();
      return;
    }
    idleDevices.unshift(device);
    if (idleDevices.length > MAX_IDLE_DEVICE_COUNT) {
      await idleDevices.pop().page.context().close();
    }
  }

  return { acquireDevice, releaseDevice };
}
