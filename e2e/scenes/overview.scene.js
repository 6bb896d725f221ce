import { expect } from '@playwright/test';
import { TEST_LOGINS } from '@tamis/dev/seed/logins.js';
import { createClubFixture } from '@tamis/dev/testing/clubFixtures.js';
import { createMedicalDocument } from '@tamis/dev/testing/medicalFixtures.js';
import { pickDateTime, pressButton, scrollToHeading } from '../support/actions.js';
import { goOffline } from '../support/network.js';
import { scene } from '../support/scenes.js';

async function captureLists({ page, captureScreen, t }, suffix = '') {
  for (const name of ['absences', 'unmarked', 'certificates']) {
    const titles = [1, 2].map((count) => t(`overview:${name}.title`, { count }));
    await pressButton(page, new RegExp(titles.join('|')));
    await captureScreen(page, `overview-${name}${suffix}`);
    await pressButton(page, t('common:back'));
  }
}

scene('overview', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.admin);
  await captureScreen(page, 'overview-entry-today');
  await page.getByLabel(t('tabs:admin'), { exact: true }).click();
  await captureScreen(page, 'overview-entry-admin');
  await pressButton(page, t('overview:title'));
  await captureScreen(page, 'overview');
  await captureLists({ page, captureScreen, t });
  await page.getByRole('tab', { name: t('overview:shortPeriods.last90Days') }).click();
  await scrollToHeading(page, t('overview:weeks.section'));
  await captureScreen(page, 'overview-weeks');
  await page.getByTestId('chart-plot').click();
  await captureScreen(page, 'overview-weeks-touch');
  await pressButton(page, t('overview:classes.seeAll'));
  await captureScreen(page, 'overview-classes');
  await pressButton(page, 'U12 Compétition');
  await captureScreen(page, 'overview-class');

  await pressButton(page, t('overview:export.title'));
  await captureScreen(page, 'overview-export');
  await pressButton(page, t('overview:export.class'));
  await captureScreen(page, 'overview-export-classes');
  await pressButton(page, t('common:close'));
  await pickDateTime(page, t('overview:export.from'), '2020-01-01');
  await pressButton(page, t('overview:export.submit'));
  await captureScreen(page, 'overview-export-invalid');
});

scene('overview, committee', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.committeeHead);
  await pressButton(page, t('overview:title'));
  await captureScreen(page, 'overview-committee');
  await page.getByText(t('overview:attendance.rate'), { exact: true }).click();
  await captureScreen(page, 'overview-committee-players');
});

scene('overview, first load and empty', async ({ launchApp, captureScreen, t }) => {
  const page = await launchApp(TEST_LOGINS.emptyClubAdmin);
  const pendingRoutes = [];
  await page.route('**/overview?*', (route) => pendingRoutes.push(route));
  await pressButton(page, t('overview:title'));
  await captureScreen(page, 'overview-loading');

  await page.route('**/overview?*', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByText(t('common:query.errorTitle'))).toBeVisible();
  await captureScreen(page, 'overview-error');

  await page.unroute('**/overview?*');
  await pressButton(page, t('common:retry'));
  await captureScreen(page, 'overview-empty');
});

scene('overview, before the first session', async ({ launchApp, captureScreen, server, t }) => {
  const { admin, family, player } = await createClubFixture(server);
  await createMedicalDocument(family, player);
  const page = await launchApp(admin);
  await pressButton(page, t('overview:title'));
  await captureLists({ page, captureScreen, t }, '-empty');
  await goOffline(page);
  await captureScreen(page, 'overview-no-attendance-offline');
});
