import { expect, test as baseTest } from '@playwright/test';
import { createDevicePool } from '../support/devicePool.js';
import { goOffline } from '../support/network.js';

const test = baseTest.extend({
  /** Runs `changePage` on a device, releases it, and returns the page that the next test would get. */
  getNextPage: async ({ browser, timezoneId }, provide) => {
    const { acquireDevice, releaseDevice } = createDevicePool(browser);
    let device = await acquireDevice(timezoneId);

    await provide(async (changePage) => {
      await changePage(device.page);
      await releaseDevice(device);
      device = await acquireDevice(timezoneId);
      return device.page;
    });

    await device.page.context().close();
  },
});

test('the next device has an empty storage', async ({ getNextPage }) => {
  const nextPage = await getNextPage((page) =>
    page.evaluate(async () => {
      localStorage.token = 'secret';
      await caches.open('uploads');
    }),
  );

  expect(await nextPage.evaluate(() => localStorage.length)).toBe(0);
  expect(await nextPage.evaluate(() => caches.keys())).toEqual([]);
});

test('the next device is online', async ({ getNextPage }) => {
  const nextPage = await getNextPage(goOffline);

  expect(await nextPage.evaluate(() => navigator.onLine)).toBe(true);
});

test('the next device has the real clock', async ({ getNextPage }) => {
  const nextPage = await getNextPage((page) => page.clock.setSystemTime('2001-06-01'));

  expect(await nextPage.evaluate(() => new Date().getFullYear())).not.toBe(2001);
});

test('the next device opens real sockets', async ({ getNextPage }) => {
  const nextPage = await getNextPage((page) => page.routeWebSocket(/./, () => {}));

  expect(await nextPage.evaluate(() => String(WebSocket))).toBe('function WebSocket() { [native code] }');
});
