import { expect } from '@playwright/test';
import { getData } from '@tamis/dev/testing/apiClient.js';
import {
  createActiveAccount,
  createClubFixture,
  createOrganisation,
} from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { addDays, getWeekStartDate } from '@tamis/domain';
import { pickDateTime } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { checkPlayers, selectOption } from '../support/planning.js';
import { getMiddayTimeZone } from '../support/timeZones.js';

async function fillAssignmentFields(page) {
  await page.getByRole('textbox', { name: 'Court' }).fill('3');
  await selectOption(page, 'Coach', 'Julien Roche');
  await page.getByRole('button', { name: 'Players' }).click();
  await checkPlayers(page, ['Léa Martin']);
}

test('acceptance 12: a new player and session appear on the coach’s Today', async ({ launchApp, server }) => {
  const timezoneId = getMiddayTimeZone();
  const organisation = await createOrganisation(server, { time_zone: timezoneId });
  const admin = await createActiveAccount(server, organisation, { role: 'admin' });
  const coach = await createActiveAccount(server, organisation, {
    role: 'coach',
    display_name: 'Julien Roche',
  });
  const [adminPage, coachPage] = await Promise.all([
    launchApp(admin, { timezoneId }),
    launchApp(coach, { timezoneId }),
  ]);
  await expect(coachPage.getByText('No sessions today')).toBeVisible();

  await adminPage.getByRole('tab', { name: 'Admin' }).click();
  await adminPage.getByRole('button', { name: 'Import your players' }).click();
  await adminPage.getByRole('button', { name: 'Add one player by hand' }).click();
  await adminPage.getByRole('textbox', { name: 'First name' }).fill('Léa');
  await adminPage.getByRole('textbox', { name: 'Last name' }).fill('Martin');
  await pickDateTime(adminPage, 'Date of birth', '2015-04-12');
  await adminPage.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(adminPage.getByRole('heading', { name: 'Léa Martin' })).toBeVisible();
  await adminPage.getByRole('button', { name: 'Back' }).click();

  await adminPage.getByRole('tab', { name: 'Sessions', exact: true }).click();
  await adminPage.getByRole('button', { name: 'Plan sessions', exact: true }).click();
  await adminPage.getByRole('button', { name: 'One-off session' }).click();
  await adminPage.getByRole('textbox', { name: 'Name' }).fill('Match play');
  await pickDateTime(adminPage, 'Start time', '17:00');
  await fillAssignmentFields(adminPage);
  await adminPage.getByRole('button', { name: 'Create session' }).click();

  await expect(adminPage.getByRole('button', { name: 'Match play' })).toBeVisible();
  await expect(coachPage.getByText('17:00 – 18:00')).toBeVisible();
  await expect(coachPage.getByText('Match play · Court 3')).toBeVisible();
  await expect(coachPage.getByText('Léa')).toBeVisible();
});

test('a class skips its holiday, and a "this and following" edit notifies the family', async ({
  launchApp,
  server,
}) => {
  const { organisation, family } = await createClubFixture(server);
  const sectionHead = await createActiveAccount(server, organisation, { role: 'section_head' });
  const monday = getWeekStartDate(getDateInDays(14));
  const page = await launchApp(sectionHead);

  await page.getByRole('button', { name: 'Manage sessions' }).click();
  await page.getByRole('button', { name: 'New weekly class' }).click();
  await page.getByRole('textbox', { name: 'Class name' }).fill('U12 Competition');
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await pickDateTime(page, 'Start time', '17:00');
  await fillAssignmentFields(page);
  await pickDateTime(page, 'Start date', monday);
  await pickDateTime(page, 'End date', addDays(monday, 27));
  await page.getByRole('button', { name: 'Add holidays' }).click();
  await pickDateTime(page, 'First day', addDays(monday, 7));
  await pickDateTime(page, 'Last day', addDays(monday, 13));
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText(/^3 sessions, from/)).toBeVisible();
  await page.getByRole('button', { name: 'Create class' }).click();

  await page.getByRole('button', { name: 'U12 Competition' }).click();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('button', { name: '17:00 – 18:00' }).nth(1).click();
  await page.getByRole('button', { name: 'Edit this and following' }).click();
  await page.getByRole('textbox', { name: 'Court' }).fill('5');
  await expect(page.getByText('Changes 2 sessions. Families will be notified.')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: '17:00 – 18:00' })).toHaveText([
    /Court 3/,
    /Court 5/,
    /Court 5/,
  ]);
  expect(await getData(family.client.get('/sessions'))).toMatchObject([
    { series_date: addDays(monday, 2), court: '3' },
    { series_date: addDays(monday, 16), court: '5' },
    { series_date: addDays(monday, 23), court: '5' },
  ]);
  await expect
    .poll(() => server.pushSender.listPushesTo(family))
    .toMatchObject([{ title: 'Sessions changed for Léa' }]);
});
