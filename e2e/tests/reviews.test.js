import { expect } from '@playwright/test';
import { createClubFixture, createCoachedClub, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import { pressButton, selectTab } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { launchFromPush } from '../support/pushes.js';
import { openWorklist } from '../support/reviews.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

test('a remark from the roster reaches the family, on the right child', async ({ launchApp, server }) => {
  const club = await createClubFixture(server);
  await createPlayer(club.admin, { first_name: 'Hugo', guardians: [club.family] });
  const adam = await createPlayer(club.admin, { first_name: 'Adam' });
  await createSession(club, { starts_at: new Date(), player_ids: [club.player.id, adam.id] });
  const listRemarkPushes = () =>
    server.pushSender.listPushesTo(club.family).filter(({ data }) => data.type === 'remark_added');
  const coachPage = await launchApp(club.coach, { timezoneId: getMiddayTimeZone() });

  await pressButton(coachPage, 'Take attendance');
  await pressButton(coachPage, 'Add remark');
  await coachPage.getByRole('textbox', { name: 'Remark' }).fill('Great footwork today.');
  await pressButton(coachPage, 'Send remark');

  await expect(coachPage.getByText('Remark sent for 2 players')).toBeVisible();
  await expect.poll(listRemarkPushes).toMatchObject([{ title: 'New remark for Léa' }]);
  const familyPage = await launchApp(club.family);
  await launchFromPush(familyPage, listRemarkPushes()[0].data);
  await expect(familyPage.getByText('Great footwork today.')).toBeVisible();
});

test('an assessment is previewed, published, and opened by the family', async ({ launchApp, server }) => {
  const club = await createCoachedClub(server);
  const coachPage = await launchApp(club.coach);
  await openWorklist(coachPage);
  await pressButton(coachPage, 'Léa Martin');
  await coachPage.getByRole('textbox', { name: 'Overall assessment' }).fill('A very good quarter.');
  await pressButton(coachPage, 'Preview PDF');
  await expect(coachPage.getByRole('document', { name: 'A very good quarter.' })).toBeVisible();
  const familyPage = await launchApp(club.family);
  await selectTab(familyPage, 'Progress');
  await selectTab(familyPage, 'Reviews');
  await expect(familyPage.getByText('No reviews published yet')).toBeVisible();

  await pressButton(coachPage, 'Publish review');

  await expect(coachPage.getByRole('button', { name: 'Léa Martin Published' })).toBeVisible();
  await pressButton(familyPage, 'Read review');
  await expect(familyPage.getByRole('document', { name: 'A very good quarter.' })).toBeVisible();
});
