import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { createActiveAccount, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { test } from '../support/fixtures.js';
import { selectOption } from '../support/planning.js';

test('a specialist sees a player only while in the sharing group', async ({ launchApp, server }) => {
  const { organisation, admin, coach, player } = await createClubFixture(server);
  const specialist = await createActiveAccount(server, organisation, {
    role: 'specialist',
    display_name: 'Vincent Aubert',
  });
  await getData(admin.client.patch(`/players/${player.id}`, { club_coach_id: coach.id }));
  const [coachPage, specialistPage] = await Promise.all([launchApp(coach), launchApp(specialist)]);
  const pressButton = (name) => coachPage.getByRole('button', { name }).click();
  const readStorage = () => specialistPage.evaluate(() => JSON.stringify(localStorage));
  await expect(specialistPage.getByText('No players yet')).toBeVisible();

  await coachPage.getByRole('tab', { name: 'Players' }).click();
  await pressButton('Léa Martin');
  await pressButton('New sharing group');
  await pressButton('Create group');
  await pressButton('Add a member');
  await selectOption(coachPage, 'Staff member', 'Vincent Aubert');
  await coachPage.getByRole('radio', { name: 'Osteopath' }).click();
  await pressButton('Add to group');

  await specialistPage.getByRole('button', { name: 'Léa Martin' }).click();
  await expect(specialistPage.getByText('12 April 2015')).toBeVisible();
  await expect.poll(readStorage).toContain('2015-04-12');

  await pressButton('Vincent Aubert');
  await pressButton('Remove from group');
  await pressButton(/^Remove$/);

  await expect(specialistPage.getByText('you no longer have access')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Léa');
});
