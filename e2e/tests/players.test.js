import { expect } from '@playwright/test';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { test } from '../support/fixtures.js';

test('acceptance 6: a coach’s search never finds another club’s player', async ({ launchApp, server }) => {
  const [club, otherClub] = await Promise.all([createClubFixture(server), createClubFixture(server)]);
  await createPlayer(otherClub.admin, { first_name: 'Léa', last_name: 'Blanc' });
  const page = await launchApp(club.coach);
  const playerNames = page.getByText(/^Léa /);

  await page.getByRole('tab', { name: 'Players' }).click();
  await expect(playerNames).toHaveText(['Léa Martin']);

  await page.getByRole('searchbox').fill('blanc');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await page.getByRole('searchbox').fill('lea');
  await expect(playerNames).toHaveText(['Léa Martin']);
});

test('a birth date of 2015-01-01 reads 1 January in Martinique', async ({ launchApp, server }) => {
  const { admin, coach } = await createClubFixture(server);
  await createPlayer(admin, { first_name: 'Hugo', birth_date: '2015-01-01', club_coach_id: coach.id });
  const page = await launchApp(coach, { timezoneId: 'America/Martinique' });

  await page.getByRole('tab', { name: 'Players' }).click();
  await page.getByRole('button', { name: 'Hugo Martin' }).click();

  await expect(page.getByText(/\b1 January 2015/)).toBeVisible();
});
