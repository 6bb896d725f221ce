import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test('an admin takes forgotten attendance from the overview, then exports it', async ({
  launchApp,
  server,
}) => {
  const club = await createClubFixture(server);
  await createSession(club, { starts_at: new Date(Date.now() - WEEK_MS) });
  const page = await launchApp(club.admin);

  await pressButton(page, 'Overview');
  await pressButton(page, 'Attendance not taken, 1');
  await pressButton(page, 'U12 Competition');
  await page.getByRole('radio', { name: 'Late, Léa Martin' }).click();
  await pressButton(page, 'Save attendance');
  await expect(page.getByText('Attendance saved').first()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('Attendance is up to date')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Export attendance');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export for Excel');
  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Martin;Léa;TC des Tilleuls;;0;1;0;0;0;100',
  );
});
