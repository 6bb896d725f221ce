import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { insertGroup } from '@tamis/dev/testing/sharingFixtures.js';
import { pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { getMiddayTimeZone } from '../support/timeZones.js';
import { openPlayerTraining } from '../support/training.js';

test('a training log added offline reaches the coach', async ({ launchApp, server }) => {
  const { coach, family, player } = await createClubFixture(server);
  await insertGroup(server, player, coach);
  const timezoneId = getMiddayTimeZone();
  const coachPage = await launchApp(coach, { timezoneId });
  await openPlayerTraining(coachPage, 'Léa Martin');
  const familyPage = await launchApp(family, { timezoneId });
  await familyPage.getByText('None this week').click();

  await goOffline(familyPage);
  await pressButton(familyPage, 'Log a workout');
  await familyPage.getByRole('radio', { name: '45 min' }).click();
  await familyPage.getByRole('radio', { name: '7, Hard' }).click();
  await pressButton(familyPage, 'Save');
  await expect(familyPage.getByText('Waiting to be sent')).toBeVisible();
  await expect(coachPage.getByText('No workouts logged yet')).toBeVisible();
  await goOnline(familyPage);

  await expect(coachPage.getByRole('img', { name: '45 min · effort 7/10' })).toBeVisible();
  await expect(familyPage.getByText('Waiting to be sent')).toBeHidden();
});

test('a new physical programme opens from the family’s inbox', async ({ launchApp, server }) => {
  const { admin, family } = await createClubFixture(server);
  const staffPage = await launchApp(admin);
  await openPlayerTraining(staffPage, 'Léa Martin');

  await staffPage.getByRole('tab', { name: 'Programme' }).click();
  await pressButton(staffPage, 'Create a programme');
  await pressButton(staffPage, 'Plank');
  await pressButton(staffPage, 'Save');

  const familyPage = await launchApp(family);
  await pressButton(familyPage, /^Notifications/);
  await pressButton(familyPage, 'New physical programme for Léa');
  await expect(familyPage.getByText('3 × 30 s · 3 times a week')).toBeVisible();
});
