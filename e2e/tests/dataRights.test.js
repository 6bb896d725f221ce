import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { readZip } from '@tamis/dev/testing/dataRightsFixtures.js';
import { createPost } from '@tamis/dev/testing/postFixtures.js';
import { answerDialog, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';

async function downloadArchive(page) {
  await pressButton(page, 'Download record');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  const download = await downloadPromise;
  await pressButton(page, 'Back');
  return readZip(await readFile(await download.path()));
}

async function sendRequest(page, rowTitle) {
  await pressButton(page, rowTitle);
  await pressButton(page, 'Send request');
  await answerDialog(page, 'Send');
}

async function confirmRequestedErasure(page, name) {
  await pressButton(page, '1 deletion request');
  await pressButton(page, 'Erase…');
  await page.getByRole('textbox', { name: `To confirm, type “${name}”` }).fill(name);
  await pressButton(page, 'Erase for good');
}

test('a family downloads its child’s record, then has the record and its account erased', async ({
  launchApp,
  server,
}) => {
  const { admin, family, player } = await createClubFixture(server);
  const post = await createPost(admin, player, { caption: 'First forehand' });
  const [adminPage, familyPage] = await Promise.all([launchApp(admin), launchApp(family)]);
  await adminPage.getByRole('tab', { name: 'Admin' }).click();
  await familyPage.getByRole('tab', { name: 'Profile' }).click();

  const archive = await downloadArchive(familyPage);
  const [{ caption, file }] = JSON.parse(archive['media.json']);
  expect([caption, archive[file].length]).toEqual(['First forehand', post.file.size_bytes]);

  await sendRequest(familyPage, 'Erase record');
  await confirmRequestedErasure(adminPage, 'Léa Martin');
  await expect(familyPage.getByText('No longer available')).toBeVisible();
  for (const page of [adminPage, familyPage]) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Léa');
  }

  await pressButton(familyPage, 'Back');
  await sendRequest(familyPage, 'Delete my account');
  await confirmRequestedErasure(adminPage, 'Claire Martin');
  await expect(familyPage.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await pressButton(adminPage, 'Audit log');
  await expect(
    adminPage.getByText('A former member downloaded the record of an erased player.'),
  ).toBeVisible();
});
