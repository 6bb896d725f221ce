import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { getData } from '@tamis/dev/testing/apiClient.js';
import { archivePlayer, createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createSeries } from '@tamis/dev/testing/sessionFixtures.js';
import { addDays, getSeasonRange } from '@tamis/domain';
import { answerDialog, pressButton, scrollToHeading, selectTab } from '../support/actions.js';
import { scene } from '../support/scenes.js';

const CLASSES_HEADING = /\d{4}–\d\d/;

async function openCopyForm(page, t) {
  await page.getByRole('button', { name: t('sessions:plan.title'), exact: true }).click();
  await pressButton(page.getByRole('dialog'), t('sessions:plan.copy'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

scene('copying a season', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.sectionHead);
  await pressButton(page, t('sessions:manage'));
  await openCopyForm(page, t);
  await page.getByRole('checkbox', { name: t('series:holidays.selectAll') }).click();
  await captureScreen(page, 'season-copy');
  await scrollToHeading(page, CLASSES_HEADING);
  await captureScreen(page, 'season-copy-classes');

  await pressButton(page, t('seasons:submit', { count: 12 }));
  await expect(page.getByText(t('seasons:done', { count: 12 }))).toBeVisible();
  await captureScreen(page, 'season-copied');
  await openCopyForm(page, t);
  await scrollToHeading(page, CLASSES_HEADING);
  await captureScreen(page, 'season-copy-again');
});

scene('copying the class of a suspended coach', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  const { start_date } = getSeasonRange(new Date().toISOString().slice(0, 10));
  await createSeries(club, { start_date: addDays(start_date, -358), end_date: addDays(start_date, -63) });
  await getData(club.admin.client.post(`/accounts/${club.coach.id}/suspend`));
  const page = await launchApp(club.admin);
  await pressButton(page, t('sessions:manage'));
  await page.getByRole('button', { name: t('sessions:plan.copy') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'season-no-classes');

  await pressButton(page, t('sessions:plan.copy'));
  await scrollToHeading(page, CLASSES_HEADING);
  await captureScreen(page, 'season-copy-new-coach');
});

scene('archived players', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await selectTab(page, t('tabs:admin'));
  await page.getByLabel(t('admin:segmentsLabel')).getByText(t('admin:segments.players')).click();
  await page.getByRole('radio', { name: t('playerAdmin:list.archived', { archivedCount: 2 }) }).click();
  await page.getByRole('button', { name: 'Victor Roux' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive-list');
  await pressButton(page, 'Victor Roux');
  await captureScreen(page, 'archive-player');

  await pressButton(page, t('playerAdmin:restore.action'));
  await answerDialog(page, t('playerAdmin:restore.confirm'));
  await pressButton(page, t('playerAdmin:archive.action'));
  await captureScreen(page, 'archive-dialog');
});

scene('the family of an archived player', async ({ launchApp, captureScreen, server, t }) => {
  const club = await createClubFixture(server);
  await archivePlayer(club);
  const page = await launchApp(club.family);
  await page.getByText(t('schedule:empty.archivedMessage', { name: 'Léa' })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive-family-schedule');
});
