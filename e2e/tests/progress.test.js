import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createRankingEntry, createResults } from '@tamis/dev/testing/resultFixtures.js';
import { pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';

test('acceptance 8: three wins and one loss show a win rate of 75%', async ({ launchApp, server }) => {
  const { admin, family, player } = await createClubFixture(server);
  await createResults(admin, player, [{ won: true }, { won: true }, { won: false }, { won: true }]);
  const page = await launchApp(family);

  await page.getByRole('tab', { name: 'Progress' }).click();

  await expect(page.getByRole('group', { name: 'Win rate' })).toContainText('75%');
});

test('a loss typed winner first is listed from the player’s side', async ({ launchApp, server }) => {
  const { family } = await createClubFixture(server);
  const page = await launchApp(family);
  await page.getByRole('tab', { name: 'Progress' }).click();

  await pressButton(page, 'Add a result');
  await page.getByRole('textbox', { name: 'Score' }).fill('64 76(5)');
  await page.getByRole('radio', { name: 'Loss' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: '4–6 6–7⁵' })).toBeVisible();
});

test('a ranking entered by staff extends the chart', async ({ launchApp, server }) => {
  const { admin, player } = await createClubFixture(server);
  await createRankingEntry(admin, player, { date: '2025-09-02', ranking: '30/2' });
  const page = await launchApp(admin);
  await page.getByRole('tab', { name: 'Players' }).click();
  await pressButton(page, 'Léa Martin');
  await pressButton(page, 'Progress');

  await pressButton(page, 'Add a ranking');
  await page.getByRole('button', { name: 'Ranking', exact: true }).click();
  await page.getByRole('radio', { name: '30/1' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'from 30/2 on 2 September 2025 to 30/1' })).toBeVisible();
});
