import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createImageSample } from '@tamis/dev/testing/sampleFiles.js';
import { chooseFiles } from '../support/files.js';
import { test } from '../support/fixtures.js';
import { selectOption } from '../support/planning.js';

test('a coach sees the profile that a family filled in', async ({ launchApp, server }) => {
  const { family, coach } = await createClubFixture(server);
  const [familyPage, coachPage] = await Promise.all([launchApp(family), launchApp(coach)]);
  const pressButton = (name) => familyPage.getByRole('button', { name }).click();
  const { content } = await createImageSample({ width: 300, height: 300 });
  await familyPage.getByRole('tab', { name: 'Profile' }).click();

  await pressButton('Add a photo');
  await chooseFiles(familyPage.getByRole('button', { name: 'Choose from the library' }), {
    name: 'lea.jpg',
    mimeType: 'image/jpeg',
    buffer: content,
  });
  await expect(familyPage.getByRole('button', { name: 'Change photo' })).toBeVisible();

  await pressButton('Edit contacts');
  await familyPage.getByRole('textbox', { name: 'Person to call' }).fill('Josette Martin');
  await familyPage.getByRole('textbox', { name: 'Phone number' }).fill('06 39 98 12 34');
  await selectOption(familyPage, 'Club coach', 'Julien Roche');
  await pressButton('Save');
  await pressButton('Confirm');

  await pressButton('Fill in the typical week');
  await pressButton('Add a time slot');
  await familyPage.getByRole('radio', { name: 'Wednesday' }).click();
  await pressButton(/^Add$/);
  await pressButton('Save');
  await expect(familyPage.getByText('Wed 17:00 – 18:00')).toBeVisible();

  await coachPage.getByRole('tab', { name: 'Players' }).click();
  const playerRow = coachPage.getByRole('button', { name: 'Léa Martin' });
  await expect(playerRow.locator('img')).toHaveJSProperty('naturalWidth', 300);
  await playerRow.click();
  await expect(coachPage.getByRole('button', { name: 'Call Josette Martin' })).toBeVisible();
  await expect(coachPage.getByText('Wed 17:00 – 18:00')).toBeVisible();
});
