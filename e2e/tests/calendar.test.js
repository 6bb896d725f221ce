import { expect } from '@playwright/test';
import { fetchCalendarSummaries } from '@tamis/dev/testing/calendarFixtures.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { answerDialog, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';

test('a family’s calendar address serves its sessions until it is revoked', async ({ launchApp, server }) => {
  const club = await createClubFixture(server);
  await createSeries(club);
  const page = await launchApp(club.family);

  await pressButton(page, 'Add to calendar');
  await pressButton(page, 'Create my private address');
  const url = await page.getByText('/calendar.ics').textContent();
  expect(await fetchCalendarSummaries(url)).toEqual(Array(4).fill('Léa · U12 Competition'));

  await pressButton(page, 'Turn off subscription');
  await answerDialog(page, 'Turn off');
  await expect(page.getByText('Subscription turned off')).toBeVisible();
  expect(await fetchCalendarSummaries(url)).toEqual(['Tamis: this calendar is no longer updated']);
});
