import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { getDateInDays } from '@tamis/dev/testing/dates.js';
import { createSession } from '@tamis/dev/testing/sessionFixtures.js';
import dayjs from 'dayjs';
import { pickDateTime } from '../support/actions.js';
import { switchPlayer } from '../support/family.js';
import { goOffline, goOnline } from '../support/network.js';
import { scene } from '../support/scenes.js';

scene('absence report', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  const sessionRow = page.getByRole('button', { name: 'Matchs dirigés' }).first();
  await sessionRow.click();
  await captureScreen(page, 'absence-sheet');
  await page.getByRole('button', { name: t('attendance:reasons.illness') }).click();
  await captureScreen(page, 'absence-confirmed');
  await sessionRow.click();
  await captureScreen(page, 'absence-sheet-reported');

  await goOffline(page);
  await page.getByRole('radio', { name: t('attendance:reasons.injury') }).click();
  await captureScreen(page, 'absence-offline');
  await sessionRow.click();
  await captureScreen(page, 'absence-sheet-pending');
});

scene('absence report that arrives too late', async ({ launchApp, server, captureScreen, t }) => {
  const club = await createClubFixture(server);
  const session = await createSession(club);
  const page = await launchApp(club.family);
  await page.getByText(session.title).click();
  await goOffline(page);
  await captureScreen(page, 'absence-sheet-offline');
  await page.getByRole('button', { name: t('attendance:reasons.illness') }).click();

  await club.admin.client.patch(`/sessions/${session.id}`, {
    starts_at: dayjs().subtract(5, 'minute'),
    ends_at: session.ends_at,
  });
  await goOnline(page);
  await expect(page.getByText(t('errors:SESSION_STARTED'))).toBeVisible();
  await captureScreen(page, 'absence-refused');
});

scene('absence over a date range', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.family);
  await switchPlayer(page, 'Léa Martin');
  await page.getByRole('button', { name: t('absences:range.action') }).click();
  await captureScreen(page, 'absence-range');
  await page.getByRole('button', { name: t('absences:title') }).click();
  await captureScreen(page, 'absence-range-invalid');

  await page.getByRole('checkbox', { name: 'Hugo' }).click();
  await pickDateTime(page, t('absences:range.endDate'), getDateInDays(3));
  await page.getByRole('radio', { name: t('attendance:reasons.family') }).click();
  await captureScreen(page, 'absence-range-filled');
  await page.getByText(t('absences:range.reportedTitle')).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'absence-range-sessions');

  await pickDateTime(page, t('absences:range.endDate'), getDateInDays(400));
  await page.getByText(t('absences:range.reportedTitle')).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'absence-range-long');
  await pickDateTime(page, t('absences:range.startDate'), getDateInDays(400));
  await page.getByText(t('absences:range.noSessions')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'absence-range-no-sessions');
});
