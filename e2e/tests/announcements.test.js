import { expect } from '@playwright/test';
import { createClubFixture, createPlayer } from '@tamis/dev/testing/clubFixtures.js';
import { waitForJobs } from '@tamis/dev/testing/jobs.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { answerDialog, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { launchFromPush } from '../support/pushes.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

test('a rain cancellation reaches a family with twins once', async ({ launchApp, server }) => {
  const club = await createClubFixture(server);
  const twin = await createPlayer(club.admin, { first_name: 'Zoé', guardians: [club.family] });
  const player_ids = [club.player.id, twin.id];
  await createSession(club, { player_ids });
  await createSession(club, { player_ids, title: 'Match play', starts_at: dayjs().add(4, 'hour') });
  const coachPage = await launchApp(club.coach, { timezoneId: getMiddayTimeZone() });

  await pressButton(coachPage, 'Cancel for bad weather');
  await pressButton(coachPage, 'Select all');
  await coachPage.getByRole('radio', { name: 'Rain' }).click();
  await pressButton(coachPage, 'Cancel 2 sessions');
  await answerDialog(coachPage, 'Cancel and notify');
  await expect(coachPage.getByRole('heading', { name: 'Read by 0 of 1' })).toBeVisible();
  await waitForJobs(server);

  const pushes = server.pushSender.listPushesTo(club.family);
  expect(pushes).toMatchObject([{ title: 'Sessions cancelled for Léa and Zoé' }]);
  const familyPage = await launchApp(club.family);
  await launchFromPush(familyPage, pushes[0].data);
  await expect(familyPage.getByText('For Léa and Zoé')).toBeVisible();
  await expect(familyPage.getByText('The rain has made').filter({ visible: true })).toHaveCount(1);
});

test('an announcement appears on the Schedule, and its author sees who read it', async ({
  launchApp,
  server,
}) => {
  const { admin, family } = await createClubFixture(server);
  const familyPage = await launchApp(family);
  const adminPage = await launchApp(admin);

  await pressButton(adminPage, 'Announcements');
  await pressButton(adminPage, 'New announcement');
  await adminPage.getByRole('radio', { name: 'Everyone' }).click();
  await expect(adminPage.getByText('2 people will be notified.')).toBeVisible();
  await adminPage.getByRole('textbox', { name: 'Title' }).fill('Club party');
  await adminPage.getByRole('textbox', { name: 'Message' }).fill('Bring a cake.');
  await pressButton(adminPage, 'Send');
  const readResponse = familyPage.waitForResponse(/\/read$/);
  await pressButton(familyPage, 'Club party');
  await readResponse;

  await adminPage.getByRole('tab', { name: /^Read/ }).click();
  await expect(adminPage.getByText('Claire Martin')).toBeVisible();
});
