import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { fetchCalendarText } from '@tamis/dev/testing/calendarFixtures.js';
import { pressButton } from '../support/actions.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

scene('calendar, family', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  const shortcut = page.getByRole('button', { name: t('calendar:shortcut') });
  await shortcut.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'calendar-entry-schedule');
  await shortcut.click();
  await captureScreen(page, 'calendar');
  await pressButton(page, t('calendar:create'));
  await captureScreen(page, 'calendar-address');

  await fetchCalendarText(await page.getByText('/calendar.ics').textContent());
  await pressButton(page, t('common:back'));
  await shortcut.click();
  await captureScreen(page, 'calendar-subscribed');
  await pressButton(page, t('calendar:revoke.action'));
  await captureScreen(page, 'calendar-revoke');
});

scene('calendar, coach who is a parent', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.parentCoach);
  await pressButton(page, t('me:title'));
  await captureScreen(page, 'calendar-entry-account');
  await goOffline(page);
  await pressButton(page, t('calendar:title'));
  await captureScreen(page, 'calendar-offline');
  await goOnline(page);
  await page.getByText(t('calendar:staff.headline')).waitFor();
  await captureScreen(page, 'calendar-staff');
});
